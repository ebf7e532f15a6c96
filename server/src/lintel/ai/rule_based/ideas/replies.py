"""Answers a message in Explore idea. No state is stored: each call replays the conversation."""

from collections.abc import Sequence

from lintel.ai.catalog import RepairMatch
from lintel.ai.rule_based.ideas.budgets import parse_budget
from lintel.ai.rule_based.ideas.matching import find_related_titles
from lintel.ai.rule_based.ideas.message import Message
from lintel.ai.rule_based.ideas.plan_replies import MAX_SUGGESTION_COUNT, create_plan_reply
from lintel.ai.rule_based.ideas.plans import Plan
from lintel.ai.rule_based.ideas.proposals import create_repair_proposal
from lintel.ai.rule_based.ideas.remarks import (
    answer_proposal_questions,
    describe_budget_fit,
    describe_unchanged_proposal,
)
from lintel.ai.rule_based.ideas.renovations import INTENTS
from lintel.ai.rule_based.ideas.topics import Topic, update_topic
from lintel.ai.schemas import MAX_TITLE_LENGTH, ChatMessage, IdeaReply

MAX_GREETING_WORD_COUNT = 5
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
    reply = _create_topic_reply(update_topic(previous_topic, message), previous_topic, message)
    if message.has_mention(INTENTS.danger):
        return reply.model_copy(update={"reply": f"{DANGER_WARNING} {reply.reply}"})
    return reply


def _create_topic_reply(topic: Topic, previous_topic: Topic, message: Message) -> IdeaReply:
    if topic is None:
        return _create_unknown_reply(message)
    if isinstance(topic, RepairMatch):
        return _create_repair_reply(topic, message, is_new=topic != previous_topic)
    if isinstance(previous_topic, Plan) and previous_topic.renovation is topic.renovation:
        return create_plan_reply(topic, previous_topic, message)
    return create_plan_reply(topic, None, message)


def _create_repair_reply(repair: RepairMatch, message: Message, *, is_new: bool) -> IdeaReply:
    proposal = create_repair_proposal(repair)
    sentences = answer_proposal_questions(proposal, message)
    if is_new:
        sentences.insert(0, f"The closest repair I know is “{repair.title}”. {repair.explanation}")
    if budget := parse_budget(message.normalized_text):
        sentences.append(describe_budget_fit(proposal, budget))
    reply = " ".join(sentences) or describe_unchanged_proposal(message)
    return IdeaReply(reply=reply, idea_title=repair.title, proposal=proposal)


def _create_unknown_reply(message: Message) -> IdeaReply:
    related_titles = find_related_titles(message)[:MAX_SUGGESTION_COUNT]
    is_short = len(message.text.split()) <= MAX_GREETING_WORD_COUNT
    if is_short and not related_titles and message.has_mention(INTENTS.greeting):
        return IdeaReply(
            reply="Tell me what you'd like to fix, change or add, and I'll give you a rough cost.",
            suggested_replies=STARTER_REPLIES,
        )
    if related_titles:
        reply = "I'm not sure I have prices for that, and I won't guess. If it's below, tap it."
    else:
        reply = "I don't have prices for that, and I won't guess. Try naming the work another way."
    return IdeaReply(
        reply=f"{reply} You can also save it as a project without a range.",
        suggested_replies=related_titles,
        idea_title=" ".join(message.text.split())[:MAX_TITLE_LENGTH] or None,
    )
