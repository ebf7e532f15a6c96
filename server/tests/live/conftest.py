import asyncio
import socket

import pytest
import uvicorn
from tenacity import retry, stop_after_delay, wait_fixed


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
def assert_unsubscribed(context):
    @retry(stop=stop_after_delay(5), wait=wait_fixed(0.01), reraise=True)
    async def assert_unsubscribed(channel):
        assert await context.redis.pubsub_numsub(channel) == [(channel, 0)]

    return assert_unsubscribed
