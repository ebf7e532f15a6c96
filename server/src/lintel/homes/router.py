from http import HTTPStatus

from fastapi import APIRouter

from lintel.auth.dependencies import CurrentUser
from lintel.core.dependencies import AppContext, Session
from lintel.homes import service
from lintel.homes.dependencies import HomeWrite, OnHomeUpdated, OwnedHome
from lintel.homes.models import Home
from lintel.homes.schemas import HomeCreate, HomeRead, HomeUpdate

router = APIRouter(prefix="/homes", tags=["homes"])


@router.get("")
async def list_homes(user: CurrentUser, session: Session) -> list[HomeRead]:
    return await service.list_homes(session, user_id=user.id)


@router.post("", response_model=HomeRead, status_code=HTTPStatus.CREATED)
async def create_home(write: HomeWrite, body: HomeCreate) -> Home:
    return await service.create_home(write, body)


@router.get("/{home_id}", response_model=HomeRead)
async def get_home(home: OwnedHome) -> Home:
    return home


@router.patch("/{home_id}", response_model=HomeRead)
async def update_home(
    write: HomeWrite, home: OwnedHome, body: HomeUpdate, on_updated: OnHomeUpdated
) -> Home:
    service.update_home(write, home, body)
    await on_updated(write.session, home=home)
    return home


@router.delete("/{home_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_home(write: HomeWrite, home: OwnedHome, context: AppContext) -> None:
    await service.delete_home(write, home, storage=context.storage)
