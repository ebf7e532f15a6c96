"""Users and their passwords. No function holds a database connection while it hashes."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lintel.auth.models import PasswordResetCode, User
from lintel.auth.passwords import hash_password, verify_password
from lintel.auth.schemas import SessionRead
from lintel.auth.sessions import end_all_sessions, start_session
from lintel.core.clock import get_current_time
from lintel.core.context import Context
from lintel.core.database import Transaction
from lintel.core.errors import ApiError, ErrorCode
from lintel.core.settings import Settings
from lintel.core.task_queue import TaskName


async def lock_user(session: AsyncSession, *, email: str) -> User | None:
    """Return the user, whose credentials no other transaction can change until this one ends."""
    return await session.scalar(
        select(User).where(User.email == email).with_for_update(key_share=True)
    )


async def create_user(
    session: AsyncSession, *, email: str, password_hash: str | None
) -> User | None:
    """Return the new user, or None if `email` is taken."""
    return await session.scalar(
        insert(User)
        .values(email=email, password_hash=password_hash)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )


async def sign_up(
    session: AsyncSession, *, email: str, password: str, settings: Settings
) -> SessionRead:
    password_hash = await hash_password(password, settings=settings)
    user = await create_user(session, email=email, password_hash=password_hash)
    if user is None:
        raise ApiError(ErrorCode.EMAIL_TAKEN, "email belongs to an existing user")
    return await start_session(session, user=user, settings=settings)


async def log_in(
    session: AsyncSession, *, email: str, password: str, context: Context
) -> SessionRead:
    user = await authenticate_user(session, email=email, password=password, context=context)
    if user is None:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    return await start_session(session, user=user, settings=context.settings)


async def authenticate_user(
    session: AsyncSession, *, email: str, password: str, context: Context
) -> User | None:
    """Return the user with these credentials, locked so that they stay valid until the commit."""
    async with context.database.begin() as lookup_session:
        password_hash = await lookup_session.scalar(
            select(User.password_hash).where(User.email == email)
        )
    if not await verify_password(password, password_hash, settings=context.settings):
        return None
    user = await lock_user(session, email=email)
    # The password may have been replaced during the verification.
    return user if user and user.password_hash == password_hash else None


async def replace_password(
    session: Transaction, *, user: User, password_hash: str, context: Context
) -> SessionRead:
    """Store `password_hash`, revoke the user's tokens and reset code, and start a new session."""
    user.password_hash = password_hash
    user.updated_at = get_current_time()
    await end_all_sessions(session, user_id=user.id)
    await session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user.id))
    context.task_queue.enqueue_after_commit(
        session, TaskName.SEND_PASSWORD_CHANGED_MAIL, email=user.email
    )
    return await start_session(session, user=user, settings=context.settings)
