from http import HTTPStatus

from fastapi import APIRouter, Depends, Response

from lintel.auth import password_reset, rate_limits, service, sessions
from lintel.auth.openid.router import router as openid_router
from lintel.auth.rate_limits import ClientIp
from lintel.auth.schemas import (
    PasswordResetConfirm,
    PasswordResetCreate,
    RefreshTokenRequest,
    SessionCreate,
    SessionRead,
    UserCreate,
)
from lintel.auth.tokens import UnauthorizedError
from lintel.core.dependencies import AppContext, Session
from lintel.core.errors import ApiError, ErrorCode
from lintel.core.task_queue import TaskName

router = APIRouter(prefix="/auth", tags=["auth"])
router.include_router(openid_router)


@router.post(
    "/signup", status_code=HTTPStatus.CREATED, dependencies=[Depends(rate_limits.limit_sign_ups)]
)
async def sign_up(body: UserCreate, session: Session, context: AppContext) -> SessionRead:
    return await service.sign_up(
        session, email=body.email, password=body.password, settings=context.settings
    )


@router.post("/login", dependencies=[Depends(rate_limits.limit_sign_ins)])
async def log_in(body: SessionCreate, session: Session, context: AppContext) -> SessionRead:
    await rate_limits.limit_password_attempts(context, email=body.email)
    return await service.log_in(session, email=body.email, password=body.password, context=context)


@router.post("/refresh")
async def refresh_session(body: RefreshTokenRequest, context: AppContext) -> SessionRead:
    # Commits before the error is raised, since a refusal can also end the session.
    async with context.database.begin() as session:
        refreshed_session = await sessions.refresh_session(
            session, refresh_token=body.refresh_token, settings=context.settings
        )
    if refreshed_session is None:
        raise UnauthorizedError("refreshToken is invalid, expired or revoked")
    return refreshed_session


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def log_out(body: RefreshTokenRequest, session: Session) -> None:
    await sessions.end_session(session, refresh_token=body.refresh_token)


@router.post("/password-reset", status_code=HTTPStatus.ACCEPTED, response_class=Response)
async def request_password_reset(
    body: PasswordResetCreate, client_ip: ClientIp, context: AppContext
) -> None:
    """Mail a reset code if `email` has an account."""
    await rate_limits.limit_password_resets(context, client_ip=client_ip, email=body.email)
    # The worker looks the user up, so neither the response nor its timing reveals an account.
    await context.task_queue.enqueue(TaskName.SEND_PASSWORD_RESET_MAIL, email=body.email)


@router.post("/password-reset/confirm", dependencies=[Depends(rate_limits.limit_sign_ins)])
async def confirm_password_reset(body: PasswordResetConfirm, context: AppContext) -> SessionRead:
    # Commits before the error is raised, so that a failed attempt is counted.
    async with context.database.begin() as session:
        new_session = await password_reset.reset_password(
            session, email=body.email, code=body.code, password=body.password, context=context
        )
    if new_session is None:
        raise ApiError(ErrorCode.INVALID_RESET_CODE, "code is incorrect, expired or already used")
    return new_session
