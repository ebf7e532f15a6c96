"""The multipart body of `POST /documents`.

FastAPI reads a declared form before any dependency runs. Reading it in a dependency instead puts
authentication and the rate limit first, and the database transaction after the last byte.
"""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import FormData
from starlette.exceptions import HTTPException

from lintel.core.dependencies import AppContext
from lintel.core.errors import ApiError, ErrorCode
from lintel.documents.files import StoredFile, store_file
from lintel.documents.models import DocumentType
from lintel.documents.schemas import DocumentCreate
from lintel.extraction.files import MEGABYTE
from lintel.extraction.scans import MAX_SCAN_BYTES, MAX_SCAN_PAGE_COUNT
from lintel.sync.dependencies import RepeatedRequestError

# The largest upload, with room for the multipart headers and the text fields.
MAX_UPLOAD_BYTES = MAX_SCAN_BYTES + MEGABYTE
MAX_FIELD_COUNT = 16


def describe_upload_body() -> dict[str, object]:
    """Return the OpenAPI description that FastAPI would generate for a declared form."""
    schema = DocumentCreate.model_json_schema(ref_template="#/components/schemas/{model}")
    del schema["$defs"]
    content = {"multipart/form-data": {"schema": schema}}
    return {"requestBody": {"required": True, "content": content}}


async def read_upload_form(request: Request) -> AsyncIterator[DocumentCreate]:
    try:
        # A small part stays in memory, so the count of parts is bounded while they arrive.
        async with request.form(max_files=MAX_SCAN_PAGE_COUNT, max_fields=MAX_FIELD_COUNT) as form:
            yield _validate_form(form)
    except HTTPException as error:
        if error.detail.startswith("Too many files"):
            raise ApiError(ErrorCode.SCAN_TOO_MANY_PAGES, error.detail) from error
        raise


def _validate_form(form: FormData) -> DocumentCreate:
    # An empty field counts as absent, as it does in a form that FastAPI reads.
    fields = {name: value for name, value in form.items() if value != ""}
    try:
        return DocumentCreate.model_validate({**fields, "file": form.getlist("file")})
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error


UploadForm = Annotated[DocumentCreate, Depends(read_upload_form, scope="function")]


async def store_upload(body: UploadForm, context: AppContext) -> AsyncIterator[StoredFile]:
    is_report = body.type is DocumentType.INSPECTION
    file = await store_file(context.storage, body.file, is_report=is_report)
    try:
        yield file
    except (ApiError, RepeatedRequestError, RequestValidationError):
        # After any other error the commit may have succeeded, so `delete_orphan_files` decides.
        await context.storage.delete_files([file.storage_key])
        raise


UploadedFile = Annotated[StoredFile, Depends(store_upload, scope="function")]
