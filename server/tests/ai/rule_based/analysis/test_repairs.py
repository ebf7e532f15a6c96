from lintel.ai.rule_based.analysis.repairs import find_main_statement, match_block
from tests.ai.rule_based.analysis.layout import build_block

TWO_DEFECTS = (
    "The doorbell is broken and its button is loose, so have a new chime and button fitted. "
    "A junction box is open."
)


def test_later_hazard_sets_priority():
    repair = match_block(build_block(TWO_DEFECTS), stated_price=None)

    assert (repair.title, repair.priority) == ("Open junction box", "safety")


def test_later_hazard_is_main_statement():
    assert find_main_statement(build_block(TWO_DEFECTS)) == "A junction box is open."


def test_range_covers_both_repairs():
    repair = match_block(build_block(TWO_DEFECTS), stated_price=None)

    assert (repair.cost_low, repair.cost_high) == (135, 400)


def test_stated_price_is_not_added_to():
    repair = match_block(build_block(TWO_DEFECTS), stated_price=(90, 110))

    assert (repair.cost_low, repair.cost_high) == (90, 110)


def test_possible_consequence_is_no_second_defect():
    block = build_block("The faucet drips. This can lead to mold.")

    assert match_block(block, stated_price=None).priority == "minor"
