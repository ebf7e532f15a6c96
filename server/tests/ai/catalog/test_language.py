import pytest

from lintel.ai.catalog.language import drop_nonfactual_clauses, tokenize_text


def test_inflections_share_a_stem():
    assert tokenize_text("Cracks cracked CRACKING") == ["crack", "crack", "crack"]


def test_stem_override_keeps_unrelated_words_distinct():
    assert tokenize_text("side siding") == ["side", "siding"]


@pytest.mark.parametrize(
    "text",
    [
        "does not work",
        "doesn't work",
        "won\N{RIGHT SINGLE QUOTATION MARK}t work",
        "failed to work",
        "did not appear to be working",
        "is no longer working properly",
    ],
)
def test_negations_share_one_form(text):
    assert tokenize_text(text) == ["not", "work"]


def test_nonfactual_clause_ends_with_its_sentence():
    assert drop_nonfactual_clauses("Gaps can lead to rot. Seal them.") == "gaps . seal them."


def test_negated_symptom_is_dropped_up_to_a_contrast():
    assert drop_nonfactual_clauses("No visible leaks or rust, but it is old") == "but it is old"


def test_optional_plural_is_ignored():
    assert tokenize_text("outlet(s) loose") == ["outlet", "loos"]
