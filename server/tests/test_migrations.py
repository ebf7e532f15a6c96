import asyncio
import io

from alembic import command

from dev.database import create_alembic_config


async def test_migrations_match_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = io.StringIO()

    await asyncio.to_thread(command.check, config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"
