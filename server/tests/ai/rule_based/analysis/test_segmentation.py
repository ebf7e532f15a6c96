from hypothesis import given, settings
from hypothesis import strategies as st

from lintel.ai.rule_based.analysis.paragraphs import build_paragraphs
from lintel.ai.rule_based.analysis.pipeline import extract_findings
from lintel.ai.rule_based.analysis.segmentation import segment_pages
from lintel.extraction.models import Box
from tests.ai.rule_based.analysis.layout import (
    build_block,
    build_blocks,
    build_line,
    build_page,
    build_pages,
    list_texts,
)

PREFIXES = ["", "", "# ", "## ", "red:", "• ", "1. ", "2.1 ", "Location: "]
WORDS = [
    "The",
    "ROOF",
    "pipe",
    "is",
    "not",
    "cracked",
    "leaks.",
    "Repair",
    "Summary",
    "é",
    "-",
    ":",
]
ROWS = st.builds(
    lambda prefix, words: prefix + " ".join(words),
    st.sampled_from(PREFIXES),
    st.lists(st.sampled_from(WORDS), min_size=1, max_size=8),
)
REPORTS = st.lists(st.lists(ROWS | st.just(""), max_size=12).map("\n".join), max_size=3)
PROPERTY_SETTINGS = settings(max_examples=60, derandomize=True, deadline=None, database=None)


def test_block_has_its_headings_from_outermost_to_nearest():
    block = build_block("# Exterior\n## Fence\nThe gate drags.")

    assert block.heading_texts == ["Exterior", "Fence"]


def test_heading_replaces_earlier_heading_of_same_style():
    blocks = build_blocks("# Exterior\n## Fence\nThe gate drags.\n## Deck\nA board is split.")

    assert blocks[1].heading_texts == ["Exterior", "Deck"]


def test_cover_title_does_not_head_later_pages():
    blocks = build_blocks("# Our Report\nWelcome.", "", "## Fence\nThe gate drags.")

    assert blocks[1].heading_texts == ["Fence"]


def test_row_of_ratings_is_not_a_heading():
    legend = [build_line("MINOR DEFECT", top=150), build_line("SAFETY HAZARD", top=150, left=300)]

    blocks = segment_pages([build_page([*legend, build_line("1. The gate drags.", top=200)])])

    assert blocks[-1].heading_texts == []


def test_defects_listed_in_capitals_are_not_headings():
    blocks = build_blocks("THE POST IS ROTTEN\n\nGATE HINGE BROKEN\n\n# Roof\nIt is slate.")

    assert list_texts(blocks) == ["THE POST IS ROTTEN", "GATE HINGE BROKEN", "It is slate."]


def test_paragraphs_under_component_heading_are_separate_blocks():
    blocks = build_blocks("## Fence\nThe gate is broken.\n\nTwo posts are rotten.")

    assert list_texts(blocks) == ["The gate is broken.", "Two posts are rotten."]


def test_paragraphs_under_defect_title_form_one_block():
    blocks = build_blocks("## Damaged fence\nThe gate is broken.\n\nTwo posts are rotten.")

    assert list_texts(blocks) == ["The gate is broken. Two posts are rotten."]


def test_recommendation_joins_preceding_block():
    blocks = build_blocks("The gate is broken.\n\nHave a carpenter repair this.")

    assert list_texts(blocks) == ["The gate is broken. Have a carpenter repair this."]


def test_labeled_fields_join_preceding_block():
    blocks = build_blocks("Condition: Rotted sill\nLocation: Porch\nTask: Replace")

    assert list_texts(blocks) == ["Condition: Rotted sill Location: Porch Task: Replace"]


def test_list_that_completes_a_sentence_joins_it():
    blocks = build_blocks("The law names these hazards:\n• loose rails;\n• broken glass.")

    assert list_texts(blocks) == ["The law names these hazards: loose rails; broken glass."]


def test_listed_defect_sentences_are_separate_blocks():
    blocks = build_blocks("The yard has these faults:\n• A rail is loose.\n• A step is broken.")

    assert list_texts(blocks[1:]) == ["A rail is loose.", "A step is broken."]


def test_text_under_photo_is_caption():
    page = build_page([build_line("broken step", top=302)], image_boxes=[Box(50, 150, 250, 300)])

    [block] = segment_pages([page])

    assert block.is_caption


@PROPERTY_SETTINGS
@given(REPORTS)
def test_every_sentence_is_in_exactly_one_block(texts):
    pages = build_pages(*texts)

    paragraphs = [item for block in segment_pages(pages) for item in block.paragraphs]

    assert sorted(item.index for item in paragraphs if item.text.endswith(".")) == [
        item.index for item in build_paragraphs(pages) if item.text.endswith(".")
    ]


@PROPERTY_SETTINGS
@given(REPORTS)
def test_every_quote_is_consecutive_report_text(texts):
    pages = build_pages(*texts)
    report_text = " ".join(line.text for page in pages for line in page.lines)

    quotes = [finding.evidence_quote for finding in extract_findings(pages)]

    assert [quote for quote in quotes if quote not in report_text] == []
