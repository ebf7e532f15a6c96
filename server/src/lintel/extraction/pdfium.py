"""The only way into PDFium, which is not thread-safe even across separate documents."""

import threading
from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path

from PIL import Image
from pypdfium2 import PdfDocument, PdfMatrix, PdfPage

_PDFIUM_LOCK = threading.Lock()


@contextmanager
def open_pdf(path: Path) -> Iterator[PdfDocument]:
    """Open `path` under the process-wide lock. No PDFium object may outlive the block."""
    with _PDFIUM_LOCK, PdfDocument(path) as document:
        yield document


def render_page(path: Path, page_number: int, *, long_side: int) -> tuple[Image.Image, float]:
    """Render a page `long_side` pixels long. Return the RGB image and its pixels per point.

    The document is opened for each page, which releases the lock and PDFium's image cache.
    """
    with open_pdf(path) as document:
        with closing(document[page_number - 1]) as page:
            scale = long_side / max(page.get_size())
            bitmap = page.render(scale=scale)
        with closing(bitmap):
            return bitmap.to_pil(), scale


def get_display_matrix(page: PdfPage) -> PdfMatrix:
    """Return the transform from PDF user space to the page as displayed, origin top left."""
    left, bottom, right, top = page.get_bbox()
    return {
        0: PdfMatrix(1, 0, 0, -1, -left, top),
        90: PdfMatrix(0, 1, 1, 0, -bottom, -left),
        180: PdfMatrix(-1, 0, 0, 1, right, -bottom),
        270: PdfMatrix(0, -1, -1, 0, top, right),
    }[page.get_rotation()]
