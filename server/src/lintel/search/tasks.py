"""Extracts the text of uploaded documents. A report's text is stored by its own parse."""

import asyncio
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import and_, exists, select, update

from lintel.core.clock import get_current_time
from lintel.core.context import Context
from lintel.core.task_queue import TaskName
from lintel.documents.models import Document, DocumentPage
from lintel.documents.page_text import store_document_pages
from lintel.extraction.files import PDF_MIME_TYPE
from lintel.extraction.pages import extract_image_text, extract_pages

MAX_ATTEMPT_COUNT = 3
REQUEUE_DELAY = timedelta(minutes=15)

NEEDS_INDEXING = and_(
    Document.index_attempt_count < MAX_ATTEMPT_COUNT,
    ~exists().where(DocumentPage.document_id == Document.id),
)


async def index_document(context: Context, *, document_id: UUID) -> None:
    # Counted first, so that a file that kills the worker is not retried forever.
    async with context.database.begin() as session:
        document = await session.scalar(
            update(Document)
            .where(Document.id == document_id, NEEDS_INDEXING)
            .values(index_attempt_count=Document.index_attempt_count + 1)
            .returning(Document)
        )
    if document is None:
        return
    path = context.storage.get_path(document.storage_key)
    page_texts = await asyncio.to_thread(_extract_page_texts, path, document.mime_type)
    async with context.database.begin() as session:
        # The document may have been deleted during the extraction.
        if await session.get(Document, document_id, with_for_update=True):
            await store_document_pages(session, document_id=document_id, page_texts=page_texts)


async def requeue_unindexed_documents(context: Context) -> None:
    async with context.database.begin() as session:
        document_ids = await session.scalars(
            select(Document.id).where(
                NEEDS_INDEXING, Document.uploaded_at < get_current_time() - REQUEUE_DELAY
            )
        )
    for document_id in document_ids:
        await context.task_queue.enqueue(TaskName.INDEX_DOCUMENT, document_id=document_id)


def _extract_page_texts(path: Path, mime_type: str) -> list[str]:
    if mime_type == PDF_MIME_TYPE:
        return [page.text for page in extract_pages(path)]
    return [extract_image_text(path)]
