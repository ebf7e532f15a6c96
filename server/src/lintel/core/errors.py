from collections.abc import Mapping
from enum import StrEnum, auto
from http import HTTPStatus
from uuid import UUID


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    NOT_FOUND = auto()
    UNAUTHORIZED = auto()
    EDIT_CONFLICT = auto()
    REQUEST_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    STORAGE_FULL = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()
    INVALID_RANGE = auto()

    INVALID_CREDENTIALS = auto()
    EMAIL_TAKEN = auto()
    WRONG_PASSWORD = auto()
    INVALID_RESET_CODE = auto()
    OPENID_FAILED = auto()
    OPENID_EMAIL_TAKEN = auto()

    FILE_EMPTY = auto()
    FILE_UNSUPPORTED = auto()
    FILE_NOT_PDF = auto()
    FILE_DAMAGED = auto()
    FILE_ENCRYPTED = auto()
    PDF_TOO_LARGE = auto()
    PDF_TOO_MANY_PAGES = auto()
    IMAGE_TOO_LARGE = auto()
    IMAGE_TOO_MANY_PIXELS = auto()
    SCAN_TOO_LARGE = auto()
    SCAN_TOO_MANY_PAGES = auto()

    ANALYSIS_FAILED = auto()
    AI_UNAVAILABLE = auto()
    PURCHASE_PRICE_REQUIRED = auto()


DEFAULT_STATUS = HTTPStatus.UNPROCESSABLE_ENTITY
STATUS_BY_CODE = {
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_CREDENTIALS: HTTPStatus.UNAUTHORIZED,
    ErrorCode.OPENID_FAILED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.WRONG_PASSWORD: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.EDIT_CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.EMAIL_TAKEN: HTTPStatus.CONFLICT,
    ErrorCode.OPENID_EMAIL_TAKEN: HTTPStatus.CONFLICT,
    ErrorCode.REQUEST_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.PDF_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.PDF_TOO_MANY_PAGES: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.IMAGE_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.IMAGE_TOO_MANY_PIXELS: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.SCAN_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.SCAN_TOO_MANY_PAGES: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.AI_UNAVAILABLE: HTTPStatus.BAD_GATEWAY,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.STORAGE_FULL: HTTPStatus.INSUFFICIENT_STORAGE,
}


class ApiError(Exception):
    """An expected failure. `detail` is technical; the app turns `code` into the user's words."""

    def __init__(
        self, code: ErrorCode, detail: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.headers = headers
        self.status = STATUS_BY_CODE.get(code, DEFAULT_STATUS)


class NotFoundError(ApiError):
    def __init__(self, model: type, row_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{model.__name__} with id={row_id} does not exist")
