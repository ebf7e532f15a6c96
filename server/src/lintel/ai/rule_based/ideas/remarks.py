"""Sentences that answer a question, or comment on a proposal."""

from lintel.ai.rule_based.ideas.message import Message
from lintel.ai.rule_based.ideas.proposals import describe_inclusions, format_cost_range
from lintel.ai.rule_based.ideas.renovations import INTENTS, Renovation
from lintel.ai.rule_based.ideas.repairs import REPAIR_INCLUSIONS
from lintel.ai.schemas import Approach, Proposal

PERMIT_ANSWERS = {
    "usually": "This usually needs a permit. Your building department can confirm it.",
    "sometimes": "Some places require a permit for this, so ask your building department.",
    "rarely": "This rarely needs a permit, though an HOA may have rules of its own.",
}
REPAIR_PERMIT_ANSWER = (
    "Small repairs rarely need a permit, but work on gas, wiring or structure often does."
)
REPAIR_DURATION_ANSWER = "I have no timing for repairs, so ask when you get a quote."
SELF_INSTALLATION_ANSWER = (
    "My prices are for hired work, so I can't say what doing it yourself would cost. "
    "Leave gas, wiring and structure to a licensed professional."
)
RESALE_ANSWER = (
    "Few projects return their whole cost at resale, and I can't tell what this one would. "
    "A local agent can."
)


def answer_renovation_questions(renovation: Renovation, message: Message) -> list[str]:
    answers = [
        (INTENTS.permit, PERMIT_ANSWERS[renovation.permit]),
        (INTENTS.duration, f"It usually takes {renovation.duration}."),
        (INTENTS.inclusion, describe_inclusions(renovation)),
    ]
    return _select_answers(answers, message)


def answer_repair_questions(message: Message) -> list[str]:
    answers = [
        (INTENTS.permit, REPAIR_PERMIT_ANSWER),
        (INTENTS.duration, REPAIR_DURATION_ANSWER),
        (INTENTS.inclusion, REPAIR_INCLUSIONS),
    ]
    return _select_answers(answers, message)


def answer_proposal_questions(proposal: Proposal, message: Message) -> list[str]:
    cheapest = _get_cheapest_approach(proposal)
    cost_answer = f"The lowest-cost option is “{cheapest.title}”, at {format_cost_range(cheapest)}."
    answers = [
        (INTENTS.lowest_cost + INTENTS.comparison, cost_answer),
        (INTENTS.self_installation, SELF_INSTALLATION_ANSWER),
        (INTENTS.resale, RESALE_ANSWER),
    ]
    return _select_answers(answers, message)


def describe_budget_fit(proposal: Proposal, budget: int) -> str:
    affordable = [approach for approach in proposal.approaches if approach.cost_high <= budget]
    possible = [item for item in proposal.approaches if item.cost_low <= budget < item.cost_high]
    if len(affordable) == len(proposal.approaches):
        return f"${budget:,} should cover any of these."
    clauses = []
    if affordable:
        clauses.append(f"should cover {_join_titles(affordable)}")
    if possible:
        clauses.append(f"may cover {_join_titles(possible)}, depending on quotes")
    if not clauses:
        return (
            f"${budget:,} is unlikely to be enough: prices start at about ${proposal.cost_low:,}."
        )
    return f"${budget:,} {', and '.join(clauses)}."


def describe_unchanged_proposal(title: str, message: Message) -> str:
    if message.has_mention(INTENTS.thanks):
        return "Glad to help. Choose an option and tap Save as project to keep it."
    return f"I don't have a price or an answer for that, so the ranges for “{title}” are unchanged."


def _select_answers(answers: list[tuple[list[str], str]], message: Message) -> list[str]:
    return [answer for terms, answer in answers if message.has_mention(terms)]


def _get_cheapest_approach(proposal: Proposal) -> Approach:
    return min(proposal.approaches, key=lambda approach: approach.cost_low)


def _join_titles(approaches: list[Approach]) -> str:
    return " or ".join(f"“{approach.title}”" for approach in approaches)
