from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lintel.core.error_handlers import build_body_limit_response

MAX_JSON_BODY_BYTES = 1024 * 1024


class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit with an error that names the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if _is_plain_text_413(message):
                is_replaced = True
                await build_body_limit_response(scope)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def _is_plain_text_413(message: Message) -> bool:
    if message.get("status") != HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return False
    return Headers(raw=message["headers"])["content-type"].startswith("text/plain")
