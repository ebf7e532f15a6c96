import pytest

from lintel.ai.catalog import match_repair


@pytest.mark.parametrize(
    ("text", "expected_priority"),
    [
        ("The light fixture is loose.", "minor"),
        ("The light fixture is loose and hanging by its wires.", "safety"),
        ("Several siding boards are rotted.", "moderate"),
        ("The siding is severely rotted.", "major"),
        ("The siding is cracked, with no significant rot.", "moderate"),
    ],
)
def test_wording_sets_the_priority_of_a_lesser_repair(text, expected_priority):
    assert match_repair(text, is_known_defect=True).priority == expected_priority


def test_extensive_damage_multiplies_the_range():
    match = match_repair("The siding is severely rotted.", is_known_defect=True)

    assert (match.cost_low, match.cost_high) == (1800, 7200)


def test_explanation_gives_the_reason_for_the_priority():
    match = match_repair("The window glass is cracked and jagged.", is_known_defect=True)

    assert "As described, someone could be cut." in match.explanation
