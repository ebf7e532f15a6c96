from datetime import timedelta

from sqlalchemy import select

from lintel.core.clock import get_current_time
from lintel.core.context import Context
from lintel.documents.models import Document

# A younger file may belong to an upload whose transaction has not committed yet.
MIN_ORPHAN_AGE = timedelta(days=1)
BATCH_SIZE = 1000


async def delete_orphan_files(context: Context) -> None:
    """Delete the files that no document refers to, which a crash or an outage left behind."""
    keys = context.storage.list_keys(modified_before=get_current_time() - MIN_ORPHAN_AGE)
    for start in range(0, len(keys), BATCH_SIZE):
        batch = set(keys[start : start + BATCH_SIZE])
        async with context.database.begin() as session:
            query = select(Document.storage_key).where(Document.storage_key.in_(batch))
            referenced_keys = set(await session.scalars(query))
        await context.storage.delete_files(batch - referenced_keys)
