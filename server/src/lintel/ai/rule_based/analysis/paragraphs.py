"""Lines to paragraphs, from line spacing, type style, list markers and where a line wraps."""

import re
import statistics
import string
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cached_property
from itertools import pairwise

from lintel.extraction.models import Page, TextLine

# The pitch is the distance between the tops of two lines, in font sizes.
DEFAULT_PITCH = 1.25
MAX_PITCH = 3
MAX_PITCH_FACTOR = 1.2
MAX_MID_SENTENCE_PITCH_FACTOR = 1.6
FONT_SIZE_TOLERANCE = 0.15
MIN_PROSE_LENGTH = 40
WRAP_TOLERANCE_CHARACTERS = 3
# On a page of short lines, the longest one does not mark the margin.
MIN_RIGHT_EDGE_RATIO = 0.5

# Symbol fonts and OCR give some bullets as letters.
_BULLET = r"[^\w\s(\[\"'$#&\u2018\u201c]\s*|[oe\xc0-\xff]\s(?=[A-Z])"
_NUMBER = r"(?:[A-Z]|\d\d?)(?:\.(?:\d\d?|[A-Z]))+[.:]?|\d+:|\(?(?:\d{1,3}|[A-Za-z]|[IVX]{2,4})[.)]"
_MARKER = re.compile(rf"(?:{_BULLET}|(?:{_NUMBER})(?:\s+|(?<=\d)(?=[A-Z]{{3}}))){{1,4}}")
_LABEL = re.compile(r"[A-Z][\w()/&, ]{1,30}:(\s|$)")
_WORD = re.compile(r"[^\W\d_]{2}|\$\d")


@dataclass(frozen=True, eq=False)
class Paragraph:
    index: int
    """The position in the report. Consecutive indexes have no text between them."""
    page: Page
    """The page of the first line."""
    lines: tuple[TextLine, ...]

    @property
    def first_line(self) -> TextLine:
        return self.lines[0]

    @cached_property
    def marker(self) -> str:
        """The bullet or item number, or an empty string."""
        match = _MARKER.match(self.first_line.text)
        return match.group().strip() if match else ""

    @cached_property
    def marker_shape(self) -> str:
        """The marker without its value, so that the items of one list compare equal."""
        return re.sub(r"[A-Za-z]+", "A", re.sub(r"\d+", "1", self.marker))

    @property
    def is_numbered(self) -> bool:
        return "1" in self.marker_shape

    @cached_property
    def text(self) -> str:
        """The text after the marker."""
        return " ".join(line.text for line in self.lines).removeprefix(self.marker).strip()

    def is_beside(self, other: "Paragraph") -> bool:
        """Return whether the paragraphs are cells of one table row."""
        return self.page is other.page and self.first_line.is_same_row(other.first_line)


def build_paragraphs(pages: Sequence[Page]) -> list[Paragraph]:
    """Return the paragraphs in reading order, without those that have no word."""
    usual_pitch = _measure_pitch(pages)
    paragraphs: list[Paragraph] = []
    for page in pages:
        for lines in _group_lines(page, usual_pitch):
            paragraph = Paragraph(len(paragraphs), page, tuple(lines))
            if (
                paragraphs
                and lines[0] is page.lines[0]
                and _crosses_page(paragraphs[-1], paragraph)
            ):
                paragraphs[-1] = replace(paragraphs[-1], lines=(*paragraphs[-1].lines, *lines))
            else:
                paragraphs.append(paragraph)
    return [paragraph for paragraph in paragraphs if _WORD.search(paragraph.text)]


def ends_sentence(text: str) -> bool:
    return text.rstrip("\"')\u201d").endswith((".", "!", "?"))


def is_mid_sentence(text: str, *, opening: str) -> bool:
    """Return whether `text` continues `opening`. Notes typed without capitals give no such sign."""
    return text[0].islower() and opening[0] not in string.ascii_lowercase


def _measure_pitch(pages: Sequence[Page]) -> float:
    """Return the report's usual pitch, measured where a sentence wraps."""
    pitches = [
        distance / line.font_size
        for page in pages
        for previous, line in pairwise(page.lines)
        if line.text[0].islower()
        and line.font_size / 2 < (distance := line.box.top - previous.box.top)
        and distance < MAX_PITCH * line.font_size
    ]
    return statistics.median(pitches) if pitches else DEFAULT_PITCH


def _group_lines(page: Page, usual_pitch: float) -> list[list[TextLine]]:
    groups: list[list[TextLine]] = []
    for line in page.lines:
        if groups and _continues_paragraph(groups[-1], line, page, usual_pitch):
            groups[-1].append(line)
        else:
            groups.append([line])
    return groups


def _continues_paragraph(
    group: list[TextLine], line: TextLine, page: Page, usual_pitch: float
) -> bool:
    previous = group[-1]
    distance, usual_distance = abs(line.box.top - previous.box.top), usual_pitch * line.font_size
    if distance > MAX_MID_SENTENCE_PITCH_FACTOR * usual_distance or _starts_item(line):
        return False
    if is_mid_sentence(line.text, opening=group[0].text):
        return True
    return (
        distance <= MAX_PITCH_FACTOR * usual_distance
        and line.box.left < previous.box.right
        and _has_same_style(previous, line)
        and not _LABEL.match(line.text)
        and _is_wrapped(group, line, page)
    )


def _starts_item(line: TextLine) -> bool:
    """Return whether `line` opens with a marker, as opposed to a decimal: "1.5 inches"."""
    marker = _MARKER.match(line.text)
    if marker is None:
        return False
    return not (marker.group().strip()[-1].isdigit() and line.text[marker.end() :][:1].islower())


def _has_same_style(previous: TextLine, line: TextLine) -> bool:
    if abs(previous.font_size - line.font_size) > FONT_SIZE_TOLERANCE * line.font_size:
        return False
    if not previous.has_uniform_style:
        return line.has_uniform_style
    return (previous.is_bold, previous.color) == (line.is_bold, line.color)


def _is_wrapped(group: list[TextLine], line: TextLine, page: Page) -> bool:
    """Return whether the first word of `line` had no room at the end of the line above."""
    previous = group[-1]
    if len(group) == 1 and previous.text.isupper() != line.text.isupper():
        return False
    # Prose may be in a column that is narrower than the page, such as one beside a photo.
    is_prose = len(previous.text) >= MIN_PROSE_LENGTH and previous.text[-1] not in ".:"
    column_lines = [*group, line] if is_prose or len(group) > 1 else page.lines
    min_right_edge = MIN_RIGHT_EDGE_RATIO * page.width
    if column_lines is page.lines and all(item.box.right < min_right_edge for item in page.lines):
        return False
    right_edge = max(item.box.right for item in column_lines if item.box.left <= previous.box.right)
    word_length = len(line.text.split()[0]) + WRAP_TOLERANCE_CHARACTERS
    return previous.box.right + word_length * line.box.width / len(line.text) > right_edge


def _crosses_page(last: Paragraph, first: Paragraph) -> bool:
    return not first.marker and first.text[0].islower() and not ends_sentence(last.text)
