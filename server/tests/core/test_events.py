import json
from unittest.mock import AsyncMock

import pytest

from tests.api_requests import post_expense


@pytest.fixture
def list_published_events(context):
    context.redis.publish = AsyncMock()
    return lambda: [json.loads(call.args[1]) for call in context.redis.publish.await_args_list]


async def test_write_publishes_one_event_with_every_changed_resource(
    client, project, list_published_events
):
    await post_expense(client, project, headers={"X-Client-Id": "phone"})

    assert list_published_events() == [
        {"type": "changed", "resources": ["expenses", "history", "projects"], "clientId": "phone"}
    ]


async def test_refused_write_publishes_nothing(client, project, list_published_events):
    await client.patch(f"/projects/{project.id}", json={"estLow": 2, "estHigh": 1})

    assert list_published_events() == []
