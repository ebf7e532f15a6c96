from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from lintel.core.clock import get_current_time
from lintel.core.full_text import create_search_index, map_search_vector
from lintel.core.models import Base
from lintel.homes.models import HomeEntity


class DocumentType(StrEnum):
    INSPECTION = auto()
    QUOTE = auto()
    RECEIPT = auto()
    WARRANTY = auto()
    PERMIT = auto()
    MANUAL = auto()
    PHOTO = auto()
    OTHER = auto()


class Document(HomeEntity):
    __tablename__ = "documents"
    __table_args__ = (
        Index("ix_documents_home_id_uploaded_at", "home_id", "uploaded_at"),
        create_search_index("documents"),
    )

    project_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("projects.id", ondelete="SET NULL"), index=True
    )
    type: Mapped[DocumentType]
    name: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    page_count: Mapped[int | None]
    storage_key: Mapped[str] = mapped_column(unique=True)
    # SHA-256 of the uploaded bytes, by which a second import of the same file is recognized.
    content_hash: Mapped[str]
    uploaded_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Bounds how often a file that crashes text extraction is queued again.
    index_attempt_count: Mapped[int] = mapped_column(default=0)
    search_vector: Mapped[str] = map_search_vector("name")


class DocumentPage(Base):
    """The text of one page, kept for search."""

    __tablename__ = "document_pages"
    __table_args__ = (create_search_index("document_pages"),)

    document_id: Mapped[UUID] = mapped_column(
        ForeignKey("documents.id", ondelete="CASCADE"), primary_key=True
    )
    number: Mapped[int] = mapped_column(primary_key=True)
    text: Mapped[str]
    search_vector: Mapped[str] = map_search_vector("text")
