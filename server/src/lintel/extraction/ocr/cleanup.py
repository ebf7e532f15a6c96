"""Erases a page's shadows, photos and rules, because Tesseract skips the text next to them.

Sizes are in pixels.
"""

from collections.abc import Iterator

import numpy as np
from PIL import Image
from scipy import ndimage

from lintel.extraction.models import Box
from lintel.extraction.ocr.lighting import (
    MAX_INK_LEVEL,
    MIN_PAPER_LEVEL,
    PHOTO_WINDOW,
    STROKE_WINDOW,
    Levels,
    Mask,
    apply_closing,
    remove_shadows,
)

MAX_RULE_THICKNESS = 10
MIN_RULE_LENGTH = 300
MASK_REDUCTION = 2
MIN_PHOTO_SIDE = 150
MIN_PHOTO_FILL_RATIO = 0.35
RIM_WIDTH = 8
MAX_PHOTO_RIM_LEVEL = 215
MAX_DARK_INK_LEVEL = 140
MIN_PAPER_RATIO = 0.75
TINT_LEVEL_RANGE = 11
MIN_TINT_RATIO = 0.35


def clean_page(image: Image.Image) -> tuple[Image.Image, list[Box]]:
    """Return the text of the grayscale `image`, and the pixel boxes of its photos."""
    text_levels = remove_shadows(image, window=STROKE_WINDOW)
    photo_boxes = _erase_photos(text_levels, remove_shadows(image, window=PHOTO_WINDOW))
    _erase_horizontal_rules(text_levels)
    return Image.fromarray(text_levels), photo_boxes


def _erase_photos(text_levels: Levels, photo_levels: Levels) -> list[Box]:
    """Erase from `text_levels` the photos that `photo_levels` shows, and return their boxes."""
    boxes = []
    for box, mask in _find_dark_regions(photo_levels):
        left, top, right, bottom = box.round_edges()
        region = np.s_[top:bottom, left:right]
        if _is_ink_on_paper(text_levels[region]) or not _has_sharp_edge(photo_levels[region], mask):
            continue
        boxes.append(box)
        # A region of one tint may be a box with text in it.
        if not _has_dominant_tint(photo_levels[region][mask]):
            text_levels[region][mask] = 255
    return boxes


def _find_dark_regions(levels: Levels) -> Iterator[tuple[Box, Mask]]:
    """Yield the box and mask of each large region that is darker than the paper."""
    is_paper = levels[::MASK_REDUCTION, ::MASK_REDUCTION] >= MIN_PAPER_LEVEL
    # The closing removes letters and table rules, which would connect separate regions.
    window = MAX_RULE_THICKNESS // MASK_REDUCTION
    labels, _ = ndimage.label(~apply_closing(is_paper, window, window))
    interior = Box(0, 0, labels.shape[1], labels.shape[0]).expand(-1)
    for label, (rows, columns) in enumerate(ndimage.find_objects(labels), start=1):
        reduced_box = Box(columns.start, rows.start, columns.stop, rows.stop)
        box = reduced_box.scale(MASK_REDUCTION)
        # A region that reaches the image's edge is a shadow, or the table under the paper.
        if min(box.width, box.height) < MIN_PHOTO_SIDE or not interior.contains(reduced_box):
            continue
        mask = labels[rows, columns] == label
        if mask.mean() >= MIN_PHOTO_FILL_RATIO:
            yield box, mask.repeat(MASK_REDUCTION, axis=0).repeat(MASK_REDUCTION, axis=1)


def _has_sharp_edge(levels: Levels, mask: Mask) -> bool:
    """Return whether a region is dark right up to its edge. A shadow fades out instead."""
    rim = mask & ~ndimage.minimum_filter(mask, 2 * RIM_WIDTH, mode="constant")
    return bool(levels[rim].mean() <= MAX_PHOTO_RIM_LEVEL)


def _is_ink_on_paper(levels: Levels) -> bool:
    """Return whether a region has few midtones, as does a creased receipt on a whiter table."""
    bins = (0, MAX_DARK_INK_LEVEL, MIN_PAPER_LEVEL, 255)
    ink_count, midtone_count, paper_count = np.histogram(levels, bins)[0]
    return bool(paper_count > MIN_PAPER_RATIO * levels.size and ink_count > midtone_count / 2)


def _has_dominant_tint(levels: Levels) -> bool:
    counts = np.convolve(np.bincount(levels), np.ones(TINT_LEVEL_RANGE))
    return bool(counts.max() >= MIN_TINT_RATIO * levels.size)


def _erase_horizontal_rules(levels: Levels) -> None:
    is_light = levels > MAX_INK_LEVEL
    rows = np.flatnonzero(np.count_nonzero(~is_light, axis=1) >= MIN_RULE_LENGTH)
    is_thin = apply_closing(is_light, MAX_RULE_THICKNESS, 1)[rows]
    is_long = ~apply_closing(is_light[rows], 1, MIN_RULE_LENGTH)
    levels[rows] = np.where(is_thin & is_long, 255, levels[rows])
