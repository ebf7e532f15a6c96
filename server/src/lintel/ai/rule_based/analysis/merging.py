"""Removal of the findings that a summary or a photo caption repeats.

Equal text alone does not make a repeat: inspectors reuse one stock sentence for each bathroom.
So the summary is located first, at either end of the report, and only its items are merged.
"""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from sklearn.feature_extraction.text import ENGLISH_STOP_WORDS, TfidfVectorizer

from lintel.ai.catalog.language import stem_word
from lintel.ai.rule_based.analysis.segmentation import Block
from lintel.ai.rule_based.analysis.vocabulary import VOCABULARY, compile_phrases, split_words

# The comparison takes quadratic memory. Real reports have a few hundred findings at most.
MAX_BLOCK_COUNT = 2000
MIN_TITLED_SUMMARY_COVERAGE = 0.4
MIN_UNTITLED_SUMMARY_COVERAGE = 0.85
MIN_UNTITLED_SUMMARY_SIZE = 3
MIN_CAPTION_COVERAGE = 0.5
COVERAGE_TOLERANCE = 0.05
UNMATCHED_ITEM_PENALTY = 0.3

_SUMMARY_HEADING = compile_phrases(VOCABULARY["summary_headings"])


class _Comparison:
    """Pairwise measures of the blocks, in which a rare word weighs more than a common one."""

    def __init__(self, blocks: Sequence[Block]) -> None:
        self._indexes = {block: index for index, block in enumerate(blocks)}
        vectorizer = TfidfVectorizer(analyzer=_split_stems, binary=True)
        contexts = vectorizer.fit_transform(map(_get_context, blocks))
        texts = vectorizer.transform(f"{block.title_text} {block.text}" for block in blocks)
        coverage = (texts.power(2) @ contexts.sign().T).toarray()
        self._coverage: NDArray[np.float64] = np.maximum(coverage, coverage.T)
        self._similarity: NDArray[np.float64] = (contexts @ contexts.T).toarray()

    def get_coverage(self, rows: Sequence[Block], columns: Sequence[Block]) -> NDArray[np.float64]:
        """Return the share of one block's words that the other has in its text or headings."""
        return self._coverage[np.ix_(self._get_indexes(rows), self._get_indexes(columns))]

    def find_originals(
        self, repeats: Sequence[Block], body: Sequence[Block], min_coverage: float
    ) -> dict[Block, Block]:
        coverage = self.get_coverage(repeats, body)
        similarity = self._similarity[np.ix_(self._get_indexes(repeats), self._get_indexes(body))]
        rows = np.flatnonzero(coverage.max(axis=1, initial=0) >= min_coverage).tolist()
        scores = coverage + similarity
        return {repeats[row]: body[int(scores[row].argmax())] for row in rows}

    def _get_indexes(self, blocks: Sequence[Block]) -> list[int]:
        return [self._indexes[block] for block in blocks]


def merge_repeats(blocks: Sequence[Block]) -> list[list[Block]]:
    """Return a group per finding: its block in the report's body, then those that repeat it."""
    if not 1 < len(blocks) <= MAX_BLOCK_COUNT:
        return [[block] for block in blocks]
    comparison = _Comparison(blocks)
    groups = {block: [block] for block in blocks if not block.is_caption}

    def match_summary(step: int) -> dict[Block, Block]:
        return _match_summary(list(groups)[::step], comparison)

    def merge_summary(originals: dict[Block, Block]) -> None:
        for repeat, original in originals.items():
            groups[original] += groups.pop(repeat)

    # Part of the body can pass for a summary of the real one, so the likelier end goes first.
    summaries = {step: match_summary(step) for step in (1, -1)}
    first_step = max(summaries, key=lambda step: _rank_summary(summaries[step]))
    if summaries[first_step]:
        merge_summary(summaries[first_step])
        merge_summary(match_summary(-first_step))
    for block in blocks:
        if block.is_caption and not _illustrates_finding(block, list(groups), comparison):
            groups[block] = [block]
    return sorted(groups.values(), key=lambda group: group[0].page_number)


def _match_summary(blocks: list[Block], comparison: _Comparison) -> dict[Block, Block]:
    """Map each item of the summary that `blocks` starts with, if any, to its original."""
    originals = _match_leading_blocks(blocks, comparison, MIN_TITLED_SUMMARY_COVERAGE)
    if any(map(_has_summary_heading, originals)):
        return originals
    originals = _match_leading_blocks(blocks, comparison, MIN_UNTITLED_SUMMARY_COVERAGE)
    return originals if len(originals) >= MIN_UNTITLED_SUMMARY_SIZE else {}


def _rank_summary(originals: dict[Block, Block]) -> tuple[bool, int]:
    return any(map(_has_summary_heading, originals)), len(originals)


def _match_leading_blocks(
    blocks: list[Block], comparison: _Comparison, min_coverage: float
) -> dict[Block, Block]:
    coverage = comparison.get_coverage(blocks, blocks)
    np.fill_diagonal(coverage, 0)
    # Only a block's closest matches count, or similar findings would extend the summary.
    closest_coverage = coverage.max(axis=1, keepdims=True, initial=0) - COVERAGE_TOLERANCE
    size = _find_summary_size(blocks, coverage >= np.maximum(closest_coverage, min_coverage))
    return comparison.find_originals(blocks[:size], blocks[size:], min_coverage)


def _find_summary_size(blocks: list[Block], is_match: NDArray[np.bool_]) -> int:
    """Return how many leading blocks are best explained as repeats of a longer body."""
    pages = [block.page_number for block in blocks]
    indexes = np.arange(len(blocks))
    last_originals = np.where(is_match, indexes, 0).max(axis=1, initial=0)
    first_repeats = np.where(is_match.T, indexes, len(blocks)).min(axis=1, initial=len(blocks))
    scores = {0: 0.0}
    for size in range(1, len(blocks)):
        if abs(pages[size - 1] - pages[0]) > abs(pages[-1] - pages[size]):
            break
        match_count = min(
            np.count_nonzero(last_originals[:size] >= size),
            np.count_nonzero(first_repeats[size:] < size),
        )
        scores[size] = match_count - UNMATCHED_ITEM_PENALTY * (size - match_count)
    return max(scores, key=scores.__getitem__)


def _has_summary_heading(block: Block) -> bool:
    return any(_SUMMARY_HEADING.search(heading.text) for heading in block.nearby_headings)


def _illustrates_finding(caption: Block, findings: list[Block], comparison: _Comparison) -> bool:
    """Return False for a caption that is the only statement of its defect."""
    return any(
        0 <= caption.page_number - block.page_number <= 1 for block in findings
    ) or caption in comparison.find_originals([caption], findings, MIN_CAPTION_COVERAGE)


def _get_context(block: Block) -> str:
    return " ".join(f"{item.marker} {item.text}" for item in (*block.headings, *block.paragraphs))


def _split_stems(text: str) -> list[str]:
    stems = [stem_word(word) for word in split_words(text) if word not in ENGLISH_STOP_WORDS]
    # TfidfVectorizer raises on an empty vocabulary.
    return stems or [""]
