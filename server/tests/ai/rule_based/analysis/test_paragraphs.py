import pytest

from lintel.ai.rule_based.analysis.paragraphs import build_paragraphs
from tests.ai.rule_based.analysis.layout import build_pages, list_texts


def list_paragraph_texts(*texts):
    return list_texts(build_paragraphs(build_pages(*texts)))


def test_wrapped_lines_form_one_paragraph():
    assert list_paragraph_texts("The gate drags on\nthe path.") == ["The gate drags on the path."]


def test_new_sentence_after_full_line_continues_paragraph():
    texts = list_paragraph_texts(
        "The gate by the shed drags on the path whenever it rains.\nRehang it."
    )

    assert texts == ["The gate by the shed drags on the path whenever it rains. Rehang it."]


def test_short_line_ends_paragraph():
    texts = list_paragraph_texts("The gate drags.\nThe fence leans toward the neighbor's yard.")

    assert texts == ["The gate drags.", "The fence leans toward the neighbor's yard."]


def test_blank_line_ends_paragraph():
    assert list_paragraph_texts("The gate drags.\n\nIt squeaks.") == [
        "The gate drags.",
        "It squeaks.",
    ]


def test_color_change_ends_paragraph():
    assert list_paragraph_texts("The gate is oak.\nred:It drags.") == [
        "The gate is oak.",
        "It drags.",
    ]


def test_sentence_continues_across_page_break():
    assert list_paragraph_texts("The gate drags on", "the path.") == ["The gate drags on the path."]


@pytest.mark.parametrize("marker", ["•", "12.", "(3)", "4.2.1", "B.1.", "7.3 (2)"])
def test_marker_is_separated_from_text(marker):
    [paragraph] = build_paragraphs(build_pages(f"{marker} The gate drags."))

    assert (paragraph.marker, paragraph.text) == (marker, "The gate drags.")


def test_wrapped_decimal_is_not_a_marker():
    texts = list_paragraph_texts(
        "Over the last few winters the slab by the old shed sank\n1.5 inches."
    )

    assert texts == ["Over the last few winters the slab by the old shed sank 1.5 inches."]
