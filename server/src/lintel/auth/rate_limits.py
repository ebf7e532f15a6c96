"""The rate limit of each group of routes: per IP address before sign-in, and per user after."""

from typing import Annotated

from fastapi import Depends, Request

from lintel.auth.dependencies import CurrentUser
from lintel.core.context import Context
from lintel.core.dependencies import AppContext
from lintel.core.rate_limits import enforce_rate_limit


async def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientIp = Annotated[str, Depends(get_client_ip)]


async def limit_sign_ups(client_ip: ClientIp, context: AppContext) -> None:
    limits = context.settings.rate_limit_sign_up
    await enforce_rate_limit(context, limits, scope="sign-up", key=client_ip)


async def limit_sign_ins(client_ip: ClientIp, context: AppContext) -> None:
    limits = context.settings.rate_limit_sign_in
    await enforce_rate_limit(context, limits, scope="sign-in", key=client_ip)


async def limit_uploads(user: CurrentUser, context: AppContext) -> None:
    limits = context.settings.rate_limit_upload
    await enforce_rate_limit(context, limits, scope="upload", key=str(user.id))


async def limit_ai_requests(user: CurrentUser, context: AppContext) -> None:
    limits = context.settings.rate_limit_ai
    await enforce_rate_limit(context, limits, scope="AI", key=str(user.id))


async def limit_live_connections(user: CurrentUser, context: AppContext) -> None:
    limits = context.settings.rate_limit_live_updates
    await enforce_rate_limit(context, limits, scope="live-update", key=str(user.id))


async def limit_password_attempts(context: Context, *, email: str) -> None:
    """Bound the guesses at one user's password, however many IP addresses they come from."""
    limits = context.settings.rate_limit_sign_in
    await enforce_rate_limit(context, limits, scope="password", key=email)


async def limit_password_resets(context: Context, *, client_ip: str, email: str) -> None:
    limits = context.settings.rate_limit_password_reset
    for key in (client_ip, email):
        await enforce_rate_limit(context, limits, scope="password-reset", key=key)
