"""Reads the state and the ZIP code from a free-text US address."""

import csv
import re
from dataclasses import dataclass
from functools import cache
from importlib.resources import files

# Text that can follow the state: a remark in parentheses, a unit or box number, or the country.
IGNORED_PATTERN = re.compile(
    r"\(.*?\)|(?:\b(?:apt|apartment|unit|suite|ste|lot|box)\b\s*#?|#)\s*(?:\w*\d\w*|\w\b)"
    r"|\b(?:usa?|united states(?: of america)?)\W*$"
)
ZIP_CODE_PATTERN = re.compile(r"(?<!\d)(\d{5})(?:[- ]?\d{4})?\s*(?:,|$)")
# Matches the words before a final word that is still part of the street: "9 Oak" before "Ct",
# or "9 Old Mill Rd" before "NE".
STREET_PATTERN = re.compile(
    r"\d\w*(?: (?!(?:st|street|ave|avenue|rd|road|dr|drive|ln|lane|blvd|way|pl|ct) )\w+)*"
)
HOUSE_NUMBER_PATTERN = re.compile(r"\d\w*(?: (?:[nsew]|north|south|east|west))?")
# Court, Lane, Northeast and Way.
STREET_ABBREVIATIONS = ("ct", "la", "ne", "wy")
MAX_STATE_WORD_COUNT = 3


@dataclass(frozen=True)
class State:
    code: str
    name: str
    spellings: frozenset[str]
    zip_prefixes: frozenset[int]


@dataclass(frozen=True)
class Location:
    state_code: str | None = None
    state_name: str | None = None
    zip_code: str | None = None


def parse_address(address_text: str | None) -> Location:
    """Take the state that ends the address or, failing that, the state of its ZIP code."""
    text = (address_text or "").lower().replace(".", "").replace("\n", ",")
    text = IGNORED_PATTERN.sub("", text)
    zip_match = ZIP_CODE_PATTERN.search(text)
    if zip_match is None:
        zip_code, state = None, _find_final_state(text)
    else:
        zip_code = zip_match[1]
        state = _find_final_state(text[: zip_match.start()]) or _find_state_of_zip_code(zip_code)
    return Location(state.code, state.name, zip_code) if state else Location(zip_code=zip_code)


def _find_final_state(text: str) -> State | None:
    last_part = text.rstrip(", \r\t").rpartition(",")[2]
    words = re.findall(r"\w+", last_part)
    # The longest spelling comes first, so that West Virginia is not read as Virginia.
    for word_count in range(MAX_STATE_WORD_COUNT, 0, -1):
        prefix, spelling = " ".join(words[:-word_count]), " ".join(words[-word_count:])
        for state in _load_states():
            if spelling in state.spellings:
                return None if _is_part_of_street(prefix, spelling) else state
    return None


def _is_part_of_street(prefix: str, spelling: str) -> bool:
    pattern = STREET_PATTERN if spelling in STREET_ABBREVIATIONS else HOUSE_NUMBER_PATTERN
    return pattern.fullmatch(prefix) is not None


def _find_state_of_zip_code(zip_code: str) -> State | None:
    prefix = int(zip_code[:3])
    return next((state for state in _load_states() if prefix in state.zip_prefixes), None)


@cache
def _load_states() -> list[State]:
    lines = files("lintel.valuation").joinpath("states.csv").read_text("utf-8").splitlines()
    return [_parse_state(row) for row in csv.DictReader(lines)]


def _parse_state(row: dict[str, str]) -> State:
    spellings = {row["code"].lower(), row["name"].lower(), *row["abbreviations"].split(";")}
    zip_prefixes: set[int] = set()
    for prefix_range in row["zip_prefixes"].split(";"):
        first, last = prefix_range.split("-")
        zip_prefixes.update(range(int(first), int(last) + 1))
    return State(row["code"], row["name"], frozenset(spellings - {""}), frozenset(zip_prefixes))
