from datetime import date

DISCLAIMER = (
    "Cost estimates and value ranges are informational only. "
    "They are not appraisals, inspections, quotes or professional advice."
)


def format_cost_range(low: int, high: int) -> str:
    return f"${low:,}" if low == high else f"${low:,} \N{EN DASH} ${high:,}"


def format_date(value: date) -> str:
    return f"{value:%B} {value.day}, {value.year}"
