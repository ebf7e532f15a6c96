"""Turns a photographed page into dark text on white, without its shadows and photos."""

from collections.abc import Iterator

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
MIN_PANEL_HEIGHT = 28
MIN_PANEL_WIDTH = 100
MIN_PHOTO_SIDE = 150
MIN_PHOTO_FILL_RATIO = 0.4
MIN_PANEL_FILL_RATIO = 0.55
MAX_FILL_LEVEL = 205
PANEL_LEVEL_TOLERANCE = 8

Pixels = NDArray[np.uint8]


def clean_page(image: Image.Image) -> tuple[Image.Image, list[Box]]:
    """Return the text of the grayscale `image`, and the pixel boxes of the photos it erased."""
    levels = remove_shadows(image, window=PHOTO_WINDOW)
    text_pixels = remove_shadows(image, window=STROKE_WINDOW)
    photo_boxes = []
    for box, mask in _find_filled_regions(levels):
        left, top, right, bottom = box.round_edges()
        region = np.s_[top:bottom, left:right]
        if (panel_text := _extract_panel_text(levels[region])) is not None:
            text_pixels[region] = panel_text
        elif min(box.width, box.height) >= MIN_PHOTO_SIDE:
            text_pixels[region][mask] = 255
            photo_boxes.append(box)
    return Image.fromarray(text_pixels), photo_boxes


def remove_shadows(image: Image.Image, *, window: int) -> Pixels:
    """Divide `image` by its background, which keeps only dark features narrower than `window`."""
    brightest = ndimage.maximum_filter(np.asarray(image.reduce(2)), BACKGROUND_REDUCTION // 2)
    step = BACKGROUND_REDUCTION // 2
    background = ndimage.grey_closing(brightest[::step, ::step], window // BACKGROUND_REDUCTION)
    divisor = Image.fromarray(background.clip(min=1)).resize(image.size, Image.Resampling.BILINEAR)
    pixels = np.array(image, dtype=np.uint16)
    pixels *= 255
    pixels //= np.asarray(divisor)
    return pixels.clip(max=255, out=pixels).astype(np.uint8)


def _find_filled_regions(levels: Pixels) -> Iterator[tuple[Box, NDArray[np.bool_]]]:
    """Yield the box and mask of each photo or colored panel."""
    is_filled = levels[::REGION_REDUCTION, ::REGION_REDUCTION] <= MAX_FILL_LEVEL
    # The opening removes letters and table rules, which would connect separate regions.
    labels, _ = ndimage.label(ndimage.grey_opening(is_filled, 3))
    interior = Box(0, 0, labels.shape[1], labels.shape[0]).expand(-1)
    for label, (rows, columns) in enumerate(ndimage.find_objects(labels), start=1):
        reduced_box = Box(columns.start, rows.start, columns.stop, rows.stop)
        box = reduced_box.scale(REGION_REDUCTION)
        # A region that reaches the image's edge is a shadow, or the table under the paper.
        is_large = box.height >= MIN_PANEL_HEIGHT and box.width >= MIN_PANEL_WIDTH
        if is_large and interior.contains(reduced_box):
            mask = labels[rows, columns] == label
            if mask.mean() >= MIN_PHOTO_FILL_RATIO:
                mask = ndimage.grey_closing(mask, MIN_PHOTO_SIDE // REGION_REDUCTION)
                yield box, mask.repeat(REGION_REDUCTION, axis=0).repeat(REGION_REDUCTION, axis=1)


def _extract_panel_text(levels: Pixels) -> Pixels | None:
    """Return a flat-colored panel's light or dark text as dark on white, or None for a photo."""
    contrast = np.abs(levels.astype(np.int16) - int(np.median(levels)))
    if (contrast <= PANEL_LEVEL_TOLERANCE).mean() < MIN_PANEL_FILL_RATIO:
        return None
    return (255 - 2 * contrast).clip(min=0).astype(np.uint8)
