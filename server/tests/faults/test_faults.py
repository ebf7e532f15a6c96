import pytest

from lintel.core.task_queue import CeleryTaskQueue, TaskName, create_celery
from tests.api_requests import get_error, get_json, import_report, list_values, post_document
from tests.factories import REPORT_PDF
from tests.faults.reports import (
    assert_report_becomes_ready_with_distinct_findings,
    build_long_report,
    start_parse,
    wait_until_state,
)
from tests.faults.servers import mount_small_disk

pytestmark = pytest.mark.slow

MEGABYTE = 1024 * 1024


def stop_worker_after_running_tasks(stack):
    stack.processes["worker"].terminate()
    stack.processes["worker"].wait()


async def test_report_recovers_from_killed_worker(client, home, stack):
    await start_parse(client, home)

    stack.kill_process("worker")
    assert await list_values(client, "/reports", "state") == ["parsing"]
    stack.start_process("worker")

    await assert_report_becomes_ready_with_distinct_findings(client)


async def test_report_created_while_redis_is_down_is_parsed_later(client, home, redis):
    redis.kill()
    await import_report(client, home, build_long_report())

    redis.start()

    await assert_report_becomes_ready_with_distinct_findings(client)


async def test_acknowledged_write_survives_postgres_crash(client, home, postgres):
    postgres.kill()
    response = await client.post("/homes", json={"nickname": "Unacknowledged"})
    postgres.start()

    assert get_error(response) == (503, "service_unavailable")
    assert await list_values(client, "/homes", "nickname") == ["Main house"]


async def test_report_recovers_from_postgres_crash(client, home, postgres):
    report = await start_parse(client, home)

    postgres.kill()
    postgres.start()

    # The report fails if the worker can record the error, and is requeued if it cannot.
    await wait_until_state(client, "ready", "failed")
    await client.post(f"/reports/{report['id']}/retry")
    await assert_report_becomes_ready_with_distinct_findings(client)


async def test_home_deleted_during_parse_leaves_nothing(client, home, stack, count_stored_files):
    await start_parse(client, home)

    response = await client.delete(f"/homes/{home.id}")
    stop_worker_after_running_tasks(stack)

    assert response.status_code == 204
    assert (await get_json(client, "/findings"), count_stored_files()) == ([], 0)


async def test_task_delivered_several_times_stores_findings_once(client, home, redis, stack):
    report = await import_report(client, home, build_long_report())

    with create_celery(redis.url) as celery:
        for _ in range(3):
            await CeleryTaskQueue(celery).enqueue(TaskName.PARSE_REPORT, report_id=report["id"])
    await wait_until_state(client, "ready")
    stop_worker_after_running_tasks(stack)

    await assert_report_becomes_ready_with_distinct_findings(client)


async def test_disconnect_during_upload_leaves_nothing(client, home, count_stored_files):
    files = {"file": REPORT_PDF + bytes(10 * MEGABYTE)}
    form = {"homeId": str(home.id), "type": "other"}
    request = client.build_request("POST", "/documents", data=form, files=files)

    async def stream_half_of_body():
        yield request.read()[: 5 * MEGABYTE]
        raise EOFError

    with pytest.raises(EOFError):
        await client.post("/documents", content=stream_half_of_body(), headers=request.headers)

    assert (await get_json(client, "/documents"), count_stored_files()) == ([], 0)


class TestFullDisk:
    @pytest.fixture
    def data_directory(self, tmp_path):
        with mount_small_disk(tmp_path, size="2m") as directory:
            yield directory

    async def test_upload_is_refused_and_leaves_nothing(self, client, home, count_stored_files):
        response = await post_document(client, home, REPORT_PDF + bytes(3 * MEGABYTE))

        assert get_error(response) == (507, "storage_full")
        assert (await get_json(client, "/documents"), count_stored_files()) == ([], 0)
