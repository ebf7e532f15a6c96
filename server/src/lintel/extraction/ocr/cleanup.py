"""Turns a photographed page into dark text on white, without its shadows and photos.

Sizes are in pixels, of which a page has about three for each point. A level is a brightness
from 0 to 255, relative to the paper around it.
"""

from collections.abc import Iterator
from typing import TypeVar

import numpy as np
from numpy.typing import NDArray
from PIL import Image
from scipy import ndimage

from lintel.extraction.models import Box

STROKE_WINDOW = 40
PHOTO_WINDOW = 1200
BACKGROUND_REDUCTION = 8
MASK_REDUCTION = 2
MAX_RULE_WIDTH = 10
MIN_PHOTO_SIDE = 150
MIN_PHOTO_FILL_RATIO = 0.35
MIN_PAPER_LEVEL = 232
MIN_PAPER_RATIO = 0.55

Pixels = NDArray[np.uint8]
ValueT = TypeVar("ValueT", np.uint8, np.bool_)


def clean_page(image: Image.Image) -> tuple[Image.Image, list[Box]]:
    """Return the text of the grayscale `image`, and the pixel boxes of its photos."""
    photos = list(_find_photos(remove_shadows(image, window=PHOTO_WINDOW)))
    levels = remove_shadows(image, window=STROKE_WINDOW)
    for box, mask in photos:
        left, top, right, bottom = box.round_edges()
        region = levels[top:bottom, left:right]
        # A region that is mostly smooth may be a shadow or a tinted box, with text in it.
        if (region[mask] >= MIN_PAPER_LEVEL).mean() < MIN_PAPER_RATIO:
            region[mask] = 255
    return Image.fromarray(levels), [box for box, _ in photos]


def whiten_paper(image: Image.Image) -> Image.Image:
    """Remove the shadows and color cast of an RGB page, and keep its photos."""
    bands = [remove_shadows(band, window=PHOTO_WINDOW) for band in image.split()]
    return Image.fromarray(np.dstack(bands)).point(lambda level: level * 255 / MIN_PAPER_LEVEL)


def remove_shadows(image: Image.Image, *, window: int) -> Pixels:
    """Divide `image` by its background, which keeps only dark features narrower than `window`."""
    levels = np.asarray(image).clip(min=1).astype(np.uint16)
    levels *= 255
    levels //= np.asarray(_estimate_background(image, window // BACKGROUND_REDUCTION))
    return levels.clip(max=255, out=levels).astype(np.uint8)


def apply_closing(values: NDArray[ValueT], window: int) -> NDArray[ValueT]:
    """Morphological closing: fill each dark (or False) feature that is narrower than `window`."""
    # With zeros around it, a shadow at the edge is not a narrow feature.
    closed = ndimage.grey_closing(np.pad(values, window), (window, window))
    return closed[window:-window, window:-window]


def _estimate_background(image: Image.Image, reduced_window: int) -> Image.Image:
    # Averaging first keeps sensor noise out of the maximum.
    step = BACKGROUND_REDUCTION // 2
    brightest: Pixels = ndimage.maximum_filter(np.asarray(image.reduce(2)), step)[::step, ::step]
    background = apply_closing(brightest, reduced_window).clip(min=1)
    return Image.fromarray(background).resize(image.size, Image.Resampling.BILINEAR)


def _find_photos(levels: Pixels) -> Iterator[tuple[Box, NDArray[np.bool_]]]:
    """Yield the box and mask of each large region that is darker than the paper."""
    is_paper = levels[::MASK_REDUCTION, ::MASK_REDUCTION] >= MIN_PAPER_LEVEL
    # The closing removes letters and table rules, which would connect separate regions.
    labels, _ = ndimage.label(~apply_closing(is_paper, MAX_RULE_WIDTH // MASK_REDUCTION))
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
