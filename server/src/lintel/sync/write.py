from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from lintel.core.errors import ApiError, ErrorCode
from lintel.core.events import ChangePublisher
from lintel.core.ownership import OwnedEntity, OwnedT, get_owned
from lintel.sync.schemas import Create, Edit


@dataclass(kw_only=True)
class Write(ChangePublisher):
    """One user's write transaction, with the rules that every create and update follows."""

    # The row with which a repeat of this request is answered.
    result_id: UUID | None = field(default=None, init=False)

    async def get_owned(self, model: type[OwnedT], row_id: UUID) -> OwnedT:
        return await get_owned(self.session, model, row_id, user_id=self.user_id)

    async def find_existing(self, model: type[OwnedT], body: Create) -> OwnedT | None:
        """Return the row that already has the client-generated id. Another user's gives 404."""
        if await self.session.get(model, body.id) is None:
            return None
        self.result_id = body.id
        return await self.get_owned(model, body.id)

    async def insert_row(self, model: type[OwnedT], body: Create, **overrides: object) -> OwnedT:
        row = model(**body.get_values() | overrides)
        row.created_at = row.updated_at = body.edit_time
        self.session.add(row)
        await self.session.flush()
        await self.session.refresh(row)
        self.result_id = row.id
        return row

    def update_row(self, row: OwnedEntity, body: Edit, **overrides: object) -> dict[str, Any]:
        """Apply `body` by last-write-wins, and return the previous value of each changed field."""
        if body.updated_at < row.updated_at:
            raise ApiError(
                ErrorCode.EDIT_CONFLICT,
                f"updatedAt={body.updated_at.isoformat()} is earlier than the stored"
                f" updatedAt={row.updated_at.isoformat()}",
            )
        previous_values = {}
        for name, value in (body.get_values() | overrides).items():
            if getattr(row, name) != value:
                previous_values[name] = getattr(row, name)
                setattr(row, name, value)
        row.updated_at = body.edit_time
        self.result_id = row.id
        return previous_values
