"""Paragraphs to blocks: each is one remark of the inspector, under its headings."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cached_property

from lintel.ai.rule_based.analysis.captions import is_caption
from lintel.ai.rule_based.analysis.headings import Section, build_sections
from lintel.ai.rule_based.analysis.paragraphs import Paragraph, build_paragraphs
from lintel.ai.rule_based.analysis.sentences import Sentence, SentenceKind, classify_sentences
from lintel.ai.rule_based.analysis.vocabulary import FIELD_LABEL
from lintel.extraction.models import Page

MIN_SUBITEM_INDENT = 8
MAX_FOLLOW_UP_DEFECT_PROBABILITY = 0.25
FOLLOW_UP_KINDS = (SentenceKind.ACTION, SentenceKind.CONSEQUENCE)


@dataclass(frozen=True, eq=False)
class Block:
    """`headings` run from outermost to nearest. `title` is the one that names the defect."""

    paragraphs: tuple[Paragraph, ...]
    sentences: tuple[Sentence, ...]
    headings: tuple[Paragraph, ...]
    title: Paragraph | None = None
    is_caption: bool = False

    @cached_property
    def text(self) -> str:
        return " ".join(paragraph.text for paragraph in self.paragraphs)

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
    def title_text(self) -> str:
        return self.title.text if self.title else ""


def segment_pages(pages: Sequence[Page]) -> list[Block]:
    sections = build_sections(build_paragraphs(pages))
    texts = [paragraph.text for section in sections for paragraph in section.paragraphs]
    sentences = dict(zip(texts, classify_sentences(texts), strict=True))
    return [block for section in sections for block in _build_blocks(section, sentences)]


def _build_blocks(section: Section, sentences: dict[str, tuple[Sentence, ...]]) -> list[Block]:
    blocks: list[Block] = []
    captions: list[Block] = []
    for paragraph in section.paragraphs:
        block = Block((paragraph,), sentences[paragraph.text], section.headings)
        if is_caption(paragraph):
            captions.append(replace(block, is_caption=True))
        elif not blocks:
            blocks.append(replace(block, title=section.title))
        elif _continues_block(blocks[-1], block):
            blocks[-1] = _join_blocks(blocks[-1], block)
        else:
            blocks.append(block)
    return blocks + captions


def _continues_block(previous: Block, block: Block) -> bool:
    paragraph = block.first_paragraph
    if FIELD_LABEL.match(paragraph.text):
        return True
    if paragraph.marker and previous.first_paragraph.marker:
        return False
    if previous.title:
        return block.page_number - previous.page_number <= 1
    sentence = block.sentences[0]
    return (
        not paragraph.marker
        and sentence.kind in FOLLOW_UP_KINDS
        and sentence.defect_probability < MAX_FOLLOW_UP_DEFECT_PROBABILITY
    )


def _join_blocks(first: Block, second: Block) -> Block:
    return replace(
        first,
        paragraphs=first.paragraphs + second.paragraphs,
        sentences=first.sentences + second.sentences,
    )
