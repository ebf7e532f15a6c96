"""Finds the heading, photos and captions that belong to a quote, from their positions.

Distances named `_EM` are multiples of the font size, and the others are in points.
"""

from dataclasses import dataclass

from lintel.extraction.models import Box, Page, TextLine

MAX_HEADING_COUNT = 3
MAX_HEADING_GAP_EM = 1.6
MAX_SHORT_LINE_WORD_COUNT = 9
MIN_HEADING_SIZE_RATIO = 1.1
MAX_CAPTION_GAP_EM = 1.2
CAPTION_OVERHANG = 12
MAX_NOTE_COUNT = 3
# Later rows of photos are left out, so that the image stays about as tall as a phone's screen.
MAX_PHOTO_OFFSET = 260
OVERLAP_TOLERANCE = 4


@dataclass(frozen=True, slots=True)
class Context:
    boxes: list[Box]
    may_continue: bool
    """True if the page ends before any photo or other text, so photos may be on the next page."""


def find_headings(page: Page, first_line: TextLine) -> list[Box]:
    """Return the boxes of the headings and labels that lead up to `first_line`."""
    headings: list[Box] = []
    below = first_line
    for line in reversed(page.lines[: page.lines.index(first_line)][-MAX_HEADING_COUNT:]):
        gap = -line.box.get_vertical_overlap(below.box)
        is_label = _is_short(line) and not line.text.endswith(".")
        if (
            gap > MAX_HEADING_GAP_EM * line.font_size
            or not (is_label or _is_emphasized(line, first_line))
            or any(_is_caption(line, photo, photo) for photo in page.image_boxes)
        ):
            break
        headings.append(line.box)
        below = line
    return headings


def find_context_below(
    page: Page, quote_box: Box, *, max_note_count: int = MAX_NOTE_COUNT
) -> Context:
    """Return the photos beside and below `quote_box`, up to the next finding's text.

    Up to `max_note_count` short lines, such as a recommendation, may precede the photos.
    """
    photos = [
        box
        for box in page.image_boxes
        if box.bottom > quote_box.top + OVERLAP_TOLERANCE and not box.contains(quote_box)
    ]
    captions = {photo: _find_captions(page, photo) for photo in photos}
    caption_boxes = {box for boxes in captions.values() for box in boxes}
    following_lines = sorted(
        (
            line
            for line in page.lines
            if line.box.top > quote_box.bottom - OVERLAP_TOLERANCE and line.box not in caption_boxes
        ),
        key=lambda line: line.box.top,
    )
    first_photo_top = min((photo.top for photo in photos), default=page.height)
    notes = [line for line in following_lines if line.box.bottom <= first_photo_top]
    if len(notes) > max_note_count or not all(map(_is_note, notes)):
        notes = []
    other_lines = following_lines[len(notes) :]
    next_text_top = (
        other_lines[0].box.top - other_lines[0].box.height if other_lines else page.height
    )
    max_top = min(next_text_top, max(first_photo_top + MAX_PHOTO_OFFSET, quote_box.bottom))
    boxes = [box for photo in photos if photo.top < max_top for box in (photo, *captions[photo])]
    if not boxes:
        return Context([], may_continue=not other_lines)
    return Context(boxes + [line.box for line in notes], may_continue=False)


def _find_captions(page: Page, photo: Box) -> list[Box]:
    """Return the boxes of the text drawn on `photo` and of the lines directly under it."""
    boxes = []
    above = photo
    for line in page.lines:
        if _is_caption(line, photo, above):
            boxes.append(line.box)
            above = max(above, line.box, key=lambda box: box.bottom)
    return boxes


def _is_caption(line: TextLine, photo: Box, above: Box) -> bool:
    # Only the first line of a caption is set apart. The others follow at the normal leading.
    max_gap_em = MAX_CAPTION_GAP_EM if above is photo else MAX_CAPTION_GAP_EM / 3
    return (
        photo.top < line.box.top < above.bottom + max_gap_em * line.font_size
        and line.box.left > photo.left - CAPTION_OVERHANG
        and line.box.right < photo.right + CAPTION_OVERHANG
    )


def _is_note(line: TextLine) -> bool:
    return _is_short(line) and not line.is_bold and not line.text[0].isdigit()


def _is_short(line: TextLine) -> bool:
    return len(line.text.split()) <= MAX_SHORT_LINE_WORD_COUNT


def _is_emphasized(line: TextLine, body_line: TextLine) -> bool:
    is_bolder = line.is_bold and line.has_uniform_style and not body_line.is_bold
    return is_bolder or line.font_size >= MIN_HEADING_SIZE_RATIO * body_line.font_size
