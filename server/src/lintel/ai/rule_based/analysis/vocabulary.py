"""The word lists under data/, and the functions that look text up in them."""

import re
from collections.abc import Iterable
from functools import lru_cache
from pathlib import Path

from lintel.ai.catalog.language import read_toml, stem_word

DATA_DIRECTORY = Path(__file__).parent / "data"
VOCABULARY = read_toml(DATA_DIRECTORY / "vocabulary.toml")

_WORD = re.compile(r"[a-z]+(?:'[a-z]+)?|[0-9]+")
_WORD_CLASSES = {
    stem_word(word): word_class
    for word_class, words in reversed(read_toml(DATA_DIRECTORY / "word_classes.toml").items())
    for word in words.split()
}


def compile_phrases(phrases: Iterable[str], template: str = "{}") -> re.Pattern[str]:
    """Compile `template`, whose `{}` matches the longest of `phrases` as whole words."""
    longest_first = sorted(phrases, key=len, reverse=True)
    alternatives = "|".join(map(re.escape, longest_first))
    # The lookahead rejects most positions before any alternative is tried.
    initials = re.escape("".join({phrase[0] for phrase in longest_first}))
    pattern = rf"\b(?=[{initials}])(?:{alternatives})(?!\w)"
    return re.compile(template.format(pattern), re.IGNORECASE)


_DEFECT_NAME = compile_phrases(VOCABULARY["defect_names"])


def replace_defect_names(text: str) -> str:
    """Replace a name such as "double tapped" by a word of the defect class."""
    return _DEFECT_NAME.sub("defective", text)


def split_words(text: str) -> list[str]:
    return _WORD.findall(text.lower().replace("\N{RIGHT SINGLE QUOTATION MARK}", "'"))


@lru_cache(maxsize=20_000)
def get_word_class(word: str) -> str | None:
    """Return the key of word_classes.toml that lists `word`, or "number"."""
    return "number" if word.isdigit() else _WORD_CLASSES.get(stem_word(word))


def has_word_class(text: str, *word_classes: str) -> bool:
    return not _find_word_classes(text).isdisjoint(word_classes)


@lru_cache(maxsize=1024)
def _find_word_classes(text: str) -> frozenset[str | None]:
    return frozenset(map(get_word_class, split_words(replace_defect_names(text))))
