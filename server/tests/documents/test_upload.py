import errno
import io
from unittest.mock import Mock
from uuid import uuid4

import pytest
from pypdf import PdfWriter

from tests.api_requests import get_error, post_document
from tests.factories import REPORT_PDF, build_image, build_pdf, list_stored_keys

MEGABYTE = 1024 * 1024


def build_encrypted_pdf():
    writer = PdfWriter(clone_from=io.BytesIO(REPORT_PDF))
    writer.encrypt("secret", algorithm="AES-256")
    buffer = io.BytesIO()
    writer.write(buffer)
    return buffer.getvalue()


async def test_pdf_is_described_by_its_content(client, home):
    document = (await post_document(client, home, REPORT_PDF)).json()

    assert document["mimeType"] == "application/pdf"
    assert (document["pageCount"], document["sizeBytes"]) == (2, len(REPORT_PDF))


@pytest.mark.parametrize(
    ("image_format", "expected_mime_type"),
    [("JPEG", "image/jpeg"), ("PNG", "image/png"), ("HEIF", "image/heic"), ("WEBP", "image/webp")],
)
async def test_image_type_ignores_file_name(client, home, image_format, expected_mime_type):
    response = await post_document(client, home, build_image(image_format), file_name="photo.pdf")

    assert response.json()["mimeType"] == expected_mime_type


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("Re%C3%A7u%20toiture.pdf", "Reçu toiture.pdf"),
        ("50%deposit.pdf", "50%deposit.pdf"),
        ("a%00b.pdf", "ab.pdf"),
        (" ", "Receipt"),
        pytest.param("x" * 300, "x" * 200, id="too long"),
    ],
)
async def test_name_defaults_to_file_name(client, home, file_name, expected_name):
    response = await post_document(client, home, file_name=file_name, type="receipt")

    assert response.json()["name"] == expected_name


async def test_empty_form_fields_count_as_absent(client, home):
    document = (await post_document(client, home, projectId="", name="")).json()

    assert (document["projectId"], document["name"]) == (None, "upload.pdf")


async def test_scan_is_stored_as_one_pdf(client, home, context):
    document = (await post_document(client, home, *[build_image()] * 3)).json()

    assert (document["mimeType"], document["pageCount"]) == ("application/pdf", 3)
    assert len(list_stored_keys(context)) == 1


async def test_single_photo_of_report_is_stored_as_pdf(client, home):
    response = await post_document(client, home, build_image(), type="inspection")

    assert response.json()["mimeType"] == "application/pdf"


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "file_empty", id="empty"),
        pytest.param(b"Roof: fine", "file_not_pdf", id="text"),
        pytest.param(REPORT_PDF[:700], "file_damaged", id="truncated"),
        pytest.param(build_encrypted_pdf(), "file_encrypted", id="encrypted"),
    ],
)
async def test_unusable_report_is_refused_with_its_cause(client, home, content, expected_code):
    response = await post_document(client, home, content, type="inspection")

    assert get_error(response) == (422, expected_code)


async def test_unsupported_attachment_is_refused(client, home):
    response = await post_document(client, home, b"<svg></svg>", type="photo")

    assert get_error(response) == (422, "file_unsupported")


async def test_pdf_over_40_megabytes_is_refused(client, home):
    response = await post_document(client, home, REPORT_PDF + bytes(40 * MEGABYTE))

    assert get_error(response) == (413, "pdf_too_large")


async def test_pdf_over_500_pages_is_refused(client, home):
    response = await post_document(client, home, build_pdf(*["Page"] * 501))

    assert get_error(response) == (413, "pdf_too_many_pages")


async def test_scan_over_60_pages_is_refused(client, home):
    response = await post_document(client, home, *[build_image()] * 61)

    assert get_error(response) == (413, "scan_too_many_pages")


async def test_upload_without_file_is_refused(client, home):
    response = await client.post("/documents", data={"homeId": str(home.id), "type": "other"})

    assert get_error(response) == (422, "invalid_request")


async def test_refused_scan_leaves_no_file(client, home, context):
    await post_document(client, home, build_image(), b"not an image")

    assert list_stored_keys(context) == []


async def test_upload_to_missing_project_leaves_no_file(client, home, context):
    response = await post_document(client, home, projectId=str(uuid4()))

    assert (response.status_code, list_stored_keys(context)) == (404, [])


async def test_full_disk_is_reported_and_leaves_no_file(client, home, context, monkeypatch):
    monkeypatch.setattr("os.fsync", Mock(side_effect=OSError(errno.ENOSPC, "No space left")))

    response = await post_document(client, home)

    assert get_error(response) == (507, "storage_full")
    assert list_stored_keys(context) == []


async def test_unauthenticated_upload_is_refused_before_its_body_is_read(anonymous_client):
    sent_chunks = []

    async def stream_body():
        sent_chunks.append(b"--boundary")
        yield b"--boundary"

    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}
    response = await anonymous_client.post("/documents", content=stream_body(), headers=headers)

    assert (response.status_code, sent_chunks) == (401, [])


async def test_upload_holds_no_database_connection_while_its_body_arrives(client, context):
    connection_counts = []

    async def stream_body():
        connection_counts.append(context.database.engine.pool.checkedout())
        yield b"--boundary"

    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}
    await client.post("/documents", content=stream_body(), headers=headers)

    assert connection_counts == [0]
