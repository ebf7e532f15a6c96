from lintel.extraction.models import Box
from lintel.extraction.quotes import QuoteLocator
from tests.extraction.builders import create_line, create_page

QUOTE = create_line("The rail is loose at the top step.", top=200)
NEXT_TEXT = "The vent on the north wall is blocked by a nest and needs clearing."


def get_crops(*pages, quote=QUOTE):
    return QuoteLocator(pages).locate_quote(quote.text, 1).region.crops


def test_crop_includes_the_heading_but_not_the_previous_item():
    page = create_page(
        create_line("Satisfactory", top=164), create_line("Stairs", top=182, is_bold=True), QUOTE
    )

    assert get_crops(page)[0].box.top == 180


def test_crop_includes_the_rest_of_the_paragraph():
    page = create_page(QUOTE, create_line("Tighten it.", top=212), create_line(NEXT_TEXT, top=240))

    assert get_crops(page)[0].box.bottom == 226


def test_crop_includes_the_photo_below_and_its_caption():
    page = create_page(QUOTE, create_line("Top step", top=384), photos=[Box(72, 230, 272, 380)])

    assert get_crops(page)[0].box == Box(70, 198, 274, 398)


def test_crop_includes_the_photo_beside_the_quote():
    page = create_page(QUOTE, photos=[Box(400, 190, 550, 300)])

    assert get_crops(page)[0].box == Box(70, 188, 552, 302)


def test_crop_excludes_the_photo_of_the_next_finding():
    page = create_page(QUOTE, create_line(NEXT_TEXT, top=240), photos=[Box(72, 260, 272, 400)])

    assert get_crops(page)[0].box.bottom == 214


def test_photo_that_overflows_to_the_next_page_is_included():
    next_page = create_page(number=2, photos=[Box(72, 80, 272, 230)])

    _, photo_crop = get_crops(create_page(QUOTE), next_page)

    assert (photo_crop.page_number, photo_crop.box) == (2, Box(70, 78, 274, 232))


def test_logo_on_the_next_page_is_not_a_photo():
    logo = Box(72, 20, 172, 80)

    crops = get_crops(create_page(QUOTE, photos=[logo]), create_page(number=2, photos=[logo]))

    assert [crop.page_number for crop in crops] == [1]


def test_photo_that_the_quote_refers_to_is_included():
    quote = create_line("The rail is loose (photo 7).", top=200)
    gallery = create_page(
        create_line("Photo 7", top=384), number=5, photos=[Box(72, 230, 272, 380)]
    )

    crops = get_crops(create_page(quote), gallery, quote=quote)

    assert [crop.page_number for crop in crops] == [1, 5]


def test_running_header_is_not_taken_for_a_heading():
    header = create_line("12 Sample Street", top=40, is_bold=True)
    quote = create_line("The rail is loose.", top=58)

    [crop] = get_crops(create_page(header, quote), create_page(header, number=2), quote=quote)

    assert crop.box.top == 56


def test_running_footer_beside_a_photo_is_masked():
    footer = create_line("12 Sample Street", top=740)
    page = create_page(QUOTE, footer, photos=[Box(400, 190, 550, 760)])

    [crop] = get_crops(page, create_page(footer, number=2))

    assert crop.masks == (Box(72, 740, 152, 752),)
