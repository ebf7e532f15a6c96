from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Identity,
    column,
    func,
    select,
    table,
)
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from lintel.ai.schemas import Priority
from lintel.core.full_text import create_search_index, map_search_vector
from lintel.core.ownership import OwnedEntity
from lintel.homes.models import HomeEntity

# Referenced by name, because the modules that map these tables depend on this one.
EXPENSES = table("expenses", column("project_id"), column("amount"))
FINDINGS = table("findings", column("project_id"), column("id"))
CONVERSATIONS = table("idea_conversations", column("project_id"), column("id"))


class ProjectStatus(StrEnum):
    IDEAS = auto()
    PLANNED = auto()
    IN_PROGRESS = auto()
    COMPLETE = auto()
    HIDDEN = auto()

    @property
    def label(self) -> str:
        return self.replace("_", " ").title()


class HistoryEventKind(StrEnum):
    CREATED = auto()
    STATUS_CHANGED = auto()
    EXPENSE_ADDED = auto()
    DOCUMENT_ADDED = auto()
    EDITED = auto()


class Project(HomeEntity):
    __tablename__ = "projects"
    __table_args__ = (
        CheckConstraint("est_low >= 0 AND est_high >= 0 AND est_low <= est_high", name="range"),
        create_search_index("projects"),
    )

    title: Mapped[str]
    category: Mapped[str | None]
    status: Mapped[ProjectStatus]
    priority: Mapped[Priority]
    est_low: Mapped[int | None]
    est_high: Mapped[int | None]
    notes: Mapped[str]
    completed_at: Mapped[date | None]
    search_vector: Mapped[str] = map_search_vector("title", "category", "notes")

    @declared_attr
    @classmethod
    def actual_spend(cls) -> Mapped[int]:
        total = func.coalesce(func.sum(EXPENSES.c.amount), 0)
        query = select(total).where(EXPENSES.c.project_id == cls.id)
        return column_property(query.scalar_subquery(), expire_on_flush=False)

    @declared_attr
    @classmethod
    def finding_id(cls) -> Mapped[UUID | None]:
        query = select(FINDINGS.c.id).where(FINDINGS.c.project_id == cls.id)
        return column_property(query.scalar_subquery(), expire_on_flush=False)

    @declared_attr
    @classmethod
    def conversation_id(cls) -> Mapped[UUID | None]:
        query = select(CONVERSATIONS.c.id).where(CONVERSATIONS.c.project_id == cls.id)
        return column_property(query.scalar_subquery(), expire_on_flush=False)


class ProjectEntity(OwnedEntity):
    """A row that belongs to a project and is deleted with it."""

    __abstract__ = True

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), index=True
    )

    @classmethod
    def is_owned_by(cls, user_id: UUID) -> ColumnElement[bool]:
        return cls.project_id.in_(select(Project.id).where(Project.is_owned_by(user_id)))


class HistoryEvent(ProjectEntity):
    __tablename__ = "history_events"

    kind: Mapped[HistoryEventKind]
    from_status: Mapped[ProjectStatus | None]
    to_status: Mapped[ProjectStatus | None]
    summary: Mapped[str]
    at: Mapped[datetime]
    # Orders events with the same `at`, such as those of one request.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
