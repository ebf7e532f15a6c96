import io
from concurrent.futures import ThreadPoolExecutor

import pytest
from pypdf import PdfWriter
from reportlab.lib.pdfencrypt import StandardEncryption

from lintel.extraction.models import Box
from lintel.extraction.pages import extract_text_layer
from tests.extraction.builders import PdfBuilder, create_noise_image


@pytest.fixture
def extract_page(write_file):
    return lambda builder: extract_text_layer(write_file(builder.build_pdf()))[0]


def test_pages_are_numbered_from_one(write_file):
    pdf = PdfBuilder().add_text("Roof").add_page_break().add_text("Attic").build_pdf()

    pages = extract_text_layer(write_file(pdf))

    assert [(page.number, page.text) for page in pages] == [(1, "Roof"), (2, "Attic")]


def test_slice_of_pages_keeps_their_numbers(write_file):
    pdf = PdfBuilder().add_text("Roof").add_page_break().add_text("Attic").build_pdf()

    [page] = extract_text_layer(write_file(pdf), slice(1, 7))

    assert (page.number, page.text) == (2, "Attic")


def test_line_has_size_weight_and_color(extract_page):
    builder = PdfBuilder().add_text("Loose rail", font="Helvetica-Bold", size=14, color="red")

    [line] = extract_page(builder).lines

    assert (line.font_size, line.is_bold, line.color) == (14, True, (255, 0, 0))


def test_line_box_is_measured_from_the_top_left(extract_page):
    [line] = extract_page(PdfBuilder().add_text("Loose rail", left=100, baseline=300)).lines

    assert line.box.round_edges() == pytest.approx((100, 290, 148, 302), abs=2)


def test_font_size_includes_the_text_transform(extract_page):
    builder = PdfBuilder()
    builder.canvas.scale(0.5, 0.5)

    [line] = extract_page(builder.add_text("Loose rail", size=24)).lines

    assert line.font_size == 12


def test_run_in_heading_is_one_line_of_mixed_style(extract_page):
    builder = PdfBuilder().add_text("Deck:", font="Helvetica-Bold").add_text("loose", left=106)

    [line] = extract_page(builder).lines

    assert (line.text, line.is_bold, line.has_uniform_style) == ("Deck: loose", True, False)


def test_wide_gap_splits_a_row_into_cells(extract_page):
    builder = PdfBuilder().add_text("Water heater").add_text("Past its life", left=300)

    assert extract_page(builder).text == "Water heater\nPast its life"


def test_hyphen_at_a_line_end_is_kept(extract_page):
    builder = PdfBuilder().add_text("The trim is deterio-").add_text("rated.", baseline=213)

    assert extract_page(builder).text == "The trim is deterio-\nrated."


@pytest.mark.parametrize(
    ("text", "expected_text"), [("C r a c k e d", "Cracked"), ("o o x o o", "o o x o o")]
)
def test_letter_spaced_word_is_joined_but_check_boxes_are_not(extract_page, text, expected_text):
    assert extract_page(PdfBuilder().add_text(text)).text == expected_text


def test_text_outside_the_page_is_dropped(extract_page):
    builder = PdfBuilder().add_text("Visible").add_text("Hidden", baseline=900)

    assert extract_page(builder).text == "Visible"


@pytest.mark.parametrize("degrees", [90, 180, 270])
def test_rotated_page_is_read_as_displayed(write_file, degrees):
    pdf = PdfBuilder().add_text("Loose rail", left=100, baseline=300).build_pdf()
    writer = PdfWriter(clone_from=io.BytesIO(pdf))
    writer.pages[0].rotate(-degrees).transfer_rotation_to_content()
    writer.pages[0].rotate(degrees)
    path = write_file(b"")
    writer.write(path)

    [line] = extract_text_layer(path)[0].lines

    assert line.box.round_edges() == pytest.approx((100, 290, 148, 302), abs=2)


def test_pdf_encrypted_with_an_empty_password_is_read(extract_page):
    builder = PdfBuilder(encrypt=StandardEncryption("", ownerPassword="owner", canCopy=0))

    assert extract_page(builder.add_text("Loose rail")).text == "Loose rail"


def test_strips_of_one_photo_give_one_box(extract_page):
    builder = PdfBuilder()
    builder.add_image(create_noise_image(), Box(100, 100, 300, 150))
    builder.add_image(create_noise_image(), Box(100, 150, 300, 200))

    assert extract_page(builder).image_boxes == (Box(100, 100, 300, 200),)


def test_clipped_photo_has_the_box_of_its_visible_part(extract_page):
    builder = PdfBuilder()
    clip_path = builder.canvas.beginPath()
    clip_path.rect(0, 0, 250, 792)
    builder.canvas.clipPath(clip_path, stroke=0)
    builder.add_image(create_noise_image(), Box(100, 100, 300, 200))

    assert extract_page(builder).image_boxes == (Box(100, 100, 250, 200),)


def test_photo_in_a_form_has_its_position_on_the_page(extract_page):
    builder = PdfBuilder()
    builder.canvas.beginForm("photo")
    builder.add_image(create_noise_image(), Box(100, 100, 300, 200))
    builder.canvas.endForm()
    builder.canvas.translate(50, 0)
    builder.canvas.doForm("photo")

    assert extract_page(builder).image_boxes == (Box(150, 100, 350, 200),)


def test_concurrent_extractions_all_succeed(write_file):
    path = write_file(PdfBuilder().add_text("Loose rail").build_pdf())

    with ThreadPoolExecutor(8) as executor:
        texts = {pages[0].text for pages in executor.map(extract_text_layer, [path] * 200)}

    assert texts == {"Loose rail"}
