from unittest.mock import AsyncMock

import pytest

from lintel.core.database import build_driver_url


@pytest.mark.parametrize(
    ("database_url", "expected"),
    [
        ("postgresql://db/lintel", "postgresql+asyncpg://db/lintel"),
        ("postgres://db/lintel?sslmode=require", "postgresql+asyncpg://db/lintel?ssl=require"),
    ],
)
def test_standard_url_is_converted_for_asyncpg(database_url, expected):
    assert str(build_driver_url(database_url)) == expected


async def test_rollback_skips_after_commit_actions(context):
    action = AsyncMock()

    async def fail_transaction():
        async with context.database.begin() as session:
            session.after_commit(action)
            raise ZeroDivisionError

    with pytest.raises(ZeroDivisionError):
        await fail_transaction()

    action.assert_not_awaited()


async def test_failed_after_commit_action_does_not_stop_next_one(context):
    next_action = AsyncMock()

    async with context.database.begin() as session:
        session.after_commit(AsyncMock(side_effect=ConnectionError))
        session.after_commit(next_action)

    next_action.assert_awaited_once()
