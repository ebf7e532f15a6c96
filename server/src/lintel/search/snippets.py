import re
from collections.abc import Iterator, Sequence

from lintel.search.schemas import SnippetSegment
from lintel.search.terms import WORD, Term

LEADING_CHARACTER_COUNT = 30
TRAILING_CHARACTER_COUNT = 110
ELLIPSIS = "…"


def build_snippet(texts: Sequence[str], terms: Sequence[Term]) -> list[SnippetSegment]:
    """Return an excerpt of one of `texts`, split at the words that match.

    PostgreSQL's `ts_headline` would drop text that looks like HTML, and miss accented words.
    """
    excerpt = _choose_excerpt([" ".join(text.split()) for text in texts], terms)
    segments = []
    offset = 0
    for word in _find_matches(excerpt, terms):
        segments.append(SnippetSegment(text=excerpt[offset : word.start()], is_match=False))
        segments.append(SnippetSegment(text=word.group(), is_match=True))
        offset = word.end()
    segments.append(SnippetSegment(text=excerpt[offset:], is_match=False))
    return [segment for segment in segments if segment.text]


def _choose_excerpt(texts: Sequence[str], terms: Sequence[Term]) -> str:
    """Show the longest term that occurs, usually the most specific, or else the first text."""
    for term in sorted(terms, key=lambda term: len(term.prefix), reverse=True):
        for text in texts:
            if word := next(_find_matches(text, [term]), None):
                return _extract_excerpt(text, word.start())
    return _extract_excerpt(texts[0], 0) if texts else ""


def _extract_excerpt(text: str, offset: int) -> str:
    leading, trailing = text[:offset], text[offset:]
    if len(leading) > LEADING_CHARACTER_COUNT:
        leading = ELLIPSIS + leading[-LEADING_CHARACTER_COUNT:].split(" ", 1)[-1]
    if len(trailing) > TRAILING_CHARACTER_COUNT:
        trailing = trailing[:TRAILING_CHARACTER_COUNT].rsplit(" ", 1)[0] + ELLIPSIS
    return leading + trailing


def _find_matches(text: str, terms: Sequence[Term]) -> Iterator[re.Match[str]]:
    for word in WORD.finditer(text):
        if any(term.matches_word(word.group()) for term in terms):
            yield word
