from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import MISSING, Field

from lintel.core.schemas import EntityRead, ShortText
from lintel.documents.models import DocumentType
from lintel.sync.schemas import Create, Edit

DocumentName = Annotated[ShortText, Field(min_length=1)]


class DocumentCreate(Create):
    home_id: UUID
    project_id: UUID | None = None
    type: DocumentType
    name: DocumentName | None = None
    file: list[UploadFile] = Field(
        min_length=1, exclude=True, description="One PDF or image, or the pages of a scan"
    )


class DocumentUpdate(Edit):
    project_id: UUID | MISSING | None = MISSING
    type: DocumentType | MISSING = MISSING
    name: DocumentName | MISSING = MISSING


class DocumentRead(EntityRead):
    home_id: UUID
    project_id: UUID | None
    type: DocumentType
    name: str
    mime_type: str
    size_bytes: int
    page_count: int | None
    uploaded_at: datetime
