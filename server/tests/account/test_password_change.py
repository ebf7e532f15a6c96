import pytest

from tests.api_requests import get_error
from tests.auth.requests import build_headers, list_homes, log_in, refresh_tokens, sign_up


@pytest.fixture
async def tokens(client):
    return (await sign_up(client, password="first-password")).json()


async def change_password(client, tokens, current="first-password", new="second-password"):
    body = {"currentPassword": current, "newPassword": new}
    return await client.post("/account/password", json=body, headers=build_headers(tokens))


@pytest.mark.parametrize(
    ("password", "expected_status"), [("first-password", 401), ("second-password", 200)]
)
async def test_change_replaces_password(client, tokens, password, expected_status):
    await change_password(client, tokens, new="second-password")

    assert (await log_in(client, password=password)).status_code == expected_status


async def test_change_returns_working_tokens(client, tokens):
    new_tokens = (await change_password(client, tokens)).json()

    assert (await refresh_tokens(client, new_tokens)).status_code == 200


@pytest.mark.parametrize("use_tokens", [list_homes, refresh_tokens])
async def test_change_revokes_tokens_of_other_devices(client, tokens, use_tokens):
    other_tokens = (await log_in(client)).json()

    await change_password(client, tokens)

    assert (await use_tokens(client, other_tokens)).status_code == 401


async def test_change_keeps_other_users_signed_in(client, tokens, other_client):
    await change_password(client, tokens)

    assert (await other_client.get("/homes")).status_code == 200


async def test_change_queues_notification_mail(client, tokens, task_queue):
    await change_password(client, tokens)

    assert task_queue.tasks == [("send_password_changed_mail", {"email": "owner@example.com"})]


async def test_wrong_current_password_is_forbidden(client, tokens):
    response = await change_password(client, tokens, current="wrong")

    assert get_error(response) == (403, "wrong_password")


async def test_short_new_password_is_refused(client, tokens):
    assert (await change_password(client, tokens, new="1234567")).status_code == 422


async def test_access_token_alone_cannot_set_first_password(client, factory):
    user = await factory.create_user(password_hash=None)
    tokens = {"accessToken": await factory.create_access_token(user)}

    assert (await change_password(client, tokens, current="")).status_code == 403


async def test_attempts_are_rate_limited(client, tokens, settings):
    settings.rate_limit_sign_in = "1/minute"
    await change_password(client, tokens, current="wrong")

    assert (await change_password(client, tokens, current="wrong")).status_code == 429
