"""The repair catalog, and the matcher that finds the repair that a text describes."""

from lintel.ai.catalog.matcher import RepairMatch, match_repair

__all__ = ["RepairMatch", "match_repair"]
