import logging

from sqlalchemy import exists, select

from lintel.ai.provider import AiProviderError
from lintel.core.clock import get_current_time
from lintel.core.context import Context
from lintel.core.errors import ApiError
from lintel.homes.models import Home
from lintel.valuation.models import ValueEstimate
from lintel.valuation.service import create_estimate

logger = logging.getLogger(__name__)


async def add_monthly_estimates(context: Context) -> None:
    """Add an estimate to each home that has a price, and no estimate in the current month.

    It runs daily, so that an outage delays a month's estimate instead of omitting it.
    """
    month_start = get_current_time().date().replace(day=1)
    has_estimate = exists().where(
        ValueEstimate.home_id == Home.id, ValueEstimate.as_of >= month_start
    )
    query = select(Home.id, Home.user_id).where(Home.purchase_price.is_not(None), ~has_estimate)
    async with context.database.begin() as session:
        rows = (await session.execute(query)).all()
    for home_id, user_id in rows:
        try:
            await create_estimate(context, user_id=user_id, home_id=home_id)
        except (AiProviderError, ApiError) as error:
            logger.warning("No monthly estimate for home_id=%s: %s", home_id, error)
