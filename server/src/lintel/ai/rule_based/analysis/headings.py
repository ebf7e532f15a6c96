"""Paragraphs to sections: which paragraphs are headings, and which text each one covers."""

import statistics
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby

from lintel.ai.rule_based.analysis.captions import is_caption
from lintel.ai.rule_based.analysis.paragraphs import Paragraph, ends_sentence
from lintel.ai.rule_based.analysis.ratings import is_rating
from lintel.ai.rule_based.analysis.vocabulary import FIELD_LABEL, has_word_class

MAX_HEADING_WORD_COUNT = 14
MAX_LABEL_WORD_COUNT = 6
MIN_HEADING_SIZE_RATIO = 1.15
MIN_TITLE_COUNT = 3
MIN_DEFECT_TITLE_RATIO = 0.3

Style = tuple[int, bool, bool]
"""Font size, bold and capitals. A greater style is a more prominent one."""


@dataclass(frozen=True)
class Section:
    """`headings` run from outermost to nearest. `title` is the one that names a defect."""

    headings: tuple[Paragraph, ...]
    title: Paragraph | None
    paragraphs: tuple[Paragraph, ...]


def build_sections(paragraphs: Sequence[Paragraph]) -> list[Section]:
    if not paragraphs:
        return []
    body_size = _measure_body_font_size(paragraphs)
    runs = [
        (is_heading_run, list(run))
        for is_heading_run, run in groupby(paragraphs, lambda item: _is_heading(item, body_size))
    ]
    title_styles = _find_title_styles([item for is_run, run in runs if is_run for item in run])
    sections: list[Section] = []
    headings: list[Paragraph] = []
    title = None
    for is_heading_run, run in runs:
        if is_heading_run:
            headings = _push_headings(headings, run)
            titles = [heading for heading in run[-3:] if _is_title(heading, title_styles)]
            title = titles[-1] if titles else None
        else:
            sections.append(Section(tuple(headings), title, tuple(run)))
    return sections


def get_style(paragraph: Paragraph) -> Style:
    line = paragraph.first_line
    return round(line.font_size), line.is_bold, paragraph.text.isupper()


def _measure_body_font_size(paragraphs: Sequence[Paragraph]) -> float:
    prose = [paragraph for paragraph in paragraphs if ends_sentence(paragraph.text)] or paragraphs
    return statistics.median(paragraph.lines[-1].font_size for paragraph in prose)


def _is_heading(paragraph: Paragraph, body_size: float) -> bool:
    text, line = paragraph.text, paragraph.first_line
    words = text.split()
    if len(words) > MAX_HEADING_WORD_COUNT or ends_sentence(text):
        return False
    if FIELD_LABEL.match(text) or is_caption(paragraph):
        return False
    if line.font_size >= MIN_HEADING_SIZE_RATIO * body_size or text.isupper():
        return True
    if (line.is_bold and line.has_uniform_style) or is_rating(text):
        return True
    if text.endswith(":"):
        return len(words) <= MAX_LABEL_WORD_COUNT
    is_title_case = not any(word.islower() and len(word) > 4 for word in words)
    return (
        is_title_case
        and text[:1].isupper()
        and ":" not in text
        and not has_word_class(text, "defect")
    )


def _push_headings(headings: list[Paragraph], run: list[Paragraph]) -> list[Paragraph]:
    """Return the headings in force after `run`, a series of headings with no text between them."""
    top_style = max(map(get_style, run))
    outer_headings = [
        heading
        for index, heading in enumerate(headings)
        if get_style(heading) > max([top_style, *map(get_style, headings[index + 1 :])])
    ]
    early = [h for i, h in enumerate(run[:-3]) if get_style(h) > max(map(get_style, run[i + 1 :]))]
    return outer_headings + early + run[-3:]


def _find_title_styles(headings: list[Paragraph]) -> set[Style]:
    """Return the styles in which this report sets the titles of its findings."""
    defect_flags = defaultdict(list)
    for heading in headings:
        defect_flags[get_style(heading)].append(has_word_class(heading.text, "defect"))
    return {
        style
        for style, flags in defect_flags.items()
        if sum(flags) >= max(MIN_TITLE_COUNT, MIN_DEFECT_TITLE_RATIO * len(flags))
    }


def _is_title(heading: Paragraph, title_styles: set[Style]) -> bool:
    if is_rating(heading.text):
        return False
    return get_style(heading) in title_styles or has_word_class(heading.text, "defect")
