"""Prices a renovation plan, or a repair from the catalog."""

from lintel.ai.catalog import RepairMatch
from lintel.ai.rule_based.ideas.plans import Plan
from lintel.ai.rule_based.ideas.renovations import PricedApproach
from lintel.ai.rule_based.ideas.sizes import format_size
from lintel.ai.schemas import Approach, CostRange, Proposal


def create_plan_proposal(plan: Plan) -> Proposal:
    """Price each approach, listing the preferred one first."""
    renovation = plan.renovation
    approaches = sorted(renovation.approaches, key=lambda item: item is not plan.preferred_approach)
    return _create_proposal(
        title=renovation.title,
        scope=f"{renovation.subject.capitalize()}: {describe_plan(plan)}.",
        approaches=[_price_approach(approach, plan) for approach in approaches],
    )


def create_repair_proposal(repair: RepairMatch) -> Proposal:
    """Divide the catalog's range in two, as its ends stand for small and large jobs."""
    middle_cost = max(repair.cost_low, (repair.cost_low + repair.cost_high) // 20 * 10)
    simple_repair = Approach(
        title="Simple repair",
        pros=["Enough if it is caught early and easy to reach"],
        cons=["May not last if nearby parts are worn too"],
        cost_low=repair.cost_low,
        cost_high=middle_cost,
    )
    thorough_repair = Approach(
        title="Thorough repair",
        pros=["Allows for new parts and harder access"],
        cons=["May be more than the problem needs"],
        cost_low=middle_cost,
        cost_high=repair.cost_high,
    )
    return _create_proposal(
        title=repair.title, scope=repair.explanation, approaches=[simple_repair, thorough_repair]
    )


def describe_plan(plan: Plan) -> str:
    """Return a phrase such as "192 sq ft, with footings, railing, steps and a permit"."""
    details = []
    if (question := plan.renovation.size) and plan.size:
        details.append(question.description.format(size=format_size(plan.size, question)))
    if plan.option:
        details.append(plan.option.description)
    return f"{' '.join(details)}, with {plan.renovation.includes}"


def format_cost_range(cost_range: CostRange) -> str:
    return f"${cost_range.cost_low:,} to ${cost_range.cost_high:,}"


def _create_proposal(*, title: str, scope: str, approaches: list[Approach]) -> Proposal:
    return Proposal(
        title=title,
        scope=scope,
        approaches=approaches,
        cost_low=min(approach.cost_low for approach in approaches),
        cost_high=max(approach.cost_high for approach in approaches),
    )


def _price_approach(approach: PricedApproach, plan: Plan) -> Approach:
    cost_factor = plan.option.cost_factor if plan.option else 1
    cost_low, cost_high = (
        _round_cost((base_cost + unit_cost * (plan.size or 0)) * cost_factor)
        for base_cost, unit_cost in zip(approach.base_cost, approach.unit_cost, strict=True)
    )
    return Approach(
        title=approach.title,
        pros=[approach.pro],
        cons=[approach.con],
        cost_low=cost_low,
        cost_high=cost_high,
    )


def _round_cost(cost: float) -> int:
    """Round to a precision that does not overstate a rough estimate."""
    if cost < 1000:
        return int(round(cost, -1))
    return int(round(cost, -2 if cost < 20_000 else -3))
