"""CSV that Excel opens correctly."""

import csv
import io
from collections.abc import Callable, Iterable, Mapping
from datetime import UTC, date, datetime
from typing import TypeVar
from uuid import UUID

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")

RowT = TypeVar("RowT")
Cell = str | float | date | UUID | None


def format_csv(rows: Iterable[RowT], columns: Mapping[str, Callable[[RowT], Cell]]) -> bytes:
    """`columns` maps each heading to the function that reads its cell from a row."""
    buffer = io.StringIO()
    writer = csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(columns)
    writer.writerows([_format_cell(get_cell(row)) for get_cell in columns.values()] for row in rows)
    # Without a byte order mark, Excel assumes the system's legacy encoding.
    return buffer.getvalue().encode("utf-8-sig")


def _format_cell(value: Cell) -> Cell:
    match value:
        case str() if value.startswith(FORMULA_PREFIXES):
            return f"'{value}"
        case bool():
            return "Yes" if value else "No"
        case datetime():
            return f"{value.astimezone(UTC):%Y-%m-%d %H:%M:%S}"
        case _:
            return value
