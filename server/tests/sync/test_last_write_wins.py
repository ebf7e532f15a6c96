import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from tests.api_requests import get_error, get_json, list_values, post_expense

HOUR = timedelta(hours=1)
CLOCK_OFFSETS = [pytest.param(HOUR, id="fast"), pytest.param(-HOUR, id="slow")]


def get_device_timestamp(clock_offset, seen_row):
    """Do as the app does: its own clock in milliseconds, but never before the row that it saw."""
    seen_time = datetime.fromisoformat(seen_row["updatedAt"])
    return max(datetime.now(UTC) + clock_offset, seen_time).isoformat(timespec="milliseconds")


@pytest.fixture
async def old_project(factory, home):
    return await factory.create_project(home, updated_at=datetime(2026, 1, 1, tzinfo=UTC))


async def patch_title(client, project, title, updated_at):
    body = {"title": title, "updatedAt": updated_at}
    return await client.patch(f"/projects/{project.id}", json=body)


async def test_later_edit_wins_when_it_arrives_last(client, old_project):
    await patch_title(client, old_project, "Earlier", "2026-05-01T10:00:00Z")
    await patch_title(client, old_project, "Later", "2026-05-01T11:00:00Z")

    assert await list_values(client, "/projects", "title") == ["Later"]


async def test_earlier_edit_is_rejected_when_it_arrives_last(client, old_project):
    await patch_title(client, old_project, "Later", "2026-05-01T11:00:00Z")

    response = await patch_title(client, old_project, "Earlier", "2026-05-01T10:00:00Z")

    assert get_error(response) == (409, "edit_conflict")
    assert await list_values(client, "/projects", "title") == ["Later"]


async def test_latest_of_concurrent_edits_wins(client, old_project):
    await asyncio.gather(
        *(
            patch_title(client, old_project, f"Hour {hour}", f"2026-05-01T{hour}:00:00Z")
            for hour in (12, 17, 11, 16, 13, 15, 14)
        )
    )

    assert await list_values(client, "/projects", "title") == ["Hour 17"]


async def test_row_stores_time_of_edit(client, old_project):
    response = await patch_title(client, old_project, "Metal roof", "2026-05-01T10:00:00.123Z")

    assert response.json()["updatedAt"] == "2026-05-01T10:00:00.123000Z"


@pytest.mark.parametrize("clock_offset", CLOCK_OFFSETS)
async def test_wrong_clock_can_send_several_queued_edits(client, project, clock_offset):
    seen_row = await get_json(client, f"/projects/{project.id}")
    edits = [(title, get_device_timestamp(clock_offset, seen_row)) for title in "ABC"]

    responses = [await patch_title(client, project, *edit) for edit in edits]

    assert [response.json()["title"] for response in responses] == ["A", "B", "C"]


@pytest.mark.parametrize("clock_offset", CLOCK_OFFSETS)
async def test_wrong_clock_can_edit_row_that_it_created_offline(client, clock_offset):
    timestamp = (datetime.now(UTC) + clock_offset).isoformat()
    home = (await client.post("/homes", json={"nickname": "A", "updatedAt": timestamp})).json()

    body = {"nickname": "B", "updatedAt": timestamp}
    response = await client.patch(f"/homes/{home['id']}", json=body)

    assert response.json()["nickname"] == "B"


async def test_fast_clock_does_not_block_another_device(client, project):
    await patch_title(client, project, "Fast", (datetime.now(UTC) + HOUR).isoformat())

    response = await patch_title(client, project, "Correct", datetime.now(UTC).isoformat())

    assert response.json()["title"] == "Correct"


async def test_largest_timestamp_is_capped(client, project):
    response = await patch_title(client, project, "Future", "9999-12-31T23:59:59-23:59")

    assert datetime.fromisoformat(response.json()["updatedAt"]) <= datetime.now(UTC)


async def test_timestamp_without_time_zone_is_refused(client, project):
    response = await patch_title(client, project, "Ambiguous", "2026-05-01T10:00:00")

    assert get_error(response) == (422, "invalid_request")


async def test_new_expense_keeps_updated_at_of_project(client, old_project):
    await post_expense(client, old_project)

    assert await list_values(client, "/projects", "updatedAt") == ["2026-01-01T00:00:00Z"]


async def test_add_to_ledger_keeps_updated_at_of_finding(client, factory, report):
    finding = await factory.create_finding(report, updated_at=datetime(2026, 1, 1, tzinfo=UTC))

    await client.post(f"/findings/{finding.id}/project")

    assert await list_values(client, "/findings", "updatedAt") == ["2026-01-01T00:00:00Z"]
