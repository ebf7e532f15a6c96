from datetime import date, datetime
from typing import Annotated

from pydantic import MISSING, Field

from lintel.core.schemas import CalendarDate, EntityRead, PositiveMoney, ShortText, Text
from lintel.sync.schemas import Create, Edit

Nickname = Annotated[Text, Field(min_length=1, max_length=60)]
YearBuilt = Annotated[int, Field(ge=1500, le=2100)]
SquareFeet = Annotated[int, Field(ge=1, le=1_000_000)]


class HomeCreate(Create):
    nickname: Nickname
    address_text: ShortText | None = None
    year_built: YearBuilt | None = None
    sqft: SquareFeet | None = None
    purchase_price: PositiveMoney | None = None
    purchase_date: CalendarDate | None = None


class HomeUpdate(Edit):
    nickname: Nickname | MISSING = MISSING
    address_text: ShortText | MISSING | None = MISSING
    year_built: YearBuilt | MISSING | None = MISSING
    sqft: SquareFeet | MISSING | None = MISSING
    purchase_price: PositiveMoney | MISSING | None = MISSING
    purchase_date: CalendarDate | MISSING | None = MISSING


class HomeRead(EntityRead):
    nickname: str
    address_text: str | None
    year_built: int | None
    sqft: int | None
    purchase_price: int | None
    purchase_date: date | None
    created_at: datetime
