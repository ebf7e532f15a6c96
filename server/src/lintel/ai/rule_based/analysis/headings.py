"""Which paragraphs are headings, and which headings are the titles of findings."""

import statistics
from collections import defaultdict
from collections.abc import Sequence
from itertools import groupby, pairwise, permutations

from lintel.ai.rule_based.analysis.paragraphs import Paragraph, ends_sentence
from lintel.ai.rule_based.analysis.ratings import is_rating, mentions_rating
from lintel.ai.rule_based.analysis.vocabulary import VOCABULARY, compile_phrases, has_word_class

MAX_HEADING_WORD_COUNT = 14
MAX_LABEL_WORD_COUNT = 6
MAX_ROW_LABEL_LENGTH = 25
MAX_PARTICLE_LENGTH = 4
MIN_HEADING_SIZE_RATIO = 1.15
MIN_REMARK_WORD_COUNT = 3
MIN_TITLE_STYLE_RATIO = 0.25
MIN_MIXED_STYLE_RATIO = 0.05
# Keeps one or two headings from deciding for their whole style.
STYLE_PSEUDOCOUNT = 4

FIELD_LABEL = compile_phrases(VOCABULARY["field_labels"], r"{} ?:")

Style = tuple[int, bool, bool]
"""Font size, bold and capitals. A greater style is a more prominent one."""


def get_style(paragraph: Paragraph) -> Style:
    line = paragraph.first_line
    return round(line.font_size), line.is_bold, paragraph.text.isupper()


def find_headings(paragraphs: Sequence[Paragraph]) -> set[Paragraph]:
    prose_sizes = [item.lines[-1].font_size for item in paragraphs if ends_sentence(item.text)]
    body_size = statistics.median(prose_sizes or [float("inf")])
    row_labels = _find_row_labels(paragraphs)
    headings: list[Paragraph] = []
    remark = None
    for paragraph in paragraphs:
        # The cells that follow a remark in a table row, such as its rating, belong to it.
        if ends_sentence(paragraph.text):
            remark = paragraph
        elif not (paragraph in row_labels or _is_heading(paragraph, body_size)):
            remark = paragraph if has_word_class(paragraph.text, "defect") else remark
        elif not (remark and paragraph.is_beside(remark)):
            headings.append(paragraph)
    return set(headings) - _find_legend_entries(headings) - _find_emphasized_remarks(headings)


def _find_row_labels(paragraphs: Sequence[Paragraph]) -> set[Paragraph]:
    """Return the cells that name the component whose defect is in the next cell."""
    return {
        cell
        for cell, following in pairwise(paragraphs)
        if len(cell.text) <= MAX_ROW_LABEL_LENGTH
        # A form's option starts with a check mark, which symbol fonts give as a letter.
        and cell.text.isascii()
        and cell.is_beside(following)
        and has_word_class(following.text, "defect")
        and has_word_class(cell.text, "component")
        and not has_word_class(cell.text, "defect", "negation")
    }


def _find_emphasized_remarks(headings: list[Paragraph]) -> set[Paragraph]:
    """Return the defects that are listed in bold or capitals, with no text of their own below."""
    return {
        heading
        for heading, following in pairwise(headings)
        if following.index == heading.index + 1
        and get_style(following) >= get_style(heading)
        and len(heading.text.split()) >= MIN_REMARK_WORD_COUNT
        and names_defect(heading)
        and not (following.text.endswith(":") or mentions_rating(following.text))
    }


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
        is_lead_in = text.startswith("The ") or len(words) > MAX_LABEL_WORD_COUNT
        return text.endswith(":") and not is_lead_in
    is_title_case = not any(word.islower() and len(word) > MAX_PARTICLE_LENGTH for word in words)
    return is_title_case and not has_word_class(text, "defect", "negation")


def find_titles(headings: set[Paragraph]) -> set[Paragraph]:
    """Return the headings that title a finding: those in a style that often names a defect."""
    defect_flags: dict[Style, dict[str, bool]] = defaultdict(dict)
    for heading in headings:
        defect_flags[get_style(heading)][heading.text] = names_defect(heading)
    ratios = {
        style: sum(flags.values()) / (len(flags) + STYLE_PSEUDOCOUNT)
        for style, flags in defect_flags.items()
    }
    return {
        heading
        for heading in headings
        if (ratio := ratios[get_style(heading)]) >= MIN_TITLE_STYLE_RATIO
        or (ratio >= MIN_MIXED_STYLE_RATIO and names_defect(heading))
    }


def names_defect(heading: Paragraph) -> bool:
    return has_word_class(heading.text, "defect") and not is_rating(heading.text)
