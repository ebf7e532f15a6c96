"""Applies the count that a finding states to a repair's range."""

import re
from typing import NamedTuple

from lintel.ai.catalog.language import LANGUAGE
from lintel.ai.catalog.models import Repair

MAX_COUNT = 40
MAX_MODIFIER_COUNT = 3
COUNTS_BY_WORD = LANGUAGE.count_words | {str(count): count for count in range(2, MAX_COUNT + 1)}

# Punctuation stays attached to a number, so "4.2", "#2", "3)" and "two-prong" are not counts.
WORD_PATTERN = re.compile(r"[a-z]+(?:-[a-z]+)*|\S*\d\S*|[.,;:]")


class Price(NamedTuple):
    cost_low: int
    cost_high: int
    assumption: str


def compute_price(repair: Repair, text: str) -> Price:
    if repair.unit is None:
        return Price(repair.cost_low, repair.cost_high, f"The range assumes {repair.assumption}.")
    plural_nouns = LANGUAGE.units[repair.unit]
    count = find_count(text, plural_nouns) or repair.default_count
    quantity = f"one {repair.unit}" if count == 1 else f"{count} {plural_nouns[0]}"
    return Price(
        repair.cost_low * count, repair.cost_high * count, f"The range assumes {quantity}."
    )


def find_count(text: str, plural_nouns: list[str]) -> int | None:
    """Return the first count of one of `plural_nouns`, as in "three cracked windows"."""
    words = WORD_PATTERN.findall(text.lower())
    for index, word in enumerate(words):
        count = COUNTS_BY_WORD.get(word)
        if count is None or (index > 0 and words[index - 1] in LANGUAGE.identifier_words):
            continue
        for next_word in words[index + 1 : index + 2 + MAX_MODIFIER_COUNT]:
            if next_word in plural_nouns:
                return count
            if next_word in LANGUAGE.measure_words or not next_word[0].isalpha():
                break
    return None
