from datetime import date

from tests.api_requests import (
    get_json,
    list_history,
    list_values,
    post_document,
    post_expense,
    post_project,
)


async def test_creation_is_recorded(client, home):
    await post_project(client, home)

    assert await list_history(client, "kind", "summary") == [("created", "Created")]


async def test_status_change_records_both_statuses(client, project):
    await client.patch(f"/projects/{project.id}", json={"status": "in_progress"})

    [event] = await get_json(client, f"/projects/{project.id}/history")

    assert (event["fromStatus"], event["toStatus"]) == ("planned", "in_progress")


async def test_completion_is_one_event(client, project):
    await client.patch(f"/projects/{project.id}", json={"status": "complete"})

    assert await list_history(client, "kind", "summary") == [
        ("status_changed", "Moved to Complete")
    ]


async def test_leaving_complete_keeps_old_date(client, factory, home):
    project = await factory.create_project(home, status="complete", completed_at=date(2019, 3, 4))

    await client.patch(f"/projects/{project.id}", json={"status": "in_progress"})

    assert await list_history(client, "kind", "summary") == [
        ("status_changed", "Moved to In Progress (was completed Mar 4, 2019)")
    ]


async def test_edit_names_changed_fields(client, project):
    body = {"title": project.title, "estLow": 100, "estHigh": 200, "notes": "Ask about vents"}

    await client.patch(f"/projects/{project.id}", json=body)

    assert await list_history(client, "kind", "summary") == [("edited", "Edited estimate, notes")]


async def test_patch_that_changes_nothing_records_nothing(client, project):
    await client.patch(f"/projects/{project.id}", json={"status": "planned"})

    assert await list_history(client, "kind", "summary") == []


async def test_expense_events_are_listed_newest_first(client, project):
    expense = (await post_expense(client, project, amount=1200)).json()
    await client.patch(f"/expenses/{expense['id']}", json={"amount": 850})
    await client.delete(f"/expenses/{expense['id']}")

    assert await list_history(client, "kind", "summary") == [
        ("edited", "Deleted an $850 expense"),
        ("edited", "Edited an $850 expense (was $1,200)"),
        ("expense_added", "Added a $1,200 expense"),
    ]


async def test_upload_to_project_is_recorded(client, home, project):
    await post_document(client, home, projectId=str(project.id), name="Roof quote")

    assert await list_history(client, "kind", "summary") == [
        ("document_added", "Attached Roof quote")
    ]


async def test_moving_document_to_project_is_recorded(client, factory, home, project):
    document = await factory.create_document(home, name="Permit")

    await client.patch(f"/documents/{document.id}", json={"projectId": str(project.id)})

    assert await list_history(client, "kind", "summary") == [("document_added", "Attached Permit")]


async def test_event_is_dated_by_time_of_edit(client, home):
    project = (await post_project(client, home, updatedAt="2026-05-01T10:00:00Z")).json()
    body = {"status": "complete", "updatedAt": "2026-05-02T08:30:00-05:00"}

    await client.patch(f"/projects/{project['id']}", json=body)

    assert await list_history(client, "at") == [
        "2026-05-02T13:30:00Z",
        "2026-05-01T10:00:00Z",
    ]


async def test_event_from_slow_clock_is_not_dated_before_project(client, project):
    await post_expense(client, project, updatedAt="2020-01-01T00:00:00Z")

    [created_at] = await list_values(client, "/projects", "createdAt")
    assert await list_history(client, "at") == [created_at]


async def test_project_history_omits_other_projects(client, home, project):
    await post_project(client, home)

    assert await get_json(client, f"/projects/{project.id}/history") == []
