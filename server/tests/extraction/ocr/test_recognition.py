"""These tests run the real Tesseract."""

import pytest
from PIL import Image, ImageChops, ImageFilter

from lintel.extraction.models import Box
from lintel.extraction.pages import (
    add_ocr_text,
    extract_image_text,
    extract_pages,
    extract_text_layer,
)
from lintel.extraction.scans import create_scan_pdf
from tests.extraction.builders import PARAGRAPH, PdfBuilder, create_noise_image, encode_image

PARAGRAPH_TEXT = "\n".join(PARAGRAPH)


@pytest.fixture(scope="module")
def paper():
    return PdfBuilder().add_paragraph().render_image()


@pytest.fixture
def write_scan(write_file, tmp_path):
    def write_scan(*photos):
        create_scan_pdf([write_file(encode_image(photo)) for photo in photos], tmp_path / "scan")
        return tmp_path / "scan"

    return write_scan


@pytest.mark.parametrize("degrees", [-9, 90, 182, 270])
def test_rotated_page_is_read(write_scan, paper, degrees):
    [page] = extract_pages(write_scan(paper.rotate(degrees, Image.Resampling.BICUBIC, expand=True)))

    assert page.text == PARAGRAPH_TEXT


def test_page_half_in_shadow_is_read(write_scan, paper):
    lighting = Image.new("RGB", paper.size, "white")
    lighting.paste((90, 85, 80), (0, 0, 500, paper.height))
    photo = ImageChops.multiply(paper, lighting.filter(ImageFilter.BoxBlur(20)))

    [page] = extract_pages(write_scan(photo))

    assert page.text == PARAGRAPH_TEXT


def test_blurred_page_is_unreadable(write_scan, paper):
    pages = extract_pages(write_scan(paper, paper.filter(ImageFilter.GaussianBlur(7))))

    assert [page.is_readable for page in pages] == [True, False]


def test_progress_counts_pages(write_scan, paper):
    path = write_scan(paper, paper)
    counts = []

    add_ocr_text(path, extract_text_layer(path), on_progress=counts.append)

    assert counts == [0, 1, 2]


def test_scanned_lines_have_size_weight_and_color(write_scan):
    builder = PdfBuilder().add_paragraph()
    builder.add_text("Loose gutter", baseline=170, font="Helvetica-Bold", size=16, color="red")

    heading, *body = extract_pages(write_scan(builder.render_image()))[0].lines

    assert (round(heading.font_size), heading.is_bold, heading.color) == (16, True, (255, 0, 0))
    assert {(round(line.font_size), line.is_bold, line.color) for line in body} == {
        (11, False, (0, 0, 0))
    }


def test_photo_on_a_scanned_page_is_located(write_scan):
    builder = PdfBuilder().add_paragraph().add_image(create_noise_image(), Box(72, 300, 272, 450))

    [box] = extract_pages(write_scan(builder.render_image()))[0].image_boxes

    assert box.round_edges() == pytest.approx((72, 300, 272, 450), abs=3)


def test_text_in_a_tinted_box_is_not_erased_as_a_photo(write_scan):
    builder = PdfBuilder().add_image(Image.new("RGB", (8, 8), "silver"), Box(60, 170, 500, 280))

    [page] = extract_pages(write_scan(builder.add_paragraph().render_image()))

    assert page.text == PARAGRAPH_TEXT


def test_text_layer_and_image_text_are_merged_in_reading_order(write_file, paper):
    builder = PdfBuilder().add_image(paper.crop((0, 400, paper.width, 800)), Box(0, 160, 612, 320))
    builder.add_text("Gutters", baseline=150).add_text("End of section", baseline=400)

    [page] = extract_pages(write_file(builder.build_pdf()))

    assert page.text == f"Gutters\n{PARAGRAPH_TEXT}\nEnd of section"


def test_photographed_receipt_is_read(write_file):
    receipt = PdfBuilder().add_text("Copper elbow fitting", size=16).render_image()

    assert extract_image_text(write_file(encode_image(receipt))) == "Copper elbow fitting"
