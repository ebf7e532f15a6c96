"""The inspector's ratings: short labels such as "Safety hazard" or "Repair or replace"."""

import re
from functools import lru_cache
from itertools import chain

from lintel.ai.rule_based.analysis.vocabulary import VOCABULARY, compile_phrases, split_words
from lintel.ai.schemas import Priority

MAX_LABEL_LENGTH = 60

_RATINGS = {
    Priority(name): compile_phrases(phrases) for name, phrases in VOCABULARY["ratings"].items()
}
_ANY_RATING = compile_phrases(
    chain(
        VOCABULARY["neutral_ratings"],
        VOCABULARY["urgency_ratings"],
        *VOCABULARY["ratings"].values(),
    )
)
_FINDING_HEADING = compile_phrases(VOCABULARY["finding_headings"])
_FILLER_WORDS = set(VOCABULARY["rating_fillers"])
_RUN_IN_LABEL = re.compile(rf"(.{{3,{MAX_LABEL_LENGTH}}}?)(?::|\]| [-\u2013\u2014]) +(.+)")


@lru_cache(maxsize=4096)
def is_rating(text: str) -> bool:
    """Return whether `text` is only a rating: "Safety issue" is, and "Safety glass" is not."""
    if len(text) > MAX_LABEL_LENGTH:
        return False
    remainder, rating_count = _ANY_RATING.subn("", text)
    return rating_count > 0 and all(
        word.isdigit() or word in _FILLER_WORDS for word in split_words(remainder)
    )


def mentions_rating(text: str) -> bool:
    return bool(_ANY_RATING.search(text) or _FINDING_HEADING.search(text))


def parse_rating(text: str) -> Priority | None:
    """Return the priority of the rating `text`. A mixed one, as "Hazard or repair", has none."""
    if not is_rating(text):
        return None
    severity = find_severity(text)
    # An adjective covers both alternatives, as in "Major repair or replacement".
    parts = text.lower().split(" or ") if severity is Priority.SAFETY else []
    return None if any(is_rating(part) and not find_severity(part) for part in parts) else severity


def find_severity(text: str) -> Priority | None:
    """Return the most urgent priority that `text` names."""
    return next((priority for priority, pattern in _RATINGS.items() if pattern.search(text)), None)


def split_label(text: str) -> tuple[str, str]:
    """Split "Repair: The gate sags." into its label, which may be empty, and the rest."""
    match = _RUN_IN_LABEL.fullmatch(text)
    return (match[1], match[2]) if match else ("", text)
