"""Recognition of the text under a photo."""

import re
from collections.abc import Sequence
from itertools import pairwise

from lintel.ai.rule_based.analysis.paragraphs import Paragraph, ends_sentence
from lintel.extraction.models import Box

MIN_PHOTO_SIZE = 50
MAX_CAPTION_LINE_COUNT = 4
EDGE_TOLERANCE = 8

_PHOTO_NUMBER = re.compile(r"(figure|fig\.|photo|picture|image) ?#?\d[\d.:-]*", re.IGNORECASE)


def find_captions(paragraphs: Sequence[Paragraph]) -> set[Paragraph]:
    return {paragraph for paragraph in paragraphs if _is_caption(paragraph)} | {
        paragraph
        for previous, paragraph in pairwise(paragraphs)
        if _PHOTO_NUMBER.fullmatch(previous.text) and _is_next_line(previous, paragraph)
    }


def _is_caption(paragraph: Paragraph) -> bool:
    if len(paragraph.lines) > MAX_CAPTION_LINE_COUNT:
        return False
    return bool(_PHOTO_NUMBER.match(paragraph.text)) or any(
        _is_under_photo(paragraph, image) for image in paragraph.page.image_boxes
    )


def _is_under_photo(paragraph: Paragraph, image: Box) -> bool:
    box = paragraph.first_line.box
    if abs(box.top - image.bottom) > box.height or min(image.width, image.height) < MIN_PHOTO_SIZE:
        return False
    left_inset, right_inset = box.left - image.left, image.right - box.right
    if min(left_inset, right_inset) < -EDGE_TOLERANCE:
        return False
    is_centered = abs(left_inset - right_inset) < EDGE_TOLERANCE
    return is_centered or not ends_sentence(paragraph.text)


def _is_next_line(previous: Paragraph, paragraph: Paragraph) -> bool:
    above, below = previous.first_line.box, paragraph.first_line.box
    return (
        abs(below.top - above.bottom) < above.height / 2 and above.get_horizontal_overlap(below) > 0
    )
