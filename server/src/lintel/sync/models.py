from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lintel.core.models import Base


class IdempotencyRecord(Base):
    """Marks the request that carried `key` as applied, in that request's own transaction.

    Records never expire, because a device may stay offline for any length of time.
    """

    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    # The row that the request created or changed, with which a repeat is answered.
    result_id: Mapped[UUID | None]
