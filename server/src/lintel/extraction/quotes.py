"""The evidence check: aligns a finding's quote to the report's own text."""

import re
from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import accumulate

from rapidfuzz import fuzz

from lintel.extraction.evidence.paragraphs import QuotedLine, join_quoted_lines
from lintel.extraction.evidence.region import RegionBuilder
from lintel.extraction.models import EvidenceRegion, Page
from lintel.extraction.running_headers import drop_running_headers

MIN_FUZZY_SCORE = 88
# A shorter quote is similar to unrelated text too often.
MIN_FUZZY_LENGTH = 20

Span = tuple[int, int]


@dataclass(frozen=True, slots=True)
class Evidence:
    quote: str
    """The report's own text, which may differ slightly from the quote that was searched for."""
    page_number: int
    region: EvidenceRegion


class QuoteLocator:
    """Searches one report's text, without white space, letter case or running headers."""

    def __init__(self, pages: Sequence[Page]) -> None:
        body_pages = drop_running_headers(pages)
        self._region_builder = RegionBuilder(pages, body_pages)
        self._lines = [line for page in body_pages for line in page.lines]
        self._page_numbers = [page.number for page in body_pages for _ in page.lines]
        line_texts = [_normalize_text(line.text) for line in self._lines]
        self._line_offsets = list(accumulate(map(len, line_texts), initial=0))
        self._text = "".join(line_texts)

    def locate_quote(self, quote: str, page_number: int | None) -> Evidence | None:
        """Return the occurrence of `quote` nearest to `page_number`, or None if there is none."""
        pattern = _normalize_text(quote)
        if not pattern:
            return None
        page_number = page_number or 1
        span = self._find_exact(pattern, page_number) or self._find_fuzzy(pattern, page_number)
        if span is None:
            return None
        line_indexes = range(self._get_line_index(span[0]), self._get_line_index(span[1] - 1) + 1)
        quoted_lines = [self._slice_line(index, span) for index in line_indexes]
        return Evidence(
            quote=join_quoted_lines(quoted_lines),
            page_number=quoted_lines[0].page_number,
            region=self._region_builder.build_region(quoted_lines),
        )

    def _find_exact(self, pattern: str, page_number: int) -> Span | None:
        spans = []
        start = self._text.find(pattern)
        while start >= 0:
            spans.append((start, start + len(pattern)))
            start = self._text.find(pattern, start + len(pattern))
        return min(
            spans,
            key=lambda span: abs(self._page_numbers[self._get_line_index(span[0])] - page_number),
            default=None,
        )

    def _find_fuzzy(self, pattern: str, page_number: int) -> Span | None:
        nearby_span = (
            self._line_offsets[bisect_left(self._page_numbers, page_number - 1)],
            self._line_offsets[bisect_right(self._page_numbers, page_number + 1)],
        )
        for start, end in (nearby_span, (0, len(self._text))):
            # RapidFuzz searches for the shorter string in the longer one, whichever that is.
            if MIN_FUZZY_LENGTH <= len(pattern) <= end - start and (
                alignment := fuzz.partial_ratio_alignment(
                    pattern, self._text[start:end], score_cutoff=MIN_FUZZY_SCORE
                )
            ):
                return start + alignment.dest_start, start + alignment.dest_end
        return None

    def _get_line_index(self, offset: int) -> int:
        return bisect_right(self._line_offsets, offset) - 1

    def _slice_line(self, line_index: int, span: Span) -> QuotedLine:
        """Return the whole words of a line that `span` touches."""
        line = self._lines[line_index]
        words = list(re.finditer(r"\S+", line.text))
        word_lengths = (len(_normalize_text(word[0])) for word in words[:-1])
        word_offsets = list(accumulate(word_lengths, initial=self._line_offsets[line_index]))
        start = words[max(bisect_right(word_offsets, span[0]) - 1, 0)].start()
        end = words[bisect_left(word_offsets, span[1]) - 1].end()
        character_width = line.box.width / len(line.text)
        highlight = replace(
            line.box,
            left=line.box.left + start * character_width,
            right=line.box.left + end * character_width,
        )
        return QuotedLine(self._page_numbers[line_index], line, line.text[start:end], highlight)


def _normalize_text(text: str) -> str:
    return "".join(text.casefold().split())
