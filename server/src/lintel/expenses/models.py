import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lintel.core.full_text import create_search_index, map_search_vector
from lintel.projects.models import ProjectEntity


class Expense(ProjectEntity):
    __tablename__ = "expenses"
    __table_args__ = (
        CheckConstraint("amount > 0", name="positive_amount"),
        create_search_index("expenses"),
    )

    amount: Mapped[int]
    date: Mapped[datetime.date]
    vendor: Mapped[str | None]
    description: Mapped[str | None]
    document_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("documents.id", ondelete="SET NULL"), index=True
    )
    search_vector: Mapped[str] = map_search_vector("vendor", "description")
