from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lintel.documents.models import DocumentPage


async def store_document_pages(
    session: AsyncSession,
    *,
    document_id: UUID,
    page_texts: Sequence[str],
    first_page_number: int = 1,
) -> None:
    """Store pages' text for search. A file never changes, so a stored page is left as it is."""
    rows = [
        {"document_id": document_id, "number": number, "text": text.replace("\0", "")}
        for number, text in enumerate(page_texts, start=first_page_number)
    ]
    await session.execute(insert(DocumentPage).on_conflict_do_nothing(), rows)
