import pytest

from lintel.extraction.models import Box
from lintel.extraction.quotes import QuoteLocator
from tests.extraction.builders import create_line, create_page

GUTTER_PAGE = create_page(
    create_line("The gutter above the porch has pulled away", top=200),
    create_line("from the fascia. Have it fastened.", top=212),
)


def locate_quote(quote, *, pages=(GUTTER_PAGE,), page_number=1):
    return QuoteLocator(pages).locate_quote(quote, page_number)


def test_white_space_and_case_are_ignored():
    evidence = locate_quote("Has  pul led away\nfrom thefascia.")

    assert evidence.quote == "has pulled away from the fascia."


def test_slight_misquote_gives_the_words_of_the_report():
    evidence = locate_quote("The guter above the porch had pulled away from the facia")

    assert evidence.quote == "The gutter above the porch has pulled away from the fascia."


@pytest.mark.parametrize("quote", ["The furnace has a cracked heat exchanger.", "guter", " ", ""])
def test_quote_that_is_not_in_the_report_gives_none(quote):
    assert locate_quote(quote) is None


def test_real_text_with_an_invented_ending_gives_none():
    quote = f"{GUTTER_PAGE.text} The whole roof is about to collapse and must be replaced."

    assert locate_quote(quote) is None


def test_report_without_text_gives_none():
    assert locate_quote("The gutter has pulled away.", pages=[create_page()]) is None


@pytest.mark.parametrize("page_number", [None, 9])
def test_missing_or_wrong_page_number_is_corrected(page_number):
    assert locate_quote("Have it fastened.", page_number=page_number).page_number == 1


def test_repeated_text_is_located_on_the_nearest_page():
    line = create_line("The rail is loose.", top=300)
    pages = [create_page(line, number=2), create_page(line, number=9)]

    assert locate_quote("The rail is loose.", pages=pages, page_number=8).page_number == 9


def test_quote_crosses_a_page_break_without_the_running_header():
    header = create_line("Sample Inspections", top=30)
    pages = [
        create_page(header, create_line("The rail is loose", top=700), number=1),
        create_page(header, create_line("at the top step.", top=60), number=2),
    ]

    evidence = locate_quote("The rail is loose at the top step.", pages=pages, page_number=2)

    assert evidence.page_number == 1
    assert [crop.page_number for crop in evidence.region.crops] == [1, 2]


def test_quote_has_line_breaks_only_between_paragraphs():
    page = create_page(
        create_line("Outlet without protection", top=200, is_bold=True),
        create_line("Location: Garage", top=212),
        create_line("The outlet beside the utility sink is not on a", top=224),
        create_line("GFCI circuit.", top=236),
    )

    assert locate_quote(page.text, pages=[page]).quote.splitlines() == [
        "Outlet without protection",
        "Location: Garage",
        "The outlet beside the utility sink is not on a GFCI circuit.",
    ]


def test_highlight_covers_only_the_quoted_words():
    [crop] = locate_quote("Have it fastened.").region.crops

    assert crop.highlights == (Box(157, 212, 242, 224),)
