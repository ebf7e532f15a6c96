from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from redis.asyncio import Redis
from redis.asyncio.client import PubSub

from lintel.core.context import REDIS_TIMEOUT_SECONDS
from lintel.core.settings import Settings


@asynccontextmanager
async def open_subscription(channel: str, *, settings: Settings) -> AsyncIterator[PubSub]:
    """Subscribe on a dedicated connection, so that idle clients cannot exhaust the shared pool."""
    redis = Redis.from_url(
        settings.redis_url, decode_responses=True, socket_connect_timeout=REDIS_TIMEOUT_SECONDS
    )
    async with redis, redis.pubsub() as subscription:
        await subscription.subscribe(channel)
        # Redis confirms the subscription. Every message published after that is delivered.
        await subscription.get_message(timeout=None)
        yield subscription
