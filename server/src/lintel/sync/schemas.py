from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from pydantic import Field

from lintel.core.clock import get_current_time, truncate_to_milliseconds
from lintel.core.schemas import Schema, Timestamp


class Edit(Schema):
    updated_at: Timestamp = Field(
        default_factory=get_current_time,
        description="When the user made the edit; never earlier than the row that they saw",
    )

    @property
    def edit_time(self) -> datetime:
        """`updated_at` capped at the server's clock, so a fast clock cannot block other devices."""
        return truncate_to_milliseconds(min(self.updated_at, get_current_time()))

    def get_values(self) -> dict[str, Any]:
        return self.model_dump(exclude={"updated_at"})


class Create(Edit):
    id: UUID = Field(default_factory=uuid4)
