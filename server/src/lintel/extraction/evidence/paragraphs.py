"""Tells a line that merely wraps from one that ends its paragraph.

Distances named `_EM` are multiples of the font size.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from lintel.extraction.models import Box, TextLine

MAX_LEADING_EM = 0.5
MAX_RAGGED_EDGE_EM = 7


@dataclass(frozen=True, slots=True)
class QuotedLine:
    """The part of `line` that a quote covers."""

    page_number: int
    line: TextLine
    text: str
    highlight: Box


def join_quoted_lines(quoted_lines: Sequence[QuotedLine]) -> str:
    """Return the quote's text, with a line break between paragraphs and a space at each wrap."""
    right_edge = max(quoted.line.box.right for quoted in quoted_lines)
    text = quoted_lines[0].text
    for above, below in pairwise(quoted_lines):
        is_same_paragraph = below.text[0].islower() or is_wrapped(
            above.line, below.line, right_edge
        )
        text += f" {below.text}" if is_same_paragraph else f"\n{below.text}"
    return text


def is_wrapped(above: TextLine, below: TextLine, right_edge: float) -> bool:
    """Return whether `below` continues `above` in a column that ends at `right_edge`."""
    is_same_style = (above.is_bold, above.color) == (below.is_bold, below.color)
    return (
        (is_same_style or not above.has_uniform_style)
        and below.box.top - above.box.bottom <= MAX_LEADING_EM * below.font_size
        and right_edge - above.box.right <= MAX_RAGGED_EDGE_EM * below.font_size
    )
