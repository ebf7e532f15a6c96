"""The entry point of Celery's workers and beat: `celery --app lintel.worker`."""

import asyncio
import gc
from contextlib import AsyncExitStack
from functools import cache

from celery.signals import worker_init

from lintel.ai.factory import create_ai_provider
from lintel.ai.rule_based.analysis.pipeline import preload_analysis
from lintel.core.context import Context, open_context
from lintel.core.mail import MailError
from lintel.core.settings import Settings
from lintel.core.task_queue import CeleryTaskQueue, create_celery
from lintel.tasks import QUEUED_TASKS, SCHEDULED_TASKS, TaskFunction

TASK_TIME_LIMIT_SECONDS = 3600
FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_COUNT = 8

settings = Settings()
app = create_celery(settings.redis_url)
task_queue = CeleryTaskQueue(app)
ai_provider = create_ai_provider(settings)
# Connections cannot outlive their event loop, so all tasks of a child share one. The runner
# creates it on first use, which is after the fork.
runner = asyncio.Runner()
exit_stack = AsyncExitStack()


@worker_init.connect
def preload_before_fork(**_: object) -> None:
    """Each child inherits the classifier and the catalog, instead of loading them in a parse."""
    preload_analysis()
    # Keeps the collector from traversing, and so copying, the inherited objects.
    gc.freeze()


@cache
def get_context() -> Context:
    """Open the connection pools on a child's first task, and keep them until it exits."""
    context = open_context(settings, task_queue=task_queue, ai_provider=ai_provider)
    return runner.run(exit_stack.enter_async_context(context))


def register_task(name: str, function: TaskFunction) -> None:
    @app.task(
        name=name,
        time_limit=TASK_TIME_LIMIT_SECONDS,
        autoretry_for=(MailError,),
        retry_backoff=FIRST_RETRY_DELAY_SECONDS,
        max_retries=MAX_RETRY_COUNT,
    )
    def run_task(**arguments: object) -> None:
        runner.run(function(get_context(), **arguments))


for task_name, function in QUEUED_TASKS.items():
    register_task(task_name.value, function)

for function, schedule in SCHEDULED_TASKS.items():
    register_task(function.__name__, function)
    app.add_periodic_task(schedule, app.signature(function.__name__), name=function.__name__)
