import asyncio
import json
from contextlib import AsyncExitStack

import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosedError

from lintel.auth.sessions import end_all_sessions
from lintel.core.events import get_user_channel
from lintel.live import changes

TIMEOUT_SECONDS = 10


@pytest.fixture
async def open_socket(server_address):
    async def open_socket():
        return await exit_stack.enter_async_context(
            connect(f"ws://{server_address}/events", proxy=None)
        )

    async with AsyncExitStack() as exit_stack:
        yield open_socket


@pytest.fixture
def open_user_socket(open_socket, factory, user):
    async def open_user_socket():
        websocket = await open_socket()
        await websocket.send(json.dumps({"accessToken": await factory.create_access_token(user)}))
        return websocket

    return open_user_socket


@pytest.fixture
async def ready_socket(open_user_socket):
    websocket = await open_user_socket()
    assert await receive_event(websocket) == {"type": "ready"}
    return websocket


async def receive_event(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


async def receive_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code


async def create_home(client, *, client_id):
    await client.post("/homes", json={"nickname": "Cabin"}, headers={"X-Client-Id": client_id})


async def test_write_is_announced_with_its_client_id(ready_socket, client):
    await create_home(client, client_id="phone")

    event = await receive_event(ready_socket)

    assert event == {"type": "changed", "resources": ["homes"], "clientId": "phone"}


async def test_write_of_another_user_is_not_announced(ready_socket, client, other_client):
    await create_home(other_client, client_id="other-user")
    await create_home(client, client_id="same-user")

    assert (await receive_event(ready_socket))["clientId"] == "same-user"


@pytest.mark.parametrize("message", ['{"accessToken": "invalid"}', "{}", "not JSON", b"\xff"])
async def test_invalid_first_message_closes_socket(open_socket, message):
    websocket = await open_socket()

    await websocket.send(message)

    assert await receive_close_code(websocket) == 4401


async def test_revoked_token_closes_socket(open_socket, factory, user, client):
    access_token = await factory.create_access_token(user)
    await client.delete("/account")
    websocket = await open_socket()

    await websocket.send(json.dumps({"accessToken": access_token}))

    assert await receive_close_code(websocket) == 4401


async def test_socket_of_revoked_session_gets_no_more_events(
    ready_socket, create_client, user, context
):
    async with context.database.begin() as session:
        await end_all_sessions(session, user_id=user.id)

    await create_home(await create_client(user), client_id="new-session")

    with pytest.raises(ConnectionClosedError, match="4401"):
        await receive_event(ready_socket)


async def test_socket_without_first_message_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(changes, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert await receive_close_code(await open_socket()) == 4401


async def test_socket_closes_when_its_token_expires(open_user_socket, settings):
    settings.access_token_lifetime_seconds = 2

    websocket = await open_user_socket()

    assert await receive_event(websocket) == {"type": "ready"}
    assert await receive_close_code(websocket) == 4401


async def test_redis_outage_closes_socket_with_retry_code(
    open_user_socket, settings, unused_tcp_port
):
    settings.redis_url = f"redis://127.0.0.1:{unused_tcp_port}"

    assert await receive_close_code(await open_user_socket()) == 1013


async def test_rate_limit_closes_socket_with_retry_code(open_user_socket, settings):
    settings.rate_limit_live_updates = "1/minute"
    await receive_event(await open_user_socket())

    assert await receive_close_code(await open_user_socket()) == 1013


@pytest.mark.usefixtures("ready_socket")
async def test_idle_socket_holds_no_database_connection(context):
    assert context.database.engine.pool.checkedout() == 0


async def test_disconnect_releases_subscription(ready_socket, user, assert_unsubscribed):
    await ready_socket.close()

    await assert_unsubscribed(get_user_channel(user.id))
