"""Verifies an ID token against the keys that its provider publishes."""

import httpx
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import KeySet
from joserfc.jws import JWSRegistry
from pydantic import BaseModel, ValidationError

from lintel.auth.openid.schemas import OpenIdProviderRead
from lintel.auth.schemas import Email
from lintel.core.errors import ApiError, ErrorCode

SIGNATURE_ALGORITHMS = ("RS256", "PS256", "ES256")
CLOCK_SKEW_SECONDS = 60
REQUEST_TIMEOUT_SECONDS = 5


class IdentityClaims(BaseModel):
    iss: str
    sub: str
    email: Email
    email_verified: bool | None = None


class DiscoveryDocument(BaseModel):
    issuer: str
    jwks_uri: str


async def verify_id_token(
    id_token: str, *, nonce: str, provider: OpenIdProviderRead
) -> IdentityClaims:
    key_set = await _fetch_key_set(provider.issuer)
    # Providers add header parameters of their own, which a strict check would refuse.
    registry = JWSRegistry(algorithms=SIGNATURE_ALGORITHMS, strict_check_header=False)
    try:
        token = jwt.decode(id_token, key_set, registry=registry)
        CodeIDToken(
            token.claims,
            token.header,
            options={"iss": {"value": provider.issuer}, "sub": {"essential": True}},
            params={"client_id": provider.client_id, "nonce": nonce},
        ).validate(leeway=CLOCK_SKEW_SECONDS)
        return IdentityClaims.model_validate(token.claims)
    except ValidationError as error:
        raise ApiError(ErrorCode.OPENID_FAILED, "idToken has no valid email claim") from error
    except JoseError as error:
        raise ApiError(ErrorCode.OPENID_FAILED, f"idToken is invalid: {error!a}") from error


async def _fetch_key_set(issuer: str) -> KeySet:
    """Sign-ins are rare, so nothing is cached: a new or withdrawn key takes effect at once."""
    try:
        async with httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS) as client:
            response = await client.get(f"{issuer.rstrip('/')}/.well-known/openid-configuration")
            document = DiscoveryDocument.model_validate_json(response.raise_for_status().content)
            if document.issuer != issuer:
                raise ValueError(f"the document names issuer={document.issuer}")
            response = await client.get(document.jwks_uri)
            return KeySet.import_key_set(response.raise_for_status().json())
    except (httpx.HTTPError, JoseError, KeyError, ValueError) as error:
        raise ApiError(
            ErrorCode.SERVICE_UNAVAILABLE, f"discovery failed for OIDC_ISSUER={issuer}: {error}"
        ) from error
