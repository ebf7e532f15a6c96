import asyncio
import logging
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, select

from lintel.ai.provider import AiProviderError
from lintel.core.clock import get_current_time
from lintel.core.context import Context
from lintel.core.errors import ErrorCode
from lintel.extraction.errors import FileRejectedError
from lintel.reports import states
from lintel.reports.attempts import (
    Attempt,
    ReportUnavailableError,
    lock_report,
    start_attempt,
    store_report_text,
)
from lintel.reports.models import Report, ReportState
from lintel.reports.parsing import OcrQueueRequiredError, ParseResult, Progress, parse_pdf

HEARTBEAT_INTERVAL_SECONDS = 1
HEARTBEAT_TIMEOUT = timedelta(minutes=1)
MAX_LOST_ATTEMPT_COUNT = 3

logger = logging.getLogger(__name__)


async def parse_report(context: Context, *, report_id: UUID) -> None:
    """Take a queued report to ready or failed. A second delivery of the task does nothing."""
    with suppress(ReportUnavailableError):
        attempt = await start_attempt(context, report_id)
        try:
            result = await _parse_with_heartbeat(attempt)
            await attempt.store_result(result)
        except OcrQueueRequiredError:
            await attempt.move_to_ocr_queue()
        except Exception as error:
            await attempt.store_failure(_get_error_code(error))
            logger.exception("Parse of report_id=%s failed", report_id)
        else:
            # The findings need not wait for search, whose scheduled task covers a crash here.
            await store_report_text(context, report_id, result.pages)


async def requeue_stuck_reports(context: Context) -> None:
    """Recover the reports whose task never reached Redis, or whose worker died."""
    is_stuck = and_(
        Report.state.in_([ReportState.QUEUED, ReportState.PARSING]),
        Report.heartbeat_at < get_current_time() - HEARTBEAT_TIMEOUT,
    )
    async with context.database.begin() as session:
        report_ids = (await session.scalars(select(Report.id).where(is_stuck))).all()
    for report_id in report_ids:
        with suppress(ReportUnavailableError):
            async with lock_report(context, report_id, is_stuck) as (write, report):
                if report.state is ReportState.PARSING:
                    report.lost_attempt_count += 1
                if report.lost_attempt_count < MAX_LOST_ATTEMPT_COUNT:
                    states.queue_report(write, report, context.task_queue)
                else:
                    states.fail_report(write, report, ErrorCode.INTERNAL_ERROR)


async def _parse_with_heartbeat(attempt: Attempt) -> ParseResult:
    progress = Progress()
    parse_task = asyncio.create_task(
        parse_pdf(
            attempt.path,
            is_scanned=attempt.is_scanned,
            ai_provider=attempt.context.ai_provider,
            progress=progress,
        )
    )
    try:
        while True:
            await asyncio.wait([parse_task], timeout=HEARTBEAT_INTERVAL_SECONDS)
            if parse_task.done():
                return parse_task.result()
            await attempt.record_heartbeat(progress.parsed_page_count)
    finally:
        progress.is_cancelled = True
        parse_task.cancel()


def _get_error_code(error: Exception) -> ErrorCode:
    match error:
        case AiProviderError():
            return ErrorCode.ANALYSIS_FAILED
        case FileRejectedError():
            return ErrorCode.FILE_DAMAGED
        case _:
            return ErrorCode.INTERNAL_ERROR
