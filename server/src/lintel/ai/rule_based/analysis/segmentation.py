"""Pages to blocks: each is one remark of the inspector, under its headings."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cached_property

from lintel.ai.rule_based.analysis.captions import find_captions
from lintel.ai.rule_based.analysis.check_marks import read_check_marks
from lintel.ai.rule_based.analysis.headings import FIELD_LABEL
from lintel.ai.rule_based.analysis.paragraphs import (
    Paragraph,
    build_paragraphs,
    ends_sentence,
    is_mid_sentence,
)
from lintel.ai.rule_based.analysis.ratings import split_label
from lintel.ai.rule_based.analysis.sections import build_sections
from lintel.ai.rule_based.analysis.sentences import (
    FOLLOW_UP_KINDS,
    Sentence,
    SentenceKind,
    classify_sentences,
)
from lintel.extraction.models import Page

MAX_FOLLOW_UP_DEFECT_PROBABILITY = 0.25
MIN_NEW_DEFECT_PROBABILITY = 0.8
MAX_PARAGRAPH_COUNT = 20


@dataclass(frozen=True, eq=False)
class Block:
    paragraphs: tuple[Paragraph, ...]
    sentences: tuple[Sentence, ...]
    headings: tuple[Paragraph, ...]
    """From the outermost to the nearest."""
    title: Paragraph | None
    checked_ratings: tuple[str, ...]
    is_caption: bool

    @cached_property
    def text(self) -> str:
        return " ".join(paragraph.text for paragraph in self.paragraphs)

    @cached_property
    def label(self) -> str:
        """The run-in label, such as "Repair" in "Repair: The gate sags.", or an empty string."""
        return split_label(self.sentences[0].text)[0]

    @property
    def first_paragraph(self) -> Paragraph:
        return self.paragraphs[0]

    @property
    def page_number(self) -> int:
        return self.first_paragraph.page.number

    @property
    def heading_texts(self) -> list[str]:
        return [heading.text for heading in self.headings]

    @property
    def nearby_headings(self) -> tuple[Paragraph, ...]:
        """The headings on this page or the one before, which are certain to apply."""
        return tuple(item for item in self.headings if item.page.number >= self.page_number - 1)

    @property
    def title_text(self) -> str:
        return self.title.text if self.title else ""

    @property
    def has_defect_sentence(self) -> bool:
        return any(sentence.kind is SentenceKind.DEFECT for sentence in self.sentences)


def segment_pages(pages: Sequence[Page]) -> list[Block]:
    """Return the report's blocks in reading order, followed by its photo captions."""
    blocks: list[Block] = []
    captions: list[Block] = []
    for block in _build_paragraph_blocks(pages):
        if block.is_caption:
            captions.append(replace(block, title=None))
        elif blocks and _continues_block(blocks[-1], block):
            blocks[-1] = _join_blocks(blocks[-1], block)
        else:
            blocks.append(block)
    return blocks + captions


def _build_paragraph_blocks(pages: Sequence[Page]) -> list[Block]:
    paragraphs = build_paragraphs(pages)
    captions = find_captions(paragraphs)
    sections = build_sections(paragraphs, captions)
    sentences = classify_sentences(item.text for section in sections for item in section.paragraphs)
    checked_ratings = read_check_marks(pages)
    return [
        Block(
            paragraphs=(paragraph,),
            sentences=sentences[paragraph.text],
            headings=section.headings,
            title=section.title if index == 0 else None,
            checked_ratings=checked_ratings.get(paragraph.first_line, ()),
            is_caption=paragraph in captions,
        )
        for section in sections
        for index, paragraph in enumerate(section.paragraphs)
    ]


def _continues_block(previous: Block, block: Block) -> bool:
    """Return whether `block`, a single paragraph, is part of the remark that `previous` starts."""
    opening, paragraph = previous.first_paragraph, block.first_paragraph
    is_distant = block.page_number > previous.page_number + 1
    if is_distant or len(previous.paragraphs) >= MAX_PARAGRAPH_COUNT:
        return False
    if new_headings := _list_new_headings(previous, block):
        are_field_labels = all(FIELD_LABEL.match(f"{text}:") for text in new_headings)
        return are_field_labels and previous.has_defect_sentence
    if FIELD_LABEL.match(paragraph.text) or FIELD_LABEL.fullmatch(previous.paragraphs[-1].text):
        return True
    if paragraph.is_beside(opening):
        return previous.has_defect_sentence or ends_sentence(opening.text)
    if paragraph.marker:
        return paragraph.marker_shape != opening.marker_shape and _is_subitem(previous, block)
    if block.label and block.label == previous.label:
        return False
    is_continuation = is_mid_sentence(paragraph.text, opening=opening.text)
    return _elaborates_block(previous, block) or is_continuation or _is_follow_up(block)


def _list_new_headings(previous: Block, block: Block) -> list[str]:
    """Return the headings between the blocks, without those that a new page only restates."""
    texts = [item.text for item in block.headings if item not in previous.headings]
    if block.page_number == previous.page_number or block.title:
        return texts
    return [text for text in texts if text not in previous.heading_texts]


def _elaborates_block(previous: Block, block: Block) -> bool:
    """Return whether unmarked text belongs to the titled, labeled or numbered remark above it."""
    opening, first_sentence = previous.first_paragraph, previous.sentences[0]
    if previous.title or (FIELD_LABEL.match(opening.text) and not previous.has_defect_sentence):
        return True
    is_new_defect = block.sentences[0].defect_probability >= MIN_NEW_DEFECT_PROBABILITY
    if ends_sentence(first_sentence.text):
        return opening.is_numbered and not is_new_defect
    # A line such as "Condition: Leaking" is a title, and the next paragraph may restate it.
    is_title_line = bool(previous.label) and (previous.has_defect_sentence or opening.is_numbered)
    is_first_text = len(previous.paragraphs) == len(opening.lines) == 1
    return is_title_line and not block.label and (is_first_text or not is_new_defect)


def _is_follow_up(block: Block) -> bool:
    sentence = block.sentences[0]
    return (
        sentence.kind in FOLLOW_UP_KINDS
        and sentence.defect_probability < MAX_FOLLOW_UP_DEFECT_PROBABILITY
    )


def _is_subitem(previous: Block, item: Block) -> bool:
    """Return whether the list item completes a sentence of `previous`, such as "These include:"."""
    if not any(paragraph.text.endswith(":") for paragraph in previous.paragraphs):
        return False
    is_phrase = item.text[0].islower() or not (ends_sentence(item.text) or item.has_defect_sentence)
    return is_phrase or previous.title is not None or previous.first_paragraph.is_numbered


def _join_blocks(first: Block, second: Block) -> Block:
    return replace(
        first,
        paragraphs=first.paragraphs + second.paragraphs,
        sentences=first.sentences + second.sentences,
    )
