"""Every background task: those that are enqueued by name, and those that run on a schedule."""

from collections.abc import Callable, Coroutine
from datetime import timedelta
from typing import Concatenate

from celery.schedules import BaseSchedule, crontab, schedule

from lintel.auth import tasks as auth_tasks
from lintel.core.context import Context
from lintel.core.task_queue import TaskName
from lintel.documents import tasks as document_tasks
from lintel.reports import tasks as report_tasks
from lintel.search import tasks as search_tasks
from lintel.valuation import tasks as valuation_tasks

TaskFunction = Callable[Concatenate[Context, ...], Coroutine[object, object, None]]

QUEUED_TASKS: dict[TaskName, TaskFunction] = {
    TaskName.SEND_PASSWORD_RESET_MAIL: auth_tasks.send_password_reset_mail,
    TaskName.SEND_PASSWORD_CHANGED_MAIL: auth_tasks.send_password_changed_mail,
    TaskName.PARSE_REPORT: report_tasks.parse_report,
    TaskName.PARSE_SCANNED_REPORT: report_tasks.parse_report,
    TaskName.INDEX_DOCUMENT: search_tasks.index_document,
}

SCHEDULED_TASKS: dict[TaskFunction, BaseSchedule] = {
    report_tasks.requeue_stuck_reports: schedule(timedelta(seconds=30)),
    search_tasks.requeue_unindexed_documents: schedule(timedelta(minutes=1)),
    auth_tasks.delete_expired_tokens: crontab(minute=0),
    document_tasks.delete_orphan_files: crontab(minute=30),
    valuation_tasks.add_monthly_estimates: crontab(hour=12, minute=0),
}
