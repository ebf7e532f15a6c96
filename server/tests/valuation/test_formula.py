import pytest

from lintel.valuation.formula import HomeValue, calculate_home_value


def calculate_value(purchase_price, market_factor=1, invested=0, open_repairs=0):
    return calculate_home_value(
        purchase_price=purchase_price,
        market_factor=market_factor,
        invested_complete=invested,
        open_high_priority_cost_mid=open_repairs,
    )


def test_range_is_eight_percent_around_the_mid():
    value = calculate_value(400_000)

    assert (value.low, value.mid, value.high) == (368_000, 400_000, 432_000)


def test_all_terms_combine():
    value = calculate_value(400_000, market_factor=1.25, invested=30_000, open_repairs=8_000)

    assert value == HomeValue(
        market_change=100_000, invested_value=18_000, mid=510_000, low=469_200, high=550_800
    )


@pytest.mark.parametrize(
    ("market_factor", "expected_mid"),
    [(0.2, 70_000), (0.7, 70_000), (1.8, 180_000), (4.5, 180_000)],
)
def test_market_factor_is_clamped(market_factor, expected_mid):
    assert calculate_value(100_000, market_factor).mid == expected_mid


def test_falling_market_gives_a_negative_change():
    assert calculate_value(300_000, market_factor=0.9).market_change == -30_000


def test_terms_are_whole_dollars_that_sum_to_the_mid():
    value = calculate_value(333_333, market_factor=1.569, invested=1_001, open_repairs=275)

    assert (value.market_change, value.invested_value, value.mid) == (189_666, 601, 523_325)


def test_repairs_above_the_value_give_zero():
    value = calculate_value(20_000, open_repairs=45_000)

    assert (value.low, value.mid, value.high) == (0, 0, 0)
