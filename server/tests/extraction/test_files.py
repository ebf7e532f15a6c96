import os

import pytest
from PIL import Image

from lintel.extraction.errors import FileRejectedError
from lintel.extraction.files import FileInfo, inspect_file
from tests.extraction.builders import PdfBuilder, create_noise_image, encode_image
from tests.factories import build_pdf


def get_rejection(path):
    with pytest.raises(FileRejectedError) as exception_info:
        inspect_file(path)
    return exception_info.value


def test_pdf_gives_its_page_count(write_file):
    assert inspect_file(write_file(build_pdf("Roof", "Attic"))) == FileInfo("application/pdf", 2)


def test_pdf_with_bytes_before_its_header_is_accepted(write_file):
    path = write_file(b"\xef\xbb\xbf\r\n" + build_pdf("Roof"))

    assert inspect_file(path) == FileInfo("application/pdf", 1)


@pytest.mark.parametrize(
    ("image_format", "mime_type"),
    [("JPEG", "image/jpeg"), ("PNG", "image/png"), ("HEIF", "image/heic"), ("WEBP", "image/webp")],
)
def test_image_type_comes_from_its_bytes(write_file, image_format, mime_type):
    path = write_file(encode_image(Image.new("RGB", (64, 64)), image_format))

    assert inspect_file(path) == FileInfo(mime_type, None)


def test_10_bit_heic_is_accepted(write_file):
    path = write_file(encode_image(Image.new("I;16", (64, 64)), "HEIF"))

    assert inspect_file(path).mime_type == "image/heic"


@pytest.mark.parametrize("metadata", [{"comment": "%PDF-1.7"}, {"exif": b"Exif\0\0corrupt!"}])
def test_jpeg_with_misleading_metadata_is_accepted(tmp_path, metadata):
    create_noise_image().save(tmp_path / "photo", "JPEG", **metadata)

    assert inspect_file(tmp_path / "photo").mime_type == "image/jpeg"


def test_empty_file_is_rejected(write_file):
    assert get_rejection(write_file(b"")).reason == "file_empty"


@pytest.mark.parametrize("content", [b"<html></html>", b"GIF89a", b"PK\x03\x04"])
def test_other_file_type_is_rejected(write_file, content):
    assert get_rejection(write_file(content)).reason == "file_unsupported"


def test_truncated_pdf_is_rejected(write_file):
    assert get_rejection(write_file(build_pdf("Roof")[:-400])).reason == "file_damaged"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP"])
def test_truncated_image_is_rejected(write_file, image_format):
    content = encode_image(create_noise_image(), image_format)

    assert get_rejection(write_file(content[: len(content) // 2])).reason == "file_damaged"


def test_password_protected_pdf_is_rejected(write_file):
    pdf = PdfBuilder(encrypt="secret").add_text("Roof").build_pdf()

    assert get_rejection(write_file(pdf)).reason == "file_encrypted"


def test_pdf_over_40_megabytes_is_rejected(write_file):
    path = write_file(build_pdf("Roof"))
    os.truncate(path, 40 * 1024 * 1024 + 1)

    assert get_rejection(path).reason == "pdf_too_large"


def test_pdf_of_500_pages_is_accepted(write_file):
    assert inspect_file(write_file(build_pdf(*["Roof"] * 500))).page_count == 500


def test_pdf_over_500_pages_is_rejected_with_the_limit(write_file):
    error = get_rejection(write_file(build_pdf(*["Roof"] * 501)))

    assert error.reason == "pdf_too_many_pages"
    assert str(error) == "PDF page count is 501, over the limit of 500"


def test_image_over_20_megabytes_is_rejected(write_file):
    path = write_file(encode_image(create_noise_image()))
    os.truncate(path, 20 * 1024 * 1024 + 1)

    assert get_rejection(path).reason == "image_too_large"


def test_image_over_110_megapixels_is_rejected(write_file):
    path = write_file(encode_image(Image.new("1", (11_000, 10_001)), "PNG"))

    assert get_rejection(path).reason == "image_too_many_pixels"
