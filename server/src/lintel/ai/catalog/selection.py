"""Selects one repair among the candidates, by its terms and then by its examples."""

from collections import defaultdict

from lintel.ai.catalog.aggravation import raise_priority
from lintel.ai.catalog.index import CatalogIndex
from lintel.ai.catalog.mentions import Mentions
from lintel.ai.catalog.scoring import Candidate, score_candidates, score_similar_repairs
from lintel.ai.schemas import Trade

MIN_SPECIFIC_SCORE = 0.85
MIN_CERTAIN_SCORE = 1.1
# A second candidate with this share of the best score makes the match ambiguous.
AMBIGUITY_RATIO = 0.9
SECTION_SCORE = 0.85

# A faint resemblance to a hazard justifies its priority, but not its explanation.
MIN_PRIORITY_SIMILARITY = 0.14
MIN_SAME_TRADE_SIMILARITY = 0.25
MIN_OTHER_TRADE_SIMILARITY = 0.36
MIN_OVERRIDE_SIMILARITY = 0.44
MAX_OVERRIDDEN_SIMILARITY_RATIO = 0.72
PRIORITY_CAVEAT = "Lintel ranked it high as a precaution, so read your inspector's words."


def select_by_terms(index: CatalogIndex, mentions: Mentions) -> Candidate:
    """Return the best candidate or, if it is weak, the likely trade's general repair."""
    candidates = score_candidates(index, mentions)
    best = max(candidates, key=lambda item: (item.has_defect, item.score), default=None)
    if best and best.has_defect and best.score >= MIN_SPECIFIC_SCORE:
        trade = _select_trade(mentions, default_trade=best.trade)
        return best._replace(trade=trade, is_uncertain=_is_uncertain(best, candidates))
    trade = _select_trade(mentions, default_trade=_infer_trade(index, mentions, candidates))
    return Candidate(index.catalogs[trade].general_repair, trade, score=0, has_defect=False)


def revise_by_examples(selected: Candidate, mentions: Mentions) -> Candidate:
    """Return `selected`, unless it is general or the finding is much more like a serious defect."""
    if selected.has_defect and selected.is_serious:
        return selected
    candidates = score_similar_repairs(mentions)
    nearest = max(candidates, key=lambda item: item.score, default=None)
    if nearest is None or (selected.is_serious and not nearest.is_serious):
        return selected
    if _should_replace(selected, nearest, candidates):
        trade = _select_trade(mentions, default_trade=nearest.trade)
        return nearest._replace(trade=trade, is_uncertain=True)
    is_underrated = not selected.has_defect and nearest.is_serious and not selected.is_serious
    if is_underrated and nearest.score >= MIN_PRIORITY_SIMILARITY:
        return raise_priority(selected, nearest.repair.priority, PRIORITY_CAVEAT)
    return selected


def _should_replace(selected: Candidate, nearest: Candidate, candidates: list[Candidate]) -> bool:
    if not selected.has_defect:
        is_same_trade = nearest.trade is selected.trade
        threshold = MIN_SAME_TRADE_SIMILARITY if is_same_trade else MIN_OTHER_TRADE_SIMILARITY
        return nearest.score >= threshold
    if not nearest.is_serious or nearest.score < MIN_OVERRIDE_SIMILARITY:
        return False
    similarity = next((item.score for item in candidates if item.repair is selected.repair), 0)
    return similarity <= MAX_OVERRIDDEN_SIMILARITY_RATIO * nearest.score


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
