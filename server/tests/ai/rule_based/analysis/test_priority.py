import pytest

from lintel.ai.rule_based.analysis.priority import choose_priority
from lintel.ai.schemas import Priority
from tests.ai.rule_based.analysis.layout import build_block, build_blocks


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("## Safety Hazard\nThe step is broken.", Priority.SAFETY),
        ("## Major Repair or Replacement\nThe step is broken.", Priority.MAJOR),
        ("Major Concern: The step is broken.", Priority.MAJOR),
        ("The step is broken.\nPriority: Low", Priority.MINOR),
        ("The step is broken. MONITOR.", Priority.MONITOR),
        ("The step is broken and is a trip hazard.", Priority.SAFETY),
        ("The trap is actively leaking.", Priority.MAJOR),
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
        "The trap is stained but has no active leak.",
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


def test_generic_rating_does_not_hide_known_hazard():
    block = build_block("## Repair or Replace\nThe step is broken.")

    assert choose_priority([block], default=Priority.SAFETY) is Priority.SAFETY


def test_explicit_rating_overrides_known_hazard():
    block = build_block("The step is broken.\nPriority: Low")

    assert choose_priority([block], default=Priority.SAFETY) is Priority.MINOR


def test_mixed_category_gives_no_severity():
    block = build_block("## Hazard or Repair\nThe step is broken.")

    assert choose_priority([block], default=Priority.MINOR) is Priority.MINOR


@pytest.mark.parametrize(
    ("default", "expected"),
    [
        (Priority.MINOR, Priority.MODERATE),
        (Priority.MODERATE, Priority.MAJOR),
        (Priority.SAFETY, Priority.SAFETY),
    ],
)
def test_urgency_raises_default_by_one_level(default, expected):
    block = build_block("The step is broken.\nTimeframe: Right away")

    assert choose_priority([block], default=default) is expected


def test_color_rating_overrides_default():
    group = [build_block("The step is broken.")]

    assert choose_priority(group, Priority.MINOR, color_rating=Priority.MAJOR) is Priority.MAJOR
