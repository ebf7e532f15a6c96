"""Finds the catalog's repair for a message, and prices two ways to get it done."""

from dataclasses import dataclass

from lintel.ai.catalog import RepairMatch, match_repair
from lintel.ai.rule_based.ideas.message import Message
from lintel.ai.rule_based.ideas.renovations import Renovation
from lintel.ai.schemas import Approach, Priority, Proposal

TRIP_CHARGE = 75
MAX_TRIP_CHARGE_SHARE = 0.4
ASSESSMENT_COST_LOW = 100
ASSESSMENT_COST_HIGH = 300
REPAIR_INCLUSIONS = "The prices include parts and labor. They don't include hidden damage."


@dataclass(frozen=True)
class RepairTopic:
    repair: RepairMatch
    replacement: Renovation | None = None
    """The renovation that would replace the defective part."""


def find_repair(message: Message) -> RepairMatch | None:
    repair = match_repair(message.text)
    return repair if repair.is_specific else None


def create_repair_proposal(repair: RepairMatch) -> Proposal:
    immediate_repair = Approach(
        title="Book the repair now",
        pros=["The quickest way to have it fixed"],
        cons=["You pay for a whole visit, and rely on one opinion"],
        cost_low=repair.cost_low,
        cost_high=repair.cost_high,
    )
    can_wait = repair.priority is Priority.MINOR
    alternative = _create_combined_visit(repair) if can_wait else _create_second_opinion(repair)
    return Proposal(
        title=repair.title,
        scope=f"{repair.explanation} {REPAIR_INCLUSIONS}",
        approaches=[immediate_repair, alternative],
        cost_low=min(repair.cost_low, alternative.cost_low),
        cost_high=max(repair.cost_high, alternative.cost_high),
    )


def _create_combined_visit(repair: RepairMatch) -> Approach:
    return Approach(
        title="Add it to another job",
        pros=["Saves the charge for a separate trip"],
        cons=["It waits until you have other work for the same trade"],
        cost_low=_subtract_trip_charge(repair.cost_low),
        cost_high=_subtract_trip_charge(repair.cost_high),
    )


def _create_second_opinion(repair: RepairMatch) -> Approach:
    is_hazard = repair.priority is Priority.SAFETY
    return Approach(
        title="Get a second opinion, then repair",
        pros=["Confirms the cause before you pay for the work"],
        cons=["The hazard remains while you wait" if is_hazard else "Adds a fee and a few days"],
        cost_low=repair.cost_low + ASSESSMENT_COST_LOW,
        cost_high=repair.cost_high + ASSESSMENT_COST_HIGH,
    )


def _subtract_trip_charge(cost: int) -> int:
    return int(round(cost - min(TRIP_CHARGE, cost * MAX_TRIP_CHARGE_SHARE), -1))
