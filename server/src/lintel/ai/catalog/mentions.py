"""Finds the catalog's terms in a finding and weights each by its prominence."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from typing import NamedTuple

from lintel.ai.catalog.index import CatalogIndex
from lintel.ai.catalog.language import LANGUAGE, stem_word, tokenize_text

# Inspectors state the defect first. Consequences and advice follow, and name other components.
HALF_WEIGHT_POSITION = 25
MAX_TEXT_LENGTH = 1500
HEADING_WEIGHT = 0.55
LOCATION_WEIGHT = 0.6
NESTED_TERM_WEIGHT = 0.35

LOCATION_STEMS = frozenset(map(stem_word, LANGUAGE.location_prepositions))


class Span(NamedTuple):
    term: str
    start: int
    end: int


class Mention(NamedTuple):
    weight: float
    position: int


@dataclass
class Mentions:
    """The most prominent mention of each term, by the term's role."""

    subjects: dict[str, Mention] = field(default_factory=dict)
    defects: dict[str, Mention] = field(default_factory=dict)
    text_terms: set[str] = field(default_factory=set)
    heading_terms: set[str] = field(default_factory=set)


def find_mentions(index: CatalogIndex, text: str, headings: Sequence[str]) -> Mentions:
    mentions = Mentions()
    tokens = tokenize_text(text[:MAX_TEXT_LENGTH])
    subject_end = 0
    for term, start, end in find_spans(index, tokens):
        mentions.text_terms.add(term)
        weight = HALF_WEIGHT_POSITION / (HALF_WEIGHT_POSITION + start)
        if term in index.defect_specificity:
            mentions.defects.setdefault(term, Mention(weight, start))
        if term in index.subject_specificity:
            if end <= subject_end:
                weight *= NESTED_TERM_WEIGHT
            if start > 0 and tokens[start - 1] in LOCATION_STEMS:
                weight *= LOCATION_WEIGHT
            subject_end = max(subject_end, end)
            add_subject(mentions, term, Mention(weight, start))
    subject_end = 0
    for term, _, end in find_spans(index, tokenize_text(". ".join(headings))):
        mentions.heading_terms.add(term)
        if term in index.subject_specificity and end > subject_end:
            subject_end = end
            add_subject(mentions, term, Mention(HEADING_WEIGHT, 0))
    return mentions


def add_subject(mentions: Mentions, term: str, mention: Mention) -> None:
    mentions.subjects[term] = max(mention, mentions.subjects.get(term, mention))


def find_spans(index: CatalogIndex, tokens: Sequence[str]) -> Iterator[Span]:
    """Yield each occurrence of a term by ascending start, the longest first."""
    for start, token in enumerate(tokens):
        spans = []
        candidate, end = token, start + 1
        while candidate in index.term_prefixes and end <= len(tokens):
            if candidate in index.terms:
                spans.append(Span(candidate, start, end))
            end += 1
            candidate = " ".join(tokens[start:end])
        yield from reversed(spans)
