"""The word lists under data/, and the functions that look text up in them."""

import re
import tomllib
from collections.abc import Iterable
from functools import lru_cache
from importlib.resources import files
from typing import Any

import snowballstemmer

DATA_DIRECTORY = files(__package__) / "data"

_WORD = re.compile(r"[a-z]+(?:'[a-z]+)?|\d+")


def load_data(name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


def compile_phrases(phrases: Iterable[str], template: str = "{}") -> re.Pattern[str]:
    """Compile `template`, whose `{}` matches the longest of `phrases` as whole words."""
    alternatives = "|".join(map(re.escape, sorted(phrases, key=len, reverse=True)))
    return re.compile(template.format(rf"(?<!\w)(?:{alternatives})(?!\w)"), re.IGNORECASE)


def split_words(text: str) -> list[str]:
    return _WORD.findall(text.lower().replace("\N{RIGHT SINGLE QUOTATION MARK}", "'"))


@lru_cache(maxsize=50_000)
def get_stem(word: str) -> str:
    return str(snowballstemmer.stemmer("english").stemWord(word))


VOCABULARY = load_data("vocabulary")

_WORD_CLASSES = {
    get_stem(word): word_class
    for word_class, words in reversed(load_data("word_classes").items())
    for word in words.split()
}


def get_word_class(word: str) -> str | None:
    return "number" if word.isdigit() else _WORD_CLASSES.get(get_stem(word))


def has_word_class(text: str, word_class: str) -> bool:
    return any(get_word_class(word) == word_class for word in split_words(text))


FIELD_LABEL = compile_phrases(VOCABULARY["field_labels"], r"{}\s*(:|$)")
