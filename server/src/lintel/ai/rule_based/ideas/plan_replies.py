"""The reply about a renovation: its next question, or its proposal."""

from lintel.ai.rule_based.ideas.matching import find_certain_matches, get_unique_titles
from lintel.ai.rule_based.ideas.message import Message
from lintel.ai.rule_based.ideas.plans import Plan
from lintel.ai.rule_based.ideas.proposals import (
    create_plan_proposal,
    describe_plan,
    format_cost_range,
)
from lintel.ai.rule_based.ideas.remarks import (
    answer_proposal_questions,
    answer_renovation_questions,
    describe_budget_fit,
    describe_unchanged_proposal,
)
from lintel.ai.rule_based.ideas.renovations import ChoiceQuestion, SizeQuestion
from lintel.ai.rule_based.ideas.sizes import add_implied_unit, find_sizes, format_size, parse_size
from lintel.ai.rule_based.ideas.topics import is_about_plan
from lintel.ai.schemas import IdeaReply, Proposal

UNSURE_REPLY = "Not sure"
RESIZE_REPLY = "Change the size"
FOLLOW_UP_REPLIES = ["Do I need a permit?", "How long will it take?"]
MAX_SUGGESTION_COUNT = 4
INTRODUCTION_BY_APPROACH_COUNT = {2: "Two options:", 3: "Three options:"}


def create_opening_reply(plan: Plan, message: Message) -> IdeaReply:
    """Answer the message that started `plan`."""
    other_titles = get_unique_titles(
        match for match in find_certain_matches(message) if not is_about_plan(plan, message, match)
    )
    suffix = " first, as I take one project at a time" if other_titles else ""
    introduction = f"Let's price {plan.renovation.subject}{suffix}."
    sentences = [introduction, *answer_renovation_questions(plan.renovation, message)]
    if question := plan.open_question:
        return _create_question_reply(plan, question, sentences)
    proposal = create_plan_proposal(plan)
    sentences += _introduce_proposal(proposal, plan, message)
    return _create_proposal_reply(plan, proposal, sentences, other_titles)


def create_follow_up_reply(plan: Plan, previous_plan: Plan, message: Message) -> IdeaReply:
    sentences = answer_renovation_questions(plan.renovation, message)
    if plan == previous_plan:
        sentences += _describe_size_limits(plan, message)
    if question := plan.open_question:
        if plan == previous_plan and not sentences:
            sentences = ["Sorry, I didn't catch that."]
        return _create_question_reply(plan, question, sentences)
    proposal = create_plan_proposal(plan)
    sentences += _describe_changes(proposal, plan, previous_plan, message)
    if not sentences:
        sentences = [describe_unchanged_proposal(proposal.title, message)]
    return _create_proposal_reply(plan, proposal, sentences, other_titles=[])


def _create_question_reply(
    plan: Plan, question: SizeQuestion | ChoiceQuestion, sentences: list[str]
) -> IdeaReply:
    return IdeaReply(
        reply=" ".join([*sentences, question.text]),
        suggested_replies=[*_get_answers(question), UNSURE_REPLY],
        idea_title=plan.renovation.title,
    )


def _create_proposal_reply(
    plan: Plan, proposal: Proposal, sentences: list[str], other_titles: list[str]
) -> IdeaReply:
    resize_replies = [RESIZE_REPLY] if plan.size else []
    suggested_replies = [*other_titles, *resize_replies, *FOLLOW_UP_REPLIES]
    return IdeaReply(
        reply=" ".join(sentences),
        suggested_replies=suggested_replies[:MAX_SUGGESTION_COUNT],
        proposal=proposal,
    )


def _get_answers(question: SizeQuestion | ChoiceQuestion) -> list[str]:
    if isinstance(question, SizeQuestion):
        return list(question.answers)
    return [option.label for option in question.options]


def _introduce_proposal(proposal: Proposal, plan: Plan, message: Message) -> list[str]:
    sentences = []
    if plan.is_size_assumed or plan.is_option_assumed:
        sentences.append("I'll assume a typical case.")
    if description := describe_plan(plan):
        sentences.append(f"That is {description}.")
    if plan.budget:
        sentences.append(describe_budget_fit(proposal, plan.budget))
    sentences += answer_proposal_questions(proposal, message)
    return [*sentences, INTRODUCTION_BY_APPROACH_COUNT[len(proposal.approaches)]]


def _describe_changes(
    proposal: Proposal, plan: Plan, previous_plan: Plan, message: Message
) -> list[str]:
    """Return sentences about what `message` changed or asked."""
    if describe_plan(plan) != describe_plan(previous_plan):
        return _introduce_proposal(proposal, plan, message)
    sentences = []
    if plan.preferred_approach is not previous_plan.preferred_approach:
        approach = proposal.approaches[0]
        sentences.append(
            f"“{approach.title}” comes to {format_cost_range(approach)}. I've put it first."
        )
    if plan.budget and plan.budget != previous_plan.budget:
        sentences.append(describe_budget_fit(proposal, plan.budget))
    return sentences + answer_proposal_questions(proposal, message)


def _describe_size_limits(plan: Plan, message: Message) -> list[str]:
    """Return the reason why the size in `message` was not used, if it has such a size."""
    question = plan.renovation.size
    if question is None:
        return []
    text = add_implied_unit(message.normalized_text, question)
    if not find_sizes(text, question) or parse_size(text, question):
        return []
    minimum, maximum = (format_size(limit, question) for limit in question.limits)
    return [f"I can only price this from {minimum} to {maximum}."]
