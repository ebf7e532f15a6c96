"""Running headers and footers: lines that repeat in the margins of a report's pages."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import replace

from rapidfuzz import fuzz, process

from lintel.extraction.models import Page, TextLine

MARGIN_HEIGHT_RATIO = 0.17
MIN_PAGE_RATIO = 0.4
MIN_PAGE_COUNT = 2
# OCR reads the same header with different errors on each page.
MIN_SIMILARITY = 85

_PAGE_NUMBER = re.compile(r"\bpage \d+ ?(of|/) ?\d+\b|^(page|-) ?\d+ ?-?$", re.IGNORECASE)
_NON_LETTERS = re.compile(r"[\W\d_]+")


def find_running_headers(pages: Sequence[Page]) -> dict[int, list[TextLine]]:
    """Return the header and footer lines of every page, by page number."""
    margin_lines = {page.number: _get_margin_lines(page) for page in pages}
    page_counts = Counter(
        key for lines in margin_lines.values() for key in {_get_key(line) for line in lines}
    )
    min_page_count = max(MIN_PAGE_COUNT, MIN_PAGE_RATIO * len(pages))
    repeated_keys = [key for key, count in page_counts.items() if key and count >= min_page_count]
    return {
        page_number: [line for line in lines if _is_running_header(line, repeated_keys)]
        for page_number, lines in margin_lines.items()
    }


def drop_running_headers(pages: Sequence[Page]) -> list[Page]:
    headers = find_running_headers(pages)
    return [_drop_lines(page, headers[page.number]) for page in pages]


def _drop_lines(page: Page, lines: list[TextLine]) -> Page:
    dropped_ids = {id(line) for line in lines}
    return replace(page, lines=tuple(line for line in page.lines if id(line) not in dropped_ids))


def _get_margin_lines(page: Page) -> list[TextLine]:
    margin_height = MARGIN_HEIGHT_RATIO * page.height
    return [
        line
        for line in page.lines
        if line.box.bottom <= margin_height or line.box.top >= page.height - margin_height
    ]


def _get_key(line: TextLine) -> str:
    """Return the line's letters only, so that page numbers and dates compare equal."""
    return _NON_LETTERS.sub("", line.text).lower()


def _is_running_header(line: TextLine, repeated_keys: list[str]) -> bool:
    if _PAGE_NUMBER.search(line.text):
        return True
    match = process.extractOne(
        _get_key(line), repeated_keys, scorer=fuzz.ratio, score_cutoff=MIN_SIMILARITY
    )
    return match is not None
