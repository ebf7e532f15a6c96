"""Groups Tesseract's words into lines, and measures their size, stroke width and color."""

import colorsys
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise
from statistics import fmean, median

import numpy as np
from PIL import Image

from lintel.extraction.models import BLACK, Box, Color, get_bounding_box
from lintel.extraction.ocr.tesseract import Word
from lintel.extraction.reading_order import MAX_WORD_GAP_EM

MIN_LINE_CONFIDENCE = 45
MIN_FRAGMENT_CONFIDENCE = 80
MAX_FRAGMENT_LENGTH = 3
STYLE_WORD_COUNT = 2
MIN_CHROMA = 0.12
HUE_COUNT = 12

# Typical proportions of Latin letters, as multiples of the font size.
ASCENDER_EM = 0.73
X_HEIGHT_EM = 0.53
DESCENDER_EM = 0.21
LINE_ASCENT_EM = 0.9
SHORT_CHARACTERS = frozenset("acegmnopqrsuvwxyz.,:;-")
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
            for words in _split_row(row)
            if not _is_noise(words)
        ]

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
        box = get_bounding_box(word.box for word in words).expand(2)
        color_box = box.scale(self._color_image.width / self._text_image.width)
        stroke_width = _measure_stroke_width(self._text_image.crop(box.round_edges()))
        color = _measure_color(self._color_image.crop(color_box.round_edges()))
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


def _measure_stroke_width(image: Image.Image) -> float:
    """Return twice the ink's area divided by its perimeter, in pixels."""
    levels = np.asarray(image, dtype=np.float32)
    # A soft threshold halfway between ink and paper, so that blur does not widen the strokes.
    darkness = (levels.max() - levels) / max(np.ptp(levels), 1)
    coverage = (4 * darkness - 1.5).clip(0, 1)
    perimeter = np.hypot(*np.gradient(coverage)).sum()
    return float(2 * coverage.sum() / max(perimeter, 1))


def _measure_color(image: Image.Image) -> Color:
    """Return BLACK or one of HUE_COUNT colors, so that equal inks compare equal."""
    pixels = np.asarray(image).reshape(-1, 3)
    pixels = pixels[pixels.sum(axis=1).argsort()]
    sample_count = len(pixels) // 8 + 1
    ink, paper = pixels[:sample_count].mean(axis=0), pixels[-sample_count:].mean(axis=0)
    hue, saturation, value = colorsys.rgb_to_hsv(*((ink + 1) / (paper + 1)))
    if saturation * value < MIN_CHROMA:
        return BLACK
    red, green, blue = colorsys.hsv_to_rgb(round(hue * HUE_COUNT) / HUE_COUNT, 1, 255)
    return round(red), round(green), round(blue)
