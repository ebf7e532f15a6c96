"""Prices a renovation plan."""

from lintel.ai.rule_based.ideas.plans import Plan
from lintel.ai.rule_based.ideas.renovations import PricedApproach, Renovation
from lintel.ai.rule_based.ideas.sizes import format_size
from lintel.ai.schemas import Approach, CostRange, Proposal


def create_plan_proposal(plan: Plan) -> Proposal:
    """Price each approach, listing the preferred one first."""
    renovation = plan.renovation
    ordered = sorted(renovation.approaches, key=lambda item: item is not plan.preferred_approach)
    approaches = [_price_approach(approach, plan) for approach in ordered]
    summary = ": ".join(filter(None, [renovation.subject.capitalize(), describe_plan(plan)]))
    return Proposal(
        title=renovation.title,
        scope=f"{summary}. {describe_inclusions(renovation)}",
        approaches=approaches,
        cost_low=min(approach.cost_low for approach in approaches),
        cost_high=max(approach.cost_high for approach in approaches),
    )


def describe_plan(plan: Plan) -> str:
    """Return a phrase such as "2 walls, each 10 ft", or "" for a plan without details."""
    details = []
    if (question := plan.renovation.size) and plan.size:
        details.append(question.description.format(size=format_size(plan.size, question)))
    if plan.option:
        details.append(plan.option.description)
    description = " ".join(details)
    if plan.quantity == 1:
        return description
    items = f"{plan.quantity} {plan.renovation.plural_nouns[0]}"
    return f"{items}, each {description}" if description else items


def describe_inclusions(renovation: Renovation) -> str:
    return f"The prices include {renovation.includes}. They don't include {renovation.excludes}."


def format_cost_range(cost_range: CostRange) -> str:
    return f"${cost_range.cost_low:,} to ${cost_range.cost_high:,}"


def _price_approach(approach: PricedApproach, plan: Plan) -> Approach:
    cost_factor = plan.option.cost_factor if plan.option else 1
    cost_low, cost_high = (
        _round_cost((base_cost + unit_cost * (plan.size or 0)) * cost_factor * plan.quantity)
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
