from lintel.ai.rule_based.analysis.merging import merge_repeats
from tests.ai.rule_based.analysis.layout import build_blocks

GATE = "## Fence\nThe gate hinge is broken."
FLUE = "## Chimney\nThe flue liner is cracked."
TRAP = "## Sink\nThe trap leaks into the cabinet."


def list_page_groups(*texts):
    groups = merge_repeats(build_blocks(*texts))
    return [[block.page_number for block in group] for group in groups]


def test_front_summary_merges_into_body():
    assert list_page_groups(f"# Summary\n{FLUE}", f"# Details\n{GATE}", FLUE) == [[2], [3, 1]]


def test_back_summary_merges_into_body():
    assert list_page_groups(GATE, FLUE, f"# Summary\n{GATE}\n{FLUE}") == [[1, 3], [2, 3]]


def test_shortened_summary_item_merges():
    summary = "# Summary\n1. Chimney: cracked liner"

    assert list_page_groups(GATE, FLUE, summary) == [[1], [2, 3]]


def test_summary_without_heading_merges():
    groups = list_page_groups(f"{GATE}\n{FLUE}\n{TRAP}", GATE, FLUE, TRAP)

    assert groups == [[2, 1], [3, 1], [4, 1]]


def test_item_found_only_in_summary_is_kept():
    assert list_page_groups(GATE, FLUE, f"# Summary\n{GATE}\n{TRAP}") == [[1, 3], [2], [3]]


def test_same_sentence_for_two_rooms_stays_separate():
    groups = list_page_groups(GATE, f"# Kitchen\n{TRAP}", f"# Bathroom\n{TRAP}")

    assert groups == [[1], [2], [3]]


def test_caption_after_finding_is_dropped():
    assert list_page_groups(f"{GATE}\n\nPhoto 1 Snapped pin") == [[1]]


def test_caption_that_alone_states_defect_is_kept():
    assert list_page_groups(GATE, "", "Photo 7 Rotted porch column") == [[1], [3]]
