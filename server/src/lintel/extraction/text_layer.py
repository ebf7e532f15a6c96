"""Lines of styled text from a PDF page's text layer."""

import ctypes
import math
import re
from collections.abc import Iterator
from contextlib import closing

import pypdfium2.raw as pdfium_c
from pypdfium2 import PdfMatrix, PdfPage, PdfTextPage

from lintel.extraction.models import Box, Color, TextLine
from lintel.extraction.pdfium import get_display_matrix

MAX_WORD_GAP_RATIO = 1.5
MIN_BOLD_WEIGHT = 650
BOLD_FONT_NAME = re.compile(rb"bold|black|heavy|demi", re.IGNORECASE)
# PDFium replaces a hyphen that ends a line, and the line break, with this character.
LINE_END_HYPHEN = "\ufffe"
ROW = re.compile(f"[^\r\n{LINE_END_HYPHEN}]+{LINE_END_HYPHEN}?")
WORD = re.compile(r"[^\s\x00-\x1f]+")


def read_text_lines(page: PdfPage) -> list[TextLine]:
    with closing(page.get_textpage()) as text_page:
        return list(_LineReader(text_page, get_display_matrix(page)).read_lines())


class _LineReader:
    def __init__(self, text_page: PdfTextPage, display_matrix: PdfMatrix) -> None:
        self._handle = text_page.raw
        self._text: str = text_page.get_text_range(errors="replace")
        self._matrix = display_matrix.get()
        self._rectangle = pdfium_c.FS_RECTF()

    def read_lines(self) -> Iterator[TextLine]:
        for row in ROW.finditer(self._text):
            words = [word.span() for word in WORD.finditer(self._text, *row.span())]
            if not words:
                continue
            start, end = words[0]
            for word_start, word_end in words[1:]:
                _, top, right, bottom = self._get_edges(end - 1)
                gap = self._get_edges(word_start)[0] - right
                if abs(gap) > MAX_WORD_GAP_RATIO * (bottom - top):
                    yield self._create_line(start, end)
                    start = word_start
                end = word_end
            yield self._create_line(start, end)

    def _create_line(self, start: int, end: int) -> TextLine:
        first, last = self._get_edges(start), self._get_edges(end - 1)
        style = self._get_style(start)
        text = " ".join(WORD.findall(self._text, start, end)).replace(LINE_END_HYPHEN, "-")
        return TextLine(
            text=text,
            box=Box(
                min(first[0], last[0]),
                min(first[1], last[1]),
                max(first[2], last[2]),
                max(first[3], last[3]),
            ),
            font_size=self._get_font_size(start),
            is_bold=style[0],
            color=style[1],
            has_uniform_style=style == self._get_style(end - 1),
        )

    def _get_edges(self, index: int) -> tuple[float, float, float, float]:
        r = self._rectangle
        pdfium_c.FPDFText_GetLooseCharBox(self._handle, index, r)
        a, b, c, d, e, f = self._matrix
        x0, y0 = a * r.left + c * r.top + e, b * r.left + d * r.top + f
        x1, y1 = a * r.right + c * r.bottom + e, b * r.right + d * r.bottom + f
        return min(x0, x1), min(y0, y1), max(x0, x1), max(y0, y1)

    def _get_font_size(self, index: int) -> float:
        matrix = pdfium_c.FS_MATRIX()
        pdfium_c.FPDFText_GetMatrix(self._handle, index, matrix)
        size: float = pdfium_c.FPDFText_GetFontSize(self._handle, index)
        return round(abs(size) * math.hypot(matrix.c, matrix.d), 1)

    def _get_style(self, index: int) -> tuple[bool, Color]:
        name = ctypes.create_string_buffer(128)
        pdfium_c.FPDFText_GetFontInfo(self._handle, index, name, len(name), None)
        is_bold = (
            bool(BOLD_FONT_NAME.search(name.value))
            or pdfium_c.FPDFText_GetFontWeight(self._handle, index) >= MIN_BOLD_WEIGHT
        )
        red, green, blue, alpha = (ctypes.c_uint() for _ in range(4))
        pdfium_c.FPDFText_GetFillColor(self._handle, index, red, green, blue, alpha)
        return is_bold, (red.value, green.value, blue.value)
