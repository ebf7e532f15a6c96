from lintel.ai.rule_based.analysis.check_marks import read_check_marks
from tests.ai.rule_based.analysis.layout import build_pages


def test_checked_columns_are_named_from_legend():
    pages = build_pages(
        "OK = Serviceable, RR = Repair, SH = Safety Hazard",
        "OK RR SH\nx o o\nThe door works.\no o x\nThe step is broken.",
    )

    ratings = {line.text: names for line, names in read_check_marks(pages).items()}

    assert ratings == {
        "The door works.": ("Serviceable",),
        "The step is broken.": ("Safety Hazard",),
    }


def test_row_with_missing_box_is_not_read():
    assert read_check_marks(build_pages("OK RR SH\no x\nThe step is broken.")) == {}
