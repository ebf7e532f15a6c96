"""A classifier of sentences by kind, trained once per process from data/sentences/."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from itertools import pairwise

from sklearn.feature_extraction.text import TfidfVectorizer
from sklearn.linear_model import LogisticRegression
from sklearn.pipeline import Pipeline, make_pipeline

from lintel.ai.catalog.language import stem_word
from lintel.ai.rule_based.analysis.vocabulary import (
    DATA_DIRECTORY,
    get_word_class,
    split_words,
)

INVERSE_REGULARIZATION = 30
NEGATION_WINDOW = 6

_SENTENCE_BOUNDARY = re.compile(r"(?<=[\w)\"]{2}[.!?])\s+(?=[A-Z(])")


class SentenceKind(StrEnum):
    """Each value names a file of example sentences."""

    DEFECT = "defect"
    ACTION = "action"
    CONSEQUENCE = "consequence"
    ACCEPTABLE = "acceptable"
    DESCRIPTION = "description"
    LIMITATION = "limitation"
    ADVICE = "advice"
    TERMS = "terms"


@dataclass(frozen=True)
class Sentence:
    text: str
    probabilities: dict[SentenceKind, float]

    @property
    def kind(self) -> SentenceKind:
        return max(self.probabilities, key=self.probabilities.__getitem__)

    @property
    def defect_probability(self) -> float:
        return self.probabilities[SentenceKind.DEFECT]


def split_sentences(text: str) -> list[str]:
    return _SENTENCE_BOUNDARY.split(text)


def classify_sentences(texts: Iterable[str]) -> dict[str, tuple[Sentence, ...]]:
    """Map each of `texts` to its classified sentences."""
    split_texts = {text: split_sentences(text) for text in texts}
    unique_parts = list({part for parts in split_texts.values() for part in parts})
    if not unique_parts:
        return {}
    classifier = train_classifier()
    kinds = [SentenceKind(label) for label in classifier.classes_]
    rows = classifier.predict_proba(unique_parts).tolist()
    sentences = {
        part: Sentence(part, dict(zip(kinds, row, strict=True)))
        for part, row in zip(unique_parts, rows, strict=True)
    }
    return {text: tuple(sentences[part] for part in parts) for text, parts in split_texts.items()}


@cache
def train_classifier() -> Pipeline:
    examples = [(text, kind.value) for kind in SentenceKind for text in _load_examples(kind)]
    texts, labels = zip(*examples, strict=True)
    classifier = make_pipeline(
        TfidfVectorizer(analyzer=_extract_features, binary=True, use_idf=False),
        LogisticRegression(C=INVERSE_REGULARIZATION, solver="newton-cg", tol=1e-3),
    )
    return classifier.fit(texts, labels)


def _load_examples(kind: SentenceKind) -> list[str]:
    return (DATA_DIRECTORY / "sentences" / f"{kind}.txt").read_text(encoding="utf-8").splitlines()


def _extract_features(text: str) -> list[str]:
    """Return stems, word classes, their adjacent pairs, and the classes that a negation covers."""
    words = split_words(text)
    tokens = [get_word_class(word) or word for word in words]
    features = [f"stem={stem_word(word)}" for word in words]
    features += [f"{first} {second}" for first, second in pairwise(["^", *tokens, "$"])]
    negation_end = -1
    for index, token in enumerate(tokens):
        features.append(f"negated={token}" if index <= negation_end else token)
        if token == "negation":
            negation_end = index + NEGATION_WINDOW
    return features
