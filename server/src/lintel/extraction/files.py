"""Identifies an uploaded file from its bytes, and checks it against the limits."""

from dataclasses import dataclass
from pathlib import Path

import pypdfium2.raw as pdfium_c
from pypdfium2 import PdfiumError

from lintel.extraction.errors import FileRejectedError, RejectionReason, check_limit
from lintel.extraction.images import detect_image_type, load_upright_image
from lintel.extraction.pdfium import open_pdf

MEGABYTE = 1024 * 1024
MAX_PDF_BYTES = 40 * MEGABYTE
MAX_PDF_PAGE_COUNT = 500
MAX_IMAGE_BYTES = 20 * MEGABYTE

PDF_MIME_TYPE = "application/pdf"
# PDF readers accept a header anywhere in this many leading bytes.
PDF_HEADER_SEARCH_BYTES = 1024
ENCRYPTION_ERROR_CODES = (pdfium_c.FPDF_ERR_PASSWORD, pdfium_c.FPDF_ERR_SECURITY)
VALIDATION_LONG_SIDE = 64


@dataclass(frozen=True, slots=True)
class FileInfo:
    mime_type: str
    page_count: int | None


def inspect_file(path: Path) -> FileInfo:
    """Return the type and page count of a usable PDF or image. Raises FileRejectedError."""
    if _has_pdf_header(path) and not detect_image_type(path):
        return FileInfo(PDF_MIME_TYPE, page_count=_check_pdf(path))
    mime_type = check_image_file(path)
    # Only decoding reveals a truncated image.
    load_upright_image(path, max_long_side=VALIDATION_LONG_SIDE)
    return FileInfo(mime_type, page_count=None)


def check_image_file(path: Path) -> str:
    """Check an image's type and byte count without decoding it, and return its MIME type."""
    byte_count = path.stat().st_size
    if byte_count == 0:
        raise FileRejectedError(RejectionReason.FILE_EMPTY, "File has 0 bytes")
    mime_type = detect_image_type(path)
    if mime_type is None:
        raise FileRejectedError(
            RejectionReason.FILE_UNSUPPORTED, "Expected one PDF, or JPEG, PNG, HEIC or WebP images"
        )
    check_limit("Image byte count", byte_count, MAX_IMAGE_BYTES, RejectionReason.IMAGE_TOO_LARGE)
    return mime_type


def _has_pdf_header(path: Path) -> bool:
    with path.open("rb") as file:
        return b"%PDF-" in file.read(PDF_HEADER_SEARCH_BYTES)


def _check_pdf(path: Path) -> int:
    """Check that the PDF opens and is within the limits, and return its page count."""
    check_limit("PDF byte count", path.stat().st_size, MAX_PDF_BYTES, RejectionReason.PDF_TOO_LARGE)
    try:
        with open_pdf(path) as document:
            page_count = len(document)
            check_limit(
                "PDF page count", page_count, MAX_PDF_PAGE_COUNT, RejectionReason.PDF_TOO_MANY_PAGES
            )
            # A PDF opens even if some of its page objects are missing.
            for index in range(page_count):
                document.get_page_size(index)
    except PdfiumError as error:
        is_encrypted = error.err_code in ENCRYPTION_ERROR_CODES
        reason = RejectionReason.FILE_ENCRYPTED if is_encrypted else RejectionReason.FILE_DAMAGED
        raise FileRejectedError(reason, str(error)) from error
    return page_count
