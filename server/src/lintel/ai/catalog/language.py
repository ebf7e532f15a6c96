"""Normalizes English text, so that a catalog term matches its inflected forms."""

import re
import tomllib
from functools import lru_cache
from pathlib import Path
from typing import Any

import snowballstemmer
from pydantic import BaseModel

DATA_DIRECTORY = Path(__file__).parent / "data"

TOKEN_PATTERN = re.compile(r"[a-z0-9]+|[.;:,(]")
NEGATION_PATTERN = re.compile(
    r"\b(?:(?:not|\w+n['\u2019]t|(?:do|does|is|wo|ca)nt)(?: (?:appear|seem)(?: to)?)?"
    r"|(?:fails|failed|unable) to|no longer)\b"
)


class Language(BaseModel):
    """The word lists of language.toml, where each is described."""

    filler_words: frozenset[str]
    stop_words: list[str]
    nonfactual_markers: list[str]
    symptoms: list[str]
    symptom_qualifiers: list[str]
    location_nouns: list[str]
    location_prepositions: frozenset[str]
    generic_components: list[str]
    identifier_words: frozenset[str]
    measure_words: frozenset[str]
    count_words: dict[str, int]
    stem_overrides: dict[str, str]
    units: dict[str, list[str]]


def read_toml(path: Path) -> dict[str, Any]:
    return tomllib.loads(path.read_text(encoding="utf-8"))


LANGUAGE = Language.model_validate(read_toml(DATA_DIRECTORY / "language.toml"))
NONFACTUAL_MARKER = "|".join(LANGUAGE.nonfactual_markers)
SYMPTOM_QUALIFIER = "|".join(LANGUAGE.symptom_qualifiers)
NEGATED_SYMPTOM = rf"(?:no|not)(?: (?:{SYMPTOM_QUALIFIER}))* (?:{'|'.join(LANGUAGE.symptoms)})"
NONFACTUAL_CLAUSE_PATTERN = re.compile(
    rf"\b(?:{NONFACTUAL_MARKER}|{NEGATED_SYMPTOM})\b.*?(?=[.;]|\bbut\b|\bhowever\b|$)", re.DOTALL
)


def drop_nonfactual_clauses(text: str) -> str:
    """Return `text` in lowercase, without the clauses that name possible or absent defects."""
    return NONFACTUAL_CLAUSE_PATTERN.sub("", text.lower())


def tokenize_text(text: str) -> list[str]:
    """Return the stems of `text`, with punctuation kept so that no term spans two clauses."""
    plain_text = text.lower().replace("a/c", "ac").replace("(s)", "")
    words = TOKEN_PATTERN.findall(NEGATION_PATTERN.sub("not", plain_text))
    return [stem_word(word) for word in words if word not in LANGUAGE.filler_words]


@lru_cache(maxsize=20_000)
def stem_word(word: str) -> str:
    # snowballstemmer delegates to the faster PyStemmer, which is a dependency for that reason.
    # A stemmer instance is stateful, so sharing one between threads is unsafe.
    return LANGUAGE.stem_overrides.get(word) or snowballstemmer.stemmer("english").stemWord(word)
