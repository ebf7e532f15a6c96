import asyncio

import pytest
from sqlalchemy import func, select

from lintel.auth import password_reset
from lintel.auth.models import PasswordResetCode
from lintel.auth.tasks import delete_expired_tokens
from tests.auth.requests import (
    confirm_reset,
    list_homes,
    log_in,
    refresh_tokens,
    request_reset,
    sign_up,
)

pytestmark = pytest.mark.usefixtures("tokens")


@pytest.mark.parametrize("email", ["owner@example.com", "unknown@example.com"])
async def test_reset_request_does_not_reveal_account(client, email):
    response = await request_reset(client, email)

    assert (response.status_code, response.content) == (202, b"")


@pytest.mark.parametrize(
    ("password", "expected_status"), [("first-password", 401), ("second-password", 200)]
)
async def test_reset_replaces_password(client, obtain_reset_code, password, expected_status):
    await confirm_reset(client, await obtain_reset_code(), password="second-password")

    assert (await log_in(client, password=password)).status_code == expected_status


async def test_reset_signs_user_in(client, obtain_reset_code):
    response = await confirm_reset(client, await obtain_reset_code())

    assert (await list_homes(client, response.json())).status_code == 200


@pytest.mark.parametrize("use_tokens", [list_homes, refresh_tokens])
async def test_reset_revokes_earlier_tokens(client, tokens, obtain_reset_code, use_tokens):
    await confirm_reset(client, await obtain_reset_code())

    assert (await use_tokens(client, tokens)).status_code == 401


async def test_code_may_contain_spaces_and_dashes(client, obtain_reset_code):
    code = await obtain_reset_code()

    assert (await confirm_reset(client, f" {code[:4]} - {code[4:]}\n")).status_code == 200


async def test_code_is_single_use_under_concurrent_requests(client, obtain_reset_code):
    code = await obtain_reset_code()

    responses = await asyncio.gather(confirm_reset(client, code), confirm_reset(client, code))

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_new_code_replaces_previous_one(client, obtain_reset_code):
    first_code = await obtain_reset_code()
    await obtain_reset_code()

    assert (await confirm_reset(client, first_code)).json()["code"] == "invalid_reset_code"


async def test_expired_code_is_refused(client, obtain_reset_code, monkeypatch):
    monkeypatch.setattr(password_reset, "CODE_LIFETIME_MINUTES", -1)

    response = await confirm_reset(client, await obtain_reset_code())

    assert response.json()["code"] == "invalid_reset_code"


@pytest.mark.parametrize("email", ["other@example.com", "unknown@example.com"])
async def test_code_is_refused_for_another_email(client, obtain_reset_code, email):
    await sign_up(client, "other@example.com")

    response = await confirm_reset(client, await obtain_reset_code("owner@example.com"), email)

    assert response.json()["code"] == "invalid_reset_code"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(client, obtain_reset_code, failure_count, expected_status):
    code = await obtain_reset_code()
    await asyncio.gather(*(confirm_reset(client, "0") for _ in range(failure_count)))

    assert (await confirm_reset(client, code)).status_code == expected_status


@pytest.mark.parametrize(("lifetime_minutes", "expected_count"), [(-1, 0), (15, 1)])
async def test_cleanup_deletes_only_expired_codes(
    obtain_reset_code, context, monkeypatch, lifetime_minutes, expected_count
):
    monkeypatch.setattr(password_reset, "CODE_LIFETIME_MINUTES", lifetime_minutes)
    await obtain_reset_code()

    await delete_expired_tokens(context)

    async with context.database.begin() as session:
        assert await session.scalar(select(func.count(PasswordResetCode.user_id))) == expected_count
