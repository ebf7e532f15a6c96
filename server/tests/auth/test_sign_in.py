import asyncio
import threading

import pytest
from passlib.context import CryptContext
from sqlalchemy import select, update

from lintel.auth import service
from lintel.auth.models import User
from tests.api_requests import get_error
from tests.auth.requests import list_homes, log_in, sign_up


async def test_sign_up_returns_new_user(client):
    response = await sign_up(client, "new@example.com")

    user = response.json()["user"]
    assert response.status_code == 201
    assert (user["email"], user["hasPassword"]) == ("new@example.com", True)


async def test_sign_up_returns_working_access_token(client):
    tokens = (await sign_up(client)).json()

    assert (await list_homes(client, tokens)).status_code == 200


async def test_sign_up_refuses_email_that_differs_only_in_case(client):
    await sign_up(client, "owner@example.com")

    response = await sign_up(client, "OWNER@example.com")

    assert get_error(response) == (409, "email_taken")


async def test_concurrent_sign_ups_create_one_user(client):
    responses = await asyncio.gather(sign_up(client), sign_up(client), sign_up(client))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize("email", ["", "owner", "owner@", "a\0@example.com", "a\r\nb@example.com"])
async def test_sign_up_refuses_malformed_email(client, email):
    assert (await sign_up(client, email)).status_code == 422


@pytest.mark.parametrize(
    ("length", "expected_status"), [(7, 422), (8, 201), (256, 201), (257, 422)]
)
async def test_sign_up_limits_password_length(client, length, expected_status):
    assert (await sign_up(client, password="é" * length)).status_code == expected_status


async def test_password_is_stored_as_bcrypt_hash(client, context):
    await sign_up(client)

    async with context.database.begin() as session:
        assert (await session.scalar(select(User.password_hash))).startswith("$bcrypt-sha256$")


async def test_login_ignores_case_and_surrounding_spaces_of_email(client):
    await sign_up(client, "Owner@Example.com ")

    response = await log_in(client, "  OWNER@EXAMPLE.COM")

    assert response.json()["user"]["email"] == "owner@example.com"


async def test_login_accepts_either_unicode_form_of_password(client):
    await sign_up(client, password="caf\u00e9-password")

    assert (await log_in(client, password="cafe\u0301-password")).status_code == 200


async def test_login_compares_password_beyond_72_bytes(client):
    await sign_up(client, password="x" * 72 + "a")

    assert (await log_in(client, password="x" * 72 + "b")).status_code == 401


@pytest.mark.parametrize(
    "email", ["owner@example.com", "unknown@example.com", "social@example.com"]
)
async def test_failed_login_does_not_reveal_its_cause(client, factory, email):
    await sign_up(client, "owner@example.com")
    await factory.create_user(email="social@example.com", password_hash=None)

    response = await log_in(client, email, "wrong")

    assert response.status_code == 401
    assert response.json() == {
        "code": "invalid_credentials",
        "detail": "email or password is incorrect",
    }


async def test_login_fails_if_password_is_replaced_during_verification(
    client, context, monkeypatch
):
    async def replace_password_and_accept(*args, **kwargs):
        async with context.database.begin() as session:
            await session.execute(update(User).values(password_hash="replaced"))
        return True

    await sign_up(client)
    monkeypatch.setattr(service, "verify_password", replace_password_and_accept)

    assert (await log_in(client)).status_code == 401


async def test_verification_holds_neither_event_loop_nor_connection(client, context, monkeypatch):
    observations = {}

    def record_resources(*args):
        observations["is_main_thread"] = threading.current_thread() is threading.main_thread()
        observations["connection_count"] = context.database.engine.pool.checkedout()
        return False

    monkeypatch.setattr(CryptContext, "verify", record_resources)

    await log_in(client)

    assert observations == {"is_main_thread": False, "connection_count": 0}
