"""Loads the catalog and indexes its repairs by term."""

import math
from collections import Counter, defaultdict
from collections.abc import Sequence
from functools import cache
from typing import NamedTuple

from lintel.ai.catalog.language import DATA_DIRECTORY, read_toml
from lintel.ai.catalog.models import Repair, TradeCatalog


class Entry(NamedTuple):
    catalog: TradeCatalog
    repair: Repair


class CatalogIndex:
    def __init__(self, catalogs: Sequence[TradeCatalog]) -> None:
        self.catalogs = {catalog.trade: catalog for catalog in catalogs}
        self.entries = [
            Entry(catalog, repair) for catalog in catalogs for repair in catalog.repairs
        ]
        subject_sets = [repair.phrases | repair.components for _, repair in self.entries]
        self.subject_specificity = compute_specificity(subject_sets)
        self.defect_specificity = compute_specificity(
            [repair.defects for _, repair in self.entries]
        )

        self.entry_indexes_by_subject: dict[str, list[int]] = defaultdict(list)
        for entry_index, subjects in enumerate(subject_sets):
            for subject in subjects:
                self.entry_indexes_by_subject[subject].append(entry_index)

        self.terms = frozenset(self.subject_specificity).union(
            self.defect_specificity,
            *(repair.contexts for _, repair in self.entries),
            *(catalog.professionals | catalog.sections for catalog in catalogs),
        )
        self.term_prefixes = {
            term.rsplit(" ", split_count)[0]
            for term in self.terms
            for split_count in range(term.count(" ") + 1)
        }


def compute_specificity(term_sets: Sequence[frozenset[str]]) -> dict[str, float]:
    """Return each term's inverse document frequency, scaled so that a unique term has 1."""
    frequencies = Counter(term for terms in term_sets for term in terms)
    return {
        term: 1 - math.log(frequency) / math.log(2 * len(term_sets))
        for term, frequency in frequencies.items()
    }


@cache
def load_index() -> CatalogIndex:
    paths = sorted((DATA_DIRECTORY / "trades").glob("*.toml"))
    return CatalogIndex([TradeCatalog.model_validate(read_toml(path)) for path in paths])
