"""Checks every operation in the OpenAPI description, so a new route is covered once it exists."""

import re
from uuid import uuid4

import pytest

from tests.account.populate import populate_account
from tests.authorization.operations import OPERATIONS

PUBLIC_OPERATION_NAMES = {
    "GET /health",
    "GET /auth/openid",
    "POST /auth/login",
    "POST /auth/logout",
    "POST /auth/openid/login",
    "POST /auth/openid/nonce",
    "POST /auth/password-reset",
    "POST /auth/password-reset/confirm",
    "POST /auth/refresh",
    "POST /auth/signup",
}
PRIVATE_OPERATIONS = [
    operation for operation in OPERATIONS if str(operation) not in PUBLIC_OPERATION_NAMES
]
LIST_OPERATIONS = [
    operation
    for operation in PRIVATE_OPERATIONS
    if operation.method == "GET" and "{" not in operation.path
]
ID_OPERATIONS = [operation for operation in PRIVATE_OPERATIONS if operation.id_parameters]


def generate_id_overrides(operation, ids):
    """Yield each id alone, then all references: a route might only check that they agree."""
    values = {item.name: operation.get_value(item, ids) for item in operation.id_parameters}
    for name, value in values.items():
        yield {name: value}
    if references := {name: value for name, value in values.items() if name != "id"}:
        yield references


@pytest.fixture
async def own_ids(client, factory, user):
    return await populate_account(client, factory, user)


@pytest.fixture
async def other_ids(create_client, factory):
    other_user = await factory.create_user()
    return await populate_account(await create_client(other_user), factory, other_user)


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}], ids=str)
async def test_private_routes_require_valid_token(anonymous_client, headers):
    statuses = {}
    for operation in PRIVATE_OPERATIONS:
        url = re.sub(r"{\w+}", str(uuid4()), operation.path)
        response = await anonymous_client.request(operation.method, url, headers=headers)
        statuses[str(operation)] = response.status_code

    assert statuses == dict.fromkeys(map(str, PRIVATE_OPERATIONS), 401)


@pytest.mark.parametrize("operation", ID_OPERATIONS, ids=str)
async def test_id_of_another_user_is_not_found(client, own_ids, other_ids, operation):
    own_values = operation.get_required_values(own_ids)

    for overrides in generate_id_overrides(operation, other_ids):
        response = await operation.send_request(client, own_values | overrides)
        assert response.status_code == 404, f"with another user's {list(overrides)}"

    # Shows that each 404 came from the id, and not from a fault in the rest of the request.
    control_response = await operation.send_request(client, own_values)
    assert control_response.is_success, control_response.text


async def test_lists_omit_rows_of_another_user(client, other_ids):
    for operation in LIST_OPERATIONS:
        response = await operation.send_request(client, operation.get_required_values({}))

        body = response.raise_for_status().text
        assert [name for name, row_id in other_ids.items() if row_id in body] == [], str(operation)
