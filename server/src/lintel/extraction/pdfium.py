"""The only way into PDFium, which is not thread-safe even across separate documents."""

import threading
from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path

import pypdfium2
from PIL import Image
from pypdfium2 import PdfDocument, PdfMatrix, PdfPage

from lintel.extraction.models import Box

_PDFIUM_LOCK = threading.Lock()


@contextmanager
def open_pdf(path: Path) -> Iterator[PdfDocument]:
    """Open `path` under the process-wide lock. No PDFium object may outlive the block."""
    with _PDFIUM_LOCK, pypdfium2.PdfDocument(path) as document:
        yield document


def render_page(page: PdfPage, *, scale: float) -> Image.Image:
    """Render `page` at `scale` pixels per point into an RGB image that owns its memory."""
    with closing(page.render(scale=scale)) as bitmap:
        image: Image.Image = bitmap.to_pil()
        return image


def get_display_matrix(page: PdfPage) -> PdfMatrix:
    """Return the transform from PDF user space to the page as displayed, origin top left."""
    left, bottom, right, top = page.get_bbox()
    return {
        0: PdfMatrix(1, 0, 0, -1, -left, top),
        90: PdfMatrix(0, 1, 1, 0, -bottom, -left),
        180: PdfMatrix(-1, 0, 0, 1, right, -bottom),
        270: PdfMatrix(0, -1, -1, 0, top, right),
    }[page.get_rotation()]


def transform_rectangle(rectangle: tuple[float, float, float, float], matrix: PdfMatrix) -> Box:
    return Box(*matrix.on_rect(*rectangle))
