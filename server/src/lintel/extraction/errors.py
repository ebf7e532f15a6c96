from enum import StrEnum, auto


class RejectionReason(StrEnum):
    """Why a file was refused. Each value is also an API error code."""

    FILE_EMPTY = auto()
    FILE_UNSUPPORTED = auto()
    FILE_DAMAGED = auto()
    FILE_ENCRYPTED = auto()
    PDF_TOO_LARGE = auto()
    PDF_TOO_MANY_PAGES = auto()
    IMAGE_TOO_LARGE = auto()
    IMAGE_TOO_MANY_PIXELS = auto()
    SCAN_TOO_LARGE = auto()
    SCAN_TOO_MANY_PAGES = auto()


class FileRejectedError(Exception):
    def __init__(self, reason: RejectionReason, detail: str) -> None:
        super().__init__(detail)
        self.reason = reason


def check_limit(name: str, value: int, limit: int, reason: RejectionReason) -> None:
    if value > limit:
        raise FileRejectedError(reason, f"{name} is {value}, over the limit of {limit}")
