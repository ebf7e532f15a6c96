"""Turns noisy measurements into the few distinct styles that a text layer would give."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import median

from lintel.extraction.models import TextLine
from lintel.extraction.ocr.lines import Ink, MeasuredLine

MIN_BODY_LINE_LENGTH = 50
MIN_BODY_LINE_COUNT = 5
BODY_SIZE_TOLERANCE = 0.12
MIN_BOLD_STROKE_RATIO = 1.22


@dataclass(frozen=True, slots=True)
class _BodyStyle:
    font_size: float
    stroke_width_em: float


def assign_styles(pages: Sequence[list[MeasuredLine]]) -> list[list[TextLine]]:
    """Return the lines of `pages`, with one font size for body text and bold relative to it."""
    all_lines = [line for lines in pages for line in lines]
    if not all_lines:
        return [[] for _ in pages]
    report_style = _measure_style(_select_body_lines(all_lines) or all_lines)
    return [_assign_page_styles(lines, report_style) for lines in pages]


def _assign_page_styles(lines: list[MeasuredLine], report_style: _BodyStyle) -> list[TextLine]:
    # The camera's distance and focus differ between pages, so a page is its own reference.
    body_lines = _select_body_lines(lines)
    style = _measure_style(body_lines) if len(body_lines) >= MIN_BODY_LINE_COUNT else report_style
    return [_create_line(line, style, report_style.font_size) for line in lines]


def _select_body_lines(lines: list[MeasuredLine]) -> list[MeasuredLine]:
    return [line for line in lines if len(line.text) >= MIN_BODY_LINE_LENGTH]


def _measure_style(lines: list[MeasuredLine]) -> _BodyStyle:
    return _BodyStyle(
        font_size=median(line.font_size for line in lines),
        stroke_width_em=median(line.last_ink.stroke_width_em for line in lines),
    )


def _create_line(line: MeasuredLine, page_style: _BodyStyle, body_font_size: float) -> TextLine:
    size_ratio = line.font_size / page_style.font_size
    if abs(size_ratio - 1) <= BODY_SIZE_TOLERANCE:
        size_ratio = 1
    is_bold, color = _is_bold(line.first_ink, page_style), line.first_ink.color
    last_style = (_is_bold(line.last_ink, page_style), line.last_ink.color)
    return TextLine(
        text=line.text,
        box=line.box,
        font_size=round(size_ratio * body_font_size, 1),
        is_bold=is_bold,
        color=color,
        has_uniform_style=(is_bold, color) == last_style,
    )


def _is_bold(ink: Ink, body_style: _BodyStyle) -> bool:
    return ink.stroke_width_em >= MIN_BOLD_STROKE_RATIO * body_style.stroke_width_em
