import asyncio
import socket
from contextlib import AsyncExitStack, asynccontextmanager, nullcontext

import pytest
import uvicorn
from httpx import ASGITransport, AsyncClient

from dev.database import drop_database, prepare_database
from dev.environment import RATE_LIMIT_NAMES, TEST_DATABASE_URL, TEST_REDIS_URL, UNLIMITED_RATE
from lintel.core.context import open_context
from lintel.core.models import Base
from lintel.core.settings import Settings
from lintel.main import create_app
from tests.factories import Factory
from tests.fakes import FakeAiProvider, FakeTaskQueue


@pytest.fixture(scope="session", autouse=True)
def _clear_settings_from_environment():
    """A developer's own settings must not send a test to their database, mail server or model."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        for name in Settings.model_fields:
            monkeypatch.delenv(name.upper(), raising=False)
        yield


@pytest.fixture(scope="session")
async def database_url():
    await drop_database(TEST_DATABASE_URL)
    await prepare_database(TEST_DATABASE_URL)
    return TEST_DATABASE_URL


@pytest.fixture
def settings(database_url, tmp_path):
    """The running app's settings. A test may assign to their fields."""
    return Settings(
        database_url=database_url,
        redis_url=TEST_REDIS_URL,
        storage_directory=tmp_path / "storage",
        jwt_secret="test-secret-with-at-least-32-characters",
        bcrypt_rounds=4,
        **dict.fromkeys(RATE_LIMIT_NAMES, UNLIMITED_RATE),
    )


@pytest.fixture
def ai_provider():
    return FakeAiProvider()


@pytest.fixture
def task_queue():
    return FakeTaskQueue()


@pytest.fixture
async def context(settings, task_queue, ai_provider):
    """Real PostgreSQL, Redis and storage, all empty."""
    async with open_context(settings, task_queue=task_queue, ai_provider=ai_provider) as context:
        await context.redis.flushdb()
        async with context.database.begin() as session:
            for table in Base.metadata.tables.values():
                if not table.foreign_keys:  # The other tables are emptied by cascade.
                    await session.execute(table.delete())
        yield context


@pytest.fixture(scope="session")
def start_app():
    """Building the routes is slow, so one app is started again with each test's context."""
    contexts = []
    app = create_app(lambda: nullcontext(contexts.pop()))

    @asynccontextmanager
    async def start_app(context):
        contexts.append(context)
        async with app.router.lifespan_context(app):
            yield app

    return start_app


@pytest.fixture
async def app(start_app, context):
    async with start_app(context) as app:
        yield app


@pytest.fixture
async def server_address(app):
    """Serves the app on loopback, since ASGITransport neither streams nor speaks WebSocket."""
    config = uvicorn.Config(app, lifespan="off", log_config=None, timeout_graceful_shutdown=5)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve(sockets=[listener]))
        yield f"127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await task


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
async def create_client(app, factory):
    """Returns a function that gives a client signed in as `user`, or an anonymous one."""

    async def create_client(user=None):
        client = AsyncClient(transport=ASGITransport(app), base_url="http://testserver")
        if user:
            client.headers["Authorization"] = f"Bearer {await factory.create_access_token(user)}"
        return await exit_stack.enter_async_context(client)

    async with AsyncExitStack() as exit_stack:
        yield create_client


@pytest.fixture
async def user(factory):
    return await factory.create_user()


@pytest.fixture
async def client(create_client, user):
    return await create_client(user)


@pytest.fixture
async def other_client(create_client, factory):
    return await create_client(await factory.create_user())


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
async def home(factory, user):
    return await factory.create_home(user)


@pytest.fixture
async def project(factory, home):
    return await factory.create_project(home)


@pytest.fixture
async def report(factory, home):
    return await factory.create_report(home)
