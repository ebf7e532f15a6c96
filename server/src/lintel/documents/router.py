from http import HTTPStatus

import aiofiles.os
from fastapi import APIRouter, Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import StreamingResponse

from lintel.auth.dependencies import CurrentUser
from lintel.auth.rate_limits import limit_uploads
from lintel.core.dependencies import AppContext, Session
from lintel.core.responses import JpegResponse
from lintel.documents import service
from lintel.documents.dependencies import DocumentWrite, OwnedDocument
from lintel.documents.models import Document
from lintel.documents.schemas import DocumentRead, DocumentUpdate
from lintel.documents.uploads import (
    MAX_UPLOAD_BYTES,
    UploadedFile,
    UploadForm,
    describe_upload_body,
)
from lintel.extraction.images import PreviewSize, render_preview
from lintel.homes.dependencies import HomeIdFilter
from lintel.projects.dependencies import ProjectIdFilter

router = APIRouter(prefix="/documents", tags=["documents"])


@router.get("")
async def list_documents(
    user: CurrentUser, session: Session, home_id: HomeIdFilter, project_id: ProjectIdFilter
) -> list[DocumentRead]:
    return await service.list_documents(
        session, user_id=user.id, home_id=home_id, project_id=project_id
    )


@router.post(
    "",
    response_model=DocumentRead,
    status_code=HTTPStatus.CREATED,
    dependencies=[Depends(limit_uploads)],
    max_body_size=MAX_UPLOAD_BYTES,
    openapi_extra=describe_upload_body(),
)
async def create_document(
    body: UploadForm, file: UploadedFile, write: DocumentWrite, context: AppContext
) -> Document:
    # `write` comes after `file`, so that a slow upload holds no lock or database connection.
    return await service.create_document(write, body, file, context=context)


@router.get("/{document_id}", response_model=DocumentRead)
async def get_document(document: OwnedDocument) -> Document:
    return document


@router.patch("/{document_id}", response_model=DocumentRead)
async def update_document(
    write: DocumentWrite, document: OwnedDocument, body: DocumentUpdate
) -> Document:
    await service.update_document(write, document, body)
    return document


@router.delete("/{document_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_document(
    write: DocumentWrite, document: OwnedDocument, context: AppContext
) -> None:
    await service.delete_document(write, document, storage=context.storage)


@router.get("/{document_id}/file", response_class=StreamingResponse)
async def download_document(document: OwnedDocument, context: AppContext) -> StreamingResponse:
    # Raises if the file is missing, while an error status can still be sent.
    size_bytes = await aiofiles.os.path.getsize(context.storage.get_path(document.storage_key))
    return StreamingResponse(
        context.storage.read_chunks(document.storage_key),
        media_type=document.mime_type,
        headers={"Content-Length": str(size_bytes), "X-Content-Type-Options": "nosniff"},
    )


@router.get("/{document_id}/preview", response_class=JpegResponse)
async def get_document_preview(
    document: OwnedDocument,
    session: Session,
    context: AppContext,
    size: PreviewSize = PreviewSize.THUMBNAIL,
) -> JpegResponse:
    """Return an upright JPEG of an image, or of the first page of a PDF."""
    await session.close()  # Rendering needs no database connection.
    path = context.storage.get_path(document.storage_key)
    return JpegResponse(await run_in_threadpool(render_preview, path, size))
