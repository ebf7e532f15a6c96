from datetime import date
from typing import Any

from sqlalchemy import BigInteger, CheckConstraint, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lintel.ai.schemas import AnalysisProvider
from lintel.core.models import Base
from lintel.homes.models import HomeEntity


class ValueEstimate(HomeEntity):
    __tablename__ = "value_estimates"
    __table_args__ = (
        UniqueConstraint("home_id", "as_of"),
        CheckConstraint("low >= 0 AND low <= high", name="range"),
    )

    low: Mapped[int] = mapped_column(BigInteger)
    high: Mapped[int] = mapped_column(BigInteger)
    mid: Mapped[int] = mapped_column(BigInteger)
    market_change: Mapped[int]
    invested_value: Mapped[int] = mapped_column(BigInteger)
    as_of: Mapped[date]
    # An EstimateBasis, by field name.
    basis: Mapped[dict[str, Any]] = mapped_column(JSONB)
    analysis_provider: Mapped[AnalysisProvider]


class PriceIndexValue(Base):
    """One quarter of FHFA's House Price Index, for a state or for the nation."""

    __tablename__ = "price_index_values"

    region_code: Mapped[str] = mapped_column(primary_key=True)
    year: Mapped[int] = mapped_column(primary_key=True)
    quarter: Mapped[int] = mapped_column(primary_key=True)
    value: Mapped[float]
