import pytest

from lintel.search.snippets import build_snippet
from lintel.search.terms import parse_terms


def render_snippet(*texts, query):
    segments = build_snippet(texts, parse_terms(query))
    return "".join(
        f"[{segment.text}]" if segment.is_match else segment.text for segment in segments
    )


@pytest.mark.parametrize(
    ("text", "query", "expected"),
    [
        ("Roof leak, call the roofer", "roof", "[Roof] leak, call the [roofer]"),
        ("Waterproof deck", "roof", "Waterproof deck"),
        ("Caf\u00e9 doors", "cafe", "[Caf\u00e9] doors"),
        ("Cafe\u0301 doors", "caf\u00e9", "[Cafe\u0301] doors"),
        ("Jøtul stove", "jotul", "[Jøtul] stove"),
        ("Bought at Lowe's", "lowes", "Bought at [Lowe's]"),
        ("<b>Sump</b> & pump", "sump pump", "<b>[Sump]</b> & [pump]"),
        ("First line\n\n  second line", "second", "First line [second] line"),
    ],
)
def test_matching_words_are_marked_in_original_text(text, query, expected):
    assert render_snippet(text, query=query) == expected


def test_long_text_is_truncated_at_word_boundaries():
    text = "before " * 50 + "flashing" + " after" * 50

    expected = "…" + "before " * 4 + "[flashing]" + " after" * 16 + "…"
    assert render_snippet(text, query="flash") == expected


def test_text_with_longest_term_is_chosen():
    assert render_snippet("In the yard", "Chimney cap", query="the chimney") == "[Chimney] cap"


def test_snippet_of_no_text_is_empty():
    assert build_snippet([], parse_terms("roof")) == []
