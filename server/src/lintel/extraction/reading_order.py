"""Puts a page's text in reading order.

The source order (a content stream's, or Tesseract's) keeps each paragraph together but may emit
headings, labels and footers at any point. So the source order decides which lines form a block,
and position decides the order of the blocks. Distances named `_EM` are multiples of the font size.
"""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from lintel.extraction.models import TextLine, get_bounding_box

MAX_WORD_GAP_EM = 1.7
MAX_FRAGMENT_GAP_EM = 0.8
MAX_PARAGRAPH_GAP_EM = 1.5
MAX_LABEL_LINE_GAP_EM = 0.6
MAX_LABEL_WORD_COUNT = 5


@dataclass(slots=True)
class _SourceLine:
    line: TextLine
    source_indexes: list[int]


def sort_lines(fragments: Sequence[TextLine]) -> tuple[TextLine, ...]:
    """Join the `fragments` of each printed line, and return the lines in reading order."""
    blocks: list[list[TextLine]] = []
    blocks_by_source_index: dict[int, list[TextLine]] = {}
    for row in _group_rows(fragments):
        follows_new_label = False
        for cell in _join_fragments(row):
            block = None if follows_new_label else _find_block(cell, blocks_by_source_index)
            if block is None:
                block = []
                blocks.append(block)
                follows_new_label = _is_label(cell.line)
            block.append(cell.line)
            blocks_by_source_index.update(dict.fromkeys(cell.source_indexes, block))
    return tuple(line for block in blocks for line in block)


def _group_rows(fragments: Sequence[TextLine]) -> list[list[_SourceLine]]:
    cells = [_SourceLine(line, [index]) for index, line in enumerate(fragments)]
    rows: list[list[_SourceLine]] = []
    for cell in sorted(cells, key=lambda cell: cell.line.box.top + cell.line.box.bottom):
        if rows and cell.line.is_same_row(rows[-1][0].line):
            rows[-1].append(cell)
        else:
            rows.append([cell])
    return [sorted(row, key=lambda cell: cell.line.box.left) for row in rows]


def _join_fragments(row: list[_SourceLine]) -> list[_SourceLine]:
    cells = row[:1]
    for fragment in row[1:]:
        cell = cells[-1]
        gap = fragment.line.box.left - cell.line.box.right
        if abs(gap) <= MAX_FRAGMENT_GAP_EM * fragment.line.font_size:
            cell.line = _concatenate_lines(cell.line, fragment.line)
            cell.source_indexes += fragment.source_indexes
        else:
            cells.append(fragment)
    return cells


def _concatenate_lines(left: TextLine, right: TextLine) -> TextLine:
    is_same_style = (left.is_bold, left.color) == (right.is_bold, right.color)
    return replace(
        left,
        text=f"{left.text} {right.text}",
        box=get_bounding_box([left.box, right.box]),
        font_size=max(left, right, key=lambda line: len(line.text)).font_size,
        has_uniform_style=is_same_style and right.has_uniform_style,
    )


def _find_block(
    cell: _SourceLine, blocks_by_source_index: dict[int, list[TextLine]]
) -> list[TextLine] | None:
    for source_index in cell.source_indexes:
        block = blocks_by_source_index.get(source_index - 1)
        if block and _is_continuation(block[-1], cell.line):
            return block
    return None


def _is_continuation(above: TextLine, below: TextLine) -> bool:
    if above.text.endswith(":") and below.text.endswith(":"):
        return False
    max_gap_em = MAX_LABEL_LINE_GAP_EM if _is_label(above) else MAX_PARAGRAPH_GAP_EM
    return (
        above.box.get_horizontal_overlap(below.box) > 0
        and below.box.top - above.box.bottom <= max_gap_em * above.font_size
    )


def _is_label(line: TextLine) -> bool:
    return line.text.count(" ") < MAX_LABEL_WORD_COUNT
