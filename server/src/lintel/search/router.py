from typing import Annotated

from fastapi import APIRouter, Query

from lintel.auth.dependencies import CurrentUser
from lintel.core.dependencies import Session
from lintel.core.schemas import MAX_SHORT_TEXT_LENGTH
from lintel.search import service
from lintel.search.schemas import SearchResultRead

router = APIRouter(tags=["search"])


@router.get("/search")
async def search_records(
    query: Annotated[str, Query(max_length=MAX_SHORT_TEXT_LENGTH)],
    user: CurrentUser,
    session: Session,
) -> list[SearchResultRead]:
    """Return the best matches of each kind, grouped by kind. Every word of `query` must match."""
    return await service.search_records(session, query=query, user_id=user.id)
