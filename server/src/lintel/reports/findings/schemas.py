from uuid import UUID

from pydantic import MISSING, Field

from lintel.ai.schemas import Priority, Trade
from lintel.core.schemas import EntityRead, LongText, Money, ShortText, Title
from lintel.sync.schemas import Create, Edit


class FindingCreate(Create):
    home_id: UUID
    report_id: UUID
    title: Title
    explanation: LongText = ""
    priority: Priority
    trade: Trade
    location: ShortText | None = None
    cost_low: Money
    cost_high: Money


class FindingUpdate(Edit):
    title: Title | MISSING = MISSING
    explanation: LongText | MISSING = MISSING
    priority: Priority | MISSING = MISSING
    trade: Trade | MISSING = MISSING
    location: ShortText | MISSING | None = MISSING
    cost_low: Money | MISSING = MISSING
    cost_high: Money | MISSING = MISSING
    is_dismissed: bool | MISSING = MISSING


class FindingProjectCreate(Edit):
    id: UUID | None = Field(default=None, description="The project's id; the finding's if absent")


class FindingRead(EntityRead):
    home_id: UUID
    report_id: UUID
    project_id: UUID | None
    title: str
    explanation: str
    priority: Priority
    trade: Trade
    location: str | None
    cost_low: int
    cost_high: int
    evidence_quote: str
    evidence_page: int | None
    has_evidence_image: bool
    is_dismissed: bool
