from datetime import date, datetime
from uuid import UUID

from lintel.ai.schemas import AnalysisProvider
from lintel.core.errors import ErrorCode
from lintel.core.schemas import CalendarDate, EntityRead, Schema
from lintel.reports.models import ReportState
from lintel.sync.schemas import Create, Edit


class ReportCreate(Create):
    home_id: UUID
    document_id: UUID
    inspection_date: CalendarDate


class ReportUpdate(Edit):
    inspection_date: CalendarDate


class ReportRead(EntityRead):
    home_id: UUID
    document_id: UUID
    inspection_date: date
    state: ReportState
    error_code: ErrorCode | None
    error_message: str | None
    finding_count: int
    page_count: int
    parsed_page_count: int
    unreadable_pages: list[int]
    analysis_provider: AnalysisProvider
    created_at: datetime


class RestatedFindingRead(Schema):
    finding_id: UUID
    older_finding_id: UUID
