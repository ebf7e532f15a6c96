"""The life cycle of a login session, and the rotation of its refresh token."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from lintel.auth import tokens
from lintel.auth.models import LoginSession, User
from lintel.auth.schemas import SessionRead, UserRead
from lintel.core.clock import get_current_time
from lintel.core.settings import Settings

MAX_SUCCESSOR_COUNT = 10


async def start_session(session: AsyncSession, *, user: User, settings: Settings) -> SessionRead:
    login_session = LoginSession(id=uuid4(), user_id=user.id, successor_token_hashes=[])
    session.add(login_session)
    return _issue_tokens(login_session, user=user, settings=settings)


async def refresh_session(
    session: AsyncSession, *, refresh_token: str, settings: Settings
) -> SessionRead | None:
    """Exchange `refresh_token` for a successor, or return None if it is refused.

    A token is accepted until one of its successors is used, so a client can repeat a request whose
    response was lost. Any later use means that two clients hold the session, which ends it.
    """
    login_session = await session.scalar(
        select(LoginSession)
        .where(LoginSession.id == tokens.parse_login_session_id(refresh_token))
        .where(LoginSession.expires_at > get_current_time())
        .with_for_update()
    )
    if login_session is None:
        return None

    token_hash = tokens.hash_refresh_token(refresh_token)
    if token_hash in login_session.successor_token_hashes:
        login_session.used_token_hash = token_hash
        login_session.successor_token_hashes = []
    elif token_hash != login_session.used_token_hash:
        await session.delete(login_session)
        return None

    user = await session.get_one(User, login_session.user_id)
    return _issue_tokens(login_session, user=user, settings=settings)


async def end_session(session: AsyncSession, *, refresh_token: str) -> None:
    login_session_id = tokens.parse_login_session_id(refresh_token)
    await session.execute(delete(LoginSession).where(LoginSession.id == login_session_id))


async def end_all_sessions(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(delete(LoginSession).where(LoginSession.user_id == user_id))


async def get_session_user(session: AsyncSession, *, login_session_id: UUID) -> User:
    user = await session.scalar(
        select(User).join(LoginSession).where(LoginSession.id == login_session_id)
    )
    if user is None:
        raise tokens.UnauthorizedError("access token is revoked")
    return user


def _issue_tokens(login_session: LoginSession, *, user: User, settings: Settings) -> SessionRead:
    refresh_token = tokens.create_refresh_token(login_session)
    hashes = [*login_session.successor_token_hashes, tokens.hash_refresh_token(refresh_token)]
    login_session.successor_token_hashes = hashes[-MAX_SUCCESSOR_COUNT:]
    lifetime = timedelta(days=settings.refresh_token_lifetime_days)
    login_session.expires_at = get_current_time() + lifetime
    return SessionRead(
        access_token=tokens.create_access_token(login_session, settings=settings),
        refresh_token=refresh_token,
        user=UserRead.model_validate(user),
    )
