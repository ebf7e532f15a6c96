import pytest

from lintel.ai.rule_based.analysis.locations import find_location
from tests.ai.rule_based.analysis.layout import build_block


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("The kitchen drain leaks.\nLocation: Under the island", "Under the island"),
        ("The fan in the upstairs hall bathroom is noisy.", "Upstairs hall bathroom"),
        ("Siding is loose on the north side.", "North side"),
        ("# Garage\n## Floor\nThe slab is cracked.", "Garage"),
        ("# Roof\nA shingle is torn.", "Roof"),
    ],
)
def test_stated_location_is_found(text, expected):
    assert find_location(build_block(text)) == expected


def test_heading_that_lists_rooms_gives_no_location():
    assert find_location(build_block("# Basement and Attic\nA pipe is corroded.")) is None
