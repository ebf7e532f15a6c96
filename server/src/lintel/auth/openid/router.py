from fastapi import APIRouter, Depends

from lintel.auth.openid import service
from lintel.auth.openid.schemas import NonceRead, OpenIdProviderRead, OpenIdSessionCreate
from lintel.auth.rate_limits import limit_sign_ins
from lintel.auth.schemas import SessionRead
from lintel.core.dependencies import AppContext, Session

router = APIRouter(prefix="/openid")


@router.get("")
async def get_openid_provider(context: AppContext) -> OpenIdProviderRead | None:
    """Return the configured provider, or null if there is none."""
    return service.get_provider(context.settings)


@router.post("/nonce", dependencies=[Depends(limit_sign_ins)])
async def create_openid_nonce(context: AppContext) -> NonceRead:
    """Return a single-use nonce for the authorization request."""
    return NonceRead(nonce=await service.create_nonce(context.redis))


@router.post("/login", dependencies=[Depends(limit_sign_ins)])
async def log_in_with_openid(
    body: OpenIdSessionCreate, session: Session, context: AppContext
) -> SessionRead:
    """Exchange the provider's ID token for a session, creating the user on first sign-in."""
    return await service.log_in(session, id_token=body.id_token, nonce=body.nonce, context=context)
