from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lintel.documents.models import DocumentPage


async def store_document_pages(
    session: AsyncSession, *, document_id: UUID, page_texts: Sequence[str]
) -> None:
    """Store a document's text for search. A file never changes, so a second call does nothing."""
    rows = [
        {"document_id": document_id, "number": number, "text": text.replace("\0", "")}
        for number, text in enumerate(page_texts, start=1)
    ]
    await session.execute(insert(DocumentPage).on_conflict_do_nothing(), rows)
