"""Follows the topic of a conversation from one message to the next."""

from dataclasses import replace

from lintel.ai.catalog import RepairMatch, match_repair
from lintel.ai.rule_based.ideas.matching import Match, find_certain_matches
from lintel.ai.rule_based.ideas.message import Message, Role
from lintel.ai.rule_based.ideas.plans import Plan, update_plan
from lintel.ai.rule_based.ideas.renovations import INTENTS, Renovation

# "A patio" is a request although it has no verb.
MAX_BARE_REQUEST_WORD_COUNT = 3

Topic = Plan | RepairMatch | None


def update_topic(topic: Topic, message: Message) -> Topic:
    matches = find_certain_matches(message)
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
    has_defect = message.has_mention(INTENTS.defect) and not message.has_mention(INTENTS.renewal)
    has_renovation = bool(matches) or isinstance(topic, Plan)
    if (has_defect or not has_renovation) and (repair := _find_repair(message, matches)):
        return repair
    if not matches:
        return None
    return update_plan(_start_plan(topic, matches[0].renovation), message, is_first_message=True)


def _find_repair(message: Message, matches: list[Match]) -> RepairMatch | None:
    descriptions = [message.text]
    if matches:
        # The catalog knows inspectors' words for a defect, which "fix the fence" lacks.
        subject = " ".join(message.words[index] for index in sorted(matches[0].indexes))
        descriptions += [f"{subject} inoperative", f"{subject} damaged"]
    return next((repair for repair in map(match_repair, descriptions) if repair.is_specific), None)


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
