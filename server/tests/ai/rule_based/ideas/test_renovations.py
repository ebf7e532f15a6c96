"""Checks that hold for every entry of the data files."""

import pytest

from lintel.ai.rule_based.ideas.renovations import load_renovations
from tests.ai.rule_based.ideas.conversations import get_reply

pytestmark = pytest.mark.parametrize("renovation", load_renovations(), ids=lambda item: item.title)


def collect_proposals(*texts):
    """Follow every suggested reply until it gives a proposal."""
    reply = get_reply(*texts)
    if reply.proposal:
        return [reply.proposal]
    assert len(texts) <= 2, f"No proposal after {texts}"
    return [item for text in reply.suggested_replies for item in collect_proposals(*texts, text)]


def test_suggested_replies_lead_to_its_proposal(renovation):
    proposals = collect_proposals(renovation.title)

    assert {proposal.title for proposal in proposals} == {renovation.title}


def test_unit_costs_exist_exactly_if_there_is_a_size(renovation):
    has_unit_costs = {approach.unit_cost != (0, 0) for approach in renovation.approaches}

    assert has_unit_costs == {renovation.size is not None}
