"""Lays out a page from text: "# " starts a large heading, "## " a bold one, "red:" a red line."""

import textwrap

from lintel.ai.rule_based.analysis.segmentation import segment_pages
from lintel.extraction.models import Box, Page, TextLine

LINE_PITCH = 12
CHARACTER_WIDTH = 5
STYLES = {
    "# ": {"font_size": 16, "is_bold": True},
    "## ": {"font_size": 10, "is_bold": True},
    "red:": {"font_size": 10, "color": (255, 0, 0)},
    "": {"font_size": 10},
}


def build_line(markup, *, top, left=50):
    prefix = next(prefix for prefix in STYLES if markup.startswith(prefix))
    text = markup.removeprefix(prefix)
    box = Box(left, top, left + CHARACTER_WIDTH * len(text), top + 10)
    return TextLine(text, box, **STYLES[prefix])


def build_page(lines, *, number=1, image_boxes=()):
    return Page(number, 612, 792, tuple(lines), image_boxes=tuple(image_boxes))


def build_lines(text):
    rows = textwrap.dedent(text).strip().splitlines()
    return [build_line(row, top=150 + LINE_PITCH * index) for index, row in enumerate(rows) if row]


def build_pages(*texts):
    return [build_page(build_lines(text), number=number) for number, text in enumerate(texts, 1)]


def build_blocks(*texts):
    return segment_pages(build_pages(*texts))


def build_block(text):
    [block] = build_blocks(text)
    return block


def list_texts(items):
    return [item.text for item in items]
