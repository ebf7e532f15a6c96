"""Divides a report into excerpts that fit a model's context."""

import textwrap
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from lintel.extraction.models import Page

# With the prompt and the output, this fits 4,096 tokens: Ollama's default context, beyond which
# it drops input without an error.
MAX_CHUNK_LENGTH = 4500
MAX_LINE_LENGTH = 300
# Repeated at the start of the next chunk, so that a finding at the boundary keeps its heading.
OVERLAP_LINE_COUNT = 6


@dataclass(frozen=True)
class ChunkLine:
    page_number: int
    text: str


Chunk = list[ChunkLine]


def create_chunks(pages: Sequence[Page]) -> Iterator[Chunk]:
    chunk: Chunk = []
    chunk_length = 0
    for line in _iterate_lines(pages):
        if chunk_length + _measure_line(line) > MAX_CHUNK_LENGTH:
            yield chunk
            chunk = chunk[-OVERLAP_LINE_COUNT:]
            chunk_length = sum(map(_measure_line, chunk))
        chunk.append(line)
        chunk_length += _measure_line(line)
    if chunk:
        yield chunk


def split_chunk(chunk: Chunk) -> tuple[Chunk, Chunk]:
    middle_index = len(chunk) // 2
    overlap_count = min(OVERLAP_LINE_COUNT, middle_index // 2)
    return chunk[:middle_index], chunk[middle_index - overlap_count :]


def _iterate_lines(pages: Sequence[Page]) -> Iterator[ChunkLine]:
    for page in pages:
        for line in page.lines:
            for text in textwrap.wrap(line.text, MAX_LINE_LENGTH):
                yield ChunkLine(page.number, text)


def _measure_line(line: ChunkLine) -> int:
    return len(line.text) + len("\n")
