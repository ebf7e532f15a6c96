"""The repair catalog, and the matcher that finds the repair that a text describes.

The prices in data/trades are model-written 2026 US national estimates for installed work.
"""

from lintel.ai.catalog.matcher import (
    RepairMatch,
    find_related_repairs,
    find_repair_by_title,
    match_repair,
)

__all__ = ["RepairMatch", "find_related_repairs", "find_repair_by_title", "match_repair"]
