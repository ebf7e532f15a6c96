"""Groups Tesseract's words into lines, and measures their size, stroke width and color."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from itertools import pairwise
from statistics import fmean, median

from PIL import Image

from lintel.extraction.models import Box, Color, get_bounding_box
from lintel.extraction.ocr.ink import measure_color, measure_stroke_width, trim_box
from lintel.extraction.ocr.tesseract import Word
from lintel.extraction.reading_order import MAX_WORD_GAP_EM

MIN_LINE_CONFIDENCE = 45
MIN_FRAGMENT_CONFIDENCE = 80
MAX_FRAGMENT_LENGTH = 3
STYLE_WORD_COUNT = 2
INK_MARGIN = 2

# Typical proportions of Latin letters, as multiples of the font size.
ASCENDER_EM = 0.71
X_HEIGHT_EM = 0.52
DESCENDER_EM = 0.21
LINE_ASCENT_EM = 0.9
SHORT_CHARACTERS = frozenset("acegimnopqrsuvwxyz.,:;-")
DESCENDING_CHARACTERS = frozenset("gjpqy,;()[]")


@dataclass(frozen=True, slots=True)
class Ink:
    stroke_width_em: float
    color: Color


@dataclass(frozen=True, slots=True)
class MeasuredLine:
    """A line whose size and weight are not yet compared with the report's body text."""

    text: str
    box: Box
    font_size: float
    first_ink: Ink
    last_ink: Ink


class LineMeasurer:
    def __init__(self, text_image: Image.Image, color_image: Image.Image, scale: float) -> None:
        """`text_image` has `scale` pixels per point. `color_image` is the page at any size."""
        self._text_image = text_image
        self._color_image = color_image
        self._scale = scale

    def measure_lines(self, rows: list[list[Word]]) -> list[MeasuredLine]:
        return [
            self._measure_line(words)
            for row in rows
            for words in _split_row([self._trim_word(word) for word in row])
            if not _is_noise(words)
        ]

    def _trim_word(self, word: Word) -> Word:
        # Tesseract sometimes gives a word a box that reaches into the lines above and below.
        return replace(word, box=trim_box(self._text_image, word.box))

    def _measure_line(self, words: list[Word]) -> MeasuredLine:
        size = _estimate_font_size(words)
        baseline = median(word.box.bottom - _get_descent_em(word) * size for word in words)
        top, bottom = baseline - LINE_ASCENT_EM * size, baseline + DESCENDER_EM * size
        return MeasuredLine(
            text=" ".join(word.text for word in words),
            box=Box(words[0].box.left, top, words[-1].box.right, bottom).scale(1 / self._scale),
            font_size=size / self._scale,
            first_ink=self._measure_ink(words[:STYLE_WORD_COUNT], size),
            last_ink=self._measure_ink(words[-STYLE_WORD_COUNT:], size),
        )

    def _measure_ink(self, words: list[Word], font_size: float) -> Ink:
        box = get_bounding_box(word.box for word in words).expand(INK_MARGIN)
        color_box = box.scale(self._color_image.width / self._text_image.width)
        stroke_width = measure_stroke_width(self._text_image.crop(box.round_edges()))
        color = measure_color(self._color_image.crop(color_box.round_edges()))
        return Ink(stroke_width / font_size, color)


def _split_row(row: list[Word]) -> Iterator[list[Word]]:
    max_gap = MAX_WORD_GAP_EM * _estimate_font_size(row)
    words = row[:1]
    for previous, word in pairwise(row):
        if word.box.left - previous.box.right > max_gap:
            yield words
            words = []
        words.append(word)
    yield words


def _is_noise(words: list[Word]) -> bool:
    """Return whether `words` are what Tesseract makes of an icon or the edge of a photo."""
    is_fragment = all(len(word.text) <= MAX_FRAGMENT_LENGTH for word in words)
    confidence = fmean([word.confidence for word in words], [len(word.text) for word in words])
    return confidence < (MIN_FRAGMENT_CONFIDENCE if is_fragment else MIN_LINE_CONFIDENCE)


def _estimate_font_size(words: list[Word]) -> float:
    return median(
        word.box.height / (_get_ascent_em(word) + _get_descent_em(word)) for word in words
    )


def _get_ascent_em(word: Word) -> float:
    return X_HEIGHT_EM if SHORT_CHARACTERS.issuperset(word.text) else ASCENDER_EM


def _get_descent_em(word: Word) -> float:
    return 0 if DESCENDING_CHARACTERS.isdisjoint(word.text) else DESCENDER_EM
