import pytest

from lintel.ai.rule_based.ideas.matching import find_certain_matches, find_related_titles
from lintel.ai.rule_based.ideas.message import Message
from lintel.ai.rule_based.ideas.renovations import GOALS, load_renovations


def find_title(text):
    matches = find_certain_matches(Message(text))
    return matches[0].renovation.title if matches else None


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("Off the kitchen we would like a deck", "Build a deck"),
        ("the kitchen needs new counters", "Replace the countertops"),
        (
            "the slope behind the house is washing out, add a retaining wall",
            "Build a retaining wall",
        ),
        ("kitchen cabinets are dated", "Update the kitchen cabinets"),
        ("add a ceiling fan to each of the bedrooms", "Install ceiling fans"),
    ],
)
def test_location_is_not_the_project(text, expected_title):
    assert find_title(text) == expected_title


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("staining our decks", "Refinish the deck"),
        ("the deck is gray, so we want to stain it", "Refinish the deck"),
        ("tear down the old deck", "Remove a deck or shed"),
        ("tear down the deck and build a new one", "Build a deck"),
        ("replace the deck with a patio", "Build a patio"),
        ("instead of a deck, a patio", "Build a patio"),
    ],
)
def test_verb_selects_the_project(text, expected_title):
    assert find_title(text) == expected_title


@pytest.mark.parametrize(
    "text",
    [
        "a pool table",
        "a dog door",
        "paint the mailbox",
        "cover the pool",
        "new glass in two windows",
        "a metal roof on the shed",
        "a wine cellar in the basement",
        "I don't want a deck",
    ],
)
def test_incidental_word_is_no_certain_match(text):
    assert find_title(text) is None


def test_misspelled_subject_is_related():
    assert find_related_titles(Message("redo my kitchn")) == ["Remodel the kitchen"]


def test_goal_is_related_to_the_renovations_that_serve_it():
    assert find_related_titles(Message("upstairs is too hot"))[0] == "Add a mini-split"


def test_goals_name_only_existing_renovations():
    goal_titles = {title for goal in GOALS for title in goal.titles}

    assert goal_titles - {renovation.title for renovation in load_renovations()} == set()
