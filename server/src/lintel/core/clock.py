from datetime import UTC, datetime


def get_current_time() -> datetime:
    return truncate_to_milliseconds(datetime.now(UTC))


def truncate_to_milliseconds(time: datetime) -> datetime:
    """Return `time` in UTC, at a precision that a JavaScript client can send back exactly."""
    return time.astimezone(UTC).replace(microsecond=time.microsecond // 1000 * 1000)
