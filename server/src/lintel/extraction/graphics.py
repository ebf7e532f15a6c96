"""What a PDF page draws besides its text layer."""

import ctypes
from collections.abc import Iterable
from dataclasses import dataclass, field

import pypdfium2.raw as pdfium_c
from pypdfium2 import PdfMatrix, PdfObject, PdfPage

from lintel.extraction.models import Box, get_bounding_box
from lintel.extraction.pdfium import get_display_matrix

# Rules, boxes and rounded rectangles have fewer segments than most letters.
MIN_GLYPH_SEGMENT_COUNT = 20
STRIP_TOLERANCE = 0.5


@dataclass(slots=True)
class Graphics:
    image_boxes: list[Box] = field(default_factory=list)
    outline_count: int = 0
    """The count of paths that are complex enough to be letters drawn as outlines."""


def read_graphics(page: PdfPage) -> Graphics:
    # `PdfPage.get_objects` wraps every object, and some reports have one for each character.
    page_handle = page.raw
    indexes = range(pdfium_c.FPDFPage_CountObjects(page_handle))
    handles = (pdfium_c.FPDFPage_GetObject(page_handle, index) for index in indexes)
    graphics = Graphics()
    _collect_graphics(graphics, handles, get_display_matrix(page), page)
    return graphics


def _collect_graphics(
    graphics: Graphics,
    handles: Iterable[pdfium_c.FPDF_PAGEOBJECT],
    matrix: PdfMatrix,
    page: PdfPage,
) -> None:
    for handle in handles:
        match pdfium_c.FPDFPageObj_GetType(handle):
            case pdfium_c.FPDF_PAGEOBJ_PATH:
                segment_count = pdfium_c.FPDFPath_CountSegments(handle)
                graphics.outline_count += segment_count >= MIN_GLYPH_SEGMENT_COUNT
            case pdfium_c.FPDF_PAGEOBJ_IMAGE:
                _add_image_box(graphics.image_boxes, _get_visible_box(handle, matrix, page))
            case pdfium_c.FPDF_PAGEOBJ_FORM:
                indexes = range(pdfium_c.FPDFFormObj_CountObjects(handle))
                children = [pdfium_c.FPDFFormObj_GetObject(handle, index) for index in indexes]
                form_matrix = PdfObject(handle, page=page).get_matrix().multiply(matrix)
                _collect_graphics(graphics, children, form_matrix, page)


def _get_visible_box(handle: pdfium_c.FPDF_PAGEOBJECT, matrix: PdfMatrix, page: PdfPage) -> Box:
    """Return an image's box within its clipping paths, which is how a PDF crops a photo."""
    box = Box(*matrix.on_rect(*PdfObject(handle, page=page).get_bounds()))
    clip_path = pdfium_c.FPDFPageObj_GetClipPath(handle)
    x, y = ctypes.c_float(), ctypes.c_float()
    for path_index in range(pdfium_c.FPDFClipPath_CountPaths(clip_path)):
        points = []
        for index in range(pdfium_c.FPDFClipPath_CountPathSegments(clip_path, path_index)):
            segment = pdfium_c.FPDFClipPath_GetPathSegment(clip_path, path_index, index)
            pdfium_c.FPDFPathSegment_GetPoint(segment, x, y)
            points.append(matrix.on_point(x.value, y.value))
        if points:
            box = box.clip(get_bounding_box(Box(*point, *point) for point in points))
    return box


def _add_image_box(image_boxes: list[Box], box: Box) -> None:
    """Append `box`, or extend the last box: printer drivers cut a photo into horizontal strips."""
    if image_boxes and _is_adjacent_strip(image_boxes[-1], box):
        image_boxes[-1] = get_bounding_box([image_boxes[-1], box])
    else:
        image_boxes.append(box)


def _is_adjacent_strip(first: Box, second: Box) -> bool:
    offsets = (
        first.left - second.left,
        first.right - second.right,
        first.get_vertical_overlap(second),
    )
    return all(abs(offset) <= STRIP_TOLERANCE for offset in offsets)
