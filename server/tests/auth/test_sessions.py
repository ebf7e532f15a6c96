import asyncio
import hashlib

import jwt
import pytest
from sqlalchemy import select

from lintel.auth.models import LoginSession, User
from lintel.auth.tasks import delete_expired_tokens
from tests.api_requests import get_error
from tests.auth.requests import list_homes, log_in, log_out, refresh_tokens, sign_up

OTHER_KEY = jwt.Key.from_secret("another-secret-with-at-least-32-characters", "HS256")


async def test_expired_access_token_is_refused(client, settings):
    settings.access_token_lifetime_seconds = -1
    tokens = (await sign_up(client)).json()

    response = await list_homes(client, tokens)

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(("key", "algorithm"), [(OTHER_KEY, "HS256"), (None, "none")])
async def test_access_token_without_server_signature_is_refused(client, tokens, key, algorithm):
    claims = jwt.decode(tokens["accessToken"], options={"verify_signature": False})

    response = await list_homes(client, {"accessToken": jwt.encode(claims, key, algorithm)})

    assert response.status_code == 401


async def test_refresh_returns_working_access_token(client, tokens):
    new_tokens = (await refresh_tokens(client, tokens)).json()

    assert (await list_homes(client, new_tokens)).status_code == 200


async def test_refresh_token_is_stored_as_hash(tokens, context):
    async with context.database.begin() as session:
        hashes = await session.scalar(select(LoginSession.successor_token_hashes))

    assert hashes == [hashlib.sha256(tokens["refreshToken"].encode()).hexdigest()]


async def test_refresh_can_be_repeated_after_lost_responses(client, tokens):
    for _ in range(12):
        await refresh_tokens(client, tokens)

    received_tokens = (await refresh_tokens(client, tokens)).json()

    assert (await refresh_tokens(client, received_tokens)).status_code == 200


@pytest.mark.parametrize("index", [0, 1])
async def test_either_result_of_concurrent_refreshes_is_usable(client, tokens, index):
    responses = await asyncio.gather(refresh_tokens(client, tokens), refresh_tokens(client, tokens))

    assert (await refresh_tokens(client, responses[index].json())).status_code == 200


async def test_refresh_token_is_refused_once_its_successor_is_used(client, tokens):
    second_tokens = (await refresh_tokens(client, tokens)).json()
    await refresh_tokens(client, second_tokens)

    assert (await refresh_tokens(client, tokens)).status_code == 401


async def test_replay_of_superseded_refresh_token_ends_session(client, tokens):
    second_tokens = (await refresh_tokens(client, tokens)).json()
    third_tokens = (await refresh_tokens(client, second_tokens)).json()

    await refresh_tokens(client, tokens)

    assert (await refresh_tokens(client, third_tokens)).status_code == 401


async def test_expired_refresh_token_is_refused(client, settings):
    settings.refresh_token_lifetime_days = -1
    tokens = (await sign_up(client)).json()

    assert (await refresh_tokens(client, tokens)).status_code == 401


@pytest.mark.parametrize("refresh_token", ["", "malformed", "0" * 32 + ".unknown"])
async def test_unknown_refresh_token_is_refused(client, refresh_token):
    assert (await refresh_tokens(client, {"refreshToken": refresh_token})).status_code == 401


@pytest.mark.parametrize("use_tokens", [list_homes, refresh_tokens])
async def test_logout_revokes_tokens(client, tokens, use_tokens):
    await log_out(client, tokens)

    assert (await use_tokens(client, tokens)).status_code == 401


async def test_logout_revokes_successor_whose_response_was_lost(client, tokens):
    lost_tokens = (await refresh_tokens(client, tokens)).json()

    await log_out(client, tokens)

    assert (await refresh_tokens(client, lost_tokens)).status_code == 401


async def test_logout_keeps_other_devices_signed_in(client, tokens):
    other_tokens = (await log_in(client)).json()

    await log_out(client, tokens)

    assert (await refresh_tokens(client, other_tokens)).status_code == 200


async def test_repeated_logout_succeeds(client, tokens):
    await log_out(client, tokens)

    assert (await log_out(client, tokens)).status_code == 204


async def test_cleanup_deletes_only_expired_sessions(client, settings, context):
    await sign_up(client, "active@example.com")
    settings.refresh_token_lifetime_days = -1
    await sign_up(client, "expired@example.com")

    await delete_expired_tokens(context)

    async with context.database.begin() as session:
        emails = await session.scalars(select(User.email).join(LoginSession))
    assert emails.all() == ["active@example.com"]
