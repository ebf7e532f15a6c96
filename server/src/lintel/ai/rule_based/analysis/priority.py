"""A finding's priority: the inspector's own rating or wording, or else the catalog's default."""

from collections.abc import Sequence

from lintel.ai.rule_based.analysis.fields import get_remark_text, read_fields
from lintel.ai.rule_based.analysis.ratings import is_rating, parse_rating
from lintel.ai.rule_based.analysis.segmentation import Block
from lintel.ai.rule_based.analysis.vocabulary import VOCABULARY, compile_phrases
from lintel.ai.schemas import HIGH_PRIORITIES, Priority

MAX_WORDING_LENGTH = 1000

_WORDING = {
    Priority(name): compile_phrases(phrases) for name, phrases in VOCABULARY["wording"].items()
}
_DENIAL = compile_phrases(VOCABULARY["denials"], r"{}(?: \w+){{1,3}}")
_PART_NAME = compile_phrases(VOCABULARY["part_names"])
_URGENCY = compile_phrases(VOCABULARY["urgency_ratings"])
# A small job can be urgent too, so urgency raises the default by one level only.
_URGENT_PRIORITIES = {Priority.MINOR: Priority.MODERATE, Priority.MODERATE: Priority.MAJOR}


def choose_priority(
    group: Sequence[Block], default: Priority, color_rating: Priority | None = None
) -> Priority:
    """Return the priority of the finding whose block and repeats are `group`."""
    labels = list(filter(is_rating, _list_labels(group)))
    ratings = {color_rating, *map(parse_rating, labels)} - {None}
    wordings = _find_wordings(f"{group[0].title_text}. {get_remark_text(group[0])}")
    if any(map(_URGENCY.search, labels)):
        default = _URGENT_PRIORITIES.get(default, default)
    # A passing "minor" or "monitor" must not outrank a rating or hide a serious defect.
    if ratings or default is Priority.SAFETY:
        wordings &= set(HIGH_PRIORITIES)
    if default is Priority.MAJOR:
        wordings.discard(Priority.MONITOR)
    return next((priority for priority in Priority if priority in ratings | wordings), default)


def _find_wordings(text: str) -> set[Priority]:
    text = _PART_NAME.sub("", _DENIAL.sub("", text[:MAX_WORDING_LENGTH]))
    return {priority for priority, pattern in _WORDING.items() if pattern.search(text)}


def _list_labels(group: Sequence[Block]) -> list[str]:
    """Return every short text that may be a rating of the finding."""
    # A summary's category, such as "Safety concerns", can span many pages.
    labels = [text for repeat in group[1:] for text in repeat.heading_texts]
    for block in group:
        labels += [heading.text for heading in block.nearby_headings]
        labels += [sentence.text for sentence in block.sentences]
        labels += [block.label, *block.checked_ratings, *read_fields(block).values()]
    return labels
