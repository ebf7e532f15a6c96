from lintel.core.errors import ApiError, ErrorCode


def validate_cost_range(low: int | None, high: int | None) -> None:
    if low is not None and high is not None and low > high:
        raise ApiError(ErrorCode.INVALID_RANGE, f"low={low} is greater than high={high}")
