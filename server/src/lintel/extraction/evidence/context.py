"""Finds the heading, photos and captions that belong to a quote, from their positions.

Distances named `_EM` are multiples of the font size, and the others are in points.
"""

from dataclasses import dataclass

from lintel.extraction.evidence.paragraphs import MAX_LEADING_EM, is_wrapped
from lintel.extraction.models import Box, Page, TextLine

MAX_HEADING_COUNT = 4
MAX_HEADING_GAP_EM = 1.6
MIN_HEADING_SIZE_RATIO = 1.1
MAX_SHORT_LINE_WORD_COUNT = 9
MAX_PARAGRAPH_END_LINE_COUNT = 5
MAX_CAPTION_GAP_EM = 1.2
CAPTION_OVERHANG = 12
MAX_NOTE_COUNT = 3
# Later rows of photos are left out, so that the image stays about as tall as a phone's screen.
MAX_PHOTO_OFFSET = 260
OVERLAP_TOLERANCE = 4


@dataclass(frozen=True, slots=True)
class PhotoSearchResult:
    boxes: list[Box]
    may_continue: bool
    """True if the page ends before any photo or other text, so photos may be on the next page."""


def find_headings(page: Page, first_line: TextLine) -> list[Box]:
    """Return the boxes of the headings and labels that lead up to `first_line`."""
    lines = [first_line]
    for line in reversed(page.lines[: page.lines.index(first_line)]):
        if not any(map(str.isalnum, line.text)):
            continue
        if len(lines) > MAX_HEADING_COUNT or not _is_heading(page, line, lines[-1], first_line):
            break
        lines.append(line)
    return [line.box for line in lines[1:]]


def find_paragraph_end(page: Page, last_line: TextLine) -> list[Box]:
    """Return the boxes of the lines that follow `last_line` in its paragraph."""
    lines = [last_line]
    for line in page.lines[page.lines.index(last_line) + 1 :][:MAX_PARAGRAPH_END_LINE_COUNT]:
        if line.box.top < last_line.box.top or not is_wrapped(lines[-1], line, line.box.right):
            break
        lines.append(line)
    return [line.box for line in lines[1:]]


def find_photos(
    page: Page, text_box: Box, *, max_note_count: int = MAX_NOTE_COUNT
) -> PhotoSearchResult:
    """Find the photos and captions beside and below `text_box`, up to the next finding's text.

    Up to `max_note_count` short lines, such as a recommendation, may precede the photos.
    """
    captions = {
        photo: find_captions(page, photo)
        for photo in page.image_boxes
        if photo.bottom > text_box.top + OVERLAP_TOLERANCE and not photo.contains(text_box)
    }
    caption_boxes = {box for boxes in captions.values() for box in boxes}
    lines = [line for line in _select_lines_below(page, text_box) if line.box not in caption_boxes]
    first_photo_top = min((photo.top for photo in captions), default=page.height)
    notes = [line for line in lines if line.box.bottom <= first_photo_top]
    if len(notes) > max_note_count or not all(map(_is_note, notes)):
        notes = []
    max_top = max(first_photo_top + MAX_PHOTO_OFFSET, text_box.bottom)
    if other_lines := lines[len(notes) :]:
        # A photo that starts level with the next text belongs to that text.
        max_top = min(max_top, other_lines[0].box.top - other_lines[0].box.height)
    boxes = [box for photo in captions if photo.top < max_top for box in (photo, *captions[photo])]
    if not boxes:
        return PhotoSearchResult([], may_continue=not other_lines)
    return PhotoSearchResult(boxes + [line.box for line in notes], may_continue=False)


def find_captions(page: Page, photo: Box) -> list[Box]:
    """Return the boxes of the text drawn on `photo` and of the lines directly under it."""
    boxes: list[Box] = []
    for line in page.lines:
        if is_caption(line, photo) or (boxes and _is_under(line, photo, boxes[-1], MAX_LEADING_EM)):
            boxes.append(line.box)
    return boxes


def is_caption(line: TextLine, photo: Box) -> bool:
    return _is_under(line, photo, photo, MAX_CAPTION_GAP_EM)


def _is_under(line: TextLine, photo: Box, above: Box, max_gap_em: float) -> bool:
    return (
        photo.top < line.box.top < above.bottom + max_gap_em * line.font_size
        and line.box.left > photo.left - CAPTION_OVERHANG
        and line.box.right < photo.right + CAPTION_OVERHANG
    )


def _select_lines_below(page: Page, box: Box) -> list[TextLine]:
    lines = (line for line in page.lines if line.box.top > box.bottom - OVERLAP_TOLERANCE)
    return sorted(lines, key=lambda line: line.box.top)


def _is_heading(page: Page, line: TextLine, below: TextLine, body_line: TextLine) -> bool:
    gap = -line.box.get_vertical_overlap(below.box)
    if gap > MAX_HEADING_GAP_EM * line.font_size:
        return False
    if any(is_caption(line, photo) for photo in page.image_boxes):
        return False
    is_label = _is_short(line) and not line.text.endswith(".") and not line.text[0].islower()
    ends_previous_item = _is_emphasized(below, body_line) and gap > MAX_LEADING_EM * line.font_size
    return _is_emphasized(line, body_line) or (is_label and not ends_previous_item)


def _is_note(line: TextLine) -> bool:
    return _is_short(line) and not line.is_bold and not line.text[0].isdigit()


def _is_short(line: TextLine) -> bool:
    return len(line.text.split()) <= MAX_SHORT_LINE_WORD_COUNT


def _is_emphasized(line: TextLine, body_line: TextLine) -> bool:
    is_bolder = line.is_bold and line.has_uniform_style and not body_line.is_bold
    return is_bolder or line.font_size >= MIN_HEADING_SIZE_RATIO * body_line.font_size
