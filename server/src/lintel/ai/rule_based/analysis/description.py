"""A finding's block and its repeats, to the finding that an owner reads."""

from collections.abc import Sequence

from lintel.ai.catalog import match_repair
from lintel.ai.rule_based.analysis.fields import build_quote, get_remark_text
from lintel.ai.rule_based.analysis.locations import find_location
from lintel.ai.rule_based.analysis.prices import find_price
from lintel.ai.rule_based.analysis.priority import choose_priority
from lintel.ai.rule_based.analysis.segmentation import Block
from lintel.ai.rule_based.analysis.titles import build_title
from lintel.ai.schemas import FindingDraft


def describe_finding(group: Sequence[Block]) -> FindingDraft:
    block = group[0]
    repair = match_repair(
        get_remark_text(block),
        title=block.title_text,
        headings=block.heading_texts,
        stated_price=find_price(" ".join(item.text for item in group)),
    )
    quote, page_number = build_quote(block)
    return FindingDraft(
        title=build_title(block, repair.title, confidence=repair.confidence),
        explanation=repair.explanation,
        priority=choose_priority(group, repair.priority),
        trade=repair.trade,
        location=find_location(block),
        cost_low=repair.cost_low,
        cost_high=repair.cost_high,
        evidence_quote=quote,
        evidence_page=page_number,
    )
