"""Measures the direction of a page's text lines."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from lintel.extraction.ocr.lighting import (
    MAX_INK_LEVEL,
    MIN_PAPER_LEVEL,
    PHOTO_WINDOW,
    STROKE_WINDOW,
    apply_closing,
    remove_shadows,
)

MAX_SKEW_DEGREES = 15
COARSE_STEP_DEGREES = 0.5
FINE_STEP_DEGREES = 0.1
REDUCTION = 3
MAX_SAMPLE_COUNT = 20_000


def measure_line_angle(image: Image.Image) -> float:
    """Return the counterclockwise degrees that make the lines of a grayscale page horizontal.

    The result is near 90 for a sideways page. The page may be upside down after the rotation.
    """
    points = _find_ink_points(image.reduce(REDUCTION))
    if len(points) == 0:
        return 0
    points = points[:: len(points) // MAX_SAMPLE_COUNT + 1]
    skews = np.arange(-MAX_SKEW_DEGREES, MAX_SKEW_DEGREES, COARSE_STEP_DEGREES)
    coarse_angle = _select_angle(points, np.concatenate([skews, skews + 90]))
    offsets = np.arange(-COARSE_STEP_DEGREES, COARSE_STEP_DEGREES, FINE_STEP_DEGREES)
    return round(_select_angle(points, coarse_angle + offsets), 1)


def _find_ink_points(image: Image.Image) -> NDArray[np.intp]:
    """Return the row and column of each dark pixel that is on paper rather than in a photo."""
    is_ink = remove_shadows(image, window=STROKE_WINDOW // 2) <= MAX_INK_LEVEL
    is_paper = remove_shadows(image, window=PHOTO_WINDOW // REDUCTION) >= MIN_PAPER_LEVEL
    window = STROKE_WINDOW // REDUCTION
    return np.argwhere(is_ink & apply_closing(is_paper, window, window))


def _select_angle(points: NDArray[np.intp], angles: NDArray[np.float64]) -> float:
    return float(max(angles, key=lambda angle: _measure_alignment(points, angle)))


def _measure_alignment(points: NDArray[np.intp], degrees: float) -> float:
    """Project the ink across the lines. Lines and the gaps between them give sharp steps."""
    radians = np.radians(degrees)
    offsets = points[:, 0] * np.cos(radians) - points[:, 1] * np.sin(radians)
    profile = np.bincount(np.rint(offsets - offsets.min()).astype(np.intp) // 2)
    # The square root keeps one long rule or page edge from outweighing many lines.
    return float(np.square(np.diff(np.sqrt(profile))).sum())
