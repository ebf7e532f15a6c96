"""A finding's block and its repeats, to the finding that an owner reads."""

from collections.abc import Sequence

from lintel.ai.rule_based.analysis.fields import build_quote
from lintel.ai.rule_based.analysis.locations import find_location
from lintel.ai.rule_based.analysis.prices import find_price
from lintel.ai.rule_based.analysis.priority import choose_priority
from lintel.ai.rule_based.analysis.repairs import match_block
from lintel.ai.rule_based.analysis.segmentation import Block
from lintel.ai.rule_based.analysis.titles import build_title
from lintel.ai.schemas import FindingDraft, Priority


def describe_finding(group: Sequence[Block], color_rating: Priority | None = None) -> FindingDraft:
    block = group[0]
    text = "\n".join(paragraph.text for item in group for paragraph in item.paragraphs)
    repair = match_block(block, stated_price=find_price(text))
    quote, page_number = build_quote(block)
    return FindingDraft(
        title=build_title(block, repair.title, confidence=repair.confidence),
        explanation=repair.explanation,
        priority=choose_priority(group, repair.priority, color_rating),
        trade=repair.trade,
        location=find_location(block),
        cost_low=repair.cost_low,
        cost_high=repair.cost_high,
        evidence_quote=quote,
        evidence_page=page_number,
    )
