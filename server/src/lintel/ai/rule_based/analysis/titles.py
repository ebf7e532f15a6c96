"""A short title for a finding: the inspector's own, or the statement cut down to a headline."""

import re
import textwrap

from lintel.ai.catalog.language import read_toml
from lintel.ai.rule_based.analysis.fields import find_statement
from lintel.ai.rule_based.analysis.ratings import is_rating, split_label
from lintel.ai.rule_based.analysis.repairs import find_main_statement
from lintel.ai.rule_based.analysis.segmentation import Block
from lintel.ai.rule_based.analysis.sentences import FILLER_PHRASE
from lintel.ai.rule_based.analysis.vocabulary import (
    DATA_DIRECTORY,
    compile_phrases,
    has_word_class,
    split_words,
)

MAX_HEADLINE_LENGTH = 70
MAX_VAGUE_LENGTH = 40
MIN_CLAUSE_LENGTH = 30
MAX_SENTENCE_LENGTH = 400
MAX_LABEL_WORD_COUNT = 6
MAX_SUBJECT_LENGTH = 26
MIN_HEADLINE_WORD_COUNT = 2
MAX_FRAGMENT_WORD_COUNT = 3
MIN_CONFIDENCE_OVER_LONG_HEADLINE = 0.4
MIN_CONFIDENCE_OVER_FRAGMENT = 0.8

_PHRASES = read_toml(DATA_DIRECTORY / "titles.toml")
_REPLACEMENTS = {old: new for new, phrases in _PHRASES["replacements"].items() for old in phrases}
_REPLACED_PHRASE = compile_phrases(_REPLACEMENTS, r"{}(?![/-])")
_GENERIC_LABEL = compile_phrases(_PHRASES["generic_labels"])
_OPENING = compile_phrases(_PHRASES["openings"], r"^\W*(?:{}\W*)*")
_CLAUSE_START = compile_phrases(_PHRASES["clause_starts"], r"[;:] | [-\u2013] | {}")
_PHRASE_START = compile_phrases(_PHRASES["phrase_starts"], " {}")
_COMMA = re.compile(", ")
_VAGUE_PART = compile_phrases(
    part + ending for part in _PHRASES["vague_parts"] for ending in ("", "s")
)
_DANGLING_END = compile_phrases(_PHRASES["dangling_words"], r"(?:[ ,.;:!/]|{})+$")
_ACRONYM = compile_phrases(_PHRASES["acronyms"])
_PARENTHESIS = re.compile(r" ?\([^)]*\)")
_SEPARATOR = re.compile(r" [-\u2013\u2014\\] |: ")


def build_title(block: Block, catalog_title: str, *, confidence: float) -> str:
    """Return the title. `confidence`, from 0 to 1, is that of the match with `catalog_title`."""
    if block.title:
        headline = ": ".join(_split_heading(block.title.text)[-2:])
    else:
        headline = _shorten_sentence(find_main_statement(block)[:MAX_SENTENCE_LENGTH])
    # The catalog's title asserts a defect, which would overstate a mere recommendation.
    if (
        len(headline) > MAX_HEADLINE_LENGTH
        and confidence >= MIN_CONFIDENCE_OVER_LONG_HEADLINE
        and block.has_defect_sentence
    ):
        return catalog_title
    headline = textwrap.shorten(headline or block.text, MAX_HEADLINE_LENGTH, placeholder="\u2026")
    if _is_vague(headline) and (subject := _find_subject(block)) and subject not in headline:
        headline = f"{subject}: {headline[0].lower()}{headline[1:].replace(':', '')}"
    if _is_fragment(headline) and confidence >= MIN_CONFIDENCE_OVER_FRAGMENT:
        return catalog_title
    return _ACRONYM.sub(lambda match: match[0].upper(), headline[0].upper() + headline[1:])


def _shorten_sentence(sentence: str) -> str:
    """Shorten "The gate was noted to be loose, which is unsafe." to "gate loose"."""
    text = _drop_labels(sentence.lower() if sentence.isupper() else sentence)
    text = _OPENING.sub("", FILLER_PHRASE.sub("", _PARENTHESIS.sub("", text)))
    text = next(iter(_list_prefixes(text, _CLAUSE_START)), text)
    text = _REPLACED_PHRASE.sub(lambda match: _REPLACEMENTS.get(match[0].lower(), ""), text)
    text = _DANGLING_END.sub("", " ".join(text.split()).replace(" ,", ","))
    if len(text) <= MAX_HEADLINE_LENGTH:
        return text
    # Without a known defect word there is no telling which part a cut would lose.
    phrases = _list_prefixes(text, _PHRASE_START) if _states_defect(text) else []
    clauses = [item for item in _list_prefixes(text, _COMMA) if len(item) >= MIN_CLAUSE_LENGTH]
    candidates = reversed([*phrases, *clauses])
    return next((item for item in candidates if len(item) <= MAX_HEADLINE_LENGTH), text)


def _drop_labels(text: str) -> str:
    label, remainder = split_label(text)
    is_name = 0 < len(label.split()) <= MAX_LABEL_WORD_COUNT and not _states_defect(label)
    return _drop_labels(remainder) if is_name or is_rating(label) else text


def _list_prefixes(text: str, boundary: re.Pattern[str]) -> list[str]:
    """Return the prefixes that end at a `boundary` and keep the defect, shortest first."""
    prefixes = (_DANGLING_END.sub("", text[: match.start()]) for match in boundary.finditer(text))
    has_defect = _states_defect(text)
    return [
        prefix
        for prefix in prefixes
        if len(prefix.split()) >= MIN_HEADLINE_WORD_COUNT and _states_defect(prefix) == has_defect
    ]


def _is_vague(headline: str) -> bool:
    is_specific = has_word_class(_VAGUE_PART.sub("", headline), "component", "room")
    return len(headline) <= MAX_VAGUE_LENGTH and not is_specific


def _is_fragment(headline: str) -> bool:
    is_complete = _states_defect(headline) and has_word_class(headline, "component")
    return len(split_words(headline)) <= MAX_FRAGMENT_WORD_COUNT and not is_complete


def _states_defect(text: str) -> bool:
    return has_word_class(text, "defect", "negation")


def _split_heading(text: str) -> list[str]:
    return _SEPARATOR.split(_PARENTHESIS.sub("", text).strip(" :").lower())


def _find_subject(block: Block) -> str | None:
    """Return the nearest label or heading that names a part of the house."""
    label, _ = split_label(find_statement(block))
    headings = [item.text for item in block.nearby_headings if item is not block.title]
    for text in [label, *reversed(headings)]:
        subject = _GENERIC_LABEL.sub("", _split_heading(text)[-1]).strip(" /0123456789")
        if len(subject) <= MAX_SUBJECT_LENGTH and has_word_class(subject, "component"):
            return subject
    return None
