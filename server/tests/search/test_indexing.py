import io
from datetime import UTC, datetime

import pytest
from PIL import Image, ImageDraw

from lintel.search.tasks import index_document, requeue_unindexed_documents
from tests.api_requests import post_document
from tests.factories import build_pdf

PAST_TIME = datetime(2020, 1, 1, tzinfo=UTC)
MANUAL_PDF = build_pdf(*(f"Step{number:02}" for number in range(1, 26)))


def build_receipt_photo(text):
    image = Image.new("RGB", (1200, 900), "white")
    ImageDraw.Draw(image).multiline_text((100, 100), text, fill="black", font_size=48, spacing=30)
    buffer = io.BytesIO()
    image.save(buffer, "JPEG")
    return buffer.getvalue()


async def search_pages(client, query):
    response = await client.get("/search", params={"query": query})
    return [result["page"] for result in response.json() if result["kind"] == "document"]


async def test_text_of_uploaded_pdf_becomes_searchable(client, home, task_queue, context):
    await post_document(client, home, build_pdf("Invoice", "One anode rod"))

    await task_queue.run_tasks(context)

    assert await search_pages(client, "anode") == [2]


async def test_text_of_photographed_receipt_becomes_searchable(client, home, task_queue, context):
    photo = build_receipt_photo("Hardware store\nCedar planks 84.00\nGalvanized screws 12.50")
    await post_document(client, home, photo, type="receipt")

    await task_queue.run_tasks(context)

    assert await search_pages(client, "cedar") == [1]


async def test_text_of_parsed_report_becomes_searchable(client, factory, home, task_queue, context):
    report = await factory.create_report(home, state="queued")
    await task_queue.enqueue("parse_report", report_id=report.id)

    await task_queue.run_tasks(context)

    assert await search_pages(client, "attic hatch") == [2]


async def test_one_task_indexes_six_pages(client, home, task_queue, context):
    await post_document(client, home, MANUAL_PDF)

    await task_queue.run_next_task(context)

    assert [await search_pages(client, query) for query in ("step06", "step07")] == [[6], []]


async def test_successive_tasks_reach_last_page(client, home, task_queue, context):
    await post_document(client, home, MANUAL_PDF)

    await task_queue.run_tasks(context)

    assert await search_pages(client, "step25") == [25]


async def test_inspection_without_report_becomes_searchable(client, home, task_queue, context):
    await post_document(client, home, build_pdf("One anode rod"), type="inspection")

    await requeue_unindexed_documents(context)
    await task_queue.run_tasks(context)

    assert await search_pages(client, "anode") == [1]


@pytest.mark.parametrize("state", ["queued", "parsing"])
async def test_document_of_pending_report_is_not_requeued(
    factory, home, task_queue, context, state
):
    await factory.create_report(home, state=state)

    await requeue_unindexed_documents(context)

    assert task_queue.tasks == []


async def test_second_delivery_stores_pages_once(client, factory, home, context):
    document = await factory.create_document(home, content=build_pdf("One anode rod"), page_count=1)

    await index_document(context, document_id=document.id)
    await index_document(context, document_id=document.id)

    assert await search_pages(client, "anode") == [1]


async def test_only_document_with_lost_task_is_requeued(factory, home, task_queue, context):
    unindexed_document = await factory.create_document(home, uploaded_at=PAST_TIME)
    indexed_document = await factory.create_document(home, uploaded_at=PAST_TIME)
    await index_document(context, document_id=indexed_document.id)
    await factory.create_document(home, name="Just uploaded")

    await requeue_unindexed_documents(context)

    assert task_queue.tasks == [("index_document", {"document_id": unindexed_document.id})]


async def test_document_is_not_requeued_after_three_failures(factory, home, task_queue, context):
    document = await factory.create_document(home, uploaded_at=PAST_TIME, storage_key="missing")
    for _ in range(3):
        with pytest.raises(FileNotFoundError):
            await index_document(context, document_id=document.id)

    await requeue_unindexed_documents(context)

    assert task_queue.tasks == []
