"""Measurements of the ink in a small image of a word or two."""

import colorsys
from dataclasses import replace
from itertools import pairwise

import numpy as np
from PIL import Image

from lintel.extraction.models import BLACK, Box, Color

MIN_CHROMA = 0.12
HUE_COUNT = 12
COLOR_SAMPLE_RATIO = 0.125


def trim_box(image: Image.Image, box: Box) -> Box:
    """Shrink `box` to its tallest run of pixel rows that have ink."""
    row_levels = np.asarray(image.crop(box.round_edges())).min(axis=1, initial=255)
    is_blank = row_levels > (int(row_levels.min(initial=255)) + 255) / 2
    blank_rows = [-1, *np.flatnonzero(is_blank).tolist(), len(row_levels)]
    above, below = max(pairwise(blank_rows), key=lambda rows: rows[1] - rows[0])
    return replace(box, top=box.top + above + 1, bottom=box.top + below)


def measure_stroke_width(image: Image.Image) -> float:
    """Return twice the ink's area divided by its perimeter, in pixels."""
    levels = np.asarray(image, dtype=np.float32)
    # A soft threshold halfway between ink and paper, so that blur does not widen the strokes.
    darkness = (levels.max() - levels) / max(np.ptp(levels), 1)
    coverage = (4 * darkness - 1.5).clip(0, 1)
    perimeter = np.hypot(*np.gradient(coverage)).sum()
    return float(2 * coverage.sum() / max(perimeter, 1))


def measure_color(image: Image.Image) -> Color:
    """Return BLACK or one of HUE_COUNT colors, so that equal inks compare equal."""
    pixels = np.asarray(image).reshape(-1, 3)
    pixels = pixels[pixels.sum(axis=1).argsort()]
    sample_count = int(COLOR_SAMPLE_RATIO * len(pixels)) + 1
    ink, paper = pixels[:sample_count].mean(axis=0), pixels[-sample_count:].mean(axis=0)
    hue, saturation, value = colorsys.rgb_to_hsv(*((ink + 1) / (paper + 1)))
    if saturation * value < MIN_CHROMA:
        return BLACK
    red, green, blue = colorsys.hsv_to_rgb(round(hue * HUE_COUNT) / HUE_COUNT, 1, 255)
    return round(red), round(green), round(blue)
