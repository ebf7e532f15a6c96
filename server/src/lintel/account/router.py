from http import HTTPStatus

from fastapi import APIRouter

from lintel.account import service
from lintel.account.schemas import PasswordUpdate
from lintel.auth.dependencies import CurrentUser
from lintel.auth.rate_limits import limit_password_attempts
from lintel.auth.schemas import SessionRead
from lintel.core.dependencies import AppContext, Session

router = APIRouter(prefix="/account", tags=["account"])


@router.post("/password")
async def change_password(
    body: PasswordUpdate, user: CurrentUser, session: Session, context: AppContext
) -> SessionRead:
    """Revoke all of the user's tokens, and return new ones for this device."""
    await limit_password_attempts(context, email=user.email)
    return await service.change_password(session, email=user.email, update=body, context=context)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(user: CurrentUser, session: Session, context: AppContext) -> None:
    await service.delete_account(session, user_id=user.id, storage=context.storage)
