"""Which blocks are findings, from their wording and from how this report sets its findings."""

import re
from collections import defaultdict
from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from sklearn.feature_extraction.text import CountVectorizer
from sklearn.linear_model import Ridge

from lintel.ai.rule_based.analysis.headings import get_style
from lintel.ai.rule_based.analysis.paragraphs import ends_sentence
from lintel.ai.rule_based.analysis.ratings import is_rating
from lintel.ai.rule_based.analysis.segmentation import Block
from lintel.ai.rule_based.analysis.sentences import SentenceKind
from lintel.ai.rule_based.analysis.vocabulary import (
    VOCABULARY,
    compile_phrases,
    has_word_class,
    split_words,
)

MIN_SCORE = 0.45
LAYOUT_WEIGHT = 0.55
LAYOUT_REGULARIZATION = 5
SENTENCE_DECAY = 0.75
ACTION_WEIGHT = 0.3
HEADING_WEIGHT = 0.2
EXCLUDED_FACTOR = 0.5
FRAGMENT_FACTOR = 0.4

_EXCLUDED_HEADING = compile_phrases(VOCABULARY["excluded_headings"])
_FINDING_HEADING = compile_phrases(VOCABULARY["finding_headings"])


def select_findings(blocks: Sequence[Block]) -> list[Block]:
    if not blocks:
        return []
    scores = score_blocks(blocks)
    return [block for block, score in zip(blocks, scores, strict=True) if score >= MIN_SCORE]


def score_blocks(blocks: Sequence[Block]) -> NDArray[np.float64]:
    wording_scores = np.array([_score_wording(block) for block in blocks])
    layout_scores = _score_layout(blocks, wording_scores)
    return LAYOUT_WEIGHT * layout_scores + (1 - LAYOUT_WEIGHT) * wording_scores


def _score_wording(block: Block) -> float:
    """Return a score from 0 to 1. A finding states its defect early, then asks for action."""
    score = max(
        sentence.defect_probability * SENTENCE_DECAY**index
        for index, sentence in enumerate(block.sentences)
    )
    score += ACTION_WEIGHT * max(
        sentence.probabilities[SentenceKind.ACTION] for sentence in block.sentences
    )
    if (
        len(block.sentences) == 1
        and not ends_sentence(block.text)
        and not has_word_class(block.text, "defect")
        and not has_word_class(block.text, "negation")
    ):
        score *= FRAGMENT_FACTOR
    if has_word_class(block.title_text, "defect"):
        score += HEADING_WEIGHT
    match _get_heading_kind(block):
        case "excluded":
            score *= EXCLUDED_FACTOR
        case "finding":
            score *= 1 + HEADING_WEIGHT
    return min(score, 1)


def _get_heading_kind(block: Block) -> str:
    for text in reversed(block.heading_texts):
        if _EXCLUDED_HEADING.search(text):
            return "excluded"
        if _FINDING_HEADING.search(text) or is_rating(text):
            return "finding"
    return "neutral"


def _score_layout(
    blocks: Sequence[Block], wording_scores: NDArray[np.float64]
) -> NDArray[np.float64]:
    """Return the wording score that each block's layout predicts, fitted on this report alone.

    A report sets its findings alike: in red, numbered, under one rating, or repeated in a summary.
    The fit finds which, so an unusually worded finding gains from the others that look like it.
    """
    page_numbers = defaultdict(set)
    for block in blocks:
        page_numbers[_get_opening(block)].add(block.page_number)
    features = [
        [
            *_extract_layout_features(block),
            f"repeated={len(page_numbers[_get_opening(block)]) > 1 and ends_sentence(block.text)}",
        ]
        for block in blocks
    ]
    matrix = CountVectorizer(analyzer=list, dtype=np.float64).fit_transform(features)
    return np.asarray(
        Ridge(alpha=LAYOUT_REGULARIZATION).fit(matrix, wording_scores).predict(matrix)
    )


def _get_opening(block: Block) -> str:
    return "".join(split_words(block.text[:100]))[:50]


def _extract_layout_features(block: Block) -> list[str]:
    paragraph = block.first_paragraph
    line = paragraph.lines[-1]
    style = f"{round(line.font_size)} {line.is_bold} {line.color} {ends_sentence(block.sentences[0].text)}"
    marker = _get_marker_shape(paragraph.marker)
    nearest = block.headings[-2:]
    heading_styles = [
        (get_style(heading), _get_marker_shape(heading.marker)) for heading in nearest
    ]
    return [
        f"style={style}",
        f"marker={marker} {style}",
        f"indent={round(paragraph.first_line.box.left / 10)} {style}",
        f"page={block.page_number}",
        f"caption={block.is_caption}",
        f"heading_kind={_get_heading_kind(block)} {style}",
        f"titled={block.title is not None} {_get_heading_kind(block)}",
        f"heading_styles={heading_styles} {style}",
        *(f"heading={heading.text.lower()} {style}" for heading in nearest),
    ]


def _get_marker_shape(marker: str) -> str:
    return re.sub(r"[A-Za-z]+", "A", re.sub(r"\d+", "1", marker))
