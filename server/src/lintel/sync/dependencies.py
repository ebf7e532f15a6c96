import hashlib
from collections.abc import AsyncIterator
from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Header, Request, Response
from fastapi.responses import JSONResponse

from lintel.auth.dependencies import CurrentUser
from lintel.core.dependencies import AppContext, Session
from lintel.core.ownership import OwnedEntity, find_owned, lock_owned_rows
from lintel.core.schemas import Schema
from lintel.sync.idempotency import add_record, find_record
from lintel.sync.models import IdempotencyRecord
from lintel.sync.write import Write

TOKEN_PATTERN = r"^[!-~]{1,128}$"


async def get_idempotency_key(
    request: Request,
    key: Annotated[str | None, Header(alias="Idempotency-Key", pattern=TOKEN_PATTERN)] = None,
) -> str | None:
    """Scope the key to its method and path, so that its reuse cannot discard another write."""
    return key and hashlib.sha256(f"{request.method} {request.url.path} {key}".encode()).hexdigest()


IdempotencyKey = Annotated[str | None, Depends(get_idempotency_key)]
ClientId = Annotated[str | None, Header(alias="X-Client-Id", pattern=TOKEN_PATTERN)]


class RepeatedRequestError(Exception):
    """Stops a request that was already applied before it reaches its route."""

    def __init__(self, result: Schema | None) -> None:
        self.result = result


async def handle_repeated_request(request: Request, error: RepeatedRequestError) -> Response:
    if error.result is None:
        return Response(status_code=HTTPStatus.NO_CONTENT)
    return JSONResponse(error.result.model_dump(mode="json", by_alias=True))


@dataclass(frozen=True)
class IdempotentWrite:
    """A dependency that yields the request's `Write`, at most once for each `Idempotency-Key`.

    A repeat is answered with the current state of the row, or 204 if there is none. Declare it as
    the route's first parameter, so that it runs before the dependencies that load rows.
    """

    model: type[OwnedEntity]
    read_schema: type[Schema]

    async def __call__(
        self,
        context: AppContext,
        user: CurrentUser,
        session: Session,
        key: IdempotencyKey,
        client_id: ClientId = None,
    ) -> AsyncIterator[Write]:
        await lock_owned_rows(session, user.id)
        if record := await find_record(session, user_id=user.id, key=key):
            raise RepeatedRequestError(await self._find_result(session, record))
        write = Write(session=session, redis=context.redis, user_id=user.id, client_id=client_id)
        yield write
        add_record(session, user_id=user.id, key=key, result_id=write.result_id)

    async def _find_result(self, session: Session, record: IdempotencyRecord) -> Schema | None:
        if record.result_id is None:
            return None
        row = await find_owned(session, self.model, record.result_id, user_id=record.user_id)
        return self.read_schema.model_validate(row) if row else None
