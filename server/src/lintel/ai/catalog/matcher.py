"""Finds and prices the catalog's repair for a text."""

from collections.abc import Sequence
from dataclasses import dataclass

from lintel.ai.catalog.aggravation import apply_aggravations
from lintel.ai.catalog.index import load_index
from lintel.ai.catalog.mentions import Mentions
from lintel.ai.catalog.pricing import Price, compute_price
from lintel.ai.catalog.scoring import Candidate
from lintel.ai.catalog.selection import revise_by_examples, select_by_terms
from lintel.ai.schemas import Priority, Trade

MAX_TEXT_LENGTH = 1000
FULL_CONFIDENCE_SCORE = 2.0
UNCERTAINTY_CAVEAT = (
    "This is Lintel's closest match and may describe a different repair, so check that it fits."
)


@dataclass(frozen=True)
class RepairMatch:
    title: str
    trade: Trade
    priority: Priority
    cost_low: int
    cost_high: int
    explanation: str
    confidence: float

    @property
    def is_specific(self) -> bool:
        """False if no repair matched well, so that the fields are the trade's general ones."""
        return self.confidence > 0


def match_repair(
    text: str,
    *,
    title: str = "",
    headings: Sequence[str] = (),
    stated_price: tuple[int, int] | None = None,
    is_known_defect: bool = False,
) -> RepairMatch:
    """Return the repair that `title` and `text` describe, under the report's `headings`.

    `stated_price` and a trade that `text` recommends override the catalog's. Examples and
    aggravations apply only if `is_known_defect`, since harmless text can resemble them.
    """
    full_text = (text if text.startswith(title) else f"{title}. {text}")[:MAX_TEXT_LENGTH]
    index = load_index()
    mentions = Mentions(index, full_text, headings)
    candidate = select_by_terms(index, mentions)
    if is_known_defect:
        candidate = apply_aggravations(index, revise_by_examples(candidate, mentions), mentions)
    return _create_match(candidate, compute_price(candidate.repair, full_text, stated_price))


def find_repair_by_title(title: str) -> RepairMatch | None:
    for catalog, repair in load_index().entries:
        if repair.title == title:
            candidate = Candidate(repair, catalog.trade, FULL_CONFIDENCE_SCORE, has_defect=True)
            return _create_match(candidate, compute_price(repair, text="", stated_price=None))
    return None


def _create_match(candidate: Candidate, price: Price) -> RepairMatch:
    caveat = [UNCERTAINTY_CAVEAT] if candidate.is_uncertain else []
    return RepairMatch(
        title=candidate.repair.title,
        trade=candidate.trade,
        priority=candidate.repair.priority,
        cost_low=price.cost_low,
        cost_high=price.cost_high,
        explanation=" ".join([*caveat, candidate.repair.explanation, price.basis]),
        confidence=min(1.0, candidate.score / FULL_CONFIDENCE_SCORE),
    )


def find_related_repairs(text: str, *, limit: int) -> list[RepairMatch]:
    """Return up to `limit` distinct repairs that the sentences of `text` describe, best first."""
    matches = sorted(map(match_repair, text.split(". ")), key=lambda match: -match.confidence)
    matches_by_title = {match.title: match for match in matches if match.is_specific}
    return list(matches_by_title.values())[:limit]
