"""The database side of one parse. Only the current attempt may write to its report."""

from collections.abc import AsyncIterator, Sequence
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select

from lintel.core.clock import get_current_time
from lintel.core.context import Context
from lintel.core.errors import ErrorCode
from lintel.core.events import Resource
from lintel.core.ownership import lock_owned_rows
from lintel.documents.models import Document
from lintel.documents.page_text import store_document_pages
from lintel.extraction.models import Page
from lintel.homes.models import Home
from lintel.reports import states
from lintel.reports.models import Report, ReportState
from lintel.reports.parsing import ParseResult
from lintel.sync.write import Write


class ReportUnavailableError(Exception):
    """The report was deleted, or another task has moved it on."""


@asynccontextmanager
async def lock_report(
    context: Context, report_id: UUID, *conditions: ColumnElement[bool]
) -> AsyncIterator[tuple[Write, Report]]:
    """Begin a write as the report's owner, if the report still meets `conditions`."""
    async with context.database.begin() as session:
        owner_query = select(Home.user_id).join(Report).where(Report.id == report_id)
        user_id = await session.scalar(owner_query)
        if user_id is None:
            raise ReportUnavailableError(report_id)
        await lock_owned_rows(session, user_id)
        report = await session.scalar(select(Report).where(Report.id == report_id, *conditions))
        if report is None:
            raise ReportUnavailableError(report_id)
        yield Write(session=session, redis=context.redis, user_id=user_id), report


@dataclass(frozen=True)
class Attempt:
    """Each method is one transaction, and raises ReportUnavailableError once it is superseded."""

    context: Context
    id: UUID
    report_id: UUID
    path: Path
    is_scanned: bool

    async def record_heartbeat(self, parsed_page_count: int) -> None:
        async with self._lock_report() as (write, report):
            report.heartbeat_at = get_current_time()
            if report.parsed_page_count != parsed_page_count:
                report.parsed_page_count = parsed_page_count
                states.publish_progress(write, report)

    async def move_to_ocr_queue(self) -> None:
        async with self._lock_report() as (write, report):
            report.is_scanned = True
            states.queue_report(write, report, self.context.task_queue)

    async def store_result(self, result: ParseResult) -> None:
        async with self._lock_report() as (write, report):
            for finding in result.findings:
                finding.report_id = report.id
                finding.home_id = report.home_id
            write.session.add_all(result.findings)
            report.parsed_page_count = len(result.pages)
            report.unreadable_pages = [page.number for page in result.pages if not page.is_readable]
            report.analysis_provider = self.context.ai_provider.name
            states.set_state(write, report, ReportState.READY)
            write.publish(Resource.FINDINGS)

    async def store_failure(self, error_code: ErrorCode) -> None:
        async with self._lock_report() as (write, report):
            states.fail_report(write, report, error_code)

    def _lock_report(self) -> AbstractAsyncContextManager[tuple[Write, Report]]:
        return lock_report(self.context, self.report_id, Report.attempt_id == self.id)


async def store_report_text(context: Context, report_id: UUID, pages: Sequence[Page]) -> None:
    async with lock_report(context, report_id) as (write, report):
        await store_document_pages(
            write.session, document_id=report.document_id, page_texts=[page.text for page in pages]
        )


async def start_attempt(context: Context, report_id: UUID) -> Attempt:
    is_queued = Report.state == ReportState.QUEUED
    async with lock_report(context, report_id, is_queued) as (write, report):
        document = await write.get_owned(Document, report.document_id)
        states.set_state(write, report, ReportState.PARSING)
        report.attempt_id = uuid4()
    path = context.storage.get_path(document.storage_key)
    return Attempt(context, report.attempt_id, report.id, path, report.is_scanned)
