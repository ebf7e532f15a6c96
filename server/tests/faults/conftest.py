"""Replaces the in-process app with real API, worker and beat processes on private servers."""

from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from benchmarks.harness import open_account
from dev.database import prepare_database
from dev.environment import build_environment
from dev.stack import Stack, find_free_port
from lintel.homes.schemas import HomeRead
from tests.faults.servers import PostgresServer, RedisServer


@pytest.fixture
def postgres():
    # Not under `tmp_path`, which only the current user may enter.
    with TemporaryDirectory() as directory:
        server = PostgresServer(directory)
        server.start()
        yield server
        server.kill()


@pytest.fixture
def redis():
    server = RedisServer()
    server.start()
    yield server
    server.kill()


@pytest.fixture
def data_directory(tmp_path):
    return tmp_path


@pytest.fixture
async def environment(postgres, redis, data_directory):
    database_url = postgres.get_url("lintel")
    await prepare_database(database_url)
    return build_environment(
        database_url=database_url, redis_url=redis.url, data_directory=data_directory
    )


@pytest.fixture
def stack(environment):
    with Stack(environment, port=find_free_port()) as stack:
        stack.wait_until_healthy()
        yield stack


@pytest.fixture
async def client(stack):
    async with open_account(stack) as account:
        yield account.client


@pytest.fixture
async def home(client):
    response = await client.post("/homes", json={"nickname": "Main house"})
    return HomeRead.model_validate(response.json())


@pytest.fixture
def count_stored_files(environment):
    return lambda: len(list(Path(environment["STORAGE_DIRECTORY"]).iterdir()))
