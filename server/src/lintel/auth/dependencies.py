from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from lintel.auth.models import User
from lintel.auth.sessions import get_session_user
from lintel.auth.tokens import AccessTokenClaims, decode_access_token
from lintel.core.dependencies import AppContext

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


async def get_token_claims(bearer: BearerCredentials, context: AppContext) -> AccessTokenClaims:
    return decode_access_token(bearer.credentials, settings=context.settings)


TokenClaims = Annotated[AccessTokenClaims, Depends(get_token_claims)]


async def get_current_user(claims: TokenClaims, context: AppContext) -> User:
    """Return the token's user, detached from any session.

    The request's own transaction would keep its connection during an upload or a model call.
    """
    async with context.database.begin() as session:
        return await get_session_user(session, login_session_id=claims.login_session_id)


CurrentUser = Annotated[User, Depends(get_current_user)]
