from lintel.ai.rule_based.analysis.narratives import split_narratives
from tests.ai.rule_based.analysis.layout import build_blocks, list_texts


def test_defects_of_three_trades_are_split():
    blocks = build_blocks(
        "The gutters are clogged. Clean them. The faucet drips. The carpet is stained."
    )

    assert list_texts(split_narratives(blocks)) == [
        "The gutters are clogged. Clean them.",
        "The faucet drips.",
        "The carpet is stained.",
    ]


def test_hazard_of_another_trade_is_split_off():
    blocks = build_blocks("The faucet drips. The handrail is loose.")

    assert list_texts(split_narratives(blocks)) == ["The faucet drips.", "The handrail is loose."]


def test_two_lesser_defects_stay_together():
    blocks = build_blocks("The faucet drips. The grout is cracked.")

    assert list_texts(split_narratives(blocks)) == ["The faucet drips. The grout is cracked."]


def test_inline_number_is_left_out_of_a_part():
    blocks = build_blocks("The faucet drips. (2) Breaker 9 is double-tapped.")

    [_, part] = split_narratives(blocks)

    assert list_texts(part.sentences) == ["Breaker 9 is double-tapped."]
