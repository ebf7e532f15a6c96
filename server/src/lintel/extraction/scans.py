"""Combines the photos of a camera scan into one PDF."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from itertools import count
from pathlib import Path

import img2pdf
from pypdf import PdfReader

from lintel.extraction.errors import FileRejectedError, RejectionReason, check_limit
from lintel.extraction.files import MEGABYTE, PDF_MIME_TYPE, FileInfo, check_image_file
from lintel.extraction.images import MAX_CONCURRENT_DECODES, encode_jpeg, load_upright_image

MAX_SCAN_BYTES = 200 * MEGABYTE
MAX_SCAN_PAGE_COUNT = 60
# About 240 pixels per inch on US Letter paper. More makes OCR slower and no more accurate.
SCAN_LONG_SIDE = 2600
PAGE_LONG_SIDE_POINTS = 792


def create_scan_pdf(image_paths: Sequence[Path], output_path: Path) -> FileInfo:
    """Write one upright page for each photo to `output_path`. Raises FileRejectedError."""
    check_limit(
        "Scan page count",
        len(image_paths),
        MAX_SCAN_PAGE_COUNT,
        RejectionReason.SCAN_TOO_MANY_PAGES,
    )
    byte_count = sum(path.stat().st_size for path in image_paths)
    check_limit("Scan byte count", byte_count, MAX_SCAN_BYTES, RejectionReason.SCAN_TOO_LARGE)
    with ThreadPoolExecutor(MAX_CONCURRENT_DECODES) as executor:
        page_images = list(executor.map(_encode_page, image_paths, count(1)))
    image_size = (img2pdf.ImgSize.abs, PAGE_LONG_SIDE_POINTS)
    with output_path.open("w+b") as file:
        img2pdf.convert(
            page_images,
            layout_fun=img2pdf.get_layout_fun(imgsize=(image_size, image_size)),
            engine=img2pdf.Engine.internal,
            # The same photos must give the same bytes, so that a repeated import is detected.
            nodate=True,
            outputstream=file,
        )
        return FileInfo(PDF_MIME_TYPE, page_count=len(PdfReader(file).pages))


def _encode_page(path: Path, page_number: int) -> bytes:
    try:
        check_image_file(path)
        return encode_jpeg(load_upright_image(path, max_long_side=SCAN_LONG_SIDE))
    except FileRejectedError as error:
        raise FileRejectedError(error.reason, f"Scan page {page_number}: {error}") from error
