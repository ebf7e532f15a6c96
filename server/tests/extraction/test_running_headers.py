from lintel.extraction.models import Box, Page, TextLine
from lintel.extraction.running_headers import drop_running_headers


def list_remaining_texts(*texts_and_tops):
    """Build one page per (text, top) pair, and return each page's text without headers."""
    pages = [
        Page(number, 612, 792, (TextLine(text, Box(50, top, 300, top + 10), 10),))
        for number, (text, top) in enumerate(texts_and_tops, 1)
    ]
    return [page.text for page in drop_running_headers(pages)]


def test_line_repeated_in_top_margin_is_dropped():
    assert list_remaining_texts(("9 Elm Street", 20), ("9 Elm Street", 20)) == ["", ""]


def test_footer_is_dropped_although_its_number_changes():
    assert list_remaining_texts(("Acme | 1", 760), ("Acme | 2", 760)) == ["", ""]


def test_header_with_ocr_error_is_dropped():
    texts = list_remaining_texts(*[("9 Elmwood Street", 20)] * 3, ("9 Elmwood Strect", 24))

    assert texts == ["", "", "", ""]


def test_page_number_is_dropped_without_repeating():
    assert list_remaining_texts(("Page 1 of 1", 760)) == [""]


def test_line_repeated_in_page_body_is_kept():
    assert list_remaining_texts(("Repair", 400), ("Repair", 400)) == ["Repair", "Repair"]


def test_line_repeated_at_different_heights_is_kept():
    assert list_remaining_texts(("Loose rail", 30), ("Loose rail", 110)) == ["Loose rail"] * 2


def test_margin_line_of_single_page_is_kept():
    assert list_remaining_texts(("The roof leaks.", 20)) == ["The roof leaks."]
