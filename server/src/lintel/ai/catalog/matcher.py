from collections.abc import Sequence
from dataclasses import dataclass

from lintel.ai.schemas import Priority, Trade


@dataclass(frozen=True)
class RepairMatch:
    title: str
    trade: Trade
    priority: Priority
    cost_low: int
    cost_high: int
    explanation: str
    is_specific: bool
    confidence: float


def match_repair(
    text: str, *, title: str = "", headings: Sequence[str] = (), trade: Trade | None = None
) -> RepairMatch:
    return RepairMatch(
        title="General repair",
        trade=trade or Trade.HANDYMAN,
        priority=Priority.MINOR,
        cost_low=100,
        cost_high=500,
        explanation="This item doesn't match a repair that Lintel knows.",
        is_specific=False,
        confidence=0.0,
    )
