from sqlalchemy import delete

from lintel.auth.models import LoginSession, PasswordResetCode
from lintel.auth.password_reset import CODE_LIFETIME_MINUTES, create_reset_code
from lintel.core.clock import get_current_time
from lintel.core.context import Context
from lintel.core.mail import send_mail


async def send_password_reset_mail(context: Context, *, email: str) -> None:
    """The code is created here, so it never enters the broker and a retry sends a fresh one."""
    async with context.database.begin() as session:
        code = await create_reset_code(session, email=email, settings=context.settings)
    if code is None:
        return
    await send_mail(
        context.settings,
        recipient=email,
        subject="Your Lintel password reset code",
        template_name="password_reset",
        variables={"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES},
    )


async def send_password_changed_mail(context: Context, *, email: str) -> None:
    await send_mail(
        context.settings,
        recipient=email,
        subject="Your Lintel password was changed",
        template_name="password_changed",
        variables={},
    )


async def delete_expired_tokens(context: Context) -> None:
    now = get_current_time()
    async with context.database.begin() as session:
        await session.execute(delete(LoginSession).where(LoginSession.expires_at <= now))
        await session.execute(delete(PasswordResetCode).where(PasswordResetCode.expires_at <= now))
