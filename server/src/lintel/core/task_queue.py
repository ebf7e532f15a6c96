import asyncio
from abc import ABC, abstractmethod
from enum import StrEnum, auto
from functools import partial

from celery import Celery

from lintel.core.database import Transaction

BROKER_TIMEOUT_SECONDS = 2


class TaskName(StrEnum):
    SEND_PASSWORD_RESET_MAIL = auto()
    SEND_PASSWORD_CHANGED_MAIL = auto()
    PARSE_REPORT = auto()
    PARSE_SCANNED_REPORT = auto()
    INDEX_DOCUMENT = auto()


class QueueName(StrEnum):
    DEFAULT = auto()
    # OCR can take minutes. It has its own workers, so that nothing else waits behind it.
    OCR = auto()


TASK_ROUTES = {
    TaskName.PARSE_SCANNED_REPORT.value: {"queue": QueueName.OCR.value},
    # A user waits for a scan, but not for indexing. With Redis, 9 is the lowest priority.
    TaskName.INDEX_DOCUMENT.value: {"queue": QueueName.OCR.value, "priority": 9},
}


class TaskQueue(ABC):
    @abstractmethod
    async def enqueue(self, name: TaskName, /, **arguments: object) -> None:
        """Send a task to the workers. `arguments` may hold JSON values and UUIDs."""

    def enqueue_after_commit(
        self, session: Transaction, name: TaskName, /, **arguments: object
    ) -> None:
        session.after_commit(partial(self.enqueue, name, **arguments))


class CeleryTaskQueue(TaskQueue):
    def __init__(self, celery: Celery) -> None:
        self._celery = celery

    async def enqueue(self, name: TaskName, /, **arguments: object) -> None:
        await asyncio.to_thread(self._celery.send_task, name.value, kwargs=arguments)


def create_celery(redis_url: str) -> Celery:
    celery = Celery("lintel", broker=redis_url)
    celery.conf.update(
        task_default_queue=QueueName.DEFAULT.value,
        task_routes=TASK_ROUTES,
        # One immediate retry replaces a stale connection without stalling a request in an outage.
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
        broker_transport_options={
            "max_retries": 0,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
        # Together these stop a busy worker from reserving a task that an idle one could run.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
    )
    return celery
