import io

import pytest
from PIL import Image, ImageDraw, ImageFont

from tests.api_requests import import_report, list_values
from tests.fakes import FAUCET_DRAFT, WIRING_DRAFT


@pytest.fixture(scope="module")
def page_photo():
    image = Image.new("RGB", (850, 1100), "white")
    text = f"{FAUCET_DRAFT.evidence_quote}\n\n{WIRING_DRAFT.evidence_quote}"
    ImageDraw.Draw(image).text((80, 400), text, "black", ImageFont.load_default(22))
    buffer = io.BytesIO()
    image.save(buffer, "JPEG")
    return buffer.getvalue()


async def test_short_scan_is_read_on_default_queue(client, home, page_photo, task_queue, context):
    await import_report(client, home, page_photo)

    await task_queue.run_next_task(context)

    assert await list_values(client, "/findings", "title") == ["Exposed wiring", "Dripping faucet"]


async def test_long_scan_moves_to_ocr_queue(client, home, page_photo, task_queue, context):
    await import_report(client, home, *[page_photo] * 7)

    await task_queue.run_next_task(context)

    assert [name for name, _ in task_queue.tasks] == ["parse_scanned_report"]
    assert await list_values(client, "/reports", "state") == ["queued"]


async def test_scan_is_read_on_ocr_queue(
    client, home, page_photo, task_queue, context, monkeypatch
):
    monkeypatch.setattr("lintel.reports.parsing.MAX_INLINE_OCR_PAGE_COUNT", 0)
    await import_report(client, home, page_photo)

    await task_queue.run_tasks(context)

    assert await list_values(client, "/reports", "findingCount") == [2]
