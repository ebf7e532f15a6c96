from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lintel.core.events import Resource
from lintel.core.lists import fetch_list
from lintel.core.ownership import select_owned
from lintel.core.storage import Storage
from lintel.documents.models import Document
from lintel.homes.models import Home
from lintel.homes.schemas import HomeCreate, HomeRead, HomeUpdate
from lintel.sync.write import Write


async def list_homes(session: AsyncSession, *, user_id: UUID) -> list[HomeRead]:
    query = select_owned(Home, user_id).order_by(Home.created_at, Home.id)
    return await fetch_list(session, query, HomeRead)


async def create_home(write: Write, body: HomeCreate) -> Home:
    if existing_home := await write.find_existing(Home, body):
        return existing_home
    home = await write.insert_row(Home, body, user_id=write.user_id)
    write.publish(Resource.HOMES)
    return home


def update_home(write: Write, home: Home, body: HomeUpdate) -> None:
    write.update_row(home, body)
    write.publish(Resource.HOMES, Resource.ESTIMATES)


async def delete_home(write: Write, home: Home, *, storage: Storage) -> None:
    keys = await write.session.scalars(select(Document.storage_key).filter_by(home_id=home.id))
    storage.delete_after_commit(write.session, keys)
    await write.session.delete(home)
    write.publish(*Resource)
