"""Merges the findings that a summary page, or the overlap of two chunks, produces twice."""

from collections.abc import Sequence

from rapidfuzz.utils import default_process

from lintel.ai.schemas import FindingDraft, Priority
from lintel.extraction.models import Page


def merge_repeats(drafts: Sequence[FindingDraft], pages: Sequence[Page]) -> list[FindingDraft]:
    groups: list[list[FindingDraft]] = []
    for draft in drafts:
        group = next((group for group in groups if _is_repeat_of_all(draft, group)), None)
        if group is None:
            groups.append([draft])
        else:
            group.append(draft)
    report_text = _normalize_text(" ".join(page.text for page in pages))
    return [_merge_group(group, report_text) for group in groups]


def _is_repeat_of_all(draft: FindingDraft, group: Sequence[FindingDraft]) -> bool:
    return all(
        _has_compatible_location(draft, other) and _has_same_subject(draft, other)
        for other in group
    )


def _has_compatible_location(first: FindingDraft, second: FindingDraft) -> bool:
    first_words, second_words = _get_words(first.location), _get_words(second.location)
    return first_words <= second_words or second_words <= first_words


def _has_same_subject(first: FindingDraft, second: FindingDraft) -> bool:
    first_words, second_words = _get_words(first.title), _get_words(second.title)
    if first_words == second_words:
        return True
    shorter_quote, longer_quote = sorted(
        (_normalize_text(draft.evidence_quote) for draft in (first, second)), key=len
    )
    # One sentence can state two defects, so the titles must agree as well as the quotes.
    shared_word_count = len(first_words & second_words)
    has_similar_title = 2 * shared_word_count >= min(len(first_words), len(second_words))
    return has_similar_title and shorter_quote in longer_quote


def _merge_group(group: Sequence[FindingDraft], report_text: str) -> FindingDraft:
    def rank_draft(draft: FindingDraft) -> tuple[bool, bool, int]:
        # A verbatim quote ranks first: the evidence check discards a draft with an invented one.
        is_verbatim = _normalize_text(draft.evidence_quote) in report_text
        return is_verbatim, draft.location is not None, len(draft.evidence_quote)

    highest_priority = min((draft.priority for draft in group), key=list(Priority).index)
    return max(group, key=rank_draft).model_copy(update={"priority": highest_priority})


def _normalize_text(text: str) -> str:
    return " ".join(default_process(text).split())


def _get_words(text: str | None) -> set[str]:
    return set(default_process(text or "").split())
