"""Lines of styled text from a PDF page's text layer, in the order of its content stream."""

import ctypes
import math
import re
from collections.abc import Iterator
from contextlib import closing

import pypdfium2.raw as pdfium_c
from pypdfium2 import PdfMatrix, PdfPage, PdfTextPage

from lintel.extraction.models import Box, Color, TextLine
from lintel.extraction.pdfium import get_display_matrix
from lintel.extraction.reading_order import MAX_WORD_GAP_EM

MIN_BOLD_WEIGHT = 650
BOLD_FONT_NAME = re.compile(rb"bold|black|heavy|demi")
MAX_FONT_NAME_BYTES = 128
# PDFium replaces a hyphen that ends a line, and the line break, with one of these characters.
LINE_END_HYPHEN = re.compile("[\x02\ufffe]")
CONTROL_CHARACTER = re.compile(r"[\x00\x01\x03-\x09\x0b\x0c\x0e-\x1f]")
ROW = re.compile(r"\S([^\r\n\x02\ufffe]*\S)?")
WORD_SEPARATOR = re.compile(r"\s+")
# A justified line of one word is letter-spaced. A row of symbol-font check boxes looks similar.
LETTER_SPACED_WORD = re.compile(r"\w( [a-z'.,]){4,}")
MAX_CHECK_BOX_GLYPH_COUNT = 3


def read_text_lines(page: PdfPage) -> list[TextLine]:
    with closing(page.get_textpage()) as text_page:
        return list(_LineReader(text_page, get_display_matrix(page)).read_lines())


def _read_characters(text_page: PdfTextPage) -> str:
    """Return the page's text such that string indexes are PDFium's character indexes."""
    text: str = text_page.get_text_range()
    character_count = text_page.count_chars()
    if len(text) == character_count:
        return text
    # The bulk call omits control characters and joins surrogate pairs.
    return "".join(
        chr(pdfium_c.FPDFText_GetUnicode(text_page, index)) for index in range(character_count)
    )


def _clean_text(characters: str) -> str:
    text = LINE_END_HYPHEN.sub("-", " ".join(characters.split()))
    if LETTER_SPACED_WORD.fullmatch(text) and len(set(text.split())) > MAX_CHECK_BOX_GLYPH_COUNT:
        text = text.replace(" ", "")
    # Joins surrogate pairs, and replaces a lone surrogate, which UTF-8 cannot encode.
    return text.encode("utf-16", "surrogatepass").decode("utf-16", "replace")


class _LineReader:
    """Queries only the characters at word boundaries, since each call into PDFium is costly."""

    def __init__(self, text_page: PdfTextPage, display_matrix: PdfMatrix) -> None:
        self._handle = text_page.raw
        self._characters = CONTROL_CHARACTER.sub(" ", _read_characters(text_page))
        self._display_matrix = display_matrix
        self._rectangles = pdfium_c.FS_RECTF(), pdfium_c.FS_RECTF()
        self._font_name = ctypes.create_string_buffer(MAX_FONT_NAME_BYTES)

    def read_lines(self) -> Iterator[TextLine]:
        for row in ROW.finditer(self._characters):
            yield from self._split_row(*row.span())

    def _split_row(self, start: int, end: int) -> Iterator[TextLine]:
        font_size = self._get_font_size(start)
        for separator in WORD_SEPARATOR.finditer(self._characters, start, end):
            gap_start, gap_end = separator.span()
            if self._is_wide_gap(gap_start - 1, gap_end, MAX_WORD_GAP_EM * font_size):
                yield self._create_line(start, gap_start, font_size)
                start, font_size = gap_end, self._get_font_size(gap_end)
        yield self._create_line(start, end, font_size)

    def _is_wide_gap(self, first_index: int, second_index: int, max_gap: float) -> bool:
        first, second = self._load_rectangles(first_index, second_index)
        # On a rotated page the text runs in any of four directions of user space.
        return bool(
            second.left - first.right > max_gap
            or first.left - second.right > max_gap
            or second.bottom - first.top > max_gap
            or first.bottom - second.top > max_gap
        )

    def _load_rectangles(
        self, first_index: int, second_index: int
    ) -> tuple[pdfium_c.FS_RECTF, pdfium_c.FS_RECTF]:
        """Return the rectangles of two characters, in buffers that the next call overwrites."""
        first, second = self._rectangles
        pdfium_c.FPDFText_GetLooseCharBox(self._handle, first_index, ctypes.byref(first))
        pdfium_c.FPDFText_GetLooseCharBox(self._handle, second_index, ctypes.byref(second))
        return self._rectangles

    def _create_line(self, start: int, end: int, font_size: float) -> TextLine:
        is_bold, color = self._is_bold(start), self._get_color(start)
        last = end - 1
        return TextLine(
            text=_clean_text(self._characters[start:end]),
            box=self._get_box(start, last),
            font_size=font_size,
            is_bold=is_bold,
            color=color,
            has_uniform_style=is_bold == self._is_bold(last) and color == self._get_color(last),
        )

    def _get_box(self, first_index: int, last_index: int) -> Box:
        first, last = self._load_rectangles(first_index, last_index)
        transform_point = self._display_matrix.on_point
        x1, y1 = transform_point(min(first.left, last.left), max(first.top, last.top))
        x2, y2 = transform_point(max(first.right, last.right), min(first.bottom, last.bottom))
        return Box(min(x1, x2), min(y1, y2), max(x1, x2), max(y1, y2))

    def _get_font_size(self, index: int) -> float:
        # Many PDF writers set a size of 1 and scale the text with its matrix.
        matrix = pdfium_c.FS_MATRIX()
        pdfium_c.FPDFText_GetMatrix(self._handle, index, matrix)
        size: float = pdfium_c.FPDFText_GetFontSize(self._handle, index)
        return round(abs(size) * math.hypot(matrix.c, matrix.d), 1)

    def _is_bold(self, index: int) -> bool:
        if pdfium_c.FPDFText_GetFontWeight(self._handle, index) >= MIN_BOLD_WEIGHT:
            return True
        pdfium_c.FPDFText_GetFontInfo(
            self._handle, index, self._font_name, MAX_FONT_NAME_BYTES, None
        )
        return BOLD_FONT_NAME.search(self._font_name.value.lower()) is not None

    def _get_color(self, index: int) -> Color:
        red, green, blue, alpha = ctypes.c_uint(), ctypes.c_uint(), ctypes.c_uint(), ctypes.c_uint()
        pdfium_c.FPDFText_GetFillColor(self._handle, index, red, green, blue, alpha)
        return red.value, green.value, blue.value
