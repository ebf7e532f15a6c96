"""Parses FHFA's hpi_master.csv, as published or as a spreadsheet saves it."""

import csv
import re
from collections.abc import Iterator, Sequence, Set
from dataclasses import dataclass
from itertools import product
from pathlib import Path

from lintel.valuation.market import NATIONAL_REGION_CODE

SERIES = {"hpi_type": "traditional", "hpi_flavor": "all-transactions", "frequency": "quarterly"}
REQUIRED_COLUMNS = (*SERIES, "level", "place_id", "yr", "period", "index_nsa")
DELIMITERS = ",;\t"
MAX_HEADER_LINE_NUMBER = 10
MAX_FILE_BYTES = 100 * 1024 * 1024

# FHFA publishes two decimals, so three digits after a separator are ambiguous unless decimals
# follow them: 1,234.50 and 1.234,50 match, but 1,234 does not.
INDEX_VALUE_PATTERN = (
    r"(?P<whole>[1-9]\d{0,4}|[1-9]\d?[,.\s]\d{3}(?=[.,]))(?:[.,](?P<fraction>\d{1,2}|\d{4,}))?"
)


class IndexFileError(Exception):
    """The file is not a usable copy of hpi_master.csv. The message names the cause."""


@dataclass(frozen=True)
class IndexRecord:
    region_code: str
    year: int
    quarter: int
    value: float


def read_index_file(path: Path) -> list[IndexRecord]:
    """Return the state and national values of the series that SERIES selects."""
    if path.stat().st_size > MAX_FILE_BYTES:
        raise IndexFileError(f"File is larger than the limit of {MAX_FILE_BYTES} bytes")
    # Only ASCII columns are used, so place names in a legacy encoding are harmless.
    lines = path.read_text(encoding="utf-8-sig", errors="replace").split("\n")
    records: dict[tuple[str, int, int], IndexRecord] = {}
    for line_number, row in _read_rows(lines):
        if not _is_selected(row):
            continue
        record = _parse_record(row, line_number)
        if records.setdefault((record.region_code, record.year, record.quarter), record) != record:
            raise IndexFileError(
                f"Line {line_number}: {record.region_code} {record.year} Q{record.quarter} "
                "appears earlier with a different index_nsa"
            )
    if not records:
        raise IndexFileError(f"No state or national row is {', '.join(SERIES.values())}")
    _validate_coverage(records.keys())
    return list(records.values())


def _validate_coverage(keys: Set[tuple[str, int, int]]) -> None:
    """FHFA gives every region the same quarters, so a gap means a damaged or missing row."""
    region_codes = {region_code for region_code, _, _ in keys}
    quarters = {(year, quarter) for _, year, quarter in keys}
    for region_code, (year, quarter) in product(sorted(region_codes), sorted(quarters)):
        if (region_code, year, quarter) not in keys:
            raise IndexFileError(
                f"The row for {region_code} {year} Q{quarter} is missing or damaged"
            )


def _read_rows(lines: Sequence[str]) -> Iterator[tuple[int, dict[str, str]]]:
    header_index, delimiter = _find_header(lines)
    reader = csv.reader(lines[header_index:], delimiter=delimiter, skipinitialspace=True)
    try:
        columns = [cell.strip().lower() for cell in next(reader)]
        min_cell_count = max(map(columns.index, REQUIRED_COLUMNS)) + 1
        for cells in reader:
            line_number = header_index + reader.line_num
            if not "".join(cells).strip():
                continue
            if len(cells) < min_cell_count or any(cells[len(columns) :]):
                raise IndexFileError(
                    f"Line {line_number}: expected {len(columns)} columns, found {len(cells)}"
                )
            yield line_number, dict(zip(columns, map(str.strip, cells), strict=False))
    except csv.Error as error:
        raise IndexFileError(f"Line {header_index + reader.line_num}: {error}") from error


def _find_header(lines: Sequence[str]) -> tuple[int, str]:
    """Return the index of the header line, and its delimiter."""
    for index, line in enumerate(lines[:MAX_HEADER_LINE_NUMBER]):
        delimiter = max(DELIMITERS, key=line.count)
        names = {cell.strip(' "').lower() for cell in line.split(delimiter)}
        missing_columns = [column for column in REQUIRED_COLUMNS if column not in names]
        if not missing_columns:
            return index, delimiter
        if len(missing_columns) < len(REQUIRED_COLUMNS):
            raise IndexFileError(f"Line {index + 1}: header lacks {', '.join(missing_columns)}")
    raise IndexFileError(
        f"No header with the columns {', '.join(REQUIRED_COLUMNS)}. Expected hpi_master.csv "
        "saved as CSV UTF-8, not as a workbook or as UTF-16 text"
    )


def _is_selected(row: dict[str, str]) -> bool:
    is_region = row["level"].lower() == "state" or row["place_id"].upper() == NATIONAL_REGION_CODE
    return is_region and all(row[column].lower() == value for column, value in SERIES.items())


def _parse_record(row: dict[str, str], line_number: int) -> IndexRecord:
    def match_cell(column: str, pattern: str, expected: str) -> re.Match[str]:
        if match := re.fullmatch(pattern, row[column]):
            return match
        raise IndexFileError(f"Line {line_number}: {column}={row[column]!r} is not {expected}")

    value = match_cell("index_nsa", INDEX_VALUE_PATTERN, "a positive number such as 1234.56")
    return IndexRecord(
        region_code=match_cell("place_id", r"[A-Za-z]{2,3}", "a state code")[0].upper(),
        year=int(match_cell("yr", r"(\d{4})(?:[.,]0+)?", "a four-digit year")[1]),
        quarter=int(match_cell("period", r"0?([1-4])(?:[.,]0+)?", "a quarter from 1 to 4")[1]),
        value=float(re.sub(r"\D", "", value["whole"]) + "." + (value["fraction"] or "0")),
    )
