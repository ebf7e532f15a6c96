from datetime import date, datetime
from uuid import UUID

from pydantic import MISSING

from lintel.ai.schemas import Priority
from lintel.core.schemas import CalendarDate, EntityRead, LongText, Money, ShortText, Title
from lintel.projects.models import HistoryEventKind, ProjectStatus
from lintel.sync.schemas import Create, Edit


class ProjectCreate(Create):
    home_id: UUID
    title: Title
    category: ShortText | None = None
    status: ProjectStatus = ProjectStatus.PLANNED
    priority: Priority = Priority.MODERATE
    est_low: Money | None = None
    est_high: Money | None = None
    notes: LongText = ""
    completed_at: CalendarDate | None = None


class ProjectUpdate(Edit):
    title: Title | MISSING = MISSING
    category: ShortText | MISSING | None = MISSING
    status: ProjectStatus | MISSING = MISSING
    priority: Priority | MISSING = MISSING
    est_low: Money | MISSING | None = MISSING
    est_high: Money | MISSING | None = MISSING
    notes: LongText | MISSING = MISSING
    completed_at: CalendarDate | MISSING | None = MISSING


class ProjectRead(EntityRead):
    home_id: UUID
    title: str
    category: str | None
    status: ProjectStatus
    priority: Priority
    est_low: int | None
    est_high: int | None
    actual_spend: int
    notes: str
    finding_id: UUID | None
    conversation_id: UUID | None
    completed_at: date | None
    created_at: datetime


class HistoryEventRead(EntityRead):
    project_id: UUID
    kind: HistoryEventKind
    from_status: ProjectStatus | None
    to_status: ProjectStatus | None
    summary: str
    at: datetime
