import os

import pytest
from PIL import Image
from pypdf import PdfReader

from lintel.extraction.errors import FileRejectedError
from lintel.extraction.files import FileInfo
from lintel.extraction.scans import create_scan_pdf
from tests.extraction.builders import encode_image

PHOTO = encode_image(Image.new("RGB", (300, 400)))


@pytest.fixture
def output_path(tmp_path):
    return tmp_path / "scan.pdf"


def test_scan_has_one_page_for_each_photo(write_file, output_path):
    info = create_scan_pdf([write_file(PHOTO)] * 3, output_path)

    assert info == FileInfo("application/pdf", 3)


def test_pages_keep_the_order_of_the_photos(write_file, output_path):
    paths = [write_file(encode_image(Image.new("L", (30, 40), level))) for level in (200, 0, 100)]

    create_scan_pdf(paths, output_path)

    images = [page.images[0].image for page in PdfReader(output_path).pages]
    assert [image.convert("L").getpixel((0, 0)) for image in images] == [200, 0, 100]


def test_exif_rotated_photo_gives_an_upright_page(write_file, output_path):
    path = write_file(encode_image(Image.new("RGB", (400, 300)), orientation=6))

    create_scan_pdf([path], output_path)

    assert list(PdfReader(output_path).pages[0].mediabox) == [0, 0, 594, 792]


def test_same_photos_give_the_same_bytes(write_file, tmp_path):
    create_scan_pdf([write_file(PHOTO)], tmp_path / "first")
    create_scan_pdf([write_file(PHOTO)], tmp_path / "second")

    assert (tmp_path / "first").read_bytes() == (tmp_path / "second").read_bytes()


def test_scan_over_60_pages_is_rejected(write_file, output_path):
    with pytest.raises(FileRejectedError) as exception_info:
        create_scan_pdf([write_file(PHOTO)] * 61, output_path)

    assert exception_info.value.reason == "scan_too_many_pages"


def test_scan_over_200_megabytes_is_rejected(write_file, output_path):
    path = write_file(PHOTO)
    os.truncate(path, 19 * 1024 * 1024)

    with pytest.raises(FileRejectedError) as exception_info:
        create_scan_pdf([path] * 11, output_path)

    assert exception_info.value.reason == "scan_too_large"


def test_rejection_names_the_page(write_file, output_path):
    with pytest.raises(FileRejectedError, match="Scan page 2: File has 0 bytes"):
        create_scan_pdf([write_file(PHOTO), write_file(b"")], output_path)
