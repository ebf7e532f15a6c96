import pytest

from tests.api_requests import get_error, get_json, list_values
from tests.factories import list_stored_keys


async def test_created_home_is_returned_as_entered(client):
    body = {
        "nickname": "Lake cabin",
        "addressText": "12 Shore Rd, Austin, TX 78701",
        "yearBuilt": 1987,
        "sqft": 1450,
        "purchasePrice": 310_000,
        "purchaseDate": "2019-06-30",
    }

    response = await client.post("/homes", json=body)

    assert response.status_code == 201
    assert response.json().items() >= body.items()


async def test_nickname_is_trimmed(client):
    response = await client.post("/homes", json={"nickname": "  Main house \n"})

    assert response.json()["nickname"] == "Main house"


@pytest.mark.parametrize(
    "fields",
    [
        {"nickname": "   "},
        {"nickname": "x" * 61},
        {"nickname": "Main\0house"},
        {"nickname": None},
        {"purchasePrice": 0},
        {"purchasePrice": 1200.5},
        {"purchasePrice": 10**30},
        {"purchaseDate": "9999-01-01"},
        {"yearBuilt": 19870},
    ],
    ids=str,
)
async def test_invalid_field_is_refused(client, home, fields):
    response = await client.patch(f"/homes/{home.id}", json=fields)

    assert get_error(response) == (422, "invalid_request")


async def test_homes_are_listed_oldest_first(client):
    await client.post("/homes", json={"nickname": "Second", "updatedAt": "2026-02-01T00:00:00Z"})
    await client.post("/homes", json={"nickname": "First", "updatedAt": "2026-01-01T00:00:00Z"})

    assert await list_values(client, "/homes", "nickname") == ["First", "Second"]


async def test_patch_keeps_omitted_fields(client, factory, user):
    home = await factory.create_home(user, sqft=1450)

    response = await client.patch(f"/homes/{home.id}", json={"nickname": "Rental"})

    assert (response.json()["nickname"], response.json()["sqft"]) == ("Rental", 1450)


async def test_patch_clears_field_set_to_null(client, factory, user):
    home = await factory.create_home(user, sqft=1450)

    response = await client.patch(f"/homes/{home.id}", json={"sqft": None})

    assert response.json()["sqft"] is None


LIST_PATHS = ["/homes", "/projects", "/expenses", "/documents", "/reports", "/findings"]


@pytest.fixture
async def populated_home(factory, home, project, report):
    await factory.create_expense(project)
    await factory.create_finding(report)
    return home


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_list_omits_rows_of_other_users(other_client, populated_home, path):
    assert await get_json(other_client, path) == []


@pytest.mark.parametrize("path", LIST_PATHS[1:])
async def test_list_filters_by_home(client, factory, user, populated_home, path):
    empty_home = await factory.create_home(user)

    assert len(await get_json(client, f"{path}?homeId={populated_home.id}")) == 1
    assert await get_json(client, f"{path}?homeId={empty_home.id}") == []


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_deleting_home_deletes_its_rows(client, populated_home, path):
    await client.delete(f"/homes/{populated_home.id}")

    assert await get_json(client, path) == []


async def test_deleting_home_deletes_only_its_files(client, factory, user, populated_home, context):
    other_document = await factory.create_document(await factory.create_home(user))

    await client.delete(f"/homes/{populated_home.id}")

    assert list_stored_keys(context) == [other_document.storage_key]
