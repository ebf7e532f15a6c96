"""The change in house prices between two dates, from FHFA's House Price Index."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto

NATIONAL_REGION_CODE = "USA"
QUARTERS_PER_YEAR = 4

# FHFA's national change in percent, for the year that ends with the second quarter.
NATIONAL_CHANGE_BY_YEAR = {
    2016: 5.1,
    2017: 5.6,
    2018: 5.7,
    2019: 4.4,
    2020: 4.4,
    2021: 12.4,
    2022: 20.4,
    2023: 4.0,
    2024: 5.5,
    2025: 3.8,
    2026: 3.0,
}
# The annual national change in percent from 1991 to 2026.
DEFAULT_NATIONAL_CHANGE = 4.2

IndexSeries = Mapping[int, float]
"""One region's index values by quarter ordinal."""

PriceIndex = Mapping[str, IndexSeries]
"""Series by state code, and under NATIONAL_REGION_CODE."""


class MarketSource(StrEnum):
    STATE_INDEX = auto()
    NATIONAL_INDEX = auto()
    NATIONAL_RATES = auto()
    CHAT_MODEL = auto()
    NONE = auto()


@dataclass(frozen=True)
class PriceRatio:
    value: float
    source: MarketSource


def get_quarter_ordinal(year: int, quarter: int) -> int:
    """Number the quarters consecutively across years. `quarter` is from 1 to 4."""
    return year * QUARTERS_PER_YEAR + quarter - 1


def calculate_price_ratio(
    price_index: PriceIndex,
    *,
    state_code: str | None,
    purchase_date: date | None,
    as_of: date,
) -> PriceRatio:
    """Use the first that covers the purchase: the state index, the national index, the rates."""
    if purchase_date is None:
        return PriceRatio(1, MarketSource.NONE)
    start_quarter = _get_quarter_of_date(purchase_date)
    end_quarter = max(start_quarter, _get_quarter_of_date(as_of))
    for region_code, source in (
        (state_code, MarketSource.STATE_INDEX),
        (NATIONAL_REGION_CODE, MarketSource.NATIONAL_INDEX),
    ):
        series = price_index.get(region_code) if region_code else None
        if series and min(series) <= start_quarter:
            ratio = _get_index_value(series, end_quarter) / _get_index_value(series, start_quarter)
            return PriceRatio(ratio, source)
    ratio = math.prod(map(_get_national_growth, range(start_quarter + 1, end_quarter + 1)))
    return PriceRatio(ratio, MarketSource.NATIONAL_RATES)


def _get_quarter_of_date(day: date) -> int:
    return get_quarter_ordinal(day.year, math.ceil(day.month / 3))


def _get_index_value(series: IndexSeries, quarter_ordinal: int) -> float:
    """Return the latest value up to `quarter_ordinal`, as FHFA publishes months in arrears."""
    return series[max(ordinal for ordinal in series if ordinal <= quarter_ordinal)]


def _get_national_growth(quarter_ordinal: int) -> float:
    # The third and fourth quarters belong to the year that ends in the next calendar year.
    year = (quarter_ordinal + 2) // QUARTERS_PER_YEAR
    percent = NATIONAL_CHANGE_BY_YEAR.get(year, DEFAULT_NATIONAL_CHANGE)
    return math.pow(1 + percent / 100, 1 / QUARTERS_PER_YEAR)
