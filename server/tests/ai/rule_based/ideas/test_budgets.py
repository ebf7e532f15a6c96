import pytest

from lintel.ai.rule_based.ideas.budgets import parse_budget
from lintel.ai.rule_based.ideas.text import normalize_text


@pytest.mark.parametrize(
    "text",
    [
        "$15,000",
        "under $15,000.",
        "15k",
        "about 15 grand",
        "fifteen thousand dollars",
        "15 thousand",
        "our budget is around 15000",
        "$10-15k",
        "12x16 budget $15000",
    ],
)
def test_budget_is_read_as_people_type_it(text):
    assert parse_budget(normalize_text(text)) == 15_000


@pytest.mark.parametrize("text", ["1500", "2k sq ft", "8 kW", "on a budget for 200 sq ft", "$5,99"])
def test_other_numbers_are_not_a_budget(text):
    assert parse_budget(normalize_text(text)) is None
