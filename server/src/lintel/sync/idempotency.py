from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from lintel.sync.models import IdempotencyRecord


async def find_record(
    session: AsyncSession, *, user_id: UUID, key: str | None
) -> IdempotencyRecord | None:
    """Return the record of an earlier request with `key`. Exact only under `lock_owned_rows`."""
    if key is None:
        return None
    return await session.get(IdempotencyRecord, (user_id, key))


def add_record(
    session: AsyncSession, *, user_id: UUID, key: str | None, result_id: UUID | None
) -> None:
    if key is not None:
        session.add(IdempotencyRecord(user_id=user_id, key=key, result_id=result_id))
