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

    def expand(self, margin: float) -> "Box":
        return Box(self.left - margin, self.top - margin, self.right + margin, self.bottom + margin)

    def scale(self, factor: float) -> "Box":
        return Box(self.left * factor, self.top * factor, self.right * factor, self.bottom * factor)

    def clip(self, bounds: "Box") -> "Box":
        return Box(
            max(self.left, bounds.left),
            max(self.top, bounds.top),
            min(self.right, bounds.right),
            min(self.bottom, bounds.bottom),
        )

    def get_horizontal_overlap(self, other: "Box") -> float:
        """Return the shared width, or the gap between the boxes as a negative number."""
        return min(self.right, other.right) - max(self.left, other.left)

    def get_vertical_overlap(self, other: "Box") -> float:
        """Return the shared height, or the gap between the boxes as a negative number."""
        return min(self.bottom, other.bottom) - max(self.top, other.top)

    def intersects(self, other: "Box") -> bool:
        return self.get_vertical_overlap(other) > 0 and self.get_horizontal_overlap(other) > 0

    def contains(self, other: "Box") -> bool:
        return other.clip(self) == other

    def round_edges(self) -> tuple[int, int, int, int]:
        return round(self.left), round(self.top), round(self.right), round(self.bottom)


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

    def is_same_row(self, other: "TextLine") -> bool:
        overlap = self.box.get_vertical_overlap(other.box)
        return overlap > min(self.box.height, other.box.height) / 2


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
    """False if the page needed OCR, and OCR found no legible text."""
    scan_rotation_degrees: float | None = None
    """The counterclockwise rotation that makes a scanned page upright. Boxes include it."""

    @property
    def box(self) -> Box:
        return Box(0, 0, self.width, self.height)

    @property
    def text(self) -> str:
        return "\n".join(line.text for line in self.lines)


@dataclass(frozen=True, slots=True)
class PageCrop:
    """The part of one page that an evidence image shows."""

    page_number: int
    box: Box
    highlights: tuple[Box, ...] = ()
    masks: tuple[Box, ...] = ()
    """Neighboring content that reaches into `box`, to be painted over."""
    scan_rotation_degrees: float | None = None


@dataclass(frozen=True, slots=True)
class EvidenceRegion:
    """Everything needed to render a finding's evidence image without extracting again."""

    crops: tuple[PageCrop, ...]


def get_bounding_box(boxes: Iterable[Box]) -> Box:
    lefts, tops, rights, bottoms = zip(
        *((box.left, box.top, box.right, box.bottom) for box in boxes), strict=True
    )
    return Box(min(lefts), min(tops), max(rights), max(bottoms))
