"""Paragraphs to sections: the text that each heading covers."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby

from lintel.ai.rule_based.analysis.headings import (
    Style,
    find_headings,
    find_titles,
    get_style,
    names_defect,
)
from lintel.ai.rule_based.analysis.paragraphs import Paragraph
from lintel.ai.rule_based.analysis.ratings import is_rating
from lintel.extraction.models import Page

MAX_ITEM_HEADING_COUNT = 4
MIN_OUTLINE_STYLE_COUNT = 5
MAX_CATEGORY_PAGE_DISTANCE = 4


@dataclass(frozen=True)
class Section:
    headings: tuple[Paragraph, ...]
    """From the outermost to the nearest."""
    title: Paragraph | None
    """The heading that names a defect, as opposed to a part of the house."""
    paragraphs: tuple[Paragraph, ...]


def build_sections(paragraphs: Sequence[Paragraph], captions: set[Paragraph]) -> list[Section]:
    all_headings = find_headings(paragraphs) - captions
    titles = find_titles(all_headings)
    style_counts = Counter(map(get_style, all_headings))
    sections: list[Section] = []
    headings: list[Paragraph] = []
    title = None
    for is_heading_run, group in groupby(paragraphs, all_headings.__contains__):
        run = list(group)
        if not is_heading_run:
            sections.append(Section(tuple(headings), title, tuple(run)))
            continue
        start = _find_item_start(run)
        earlier = [item for item in headings if _is_in_force(item, run[-1].page, style_counts)]
        headings = _get_outer_headings(earlier + run[:start], run[start:]) + run[start:]
        title = max(filter(titles.__contains__, run[start:]), key=names_defect, default=None)
    return sections


def _find_item_start(run: list[Paragraph]) -> int:
    """Return the index from which consecutive headings all belong to the text below them.

    An item opens with its number or its most prominent heading. Earlier headings of the run are
    those of its section, or of items that have no text.
    """
    indexes = range(len(run))[: -MAX_ITEM_HEADING_COUNT - 1 : -1]
    numbered_indexes = [index for index in indexes if run[index].is_numbered]
    if numbered_indexes:
        return numbered_indexes[0]
    return max(reversed(indexes), key=lambda index: get_style(run[index]))


def _get_outer_headings(earlier: list[Paragraph], item: list[Paragraph]) -> list[Paragraph]:
    """Return those of `earlier` that are more prominent than every heading after them."""
    outer_headings: list[Paragraph] = []
    top_style = max(map(get_style, item))
    inner_heading = item[0]
    for heading in reversed(earlier):
        # A summary is a part of its own, whatever the size of the title before it.
        if "summary" in inner_heading.text.lower():
            break
        # OCR measures equal sizes differently, but sections of one level are numbered alike.
        is_sibling = heading.is_numbered and heading.marker_shape == inner_heading.marker_shape
        if get_style(heading) > top_style and not is_sibling:
            outer_headings.insert(0, heading)
            top_style, inner_heading = get_style(heading), heading
    return outer_headings


def _is_in_force(heading: Paragraph, page: Page, style_counts: Counter[Style]) -> bool:
    """A heading in a rare style, such as the cover's, has no successor to end it, so it expires."""
    if style_counts[get_style(heading)] >= MIN_OUTLINE_STYLE_COUNT:
        return True
    max_distance = MAX_CATEGORY_PAGE_DISTANCE if is_rating(heading.text) else 1
    return page.number - heading.page.number <= max_distance
