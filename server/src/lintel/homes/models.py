from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, select
from sqlalchemy.orm import Mapped, mapped_column

from lintel.core.ownership import OwnedEntity


class Home(OwnedEntity):
    __tablename__ = "homes"
    __table_args__ = (CheckConstraint("purchase_price > 0", name="positive_price"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    nickname: Mapped[str]
    address_text: Mapped[str | None]
    year_built: Mapped[int | None]
    sqft: Mapped[int | None]
    purchase_price: Mapped[int | None]
    purchase_date: Mapped[date | None]

    @classmethod
    def is_owned_by(cls, user_id: UUID) -> ColumnElement[bool]:
        return cls.user_id == user_id


class HomeEntity(OwnedEntity):
    """A row that belongs to a home and is deleted with it."""

    __abstract__ = True

    home_id: Mapped[UUID] = mapped_column(ForeignKey("homes.id", ondelete="CASCADE"), index=True)

    @classmethod
    def is_owned_by(cls, user_id: UUID) -> ColumnElement[bool]:
        return cls.home_id.in_(select(Home.id).where(Home.is_owned_by(user_id)))
