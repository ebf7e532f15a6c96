"""The inspector's own cost estimate."""

import re

_AMOUNT = r"(\d{1,3}(?:,\d{3})|\d{1,6})(?:\.\d\d)?(?![,.]?\d|[kK])"
_PRICE_RANGE = re.compile(rf"\$ ?{_AMOUNT} ?(?:[-\u2013\u2014]|to|and) ?\$? ?{_AMOUNT}")
_SINGLE_PRICE = re.compile(
    rf"(?:costs?|estimated?)(?::| of| is| at)?(?: about| around| approximately)?\s\$ ?{_AMOUNT}",
    re.IGNORECASE,
)
_PRICE_CELL = re.compile(rf"^\$ ?{_AMOUNT}$", re.MULTILINE)
_QUALIFIER = re.compile(r" ?(?:per\b|each\b|a (?:square|linear|foot)|/|\+|and up|or more|or less)")


def find_price(text: str) -> tuple[int, int] | None:
    """Return the low and high dollars of a stated total. A unit rate or a bound is not a total."""
    match = _PRICE_RANGE.search(text) or _SINGLE_PRICE.search(text) or _PRICE_CELL.search(text)
    if match is None or _QUALIFIER.match(text, match.end()):
        return None
    amounts = [int(amount.replace(",", "")) for amount in match.groups()]
    return min(amounts), max(amounts)
