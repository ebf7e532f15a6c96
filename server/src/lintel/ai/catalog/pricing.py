"""Applies the count that a finding states to a repair's range."""

import re
from typing import NamedTuple

from lintel.ai.catalog.language import LANGUAGE
from lintel.ai.catalog.models import Repair

MAX_COUNT = 40
MAX_MODIFIER_COUNT = 3
COUNTS_BY_NUMERAL = {str(count): count for count in range(2, MAX_COUNT + 1)}

# Punctuation stays attached to a number, so "4.2", "#2", "3)" and "two-prong" are not counts.
WORD_PATTERN = re.compile(r"\S*\d\S*|[a-z]+(?:-[a-z]+)*|[.,;:]")


class Price(NamedTuple):
    cost_low: int
    cost_high: int
    basis: str


def compute_price(repair: Repair, text: str, stated_price: tuple[int, int] | None) -> Price:
    if stated_price:
        return Price(*stated_price, basis="The range is your inspector's own estimate.")
    count, assumption = 1, repair.assumption
    if repair.unit:
        plural_nouns = LANGUAGE.units[repair.unit]
        count = find_count(text, plural_nouns) or repair.default_count
        assumption = f"one {repair.unit}" if count == 1 else f"{count} {plural_nouns[0]}"
    basis = f"The range assumes {assumption}."
    return Price(repair.cost_low * count, repair.cost_high * count, basis)


def find_count(text: str, plural_nouns: list[str]) -> int | None:
    """Return the first count of one of `plural_nouns`, as in "three cracked windows"."""
    words = WORD_PATTERN.findall(text.lower())
    for index, word in enumerate(words):
        count = _parse_count(word, previous_word=words[index - 1] if index else None)
        if count and _starts_with_noun(words[index + 1 :], plural_nouns):
            return count
    return None


def _parse_count(word: str, *, previous_word: str | None) -> int | None:
    # A numeral can also identify something: "5 Exterior doors", "bedroom 2 windows".
    is_identifier = previous_word is None or previous_word in LANGUAGE.identifier_words
    if word in COUNTS_BY_NUMERAL and not is_identifier:
        return COUNTS_BY_NUMERAL[word]
    return LANGUAGE.count_words.get(word)


def _starts_with_noun(words: list[str], plural_nouns: list[str]) -> bool:
    for word in words[: MAX_MODIFIER_COUNT + 1]:
        if word in plural_nouns:
            return True
        if word in LANGUAGE.measure_words or not word[0].isalpha():
            return False
    return False
