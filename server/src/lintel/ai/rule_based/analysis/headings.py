"""Paragraphs to sections: which paragraphs are headings, and which text each one covers."""

import statistics
from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby, permutations

from lintel.ai.rule_based.analysis.paragraphs import Paragraph, ends_sentence
from lintel.ai.rule_based.analysis.ratings import is_rating, mentions_rating
from lintel.ai.rule_based.analysis.vocabulary import VOCABULARY, compile_phrases, has_word_class
from lintel.extraction.models import Page

MAX_HEADING_WORD_COUNT = 14
MAX_LABEL_WORD_COUNT = 6
MAX_PARTICLE_LENGTH = 4
MIN_HEADING_SIZE_RATIO = 1.15
MAX_ITEM_HEADING_COUNT = 4
MIN_OUTLINE_STYLE_COUNT = 5
MAX_CATEGORY_PAGE_DISTANCE = 4
MIN_TITLE_STYLE_RATIO = 0.25
MIN_MIXED_STYLE_RATIO = 0.05
# Keeps one or two headings from deciding for their whole style.
STYLE_PSEUDOCOUNT = 4

FIELD_LABEL = compile_phrases(VOCABULARY["field_labels"], r"{} ?:")

Style = tuple[int, bool, bool]
"""Font size, bold and capitals. A greater style is a more prominent one."""


@dataclass(frozen=True)
class Section:
    headings: tuple[Paragraph, ...]
    """From the outermost to the nearest."""
    title: Paragraph | None
    """The heading that names a defect, as opposed to a part of the house."""
    paragraphs: tuple[Paragraph, ...]


def build_sections(paragraphs: Sequence[Paragraph], captions: set[Paragraph]) -> list[Section]:
    all_headings = _find_headings(paragraphs) - captions
    titles = _find_titles(all_headings)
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
        title = max(filter(titles.__contains__, run[start:]), key=_names_defect, default=None)
    return sections


def get_style(paragraph: Paragraph) -> Style:
    line = paragraph.first_line
    return round(line.font_size), line.is_bold, paragraph.text.isupper()


def _find_headings(paragraphs: Sequence[Paragraph]) -> set[Paragraph]:
    prose_sizes = [item.lines[-1].font_size for item in paragraphs if ends_sentence(item.text)]
    body_size = statistics.median(prose_sizes or [float("inf")])
    headings: list[Paragraph] = []
    prose = None
    for paragraph in paragraphs:
        if ends_sentence(paragraph.text):
            prose = paragraph
        elif _is_heading(paragraph, body_size) and not (prose and paragraph.is_beside(prose)):
            headings.append(paragraph)
    return set(headings) - _find_legend_entries(headings)


def _find_legend_entries(headings: list[Paragraph]) -> set[Paragraph]:
    """Return the ratings that stand side by side as a key, and so rate nothing below them."""
    ratings = [item for item in headings if mentions_rating(item.text) and not item.is_numbered]
    return {
        first
        for _, group in groupby(ratings, lambda item: item.page.number)
        for first, second in permutations(group, 2)
        if first.is_beside(second)
    }


def _is_heading(paragraph: Paragraph, body_size: float) -> bool:
    text, line = paragraph.text, paragraph.first_line
    words = text.split()
    if len(words) > MAX_HEADING_WORD_COUNT or FIELD_LABEL.match(text) or "$" in text:
        return False
    if line.font_size >= MIN_HEADING_SIZE_RATIO * body_size or text.isupper():
        return True
    if (line.is_bold and line.has_uniform_style) or is_rating(text):
        return True
    if ":" in text:
        return text.endswith(":") and len(words) <= MAX_LABEL_WORD_COUNT and words[0] != "The"
    is_title_case = not any(word.islower() and len(word) > MAX_PARTICLE_LENGTH for word in words)
    return is_title_case and not has_word_class(text, "defect", "negation")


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
    for heading in reversed(earlier):
        # A summary is a part of its own, whatever the size of the title before it.
        if "summary" in [*outer_headings, *item][0].text.lower():
            break
        if get_style(heading) > top_style:
            outer_headings.insert(0, heading)
            top_style = get_style(heading)
    return outer_headings


def _is_in_force(heading: Paragraph, page: Page, style_counts: Counter[Style]) -> bool:
    """A heading in a rare style, such as the cover's, has no successor to end it, so it expires."""
    if style_counts[get_style(heading)] >= MIN_OUTLINE_STYLE_COUNT:
        return True
    max_distance = MAX_CATEGORY_PAGE_DISTANCE if is_rating(heading.text) else 1
    return page.number - heading.page.number <= max_distance


def _find_titles(headings: set[Paragraph]) -> set[Paragraph]:
    """Return the headings that title a finding: those in a style that often names a defect."""
    defect_flags: dict[Style, dict[str, bool]] = defaultdict(dict)
    for heading in headings:
        defect_flags[get_style(heading)][heading.text] = _names_defect(heading)
    ratios = {
        style: sum(flags.values()) / (len(flags) + STYLE_PSEUDOCOUNT)
        for style, flags in defect_flags.items()
    }
    return {
        heading
        for heading in headings
        if (ratio := ratios[get_style(heading)]) >= MIN_TITLE_STYLE_RATIO
        or (ratio >= MIN_MIXED_STYLE_RATIO and _names_defect(heading))
    }


def _names_defect(heading: Paragraph) -> bool:
    return has_word_class(heading.text, "defect") and not is_rating(heading.text)
