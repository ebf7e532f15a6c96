import pytest
from hypothesis import given, settings, strategies

from tests.ai.rule_based.ideas.conversations import get_ranges, get_reply


def test_missing_size_is_asked_for_with_suggestions():
    reply = get_reply("We would like a deck off the kitchen.")

    assert reply.reply == "Let's price a deck. About how big should it be?"
    assert reply.suggested_replies == ["10 by 12 ft", "12 by 16 ft", "16 by 20 ft", "Not sure"]
    assert reply.proposal is None


def test_size_completes_the_proposal():
    reply = get_reply("We would like a deck off the kitchen.", "12 by 16 feet")

    assert reply.reply == "That is 192 sq ft. Two options:"
    assert get_ranges(reply) == [("Treated wood", 3800, 7700), ("Composite", 7700, 13_400)]


def test_scope_says_what_the_prices_include_and_exclude():
    assert get_reply("a 12x16 deck").proposal.scope == (
        "A deck: 192 sq ft. The prices include footings, railing, steps and a permit. "
        "They don't include a roof, lighting or removal of an old deck."
    )


def test_question_about_inclusions_keeps_the_topic():
    assert get_reply("a 12x16 deck", "does that include a roof?").proposal.title == "Build a deck"


def test_quantity_multiplies_the_whole_price():
    reply = get_reply("replace both thermostats")

    assert get_ranges(reply) == [("Programmable", 260, 560), ("Smart", 500, 1100)]


def test_quantity_can_be_reduced_to_one():
    assert get_ranges(get_reply("two thermostats", "just one"))[0] == ("Programmable", 130, 280)


def test_cancellation_withdraws_the_proposal():
    assert get_reply("a 12x16 deck", "never mind").proposal is None


def test_details_in_the_first_message_are_not_asked_for():
    reply = get_reply("200 ft of new gutters on our two-story house")

    assert get_ranges(reply) == [("Seamless aluminum", 1800, 3800), ("Copper", 7100, 12_600)]


def test_questions_are_asked_one_at_a_time():
    assert get_reply("new gutters", "200").reply == "How many stories does the home have?"


@pytest.mark.parametrize("text", ["not sure", "I don\u2019t know", "no idea"])
def test_unknown_size_is_assumed_openly(text):
    assert get_reply("a deck", text).reply.startswith("I'll assume a typical case. That is 192 sq")


def test_unreadable_answer_repeats_the_question():
    reply = get_reply("a deck", "purple")

    assert reply.reply == "Sorry, I didn't catch that. About how big should it be?"


def test_implausible_size_gets_the_limits():
    reply = get_reply("a deck", "1200x1600")

    assert reply.reply.startswith("I can only price this from 16 sq ft to 2,500 sq ft.")


def test_negated_option_is_not_selected():
    reply = get_reply("remove a 10 ft wall, it isn't load-bearing")

    assert "10 ft of partition wall" in reply.reply


def test_answer_that_names_another_subject_keeps_the_topic():
    reply = get_reply("turn the garage into an office", "it's a one-car garage")

    assert reply.proposal.title == "Convert the garage"


def test_new_size_reprices_the_proposal():
    reply = get_reply("a 12x16 deck", "make it 10x10")

    assert get_ranges(reply) == [("Treated wood", 2000, 4000), ("Composite", 4000, 7000)]


def test_mention_of_an_item_does_not_change_the_count():
    reply = get_reply("eight windows", "does that include the window screens?")

    assert reply.proposal.scope.startswith("New windows: 8 windows")


def test_request_to_resize_asks_for_the_size_again():
    assert get_reply("a 12x16 deck", "Change the size").reply == "About how big should it be?"


def test_named_material_comes_first():
    reply = get_reply("eight windows", "I like the wood one")

    assert get_ranges(reply)[0] == ("Wood", 9200, 18_400)


