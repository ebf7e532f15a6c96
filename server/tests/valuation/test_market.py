from datetime import date

from lintel.valuation.market import calculate_price_ratio, get_quarter_ordinal

PRICE_INDEX = {
    "TX": {
        get_quarter_ordinal(2019, 2): 200,
        get_quarter_ordinal(2019, 3): 250,
        get_quarter_ordinal(2026, 2): 300,
    },
    "USA": {get_quarter_ordinal(2019, 2): 100, get_quarter_ordinal(2026, 2): 170},
}


def calculate_ratio(purchase_date, as_of, state_code=None, price_index=PRICE_INDEX):
    ratio = calculate_price_ratio(
        price_index, state_code=state_code, purchase_date=purchase_date, as_of=as_of
    )
    return round(ratio.value, 3), ratio.source


def test_state_index_gives_the_ratio_since_the_purchase_quarter():
    assert calculate_ratio(date(2019, 6, 30), date(2026, 4, 1), "TX") == (1.5, "state_index")


def test_july_is_in_the_third_quarter():
    assert calculate_ratio(date(2019, 7, 1), date(2026, 4, 1), "TX") == (1.2, "state_index")


def test_home_without_a_state_uses_the_national_index():
    assert calculate_ratio(date(2019, 5, 1), date(2026, 5, 1)) == (1.7, "national_index")


def test_state_without_a_series_uses_the_national_index():
    assert calculate_ratio(date(2019, 5, 1), date(2026, 5, 1), "OH") == (1.7, "national_index")


def test_unpublished_quarter_uses_the_latest_value():
    assert calculate_ratio(date(2019, 5, 1), date(2027, 1, 9), "TX") == (1.5, "state_index")


def test_purchase_after_the_latest_value_gives_no_change():
    assert calculate_ratio(date(2026, 11, 1), date(2027, 1, 9), "TX") == (1, "state_index")


def test_date_before_the_purchase_gives_no_change():
    assert calculate_ratio(date(2026, 5, 1), date(2019, 5, 1), "TX") == (1, "state_index")


def test_no_purchase_date_gives_no_change():
    assert calculate_ratio(None, date(2026, 5, 1), "TX") == (1, "none")


def test_national_rates_compound_without_an_index():
    ratio = calculate_ratio(date(2019, 5, 1), date(2026, 5, 1), "TX", price_index={})

    assert ratio == (1.657, "national_rates")


def test_national_rate_covers_the_year_that_ends_with_the_second_quarter():
    ratio = calculate_ratio(date(2021, 6, 1), date(2022, 6, 1), price_index={})

    assert ratio == (1.204, "national_rates")


def test_long_run_rate_applies_outside_the_known_years():
    assert calculate_ratio(date(2000, 1, 1), date(2010, 1, 1), "TX") == (1.509, "national_rates")
