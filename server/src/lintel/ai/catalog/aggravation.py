"""Raises the priority of a lesser repair where the finding's wording makes it serious."""

from itertools import product

from lintel.ai.catalog.index import CatalogIndex
from lintel.ai.catalog.mentions import Mentions
from lintel.ai.catalog.models import Aggravation
from lintel.ai.catalog.scoring import Candidate
from lintel.ai.schemas import Priority

MAX_TOKEN_DISTANCE = 10
NEGATION_WINDOW = 6
NEGATIONS = frozenset(["no", "not"])


def apply_aggravations(index: CatalogIndex, candidate: Candidate, mentions: Mentions) -> Candidate:
    if candidate.is_serious:
        return candidate
    for item in index.aggravations:
        if item.defects & mentions.terms and _is_mentioned(item, mentions):
            return raise_priority(candidate, item.priority, item.explanation, item.cost_factor)
    return candidate


def raise_priority(
    candidate: Candidate, priority: Priority, reason: str, cost_factor: int = 1
) -> Candidate:
    repair = candidate.repair
    update = {
        "priority": priority,
        "explanation": f"{repair.explanation} {reason}",
        "cost_low": repair.cost_low * cost_factor,
        "cost_high": repair.cost_high * cost_factor,
    }
    if cost_factor > 1 and repair.assumption:
        update["assumption"] = "a much larger job than usual, so get a quote"
    return candidate._replace(repair=repair.model_copy(update=update))


def _is_mentioned(aggravation: Aggravation, mentions: Mentions) -> bool:
    defect_positions = [
        position
        for position in _list_positions(aggravation.defects, mentions)
        if NEGATIONS.isdisjoint(mentions.tokens[:position][-NEGATION_WINDOW:])
    ]
    pairs = product(defect_positions, _list_positions(aggravation.components, mentions))
    return any(abs(first - second) <= MAX_TOKEN_DISTANCE for first, second in pairs)


def _list_positions(terms: frozenset[str], mentions: Mentions) -> list[int]:
    mentioned_terms = terms.intersection(mentions.positions)
    return [position for term in mentioned_terms for position in mentions.positions[term]]
