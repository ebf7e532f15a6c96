"""The catalog's repair for a block, which may report a serious defect after a lesser one."""

from dataclasses import replace
from functools import lru_cache

from lintel.ai.catalog import RepairMatch, match_repair
from lintel.ai.rule_based.analysis.fields import find_statement, get_remark_text, list_statements
from lintel.ai.rule_based.analysis.segmentation import Block
from lintel.ai.schemas import HIGH_PRIORITIES

MIN_STATEMENT_CONFIDENCE = 0.65
MAX_STATEMENT_COUNT = 10


def match_block(block: Block, stated_price: tuple[int, int] | None) -> RepairMatch:
    repair = match_repair(
        get_remark_text(block),
        title=block.title_text,
        headings=block.heading_texts,
        stated_price=stated_price,
        is_known_defect=True,
    )
    if repair.priority in HIGH_PRIORITIES or not (serious_repairs := _find_serious_repairs(block)):
        return repair
    serious_repair = next(iter(serious_repairs.values()))
    cost_low, cost_high = stated_price or (
        repair.cost_low + serious_repair.cost_low,
        repair.cost_high + serious_repair.cost_high,
    )
    explanation = (
        f"This finding covers two repairs. The more serious one: {serious_repair.title}. "
        f"{serious_repair.explanation} The other: {repair.title}. {repair.explanation}"
    )
    return replace(serious_repair, cost_low=cost_low, cost_high=cost_high, explanation=explanation)


@lru_cache(maxsize=256)
def match_statement(statement: str) -> RepairMatch | None:
    """Return the repair that `statement` clearly describes by itself, without its headings."""
    repair = match_repair(statement)
    return repair if repair.confidence >= MIN_STATEMENT_CONFIDENCE else None


def find_main_statement(block: Block) -> str:
    """Return the first statement, unless it is of a lesser defect and a serious one follows."""
    statement = find_statement(block)
    serious_statement = next(iter(_find_serious_repairs(block)), None)
    if serious_statement is None or (repair := match_statement(statement)) is None:
        return statement
    return statement if repair.priority in HIGH_PRIORITIES else serious_statement


def _find_serious_repairs(block: Block) -> dict[str, RepairMatch]:
    """Return the safety and major repairs of the statements after the first, by statement."""
    return {
        statement: repair
        for statement in list_statements(block)[1:MAX_STATEMENT_COUNT]
        if (repair := match_statement(statement)) and repair.priority in HIGH_PRIORITIES
    }
