"""A report ends ready or failed, with each finding once, whatever happens to its task."""

import asyncio
from datetime import UTC, datetime
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from sqlalchemy import update

from lintel.reports import tasks
from lintel.reports.attempts import start_attempt
from lintel.reports.models import Report
from lintel.reports.tasks import parse_report, requeue_stuck_reports
from tests.api_requests import get_json, import_report, list_values
from tests.fakes import FAUCET_DRAFT, WIRING_DRAFT


@pytest.fixture
async def queued_report(factory, home):
    return await factory.create_report(home, state="queued")


@pytest.fixture
async def paused_parse(context, queued_report, ai_provider):
    """A parse that has reached the provider, and waits there until `can_finish` is set."""
    ai_provider.can_finish.clear()
    parse_task = asyncio.create_task(parse_report(context, report_id=queued_report.id))
    await ai_provider.has_started.wait()
    yield parse_task
    ai_provider.can_finish.set()
    await parse_task


@pytest.fixture(autouse=True)
def _shorten_heartbeat_interval(monkeypatch):
    monkeypatch.setattr(tasks, "HEARTBEAT_INTERVAL_SECONDS", 0.05)


async def update_reports(context, **values):
    async with context.database.begin() as session:
        await session.execute(update(Report).values(values))


async def requeue_after_timeout(context):
    await update_reports(context, heartbeat_at=datetime(2020, 1, 1, tzinfo=UTC))
    await requeue_stuck_reports(context)


async def get_outcome(client):
    [report] = await get_json(client, "/reports")
    return report["state"], report["findingCount"]


async def test_report_is_parsing_without_findings_until_parse_ends(client, paused_parse):
    assert await get_outcome(client) == ("parsing", 0)


async def test_task_delivered_twice_at_once_stores_findings_once(client, context, queued_report):
    await asyncio.gather(*(parse_report(context, report_id=queued_report.id) for _ in range(2)))

    assert await get_outcome(client) == ("ready", 2)


async def test_task_delivered_again_later_stores_findings_once(client, context, queued_report):
    await parse_report(context, report_id=queued_report.id)
    await parse_report(context, report_id=queued_report.id)

    assert await get_outcome(client) == ("ready", 2)


async def test_import_succeeds_while_broker_is_down(client, home, task_queue):
    task_queue.enqueue = AsyncMock(side_effect=ConnectionError)

    await import_report(client, home)

    assert await get_outcome(client) == ("queued", 0)


async def test_report_whose_task_was_lost_is_parsed(client, context, queued_report, task_queue):
    await requeue_after_timeout(context)
    await task_queue.run_tasks(context)

    assert await get_outcome(client) == ("ready", 2)


async def test_report_whose_worker_died_is_parsed(client, context, queued_report, task_queue):
    await start_attempt(context, queued_report.id)

    await requeue_after_timeout(context)
    await task_queue.run_tasks(context)

    assert await get_outcome(client) == ("ready", 2)


async def test_report_fails_after_three_workers_died(client, context, queued_report):
    for _ in range(3):
        await start_attempt(context, queued_report.id)
        await requeue_after_timeout(context)

    assert await get_outcome(client) == ("failed", 0)


async def test_long_wait_in_queue_does_not_fail_report(client, context, queued_report):
    for _ in range(5):
        await requeue_after_timeout(context)

    assert await get_outcome(client) == ("queued", 0)


async def test_running_parse_is_not_requeued(context, paused_parse, task_queue):
    await requeue_stuck_reports(context)

    assert task_queue.tasks == []


async def test_superseded_attempt_stores_nothing(client, context, paused_parse, ai_provider):
    await update_reports(context, attempt_id=uuid4())

    ai_provider.can_finish.set()
    await paused_parse

    assert await get_outcome(client) == ("parsing", 0)


async def test_deleting_home_stops_parse(client, home, paused_parse):
    await client.delete(f"/homes/{home.id}")

    await asyncio.wait_for(paused_parse, timeout=10)

    assert await get_json(client, "/findings") == []


async def test_heartbeat_records_progress_in_pages(client, context, queued_report):
    attempt = await start_attempt(context, queued_report.id)

    await attempt.record_heartbeat(parsed_page_count=1)

    assert await list_values(client, "/reports", "parsedPageCount") == [1]


async def test_finding_that_cannot_be_stored_leaves_none(
    client, context, queued_report, ai_provider
):
    ai_provider.drafts = [FAUCET_DRAFT, WIRING_DRAFT.model_copy(update={"cost_low": -1})]

    await parse_report(context, report_id=queued_report.id)

    assert await get_outcome(client) == ("failed", 0)
