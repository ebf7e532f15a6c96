"""Evens out the lighting of a photographed page.

Sizes are in pixels, of which a page has about three for each point. A level is a brightness
from 0 to 255, relative to the paper around it.
"""

from typing import TypeVar

import numpy as np
from numpy.typing import NDArray
from PIL import Image
from scipy import ndimage

STROKE_WINDOW = 40
PHOTO_WINDOW = 1200
MIN_PAPER_LEVEL = 232
MAX_INK_LEVEL = 195
BACKGROUND_REDUCTION = 4

Levels = NDArray[np.uint8]
Mask = NDArray[np.bool_]
ValueT = TypeVar("ValueT", np.uint8, np.bool_)


def remove_shadows(image: Image.Image, *, window: int) -> Levels:
    """Divide `image` by its background, which keeps only dark features narrower than `window`."""
    background = np.asarray(_estimate_background(image, window // BACKGROUND_REDUCTION))
    # Integer arithmetic in place, because several pages are in memory at once.
    levels = np.asarray(image).clip(min=1).astype(np.uint16)
    levels *= 255
    levels //= background
    return levels.clip(max=255, out=levels).astype(np.uint8)


def whiten_paper(image: Image.Image) -> Image.Image:
    """Remove the shadows and color cast of an RGB page, and keep its photos."""
    bands = [remove_shadows(band, window=PHOTO_WINDOW) for band in image.split()]
    return Image.fromarray(np.dstack(bands)).point(lambda level: level * 255 / MIN_PAPER_LEVEL)


def apply_closing(values: NDArray[ValueT], height: int, width: int) -> NDArray[ValueT]:
    """Morphological closing: fill each dark (or False) feature that the window cannot fit in."""
    # With zeros around it, a shadow at the edge is not a narrow feature.
    padded = np.pad(values, ((height, height), (width, width)))
    return ndimage.grey_closing(padded, (height, width))[height:-height, width:-width]


def _estimate_background(image: Image.Image, reduced_window: int) -> Image.Image:
    # Halved twice: by the mean, which removes sensor noise, then by the maximum, which thins text.
    brightest: Levels = ndimage.maximum_filter(np.asarray(image.reduce(2)), 2, origin=-1)[::2, ::2]
    background = apply_closing(brightest, reduced_window, reduced_window).clip(min=1)
    return Image.fromarray(background).resize(image.size, Image.Resampling.BILINEAR)
