from tests.api_requests import get_error
from tests.auth.requests import confirm_reset, sign_up


async def test_provider_is_null_when_not_configured(client):
    assert (await client.get("/auth/openid")).json() is None


async def test_configured_provider_is_described(client, provider, settings):
    settings.oidc_name = "Example ID"

    response = await client.get("/auth/openid")

    assert response.json() == {
        "name": "Example ID",
        "issuer": provider.issuer,
        "clientId": "lintel-app",
    }


async def test_login_is_refused_when_no_provider_is_configured(log_in_with_openid, settings):
    settings.oidc_issuer = None

    assert (await log_in_with_openid()).json()["code"] == "openid_failed"


async def test_first_login_creates_user_without_password(log_in_with_openid):
    user = (await log_in_with_openid(email="New@Example.com")).json()["user"]

    assert (user["email"], user["hasPassword"]) == ("new@example.com", False)


async def test_identity_keeps_its_user_when_email_claim_changes(log_in_with_openid):
    await log_in_with_openid(sub="subject-1", email="first@example.com")

    response = await log_in_with_openid(sub="subject-1", email="second@example.com")

    assert response.json()["user"]["email"] == "first@example.com"


async def test_same_subject_of_another_issuer_is_another_user(
    log_in_with_openid, provider, settings
):
    await log_in_with_openid(sub="subject-1", email="first@example.com")
    issuer = settings.oidc_issuer = provider.discovery_document["issuer"] = f"{provider.issuer}/"

    response = await log_in_with_openid(iss=issuer, sub="subject-1", email="second@example.com")

    assert response.json()["user"]["email"] == "second@example.com"


async def test_matching_email_does_not_open_password_account(client, log_in_with_openid):
    await sign_up(client, "owner@example.com")

    response = await log_in_with_openid(email="owner@example.com")

    assert get_error(response) == (409, "openid_email_taken")


async def test_matching_email_does_not_open_account_of_another_subject(log_in_with_openid):
    await log_in_with_openid(sub="subject-1", email="owner@example.com")

    response = await log_in_with_openid(sub="subject-2", email="owner@example.com")

    assert response.json()["code"] == "openid_email_taken"


async def test_sign_up_does_not_add_password_to_openid_account(client, log_in_with_openid):
    await log_in_with_openid(email="owner@example.com")

    assert (await sign_up(client, "owner@example.com")).json()["code"] == "email_taken"


async def test_password_reset_revokes_identity(client, log_in_with_openid, obtain_reset_code):
    await log_in_with_openid()

    await confirm_reset(client, await obtain_reset_code())

    assert (await log_in_with_openid()).json()["code"] == "openid_email_taken"
