import pytest

from lintel.ai.rule_based.ideas.renovations import SIZES
from lintel.ai.rule_based.ideas.sizes import add_implied_unit, parse_size
from lintel.ai.rule_based.ideas.text import normalize_text


def parse_answer(text, size_name):
    question = SIZES[size_name]
    return parse_size(add_implied_unit(normalize_text(text), question), question)


@pytest.mark.parametrize(
    ("text", "expected_area"),
    [
        ("12x16", 192),
        ("12 by 16 ft", 192),
        ("12ftx16ft", 192),
        ("12\u2019 \u00d7 16\u2019", 192),
        ("twelve by sixteen", 192),
        ("a 12-by-16-foot deck", 192),
        ("12 feet wide and 16 feet long", 192),
        ("2 cars wide and 40 feet long", 800),
        ("16 ft long, 12 wide", 192),
        ("12x16 in the back", 192),
        ("12'6\" x 16'", 200),
        ("3 x 4 m", 129),
        ("about 200 sq ft", 200),
        ("200 sq. ft.", 200),
        ("1,200sf", 1200),
        ("200 ft²", 200),
        ("two hundred and fifty square feet", 250),
        ("20 square meters", 215),
        ("200-250 sq ft", 250),
        ("around 300", 300),
        ("not 12x16, make it 14x20", 280),
        ("12x16 for under $2,000", 192),
    ],
)
def test_area_is_read_as_people_type_it(text, expected_area):
    assert parse_answer(text, "outdoor_area") == expected_area


@pytest.mark.parametrize(
    "text", ["20 ft", "0x0", "500x500", "$500", "5,99", "for our 1,800 sq ft house", "9" * 400]
)
def test_text_without_a_usable_area_gives_none(text):
    assert parse_answer(text, "outdoor_area") is None


@pytest.mark.parametrize(
    ("text", "expected_length"),
    [
        ("150 linear feet", 150),
        ("150'", 150),
        ("120 ft of 6 foot fence", 120),
        ("a 6 ft privacy fence", None),
        ("120 ft long and 6 ft tall", 120),
        ("around a 40x60 yard", 200),
    ],
)
def test_fence_length_is_distinguished_from_its_height(text, expected_length):
    assert parse_answer(text, "fence_length") == expected_length


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [
        ("eight windows", 8),
        ("8", 8),
        ("a dozen", 12),
        ("10-12", 12),
        ("a couple of windows", 2),
        ("6 old wooden windows", 6),
        ("the kitchen window", 1),
        ("the windows are drafty, all eleven of them", 11),
        ("new windows, probably 9", 9),
        ("4 upstairs and 6 downstairs", 10),
        ("two windows in each of the 3 bedrooms", 6),
        ("a window in every bedroom", None),
        ("the windows", None),
        ("our 30 year old windows", None),
    ],
)
def test_count_is_read_as_people_type_it(text, expected_count):
    assert parse_answer(text, "window_count") == expected_count


@pytest.mark.parametrize(
    ("text", "expected_area"),
    [
        ("three bedrooms and a hallway", 510),
        ("whole house", 1800),
        ("3 of them", 600),
        ("a 15x20 den and a 12x12 study", 444),
        ("not 15x20, it is 12x12", 144),
        ("the bedrooms and the hallway", None),
    ],
)
def test_rooms_are_converted_to_floor_area(text, expected_area):
    assert parse_answer(text, "floor_area") == expected_area
