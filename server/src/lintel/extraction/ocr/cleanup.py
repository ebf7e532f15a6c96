"""Turns a photographed page into dark text on white, without its shadows and photos."""

from collections.abc import Iterator
from typing import TypeVar

import numpy as np
from numpy.typing import NDArray
from PIL import Image
from scipy import ndimage

from lintel.extraction.models import Box

# Sizes are in pixels, of which a page has about three for each point.
STROKE_WINDOW = 40
PHOTO_WINDOW = 1500
BACKGROUND_REDUCTION = 8
REGION_REDUCTION = 2
MIN_REGION_HEIGHT = 28
MIN_REGION_WIDTH = 100
MIN_PHOTO_SIDE = 150
MAX_RULE_WIDTH = 10
MIN_REGION_FILL_RATIO = 0.35
MIN_PAPER_LEVEL = 232
MIN_PAPER_RATIO = 0.55
BANNER_LEVEL_TOLERANCE = 8
MIN_BANNER_FLAT_RATIO = 0.55
MAX_BANNER_DARKER_RATIO = 0.003

Pixels = NDArray[np.uint8]
ValueT = TypeVar("ValueT", np.uint8, np.bool_)


def clean_page(image: Image.Image) -> tuple[Image.Image, list[Box]]:
    """Return the text of the grayscale `image`, and the pixel boxes of its photos."""
    levels = remove_shadows(image, window=PHOTO_WINDOW)
    text_pixels = remove_shadows(image, window=STROKE_WINDOW)
    photo_boxes = []
    for box, mask in _find_filled_regions(levels):
        left, top, right, bottom = box.round_edges()
        region = np.s_[top:bottom, left:right]
        if _is_banner(levels[region]):
            text_pixels[region] = _invert_banner(levels[region], mask)
        elif min(box.width, box.height) >= MIN_PHOTO_SIDE:
            photo_boxes.append(box)
            # A region that is mostly smooth may be a shadow or a tinted box, with text in it.
            if (text_pixels[region][mask] >= MIN_PAPER_LEVEL).mean() < MIN_PAPER_RATIO:
                text_pixels[region][mask] = 255
    return Image.fromarray(text_pixels), photo_boxes


def remove_shadows(image: Image.Image, *, window: int) -> Pixels:
    """Divide `image` by its background, which keeps only dark features narrower than `window`."""
    brightest = ndimage.maximum_filter(np.asarray(image.reduce(2)), BACKGROUND_REDUCTION // 2)
    step = BACKGROUND_REDUCTION // 2
    background = apply_closing(brightest[::step, ::step], window // BACKGROUND_REDUCTION)
    divisor = Image.fromarray(background.clip(min=1)).resize(image.size, Image.Resampling.BILINEAR)
    pixels = np.asarray(image).clip(min=1).astype(np.uint16)
    pixels *= 255
    pixels //= np.asarray(divisor)
    return pixels.clip(max=255, out=pixels).astype(np.uint8)


def apply_closing(values: NDArray[ValueT], window: int) -> NDArray[ValueT]:
    """Morphological closing: fill each dark (or False) feature that is narrower than `window`."""
    return ndimage.grey_closing(values, (window, window))


def _find_filled_regions(levels: Pixels) -> Iterator[tuple[Box, NDArray[np.bool_]]]:
    """Yield the box and mask of each photo or colored banner."""
    is_paper = levels[::REGION_REDUCTION, ::REGION_REDUCTION] >= MIN_PAPER_LEVEL
    # The closing removes letters and table rules, which would connect separate regions.
    labels, _ = ndimage.label(~apply_closing(is_paper, MAX_RULE_WIDTH // REGION_REDUCTION))
    interior = Box(0, 0, labels.shape[1], labels.shape[0]).expand(-1)
    for label, (rows, columns) in enumerate(ndimage.find_objects(labels), start=1):
        reduced_box = Box(columns.start, rows.start, columns.stop, rows.stop)
        box = reduced_box.scale(REGION_REDUCTION)
        # A region that reaches the image's edge is a shadow, or the table under the paper.
        is_large = box.height >= MIN_REGION_HEIGHT and box.width >= MIN_REGION_WIDTH
        if is_large and interior.contains(reduced_box):
            mask = labels[rows, columns] == label
            if mask.mean() >= MIN_REGION_FILL_RATIO:
                mask = apply_closing(mask, MIN_PHOTO_SIDE // REGION_REDUCTION)
                yield box, mask.repeat(REGION_REDUCTION, axis=0).repeat(REGION_REDUCTION, axis=1)


def _is_banner(levels: Pixels) -> bool:
    """Return whether a region is one flat color, with lighter marks but hardly any darker ones."""
    contrast = levels[::REGION_REDUCTION, ::REGION_REDUCTION] - np.median(levels)
    flat_ratio = (np.abs(contrast) <= BANNER_LEVEL_TOLERANCE).mean()
    darker_ratio = (contrast < -2 * BANNER_LEVEL_TOLERANCE).mean()
    return bool(flat_ratio >= MIN_BANNER_FLAT_RATIO and darker_ratio <= MAX_BANNER_DARKER_RATIO)


def _invert_banner(levels: Pixels, mask: NDArray[np.bool_]) -> Pixels:
    inverted = np.interp(levels, (np.median(levels), 255), (255, 0))
    return np.where(mask, inverted, 255).astype(np.uint8)
