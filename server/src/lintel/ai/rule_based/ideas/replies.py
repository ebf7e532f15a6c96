"""Answers a message in Explore idea. No state is stored: each call replays the conversation."""

from collections.abc import Sequence

from lintel.ai.rule_based.ideas.budgets import parse_budget
from lintel.ai.rule_based.ideas.matching import find_related_titles
from lintel.ai.rule_based.ideas.message import Message
from lintel.ai.rule_based.ideas.plan_replies import (
    MAX_SUGGESTION_COUNT,
    create_follow_up_reply,
    create_opening_reply,
)
from lintel.ai.rule_based.ideas.plans import Plan
from lintel.ai.rule_based.ideas.remarks import (
    answer_proposal_questions,
    answer_repair_questions,
    describe_budget_fit,
    describe_unchanged_proposal,
)
from lintel.ai.rule_based.ideas.renovations import INTENTS
from lintel.ai.rule_based.ideas.repairs import RepairTopic, create_repair_proposal, find_repair
from lintel.ai.rule_based.ideas.topics import Topic, update_topic
from lintel.ai.schemas import MAX_TITLE_LENGTH, ChatMessage, IdeaReply

MAX_GREETING_WORD_COUNT = 4
STARTER_REPLIES = ["Remodel the kitchen", "Build a deck", "Replace windows"]
DANGER_WARNING = (
    "Safety first: for a gas smell, smoke or a carbon monoxide alarm, get everyone outside and "
    "call 911. For sparks, switch off the breaker and call an electrician."
)


def create_reply(messages: Sequence[ChatMessage]) -> IdeaReply:
    *earlier_messages, message = [Message(item.text) for item in messages if item.role == "user"]
    previous_topic: Topic = None
    for earlier_message in earlier_messages:
        previous_topic = update_topic(previous_topic, earlier_message)
    if topic := update_topic(previous_topic, message):
        reply = _create_topic_reply(topic, previous_topic, message)
    else:
        reply = _create_unknown_reply(message, earlier_messages)
    if message.has_mention(INTENTS.danger):
        return reply.model_copy(update={"reply": f"{DANGER_WARNING} {reply.reply}"})
    return reply


def _create_topic_reply(
    topic: Plan | RepairTopic, previous_topic: Topic, message: Message
) -> IdeaReply:
    if isinstance(topic, RepairTopic):
        return _create_repair_reply(topic, message, is_new=topic != previous_topic)
    if isinstance(previous_topic, Plan) and previous_topic.renovation is topic.renovation:
        return create_follow_up_reply(topic, previous_topic, message)
    return create_opening_reply(topic, message)


def _create_repair_reply(topic: RepairTopic, message: Message, *, is_new: bool) -> IdeaReply:
    proposal = create_repair_proposal(topic.repair)
    sentences = [*answer_repair_questions(message), *answer_proposal_questions(proposal, message)]
    if is_new:
        sentences.insert(0, f"The closest repair I know is “{proposal.title}”.")
    if budget := parse_budget(message.normalized_text):
        sentences.append(describe_budget_fit(proposal, budget))
    reply = " ".join(sentences) or describe_unchanged_proposal(proposal.title, message)
    return IdeaReply(
        reply=reply,
        suggested_replies=[topic.replacement.title] if topic.replacement else [],
        proposal=proposal,
    )


def _create_unknown_reply(message: Message, earlier_messages: Sequence[Message]) -> IdeaReply:
    if _is_greeting(message) or message.has_mention(INTENTS.cancellation):
        return IdeaReply(
            reply="Tell me what you'd like to fix, change or add, and I'll give you a rough cost.",
            suggested_replies=STARTER_REPLIES,
        )
    repair_titles = [repair.title] if (repair := find_repair(message)) else []
    related_titles = [*repair_titles, *find_related_titles(message)][:MAX_SUGGESTION_COUNT]
    if related_titles:
        reply = "I'm not sure which work you mean, and I won't guess. Tap a suggestion if it fits."
    else:
        reply = "I don't have prices for that, and I won't guess. Try naming the work another way."
    # Later messages only add detail, so the first description names the idea.
    description = next(item for item in [*earlier_messages, message] if not _is_greeting(item))
    return IdeaReply(
        reply=f"{reply} You can also save it as a project without a range.",
        suggested_replies=related_titles,
        idea_title=" ".join(description.text.split())[:MAX_TITLE_LENGTH] or None,
    )


def _is_greeting(message: Message) -> bool:
    is_short = len(message.text.split()) <= MAX_GREETING_WORD_COUNT
    return is_short and message.has_mention(INTENTS.greeting) and not find_related_titles(message)
