"""Checks the row that a request links to. A link never crosses from one home to another."""

from typing import TypeVar
from uuid import UUID

from pydantic import MISSING

from lintel.core.errors import ApiError, ErrorCode
from lintel.homes.models import HomeEntity
from lintel.sync.write import Write

TargetT = TypeVar("TargetT", bound=HomeEntity)


async def get_link_target(
    write: Write, model: type[TargetT], row_id: UUID, *, home_id: UUID
) -> TargetT:
    row = await write.get_owned(model, row_id)
    if row.home_id != home_id:
        detail = f"{model.__name__} with id={row_id} does not belong to homeId={home_id}"
        raise ApiError(ErrorCode.INVALID_REQUEST, detail)
    return row


async def get_optional_link_target(
    write: Write, model: type[TargetT], row_id: UUID | MISSING | None, *, home_id: UUID
) -> TargetT | None:
    if row_id is None or row_id is MISSING:
        return None
    return await get_link_target(write, model, row_id, home_id=home_id)
