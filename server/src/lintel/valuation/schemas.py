from datetime import date
from uuid import UUID

from pydantic import Field

from lintel.ai.schemas import AnalysisProvider
from lintel.core.schemas import CalendarDate, EntityRead, Schema
from lintel.valuation.market import MarketSource


class EstimateCreate(Schema):
    as_of: CalendarDate | None = Field(default=None, description="The date on the user's phone")


class MarketBasis(Schema):
    purchase_date: date | None
    market_factor: float = Field(description="After clamping")
    market_source: MarketSource
    market_state: str | None = Field(description="The full name of the state in the address")
    is_market_factor_capped: bool = Field(description="Whether the upper limit applied")


class EstimateBasis(MarketBasis):
    purchase_price: int
    invested_complete: int
    open_high_priority_cost_mid: int


class EstimateRead(EntityRead):
    home_id: UUID
    as_of: date
    low: int
    high: int
    mid: int = Field(description="Never below 0")
    market_change: int = Field(description="What the market factor adds to the purchase price")
    invested_value: int = Field(description="What the completed projects add")
    basis: EstimateBasis
    analysis_provider: AnalysisProvider
