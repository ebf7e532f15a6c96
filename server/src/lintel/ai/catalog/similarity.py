"""Compares a finding with each repair's examples, for wording that the repair's terms miss."""

from collections.abc import Sequence
from functools import cache

import numpy as np
from sklearn.feature_extraction.text import TfidfVectorizer

from lintel.ai.catalog.index import Entry, load_index
from lintel.ai.catalog.language import LANGUAGE, tokenize_text
from lintel.ai.catalog.models import Repair

NEAREST_ENTRY_COUNT = 6
# With fewer known stems, a single shared one would give a high similarity.
MIN_STEM_COUNT = 3
# Inspectors state the defect first.
MAX_TOKEN_COUNT = 45

_STOP_WORDS = frozenset(tokenize_text(" ".join(LANGUAGE.stop_words)))


class SimilarityIndex:
    def __init__(self, entries: Sequence[Entry]) -> None:
        vectorizer = TfidfVectorizer(analyzer=_list_stems, sublinear_tf=True, dtype=np.float32)
        self._entries = entries
        self._weights = vectorizer.fit_transform(repair for _, repair in entries).T.toarray("C")
        self._stem_indexes: dict[str, int] = vectorizer.vocabulary_
        self._idf = vectorizer.idf_

    def find_nearest_entries(self, tokens: Sequence[str]) -> list[tuple[Entry, float]]:
        """Return the entries that are most like `tokens`, each with its cosine similarity."""
        # For one short text, `transform` has many times the cost of this product.
        stems = self._stem_indexes.keys() & tokens[:MAX_TOKEN_COUNT]
        rows = sorted(self._stem_indexes[stem] for stem in stems)
        if len(rows) < MIN_STEM_COUNT:
            return []
        similarities = self._idf[rows] @ self._weights[rows] / np.linalg.norm(self._idf[rows])
        nearest_indexes = similarities.argsort()[-NEAREST_ENTRY_COUNT:]
        return [(self._entries[index], float(similarities[index])) for index in nearest_indexes]


def _list_stems(repair: Repair) -> list[str]:
    prose = tokenize_text(" ".join([repair.title, repair.explanation, *repair.examples]))
    subjects = " ".join(repair.phrases | repair.components).split()
    return [stem for stem in prose + subjects if stem.isalnum() and stem not in _STOP_WORDS]


@cache
def load_similarity_index() -> SimilarityIndex:
    return SimilarityIndex(load_index().entries)
