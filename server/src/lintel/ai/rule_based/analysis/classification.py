"""Which blocks are findings, from their wording and from how this report sets its findings."""

import re
from collections import defaultdict
from collections.abc import Sequence
from enum import Enum, auto
from functools import lru_cache

from sklearn.feature_extraction.text import CountVectorizer
from sklearn.linear_model import Ridge

from lintel.ai.rule_based.analysis.headings import get_style
from lintel.ai.rule_based.analysis.paragraphs import ends_sentence
from lintel.ai.rule_based.analysis.ratings import is_rating
from lintel.ai.rule_based.analysis.segmentation import Block
from lintel.ai.rule_based.analysis.sentences import BOILERPLATE_KINDS, SentenceKind
from lintel.ai.rule_based.analysis.vocabulary import (
    VOCABULARY,
    compile_phrases,
    has_word_class,
    split_words,
)

MIN_SCORE = 0.42
LAYOUT_WEIGHT = 0.6
LAYOUT_REGULARIZATION = 10
ACTION_WEIGHT = 0.3
RATING_WEIGHT = 0.25
REPEAT_WEIGHT = 0.1
DENIAL_WEIGHT = 0.25
EXCLUDED_FACTOR = 0.75
FORM_TEXT_FACTOR = 0.4
BOILERPLATE_DECAY = 0.6
OPENING_LENGTH = 50
# Text that recurs more often is boilerplate.
MAX_REPEAT_COUNT = 4
# A shorter document is a list of notes, where a bare phrase is a remark.
MIN_FORM_BLOCK_COUNT = 20
MIN_PROSE_LENGTH = 25
MAX_CONTEXT_DEPTH = 3
MIN_REMARK_WORD_COUNT = 3
MIN_STRUCTURED_PARAGRAPH_COUNT = 3
CLAUSE_ENDINGS = (";", "; and", "; or")
# The last two are how the Wingdings empty box is extracted.
EMPTY_BOXES = ("\N{BALLOT BOX}", "\xa8", "\uf0a8")

_CHECK_BOX = re.compile(r" (?:X|[^\x00-\x7f\u2013\u2014\u2022]) ")
_EXCLUDED_HEADING = compile_phrases(VOCABULARY["excluded_headings"])
_FINDING_HEADING = compile_phrases(VOCABULARY["finding_headings"] + VOCABULARY["summary_headings"])


class _Context(Enum):
    NEUTRAL = auto()
    EXCLUDED = auto()
    FINDINGS = auto()
    RATED = auto()


def select_findings(blocks: Sequence[Block]) -> list[Block]:
    if not blocks:
        return []
    repeats = _find_repeats(blocks)
    wording_scores, features = [], []
    for block in blocks:
        context, is_repeated = _get_context(block), block in repeats
        is_form_text = _is_form_text(block, block_count=len(blocks))
        score = _score_sentences(block) * (FORM_TEXT_FACTOR if is_form_text else 1)
        wording_scores.append(_adjust_score(score, block, context, is_repeated=is_repeated))
        features.append(_extract_layout_features(block, context.name, is_repeated=is_repeated))
    layout_scores = _score_layout(features, wording_scores)
    return [
        block
        for block, wording, layout in zip(blocks, wording_scores, layout_scores, strict=True)
        if wording > 0 and (1 - LAYOUT_WEIGHT) * wording + LAYOUT_WEIGHT * layout >= MIN_SCORE
    ]


def _adjust_score(score: float, block: Block, context: _Context, *, is_repeated: bool) -> float:
    """Return a score of at most 1: `score` adjusted for the block's title, rating and headings."""
    if is_repeated:
        score += REPEAT_WEIGHT
    if context is _Context.RATED or has_word_class(block.title_text, "defect", "hazard"):
        score += RATING_WEIGHT
    score = min(score, 1)
    # Squaring spares a clear defect, in case the heading does not really cover it.
    return EXCLUDED_FACTOR * score * abs(score) if context is _Context.EXCLUDED else score


def _is_form_text(block: Block, *, block_count: int) -> bool:
    """Return whether the block is a form's label, option or legal clause, and not a remark."""
    if block.first_paragraph.marker in EMPTY_BOXES or block.text.endswith(CLAUSE_ENDINGS):
        return True
    has_structure = block.title or len(block.paragraphs) >= MIN_STRUCTURED_PARAGRAPH_COUNT
    if has_structure or any(ends_sentence(sentence.text) for sentence in block.sentences):
        return False
    if len(_CHECK_BOX.findall(block.text)) > 1:
        return True
    if block_count < MIN_FORM_BLOCK_COUNT or _is_condition_cell(block):
        return False
    has_remark_word = has_word_class(block.text, "defect", "negation", "repair", "recommendation")
    return len(split_words(block.text)) < MIN_REMARK_WORD_COUNT or not has_remark_word


