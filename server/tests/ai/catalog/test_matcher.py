import pytest

from lintel.ai.catalog import find_related_repairs, find_repair_by_title, match_repair


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("Breaker 9 is double-tapped.", "Double-tapped breaker"),
        ("The bathroom GFCI wouldn't reset.", "Faulty GFCI"),
        ("The laundry outlets lack GFCI protection.", "Missing GFCI protection"),
        ("The powder room toilet rocks.", "Loose toilet"),
        ("my toilet keeps running", "Toilet needs repair"),
        ("The furnace has outlived its service life.", "Furnace near the end of its life"),
        ("The A/C condenser is tilting.", "Outdoor unit not level or secure"),
        ("Pine needles have clogged the gutters.", "Clogged gutters"),
        ("The cellar stairs have no handrail.", "Missing handrail"),
        ("Mud tubes climb the pier by the hatch.", "Signs of termites"),
    ],
)
def test_text_matches_the_repair_that_it_describes(text, expected_title):
    assert match_repair(text).title == expected_title


def test_match_has_the_trade_priority_and_range_of_its_repair():
    match = match_repair("Breaker 9 is double-tapped.")

    assert (match.trade, match.priority) == ("Electrician", "safety")
    assert (match.cost_low, match.cost_high) == (125, 325)


def test_longer_component_wins_over_the_one_nested_in_it():
    assert match_repair("The garage door is dented.").title == "Damaged garage door"


def test_component_named_as_a_location_is_not_the_subject():
    assert match_repair("Beside the water heater, an outlet is loose.").title == "Loose outlet"


def test_specific_component_wins_over_a_generic_one():
    assert match_repair("An irrigation valve leaks.").title == "Sprinkler system needs repair"


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("The stairway carpet is torn.", "Carpet worn or stained"),
        ("The heat pump thermostat is old.", "Thermostat needs attention"),
        ("The toilet room door is cracked.", "Damaged or missing door"),
    ],
)
def test_head_of_a_compound_noun_is_the_subject(text, expected_title):
    assert match_repair(text).title == expected_title


def test_word_inside_a_component_is_not_a_defect():
    match = match_repair("The breaker panel is obstructed by a water softener.")

    assert match.title == "Electrical panel is hard to reach"


def test_unlisted_defect_gives_the_catch_all_repair_of_its_component():
    match = match_repair("The handrail is a length of rope.")

    assert (match.title, match.priority) == ("Railing needs attention", "safety")


def test_listed_defect_wins_over_the_catch_all_repair():
    assert match_repair("The handrail is loose.").title == "Loose or damaged railing"


def test_ambiguous_match_starts_with_a_caveat():
    match = match_repair("The gutters and downspouts are rusted.")

    assert match.explanation.startswith("This is Lintel's closest match")


def test_clear_match_has_no_caveat():
    assert match_repair("The toilet is loose.").explanation.startswith("A toilet that moves")


def test_heading_supplies_the_component_that_the_text_omits():
    match = match_repair("Loose at the base.", headings=["Plumbing", "Toilet"])

    assert match.title == "Loose toilet"


def test_title_is_matched_together_with_the_text():
    assert match_repair("Seen at the rear.", title="Leaning fence").title == "Fence needs repair"


@pytest.mark.parametrize(
    ("heading", "expected_title"),
    [("Exterior", "Loose or damaged exterior trim"), ("Bedroom", "Interior trim loose or damaged")],
)
def test_heading_selects_between_similar_repairs(heading, expected_title):
    assert match_repair("The trim is loose.", headings=[heading]).title == expected_title


def test_possible_consequence_is_not_matched_as_a_defect():
    assert not match_repair("Keep the lid on to prevent mold.").is_specific


def test_negated_defect_is_not_matched():
    assert not match_repair("There was no evidence of termite damage.").is_specific


def test_recommended_trade_overrides_the_trade_of_the_repair():
    match = match_repair("The gutters are clogged. Call a roofing contractor.")

    assert (match.title, match.trade) == ("Clogged gutters", "Roofer")


def test_recommended_general_contractor_does_not_override_a_specialist():
    assert match_repair("The toilet is loose. Call a general contractor.").trade == "Plumber"


def test_trade_named_inside_a_defect_is_not_a_recommendation():
    assert match_repair("The shed has handyman wiring.").trade == "Electrician"


def test_component_without_a_known_defect_gives_the_general_repair_of_its_trade():
    match = match_repair("The drain pipe faces north.")

    assert (match.title, match.is_specific) == ("Plumbing repair", False)


def test_unknown_text_gives_the_general_repair_of_its_section():
    assert match_repair("The widget is askew.", headings=["Electrical"]).trade == "Electrician"


@pytest.mark.parametrize("text", ["", "The widget is askew.", "\N{HOUSE BUILDING}"])
def test_unknown_text_without_headings_gives_the_general_repair(text):
    match = match_repair(text)

    assert (match.title, match.trade, match.is_specific) == ("General repair", "Handyman", False)


def test_repair_is_found_by_its_title():
    match = find_repair_by_title("Loose toilet")

    assert (match.trade, match.cost_low, match.cost_high) == ("Plumber", 150, 325)


def test_unknown_title_finds_no_repair():
    assert find_repair_by_title("Loose widget") is None


def test_related_repairs_are_distinct_and_specific():
    text = "The toilet is loose. The sky was clear. Another toilet is loose. The fence leans."

    titles = {match.title for match in find_related_repairs(text, limit=5)}

    assert titles == {"Loose toilet", "Fence needs repair"}


def test_related_repairs_stop_at_the_limit():
    assert len(find_related_repairs("The toilet is loose. The fence leans.", limit=1)) == 1
