"""Reads one page image, whichever way up it is."""

from dataclasses import dataclass

from PIL import Image

from lintel.extraction.images import rotate_image
from lintel.extraction.models import Box
from lintel.extraction.ocr.cleanup import clean_page
from lintel.extraction.ocr.lines import LineMeasurer, MeasuredLine
from lintel.extraction.ocr.skew import measure_line_angle
from lintel.extraction.ocr.tesseract import Word, recognize_rows

# About 220 pixels per inch on US Letter paper.
OCR_LONG_SIDE = 2400
COLOR_REDUCTION = 2
TURN_DEGREES = (0, 180, 90, 270)
MIN_WORD_LENGTH = 4
MAX_WORD_ASPECT_RATIO = 12
MIN_WORD_CONFIDENCE = 75
MIN_LEGIBLE_WORD_RATIO = 0.5


@dataclass(frozen=True, slots=True)
class PageImage:
    """A page in under half the memory of its RGB image."""

    grayscale: Image.Image
    reduced_color: Image.Image
    scale: float
    """Pixels of `grayscale` per point."""

    @classmethod
    def from_rgb(cls, image: Image.Image, scale: float) -> "PageImage":
        return cls(image.convert("L"), image.reduce(COLOR_REDUCTION), scale)


@dataclass(frozen=True, slots=True)
class Recognition:
    """What was read at one rotation. Sizes and boxes are in points on the rotated page."""

    rotation_degrees: float
    width: float
    height: float
    lines: list[MeasuredLine]
    photo_boxes: tuple[Box, ...]
    legible_word_ratio: float

    @property
    def is_legible(self) -> bool:
        return self.legible_word_ratio >= MIN_LEGIBLE_WORD_RATIO


def recognize_photo(image: PageImage) -> Recognition:
    """Straighten `image` and turn it until its text is legible, or return the best attempt."""
    line_angle = measure_line_angle(image.grayscale)
    attempts = []
    for turn_degrees in TURN_DEGREES:
        attempts.append(recognize_page(image, rotation_degrees=(line_angle + turn_degrees) % 360))
        if attempts[-1].is_legible:
            break
    return max(attempts, key=lambda attempt: attempt.legible_word_ratio)


def recognize_page(image: PageImage, *, rotation_degrees: float) -> Recognition:
    text_image, photo_boxes = clean_page(rotate_image(image.grayscale, rotation_degrees))
    rows = recognize_rows(text_image)
    color_image = rotate_image(image.reduced_color, rotation_degrees)
    return Recognition(
        rotation_degrees=rotation_degrees,
        width=text_image.width / image.scale,
        height=text_image.height / image.scale,
        lines=LineMeasurer(text_image, color_image, image.scale).measure_lines(rows),
        photo_boxes=tuple(box.scale(1 / image.scale) for box in photo_boxes),
        legible_word_ratio=_get_legible_word_ratio(rows),
    )


def _get_legible_word_ratio(rows: list[list[Word]]) -> float:
    words = [word for row in rows for word in row if _is_word_shaped(word)]
    # Tesseract also reads vertical text, which must not count as upright.
    legible_count = sum(
        word.confidence >= MIN_WORD_CONFIDENCE and word.box.width > word.box.height
        for word in words
    )
    return legible_count / max(len(words), 1)


def _is_word_shaped(word: Word) -> bool:
    """Return False for icons, check boxes and the dot leaders of a table of contents."""
    is_leader = word.box.width > MAX_WORD_ASPECT_RATIO * word.box.height or "..." in word.text
    return len(word.text) >= MIN_WORD_LENGTH and not is_leader
