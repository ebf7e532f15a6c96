import logging
import math
import time
from typing import Any

from limits import parse_many
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis import RedisError

from lintel.core.context import Context
from lintel.core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


async def enforce_rate_limit(context: Context, limits: str, *, scope: str, key: str) -> None:
    """Count one request by `key` against `limits`, such as "10/minute;100/hour".

    Requests are allowed while Redis is unavailable, so that an outage locks nobody out.
    """
    limiter = _create_limiter(context)
    try:
        for limit in parse_many(limits):
            if not await limiter.hit(limit, scope, key):
                window = await limiter.get_window_stats(limit, scope, key)
                retry_after_seconds = max(1, math.ceil(window.reset_time - time.time()))
                raise ApiError(
                    ErrorCode.RATE_LIMITED,
                    f"{scope} requests are limited to {limit}",
                    {"Retry-After": str(retry_after_seconds)},
                )
    except RedisError as error:
        logger.warning("Rate limit for scope=%s is not enforced: %s", scope, error)


def _create_limiter(context: Context) -> FixedWindowRateLimiter:
    # RedisStorage documents this option, but its annotations allow only scalar options.
    options: dict[str, Any] = {"connection_pool": context.redis.connection_pool}
    storage = RedisStorage("async+redis://", implementation="redispy", **options)
    return FixedWindowRateLimiter(storage)
