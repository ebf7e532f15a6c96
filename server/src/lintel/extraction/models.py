"""Pages of positioned text: the output of extraction and the input of analysis."""

from collections.abc import Iterable
from dataclasses import dataclass

Color = tuple[int, int, int]
"""Red, green and blue, each from 0 to 255."""

BLACK: Color = (0, 0, 0)


@dataclass(frozen=True, slots=True)
class Box:
    """A rectangle in points, with the origin at the top left of the upright page."""

    left: float
    top: float
    right: float
    bottom: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def area(self) -> float:
        return self.width * self.height


@dataclass(frozen=True, slots=True)
class TextLine:
    """One line of text, or one cell of a table row, with the style of its first character."""

    text: str
    box: Box
    font_size: float
    is_bold: bool = False
    color: Color = BLACK
    has_uniform_style: bool = True
    """False if the last character differs in weight or color, as after a run-in heading."""


@dataclass(frozen=True, slots=True)
class Page:
    """One page, numbered from 1, with its lines in reading order."""

    number: int
    width: float
    height: float
    lines: tuple[TextLine, ...]
    image_boxes: tuple[Box, ...] = ()
    needs_ocr: bool = False
    """True if the page shows text that `lines` lacks, because it is an image or outlines."""
    is_readable: bool = True
    """False if OCR found marks on the page but could not recognize them as text."""

    @property
    def text(self) -> str:
        return "\n".join(line.text for line in self.lines)


def get_bounding_box(boxes: Iterable[Box]) -> Box:
    lefts, tops, rights, bottoms = zip(
        *((box.left, box.top, box.right, box.bottom) for box in boxes), strict=True
    )
    return Box(min(lefts), min(tops), max(rights), max(bottoms))
