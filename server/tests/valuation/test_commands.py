import asyncio

import pytest
from typer.testing import CliRunner

from lintel import cli
from lintel.ai.rule_based.provider import RuleBasedProvider
from tests.valuation.requests import create_estimate

FILE_TEXT = """\
hpi_type,hpi_flavor,frequency,level,place_id,yr,period,index_nsa
traditional,all-transactions,quarterly,State,TX,2019,2,200
traditional,all-transactions,quarterly,State,TX,2026,2,300
"""


@pytest.fixture
def ai_provider():
    return RuleBasedProvider()


@pytest.fixture
def import_index(context, tmp_path):
    async def import_index(text):
        path = tmp_path / "hpi_master.csv"
        path.write_text(text)
        arguments = ["import-price-index", str(path)]
        environment = {"DATABASE_URL": context.settings.database_url}
        # The command runs its own event loop.
        return await asyncio.to_thread(CliRunner().invoke, cli.app, arguments, env=environment)

    return import_index


async def get_market_factor(client, home):
    basis = (await create_estimate(client, home))["basis"]
    return basis["marketFactor"], basis["marketSource"]


async def test_estimate_uses_the_imported_index(client, home, import_index):
    await import_index(FILE_TEXT)

    assert await get_market_factor(client, home) == (1.5, "state_index")


async def test_import_replaces_the_stored_index(client, home, import_index):
    await import_index(FILE_TEXT)

    await import_index(FILE_TEXT.replace("300", "320"))

    assert await get_market_factor(client, home) == (1.6, "state_index")


async def test_invalid_file_leaves_the_stored_index(client, home, import_index):
    await import_index(FILE_TEXT)

    await import_index(FILE_TEXT.replace("300", "n/a"))

    assert await get_market_factor(client, home) == (1.5, "state_index")


async def test_invalid_file_fails_with_its_cause(import_index):
    result = await import_index(FILE_TEXT.replace("300", "n/a"))

    assert result.exit_code == 1
    assert "Line 3: index_nsa='n/a'" in result.stderr
