from lintel.ai.rule_based.analysis.classification import select_findings
from tests.ai.rule_based.analysis.layout import build_blocks, list_texts

DEFECTS = [
    f"red:The {part} is cracked and loose." for part in ("sill", "step", "pane", "tile", "flue")
] * 3
DESCRIPTIONS = [f"The {part} appears to be in good condition." for part in ("roof", "deck")] * 8


def list_finding_texts(*paragraphs):
    return list_texts(select_findings(build_blocks("\n\n".join(paragraphs))))


def test_defect_is_selected_among_other_remarks():
    texts = list_finding_texts(
        "The roof is covered with cedar shakes.",
        "Several shakes are split and loose.",
        "No leaks were observed.",
        "This report is not a warranty against leaks or damage.",
    )

    assert texts == ["Several shakes are split and loose."]


def test_ambiguous_remark_in_style_of_findings_is_selected():
    texts = list_finding_texts(*DEFECTS, *DESCRIPTIONS, "red:The dryer duct is made of foil.")

    assert "The dryer duct is made of foil." in texts


def test_ambiguous_remark_in_plain_style_is_not_selected():
    texts = list_finding_texts(*DEFECTS, *DESCRIPTIONS, "The dryer duct is made of foil.")

    assert "The dryer duct is made of foil." not in texts


def test_row_of_form_options_is_not_selected():
    assert list_finding_texts("Condition: ☐ Cracked ☐ Loose ☐ Rotted ☐ Missing") == []


def test_no_blocks_give_no_findings():
    assert select_findings([]) == []
