"""Extracts the text of uploaded documents. A report's text is stored by its own parse."""

import asyncio
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import and_, exists, func, or_, select, update

from lintel.core.clock import get_current_time
from lintel.core.context import Context
from lintel.core.task_queue import TaskName
from lintel.documents.models import Document, DocumentPage, DocumentType
from lintel.documents.page_text import store_document_pages
from lintel.extraction.files import PDF_MIME_TYPE
from lintel.extraction.pages import extract_image_text, extract_pages
from lintel.reports.models import Report, ReportState

# Scanned reports share the queue, and wait for the task that is running.
PAGES_PER_TASK = 6
MAX_ATTEMPT_COUNT = 3
REQUEUE_DELAY = timedelta(minutes=15)

# Pages are stored in order, and an image counts as one page.
HAS_LAST_PAGE = exists().where(
    DocumentPage.document_id == Document.id,
    DocumentPage.number == func.coalesce(Document.page_count, 1),
)
HAS_PENDING_REPORT = exists().where(
    Report.document_id == Document.id, Report.state.in_([ReportState.QUEUED, ReportState.PARSING])
)
NEEDS_INDEXING = and_(
    Document.index_attempt_count < MAX_ATTEMPT_COUNT, ~HAS_LAST_PAGE, ~HAS_PENDING_REPORT
)


async def index_document(context: Context, *, document_id: UUID) -> None:
    """Store the text of the document's next pages, and enqueue a task for any that remain."""
    async with context.database.begin() as session:
        count_query = select(func.count()).where(DocumentPage.document_id == document_id)
        start_index = (await session.execute(count_query)).scalar_one()
        # Recorded in advance, so that a file that kills the worker is not retried forever.
        document = await session.scalar(
            update(Document)
            .where(Document.id == document_id, NEEDS_INDEXING)
            .values(index_attempt_count=Document.index_attempt_count + 1)
            .returning(Document)
        )
    if document is None:
        return
    page_slice = slice(start_index, start_index + PAGES_PER_TASK)
    path = context.storage.get_path(document.storage_key)
    page_texts = await asyncio.to_thread(_extract_page_texts, path, document.mime_type, page_slice)
    await _store_page_texts(context, document_id, page_texts, start_index=start_index)


async def requeue_unindexed_documents(context: Context) -> None:
    """Enqueue the documents whose task was lost, and the inspections that no parse has read."""
    is_due = or_(
        Document.uploaded_at < get_current_time() - REQUEUE_DELAY,
        Document.type == DocumentType.INSPECTION,
    )
    async with context.database.begin() as session:
        document_ids = await session.scalars(select(Document.id).where(NEEDS_INDEXING, is_due))
    for document_id in document_ids:
        await context.task_queue.enqueue(TaskName.INDEX_DOCUMENT, document_id=document_id)


def _extract_page_texts(path: Path, mime_type: str, page_slice: slice) -> list[str]:
    if mime_type == PDF_MIME_TYPE:
        return [page.text for page in extract_pages(path, page_slice=page_slice)]
    return [extract_image_text(path)]


async def _store_page_texts(
    context: Context, document_id: UUID, page_texts: list[str], *, start_index: int
) -> None:
    async with context.database.begin() as session:
        document = await session.get(Document, document_id, with_for_update={"key_share": True})
        # The document may have been deleted during the extraction.
        if document is None:
            return
        await store_document_pages(
            session,
            document_id=document_id,
            page_texts=page_texts,
            first_page_number=start_index + 1,
        )
        document.index_attempt_count = 0
        if start_index + len(page_texts) < (document.page_count or 1):
            context.task_queue.enqueue_after_commit(
                session, TaskName.INDEX_DOCUMENT, document_id=document_id
            )
