from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from lintel.core.context import Context
from lintel.core.database import Transaction


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


AppContext = Annotated[Context, Depends(get_context)]


async def begin_transaction(context: AppContext) -> AsyncIterator[Transaction]:
    async with context.database.begin() as session:
        yield session


# The function scope commits before the response is sent, so a failed commit is never acknowledged.
Session = Annotated[Transaction, Depends(begin_transaction, scope="function")]