def _is_condition_cell(block: Block) -> bool:
    """Return whether the block is a defect beside its component, as in "Gutters | Clogged"."""
    paragraph = block.first_paragraph
    return (
        len(block.paragraphs) == 1
        and not paragraph.marker
        and any(
            paragraph.is_beside(heading) and has_word_class(heading.text, "component")
            for heading in block.headings[-1:]
        )
        and has_word_class(block.text, "defect")
    )


def _is_prose(block: Block) -> bool:
    return ends_sentence(block.sentences[0].text) and len(block.text) >= MIN_PROSE_LENGTH


def _score_sentences(block: Block) -> float:
    """A finding states a defect and asks for action. Boilerplate mentions defects in passing.

    The score is negative if the block opens by saying that all is well or that nothing was seen.
    """
    defect_score = action_score = 0.0
    weight = 1.0
    for sentence in block.sentences:
        defect_score = max(defect_score, weight * sentence.defect_probability)
        action_score = max(action_score, weight * sentence.get_probability(SentenceKind.ACTION))
        weight *= 1 - BOILERPLATE_DECAY * sentence.get_probability(*BOILERPLATE_KINDS)
    denial_score = block.sentences[0].get_probability(
        SentenceKind.ACCEPTABLE, SentenceKind.LIMITATION
    )
    return (
        defect_score
        + ACTION_WEIGHT * action_score
        - DENIAL_WEIGHT * denial_score * (1 - defect_score)
    )


def _get_context(block: Block) -> _Context:
    """Return what the nearest informative label or heading says of the block."""
    headings = max(block.nearby_headings, block.headings[-MAX_CONTEXT_DEPTH:], key=len)
    texts = [*block.checked_ratings, block.label, *(item.text for item in reversed(headings))]
    contexts = (_classify_heading(text) for text in texts)
    return next((item for item in contexts if item is not _Context.NEUTRAL), _Context.NEUTRAL)


@lru_cache(maxsize=4096)
def _classify_heading(text: str) -> _Context:
    if _EXCLUDED_HEADING.search(text):
        return _Context.EXCLUDED
    if is_rating(text):
        return _Context.RATED
    return _Context.FINDINGS if _FINDING_HEADING.search(text) else _Context.NEUTRAL


def _score_layout(features: list[list[str]], wording_scores: list[float]) -> list[float]:
    """Return the wording score that each block's layout predicts, fitted on this report alone.

    A report sets its findings alike: in red, numbered, under one rating, or repeated in a summary.
    The fit finds which, so an unusually worded finding gains from the others that look like it.
    """
    matrix = CountVectorizer(analyzer=list, dtype=float).fit_transform(features)
    model = Ridge(alpha=LAYOUT_REGULARIZATION).fit(matrix, wording_scores)
    return list(model.predict(matrix))


def _find_repeats(blocks: Sequence[Block]) -> set[Block]:
    """Return the prose blocks whose opening words are also on another page, as in a summary."""
    groups: dict[str, list[Block]] = defaultdict(list)
    for block in filter(_is_prose, blocks):
        groups[block.text.replace(" ", "")[:OPENING_LENGTH]].append(block)
    return {
        block
        for group in groups.values()
        if len(group) <= MAX_REPEAT_COUNT and group[0].page_number != group[-1].page_number
        for block in group
    }


def _extract_layout_features(block: Block, context: str, *, is_repeated: bool) -> list[str]:
    paragraph, headings = block.first_paragraph, block.headings[-2:]
    line = paragraph.lines[-1]
    is_prose = _is_prose(block)
    style = f"{round(line.font_size)} {line.is_bold} {line.color} {is_prose}"
    return [
        f"style={style}",
        f"marker={paragraph.marker_shape} {style}",
        f"indent={round(paragraph.first_line.box.left, -1)} {style}",
        f"context={context} {style}",
        f"heading_styles={[(get_style(item), item.marker_shape) for item in headings]} {style}",
        *(f"heading={heading.text.lower()} {style}" for heading in headings),
        *(f"checked={rating}" for rating in block.checked_ratings),
        f"label={block.label}",
        f"titled={block.title is not None} {context}",
        f"page={block.page_number} {is_prose}",
        f"repeated={is_repeated} {is_prose}",
        f"caption={block.is_caption}",
    ]
