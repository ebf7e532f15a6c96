"""From a PDF to findings whose evidence has been checked. Nothing here uses the database."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from lintel.ai.provider import AiProvider
from lintel.ai.schemas import FindingDraft
from lintel.extraction.models import Page
from lintel.extraction.pages import add_ocr_text, extract_text_layer
from lintel.extraction.quotes import QuoteLocator
from lintel.reports.models import Finding

# A text PDF often has a few pages that are images. These are too quick to justify the OCR queue.
MAX_INLINE_OCR_PAGE_COUNT = 6


class OcrQueueRequiredError(Exception):
    """The PDF has too many scanned pages for a worker of the default queue."""


@dataclass(frozen=True)
class ParseResult:
    pages: Sequence[Page]
    findings: Sequence[Finding]


@dataclass
class Progress:
    """Shared between the event loop and the extraction thread."""

    parsed_page_count: int = 0
    is_cancelled: bool = False

    def update_count(self, parsed_page_count: int) -> None:
        # A thread cannot be cancelled from outside, so its callback stops it.
        if self.is_cancelled:
            raise asyncio.CancelledError
        self.parsed_page_count = parsed_page_count


async def parse_pdf(
    path: Path, *, is_scanned: bool, ai_provider: AiProvider, progress: Progress
) -> ParseResult:
    pages = await asyncio.to_thread(_read_pages, path, is_scanned, progress)
    progress.parsed_page_count = len(pages)
    drafts = await ai_provider.analyze_report(pages)
    return ParseResult(pages, await asyncio.to_thread(_build_findings, pages, drafts))


def _read_pages(path: Path, is_scanned: bool, progress: Progress) -> list[Page]:
    pages = extract_text_layer(path)
    ocr_page_count = sum(page.needs_ocr for page in pages)
    if ocr_page_count > MAX_INLINE_OCR_PAGE_COUNT and not is_scanned:
        raise OcrQueueRequiredError
    return add_ocr_text(path, pages, on_progress=progress.update_count)


def _build_findings(pages: Sequence[Page], drafts: Sequence[FindingDraft]) -> list[Finding]:
    """Keep the drafts whose quote is in the report, and give each the report's own wording."""
    locator = QuoteLocator(pages)
    return [
        Finding(
            **draft.model_dump(exclude={"evidence_quote", "evidence_page"}),
            evidence_quote=evidence.quote,
            evidence_page=evidence.page_number,
            evidence_region=evidence.region,
            position=position,
        )
        for position, draft in enumerate(drafts)
        if (evidence := locator.locate_quote(draft.evidence_quote, draft.evidence_page))
    ]
