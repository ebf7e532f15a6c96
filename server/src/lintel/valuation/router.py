from uuid import UUID

from fastapi import APIRouter, Depends

from lintel.auth.dependencies import CurrentUser
from lintel.auth.rate_limits import limit_ai_requests
from lintel.core.dependencies import AppContext, Session
from lintel.homes.dependencies import OwnedHome
from lintel.sync.dependencies import ClientId
from lintel.valuation import service
from lintel.valuation.models import ValueEstimate
from lintel.valuation.schemas import EstimateCreate, EstimateRead

router = APIRouter(prefix="/homes/{home_id}", tags=["valuation"])


@router.get("/estimates")
async def list_estimates(home: OwnedHome, session: Session) -> list[EstimateRead]:
    return await service.list_estimates(session, home=home)


@router.post("/estimate", response_model=EstimateRead, dependencies=[Depends(limit_ai_requests)])
async def create_estimate(
    home_id: UUID,
    user: CurrentUser,
    context: AppContext,
    body: EstimateCreate | None = None,
    client_id: ClientId = None,
) -> ValueEstimate:
    as_of = body.as_of if body else None
    return await service.create_estimate(
        context, user_id=user.id, home_id=home_id, as_of=as_of, client_id=client_id
    )
