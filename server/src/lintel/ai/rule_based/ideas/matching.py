"""Finds the renovations that a message names."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from lintel.ai.rule_based.ideas.message import Message, Occurrence, Role, get_indexes, parse_term
from lintel.ai.rule_based.ideas.renovations import Renovation, load_renovations
from lintel.ai.rule_based.ideas.text import VOCABULARY

MIN_MISSPELLING_LENGTH = 5
NON_NOUNS = VOCABULARY.neutral_words.union(
    VOCABULARY.clause_words,
    VOCABULARY.request_words,
    VOCABULARY.negation_words,
    VOCABULARY.prepositions,
    VOCABULARY.determiners,
)


@dataclass(frozen=True)
class Match:
    renovation: Renovation
    indexes: frozenset[int]
    role: Role
    is_certain: bool
    """False if the words may only say where the work is, as "kitchen" does in "kitchen sink"."""


def find_certain_matches(message: Message) -> list[Match]:
    """Return the matches that can be priced without a confirmation, the most likely first."""
    matches = [match for match in _find_matches(message) if match.is_certain]
    return [match for match in matches if not any(match.indexes < o.indexes for o in matches)]


def find_related_titles(message: Message) -> list[str]:
    """Return the titles of the renovations that `message` may mean, allowing for misspellings."""
    corrected_message = Message(" ".join(map(_correct_spelling, message.words)))
    return get_unique_titles(_find_matches(corrected_message))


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
    own_indexes = indexes.union(*message.find_mentions(renovation.detail_terms))
    is_head = next_index in own_indexes or not _is_phrase_continued(message, next_index)
    return Match(renovation, indexes, role, is_certain=is_head and role >= Role.NEUTRAL)


def _is_phrase_continued(message: Message, index: int) -> bool:
    """Whether a noun ("pool table") or an object ("paint the mailbox") starts at `index`."""
    next_words = message.words[index : index + 1]
    return any(_is_noun(word) or word in VOCABULARY.determiners for word in next_words)


def _has_related_parts(message: Message, occurrence: Occurrence) -> bool:
    """Whether the first part, such as "stain", applies to the last part, such as "deck"."""
    indexes = get_indexes(occurrence)
    first_token, head_token = (message.tokens[occurrence[i].start] for i in (0, -1))
    other_nouns = {
        index: token
        for index, token in enumerate(message.tokens)
        if index not in indexes and _is_noun(token.word)
    }
    if not message.is_in_one_clause(occurrence):
        # True for "the deck is gray, so we want to stain it".
        has_own_object = any(
            t.clause_index == first_token.clause_index for t in other_nouns.values()
        )
        is_later_clause = first_token.clause_index > head_token.clause_index
        is_action = first_token.word in VOCABULARY.action_words
        return (
            is_action and is_later_clause and head_token.role <= Role.NEUTRAL and not has_own_object
        )
    if head_token.role is Role.LOCATION:
        # True for "water in the basement", and false for "add a shelf in the bathroom".
        return not any(indexes[0] < index < indexes[-1] for index in other_nouns)
    return True


def _is_noun(word: str) -> bool:
    """Assume that an unknown word is a noun: at worst, that costs the owner a confirmation."""
    if word in NON_NOUNS or not word[0].isalpha():
        return False
    return word in _get_subject_words() or not word.endswith(("ed", "ing", "ly"))


def _correct_spelling(word: str) -> str:
    if len(word) < MIN_MISSPELLING_LENGTH or word in NON_NOUNS:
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
