"""Selects the catalog's repair for a finding."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from lintel.ai.catalog.index import CatalogIndex, load_index
from lintel.ai.catalog.mentions import Mentions
from lintel.ai.catalog.pricing import Price, compute_price
from lintel.ai.catalog.scoring import Candidate, score_candidates
from lintel.ai.schemas import Priority, Trade

MAX_TEXT_LENGTH = 1000
MIN_SPECIFIC_SCORE = 0.85
MIN_CERTAIN_SCORE = 1.1
# A second candidate with this share of the best score makes the match ambiguous.
AMBIGUITY_RATIO = 0.9
FULL_CONFIDENCE_SCORE = 2.0
SECTION_SCORE = 0.85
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
) -> RepairMatch:
    """Return the repair that `title` and `text` describe, under the report's `headings`.

    `stated_price` and a trade that `text` recommends override the catalog's.
    """
    full_text = (text if text.startswith(title) else f"{title}. {text}")[:MAX_TEXT_LENGTH]
    candidate = _select_candidate(full_text, headings)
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


def _select_candidate(text: str, headings: Sequence[str]) -> Candidate:
    """Return the best candidate or, if it is weak, the likely trade's general repair."""
    index = load_index()
    mentions = Mentions(index, text, headings)
    candidates = score_candidates(index, mentions)
    best = max(candidates, key=lambda item: (item.has_defect, item.score), default=None)
    if best and best.has_defect and best.score >= MIN_SPECIFIC_SCORE:
        trade = _select_trade(mentions, default_trade=best.trade)
        return best._replace(trade=trade, is_uncertain=_is_uncertain(best, candidates))
    trade = _select_trade(mentions, default_trade=_infer_trade(index, mentions, candidates))
    return Candidate(index.catalogs[trade].general_repair, trade, score=0, has_defect=False)


def _is_uncertain(best: Candidate, candidates: list[Candidate]) -> bool:
    return best.score < MIN_CERTAIN_SCORE or any(
        candidate.has_defect and candidate.score > AMBIGUITY_RATIO * best.score
        for candidate in candidates
        if candidate is not best
    )


def _select_trade(mentions: Mentions, *, default_trade: Trade) -> Trade:
    """Return `default_trade`, unless the inspector recommends only others."""
    trades = mentions.recommended_trades
    return trades[0] if trades and default_trade not in trades else default_trade


def _infer_trade(index: CatalogIndex, mentions: Mentions, candidates: list[Candidate]) -> Trade:
    """Return the trade that the headings and the mentioned components point to most."""
    scores: dict[Trade, float] = defaultdict(float)
    for candidate in candidates:
        scores[candidate.trade] = max(scores[candidate.trade], candidate.score)
    for trade, catalog in index.catalogs.items():
        if catalog.sections & mentions.heading_terms:
            scores[trade] += SECTION_SCORE
    return max(scores, key=lambda trade: scores[trade], default=Trade.HANDYMAN)
