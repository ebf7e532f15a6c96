import pytest
from pydantic import ValidationError

from dev.environment import TEST_DATABASE_URL, TEST_REDIS_URL
from lintel.main import app


@pytest.fixture(autouse=True)
def _set_addresses(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", TEST_DATABASE_URL)
    monkeypatch.setenv("REDIS_URL", TEST_REDIS_URL)
    monkeypatch.setenv("STORAGE_DIRECTORY", str(tmp_path))


async def start_production_app():
    async with app.router.lifespan_context(app):
        return app.state.context


async def test_api_refuses_to_start_without_secret():
    with pytest.raises(ValidationError, match="jwt_secret"):
        await start_production_app()


async def test_api_refuses_to_start_with_short_secret(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "x" * 31)

    with pytest.raises(ValidationError, match="at least 32"):
        await start_production_app()


async def test_default_provider_is_rule_based(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "x" * 32)

    context = await start_production_app()

    assert context.ai_provider.name == "rule_based"
