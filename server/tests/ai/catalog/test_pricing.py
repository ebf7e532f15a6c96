import pytest

from lintel.ai.catalog import match_repair
from lintel.ai.catalog.pricing import find_count


def test_stated_count_multiplies_a_per_item_range():
    match = match_repair("Four windows are fogged.")

    assert (match.cost_low, match.cost_high) == (800, 2000)


def test_stated_count_does_not_multiply_a_per_job_range():
    match = match_repair("Four gutters are clogged.")

    assert (match.cost_low, match.cost_high) == (110, 275)


def test_stated_price_replaces_the_range():
    match = match_repair("Four windows are fogged.", stated_price=(900, 1100))

    assert (match.cost_low, match.cost_high) == (900, 1100)


def test_explanation_attributes_a_stated_price_to_the_inspector():
    match = match_repair("Four windows are fogged.", stated_price=(900, 1100))

    assert match.explanation.endswith("same frame. The range is your inspector's own estimate.")


@pytest.mark.parametrize(
    ("text", "expected_ending"),
    [
        ("Four windows are fogged.", "The range assumes 4 windows."),
        ("A window is fogged.", "The range assumes one window."),
        ("Smoke alarms are missing.", "The range assumes 3 alarms."),
        ("The gutters are clogged.", "The range assumes cleaning a typical house."),
    ],
)
def test_explanation_ends_with_the_assumption_of_the_range(text, expected_ending):
    assert match_repair(text).explanation.endswith(expected_ending)


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [
        ("Three outlets are dead.", 3),
        ("We found 12 loose kitchen outlets.", 12),
        ("Two of the outlets are dead.", 2),
        ("Location: bedroom Both outlets are dead.", 2),
    ],
)
def test_count_precedes_the_noun(text, expected_count):
    assert find_count(text, ["outlets"]) == expected_count


@pytest.mark.parametrize(
    "text",
    [
        "The 3 prong outlets are dead.",
        "The two-prong outlets are dead.",
        "The 20 amp outlets are dead.",
        "The bedroom 2 outlets are dead.",
        "7 Exterior outlets are dead.",
        "See 4.2 outlets.",
        "The 1978 outlets are dead.",
        "It has two floors. Outlets are dead.",
    ],
)
def test_measurement_or_identifier_is_not_a_count(text):
    assert find_count(text, ["outlets"]) is None
