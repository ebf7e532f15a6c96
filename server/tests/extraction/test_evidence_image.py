import pytest
from PIL import Image

from lintel.extraction.evidence_image import render_evidence_image
from lintel.extraction.models import Box, EvidenceRegion, PageCrop
from tests.extraction.builders import PdfBuilder, decode_image

BOX = Box(90, 90, 450, 180)
BLUE_PHOTO_PDF = PdfBuilder().add_image(Image.new("RGB", (8, 8), "blue"), BOX).build_pdf()


@pytest.fixture
def render_crops(write_file):
    def render_crops(pdf, *crops):
        return decode_image(render_evidence_image(write_file(pdf), EvidenceRegion(crops)))

    return render_crops


def get_center_color(image):
    return image.getpixel((image.width // 2, image.height // 2))


def test_image_shows_the_cropped_part_of_the_page(render_crops):
    image = render_crops(BLUE_PHOTO_PDF, PageCrop(1, BOX))

    assert get_center_color(image) == pytest.approx((0, 0, 255), abs=3)


def test_highlight_tints_the_paper(render_crops):
    blank_pdf = PdfBuilder().add_page_break().build_pdf()

    image = render_crops(blank_pdf, PageCrop(1, BOX, highlights=(BOX,)))

    assert get_center_color(image) == pytest.approx((255, 240, 165), abs=3)


def test_masked_content_is_painted_over(render_crops):
    image = render_crops(BLUE_PHOTO_PDF, PageCrop(1, BOX, masks=(BOX,)))

    assert get_center_color(image) == (255, 255, 255)


def test_crops_are_stacked(render_crops):
    image = render_crops(BLUE_PHOTO_PDF, PageCrop(1, BOX), PageCrop(1, BOX))

    assert image.size == (840, 460)


def test_upside_down_scan_is_cropped_upright(render_crops):
    crop = PageCrop(1, Box(162, 612, 522, 702), scan_rotation_degrees=180)

    image = render_crops(BLUE_PHOTO_PDF, crop)

    assert get_center_color(image) == pytest.approx((0, 0, 255), abs=3)


def test_shadowed_paper_of_a_scan_is_whitened(render_crops):
    paper = Image.new("RGB", (8, 8), (160, 150, 140))
    pdf = PdfBuilder().add_image(paper, Box(0, 0, 612, 792)).build_pdf()

    image = render_crops(pdf, PageCrop(1, BOX, scan_rotation_degrees=0))

    assert get_center_color(image) == (255, 255, 255)
