from threading import Thread

import pytest

from tests.auth.openid.provider_stub import CLIENT_ID, ProviderStub


@pytest.fixture
def provider(settings):
    with ProviderStub() as provider:
        settings.oidc_issuer = provider.issuer
        settings.oidc_client_id = CLIENT_ID
        Thread(target=provider.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield provider
        provider.shutdown()


@pytest.fixture
def log_in_with_openid(client, provider):
    """Returns a function that signs in as the app does, with overrides for the ID token."""

    async def log_in_with_openid(id_token=None, **overrides):
        nonce = (await client.post("/auth/openid/nonce")).json()["nonce"]
        id_token = id_token or provider.create_id_token(**{"nonce": nonce} | overrides)
        return await client.post("/auth/openid/login", json={"idToken": id_token, "nonce": nonce})

    return log_in_with_openid
