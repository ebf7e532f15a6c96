from lintel.ai.rule_based.analysis.color_legend import read_color_ratings
from tests.ai.rule_based.analysis.layout import build_blocks


def get_ratings(introduction, *findings):
    blocks = build_blocks(introduction, *findings)
    return {block.text: rating for block, rating in read_color_ratings(blocks, blocks[1:]).items()}


def test_legend_rates_findings_in_its_color():
    ratings = get_ratings("Red text marks a hazard.", "red:The gate sags.", "The tap drips.")

    assert ratings == {"The gate sags.": "safety"}


def test_color_of_most_findings_is_no_rating():
    ratings = get_ratings("Red text marks a hazard.", "red:The gate sags.", "red:The tap drips.")

    assert ratings == {}


def test_color_of_a_component_is_no_legend():
    ratings = get_ratings("The red wire is a hazard.", "red:The gate sags.", "The tap drips.")

    assert ratings == {}
