"""The entry points of extraction: a PDF or a photo to its text."""

import os
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from dataclasses import replace
from functools import partial
from pathlib import Path

from pypdfium2 import PdfDocument

from lintel.extraction.graphics import read_graphics
from lintel.extraction.images import erase_boxes, load_upright_image
from lintel.extraction.models import Box, Page, TextLine
from lintel.extraction.ocr.detection import (
    find_image_text_pages,
    has_outlined_text,
    is_garbled,
    is_scanned,
)
from lintel.extraction.ocr.recognition import (
    OCR_LONG_SIDE,
    PageImage,
    Recognition,
    recognize_page,
    recognize_photo,
)
from lintel.extraction.ocr.styles import assign_styles
from lintel.extraction.pdfium import open_pdf, render_page
from lintel.extraction.reading_order import sort_lines
from lintel.extraction.text_layer import read_text_lines

# Each concurrent page takes about 115 MB with its Tesseract process. A third would bring the
# worker to 600 MB.
MAX_OCR_THREAD_COUNT = 2
OCR_THREAD_COUNT = min(os.cpu_count() or 1, MAX_OCR_THREAD_COUNT)
ALL_PAGES = slice(None)


def extract_text_layer(path: Path, page_slice: slice = ALL_PAGES) -> list[Page]:
    """Read the text layer of the PDF at `path`, and flag the pages that need OCR."""
    with open_pdf(path) as document:
        pages = [_read_page(document, index) for index in range(len(document))[page_slice]]
    page_numbers = find_image_text_pages(path, pages)
    return [
        replace(page, needs_ocr=True) if page.number in page_numbers else page for page in pages
    ]


def extract_pages(path: Path, page_slice: slice = ALL_PAGES) -> list[Page]:
    """Read the PDF at `path`, with OCR for the pages that need it."""
    return add_ocr_text(path, extract_text_layer(path, page_slice), on_progress=lambda _: None)


def add_ocr_text(
    path: Path, pages: Sequence[Page], *, on_progress: Callable[[int], None]
) -> list[Page]:
    """Complete the `pages` that need OCR. `on_progress` receives the count of finished pages."""
    ocr_pages = [page for page in pages if page.needs_ocr]
    text_page_count = len(pages) - len(ocr_pages)
    on_progress(text_page_count)
    recognitions = []
    with ThreadPoolExecutor(OCR_THREAD_COUNT) as executor:
        for recognition in executor.map(partial(_recognize_pdf_page, path), ocr_pages):
            recognitions.append(recognition)
            on_progress(text_page_count + len(recognitions))
    styled_lines = assign_styles([recognition.lines for recognition in recognitions])
    merged_pages = map(_merge_recognition, ocr_pages, recognitions, styled_lines)
    return [next(merged_pages) if page.needs_ocr else page for page in pages]


def extract_image_text(path: Path) -> str:
    """Return the text of a photographed document, such as a receipt."""
    image = PageImage.from_rgb(load_upright_image(path, max_long_side=OCR_LONG_SIDE), scale=1)
    recognition = recognize_photo(image)
    return "\n".join(line.text for line in recognition.lines)


def _read_page(document: PdfDocument, index: int) -> Page:
    with closing(document[index]) as page:
        bounds = Box(0, 0, *page.get_size())
        lines = [line for line in read_text_lines(page) if line.box.intersects(bounds)]
        graphics = read_graphics(page)
    has_garbled_text = is_garbled(lines)
    return Page(
        number=index + 1,
        width=bounds.width,
        height=bounds.height,
        lines=() if has_garbled_text else sort_lines(lines),
        image_boxes=tuple(
            box.clip(bounds) for box in graphics.image_boxes if box.intersects(bounds)
        ),
        needs_ocr=has_garbled_text or has_outlined_text(lines, graphics.outline_count),
    )


def _recognize_pdf_page(path: Path, page: Page) -> Recognition:
    image = _render_without_text_layer(path, page)
    return recognize_photo(image) if is_scanned(page) else recognize_page(image, rotation_degrees=0)


def _render_without_text_layer(path: Path, page: Page) -> PageImage:
    image, scale = render_page(path, page.number, long_side=OCR_LONG_SIDE)
    erase_boxes(image, [line.box for line in page.lines], scale)
    return PageImage.from_rgb(image, scale)


def _merge_recognition(page: Page, recognition: Recognition, lines: list[TextLine]) -> Page:
    if not is_scanned(page):
        return replace(
            page,
            lines=sort_lines([*page.lines, *lines]),
            needs_ocr=False,
            is_readable=recognition.is_legible or not lines,
        )
    return Page(
        number=page.number,
        width=recognition.width,
        height=recognition.height,
        lines=sort_lines(lines),
        image_boxes=recognition.photo_boxes,
        is_readable=recognition.is_legible,
        scan_rotation_degrees=recognition.rotation_degrees,
    )
