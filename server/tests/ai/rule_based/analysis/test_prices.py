import pytest

from lintel.ai.rule_based.analysis.prices import find_price


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Cost: $500 - $1,000", (500, 1000)),
        ("Expect between $2,000 and $3,500.", (2000, 3500)),
        ("Allow $75.00 to 150.00.", (75, 150)),
        ("Estimated cost: $450", (450, 450)),
    ],
)
def test_stated_total_is_parsed(text, expected):
    assert find_price(text) == expected


@pytest.mark.parametrize(
    "text",
    ["Allow $4 to $6 per square foot.", "Cost: $500 and up", "Allow $2-3k.", "The fee was $400."],
)
def test_other_amount_is_not_a_price(text):
    assert find_price(text) is None
