"""Chooses the parts of a report's pages that show a quote with its heading and photos."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby

from lintel.extraction.evidence.context import (
    PhotoSearchResult,
    find_captions,
    find_headings,
    find_paragraph_end,
    find_photos,
)
from lintel.extraction.evidence.paragraphs import QuotedLine
from lintel.extraction.evidence.photo_references import PhotoIndex
from lintel.extraction.models import Box, EvidenceRegion, Page, PageCrop, get_bounding_box

CROP_MARGIN = 2
MIN_PHOTO_SIDE = 45
PAGE_MARGIN_RATIO = 0.16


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
        self._photo_index = PhotoIndex(self._body_pages.values())

    def build_region(self, quoted_lines: Sequence[QuotedLine]) -> EvidenceRegion:
        crops = []
        for page_number, group in groupby(quoted_lines, key=lambda quoted: quoted.page_number):
            crop, photos = self._crop_quote(self._body_pages[page_number], list(group))
            crops.append(crop)
        if not photos.boxes:
            crops += self._crop_distant_photos(quoted_lines, may_continue=photos.may_continue)
        return EvidenceRegion(tuple(crops))

    def _crop_quote(
        self, page: Page, quoted_lines: list[QuotedLine]
    ) -> tuple[PageCrop, PhotoSearchResult]:
        lines = [quoted.line for quoted in quoted_lines]
        text_box = get_bounding_box(
            [line.box for line in lines] + find_paragraph_end(page, lines[-1])
        )
        photos = find_photos(page, text_box)
        crop = self._crop_boxes(page, [text_box, *find_headings(page, lines[0]), *photos.boxes])
        return replace(crop, highlights=tuple(quoted.highlight for quoted in quoted_lines)), photos

    def _crop_distant_photos(
        self, quoted_lines: Sequence[QuotedLine], *, may_continue: bool
    ) -> list[PageCrop]:
        """Crop the photo that the quote refers to, or else those at the top of the next page."""
        quote = " ".join(quoted.line.text for quoted in quoted_lines)
        page_number = quoted_lines[-1].page_number
        if reference := self._photo_index.find_referenced_photo(quote, page_number):
            page, photo = reference
            return [self._crop_boxes(page, [photo, *find_captions(page, photo)])]
        next_page = self._body_pages.get(page_number + 1)
        if not (may_continue and next_page):
            return []
        boxes = find_photos(next_page, replace(next_page.box, bottom=0), max_note_count=0).boxes
        return [self._crop_boxes(next_page, boxes)] if boxes else []

    def _crop_boxes(self, body_page: Page, boxes: list[Box]) -> PageCrop:
        page = self._pages[body_page.number]
        crop_box = get_bounding_box(boxes).expand(CROP_MARGIN)
        header_boxes = [
            line.box
            for line in page.lines
            if line.box.intersects(crop_box) and line not in body_page.lines
        ]
        truncated_boxes = [
            box
            for box in (*(line.box for line in body_page.lines), *body_page.image_boxes)
            if box.intersects(crop_box)
            and not crop_box.contains(box)
            and not any(map(box.intersects, boxes))
        ]
        return PageCrop(
            page_number=page.number,
            scan_rotation_degrees=page.scan_rotation_degrees,
            box=crop_box.clip(page.box),
            masks=(*header_boxes, *truncated_boxes),
        )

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
