"""A report's state transitions. The caller holds `lock_owned_rows`."""

from functools import partial

from lintel.core.clock import get_current_time
from lintel.core.errors import ErrorCode
from lintel.core.events import Resource, get_report_channel
from lintel.core.task_queue import TaskName, TaskQueue
from lintel.reports.models import Report, ReportState
from lintel.sync.write import Write

MESSAGE_BY_ERROR_CODE = {
    ErrorCode.ANALYSIS_FAILED: "Couldn't analyse this report, try again",
    ErrorCode.FILE_DAMAGED: "This file is damaged and couldn't be read",
    ErrorCode.INTERNAL_ERROR: "Couldn't finish reading this report, try again",
}


def set_state(write: Write, report: Report, state: ReportState) -> None:
    """Move `report` to `state`, which ends its current attempt and clears its error."""
    report.state = state
    report.attempt_id = report.error_code = report.error_message = None
    report.heartbeat_at = get_current_time()
    write.publish(Resource.REPORTS)
    publish_progress(write, report)


def queue_report(write: Write, report: Report, task_queue: TaskQueue) -> None:
    set_state(write, report, ReportState.QUEUED)
    report.parsed_page_count = 0
    task_name = TaskName.PARSE_SCANNED_REPORT if report.is_scanned else TaskName.PARSE_REPORT
    task_queue.enqueue_after_commit(write.session, task_name, report_id=report.id)


def fail_report(write: Write, report: Report, error_code: ErrorCode) -> None:
    set_state(write, report, ReportState.FAILED)
    report.error_code = error_code
    report.error_message = MESSAGE_BY_ERROR_CODE[error_code]


def publish_progress(write: Write, report: Report) -> None:
    write.session.after_commit(partial(write.redis.publish, get_report_channel(report.id), ""))
