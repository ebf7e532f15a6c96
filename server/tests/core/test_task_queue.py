from uuid import uuid4

from lintel.core.task_queue import CeleryTaskQueue, TaskName, create_celery


async def test_scan_is_delivered_before_earlier_indexing(context):
    with create_celery(context.settings.redis_url) as celery:
        await CeleryTaskQueue(celery).enqueue(TaskName.INDEX_DOCUMENT, document_id=uuid4())
        await CeleryTaskQueue(celery).enqueue(TaskName.PARSE_SCANNED_REPORT, report_id=uuid4())

        with celery.connection_for_read() as connection:
            message = connection.default_channel.basic_get("ocr", no_ack=True)

    assert message.headers["task"] == "parse_scanned_report"
