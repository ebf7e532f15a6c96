"""Gives every failed request the same body: `{code, detail}`."""

import errno
import logging
from collections.abc import Callable, Coroutine, Mapping
from http import HTTPStatus
from typing import Any

from asyncpg import PostgresError
from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.requests import ClientDisconnect
from starlette.types import Scope

from lintel.ai.provider import AiProviderError
from lintel.core.errors import ApiError, ErrorCode
from lintel.core.schemas import ErrorResponse

CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHORIZED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
}
INFRASTRUCTURE_ERRORS = (
    OSError,
    PostgresError,
    RedisError,
    BrokerError,
    sqlalchemy_errors.DBAPIError,
    sqlalchemy_errors.TimeoutError,
)

logger = logging.getLogger(__name__)

ErrorHandler = Callable[[Request, Any], Coroutine[Any, Any, Response]]


def build_error_response(
    status: int, code: ErrorCode, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, detail=detail).model_dump(), status, headers)


def build_body_limit_response(scope: Scope) -> JSONResponse:
    detail = f"Request body is over the limit of {scope[MAX_BODY_SIZE_SCOPE_KEY]} bytes"
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    return build_error_response(status, ErrorCode.REQUEST_TOO_LARGE, detail)


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error.status, error.code, error.detail, error.headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    detail = "; ".join(
        f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}" for issue in error.errors()
    )
    return await handle_api_error(request, ApiError(ErrorCode.INVALID_REQUEST, detail))


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return build_body_limit_response(request.scope)
    code = CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    return build_error_response(error.status_code, code, error.detail, error.headers)


async def handle_ai_error(request: Request, error: AiProviderError) -> JSONResponse:
    return await handle_api_error(request, ApiError(ErrorCode.AI_UNAVAILABLE, str(error)))


async def handle_client_disconnect(request: Request, error: ClientDisconnect) -> JSONResponse:
    cause = ApiError(ErrorCode.INVALID_REQUEST, "Connection closed before the end of the body")
    return await handle_api_error(request, cause)


async def handle_infrastructure_error(request: Request, error: Exception) -> JSONResponse:
    logger.error("Request to %s failed", request.url.path, exc_info=error)
    if isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT):
        cause = ApiError(ErrorCode.STORAGE_FULL, "No space is left on the server's disk")
    else:
        cause = ApiError(ErrorCode.SERVICE_UNAVAILABLE, "PostgreSQL, Redis or storage failed")
    return await handle_api_error(request, cause)


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    return await handle_api_error(request, ApiError(ErrorCode.INTERNAL_ERROR, "Unexpected error"))


ERROR_HANDLERS: dict[int | type[Exception], ErrorHandler] = {
    ApiError: handle_api_error,
    RequestValidationError: handle_validation_error,
    HTTPException: handle_http_error,
    AiProviderError: handle_ai_error,
    ClientDisconnect: handle_client_disconnect,
    **dict.fromkeys(INFRASTRUCTURE_ERRORS, handle_infrastructure_error),
    Exception: handle_unexpected_error,
}
