from datetime import UTC, date, datetime

import pytest

from lintel.projects.models import ProjectStatus
from tests.api_requests import get_error, get_json, list_values, post_project


@pytest.fixture
async def complete_project(factory, home):
    return await factory.create_project(home, status="complete", completed_at=date(2019, 3, 4))


async def test_new_project_is_planned_with_moderate_priority(client, home):
    project = (await post_project(client, home)).json()

    assert (project["status"], project["priority"]) == ("planned", "moderate")


async def test_low_above_high_saves_nothing(client, home):
    response = await post_project(client, home, estLow=5000, estHigh=3000)

    assert get_error(response) == (422, "invalid_range")
    assert await get_json(client, "/projects") == []


async def test_negative_estimate_is_refused(client, home):
    response = await post_project(client, home, estLow=-1, estHigh=100)

    assert get_error(response) == (422, "invalid_request")


async def test_patched_low_is_checked_against_stored_high(client, factory, home):
    project = await factory.create_project(home, est_low=1000, est_high=3000)

    response = await client.patch(f"/projects/{project.id}", json={"estLow": 5000})

    assert get_error(response) == (422, "invalid_range")
    assert await list_values(client, "/projects", "estLow") == [1000]


@pytest.mark.parametrize("status", ProjectStatus)
async def test_project_moves_to_any_status(client, complete_project, status):
    response = await client.patch(f"/projects/{complete_project.id}", json={"status": status})

    assert response.json()["status"] == status


async def test_entering_complete_stores_date_of_phone(client, project):
    body = {"status": "complete", "completedAt": "2026-12-31"}

    response = await client.patch(f"/projects/{project.id}", json=body)

    assert response.json()["completedAt"] == "2026-12-31"


async def test_entering_complete_without_date_uses_today(client, project):
    response = await client.patch(f"/projects/{project.id}", json={"status": "complete"})

    assert response.json()["completedAt"] == datetime.now(UTC).date().isoformat()


async def test_past_project_is_created_with_its_completion_date(client, home):
    response = await post_project(client, home, status="complete", completedAt="2006-08-15")

    assert response.json()["completedAt"] == "2006-08-15"


async def test_unfinished_project_has_no_completion_date(client, home):
    response = await post_project(client, home, status="planned", completedAt="2006-08-15")

    assert response.json()["completedAt"] is None


async def test_editing_complete_project_keeps_its_date(client, complete_project):
    response = await client.patch(f"/projects/{complete_project.id}", json={"title": "Metal roof"})

    assert response.json()["completedAt"] == "2019-03-04"


async def test_leaving_complete_clears_date(client, complete_project):
    response = await client.patch(f"/projects/{complete_project.id}", json={"status": "planned"})

    assert response.json()["completedAt"] is None


async def test_deleting_project_deletes_its_expenses(client, factory, project):
    await factory.create_expense(project)

    await client.delete(f"/projects/{project.id}")

    assert await get_json(client, "/expenses") == []


async def test_deleting_project_leaves_its_documents_with_home(client, factory, home, project):
    await factory.create_document(home, project_id=project.id)

    await client.delete(f"/projects/{project.id}")

    assert await list_values(client, "/documents", "projectId") == [None]
