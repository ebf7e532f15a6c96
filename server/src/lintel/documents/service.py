from contextlib import suppress
from dataclasses import asdict
from urllib.parse import unquote
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from lintel.core.context import Context
from lintel.core.events import Resource
from lintel.core.lists import fetch_list
from lintel.core.ownership import select_owned
from lintel.core.schemas import MAX_SHORT_TEXT_LENGTH
from lintel.core.storage import Storage
from lintel.core.task_queue import TaskName
from lintel.documents.files import StoredFile
from lintel.documents.models import Document, DocumentType
from lintel.documents.schemas import DocumentCreate, DocumentRead, DocumentUpdate
from lintel.homes.links import get_optional_link_target
from lintel.homes.models import Home
from lintel.projects.history import record_event
from lintel.projects.models import HistoryEventKind, Project
from lintel.sync.write import Write


async def list_documents(
    session: AsyncSession, *, user_id: UUID, home_id: UUID | None, project_id: UUID | None
) -> list[DocumentRead]:
    query = select_owned(Document, user_id, home_id=home_id, project_id=project_id)
    return await fetch_list(
        session, query.order_by(Document.uploaded_at.desc(), Document.id), DocumentRead
    )


async def create_document(
    write: Write, body: DocumentCreate, file: StoredFile, *, context: Context
) -> Document:
    await write.get_owned(Home, body.home_id)
    if existing_document := await write.find_existing(Document, body):
        context.storage.delete_after_commit(write.session, [file.storage_key])
        return existing_document
    project = await get_optional_link_target(write, Project, body.project_id, home_id=body.home_id)
    name = body.name or _clean_file_name(body.file[0].filename or "") or body.type.title()
    document = await write.insert_row(
        Document, body, name=name, uploaded_at=body.edit_time, **asdict(file)
    )
    if project:
        _record_attachment(write, project, document)
    # A report's text is stored by its parse.
    if document.type is not DocumentType.INSPECTION:
        context.task_queue.enqueue_after_commit(
            write.session, TaskName.INDEX_DOCUMENT, document_id=document.id
        )
    write.publish(Resource.DOCUMENTS)
    return document


async def update_document(write: Write, document: Document, body: DocumentUpdate) -> None:
    project = await get_optional_link_target(
        write, Project, body.project_id, home_id=document.home_id
    )
    previous_values = write.update_row(document, body)
    if project and "project_id" in previous_values:
        _record_attachment(write, project, document)
    write.publish(Resource.DOCUMENTS)


async def delete_document(write: Write, document: Document, *, storage: Storage) -> None:
    """Delete `document` with its file and its report. An expense only loses its receipt."""
    await write.session.delete(document)
    storage.delete_after_commit(write.session, [document.storage_key])
    write.publish(Resource.DOCUMENTS, Resource.EXPENSES)
    write.publish(Resource.REPORTS, Resource.FINDINGS, Resource.PROJECTS)


def _record_attachment(write: Write, project: Project, document: Document) -> None:
    summary = f"Attached {document.name}"
    record_event(write, project, HistoryEventKind.DOCUMENT_ADDED, summary, at=document.updated_at)


def _clean_file_name(file_name: str) -> str:
    # React Native percent-encodes a part's file name. Another client may send a literal "%".
    with suppress(UnicodeDecodeError):
        file_name = unquote(file_name, errors="strict")
    return file_name.replace("\0", "").strip()[:MAX_SHORT_TEXT_LENGTH]
