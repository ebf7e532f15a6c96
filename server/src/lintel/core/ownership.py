"""Queries that are scoped to one user. Another user's row looks the same as a missing one."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lintel.core.errors import NotFoundError
from lintel.core.models import Entity


class OwnedEntity(Entity):
    __abstract__ = True

    @classmethod
    def is_owned_by(cls, user_id: UUID) -> ColumnElement[bool]:
        raise NotImplementedError


OwnedT = TypeVar("OwnedT", bound=OwnedEntity)


def select_owned(model: type[OwnedT], user_id: UUID, **filters: UUID | None) -> Select[OwnedT]:
    """Select the user's rows of `model`. A filter whose value is None is ignored."""
    active_filters = {name: value for name, value in filters.items() if value is not None}
    return select(model).where(model.is_owned_by(user_id)).filter_by(**active_filters)


async def find_owned(
    session: AsyncSession, model: type[OwnedT], row_id: UUID, *, user_id: UUID
) -> OwnedT | None:
    return await session.scalar(select_owned(model, user_id).where(model.id == row_id))


async def get_owned(
    session: AsyncSession, model: type[OwnedT], row_id: UUID, *, user_id: UUID
) -> OwnedT:
    row = await find_owned(session, model, row_id, user_id=user_id)
    if row is None:
        raise NotFoundError(model, row_id)
    return row


async def lock_owned_rows(session: AsyncSession, user_id: UUID) -> None:
    """Serialize writes to one user's rows until the transaction ends.

    With this lock held, a check followed by a write cannot race with another device or a worker.
    """
    await session.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(str(user_id), 0)))
    )
