import asyncio
from uuid import uuid4

from tests.api_requests import (
    get_error,
    get_json,
    list_history,
    list_values,
    post_document,
    post_expense,
)
from tests.factories import list_stored_keys

KEY = {"Idempotency-Key": "outbox-row-1"}


async def test_repeated_create_returns_first_row(client, project):
    first_response = await post_expense(client, project, headers=KEY)

    repeated_response = await post_expense(client, project, headers=KEY)

    assert (repeated_response.status_code, repeated_response.json()) == (200, first_response.json())


async def test_concurrent_repeats_are_applied_once(client, project):
    await asyncio.gather(*(post_expense(client, project, amount=75, headers=KEY) for _ in range(5)))

    assert await list_values(client, "/expenses", "amount") == [75]
    assert await list_history(client, "kind") == ["expense_added"]


async def test_repeated_patch_does_not_undo_later_edit(client, project):
    path = f"/projects/{project.id}"
    await client.patch(path, json={"title": "First"}, headers=KEY)
    await client.patch(path, json={"title": "Second"})

    response = await client.patch(path, json={"title": "First"}, headers=KEY)

    assert (response.status_code, response.json()["title"]) == (200, "Second")


async def test_repeated_create_does_not_restore_deleted_row(client, project):
    expense = (await post_expense(client, project, headers=KEY)).json()
    await client.delete(f"/expenses/{expense['id']}")

    response = await post_expense(client, project, headers=KEY)

    assert response.status_code == 204
    assert await get_json(client, "/expenses") == []


async def test_repeated_patch_of_deleted_row_succeeds(client, project):
    path = f"/projects/{project.id}"
    await client.patch(path, json={"title": "First"}, headers=KEY)
    await client.delete(path)

    response = await client.patch(path, json={"title": "First"}, headers=KEY)

    assert response.status_code == 204


async def test_repeated_delete_succeeds(client, project):
    await client.delete(f"/projects/{project.id}", headers=KEY)

    response = await client.delete(f"/projects/{project.id}", headers=KEY)

    assert response.status_code == 204


async def test_invalid_request_does_not_consume_its_key(client, project):
    await post_expense(client, project, amount=0, headers=KEY)

    response = await post_expense(client, project, amount=75, headers=KEY)

    assert response.status_code == 201


async def test_repeated_conflict_is_still_conflict(client, project):
    body = {"title": "Stale", "updatedAt": "2020-01-01T00:00:00Z"}
    await client.patch(f"/projects/{project.id}", json=body, headers=KEY)

    response = await client.patch(f"/projects/{project.id}", json=body, headers=KEY)

    assert get_error(response) == (409, "edit_conflict")


async def test_keys_are_scoped_to_their_user(client, other_client):
    await other_client.post("/homes", json={"nickname": "Theirs"}, headers=KEY)

    response = await client.post("/homes", json={"nickname": "Mine"}, headers=KEY)

    assert response.json()["nickname"] == "Mine"


async def test_keys_are_scoped_to_their_route(client, project):
    await client.post("/homes", json={"nickname": "Cabin"}, headers=KEY)

    response = await post_expense(client, project, headers=KEY)

    assert response.status_code == 201


async def test_create_with_existing_id_returns_stored_row(client, project):
    expense_id = str(uuid4())
    await post_expense(client, project, id=expense_id, amount=75)

    response = await post_expense(client, project, id=expense_id, amount=999)

    assert (response.json()["id"], response.json()["amount"]) == (expense_id, 75)


async def test_create_with_id_of_another_user_is_not_found(other_client, home):
    response = await other_client.post("/homes", json={"id": str(home.id), "nickname": "Copy"})

    assert get_error(response) == (404, "not_found")


async def test_repeated_upload_stores_one_file(client, home, context):
    await post_document(client, home, headers=KEY)
    await post_document(client, home, headers=KEY)

    assert len(list_stored_keys(context)) == 1


async def test_upload_with_existing_id_keeps_first_file(client, factory, home, context):
    document = await factory.create_document(home)

    await post_document(client, home, id=str(document.id))

    assert list_stored_keys(context) == [document.storage_key]
