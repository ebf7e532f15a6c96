"""Lines to paragraphs, by geometry: a PDF's own line order is often not the reading order."""

import re
import statistics
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cached_property
from itertools import pairwise

from lintel.extraction.models import Box, Page, TextLine

DEFAULT_PITCH_RATIO = 1.25
# The line pitch is the distance between the tops of two lines. Both limits multiply the usual one.
MAX_PITCH_FACTOR = 1.2
MAX_MID_SENTENCE_PITCH_FACTOR = 1.6
FONT_SIZE_TOLERANCE = 0.15
OPEN_PARAGRAPH_COUNT = 8

_BULLET = r"[^\w\s(\"'$#&\u2018\u201c]{1,2}\s*|[oe]\s(?=[A-Z])"
_NUMBER = r"(?:(?:[A-Z]|\d{1,2})(?:\.(?:\d{1,2}|[A-Z]))+[.:]?|\(?(?:\d{1,3}|[A-Za-z]|[IVX]+)[.)])"
_MARKER = re.compile(rf"(?:{_BULLET}|{_NUMBER}(?:\s+|$))+")
_LABEL = re.compile(r"[A-Z][\w()/&, ]{1,30}:(\s|$)")
_WORD = re.compile(r"[^\W\d_]{2}")


@dataclass(frozen=True)
class Paragraph:
    """`marker` is the bullet or item number. `page` is the page of the first line."""

    page: Page
    lines: tuple[TextLine, ...]
    marker: str

    @cached_property
    def text(self) -> str:
        text = " ".join(line.text for line in self.lines)
        return text.removeprefix(self.marker).strip()

    @property
    def first_line(self) -> TextLine:
        return self.lines[0]


def build_paragraphs(pages: Sequence[Page]) -> list[Paragraph]:
    """Return the paragraphs in reading order. Lines without a word are omitted."""
    pitch_ratio = _measure_pitch_ratio(pages)
    paragraphs: list[Paragraph] = []
    for page in pages:
        page_paragraphs = _build_page_paragraphs(page, pitch_ratio)
        if paragraphs and page_paragraphs and _crosses_page(paragraphs[-1], page_paragraphs[0]):
            lines = paragraphs[-1].lines + page_paragraphs.pop(0).lines
            paragraphs[-1] = replace(paragraphs[-1], lines=lines)
        paragraphs += page_paragraphs
    return paragraphs


def is_same_row(first: Box, second: Box) -> bool:
    overlap = min(first.bottom, second.bottom) - max(first.top, second.top)
    return overlap > min(first.height, second.height) / 2


def ends_sentence(text: str) -> bool:
    return text.rstrip("\"')\u201d").endswith((".", "!", "?"))


def _measure_pitch_ratio(pages: Sequence[Page]) -> float:
    """Return the usual line pitch in font sizes, measured where a sentence wraps."""
    ratios = [
        (line.box.top - previous.box.top) / line.font_size
        for page in pages
        for previous, line in pairwise(page.lines)
        if line.text[:1].islower() and 0 < line.box.top - previous.box.top < 3 * line.font_size
    ]
    return statistics.median(ratios) if ratios else DEFAULT_PITCH_RATIO


def _build_page_paragraphs(page: Page, pitch_ratio: float) -> list[Paragraph]:
    marker_lines = [line for line in page.lines if _MARKER.fullmatch(line.text)]
    groups: list[list[TextLine]] = []
    for line in _sort_by_row([line for line in page.lines if _WORD.search(line.text)]):
        group = _find_group_above(groups, line)
        if group and _continues_paragraph(group, line, page, pitch_ratio):
            group.append(line)
        else:
            groups.append([line])
    return [Paragraph(page, tuple(group), _find_marker(group[0], marker_lines)) for group in groups]


def _sort_by_row(lines: list[TextLine]) -> list[TextLine]:
    rows: list[list[TextLine]] = []
    for line in sorted(lines, key=lambda line: line.box.top):
        if rows and is_same_row(rows[-1][0].box, line.box):
            rows[-1].append(line)
        else:
            rows.append([line])
    return [line for row in rows for line in sorted(row, key=lambda line: line.box.left)]


def _find_group_above(groups: list[list[TextLine]], line: TextLine) -> list[TextLine] | None:
    overlapping_groups = [
        group
        for group in groups[-OPEN_PARAGRAPH_COUNT:]
        if group[-1].box.left < line.box.right and line.box.left < group[-1].box.right
    ]
    return max(overlapping_groups, key=lambda group: group[-1].box.top, default=None)


def _continues_paragraph(
    group: list[TextLine], line: TextLine, page: Page, pitch_ratio: float
) -> bool:
    previous = group[-1]
    pitch, usual_pitch = line.box.top - previous.box.top, pitch_ratio * line.font_size
    if _starts_item(previous, line):
        return False
    if line.text[0].islower():
        return pitch <= MAX_MID_SENTENCE_PITCH_FACTOR * usual_pitch
    return (
        pitch <= MAX_PITCH_FACTOR * usual_pitch
        and _has_same_style(previous, line)
        and not _LABEL.match(line.text)
        and _is_wrapped(group, line, page)
    )


def _starts_item(previous: TextLine, line: TextLine) -> bool:
    """Return whether `line` opens with a marker, as opposed to a wrapped "1.5 inches" or "12)"."""
    marker = _MARKER.match(line.text)
    if marker is None:
        return False
    is_mid_sentence = previous.text[-1].isalpha() and line.text[0].isdigit()
    return not is_mid_sentence or line.text[marker.end() :][:1].isupper()


def _has_same_style(previous: TextLine, line: TextLine) -> bool:
    if abs(previous.font_size - line.font_size) > FONT_SIZE_TOLERANCE * line.font_size:
        return False
    if not previous.has_uniform_style:
        return line.has_uniform_style
    return (previous.is_bold, previous.color) == (line.is_bold, line.color)


def _is_wrapped(group: list[TextLine], line: TextLine, page: Page) -> bool:
    """Return whether the first word of `line` had no room at the end of the line above."""
    previous = group[-1]
    last_word = previous.text.split()[-1]
    if previous.text.isupper() != line.text.isupper() and len(group) == 1:
        return False
    is_column_known = len(group) > 1 or (
        last_word.islower() and len(previous.text) > 40 and last_word[-1] not in ".:"
    )
    column_lines = [*group, line] if is_column_known else page.lines
    column_right = max(
        other.box.right for other in column_lines if other.box.left < previous.box.right
    )
    word_width = line.box.width * (len(line.text.split()[0]) + 3) / len(line.text)
    return len(previous.text.split()) > 2 and previous.box.right + word_width > column_right


def _find_marker(line: TextLine, marker_lines: list[TextLine]) -> str:
    if match := _MARKER.match(line.text):
        return match.group().strip()
    for other in marker_lines:
        gap = line.box.left - other.box.right
        if 0 <= gap < 3 * line.font_size and is_same_row(other.box, line.box):
            return other.text
    return ""


def _crosses_page(last: Paragraph, first: Paragraph) -> bool:
    return not first.marker and first.text[:1].islower() and not ends_sentence(last.text)
