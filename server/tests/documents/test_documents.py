import io
import os

import pytest
from PIL import ExifTags, Image
from sqlalchemy import event

from lintel.documents.tasks import delete_orphan_files
from tests.api_requests import get_error, get_json, post_document
from tests.factories import REPORT_PDF, build_image, list_stored_keys

EXIF_ROTATED_CLOCKWISE = 6


@pytest.fixture
async def document(factory, home):
    return await factory.create_document(home)


async def test_download_returns_uploaded_bytes(client, home):
    document = (await post_document(client, home, REPORT_PDF)).json()

    response = await client.get(f"/documents/{document['id']}/file")

    assert (response.headers["Content-Type"], response.content) == ("application/pdf", REPORT_PDF)


async def test_download_of_missing_file_is_an_error(client, document, context):
    context.storage.get_path(document.storage_key).unlink()

    response = await client.get(f"/documents/{document.id}/file")

    assert get_error(response) == (503, "service_unavailable")


async def test_preview_is_upright_jpeg(client, factory, home):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = EXIF_ROTATED_CLOCKWISE
    photo = await factory.create_document(home, content=build_image("WEBP", (40, 20), exif=exif))

    response = await client.get(f"/documents/{photo.id}/preview?size=full")

    preview = Image.open(io.BytesIO(response.content))
    assert (preview.format, preview.size) == ("JPEG", (20, 40))


async def test_pdf_has_thumbnail(client, document):
    response = await client.get(f"/documents/{document.id}/preview?size=thumbnail")

    assert Image.open(io.BytesIO(response.content)).format == "JPEG"


async def test_name_and_type_can_be_changed(client, document):
    body = {"name": "Roof warranty", "type": "warranty"}

    response = await client.patch(f"/documents/{document.id}", json=body)

    assert response.json().items() >= body.items()


async def test_document_can_be_removed_from_its_project(client, factory, home, project):
    document = await factory.create_document(home, project_id=project.id)

    response = await client.patch(f"/documents/{document.id}", json={"projectId": None})

    assert response.json()["projectId"] is None


async def test_move_to_project_of_another_home_is_refused(client, factory, user, document):
    project = await factory.create_project(await factory.create_home(user))

    response = await client.patch(f"/documents/{document.id}", json={"projectId": str(project.id)})

    assert get_error(response) == (422, "invalid_request")


async def test_deleting_document_deletes_its_file(client, document, context):
    await client.delete(f"/documents/{document.id}")

    assert list_stored_keys(context) == []


async def test_failed_commit_is_reported_and_keeps_file(client, document, context):
    engine = context.database.engine.sync_engine

    def fail_commit(connection):
        raise ConnectionResetError

    @event.listens_for(engine, "before_cursor_execute", named=True)
    def fail_commit_after_delete(conn, statement, **_):
        if statement.startswith("DELETE"):
            event.listen(conn, "commit", fail_commit)

    response = await client.delete(f"/documents/{document.id}")

    assert (response.status_code, list_stored_keys(context)) == (503, [document.storage_key])


async def test_deleting_document_deletes_its_report_and_findings(client, factory, report):
    await factory.create_finding(report)

    await client.delete(f"/documents/{report.document_id}")

    assert await get_json(client, "/reports") == []
    assert await get_json(client, "/findings") == []


async def test_old_file_without_document_is_deleted(context, document):
    context.storage.get_path("a" * 32).touch()
    for path in context.storage.directory.iterdir():
        os.utime(path, (0, 0))

    await delete_orphan_files(context)

    assert list_stored_keys(context) == [document.storage_key]


async def test_recent_file_without_document_is_kept(context):
    context.storage.get_path("a" * 32).touch()

    await delete_orphan_files(context)

    assert list_stored_keys(context) == ["a" * 32]


async def test_old_file_that_lintel_did_not_name_is_kept(context):
    path = context.storage.get_path("notes.txt")
    path.touch()
    os.utime(path, (0, 0))

    await delete_orphan_files(context)

    assert list_stored_keys(context) == ["notes.txt"]
