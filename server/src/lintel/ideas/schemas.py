from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, NonNegativeInt

from lintel.ai.schemas import AnalysisProvider, Proposal
from lintel.core.schemas import EntityRead, Schema, Text
from lintel.sync.schemas import Create

MAX_MESSAGE_LENGTH = 2000


class ConversationCreate(Create):
    home_id: UUID


class MessageCreate(Schema):
    text: Annotated[Text, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)]


class IdeaProjectCreate(Schema):
    approach_index: NonNegativeInt | None = Field(
        default=None, description="Null saves the proposal's whole range, if there is a proposal"
    )


class MessageRead(Schema):
    role: Literal["user", "assistant"]
    text: str
    at: datetime


class ReplyRead(Schema):
    reply: str
    proposal: Proposal | None
    suggested_replies: list[str]


class ConversationRead(EntityRead):
    home_id: UUID
    project_id: UUID | None
    title: str | None
    messages: list[MessageRead]
    proposal: Proposal | None
    suggested_replies: list[str]
    analysis_provider: AnalysisProvider
