from typing import TypeVar

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from lintel.core.ownership import OwnedT
from lintel.core.schemas import Schema

SchemaT = TypeVar("SchemaT", bound=Schema)


async def fetch_list(
    session: AsyncSession, query: Select[OwnedT], schema: type[SchemaT]
) -> list[SchemaT]:
    """Run `query` for the columns of `schema` only. ORM instances would slow a long list."""
    model = query.column_descriptions[0]["entity"]
    names = list(schema.model_fields)
    rows = await session.execute(query.with_only_columns(*(getattr(model, name) for name in names)))
    return [schema.model_validate(dict(zip(names, row, strict=True))) for row in rows]
