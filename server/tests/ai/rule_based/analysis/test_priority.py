import pytest

from lintel.ai.rule_based.analysis.priority import choose_priority
from lintel.ai.schemas import Priority
from tests.ai.rule_based.analysis.layout import build_block, build_blocks


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("## Safety Hazard\nThe step is broken.", Priority.SAFETY),
        ("Major Concern: The step is broken.", Priority.MAJOR),
        ("The step is broken.\nPriority: Low", Priority.MINOR),
        ("The step is broken. MONITOR.", Priority.MONITOR),
        ("The step is broken and is a trip hazard.", Priority.SAFETY),
        ("The step has cosmetic chips.", Priority.MINOR),
    ],
)
def test_inspector_severity_overrides_default(text, expected):
    assert choose_priority([build_block(text)], default=Priority.MODERATE) is expected


@pytest.mark.parametrize(
    "text",
    [
        "## Repair or Replace\nThe step is broken.",
        "## Safety Controls\nThe label is torn.",
        "The step is chipped but is not a safety concern.",
        "The safety pan is rusted.",
    ],
)
def test_default_applies_when_no_severity_is_stated(text):
    assert choose_priority([build_block(text)], default=Priority.MODERATE) is Priority.MODERATE


def test_passing_adjective_does_not_hide_known_hazard():
    block = build_block("There is minor scorching at the breaker.")

    assert choose_priority([block], default=Priority.SAFETY) is Priority.SAFETY


def test_summary_category_rates_finding():
    group = build_blocks("The step is broken.", "# Safety Concerns\nThe step is broken.")

    assert choose_priority(group, default=Priority.MINOR) is Priority.SAFETY
