from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from lintel.core.dependencies import AppContext, Session
from lintel.core.schemas import Schema

router = APIRouter(tags=["health"])


class HealthRead(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health(session: Session, context: AppContext) -> HealthRead:
    """Answer 503 unless both PostgreSQL and Redis respond."""
    await session.execute(select(1))
    await context.redis.ping()
    return HealthRead()
