"""Follows the topic of a conversation from one message to the next."""

from dataclasses import replace

from lintel.ai.catalog import find_repair_by_title
from lintel.ai.rule_based.ideas.matching import Match, find_certain_matches, get_unique_titles
from lintel.ai.rule_based.ideas.message import Message, Role
from lintel.ai.rule_based.ideas.plans import Plan, update_plan
from lintel.ai.rule_based.ideas.renovations import INTENTS, Renovation
from lintel.ai.rule_based.ideas.repairs import RepairTopic, find_repair

# "A patio" is a request although it has no verb.
MAX_BARE_REQUEST_WORD_COUNT = 3

Topic = Plan | RepairTopic | None


def update_topic(topic: Topic, message: Message) -> Topic:
    matches = find_certain_matches(message)
    if not matches and message.has_mention(INTENTS.cancellation):
        return None
    # "Does that include a roof?" is no request for a roof.
    if topic and message.has_mention(INTENTS.inclusion):
        return topic
    if not isinstance(topic, Plan):
        return _find_new_topic(topic, message, matches) or topic
    plan = update_plan(topic, message, is_first_message=False)
    if matches and is_about_plan(plan, message, matches[0]):
        return plan
    # An answer may name another subject in passing: "there is only a window there now".
    if topic.open_question and not _is_request(message, matches, has_details=plan != topic):
        return plan
    return _find_new_topic(topic, message, matches) or plan


def is_about_plan(plan: Plan, message: Message, match: Match) -> bool:
    """Whether `match` is the plan or a detail of it, as "quartz counters" is of a kitchen."""
    if match.renovation is plan.renovation:
        return True
    mentions = message.find_mentions(plan.renovation.detail_terms)
    is_detail = match.indexes <= frozenset().union(*mentions)
    return is_detail and not message.has_mention(INTENTS.extent)


def _is_request(message: Message, matches: list[Match], *, has_details: bool) -> bool:
    has_request_word = any(match.role >= Role.REQUESTED for match in matches)
    if has_request_word or message.has_mention(INTENTS.topic_change):
        return True
    return not has_details and len(message.words) <= MAX_BARE_REQUEST_WORD_COUNT


def _find_new_topic(topic: Topic, message: Message, matches: list[Match]) -> Topic:
    # Suggested replies are titles, so a title must always select its own repair.
    if repair := find_repair_by_title(message.text):
        return RepairTopic(repair)
    renovation = matches[0].renovation if matches else None
    if _describes_defect(message, matches):
        repair = find_repair(message)
        return RepairTopic(repair, renovation) if repair else None
    if renovation is None and isinstance(topic, RepairTopic):
        renovation = topic.replacement if message.has_mention(INTENTS.replacement) else None
    if renovation is None:
        return None
    return update_plan(_start_plan(topic, renovation), message, is_first_message=True)


def _describes_defect(message: Message, matches: list[Match]) -> bool:
    if message.has_mention(INTENTS.renewal) or message.text in get_unique_titles(matches):
        return False
    return message.has_mention(INTENTS.defect)


def _start_plan(topic: Topic, renovation: Renovation) -> Plan:
    """Keep the size and budget for an alternative, such as a patio in place of a deck."""
    if isinstance(topic, Plan) and renovation.size and renovation.size is topic.renovation.size:
        return replace(
            topic,
            renovation=renovation,
            quantity=1,
            option=None,
            is_option_assumed=False,
            preferred_approach=None,
        )
    return Plan(renovation)
