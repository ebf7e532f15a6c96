"""The formats of access and refresh tokens."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from lintel.auth.models import LoginSession
from lintel.core.clock import get_current_time
from lintel.core.errors import ApiError, ErrorCode
from lintel.core.settings import Settings

JWT_ALGORITHM = "HS256"


class UnauthorizedError(ApiError):
    def __init__(self, detail: str) -> None:
        super().__init__(ErrorCode.UNAUTHORIZED, detail, {"WWW-Authenticate": "Bearer"})


@dataclass(frozen=True)
class AccessTokenClaims:
    login_session_id: UUID
    expires_at: datetime

    @property
    def remaining_seconds(self) -> float:
        return (self.expires_at - get_current_time()).total_seconds()


def create_access_token(login_session: LoginSession, *, settings: Settings) -> str:
    claims = {
        "sub": str(login_session.user_id),
        "sid": str(login_session.id),
        "exp": get_current_time() + timedelta(seconds=settings.access_token_lifetime_seconds),
    }
    return jwt.encode(claims, _load_signing_key(settings), algorithm=JWT_ALGORITHM)


def decode_access_token(access_token: str, *, settings: Settings) -> AccessTokenClaims:
    try:
        claims = jwt.decode(
            access_token,
            _load_signing_key(settings),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("access token is invalid or expired") from error
    return AccessTokenClaims(UUID(claims["sid"]), datetime.fromtimestamp(claims["exp"], UTC))


def create_refresh_token(login_session: LoginSession) -> str:
    """The prefix identifies the session even after the token's hash has been replaced."""
    return f"{login_session.id.hex}.{secrets.token_urlsafe(32)}"


def parse_login_session_id(refresh_token: str) -> UUID | None:
    try:
        return UUID(refresh_token.partition(".")[0])
    except ValueError:
        return None


def hash_refresh_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)
