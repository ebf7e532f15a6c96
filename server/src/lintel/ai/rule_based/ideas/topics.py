"""Follows the topic of a conversation from one message to the next."""

from dataclasses import replace

from lintel.ai.catalog import RepairMatch, match_repair
from lintel.ai.rule_based.ideas.matching import Match, find_certain_matches
from lintel.ai.rule_based.ideas.message import Message
from lintel.ai.rule_based.ideas.plans import Plan, update_plan
from lintel.ai.rule_based.ideas.renovations import INTENTS, Renovation

Topic = Plan | RepairMatch | None


def update_topic(topic: Topic, message: Message) -> Topic:
    matches = find_certain_matches(message)
    if not isinstance(topic, Plan):
        return _find_new_topic(topic, message, matches) or topic
    plan = update_plan(topic, message, is_first_message=False)
    has_answered_choice = topic.open_question is not None and plan.option != topic.option
    if has_answered_choice or (matches and is_about_plan(plan, message, matches[0])):
        return plan
    return _find_new_topic(topic, message, matches) or plan


def is_about_plan(plan: Plan, message: Message, match: Match) -> bool:
    """Whether `match` is the plan or a detail of it, as "quartz counters" is of a kitchen."""
    if match.renovation is plan.renovation:
        return True
    mentions = message.find_mentions(plan.renovation.detail_terms)
    is_detail = match.indexes <= frozenset().union(*mentions)
    return is_detail and not message.has_mention(["just", "only"])


def _find_new_topic(topic: Topic, message: Message, matches: list[Match]) -> Topic:
    is_repair = message.has_mention(INTENTS.defect) and not message.has_mention(INTENTS.renewal)
    if is_repair or not (matches or isinstance(topic, Plan)):
        repair = match_repair(message.text)
        if repair.is_specific:
            return repair
    if not matches:
        return None
    return update_plan(_start_plan(topic, matches[0].renovation), message, is_first_message=True)


def _start_plan(topic: Topic, renovation: Renovation) -> Plan:
    """Keep the size and budget for an alternative, such as a patio in place of a deck."""
    if isinstance(topic, Plan) and renovation.size and renovation.size is topic.renovation.size:
        return replace(
            topic,
            renovation=renovation,
            option=None,
            is_option_assumed=False,
            preferred_approach=None,
        )
    return Plan(renovation)
