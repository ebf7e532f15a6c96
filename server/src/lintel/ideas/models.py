from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lintel.ai.schemas import AnalysisProvider
from lintel.homes.models import HomeEntity


class IdeaConversation(HomeEntity):
    __tablename__ = "idea_conversations"

    project_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), unique=True
    )
    # MessageRead objects, oldest first.
    messages: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    analysis_provider: Mapped[AnalysisProvider]

    # The rest of the latest IdeaReply, whose text is the last message.
    title: Mapped[str | None]
    proposal: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    suggested_replies: Mapped[list[str]] = mapped_column(JSONB, default=list)
