"""Where in the house a finding is, if the report says."""

import re
import textwrap
from itertools import product

from lintel.ai.rule_based.analysis.fields import find_statement, read_fields
from lintel.ai.rule_based.analysis.segmentation import Block
from lintel.ai.rule_based.analysis.vocabulary import VOCABULARY, compile_phrases
from lintel.ai.schemas import MAX_TITLE_LENGTH

MAX_LOCATION_COUNT = 3

_ROOM, _SIDE, _MODIFIER = (
    compile_phrases(VOCABULARY["locations"][name]).pattern
    for name in ("rooms", "sides", "modifiers")
)
_LOCATION = re.compile(
    rf"(?:{_MODIFIER}[ -](?:{_SIDE} )?){{0,3}}{_ROOM}(?: {_ROOM})?"
    rf"|(?:{_MODIFIER}[ -]){{1,3}}{_SIDE}"
    r"|(?<=at the )(?:front|rear|back)(?=[.,]| of the (?:house|home|building|structure)| and)",
    re.IGNORECASE,
)
_AREA = compile_phrases(VOCABULARY["locations"]["areas"])
# A heading such as "Basement and crawl space" does not say which of the two.
_LIST_SEPARATOR = re.compile(r"[,/&]| and ", re.IGNORECASE)


def find_location(block: Block) -> str | None:
    """Return the location from a labeled field, the statement or a heading, in that order."""
    for label, value in read_fields(block).items():
        if label.startswith("location") and value:
            return textwrap.shorten(value, MAX_TITLE_LENGTH)
    headings = [text for text in reversed(block.heading_texts) if not _LIST_SEPARATOR.search(text)]
    for pattern, text in product((_LOCATION, _AREA), (find_statement(block), *headings)):
        if locations := list(dict.fromkeys(pattern.findall(text.lower()))):
            return ", ".join(locations[:MAX_LOCATION_COUNT]).capitalize()
    return None
