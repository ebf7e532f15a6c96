"""Finds the renovations that a message names."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from lintel.ai.catalog.language import stem_word
from lintel.ai.rule_based.ideas.message import (
    NON_NOUNS,
    Message,
    Occurrence,
    Role,
    get_indexes,
    parse_term,
)
from lintel.ai.rule_based.ideas.renovations import GOALS, Renovation, load_renovations
from lintel.ai.rule_based.ideas.text import VOCABULARY

MIN_MISSPELLING_LENGTH = 5


@dataclass(frozen=True)
class Match:
    renovation: Renovation
    indexes: frozenset[int]
    role: Role
    is_certain: bool
    """False if the words may only say where the work is, as "kitchen" does in "kitchen sink"."""


def find_certain_matches(message: Message) -> list[Match]:
    """Return the matches that can be priced without a confirmation, the most likely first."""
    return _drop_subsumed(message, [match for match in _find_matches(message) if match.is_certain])


def find_related_titles(message: Message) -> list[str]:
    """Return the titles of the renovations that `message` may mean, allowing for misspellings."""
    corrected_message = Message(" ".join(map(_correct_spelling, message.words)))
    goal_titles = [
        title for goal in GOALS if message.has_mention(goal.terms) for title in goal.titles
    ]
    matches = _drop_subsumed(corrected_message, _find_matches(corrected_message))
    return list(dict.fromkeys([*get_unique_titles(matches), *goal_titles]))


def get_unique_titles(matches: Iterable[Match]) -> list[str]:
    return list(dict.fromkeys(match.renovation.title for match in matches))


def _find_matches(message: Message) -> list[Match]:
    matches = []
    for renovation in load_renovations():
        # Suggested replies are titles, so a title must always select its own renovation.
        if message.text.casefold() == renovation.title.casefold():
            return [Match(renovation, frozenset(range(len(message.words))), Role.REQUESTED, True)]
        matches += [
            _create_match(message, renovation, occurrence)
            for term in renovation.terms
            for occurrence in message.find_occurrences(term)
            if _has_related_parts(message, occurrence)
        ]
    return sorted(matches, key=lambda match: (-match.role, min(match.indexes), max(match.indexes)))


def _create_match(message: Message, renovation: Renovation, occurrence: Occurrence) -> Match:
    indexes = frozenset(get_indexes(occurrence))
    role = max(message.tokens[index].role for index in indexes)
    next_index = occurrence[-1].stop
    is_head = next_index in indexes or not _is_phrase_continued(message, next_index)
    has_conflict = renovation.size and message.has_mention(renovation.size.conflicting_terms)
    is_certain = is_head and role >= Role.NEUTRAL and not has_conflict
    return Match(renovation, indexes, role, is_certain)


def _drop_subsumed(message: Message, matches: list[Match]) -> list[Match]:
    return [
        match
        for match in matches
        if not any(_is_subsumed(message, match, other) for other in matches)
    ]


def _is_subsumed(message: Message, match: Match, other: Match) -> bool:
    """Whether `other` is more specific, as "retaining wall" is than "wall" or "add + wall"."""
    if match.indexes.isdisjoint(other.indexes):
        return False
    own_indexes, other_indexes = (
        {index for index in indexes if message.words[index] not in VOCABULARY.request_words}
        for indexes in (match.indexes, other.indexes)
    )
    return match.indexes < other.indexes or own_indexes < other_indexes


def _is_phrase_continued(message: Message, index: int) -> bool:
    """Whether a noun ("pool table") or an object ("paint the mailbox") starts at `index`."""
    next_words = message.words[index : index + 1]
    return any(_is_noun(word) or word in VOCABULARY.determiners for word in next_words)


def _has_related_parts(message: Message, occurrence: Occurrence) -> bool:
    """Whether the first part, such as "stain", applies to the last part, such as "deck"."""
    first_index, head_index = occurrence[0].start, occurrence[-1].start
    if not message.is_in_one_clause(occurrence):
        return _is_back_reference(message, first_index, head_index)
    # A verb does not act on a location before it: "the slope behind the house is washing out".
    is_after_location = (
        first_index > head_index and message.tokens[head_index].role is Role.LOCATION
    )
    if is_after_location and message.words[first_index] in VOCABULARY.action_words:
        return False
    indexes = get_indexes(occurrence)
    # In "add a shelf in the bathroom", what is added is the noun before the preposition.
    return not any(
        _is_noun(message.words[index]) and message.words[index + 1] in VOCABULARY.prepositions
        for index in range(indexes[0], indexes[-1])
        if index not in indexes
    )


def _is_back_reference(message: Message, verb_index: int, head_index: int) -> bool:
    """Whether a verb acts on a noun of an earlier clause: "the deck is gray, so stain it"."""
    verb, head = message.tokens[verb_index], message.tokens[head_index]
    if verb.word not in VOCABULARY.action_words or verb_index < head_index:
        return False
    return head.role <= Role.NEUTRAL and not any(
        token.clause_index == verb.clause_index and token is not verb and _is_noun(token.word)
        for token in message.tokens
    )


def _is_noun(word: str) -> bool:
    """Assume that an unknown word is a noun: at worst, that costs the owner a confirmation."""
    if word in NON_NOUNS or not word[0].isalpha():
        return False
    # The stemmer tells the suffix of "leaking" from the last letters of "spring".
    has_suffix = word.endswith(("ed", "ing", "ly")) and stem_word(word) != word
    return word in _get_subject_words() or not has_suffix


def _correct_spelling(word: str) -> str:
    if len(word) < MIN_MISSPELLING_LENGTH or word in NON_NOUNS or word in VOCABULARY.action_words:
        return word
    candidates = sorted(subject for subject in _get_subject_words() if subject[0] == word[0])
    result = process.extractOne(word, candidates, scorer=OSA.distance, score_cutoff=1)
    return result[0] if result else word


@cache
def _get_subject_words() -> frozenset[str]:
    """Return the last word of every term, such as "deck" and "lighting"."""
    return frozenset(
        phrase[-1]
        for renovation in load_renovations()
        for term in renovation.terms
        for phrase in parse_term(term)[-1]
    )