@pytest.mark.parametrize(
    ("budget", "expected_reply"),
    [
        ("$2,000", "$2,000 is unlikely to be enough: prices start at about $3,800."),
        ("5k", "$5,000 may cover “Treated wood”, depending on quotes."),
        ("we can spend 20000", "$20,000 should cover any of these."),
    ],
)
def test_budget_is_compared_with_the_ranges(budget, expected_reply):
    assert get_reply("a 12x16 deck", budget).reply == expected_reply


def test_alternative_keeps_the_size():
    reply = get_reply("a 12x16 deck", "what about a patio instead?")

    assert reply.reply.startswith("Let's price a patio. That is 192 sq ft")


def test_alternative_does_not_keep_the_quantity():
    reply = get_reply("two decks, 10x10", "what about a patio instead?")

    assert reply.reply.startswith("Let's price a patio. That is 100 sq ft")


def test_different_idea_withdraws_the_proposal():
    reply = get_reply("a 12x16 deck", "actually we need a new roof")

    assert (reply.idea_title, reply.proposal) == ("Replace the roof", None)


def test_detail_of_a_remodel_is_not_a_different_idea():
    reply = get_reply("remodel our 10x12 kitchen", "we want quartz counters")

    assert reply.proposal.title == "Remodel the kitchen"


def test_second_idea_in_a_message_is_suggested():
    assert get_reply("a 15x20 patio and a fire pit").suggested_replies[0] == "Add a fire pit"


def test_question_about_duration_is_answered():
    reply = get_reply("a 12x16 deck", "How long will it take?")

    assert reply.reply == "It usually takes one to three weeks."


def test_unknown_detail_is_admitted():
    reply = get_reply("a 12x16 deck", "with a slide")

    assert reply.reply.endswith("so the ranges for “Build a deck” are unchanged.")


def test_defect_is_priced_from_the_repair_catalog():
    assert get_reply("the kitchen faucet is leaking").proposal.title == "Leaking faucet"


def test_minor_repair_can_share_a_visit():
    assert get_ranges(get_reply("my toilet wont stop running")) == [
        ("Book the repair now", 100, 250),
        ("Add it to another job", 60, 180),
    ]


def test_serious_repair_can_follow_a_second_opinion():
    reply = get_reply("the roof leaks")

    assert get_ranges(reply)[1] == ("Get a second opinion, then repair", 550, 2100)


def test_repair_is_only_suggested_if_no_defect_is_stated():
    reply = get_reply("a new garage door spring")

    assert reply.proposal is None
    assert reply.suggested_replies[0] == "Garage door spring or cable faulty"


def test_suggested_repair_is_priced_when_selected():
    reply = get_reply("a new garage door spring", "Garage door spring or cable faulty")

    assert get_ranges(reply)[0] == ("Book the repair now", 175, 400)


def test_repair_can_become_its_replacement():
    assert get_reply("the roof leaks", "what about replacing it").idea_title == "Replace the roof"


def test_repair_offers_the_replacement():
    assert get_reply("fix the fence").suggested_replies == ["Build a fence"]


def test_replacing_a_defective_part_is_a_renovation():
    assert get_reply("replace our leaking roof").idea_title == "Replace the roof"


def test_unknown_idea_gets_no_price():
    reply = get_reply("a koi pond")

    assert reply.proposal is None
    assert reply.reply.endswith("You can also save it as a project without a range.")


def test_unknown_idea_is_named_by_its_first_description():
    assert get_reply("hello", "a koi pond", "a small one").idea_title == "a koi pond"


def test_danger_gets_a_warning_first():
    assert get_reply("I smell gas near the furnace").reply.startswith("Safety first")


FRAGMENTS = [
    "deck",
    "windows",
    "fence",
    "not",
    "one",
    "12",
    "0",
    ".5",
    "x",
    "ft",
    "$",
    "k",
    "'",
    " ",
]
MESSAGES = strategies.lists(
    strategies.sampled_from(FRAGMENTS) | strategies.characters(codec="utf-8", min_codepoint=1)
).map("".join)


@settings(derandomize=True, deadline=None)
@given(strategies.lists(MESSAGES, min_size=1, max_size=3))
def test_any_text_gets_a_reply(texts):
    assert get_reply(*texts).reply != ""
