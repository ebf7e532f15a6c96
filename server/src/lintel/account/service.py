from uuid import UUID

from sqlalchemy import delete, select

from lintel.account.schemas import PasswordUpdate
from lintel.auth.models import User
from lintel.auth.passwords import hash_password
from lintel.auth.schemas import SessionRead
from lintel.auth.service import authenticate_user, replace_password
from lintel.core.context import Context
from lintel.core.database import Transaction
from lintel.core.errors import ApiError, ErrorCode
from lintel.core.ownership import lock_owned_rows
from lintel.core.storage import Storage
from lintel.documents.models import Document


async def change_password(
    session: Transaction, *, email: str, update: PasswordUpdate, context: Context
) -> SessionRead:
    password_hash = await hash_password(update.new_password, settings=context.settings)
    user = await authenticate_user(
        session, email=email, password=update.current_password, context=context
    )
    if user is None:
        raise ApiError(ErrorCode.WRONG_PASSWORD, "currentPassword is incorrect")
    return await replace_password(session, user=user, password_hash=password_hash, context=context)


async def delete_account(session: Transaction, *, user_id: UUID, storage: Storage) -> None:
    """Delete the user and, by cascade, every row. The files follow once that has committed."""
    await lock_owned_rows(session, user_id)
    keys = await session.scalars(select(Document.storage_key).where(Document.is_owned_by(user_id)))
    storage.delete_after_commit(session, keys)
    await session.execute(delete(User).where(User.id == user_id))
