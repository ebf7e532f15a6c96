import pytest
from PIL import Image

from lintel.extraction.images import PreviewSize, render_preview
from tests.extraction.builders import PdfBuilder, decode_image, encode_image


@pytest.fixture
def render_thumbnail(write_file):
    return lambda content: decode_image(render_preview(write_file(content), PreviewSize.THUMBNAIL))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP"])
def test_preview_is_an_upright_jpeg(render_thumbnail, image_format):
    sideways_photo = encode_image(Image.new("RGB", (200, 100)), image_format, orientation=6)

    preview = render_thumbnail(sideways_photo)

    assert (preview.format, preview.size) == ("JPEG", (100, 200))


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [(PreviewSize.THUMBNAIL, (400, 300)), (PreviewSize.FULL, (2400, 1800))],
)
def test_large_photo_is_downscaled(write_file, size, expected_size):
    path = write_file(encode_image(Image.new("RGB", (4000, 3000))))

    assert decode_image(render_preview(path, size)).size == expected_size


def test_very_narrow_image_keeps_a_width(render_thumbnail):
    assert render_thumbnail(encode_image(Image.new("RGB", (1, 5000)), "PNG")).size == (1, 400)


def test_transparent_pixels_become_white(render_thumbnail):
    preview = render_thumbnail(encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG"))

    assert preview.getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_gray_keeps_its_brightness(render_thumbnail):
    preview = render_thumbnail(encode_image(Image.new("I;16", (2000, 2000), 32768), "PNG"))

    assert preview.getpixel((0, 0)) == (128, 128, 128)


def test_dithered_black_and_white_keeps_its_brightness(render_thumbnail):
    preview = render_thumbnail(encode_image(Image.new("L", (1600, 1600), 80).convert("1"), "PNG"))

    assert preview.getpixel((200, 200)) == pytest.approx((80, 80, 80), abs=15)


def test_pdf_thumbnail_is_square(render_thumbnail):
    assert render_thumbnail(PdfBuilder().add_text("Roof").build_pdf()).size == (310, 310)
