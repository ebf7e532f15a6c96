"""Whether a document is about a home at all. Words such as "broken" occur in any kind of text."""

from collections.abc import Sequence

from lintel.ai.rule_based.analysis.vocabulary import has_word_class
from lintel.ai.schemas import HIGH_PRIORITIES, FindingDraft
from lintel.extraction.models import Page

MIN_HOME_FINDING_FRACTION = 0.5


def is_about_home(pages: Sequence[Page], findings: Sequence[FindingDraft]) -> bool:
    if any("inspect" in page.text.lower() for page in pages):
        return True
    # A possible hazard is never discarded.
    if any(finding.priority in HIGH_PRIORITIES for finding in findings):
        return True
    home_finding_count = sum(
        has_word_class(finding.evidence_quote, "component", "room", "building")
        for finding in findings
    )
    return home_finding_count >= MIN_HOME_FINDING_FRACTION * len(findings)
