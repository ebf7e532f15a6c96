"""An owner's message, as words that are tagged with their role in the sentence."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from enum import IntEnum, auto
from functools import cache
from itertools import pairwise, product

from lintel.ai.rule_based.ideas.text import VOCABULARY, normalize_text, split_words

# Bounds the combinations that a repetitive message produces for a term of several parts.
MAX_OCCURRENCE_COUNT = 4

NON_NOUNS = VOCABULARY.neutral_words.union(
    VOCABULARY.clause_words,
    VOCABULARY.request_words,
    VOCABULARY.negation_words,
    VOCABULARY.prepositions,
    VOCABULARY.determiners,
)

Phrase = tuple[str, ...]
Occurrence = tuple[range, ...]
"""The token indexes of each part of a term."""


class Role(IntEnum):
    """In ascending order of how likely a word is to name the project."""

    NEGATED = auto()
    LOCATION = auto()
    ACTION_OBJECT = auto()
    NEUTRAL = auto()
    REQUESTED = auto()
    REPLACEMENT = auto()


@dataclass(frozen=True)
class Token:
    word: str
    role: Role
    clause_index: int


class Message:
    def __init__(self, text: str) -> None:
        self.text = text
        self.normalized_text = normalize_text(text)
        self.words = _resolve_removal(split_words(self.normalized_text))
        self.tokens = list(_tag_words(self.words))
        self._indexes_by_word: dict[str, list[int]] = defaultdict(list)
        for index, word in enumerate(self.words):
            self._indexes_by_word[word].append(index)

    def find_occurrences(self, term: str) -> Iterator[Occurrence]:
        """Yield each way in which all parts of `term` occur, in any order and in any clause."""
        return product(*map(self._find_phrases, parse_term(term)))

    def find_mentions(self, terms: Iterable[str]) -> list[list[int]]:
        """Return the token indexes of each occurrence of `terms` that lies within one clause."""
        return [
            get_indexes(occurrence)
            for term in terms
            for occurrence in self.find_occurrences(term)
            if self.is_in_one_clause(occurrence)
        ]

    def has_mention(self, terms: Iterable[str]) -> bool:
        return bool(self.find_mentions(terms))

    def is_in_one_clause(self, occurrence: Occurrence) -> bool:
        return len({self.tokens[span.start].clause_index for span in occurrence}) == 1

    def _find_phrases(self, phrases: Sequence[Phrase]) -> list[range]:
        spans = [
            range(start, start + len(phrase))
            for phrase in phrases
            for start in self._indexes_by_word.get(phrase[0], [])
            if self.words[start : start + len(phrase)] == phrase
        ]
        return spans[:MAX_OCCURRENCE_COUNT]


@cache
def parse_term(term: str) -> list[list[Phrase]]:
    """Split a term such as "paint|stain + deck" into its parts, and each into its alternatives."""
    return [
        [split_words(normalize_text(phrase)) for phrase in part.split("|")]
        for part in term.split("+")
    ]


def get_indexes(occurrence: Occurrence) -> list[int]:
    return sorted(index for span in occurrence for index in span)


def _resolve_removal(words: Phrase) -> Phrase:
    """Read "remove the deck and build a new one" as replacing the deck."""
    if ("new", "1") not in pairwise(words):
        return words
    return tuple("replace" if word == "remove" else word for word in words)


def _tag_words(words: Sequence[str]) -> Iterator[Token]:
    role, clause_index, is_replacing = Role.NEUTRAL, 0, False
    for word, next_word in pairwise([*words, ""]):
        started_role = None
        if word in VOCABULARY.clause_words or not word[0].isalnum():
            role, clause_index, is_replacing = Role.NEUTRAL, clause_index + 1, False
        elif role is not Role.NEGATED:
            is_replacing = is_replacing or word == "replace"
            started_role = _get_started_role(word, next_word, is_replacing=is_replacing)
            role = started_role or role
        is_action = started_role is Role.ACTION_OBJECT
        yield Token(word, Role.REQUESTED if is_action else role, clause_index)


def _get_started_role(word: str, next_word: str, *, is_replacing: bool) -> Role | None:
    """Return the role that `word` gives to the words after it, if it changes their role."""
    if word in VOCABULARY.negation_words:
        return None if next_word in ("sure", "idea", "know") else Role.NEGATED
    if word in VOCABULARY.request_words:
        return Role.REQUESTED
    # Any other word before a determiner is taken for a verb, as in "fence the pool".
    is_unlisted_verb = next_word in VOCABULARY.determiners and word not in NON_NOUNS
    if word in VOCABULARY.action_words or (is_unlisted_verb and not word.endswith("ly")):
        return Role.ACTION_OBJECT
    if is_replacing and word == "with":
        return Role.REPLACEMENT
    return Role.LOCATION if _starts_location(word, next_word) else None


def _starts_location(word: str, next_word: str) -> bool:
    if next_word.isdigit():
        return word in ("in", "on")
    return (
        word in VOCABULARY.prepositions and next_word in VOCABULARY.determiners | VOCABULARY.rooms
    )
