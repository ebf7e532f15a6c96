"""The WebSocket that tells a user's devices which resources to refetch."""

import asyncio
import logging
from collections.abc import Coroutine

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from lintel.auth.dependencies import get_current_user
from lintel.auth.models import User
from lintel.auth.rate_limits import limit_live_connections
from lintel.auth.tokens import AccessTokenClaims, UnauthorizedError, decode_access_token
from lintel.core.context import Context
from lintel.core.error_handlers import INFRASTRUCTURE_ERRORS
from lintel.core.errors import ApiError
from lintel.core.events import get_user_channel
from lintel.core.settings import Settings
from lintel.live.schemas import AuthenticationMessage, ReadyEvent
from lintel.live.subscriptions import open_subscription

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

logger = logging.getLogger(__name__)


async def serve_changes(websocket: WebSocket, *, context: Context) -> None:
    """Serve an accepted socket. Raises WebSocketDisconnect if the client leaves first."""
    try:
        claims = await _receive_claims(websocket, settings=context.settings)
        user = await get_current_user(claims, context)
        await limit_live_connections(user, context)
        async with asyncio.timeout(claims.remaining_seconds):
            sender = _forward_changes(websocket, user=user, claims=claims, context=context)
            await _run_until_disconnect(websocket, sender)
    except (UnauthorizedError, ValidationError, TimeoutError):
        await websocket.close(UNAUTHORIZED_CLOSE_CODE, "accessToken is invalid, expired or revoked")
    except (ApiError, *INFRASTRUCTURE_ERRORS) as error:
        logger.warning("Closing a WebSocket: %s", error)
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _receive_claims(websocket: WebSocket, *, settings: Settings) -> AccessTokenClaims:
    """The token arrives as the first message, because proxies log URLs."""
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = AuthenticationMessage.model_validate_json(await _receive_text(websocket))
    return decode_access_token(message.access_token, settings=settings)


async def _forward_changes(
    websocket: WebSocket, *, user: User, claims: AccessTokenClaims, context: Context
) -> None:
    channel = get_user_channel(user.id)
    async with open_subscription(channel, settings=context.settings) as subscription:
        await websocket.send_text(ReadyEvent().model_dump_json())
        async for message in subscription.listen():
            # Raises if the session has been revoked since the socket opened.
            await get_current_user(claims, context)
            await websocket.send_text(message["data"])


async def _run_until_disconnect(websocket: WebSocket, sender: Coroutine[None, None, None]) -> None:
    """Receive beside `sender`, which alone would never notice that the client has left."""
    tasks = (asyncio.create_task(sender), asyncio.create_task(_discard_messages(websocket)))
    try:
        await asyncio.gather(*tasks)
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)


async def _discard_messages(websocket: WebSocket) -> None:
    while True:
        await _receive_text(websocket)


async def _receive_text(websocket: WebSocket) -> str:
    """Unlike `WebSocket.receive_text`, return "" for a binary message instead of failing."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
