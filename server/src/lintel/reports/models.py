from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Dialect,
    ForeignKey,
    Integer,
    TypeDecorator,
    exists,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from lintel.ai.schemas import AnalysisProvider, Priority, Trade
from lintel.core.clock import get_current_time
from lintel.core.errors import ErrorCode
from lintel.core.full_text import create_search_index, map_search_vector
from lintel.extraction.models import EvidenceRegion
from lintel.homes.models import HomeEntity
from lintel.projects.models import Project, ProjectStatus

REGION_ADAPTER = TypeAdapter[EvidenceRegion | None](EvidenceRegion | None)


class ReportState(StrEnum):
    # Only the app holds a report in this state, until its upload ends.
    UPLOADING = auto()
    QUEUED = auto()
    PARSING = auto()
    READY = auto()
    FAILED = auto()


class EvidenceRegionJson(TypeDecorator[EvidenceRegion]):
    impl = JSONB(none_as_null=True)
    cache_ok = True

    def process_bind_param(self, value: EvidenceRegion | None, dialect: Dialect) -> object:
        return REGION_ADAPTER.dump_python(value, mode="json")

    def process_result_value(self, value: object, dialect: Dialect) -> EvidenceRegion | None:
        return REGION_ADAPTER.validate_python(value)


class Finding(HomeEntity):
    __tablename__ = "findings"
    __table_args__ = (
        CheckConstraint("cost_low >= 0 AND cost_low <= cost_high", name="range"),
        create_search_index("findings"),
    )

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), index=True
    )
    project_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("projects.id", ondelete="SET NULL"), unique=True
    )
    title: Mapped[str]
    explanation: Mapped[str]
    priority: Mapped[Priority]
    trade: Mapped[Trade]
    location: Mapped[str | None]
    cost_low: Mapped[int]
    cost_high: Mapped[int]
    is_dismissed: Mapped[bool] = mapped_column(default=False)
    evidence_quote: Mapped[str] = mapped_column(default="")
    evidence_page: Mapped[int | None]
    evidence_region: Mapped[EvidenceRegion | None] = mapped_column(
        EvidenceRegionJson, deferred=True
    )
    # The finding's index in the report; null for one that the owner added.
    position: Mapped[int | None]
    search_vector: Mapped[str] = map_search_vector("title", "trade", "location", "evidence_quote")

    @hybrid_property
    def has_evidence_image(self) -> bool:
        return self.evidence_quote != ""

    @classmethod
    def is_open(cls) -> ColumnElement[bool]:
        is_repaired = exists().where(
            Project.id == cls.project_id, Project.status == ProjectStatus.COMPLETE
        )
        return ~cls.is_dismissed & ~is_repaired


class Report(HomeEntity):
    __tablename__ = "reports"

    document_id: Mapped[UUID] = mapped_column(
        ForeignKey("documents.id", ondelete="CASCADE"), unique=True
    )
    inspection_date: Mapped[date]
    state: Mapped[ReportState] = mapped_column(default=ReportState.QUEUED, index=True)
    error_code: Mapped[ErrorCode | None]
    error_message: Mapped[str | None]
    analysis_provider: Mapped[AnalysisProvider]
    page_count: Mapped[int]
    parsed_page_count: Mapped[int] = mapped_column(default=0)
    unreadable_pages: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)

    is_scanned: Mapped[bool] = mapped_column(default=False)
    # The one parse that may still write to this report; null unless the state is `parsing`.
    attempt_id: Mapped[UUID | None]
    # Parses whose worker died, since the import or the last Retry.
    lost_attempt_count: Mapped[int] = mapped_column(default=0)
    # When the report was queued, or its worker last reported that it is running.
    heartbeat_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @declared_attr
    @classmethod
    def finding_count(cls) -> Mapped[int]:
        query = select(func.count()).where(Finding.report_id == cls.id).correlate_except(Finding)
        return column_property(query.scalar_subquery(), expire_on_flush=False)
