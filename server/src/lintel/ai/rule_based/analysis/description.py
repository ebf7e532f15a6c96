"""A group of blocks to the finding that an owner reads."""

from collections.abc import Sequence

from lintel.ai.catalog import match_repair
from lintel.ai.rule_based.analysis.priority import choose_priority
from lintel.ai.rule_based.analysis.segmentation import Block
from lintel.ai.schemas import MAX_TITLE_LENGTH, FindingDraft


def describe_finding(group: Sequence[Block]) -> FindingDraft:
    block = group[0]
    repair = match_repair(block.text, title=block.title_text, headings=block.heading_texts)
    return FindingDraft(
        title=(block.title_text or block.sentences[0].text)[:MAX_TITLE_LENGTH],
        explanation=repair.explanation,
        priority=choose_priority(group, repair.priority),
        trade=repair.trade,
        location=None,
        cost_low=repair.cost_low,
        cost_high=repair.cost_high,
        evidence_quote=block.first_paragraph.text,
        evidence_page=block.page_number,
    )
