from collections.abc import Awaitable
from typing import Annotated, Protocol
from uuid import UUID

from fastapi import Depends, Query, Request

from lintel.auth.dependencies import CurrentUser
from lintel.core.database import Transaction
from lintel.core.dependencies import Session
from lintel.core.ownership import get_owned
from lintel.homes.models import Home
from lintel.homes.schemas import HomeRead
from lintel.sync.dependencies import IdempotentWrite
from lintel.sync.write import Write


async def get_owned_home(home_id: UUID, user: CurrentUser, session: Session) -> Home:
    return await get_owned(session, Home, home_id, user_id=user.id)


async def check_home_filter(
    user: CurrentUser,
    session: Session,
    home_id: Annotated[UUID | None, Query(alias="homeId")] = None,
) -> UUID | None:
    if home_id:
        await get_owned_home(home_id, user, session)
    return home_id


HomeIdFilter = Annotated[UUID | None, Depends(check_home_filter)]
OwnedHome = Annotated[Home, Depends(get_owned_home)]
HomeWrite = Annotated[Write, Depends(IdempotentWrite(Home, HomeRead), scope="function")]


class HomeListener(Protocol):
    """Lets a package that depends on this one react to an edit, in the same transaction."""

    def __call__(self, session: Transaction, *, home: Home) -> Awaitable[None]: ...


async def get_home_listener(request: Request) -> HomeListener:
    listener: HomeListener = request.app.state.on_home_updated
    return listener


OnHomeUpdated = Annotated[HomeListener, Depends(get_home_listener)]
