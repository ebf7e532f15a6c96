import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

CONNECT_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)

AfterCommitAction = Callable[[], Awaitable[object]]


class Transaction(AsyncSession):
    """A session that defers effects outside the database until its commit has succeeded."""

    def __init__(self, engine: AsyncEngine) -> None:
        super().__init__(engine, expire_on_commit=False)
        self._actions: list[AfterCommitAction] = []

    def after_commit(self, action: AfterCommitAction) -> None:
        self._actions.append(action)

    async def run_after_commit_actions(self) -> None:
        for action in self._actions:
            try:
                await action()
            except Exception:
                # The write is durable, so it must be acknowledged. Scheduled jobs and polling
                # make up for a lost task, file deletion or event.
                logger.exception("After-commit action failed")


class Database:
    def __init__(self, database_url: str, *, pool_size: int) -> None:
        self.engine = create_async_engine(
            build_driver_url(database_url),
            pool_size=pool_size,
            max_overflow=0,
            pool_pre_ping=True,
            # Keeps addresses and other personal values out of logged errors.
            hide_parameters=True,
            connect_args={"timeout": CONNECT_TIMEOUT_SECONDS},
        )

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[Transaction]:
        """Commit when the block ends, or roll back if it raises. Connects on the first query."""
        async with Transaction(self.engine) as session:
            yield session
            await session.commit()
        await session.run_after_commit_actions()

    async def aclose(self) -> None:
        await self.engine.dispose()


def build_driver_url(database_url: str) -> URL:
    """Convert a standard PostgreSQL URL to SQLAlchemy's URL for asyncpg."""
    url = make_url(database_url)
    # libpq's `sslmode` parameter is named `ssl` in asyncpg.
    query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)
