"""The base class of request and response bodies, and the value types that they share."""

from datetime import UTC, date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from lintel.ai.schemas import MAX_TITLE_LENGTH
from lintel.core.errors import ErrorCode

MAX_DOLLARS = 999_999_999
MAX_SHORT_TEXT_LENGTH = 200
MAX_LONG_TEXT_LENGTH = 10_000

# PostgreSQL cannot store NUL in a text column.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Title = Annotated[Text, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
ShortText = Annotated[Text, Field(max_length=MAX_SHORT_TEXT_LENGTH)]
LongText = Annotated[Text, Field(max_length=MAX_LONG_TEXT_LENGTH)]

Money = Annotated[int, Field(ge=0, le=MAX_DOLLARS, description="Whole US dollars")]
PositiveMoney = Annotated[int, Field(ge=1, le=MAX_DOLLARS, description="Whole US dollars")]

CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2100, 12, 31))]
Timestamp = Annotated[AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC))]


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class EntityRead(Schema):
    id: UUID
    updated_at: datetime


class ErrorResponse(Schema):
    code: ErrorCode
    detail: str
