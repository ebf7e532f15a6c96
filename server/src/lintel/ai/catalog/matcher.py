"""Selects the catalog's repair for a finding."""

from collections.abc import Sequence
from dataclasses import dataclass

from lintel.ai.catalog.index import CatalogIndex, Entry, load_index
from lintel.ai.catalog.mentions import Mentions, find_mentions
from lintel.ai.catalog.pricing import compute_price
from lintel.ai.catalog.scoring import Score, score_entry
from lintel.ai.schemas import Priority, Trade

MIN_SPECIFIC_SCORE = 0.7
FULL_CONFIDENCE_SCORE = 2.0


@dataclass(frozen=True)
class RepairMatch:
    title: str
    trade: Trade
    priority: Priority
    cost_low: int
    cost_high: int
    explanation: str
    is_specific: bool
    """False if no repair matched well, and the fields are the likely trade's general ones."""
    confidence: float


def match_repair(
    text: str, *, title: str = "", headings: Sequence[str] = (), trade: Trade | None = None
) -> RepairMatch:
    """Return the repair that `title` and `text` describe, under the report's `headings`.

    `trade`, or else a trade that `text` recommends, overrides the catalog's.
    """
    index = load_index()
    full_text = f"{title}. {text}" if title and not text.startswith(title) else text
    mentions = find_mentions(index, full_text, headings)
    score, (catalog, repair) = find_best_entry(index, mentions)
    trade = trade or select_trade(index, mentions, catalog.trade)
    is_specific = score.has_defect and score.value >= MIN_SPECIFIC_SCORE
    if not is_specific:
        repair = index.catalogs[trade].general_repair
    price = compute_price(repair, full_text)
    return RepairMatch(
        title=repair.title,
        trade=trade,
        priority=repair.priority,
        cost_low=price.cost_low,
        cost_high=price.cost_high,
        explanation=f"{repair.explanation} {price.assumption}",
        is_specific=is_specific,
        confidence=min(1.0, score.value / FULL_CONFIDENCE_SCORE),
    )


def find_best_entry(index: CatalogIndex, mentions: Mentions) -> tuple[Score, Entry]:
    entry_indexes = {i for term in mentions.subjects for i in index.entry_indexes_by_subject[term]}
    entries = [index.entries[entry_index] for entry_index in sorted(entry_indexes)]
    catalog = next(
        (c for c in index.catalogs.values() if not c.sections.isdisjoint(mentions.heading_terms)),
        index.catalogs[Trade.HANDYMAN],
    )
    return max(
        ((score_entry(index, entry, mentions), entry) for entry in entries),
        key=lambda pair: pair[0],
        default=(Score(0.0, False), Entry(catalog, catalog.general_repair)),
    )


def select_trade(index: CatalogIndex, mentions: Mentions, default_trade: Trade) -> Trade:
    """Return a trade that the inspector recommends, preferring `default_trade`."""
    recommended_trades = [
        trade
        for trade, catalog in index.catalogs.items()
        if not catalog.professionals.isdisjoint(mentions.text_terms)
    ]
    if not recommended_trades or default_trade in recommended_trades:
        return default_trade
    return recommended_trades[0]
