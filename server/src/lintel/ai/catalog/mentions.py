"""Finds the catalog's terms in a finding and weights each by its prominence."""

import math
from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple

from lintel.ai.catalog.index import CatalogIndex, Span
from lintel.ai.catalog.language import LANGUAGE, drop_nonfactual_clauses, stem_word, tokenize_text
from lintel.ai.schemas import Trade

# Inspectors state the defect first. Consequences and advice follow, and name other components.
HALF_WEIGHT_POSITION = 25
HEADING_WEIGHT = 0.7
LOCATION_WEIGHT = 0.65
# For a term inside a longer one, such as "door" in "garage door".
NESTED_TERM_WEIGHT = 0.5
GENERIC_COMPONENT_WEIGHT = 0.88

GENERIC_COMPONENTS = frozenset(map(stem_word, LANGUAGE.generic_components))
LOCATION_NOUNS = frozenset(map(stem_word, LANGUAGE.location_nouns))
LOCATION_PREPOSITIONS = frozenset(map(stem_word, LANGUAGE.location_prepositions))


class Mention(NamedTuple):
    weight: float
    position: int
    head_noun: str = ""
    """The noun that the term modifies, such as "gate" for "fence" in "fence gate"."""


def _compute_weight(tokens: list[str], start: int, *, is_nested: bool) -> float:
    weight = HALF_WEIGHT_POSITION / (HALF_WEIGHT_POSITION + start)
    if is_nested:
        weight *= NESTED_TERM_WEIGHT
    if start > 0 and tokens[start - 1] in LOCATION_PREPOSITIONS:
        weight *= LOCATION_WEIGHT
    return weight


class Mentions:
    """`subjects` keeps each subject's most prominent mention. A position is a token index."""

    def __init__(self, index: CatalogIndex, text: str, headings: Sequence[str]) -> None:
        self.tokens = tokenize_text(drop_nonfactual_clauses(text))
        self.subjects: dict[str, Mention] = {}
        self.positions: dict[str, list[int]] = defaultdict(list)
        self.terms: set[str] = set()
        self.heading_terms: set[str] = set()
        self.recommended_trades: list[Trade] = []
        self._index = index
        self._add_text(self.tokens)
        for heading in headings:
            self._add_heading(tokenize_text(heading))
        self.terms |= self.heading_terms

    def _add_text(self, tokens: list[str]) -> None:
        spans = list(self._index.find_spans(tokens))
        head_nouns = self._find_head_nouns(tokens, spans)
        subject_end = component_end = professional_end = 0
        for term, start, end in spans:
            if term in self._index.trades_by_professional and end > subject_end:
                self.recommended_trades.append(self._index.trades_by_professional[term])
                professional_end = end
            if end <= professional_end:
                continue
            self.terms.add(term)
            # A word inside a component, such as "water" in "water heater", is no defect.
            if end > component_end:
                self.positions[term].append(start)
            if term in self._index.components:
                component_end = max(component_end, end)
            if term in self._index.entry_indexes_by_subject:
                weight = _compute_weight(tokens, start, is_nested=end <= subject_end)
                subject_end = max(subject_end, end)
                self._add_subject(term, Mention(weight, start, head_nouns.get(end, "")))

    def _find_head_nouns(self, tokens: list[str], spans: list[Span]) -> dict[int, str]:
        """Return the terms that can end a compound noun, by start position."""
        locations = {start: token for start, token in enumerate(tokens) if token in LOCATION_NOUNS}
        return locations | {
            start: term
            for term, start, _ in reversed(spans)
            if term in self._index.components and term not in GENERIC_COMPONENTS
        }

    def _add_heading(self, tokens: list[str]) -> None:
        subjects = []
        subject_end = 0
        for term, _, end in self._index.find_spans(tokens):
            self.heading_terms.add(term)
            if term in self._index.entry_indexes_by_subject and end > subject_end:
                subject_end = end
                subjects.append(term)
        # A heading that lists several components says less about each of them.
        for term in subjects:
            self._add_subject(term, Mention(HEADING_WEIGHT / math.cbrt(len(subjects)), position=0))

    def _add_subject(self, term: str, mention: Mention) -> None:
        if term in GENERIC_COMPONENTS:
            mention = mention._replace(weight=mention.weight * GENERIC_COMPONENT_WEIGHT)
        self.subjects[term] = max(mention, self.subjects.get(term, mention))
