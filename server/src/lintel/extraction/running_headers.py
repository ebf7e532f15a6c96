"""Running headers and footers: lines that repeat at one height in the margins of a report."""

import re
import statistics
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace

from rapidfuzz import fuzz

from lintel.extraction.models import Page, TextLine

# Positions are fractions of the page height, because the photos of a scan differ in size.
MARGIN_HEIGHT = 0.17
POSITION_TOLERANCE = 0.04
MIN_PAGE_RATIO = 0.3
MIN_PAGE_COUNT = 3
# OCR reads the same header with different errors on each page.
MIN_SIMILARITY = 85

_PAGE_NUMBER = re.compile(r"\bpage \d+ ?(of|/) ?\d+\b|^(page|-) ?\d+ ?-?$", re.IGNORECASE)
_NON_LETTERS = re.compile(r"[\W\d_]+")


def drop_running_headers(pages: Sequence[Page]) -> list[Page]:
    """Return `pages` without their header and footer lines."""
    header_positions = _find_header_positions(pages)
    return [
        replace(
            page,
            lines=tuple(
                line for line in page.lines if not _is_header(line, page, header_positions)
            ),
        )
        for page in pages
    ]


def _find_header_positions(pages: Sequence[Page]) -> dict[str, float]:
    """Return the position of each repeated margin line, by its key."""
    positions: dict[str, dict[int, float]] = defaultdict(dict)
    for page in pages:
        for line in page.lines:
            if _is_in_margin(position := _get_position(line, page)) and (key := _get_key(line)):
                positions[key][page.number] = position
    min_page_count = max(min(MIN_PAGE_COUNT, len(pages)), MIN_PAGE_RATIO * len(pages), 2)
    medians = {key: statistics.median_low(values.values()) for key, values in positions.items()}
    return {
        key: median
        for key, median in medians.items()
        if sum(_is_near(position, median) for position in positions[key].values()) >= min_page_count
    }


def _is_header(line: TextLine, page: Page, header_positions: dict[str, float]) -> bool:
    position = _get_position(line, page)
    if not _is_in_margin(position):
        return False
    line_key = _get_key(line)
    return bool(_PAGE_NUMBER.search(line.text)) or any(
        _is_near(position, header_position) and fuzz.ratio(line_key, key) >= MIN_SIMILARITY
        for key, header_position in header_positions.items()
    )


def _get_key(line: TextLine) -> str:
    """Return the line's letters only, so that page numbers and dates compare equal."""
    return _NON_LETTERS.sub("", line.text).lower()


def _get_position(line: TextLine, page: Page) -> float:
    return (line.box.top + line.box.bottom) / 2 / page.height


def _is_in_margin(position: float) -> bool:
    return not MARGIN_HEIGHT < position < 1 - MARGIN_HEIGHT


def _is_near(position: float, other_position: float) -> bool:
    return abs(position - other_position) <= POSITION_TOLERANCE
