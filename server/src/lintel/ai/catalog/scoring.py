"""Scores how well a finding's mentions describe one repair."""

from typing import NamedTuple

from lintel.ai.catalog.index import CatalogIndex, Entry
from lintel.ai.catalog.mentions import Mentions

PHRASE_WEIGHT = 1.9
SECONDARY_TERM_WEIGHT = 0.25
HALF_WEIGHT_DISTANCE = 12
CONTEXT_BONUS = 0.2
SECTION_BONUS = 0.1
PROFESSIONAL_BONUS = 0.25
MISSING_DEFECT_WEIGHT = 0.7


class Score(NamedTuple):
    value: float
    has_defect: bool


def score_entry(index: CatalogIndex, entry: Entry, mentions: Mentions) -> Score:
    catalog, repair = entry
    phrase_scores = []
    component_scores = []
    positions = []
    for term, (weight, position) in mentions.subjects.items():
        if term in repair.phrases:
            phrase_scores.append(PHRASE_WEIGHT * weight)
        elif term in repair.components:
            component_scores.append(index.subject_specificity[term] * weight)
            positions.append(position)
    defect_scores = []
    if positions:
        for term in repair.defects.intersection(mentions.defects):
            weight, position = mentions.defects[term]
            distance = min([abs(position - other) for other in positions])
            proximity = HALF_WEIGHT_DISTANCE / (HALF_WEIGHT_DISTANCE + distance)
            defect_scores.append(index.defect_specificity[term] * proximity)
    component_score = combine_scores(component_scores)
    prominence = max(
        [mentions.subjects[t].weight for t in repair.components.intersection(mentions.subjects)],
        default=0,
    )
    pair_score = (
        component_score + prominence * combine_scores(defect_scores)
        if defect_scores
        else component_score * MISSING_DEFECT_WEIGHT
    )
    value = combine_scores([*phrase_scores, pair_score])
    bonus = 1.0
    if not (
        repair.contexts.isdisjoint(mentions.text_terms)
        and repair.contexts.isdisjoint(mentions.heading_terms)
    ):
        bonus += CONTEXT_BONUS
    if not catalog.sections.isdisjoint(mentions.heading_terms):
        bonus += SECTION_BONUS
    if not catalog.professionals.isdisjoint(mentions.text_terms):
        bonus += PROFESSIONAL_BONUS
    return Score(value * bonus, bool(phrase_scores or defect_scores))


def combine_scores(scores: list[float]) -> float:
    """Count the best score in full and the others in part, so that length alone never wins."""
    best_score = max(scores, default=0.0)
    return best_score + SECONDARY_TERM_WEIGHT * (sum(scores) - best_score)
