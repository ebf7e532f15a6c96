from dataclasses import replace
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient
from pydantic import ValidationError
from redis.asyncio import Redis

from lintel.core.settings import Settings
from tests.api_requests import get_error
from tests.auth.requests import log_in, request_reset, sign_up

PRIVATE_ROUTES = [
    ("rate_limit_upload", "POST", "/documents"),
    ("rate_limit_ai", "POST", "/reports"),
    ("rate_limit_ai", "POST", "/reports/{id}/retry"),
    ("rate_limit_ai", "POST", "/ideas/{id}/messages"),
    ("rate_limit_ai", "POST", "/homes/{id}/estimate"),
    ("rate_limit_live_updates", "GET", "/reports/{id}/events"),
]
PUBLIC_ROUTES = [
    ("rate_limit_sign_up", "POST", "/auth/signup"),
    ("rate_limit_sign_in", "POST", "/auth/login"),
    ("rate_limit_sign_in", "POST", "/auth/openid/nonce"),
    ("rate_limit_sign_in", "POST", "/auth/openid/login"),
    ("rate_limit_sign_in", "POST", "/auth/password-reset/confirm"),
    ("rate_limit_password_reset", "POST", "/auth/password-reset"),
]


@pytest.fixture
async def other_ip_client(app):
    transport = ASGITransport(app, client=("127.0.0.2", 1024))
    async with AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


@pytest.mark.parametrize(("setting_name", "method", "path"), PUBLIC_ROUTES + PRIVATE_ROUTES)
async def test_route_is_rate_limited(create_client, user, settings, setting_name, method, path):
    setattr(settings, setting_name, "1/minute")
    client = await create_client(user)
    url = path.format(id=uuid4())
    await client.request(method, url, json={"email": "first@example.com"})

    response = await client.request(method, url, json={"email": "second@example.com"})

    assert get_error(response) == (429, "rate_limited")


async def test_retry_after_refers_to_exceeded_window(client, settings):
    settings.rate_limit_sign_in = "10/minute;1/hour"
    await log_in(client)

    response = await log_in(client)

    assert 60 < int(response.headers["Retry-After"]) <= 3600


@pytest.mark.parametrize("send_request", [log_in, request_reset])
async def test_limit_on_one_email_spans_ip_addresses(
    client, other_ip_client, settings, send_request
):
    settings.rate_limit_sign_in = settings.rate_limit_password_reset = "1/minute"
    await send_request(client, "owner@example.com")

    assert (await send_request(other_ip_client, "OWNER@example.com")).status_code == 429


async def test_ip_addresses_are_limited_separately(client, other_ip_client, settings):
    settings.rate_limit_sign_up = "1/minute"
    await sign_up(client, "first@example.com")

    assert (await sign_up(other_ip_client, "second@example.com")).status_code == 201


async def test_users_are_limited_separately(create_client, user, other_client, settings):
    settings.rate_limit_ai = "1/minute"
    client = await create_client(user)
    await other_client.post(f"/reports/{uuid4()}/retry")

    assert (await client.post(f"/reports/{uuid4()}/retry")).status_code == 404


async def test_login_works_while_redis_is_down(client, app, context, unused_tcp_port):
    await sign_up(client)
    async with Redis.from_url(f"redis://127.0.0.1:{unused_tcp_port}") as unreachable_redis:
        app.state.context = replace(context, redis=unreachable_redis)

        assert (await log_in(client)).status_code == 200


def test_malformed_limit_is_refused_at_startup(settings):
    with pytest.raises(ValidationError, match="rate_limit_ai"):
        Settings(**settings.model_dump() | {"rate_limit_ai": "ten a minute"})
