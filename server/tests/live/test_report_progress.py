import json
from contextlib import asynccontextmanager

import pytest
from httpx import AsyncClient

from lintel.auth.sessions import end_all_sessions
from lintel.core.events import get_report_channel
from lintel.live import report_progress


@pytest.fixture
async def queued_report(factory, home):
    return await factory.create_report(home, state="queued")


@pytest.fixture
def open_events(server_address, client):
    @asynccontextmanager
    async def open_events(report):
        url = f"http://{server_address}/reports/{report.id}/events"
        async with (
            AsyncClient(headers=client.headers, trust_env=False) as network_client,
            network_client.stream("GET", url) as response,
        ):
            yield (
                json.loads(line.removeprefix("data:"))
                async for line in response.aiter_lines()
                if line.startswith("data:")
            )

    return open_events


@pytest.mark.parametrize("state", ["ready", "failed"])
async def test_finished_report_gives_one_event(open_events, factory, home, state):
    report = await factory.create_report(home, state=state)

    async with open_events(report) as events:
        assert [event["state"] async for event in events] == [state]


async def test_first_event_equals_polled_report(open_events, client, queued_report):
    async with open_events(queued_report) as events:
        event = await anext(events)

    assert event == (await client.get(f"/reports/{queued_report.id}")).json()


async def test_stream_follows_parse_until_ready(open_events, queued_report, task_queue, context):
    async with open_events(queued_report) as events:
        await anext(events)
        await task_queue.enqueue("parse_report", report_id=queued_report.id)
        await task_queue.run_tasks(context)

        *_, last_event = [event async for event in events]

    assert (last_event["state"], last_event["findingCount"]) == ("ready", 2)


async def test_stream_ends_when_home_is_deleted(open_events, client, queued_report, monkeypatch):
    monkeypatch.setattr(report_progress, "MAX_IDLE_SECONDS", 0.01)

    async with open_events(queued_report) as events:
        first_event = await anext(events)
        await client.delete(f"/homes/{queued_report.home_id}")

        assert [event async for event in events if event != first_event] == []


async def test_stream_ends_when_its_token_expires(
    open_events, client, factory, user, queued_report, settings
):
    settings.access_token_lifetime_seconds = 2
    client.headers["Authorization"] = f"Bearer {await factory.create_access_token(user)}"

    async with open_events(queued_report) as events:
        assert {event["state"] async for event in events} == {"queued"}


async def test_stream_of_revoked_session_gets_no_more_events(
    open_events, user, queued_report, task_queue, context
):
    async with open_events(queued_report) as events:
        await anext(events)
        async with context.database.begin() as session:
            await end_all_sessions(session, user_id=user.id)
        await task_queue.enqueue("parse_report", report_id=queued_report.id)
        await task_queue.run_tasks(context)

        assert [event async for event in events] == []


async def test_idle_stream_holds_no_database_connection(open_events, queued_report, context):
    async with open_events(queued_report) as events:
        await anext(events)

        assert context.database.engine.pool.checkedout() == 0


async def test_disconnect_releases_subscription(open_events, queued_report, assert_unsubscribed):
    async with open_events(queued_report) as events:
        await anext(events)

    await assert_unsubscribed(get_report_channel(queued_report.id))
