"""The stored copy of FHFA's House Price Index."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import asdict

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from lintel.valuation.index_file import IndexRecord
from lintel.valuation.market import NATIONAL_REGION_CODE, PriceIndex, get_quarter_ordinal
from lintel.valuation.models import PriceIndexValue


async def replace_price_index(session: AsyncSession, *, records: Sequence[IndexRecord]) -> None:
    """Replace every value, because each FHFA release revises the earlier quarters."""
    await session.execute(delete(PriceIndexValue))
    await session.execute(insert(PriceIndexValue), [asdict(record) for record in records])


async def load_price_index(session: AsyncSession, *, state_code: str | None) -> PriceIndex:
    """Return the national series and that of `state_code`."""
    query = select(PriceIndexValue).where(
        PriceIndexValue.region_code.in_([state_code, NATIONAL_REGION_CODE])
    )
    price_index: dict[str, dict[int, float]] = defaultdict(dict)
    for row in await session.scalars(query):
        price_index[row.region_code][get_quarter_ordinal(row.year, row.quarter)] = row.value
    return price_index
