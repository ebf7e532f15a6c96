"""Recognition of the text under a photo."""

import re

from lintel.ai.rule_based.analysis.paragraphs import Paragraph, ends_sentence
from lintel.extraction.models import Box

MIN_PHOTO_SIZE = 50
MAX_CAPTION_LINE_COUNT = 4
EDGE_TOLERANCE = 8

_CAPTION_LABEL = re.compile(r"(figure|fig\.|photo|picture|image) ?#?\d", re.IGNORECASE)


def is_caption(paragraph: Paragraph) -> bool:
    if len(paragraph.lines) > MAX_CAPTION_LINE_COUNT:
        return False
    return bool(_CAPTION_LABEL.match(paragraph.text)) or any(
        _is_caption_of(paragraph, image) for image in paragraph.page.image_boxes
    )


def _is_caption_of(paragraph: Paragraph, image: Box) -> bool:
    box = paragraph.first_line.box
    if abs(box.top - image.bottom) > box.height or min(image.width, image.height) < MIN_PHOTO_SIZE:
        return False
    left_inset, right_inset = box.left - image.left, image.right - box.right
    if min(left_inset, right_inset) < -EDGE_TOLERANCE:
        return False
    is_centered = abs(left_inset - right_inset) < EDGE_TOLERANCE
    return is_centered or not ends_sentence(paragraph.text)
