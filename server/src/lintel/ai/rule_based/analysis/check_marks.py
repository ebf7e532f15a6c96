"""Ratings that are given by the column of a check mark, under abbreviations such as "SAF"."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from itertools import groupby

from lintel.extraction.models import Page, TextLine

MIN_COLUMN_COUNT = 3

_COLUMN_HEADER = re.compile(r"[A-Z]{1,4}(?: [A-Z]{1,4}){2,}")
_LEGEND_ENTRY = re.compile(r"\b([A-Z]{1,4}) ?[=(] ?[\"\u201c]?((?:[A-Za-z]+\b(?! ?=)[ /]?){1,4})")


def read_check_marks(pages: Sequence[Page]) -> dict[TextLine, tuple[str, ...]]:
    """Map the line after each row of check boxes to the legend's words for the checked ones."""
    rows = list(_find_rows(pages))
    if not rows:
        return {}
    # Symbol fonts have no standard encoding, but most boxes of any report are empty.
    [(empty_box, _)] = Counter(box for _, boxes in rows for box in boxes.values()).most_common(1)
    legend = dict(entry for page in reversed(pages) for entry in _LEGEND_ENTRY.findall(page.text))
    return {
        line: tuple(
            legend.get(column, column).strip() for column, box in boxes.items() if box != empty_box
        )
        for line, boxes in rows
    }


def _find_rows(pages: Sequence[Page]) -> Iterator[tuple[TextLine, dict[str, str]]]:
    """Yield each line that follows a full row of boxes, with the box in each column."""
    columns: list[str] = []
    boxes: list[str] = []
    lines = (line for page in pages for line in page.lines)
    for is_box_run, run in groupby(lines, _is_box_line):
        run_lines = list(run)
        if is_box_run:
            boxes = [box for line in run_lines for box in line.text.split()]
            continue
        if len(boxes) == len(columns) >= MIN_COLUMN_COUNT:
            yield run_lines[0], dict(zip(columns, boxes, strict=True))
        headers = [line.text for line in run_lines if _COLUMN_HEADER.fullmatch(line.text)]
        columns = headers[-1].split() if headers else columns


def _is_box_line(line: TextLine) -> bool:
    return not line.text[1::2].strip()
