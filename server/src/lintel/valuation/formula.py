from dataclasses import dataclass

MIN_MARKET_FACTOR = 0.7
MAX_MARKET_FACTOR = 1.8
INVESTMENT_RECOVERY_RATE = 0.6
RANGE_MARGIN = 0.08


@dataclass(frozen=True)
class HomeValue:
    """The result of the formula and its intermediate terms, in whole dollars."""

    market_change: int
    invested_value: int
    mid: int
    low: int
    high: int


def clamp_market_factor(market_factor: float) -> float:
    return min(max(market_factor, MIN_MARKET_FACTOR), MAX_MARKET_FACTOR)


def calculate_home_value(
    *,
    purchase_price: int,
    market_factor: float,
    invested_complete: int,
    open_high_priority_cost_mid: int,
) -> HomeValue:
    """Apply the value formula. If the open repairs exceed the other terms, the value is 0."""
    market_price = round(purchase_price * clamp_market_factor(market_factor))
    invested_value = round(INVESTMENT_RECOVERY_RATE * invested_complete)
    mid = max(market_price + invested_value - open_high_priority_cost_mid, 0)
    return HomeValue(
        market_change=market_price - purchase_price,
        invested_value=invested_value,
        mid=mid,
        low=round(mid * (1 - RANGE_MARGIN)),
        high=round(mid * (1 + RANGE_MARGIN)),
    )
