import pytest
from joserfc.jwk import ECKey, OctKey, RSAKey

from tests.api_requests import get_error

ROTATED_KEY = ECKey.generate_key(parameters={"kid": "second", "alg": "ES256"})


@pytest.mark.parametrize(
    "overrides",
    [
        {"iss": "another-issuer"},
        {"iss": None},
        {"aud": "another-app"},
        {"aud": "another-app", "azp": "lintel-app"},
        {"aud": ["lintel-app", "another-app"], "azp": "another-app"},
        {"exp": 1_700_000_000},
        {"exp": None},
        {"nonce": "another-nonce"},
        {"nonce": None},
        {"sub": ""},
        {"email": None},
        {"email_verified": False},
        {"email_verified": "false"},
    ],
    ids=str,
)
async def test_invalid_claim_is_refused(log_in_with_openid, overrides):
    response = await log_in_with_openid(**overrides)

    assert get_error(response) == (401, "openid_failed")


@pytest.mark.parametrize(("key_class", "algorithm"), [(RSAKey, "RS256"), (OctKey, "HS256")])
async def test_signature_by_unpublished_key_is_refused(log_in_with_openid, key_class, algorithm):
    key = key_class.generate_key(parameters={"kid": "first", "alg": algorithm})

    assert (await log_in_with_openid(key=key)).json()["code"] == "openid_failed"


@pytest.mark.parametrize(
    "id_token",
    [
        "malformed",
        "a.b.c",
        "é.é.é",
        "W10.e30.",
        "eyJhbGciOiJub25lIn0.e30.",
        "eyJhbGciOiJSUzI1NiJ9.a.a",
    ],
)
async def test_malformed_id_token_is_refused(log_in_with_openid, id_token):
    assert (await log_in_with_openid(id_token)).json()["code"] == "openid_failed"


async def test_rotated_key_is_accepted(log_in_with_openid, provider):
    await log_in_with_openid()
    provider.publish_key(ROTATED_KEY)

    assert (await log_in_with_openid(key=ROTATED_KEY)).status_code == 200


async def test_withdrawn_key_is_refused(log_in_with_openid, provider):
    await log_in_with_openid()
    provider.publish_key(ROTATED_KEY)

    assert (await log_in_with_openid()).json()["code"] == "openid_failed"


async def test_nonce_is_single_use(client, log_in_with_openid):
    first_response = await log_in_with_openid()

    second_response = await client.send(first_response.request)

    assert (first_response.status_code, second_response.status_code) == (200, 401)


@pytest.mark.parametrize("nonce", ["", "chosen-by-client"])
async def test_nonce_must_come_from_server(client, provider, nonce):
    body = {"idToken": provider.create_id_token(nonce=nonce), "nonce": nonce}

    response = await client.post("/auth/openid/login", json=body)

    assert response.json()["code"] == "openid_failed"


async def test_missing_key_set_is_reported_as_outage(log_in_with_openid, provider):
    del provider.documents["/keys"]

    assert (await log_in_with_openid()).status_code == 503


async def test_discovery_document_of_another_issuer_is_not_trusted(log_in_with_openid, provider):
    provider.discovery_document["issuer"] = "another-issuer"

    assert (await log_in_with_openid()).status_code == 503
