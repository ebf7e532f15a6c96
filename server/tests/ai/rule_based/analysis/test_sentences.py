import pytest

from lintel.ai.rule_based.analysis.sentences import (
    SentenceKind,
    classify_sentences,
    split_sentences,
)


@pytest.mark.parametrize(
    ("text", "kind"),
    [
        ("The porch column is rotted at its base.", SentenceKind.DEFECT),
        ("The attic fan did not work.", SentenceKind.DEFECT),
        ("Have a licensed roofer repair this.", SentenceKind.ACTION),
        ("This can lead to decay.", SentenceKind.CONSEQUENCE),
        ("No rot or leaks were observed.", SentenceKind.ACCEPTABLE),
        ("The water meter is located in the basement.", SentenceKind.DESCRIPTION),
        ("The attic was not accessible and was not inspected.", SentenceKind.LIMITATION),
        ("Check your hoses for cracks every year.", SentenceKind.ADVICE),
        ("The inspector shall report damaged stairs.", SentenceKind.TERMS),
    ],
)
def test_unseen_sentence_is_classified(text, kind):
    [sentence] = classify_sentences([text])[text]

    assert sentence.kind is kind


def test_decimal_point_does_not_end_sentence():
    assert split_sentences("It sank 1.5 in. at most. Lift it.") == [
        "It sank 1.5 in. at most.",
        "Lift it.",
    ]
