"""Scores how well a finding describes each repair that it mentions."""

from typing import NamedTuple

from lintel.ai.catalog.index import CatalogIndex, Entry
from lintel.ai.catalog.mentions import Mention, Mentions
from lintel.ai.catalog.models import Repair
from lintel.ai.catalog.similarity import load_similarity_index
from lintel.ai.schemas import HIGH_PRIORITIES, Priority, Trade

# A phrase stands for a component and a defect together.
PHRASE_WEIGHT = 1.9
UNLISTED_DEFECT_SCORE = 0.1
# For a component that only modifies another, such as "fence" in "fence gate".
MODIFIER_WEIGHT = 0.75
SECONDARY_TERM_WEIGHT = 0.2
HALF_WEIGHT_DISTANCE = 18
HALF_WEIGHT_DEFECT_POSITION = 40
# A repair that accepts any defect must lose to one that lists the defect in question.
HALF_WEIGHT_DEFECT_COUNT = 250
CONTEXT_BONUS = 0.2
SECTION_BONUS = 0.1
RECOMMENDED_TRADE_BONUS = 0.2
# Of two close candidates, missing the hazard is the worse error.
SAFETY_BONUS = 0.1


class Candidate(NamedTuple):
    repair: Repair
    trade: Trade
    score: float
    has_defect: bool
    is_uncertain: bool = False

    @property
    def is_serious(self) -> bool:
        return self.repair.priority in HIGH_PRIORITIES


def score_candidates(index: CatalogIndex, mentions: Mentions) -> list[Candidate]:
    return [_score_entry(index, entry, mentions) for entry in index.find_entries(mentions.subjects)]


def score_similar_repairs(mentions: Mentions) -> list[Candidate]:
    """Return the repairs with the nearest examples. These scores are similarities, near 0 to 1."""
    candidates = []
    for entry, similarity in load_similarity_index().find_nearest_entries(mentions.tokens):
        score = similarity * _compute_context_factor(entry, mentions)
        candidates.append(Candidate(entry.repair, entry.catalog.trade, score, has_defect=True))
    return candidates


def _score_entry(index: CatalogIndex, entry: Entry, mentions: Mentions) -> Candidate:
    catalog, repair = entry
    scores = []
    has_defect = False
    for term, mention in mentions.subjects.items():
        if term in repair.phrases:
            scores.append(mention.weight * index.specificity[term] * PHRASE_WEIGHT)
            has_defect = True
        elif term in repair.components:
            defect_score = _score_defects(index, repair, mentions, mention.position)
            weight = _compute_component_weight(repair, mention)
            scores.append(weight * (index.specificity[term] + defect_score))
            has_defect = has_defect or defect_score > 0
    score = _combine_scores(scores) * _compute_context_factor(entry, mentions)
    return Candidate(repair, catalog.trade, score, has_defect)


def _compute_component_weight(repair: Repair, mention: Mention) -> float:
    is_modifier = mention.head_noun and mention.head_noun not in repair.defects
    return mention.weight * (MODIFIER_WEIGHT if is_modifier else 1)


def _score_defects(
    index: CatalogIndex, repair: Repair, mentions: Mentions, component_position: int
) -> float:
    min_score = UNLISTED_DEFECT_SCORE if repair.is_catch_all else 0.0
    terms = repair.defects.intersection(mentions.positions)
    if not terms:
        return min_score
    scores = []
    for term in terms:
        positions = mentions.positions[term]
        distance = min([abs(position - component_position) for position in positions])
        penalty = distance / HALF_WEIGHT_DISTANCE + positions[0] / HALF_WEIGHT_DEFECT_POSITION
        scores.append(index.specificity[term] / (1 + penalty))
    score = _combine_scores(scores) / (1 + len(repair.defects) / HALF_WEIGHT_DEFECT_COUNT)
    return max(score, min_score)


def _compute_context_factor(entry: Entry, mentions: Mentions) -> float:
    factor = 1.0
    if entry.repair.contexts & mentions.terms:
        factor += CONTEXT_BONUS
    if entry.catalog.sections & mentions.heading_terms:
        factor += SECTION_BONUS
    if entry.catalog.trade in mentions.recommended_trades:
        factor += RECOMMENDED_TRADE_BONUS
    if entry.repair.priority is Priority.SAFETY:
        factor += SAFETY_BONUS
    return factor


def _combine_scores(scores: list[float]) -> float:
    """Count the best score in full and the others in part, so that a long text has no advantage."""
    best_score = max(scores, default=0.0)
    return best_score + SECONDARY_TERM_WEIGHT * (sum(scores) - best_score)
