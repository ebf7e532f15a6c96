from collections.abc import Sequence
from dataclasses import asdict
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lintel.ai.schemas import AnalysisProvider
from lintel.core.clock import get_current_time
from lintel.core.context import Context
from lintel.core.errors import ApiError, ErrorCode
from lintel.core.events import ChangePublisher, Resource
from lintel.core.lists import fetch_list
from lintel.core.ownership import get_owned, lock_owned_rows
from lintel.homes.models import Home
from lintel.valuation.address import parse_address
from lintel.valuation.basis import load_estimate_basis, load_home_market
from lintel.valuation.formula import calculate_home_value
from lintel.valuation.market import MarketSource
from lintel.valuation.models import ValueEstimate
from lintel.valuation.schemas import EstimateBasis, EstimateRead


async def list_estimates(session: AsyncSession, *, home: Home) -> list[EstimateRead]:
    """Return the history, oldest first. It is hidden, not deleted, while there is no price."""
    if home.purchase_price is None:
        return []
    query = select(ValueEstimate).filter_by(home_id=home.id).order_by(ValueEstimate.as_of)
    return await fetch_list(session, query, EstimateRead)


async def create_estimate(
    context: Context,
    *,
    user_id: UUID,
    home_id: UUID,
    as_of: date | None = None,
    client_id: str | None = None,
) -> ValueEstimate:
    """Store or replace the estimate of `as_of`. No transaction is open during the provider call."""
    as_of = _resolve_estimate_date(as_of)
    async with context.database.begin() as session:
        home = await _get_priced_home(session, home_id, user_id=user_id)
        market = await load_home_market(session, home=home)

    market_basis = await market.request_basis(context.ai_provider, as_of)

    async with context.database.begin() as session:
        await lock_owned_rows(session, user_id)
        home = await _get_priced_home(session, home_id, user_id=user_id)
        basis = await load_estimate_basis(session, home=home, market_basis=market_basis)
        query = select(ValueEstimate).filter_by(home_id=home_id, as_of=as_of)
        estimate = await session.scalar(query) or ValueEstimate(home_id=home_id, as_of=as_of)
        _apply_basis(estimate, basis)
        session.add(estimate)
        # The purchase date or the address may have been edited during the provider call.
        await correct_estimates(session, home=home)
        publisher = ChangePublisher(
            session=session, redis=context.redis, user_id=user_id, client_id=client_id
        )
        publisher.publish(Resource.ESTIMATES)
    return estimate


async def correct_estimates(session: AsyncSession, *, home: Home) -> None:
    """Recalculate each estimate that was made with another purchase price, date or state.

    Its ledger totals stay. After a change of date or state, its market factor comes from FHFA's
    figures, so that editing a home never waits for a model.
    """
    estimates = await _find_outdated_estimates(session, home)
    if home.purchase_price is None or not estimates:
        return
    market = await load_home_market(session, home=home)
    for estimate in estimates:
        basis = EstimateBasis.model_validate(estimate.basis)
        basis.purchase_price = home.purchase_price
        has_same_state = basis.market_state == market.location.state_name
        if basis.purchase_date != home.purchase_date or not has_same_state:
            basis = basis.model_copy(update=market.calculate_basis(estimate.as_of).model_dump())
        _apply_basis(estimate, basis)


async def _find_outdated_estimates(session: AsyncSession, home: Home) -> Sequence[ValueEstimate]:
    current_values = {
        "purchase_price": home.purchase_price,
        "purchase_date": home.purchase_date.isoformat() if home.purchase_date else None,
        "market_state": parse_address(home.address_text).state_name,
    }
    query = select(ValueEstimate).where(
        ValueEstimate.home_id == home.id, ~ValueEstimate.basis.contains(current_values)
    )
    return (await session.scalars(query)).all()


def _apply_basis(estimate: ValueEstimate, basis: EstimateBasis) -> None:
    home_value = calculate_home_value(
        purchase_price=basis.purchase_price,
        market_factor=basis.market_factor,
        invested_complete=basis.invested_complete,
        open_high_priority_cost_mid=basis.open_high_priority_cost_mid,
    )
    for name, amount in asdict(home_value).items():
        setattr(estimate, name, amount)
    is_chat_model = basis.market_source is MarketSource.CHAT_MODEL
    estimate.analysis_provider = (
        AnalysisProvider.CHAT_MODEL if is_chat_model else AnalysisProvider.RULE_BASED
    )
    estimate.basis = basis.model_dump(mode="json")
    estimate.updated_at = get_current_time()


async def _get_priced_home(session: AsyncSession, home_id: UUID, *, user_id: UUID) -> Home:
    home = await get_owned(session, Home, home_id, user_id=user_id)
    if home.purchase_price is None:
        raise ApiError(
            ErrorCode.PURCHASE_PRICE_REQUIRED, f"Home with id={home_id} has no purchasePrice"
        )
    return home


def _resolve_estimate_date(as_of: date | None) -> date:
    today = get_current_time().date()
    # A phone's date is at most one day ahead of UTC.
    latest_date = today + timedelta(days=1)
    if as_of and as_of > latest_date:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"asOf={as_of} is later than {latest_date}")
    return as_of or today
