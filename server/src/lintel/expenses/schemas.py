import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from lintel.core.schemas import CalendarDate, EntityRead, PositiveMoney, ShortText, Text
from lintel.sync.schemas import Create, Edit

Description = Annotated[Text, Field(max_length=1000)]


class ExpenseCreate(Create):
    project_id: UUID
    amount: PositiveMoney
    date: CalendarDate
    vendor: ShortText | None = None
    description: Description | None = None
    document_id: UUID | None = None


class ExpenseUpdate(Edit):
    amount: PositiveMoney | MISSING = MISSING
    date: CalendarDate | MISSING = MISSING
    vendor: ShortText | MISSING | None = MISSING
    description: Description | MISSING | None = MISSING
    document_id: UUID | MISSING | None = MISSING


class ExpenseRead(EntityRead):
    project_id: UUID
    amount: int
    date: datetime.date
    vendor: str | None
    description: str | None
    document_id: UUID | None
