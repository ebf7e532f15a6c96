"""Decides which PDF pages show text that their text layer lacks."""

import string
from collections.abc import Iterable, Sequence
from pathlib import Path

import numpy as np

from lintel.extraction.images import erase_boxes, rotate_image
from lintel.extraction.models import Box, Page, TextLine
from lintel.extraction.ocr.lighting import MAX_INK_LEVEL, STROKE_WINDOW, remove_shadows
from lintel.extraction.ocr.skew import measure_line_angle
from lintel.extraction.pdfium import render_page

MIN_OUTLINE_COUNT = 60
MIN_OUTLINES_PER_CHARACTER = 0.15
MAX_STAMP_CHARACTER_COUNT = 40
MAX_HEADER_CHARACTER_COUNT = 250
MIN_SCAN_AREA_RATIO = 0.5
MIN_TEXT_IMAGE_WIDTH_RATIO = 0.7
MIN_TEXT_IMAGE_AREA_RATIO = 0.15
SAMPLE_LONG_SIDE = 800
MIN_TEXT_ROW_EDGE_COUNT = 40
MAX_BLANK_ROW_EDGE_COUNT = 8
MIN_TEXT_ROW_COUNT = 3
PROSE_BYTES = (string.ascii_letters + string.digits + " .,_-").encode()


def is_garbled(lines: Sequence[TextLine]) -> bool:
    """Return whether `lines` hold glyph codes, as from a font that has no Unicode mapping."""
    text = "".join(line.text for line in lines).encode("ascii", "replace")
    symbol_count = len(text.translate(None, delete=PROSE_BYTES))
    return len(text) > MAX_HEADER_CHARACTER_COUNT and symbol_count > len(text) / 2


def has_outlined_text(lines: Sequence[TextLine], outline_count: int) -> bool:
    """Return whether a page has more letter-like paths than icons and a logo would explain."""
    min_count = max(MIN_OUTLINE_COUNT, MIN_OUTLINES_PER_CHARACTER * _count_characters(lines))
    return outline_count >= min_count


def is_scanned(page: Page) -> bool:
    """Return whether `page` is an image, with no more text than a scanner app's stamp."""
    image_area = max((box.area for box in page.image_boxes), default=0)
    return (
        image_area >= MIN_SCAN_AREA_RATIO * page.box.area
        and _count_characters(page.lines) <= MAX_STAMP_CHARACTER_COUNT
    )


def find_image_text_pages(path: Path, pages: Sequence[Page]) -> set[int]:
    """Return the numbers of the `pages` whose text is in an image."""
    scanned_numbers = {page.number for page in pages if is_scanned(page)}
    if len(scanned_numbers) > len(pages) / 2:
        return scanned_numbers
    # In a text PDF a large image is usually a photo, so its pixels decide.
    return {
        page.number
        for page in pages
        if any(_shows_text(path, page, box) for box in _select_large_images(page))
    }


def _select_large_images(page: Page) -> list[Box]:
    if _count_characters(page.lines) > MAX_HEADER_CHARACTER_COUNT:
        return []
    return [
        box
        for box in page.image_boxes
        if box.width >= MIN_TEXT_IMAGE_WIDTH_RATIO * page.width
        and box.area >= MIN_TEXT_IMAGE_AREA_RATIO * page.box.area
    ]


def _shows_text(path: Path, page: Page, box: Box) -> bool:
    """Return whether the image in `box` has several rows of fine strokes between blank rows."""
    image, scale = render_page(path, page.number, long_side=SAMPLE_LONG_SIDE)
    erase_boxes(image, [line.box for line in page.lines], scale)
    sample = image.crop(box.scale(scale).round_edges()).convert("L")
    sample = rotate_image(sample, measure_line_angle(sample))
    is_ink = remove_shadows(sample, window=STROKE_WINDOW) <= MAX_INK_LEVEL
    edge_counts = np.count_nonzero(np.diff(is_ink, axis=1), axis=1)
    # Rows that are neither text nor blank, such as those of ascenders, are left out.
    is_text = edge_counts >= MIN_TEXT_ROW_EDGE_COUNT
    is_text = is_text[is_text | (edge_counts <= MAX_BLANK_ROW_EDGE_COUNT)]
    return bool(np.count_nonzero(np.diff(is_text)) >= 2 * MIN_TEXT_ROW_COUNT)


def _count_characters(lines: Iterable[TextLine]) -> int:
    return sum(len(line.text) for line in lines)
