"""Reads an amount of money from normalized text."""

import re

MIN_BUDGET = 50

AMOUNT = r"(?<![\d.])(\d{1,8}(?:\.\d+)?)(?!\.?\d) ?(k\b|grand\b)?"
NO_UNIT = r"(?! ?(?:k? ?sq|k? ?sf\b|kw|ft|f[eo]{2}t|linear|x|by\b|'))"
MONEY_SUFFIX = r"(?:(?:dollars?|bucks|usd|budget|to spend)\b|\$)"
RANGE_START = r"(?:[\d.]{1,8}k? ?(?:-|to) ?\$?)?"
BUDGET_PATTERN = re.compile(
    "|".join(
        [
            rf"\$ ?{RANGE_START}{AMOUNT}",
            rf"\b(?:budget|spend|afford)\b[a-z :]{{0,20}}{RANGE_START}{AMOUNT}{NO_UNIT}",
            rf"{AMOUNT} ?{MONEY_SUFFIX}(?! ?(?:is |of )?\$?\d)",
            rf"{AMOUNT}(?<=[kd]){NO_UNIT}",
        ]
    )
)


def parse_budget(normalized_text: str) -> int | None:
    """Return the last amount in dollars. Of a range, such as "$10-15k", return the upper end."""
    amounts = [_convert_amount(match) for match in BUDGET_PATTERN.finditer(normalized_text)]
    return next((amount for amount in reversed(amounts) if amount >= MIN_BUDGET), None)


def remove_budgets(normalized_text: str) -> str:
    return BUDGET_PATTERN.sub(",", normalized_text)


def _convert_amount(match: re.Match[str]) -> int:
    number, *thousands_suffix = filter(None, match.groups())
    return round(float(number) * (1000 if thousands_suffix else 1))
