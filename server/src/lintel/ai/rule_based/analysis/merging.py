"""Removal of the findings that a summary or a photo caption repeats."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from sklearn.feature_extraction.text import TfidfVectorizer

from lintel.ai.catalog.language import stem_word
from lintel.ai.rule_based.analysis.segmentation import Block
from lintel.ai.rule_based.analysis.vocabulary import (
    VOCABULARY,
    compile_phrases,
    split_words,
)

MIN_SUMMARY_COVERAGE = 0.6
MIN_CAPTION_COVERAGE = 0.25
MIN_DUPLICATE_COVERAGE = 0.9
MIN_REPEATED_RATIO = 0.5
MIN_UNTITLED_SUMMARY_SIZE = 4

Matrix = NDArray[np.float64]

_SUMMARY_HEADING = compile_phrases(VOCABULARY["summary_headings"])


def merge_repeats(blocks: Sequence[Block]) -> list[list[Block]]:
    """Return a group per finding: its block in the report's body, then those that repeat it."""
    if not blocks:
        return []
    coverage, similarity = _compare_blocks(blocks)
    groups = {index: [block] for index, block in enumerate(blocks) if not block.is_caption}
    while summary := _find_summary(blocks, list(groups), coverage):
        body = [index for index in groups if index not in summary]
        for index in summary:
            originals = [other for other in body if coverage[index, other] >= MIN_SUMMARY_COVERAGE]
            if originals:
                original = max(originals, key=similarity[index].__getitem__)
                groups[original] += groups.pop(index)
    for index, block in enumerate(blocks):
        if block.is_caption and not any(
            abs(blocks[other].page_number - block.page_number) <= 2
            and coverage[index, other] >= MIN_CAPTION_COVERAGE
            for other in groups
        ):
            groups[index] = [block]
    return [groups[index] for index in sorted(groups)]


def _compare_blocks(blocks: Sequence[Block]) -> tuple[Matrix, Matrix]:
    vectorizer = TfidfVectorizer(analyzer=_get_stems, binary=True)
    contexts = vectorizer.fit_transform(
        " ".join(
            [
                *(f"{h.marker} {h.text}" for h in block.headings),
                block.first_paragraph.marker,
                block.text,
            ]
        )
        for block in blocks
    )
    texts = vectorizer.transform(block.text for block in blocks)
    coverage = (texts.power(2) @ contexts.sign().T).toarray()
    return np.maximum(coverage, coverage.T), (contexts @ contexts.T).toarray()


def _get_stems(text: str) -> list[str]:
    return [stem_word(word) for word in split_words(text)]


def _find_summary(blocks: Sequence[Block], indexes: list[int], coverage: Matrix) -> list[int]:
    is_match = coverage[np.ix_(indexes, indexes)] >= MIN_SUMMARY_COVERAGE
    best, best_score = [], 0.0
    for cut in range(1, len(indexes)):
        if blocks[indexes[cut]].page_number == blocks[indexes[cut - 1]].page_number:
            continue
        crossing = is_match[:cut, cut:]
        front, back = indexes[:cut], indexes[cut:]
        count = min(crossing.any(axis=1).sum(), crossing.any(axis=0).sum())
        side = min(
            front, back, key=lambda side: blocks[side[-1]].page_number - blocks[side[0]].page_number
        )
        is_titled = any(
            _SUMMARY_HEADING.search(text)
            for index in side[:3]
            for text in blocks[index].heading_texts
        )
        if count >= max(
            MIN_REPEATED_RATIO * len(side), 1 if is_titled else MIN_UNTITLED_SUMMARY_SIZE
        ):
            score = count - 0.01 * len(side)
            if score > best_score:
                best, best_score = side, score
    return best
