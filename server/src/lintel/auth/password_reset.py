import hmac
import re
import secrets
import string
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from lintel.auth.models import OpenIdIdentity, PasswordResetCode
from lintel.auth.passwords import hash_password
from lintel.auth.schemas import SessionRead
from lintel.auth.service import lock_user, replace_password
from lintel.core.clock import get_current_time
from lintel.core.context import Context
from lintel.core.database import Transaction
from lintel.core.settings import Settings

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5


async def create_reset_code(session: AsyncSession, *, email: str, settings: Settings) -> str | None:
    """Return a code that replaces the user's previous one, or None if no user has `email`."""
    user = await lock_user(session, email=email)
    if user is None:
        return None
    code = "".join(secrets.choice(string.digits) for _ in range(CODE_LENGTH))
    await session.merge(
        PasswordResetCode(
            user_id=user.id,
            code_hash=_hash_code(code, settings=settings),
            attempt_count=0,
            expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    return code


async def reset_password(
    session: Transaction, *, email: str, code: str, password: str, context: Context
) -> SessionRead | None:
    """Make `password` the user's only credential, or return None if `code` is refused.

    Sign-up does not verify an address. A reset is how its real owner takes the account from
    whoever registered it, so the linked identities are revoked along with the tokens.
    """
    password_hash = await hash_password(password, settings=context.settings)
    user = await lock_user(session, email=email)
    if user is None:
        return None
    if not await _verify_code(session, user_id=user.id, code=code, settings=context.settings):
        return None
    await session.execute(delete(OpenIdIdentity).where(OpenIdIdentity.user_id == user.id))
    return await replace_password(session, user=user, password_hash=password_hash, context=context)


async def _verify_code(
    session: AsyncSession, *, user_id: UUID, code: str, settings: Settings
) -> bool:
    reset_code = await session.get(PasswordResetCode, user_id)
    if reset_code is None:
        return False
    reset_code.attempt_count += 1
    return (
        reset_code.attempt_count <= MAX_ATTEMPT_COUNT
        and reset_code.expires_at > get_current_time()
        and hmac.compare_digest(reset_code.code_hash, _hash_code(code, settings=settings))
    )


def _hash_code(code: str, *, settings: Settings) -> str:
    """The hash is keyed because a leaked plain hash of so few digits is easily reversed."""
    digits = re.sub(r"\D", "", code)
    key = settings.jwt_secret.get_secret_value()
    return hmac.new(key.encode(), digits.encode(), "sha256").hexdigest()
