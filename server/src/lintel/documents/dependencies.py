from typing import Annotated
from uuid import UUID

from fastapi import Depends

from lintel.auth.dependencies import CurrentUser
from lintel.core.dependencies import Session
from lintel.core.ownership import get_owned
from lintel.documents.models import Document
from lintel.documents.schemas import DocumentRead
from lintel.sync.dependencies import IdempotentWrite
from lintel.sync.write import Write


async def get_owned_document(document_id: UUID, user: CurrentUser, session: Session) -> Document:
    return await get_owned(session, Document, document_id, user_id=user.id)


OwnedDocument = Annotated[Document, Depends(get_owned_document)]
DocumentWrite = Annotated[Write, Depends(IdempotentWrite(Document, DocumentRead), scope="function")]
