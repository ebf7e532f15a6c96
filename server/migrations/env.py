import asyncio
from contextlib import aclosing
from importlib import import_module
from logging.config import fileConfig
from pathlib import Path
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection

import lintel
from lintel.core.database import Database
from lintel.core.models import Base
from lintel.core.settings import DatabaseSettings
from lintel.reports.models import EvidenceRegionJson


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Write a custom column type as its database type, so that no migration imports `lintel`."""
    if isinstance(item, EvidenceRegionJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    database = Database(database_url, pool_size=1)
    async with aclosing(database), database.engine.connect() as connection:
        await connection.run_sync(run_migrations)


# A model joins `Base.metadata` when its module is imported.
for path in Path(lintel.__file__).parent.glob("*/models.py"):
    import_module(f"lintel.{path.parent.name}.models")

if context.config.config_file_name:
    fileConfig(context.config.config_file_name)
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
asyncio.run(migrate_database(database_url))
