import threading

import pytest

from lintel.ai.chat_model.client import ChatClient
from lintel.ai.chat_model.provider import ChatModelProvider
from tests.ai.chat_model.model_server import ModelServer


@pytest.fixture
def server():
    with ModelServer() as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.is_stopping.set()
        server.shutdown()


@pytest.fixture
def create_provider(server):
    def create_provider(api_key=None, timeout_seconds=10):
        client = ChatClient(
            base_url=server.base_url,
            model="test-model",
            api_key=api_key,
            timeout_seconds=timeout_seconds,
        )
        return ChatModelProvider(client)

    return create_provider


@pytest.fixture
def ai_provider(create_provider):
    return create_provider()
