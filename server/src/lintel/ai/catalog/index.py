"""Loads the catalog and indexes its repairs by term."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator, Sequence
from functools import cache
from typing import NamedTuple

from lintel.ai.catalog.language import DATA_DIRECTORY, read_toml
from lintel.ai.catalog.models import Aggravation, Repair, TradeCatalog


class Entry(NamedTuple):
    catalog: TradeCatalog
    repair: Repair


class Span(NamedTuple):
    term: str
    start: int
    end: int


class CatalogIndex:
    """A subject is a term that makes a repair a candidate: a phrase or a component."""

    def __init__(
        self, catalogs: Sequence[TradeCatalog], aggravations: Sequence[Aggravation]
    ) -> None:
        self.aggravations = aggravations
        self.catalogs = {catalog.trade: catalog for catalog in catalogs}
        self.entries = [
            Entry(catalog, repair) for catalog in catalogs for repair in catalog.repairs
        ]
        self.specificity = _compute_specificity([repair for _, repair in self.entries])
        self.components = frozenset().union(*(repair.components for _, repair in self.entries))
        self.trades_by_professional = {
            term: catalog.trade for catalog in catalogs for term in catalog.professionals
        }
        self.entry_indexes_by_subject: dict[str, list[int]] = defaultdict(list)
        for entry_index, (_, repair) in enumerate(self.entries):
            for subject in repair.phrases | repair.components:
                self.entry_indexes_by_subject[subject].append(entry_index)

        self._terms = frozenset(self.specificity).union(
            *(repair.contexts for _, repair in self.entries),
            *(catalog.professionals | catalog.sections for catalog in catalogs),
            *(item.components | item.defects for item in aggravations),
        )
        self._term_prefixes = {
            term.rsplit(" ", split_count)[0]
            for term in self._terms
            for split_count in range(term.count(" ") + 1)
        }

    def find_entries(self, subjects: Iterable[str]) -> list[Entry]:
        """Return the entries that have one of `subjects`, in catalog order."""
        indexes = {index for term in subjects for index in self.entry_indexes_by_subject[term]}
        return [self.entries[index] for index in sorted(indexes)]

    def find_spans(self, tokens: Sequence[str]) -> Iterator[Span]:
        """Yield each occurrence of a term in `tokens`, by start and then longest first."""
        for start, token in enumerate(tokens):
            spans = []
            candidate, end = token, start + 1
            while candidate in self._term_prefixes and end <= len(tokens):
                if candidate in self._terms:
                    spans.append(Span(candidate, start, end))
                end += 1
                candidate = " ".join(tokens[start:end])
            yield from reversed(spans)


def _compute_specificity(repairs: Sequence[Repair]) -> dict[str, float]:
    """Return each term's inverse document frequency, from 1 if unique to 0.5 if in every repair."""
    frequencies = Counter(
        term for repair in repairs for term in repair.phrases | repair.components | repair.defects
    )
    return {term: 1 - math.log(count, len(repairs)) / 2 for term, count in frequencies.items()}


@cache
def load_index() -> CatalogIndex:
    paths = sorted((DATA_DIRECTORY / "trades").glob("*.toml"))
    catalogs = [TradeCatalog.model_validate(read_toml(path)) for path in paths]
    aggravations = read_toml(DATA_DIRECTORY / "aggravations.toml")["aggravations"]
    return CatalogIndex(catalogs, [Aggravation.model_validate(item) for item in aggravations])
