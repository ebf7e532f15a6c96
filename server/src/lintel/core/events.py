"""Notifications over Redis pub/sub. They carry no data: a subscriber reads the rows again."""

from dataclasses import dataclass, field
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from redis.asyncio import Redis

from lintel.core.database import Transaction
from lintel.core.schemas import Schema


class Resource(StrEnum):
    HOMES = auto()
    PROJECTS = auto()
    EXPENSES = auto()
    DOCUMENTS = auto()
    REPORTS = auto()
    FINDINGS = auto()
    HISTORY = auto()
    IDEAS = auto()
    ESTIMATES = auto()


class ChangeEvent(Schema):
    type: Literal["changed"] = "changed"
    resources: list[Resource]
    client_id: str | None


def get_user_channel(user_id: UUID) -> str:
    return f"users:{user_id}"


def get_report_channel(report_id: UUID) -> str:
    return f"reports:{report_id}"


@dataclass(kw_only=True)
class ChangePublisher:
    """Sends one ChangeEvent for a transaction, once it has committed."""

    session: Transaction
    redis: Redis
    user_id: UUID
    client_id: str | None = None
    _resources: set[Resource] = field(default_factory=set, init=False)

    def publish(self, *resources: Resource) -> None:
        """Tell the user's devices to refetch `resources`."""
        if not self._resources:
            self.session.after_commit(self._send_event)
        self._resources.update(resources)

    async def _send_event(self) -> None:
        event = ChangeEvent(resources=sorted(self._resources), client_id=self.client_id)
        message = event.model_dump_json(by_alias=True)
        await self.redis.publish(get_user_channel(self.user_id), message)
