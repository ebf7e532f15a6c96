"""Normalizes an owner's words, and the terms that are searched for in them, in the same way."""

import re
import unicodedata
from pathlib import Path
from typing import Any

from pydantic import BaseModel, ConfigDict
from text_to_num import alpha2digit

from lintel.ai.catalog.language import read_toml

DATA_DIRECTORY = Path(__file__).parent / "data"

# Phone keyboards substitute typographic characters for these.
ASCII_BY_CHARACTER = str.maketrans("\u2018\u2019\u2032\u201c\u201d\u00d7\u2013\u2014", "'''\"\"x-,")
REPLACEMENT_BY_PATTERN = {
    r"\s*\n\s*": ". ",
    r"\s+": " ",
    r"\ba/c\b": "ac",
    r"(?:\bca|\bwo)?n't\b": " not",
    r"(?<=\w)-(?=[a-z])|(?<=[a-z])-(?=\d)": " ",
    r"(?<=\d),(?=\d{3}(?!\d))": "",
    r"(?<=\d) ?thousand\b": "k",
}
DIGITS_BY_PATTERN = {
    r"\b(?:a )?half (?:a )?dozen\b": "6",
    r"\b2 dozen\b": "24",
    r"\b(?:a |1 )?dozen\b": "12",
    r"\b(?:a couple|a pair|both)(?: of)?\b": "2",
    r"\b(?:half|1/2)(?: an)?(?= acre)": "0.5",
    r"\b(?:quarter|1/4)(?: of an)?(?= acre)": "0.25",
}
WORD_PATTERN = re.compile(r"\d+(?:\.\d+|st\b|nd\b|rd\b)?|[^\W\d_]+|[.,;:!?]")


class DataModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class Vocabulary(DataModel):
    """The word lists of vocabulary.toml, where each is described."""

    clause_words: frozenset[str]
    request_words: frozenset[str]
    action_words: frozenset[str]
    negation_words: frozenset[str]
    prepositions: frozenset[str]
    determiners: frozenset[str]
    rooms: frozenset[str]
    neutral_words: frozenset[str]
    invariant_words: frozenset[str]
    unpriced_phrases: frozenset[str]
    synonyms: dict[str, list[str]]


def read_data_file(path: str | Path) -> dict[str, Any]:
    return read_toml(DATA_DIRECTORY / path)


VOCABULARY = Vocabulary.model_validate(read_data_file("vocabulary.toml"))

# An unpriced phrase becomes a single word, so that no term matches a part of it.
WORD_BY_PHRASE = {phrase: phrase.replace(" ", "_") for phrase in VOCABULARY.unpriced_phrases} | {
    synonym: word for word, synonyms in VOCABULARY.synonyms.items() for synonym in synonyms
}
PHRASE_PATTERN = re.compile(rf"\b(?:{'|'.join(sorted(WORD_BY_PHRASE, key=len, reverse=True))})\b")


def normalize_text(text: str) -> str:
    """Return `text` in lowercase, with plain punctuation and with numbers as digits."""
    text = unicodedata.normalize("NFKC", text.translate(ASCII_BY_CHARACTER)).lower()
    for pattern, replacement in REPLACEMENT_BY_PATTERN.items():
        text = re.sub(pattern, replacement, text)
    text = str(alpha2digit(text.strip(), "en", threshold=0))
    for pattern, digits in DIGITS_BY_PATTERN.items():
        text = re.sub(pattern, digits, text)
    return text


def split_words(normalized_text: str) -> tuple[str, ...]:
    """Return the words and punctuation marks, in the singular and with synonyms replaced."""
    text = " ".join(map(singularize_word, WORD_PATTERN.findall(normalized_text)))
    return tuple(PHRASE_PATTERN.sub(lambda match: WORD_BY_PHRASE[match[0]], text).split())


def singularize_word(word: str) -> str:
    """Remove a plural ending only. A stemmer would confuse "siding" with "side"."""
    if len(word) <= 3 or word in VOCABULARY.invariant_words:
        return word
    if word.endswith("ies"):
        return f"{word[:-3]}y"
    return re.sub(r"(?:(?<=[cs]h)|(?<=x))es$|(?<!s)s$", "", word)
