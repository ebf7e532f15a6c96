"""Chooses the parts of a report's pages that show a quote with its heading and photos."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import groupby

from lintel.extraction.evidence_context import find_context_below, find_headings
from lintel.extraction.models import (
    Box,
    EvidenceRegion,
    Page,
    PageCrop,
    TextLine,
    get_bounding_box,
)

CROP_MARGIN = 8
MIN_CROP_WIDTH = 280
MIN_PHOTO_SIDE = 45
PAGE_MARGIN_RATIO = 0.16


@dataclass(frozen=True, slots=True)
class QuotedLine:
    """The part of `line` that a quote covers."""

    page_number: int
    line: TextLine
    text: str
    highlight: Box


class RegionBuilder:
    def __init__(self, pages: Sequence[Page], body_pages: Sequence[Page]) -> None:
        """`body_pages` are `pages` without their running headers and footers."""
        self._pages = {page.number: page for page in pages}
        self._image_counts = Counter(
            box.round_edges() for page in pages for box in page.image_boxes
        )
        self._body_pages = {
            page.number: replace(page, image_boxes=self._select_photos(page)) for page in body_pages
        }

    def build_region(self, quoted_lines: Sequence[QuotedLine]) -> EvidenceRegion:
        crops = []
        for page_number, group in groupby(quoted_lines, key=lambda quoted: quoted.page_number):
            page, page_lines = self._body_pages[page_number], list(group)
            quote_box = get_bounding_box(quoted.line.box for quoted in page_lines)
            context = find_context_below(page, quote_box)
            boxes = [quote_box, *find_headings(page, page_lines[0].line), *context.boxes]
            crops.append(self._create_crop(page, boxes, [line.highlight for line in page_lines]))
        next_page = self._body_pages.get(page_number + 1)
        if next_page and context.may_continue:
            top_edge = replace(next_page.box, bottom=0)
            if boxes := find_context_below(next_page, top_edge, max_note_count=0).boxes:
                crops.append(self._create_crop(next_page, boxes, highlights=[]))
        return EvidenceRegion(tuple(crops))

    def _select_photos(self, page: Page) -> tuple[Box, ...]:
        return tuple(
            box
            for box in page.image_boxes
            if min(box.width, box.height) >= MIN_PHOTO_SIDE and not self._is_logo(box, page)
        )

    def _is_logo(self, box: Box, page: Page) -> bool:
        margin = PAGE_MARGIN_RATIO * page.height
        is_in_margin = box.bottom < margin or box.top > page.height - margin
        return is_in_margin and self._image_counts[box.round_edges()] > 1

    def _create_crop(self, body_page: Page, boxes: list[Box], highlights: list[Box]) -> PageCrop:
        page = self._pages[body_page.number]
        content = get_bounding_box(boxes)
        content = replace(content, right=max(content.right, content.left + MIN_CROP_WIDTH))
        crop_box = content.expand(CROP_MARGIN)
        line_masks = [
            line.box
            for line in page.lines
            if line.box.intersects(crop_box)
            and not (crop_box.contains(line.box) and line in body_page.lines)
        ]
        photo_masks = [
            photo
            for photo in body_page.image_boxes
            if photo.intersects(crop_box) and not any(photo.intersects(box) for box in boxes)
        ]
        return PageCrop(
            page_number=page.number,
            rotation_degrees=page.rotation_degrees,
            box=crop_box.clip(page.box),
            highlights=tuple(highlights),
            masks=(*line_masks, *photo_masks),
        )
