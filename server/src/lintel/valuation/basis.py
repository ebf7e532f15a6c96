"""Gathers the inputs of the value formula."""

import math
from dataclasses import dataclass
from datetime import date

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lintel.ai.provider import AiProvider
from lintel.ai.schemas import HIGH_PRIORITIES, AnalysisProvider, MarketContext
from lintel.expenses.models import Expense
from lintel.homes.models import Home
from lintel.projects.models import Project, ProjectStatus
from lintel.reports.models import Finding
from lintel.valuation.address import Location, parse_address
from lintel.valuation.formula import MAX_MARKET_FACTOR, clamp_market_factor
from lintel.valuation.market import MarketSource, PriceIndex, PriceRatio, calculate_price_ratio
from lintel.valuation.price_index import load_price_index
from lintel.valuation.schemas import EstimateBasis, MarketBasis

DAYS_PER_YEAR = 365.25
MARKET_FACTOR_DECIMALS = 3


@dataclass(frozen=True)
class HomeMarket:
    """What a home's market factor depends on. Using it needs no database connection."""

    location: Location
    purchase_date: date | None
    price_index: PriceIndex

    def calculate_basis(self, as_of: date) -> MarketBasis:
        """Take the factor from FHFA's figures alone."""
        return self._create_basis(self._calculate_ratio(as_of))

    async def request_basis(self, provider: AiProvider, as_of: date) -> MarketBasis:
        """Take the factor from `provider`, which receives FHFA's figure as context."""
        if self.purchase_date is None:
            return self.calculate_basis(as_of)
        ratio = self._calculate_ratio(as_of)
        context = MarketContext(
            state=self.location.state_code,
            zip_code=self.location.zip_code,
            years_since_purchase=round(
                max((as_of - self.purchase_date).days, 0) / DAYS_PER_YEAR, 1
            ),
            index_ratio=round(ratio.value, MARKET_FACTOR_DECIMALS),
        )
        is_chat_model = provider.name is AnalysisProvider.CHAT_MODEL
        source = MarketSource.CHAT_MODEL if is_chat_model else ratio.source
        return self._create_basis(PriceRatio(await provider.get_market_factor(context), source))

    def _calculate_ratio(self, as_of: date) -> PriceRatio:
        return calculate_price_ratio(
            self.price_index,
            state_code=self.location.state_code,
            purchase_date=self.purchase_date,
            as_of=as_of,
        )

    def _create_basis(self, ratio: PriceRatio) -> MarketBasis:
        market_factor = round(ratio.value, MARKET_FACTOR_DECIMALS)
        return MarketBasis(
            purchase_date=self.purchase_date,
            market_factor=clamp_market_factor(market_factor),
            market_source=ratio.source,
            market_state=self.location.state_name,
            is_market_factor_capped=market_factor > MAX_MARKET_FACTOR,
        )


async def load_home_market(session: AsyncSession, *, home: Home) -> HomeMarket:
    location = parse_address(home.address_text)
    price_index = await load_price_index(session, state_code=location.state_code)
    return HomeMarket(location, home.purchase_date, price_index)


async def load_estimate_basis(
    session: AsyncSession, *, home: Home, market_basis: MarketBasis
) -> EstimateBasis:
    invested_complete = await session.scalar(
        select(func.sum(Expense.amount))
        .join(Project)
        .where(Project.home_id == home.id, Project.status == ProjectStatus.COMPLETE)
    )
    open_cost_sum = await session.scalar(
        select(func.sum(Finding.cost_low) + func.sum(Finding.cost_high)).where(
            Finding.home_id == home.id, Finding.priority.in_(HIGH_PRIORITIES), Finding.is_open()
        )
    )
    return EstimateBasis(
        **market_basis.model_dump(),
        purchase_price=home.purchase_price,
        invested_complete=invested_complete or 0,
        open_high_priority_cost_mid=math.ceil((open_cost_sum or 0) / 2),
    )
