import pytest

from lintel.extraction.models import Box
from lintel.extraction.pages import extract_text_layer
from tests.extraction.builders import PdfBuilder, create_noise_image

FULL_PAGE = Box(0, 0, 612, 792)


@pytest.fixture
def list_ocr_flags(write_file):
    def list_ocr_flags(builder):
        return [page.needs_ocr for page in extract_text_layer(write_file(builder.build_pdf()))]

    return list_ocr_flags


def start_second_page():
    return PdfBuilder().add_paragraph().add_page_break()


def add_outlines(builder, count):
    for index in range(count):
        path = builder.canvas.beginPath()
        path.circle(72 + 4 * index, 400, 2)
        path.circle(72 + 4 * index, 400, 1)
        builder.canvas.drawPath(path, stroke=0, fill=1)
    return builder


def test_pdf_of_page_images_needs_ocr(list_ocr_flags):
    assert list_ocr_flags(PdfBuilder().add_image(create_noise_image(), FULL_PAGE)) == [True]


def test_full_page_photo_in_a_text_pdf_needs_no_ocr(list_ocr_flags):
    builder = start_second_page().add_image(create_noise_image(), FULL_PAGE)

    assert list_ocr_flags(builder) == [False, False]


def test_image_of_text_in_a_text_pdf_needs_ocr(list_ocr_flags):
    text_image = PdfBuilder().add_paragraph().render_image()

    assert list_ocr_flags(start_second_page().add_image(text_image, FULL_PAGE)) == [False, True]


def test_scan_that_has_a_text_layer_needs_no_ocr(list_ocr_flags):
    text_image = PdfBuilder().add_paragraph().render_image()

    assert list_ocr_flags(PdfBuilder().add_image(text_image, FULL_PAGE).add_paragraph()) == [False]


def test_letters_drawn_as_outlines_need_ocr(list_ocr_flags):
    assert list_ocr_flags(add_outlines(PdfBuilder().add_text("Comments:"), count=100)) == [True]


def test_vector_logo_needs_no_ocr(list_ocr_flags):
    assert list_ocr_flags(add_outlines(PdfBuilder().add_text("Comments:"), count=20)) == [False]


def test_text_layer_of_glyph_codes_needs_ocr(list_ocr_flags):
    assert list_ocr_flags(PdfBuilder().add_text("!#$%&'()*+" * 30, size=3)) == [True]


def test_blank_page_needs_no_ocr(list_ocr_flags):
    assert list_ocr_flags(PdfBuilder().add_page_break()) == [False]
