"""Parses what the user typed, normalizing it as `lintel.core.full_text` does the indexed text."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass

from lintel.core.full_text import IGNORED_CHARACTER_PATTERN, REPLACEMENT_BY_LETTER

IGNORED_CHARACTER = re.compile(IGNORED_CHARACTER_PATTERN)
LETTER_TRANSLATION = str.maketrans(REPLACEMENT_BY_LETTER)
WORD = re.compile(rf"[^\W_](?:[^\W_]|{IGNORED_CHARACTER_PATTERN})*")
MIN_PLURAL_LENGTH = 4


@dataclass(frozen=True)
class Term:
    """Matches a word that starts with `prefix`. A plural also matches its singular."""

    prefix: str

    @property
    def singular(self) -> str:
        is_short = len(self.prefix) < MIN_PLURAL_LENGTH
        return self.prefix if is_short else self.prefix.removesuffix("s")

    def matches_word(self, word: str) -> bool:
        normalized_word = normalize_text(word)
        return normalized_word.startswith(self.prefix) or normalized_word == self.singular


def normalize_text(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text).lower()
    return IGNORED_CHARACTER.sub("", decomposed).translate(LETTER_TRANSLATION)


def parse_terms(query: str) -> list[Term]:
    return [Term(word) for word in WORD.findall(normalize_text(query))]


def format_tsquery(terms: Sequence[Term]) -> str:
    """Require every term. Terms hold only letters and digits, so they need no quoting."""
    return " & ".join(f"({term.prefix}:* | {term.singular})" for term in terms)
