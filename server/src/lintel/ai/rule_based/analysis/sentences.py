"""A classifier of sentences by kind, trained once per process from data/sentences/."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from itertools import cycle, pairwise

from sklearn.feature_extraction.text import CountVectorizer
from sklearn.linear_model import LogisticRegression
from sklearn.pipeline import Pipeline, make_pipeline

from lintel.ai.catalog.language import stem_word
from lintel.ai.rule_based.analysis.vocabulary import (
    DATA_DIRECTORY,
    VOCABULARY,
    compile_phrases,
    get_word_class,
    replace_defect_names,
    split_words,
)

NEGATION_WINDOW = 6
# Which part or room a sentence names says nothing of its kind, so only the class is a feature.
NOUN_CLASSES = ("component", "room", "position", "number")

FILLER_PHRASE = compile_phrases(VOCABULARY["filler_phrases"])
_SENTENCE_BOUNDARY = re.compile(r"(?<=[\w)\"\u201d]{2}[.!?])\s+(?=[A-Z(])")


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


FOLLOW_UP_KINDS = (SentenceKind.ACTION, SentenceKind.CONSEQUENCE)
BOILERPLATE_KINDS = (SentenceKind.LIMITATION, SentenceKind.ADVICE, SentenceKind.TERMS)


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

    def get_probability(self, *kinds: SentenceKind) -> float:
        return sum(map(self.probabilities.__getitem__, kinds))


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
    examples = {kind: _load_examples(kind) for kind in SentenceKind}
    follow_ups = [text for kind in FOLLOW_UP_KINDS for text in examples[kind]]
    # Inspectors write run-on sentences, and the first clause decides the kind.
    for kind in (SentenceKind.DEFECT, *BOILERPLATE_KINDS):
        examples[kind] += [" ".join(pair) for pair in zip(examples[kind], cycle(follow_ups))]
    texts = [text for kind in SentenceKind for text in examples[kind]]
    labels = [kind.value for kind in SentenceKind for _ in examples[kind]]
    classifier = make_pipeline(
        CountVectorizer(analyzer=_extract_features, binary=True),
        # The other solvers use BLAS threads, which are ten times slower on a busy machine.
        LogisticRegression(solver="sag", tol=0.01, random_state=0),
    )
    return classifier.fit(texts, labels)


def _load_examples(kind: SentenceKind) -> list[str]:
    return (DATA_DIRECTORY / "sentences" / f"{kind}.txt").read_text(encoding="utf-8").splitlines()


def _extract_features(text: str) -> list[str]:
    """Return stems, word classes, their adjacent pairs, and the classes that a negation covers."""
    text = replace_defect_names(FILLER_PHRASE.sub("", text))
    words = split_words(text.replace("and/or", "and"))
    tokens = [get_word_class(word) or word for word in words]
    features = [
        f"stem={stem_word(word)}" for word in set(words) if get_word_class(word) not in NOUN_CLASSES
    ]
    features += [f"{first} {second}" for first, second in pairwise(["^", *tokens, "$"])]
    negation_end = -1
    for index, token in enumerate(tokens):
        features.append(f"negated={token}" if index <= negation_end else token)
        if token == "negation":
            negation_end = index + NEGATION_WINDOW
            # Unstemmed, because "not operated" is a limitation and "not operational" a defect.
            features.append(f"not {words[index + 1 : index + 2]}")
    return features
