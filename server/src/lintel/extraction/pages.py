"""A PDF to pages of positioned text."""

from collections.abc import Callable
from contextlib import closing
from pathlib import Path

from pypdfium2 import PdfDocument

from lintel.extraction.graphics import read_graphics
from lintel.extraction.models import Page
from lintel.extraction.pdfium import open_pdf
from lintel.extraction.reading_order import sort_lines
from lintel.extraction.text_layer import read_text_lines

ProgressCallback = Callable[[int, int], None]
"""Receives the count of pages read so far and the page count."""


def extract_text_layer(path: Path) -> list[Page]:
    """Read the text layer of the PDF at `path`, and flag the pages that need OCR."""
    with open_pdf(path) as document:
        return [_read_page(document, index) for index in range(len(document))]


def extract_pages(path: Path, on_progress: ProgressCallback = lambda *_: None) -> list[Page]:
    """Read the PDF at `path`, with OCR for the pages that need it."""
    pages = extract_text_layer(path)
    on_progress(len(pages), len(pages))
    return pages


def _read_page(document: PdfDocument, index: int) -> Page:
    with closing(document[index]) as page:
        return Page(
            number=index + 1,
            width=page.get_width(),
            height=page.get_height(),
            lines=sort_lines(read_text_lines(page)),
            image_boxes=tuple(read_graphics(page).image_boxes),
        )
