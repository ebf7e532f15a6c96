"""Counts the items that normalized text lists."""

import re

from lintel.ai.rule_based.ideas.renovations import SizeQuestion

MAX_QUANTITY = 10

NUMBER = r"(?<![\d.,/])(\d{1,7}(?:\.\d+)?|\.\d+)(?![.,/]?\d)"
HOME = r"(?:house|home|ranch|colonial|bungalow|condo|lot|property)"
NON_MODIFIER = r"(?:years?|story|car|ft|foot|inch|an?|the|my|our|and|for|in|on|with)\b"
MODIFIERS = rf"(?:(?!{NON_MODIFIER})[a-z]+ ){{0,2}}?"
COUNT_PREFIX = rf"{NUMBER}(?: of)?(?: the| my| our)? ?{MODIFIERS}"
ITEM_PREFIX = rf"(?:{COUNT_PREFIX}|\b(?:an?|the|my|our) {MODIFIERS}|^|, |and )"
# A count without its noun: "11 of them", "4 upstairs and 6 in the den", "lights, probably 8".
DETACHED_COUNT_PATTERN = re.compile(
    r"\d(?= (?:of them|total|in all|upstairs|downstairs|(?:in|on|for) (?:the|each|every)|per)\b)"
    r"|[,.] (?:[a-z]+ ){0,3}\d\d?(?=[.!?]*$)"
)
PER_ROOM_PATTERN = re.compile(r"\b(?:each|every|per)\b(?: \w+){0,4}? \w*rooms?\b|\bin each\b")
ROOM_COUNT_PATTERN = re.compile(rf"{COUNT_PREFIX}[a-z]*rooms\b")


def count_items(normalized_text: str, question: SizeQuestion) -> list[float]:
    """Return the total size of the items in "3 small bedrooms and the hallway", if it is known."""
    total = _sum_items(normalized_text, question)
    counts_rooms = "bedroom" in question.equivalents
    if total and not counts_rooms and PER_ROOM_PATTERN.search(normalized_text):
        room_count = ROOM_COUNT_PATTERN.search(normalized_text)
        return [total * float(room_count[1])] if room_count else []
    return [total] if total else []


def parse_quantity(normalized_text: str, plural_nouns: list[str]) -> int | None:
    """Return the count of one of `plural_nouns`, as in "2 small bathrooms"."""
    for noun in plural_nouns:
        # The second side of "12x10 decks" is no count.
        match = re.search(rf"(?<!x)(?<!x )(?<!by ){COUNT_PREFIX}{noun}\b", normalized_text)
        if match and 1 <= float(match[1]) <= MAX_QUANTITY:
            return round(float(match[1]))
    return None


def _sum_items(text: str, question: SizeQuestion) -> float | None:
    size_by_noun = {question.unit.lower(): 1, **question.equivalents}
    if question.plural_unit:
        text = DETACHED_COUNT_PATTERN.sub(rf"\g<0> {question.plural_unit}", text)
    pattern = rf"{ITEM_PREFIX}({'|'.join(size_by_noun)})(s?)\b(?! (?:{HOME}|replacement)\b)"
    items = re.findall(pattern, text)
    sizes = [
        float(number or 1) * size_by_noun[noun]
        for number, noun, plural_suffix in items
        if number or not plural_suffix
    ]
    # The total of "the bedrooms and the hallway" is unknown.
    is_partial = len(sizes) < len(items) and not any(number for number, _, _ in items)
    return None if is_partial else sum(sizes)
