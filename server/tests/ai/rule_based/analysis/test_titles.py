import pytest

from lintel.ai.rule_based.analysis.titles import build_title
from tests.ai.rule_based.analysis.layout import build_block

LONG_STATEMENT = (
    "The long copper pipe from the old boiler to the far radiator upstairs by the bay window leaks."
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("The gate was noted to be loose, which lets pets out.", "Gate loose"),
        ("There are holes in the soffit, recommend patching.", "Holes in soffit"),
        ("Repair: The porch light (left) was not working.", "Porch light not working"),
        ("The deck is made of cedar. Two joists are rotted.", "Two joists rotted"),
    ],
)
def test_statement_is_shortened_to_headline(text, expected):
    assert build_title(build_block(text), "General repair", confidence=0) == expected


def test_inspector_title_is_set_in_sentence_case():
    block = build_block("## FAULTY GFCI OUTLET\nIt would not reset.")

    assert build_title(block, "General repair", confidence=0) == "Faulty GFCI outlet"


def test_vague_headline_gets_its_heading():
    block = build_block("## Dishwasher\nThe handle is broken.")

    assert build_title(block, "General repair", confidence=0) == "Dishwasher: handle broken"


def test_long_statement_gives_catalog_title():
    assert build_title(build_block(LONG_STATEMENT), "Pipe leak", confidence=0.5) == "Pipe leak"


def test_fragment_gives_catalog_title_of_strong_match():
    block = build_block("## RUSTED THROUGH\nWater drips from the seam.")

    assert build_title(block, "Leaking gutter", confidence=1) == "Leaking gutter"


def test_long_statement_without_match_is_truncated():
    title = build_title(build_block(LONG_STATEMENT), "General repair", confidence=0)

    assert title == "Long copper pipe from old boiler to far radiator upstairs by bay…"
