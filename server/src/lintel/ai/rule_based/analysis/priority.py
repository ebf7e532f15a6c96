"""A finding's priority: the inspector's own rating or wording, or else the catalog's default."""

from collections.abc import Sequence

from lintel.ai.rule_based.analysis.ratings import parse_rating
from lintel.ai.rule_based.analysis.segmentation import Block
from lintel.ai.rule_based.analysis.vocabulary import VOCABULARY, compile_phrases
from lintel.ai.schemas import HIGH_PRIORITIES, Priority

_WORDING = {
    Priority(name): compile_phrases(phrases) for name, phrases in VOCABULARY["wording"].items()
}


def choose_priority(group: Sequence[Block], default: Priority) -> Priority:
    ratings = {parse_rating(text) for block in group for text in block.heading_texts}
    for priority in Priority:
        if priority in ratings:
            return priority
    text = f"{group[0].title_text} {group[0].text}"
    for priority, pattern in _WORDING.items():
        if pattern.search(text) and (priority in HIGH_PRIORITIES or default not in HIGH_PRIORITIES):
            return priority
    return default
