import secrets
from datetime import timedelta

from redis.asyncio import Redis
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lintel.auth.models import OpenIdIdentity, User
from lintel.auth.openid.id_tokens import IdentityClaims, verify_id_token
from lintel.auth.openid.schemas import OpenIdProviderRead
from lintel.auth.schemas import SessionRead
from lintel.auth.service import create_user
from lintel.auth.sessions import start_session
from lintel.core.context import Context
from lintel.core.errors import ApiError, ErrorCode
from lintel.core.settings import Settings

NONCE_KEY_PREFIX = "openid-nonces:"
NONCE_LIFETIME = timedelta(minutes=15)


def get_provider(settings: Settings) -> OpenIdProviderRead | None:
    if not settings.oidc_issuer or not settings.oidc_client_id:
        return None
    return OpenIdProviderRead(
        name=settings.oidc_name, issuer=settings.oidc_issuer, client_id=settings.oidc_client_id
    )


async def create_nonce(redis: Redis) -> str:
    nonce = secrets.token_urlsafe(32)
    await redis.set(NONCE_KEY_PREFIX + nonce, "", ex=NONCE_LIFETIME)
    return nonce


async def log_in(
    session: AsyncSession, *, id_token: str, nonce: str, context: Context
) -> SessionRead:
    provider = get_provider(context.settings)
    if provider is None:
        raise ApiError(ErrorCode.OPENID_FAILED, "no OpenID provider is configured")
    if not await context.redis.delete(NONCE_KEY_PREFIX + nonce):
        raise ApiError(ErrorCode.OPENID_FAILED, "nonce is unknown, expired or already used")
    claims = await verify_id_token(id_token, nonce=nonce, provider=provider)
    user = await _find_linked_user(session, claims) or await _create_linked_user(session, claims)
    return await start_session(session, user=user, settings=context.settings)


async def _find_linked_user(session: AsyncSession, claims: IdentityClaims) -> User | None:
    # The locks order this sign-in with a password reset, which revokes identities and sessions.
    return await session.scalar(
        select(User)
        .join(OpenIdIdentity)
        .where(OpenIdIdentity.issuer == claims.iss, OpenIdIdentity.subject == claims.sub)
        .with_for_update(read=True)
    )


async def _create_linked_user(session: AsyncSession, claims: IdentityClaims) -> User:
    """An identity never joins an existing user: either side may have used another's address."""
    if claims.email_verified is False:
        raise ApiError(ErrorCode.OPENID_FAILED, "idToken has email_verified=false")
    user = await create_user(session, email=claims.email, password_hash=None)
    if user is None:
        raise ApiError(ErrorCode.OPENID_EMAIL_TAKEN, "the email claim belongs to an existing user")
    session.add(OpenIdIdentity(issuer=claims.iss, subject=claims.sub, user_id=user.id))
    return user
