from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from dataclasses import dataclass

from redis.asyncio import BlockingConnectionPool, Redis

from lintel.ai.provider import AiProvider
from lintel.core.database import Database
from lintel.core.settings import Settings
from lintel.core.storage import Storage
from lintel.core.task_queue import TaskQueue

REDIS_TIMEOUT_SECONDS = 2


@dataclass(frozen=True)
class Context:
    """The collaborators of one API process or one worker task."""

    settings: Settings
    database: Database
    redis: Redis
    storage: Storage
    task_queue: TaskQueue
    ai_provider: AiProvider


@asynccontextmanager
async def open_context(
    settings: Settings, *, task_queue: TaskQueue, ai_provider: AiProvider
) -> AsyncIterator[Context]:
    """Create the connection pools, which are bound to the running event loop."""
    database = Database(settings.database_url, pool_size=settings.database_pool_size)
    # The default pool raises when all its connections are in use; this one waits.
    redis_pool = BlockingConnectionPool.from_url(
        settings.redis_url,
        decode_responses=True,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
    redis = Redis.from_pool(redis_pool)
    storage = Storage(settings.storage_directory)
    async with aclosing(database), aclosing(redis):
        yield Context(settings, database, redis, storage, task_queue, ai_provider)
