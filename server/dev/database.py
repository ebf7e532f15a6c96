"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from lintel.core.database import CONNECT_TIMEOUT_SECONDS, build_driver_url

SERVER_DIRECTORY = Path(__file__).parent.parent


async def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it to the latest revision."""
    async with _connect_to_server(database_url) as connection:
        query = text("SELECT true FROM pg_database WHERE datname = :name")
        if not await connection.scalar(query, {"name": make_url(database_url).database}):
            await connection.execute(
                text(f"CREATE DATABASE {_quote_name(connection, database_url)}")
            )
    # Alembic's env.py starts an event loop of its own.
    await asyncio.to_thread(command.upgrade, create_alembic_config(database_url), "head")


async def drop_database(database_url: str) -> None:
    async with _connect_to_server(database_url) as connection:
        name = _quote_name(connection, database_url)
        await connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


def add_database_suffix(database_url: str, suffix: str) -> str:
    """Return the URL of a sibling database on the same server."""
    url = make_url(database_url)
    return url.set(database=f"{url.database}{suffix}").render_as_string(hide_password=False)


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


@asynccontextmanager
async def _connect_to_server(database_url: str) -> AsyncIterator[AsyncConnection]:
    engine = create_async_engine(
        build_driver_url(database_url).set(database="postgres"),
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"timeout": CONNECT_TIMEOUT_SECONDS},
    )
    async with engine.connect() as connection:
        yield connection


def _quote_name(connection: AsyncConnection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(make_url(database_url).database or "")
