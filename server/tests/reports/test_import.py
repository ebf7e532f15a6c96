import asyncio

import pytest

from lintel.ai.provider import AiProviderError
from tests.api_requests import (
    get_error,
    get_json,
    import_report,
    list_values,
    post_document,
    post_report,
)
from tests.factories import build_pdf, list_stored_keys
from tests.fakes import FAUCET_DRAFT, WIRING_DRAFT


@pytest.fixture
def parse_report(client, home, task_queue, context):
    async def parse_report():
        report = await import_report(client, home)
        await task_queue.run_tasks(context)
        return await get_json(client, f"/reports/{report['id']}")

    return parse_report


@pytest.fixture
async def failed_report(parse_report, ai_provider):
    ai_provider.error = AiProviderError("invalid output")
    report = await parse_report()
    ai_provider.error = None
    return report


async def test_new_report_is_queued(client, home):
    report = await import_report(client, home)

    assert (report["state"], report["parsedPageCount"], report["pageCount"]) == ("queued", 0, 2)


async def test_parsed_report_is_ready_with_its_counts(parse_report):
    report = await parse_report()

    assert (report["state"], report["findingCount"], report["parsedPageCount"]) == ("ready", 2, 2)


async def test_findings_are_listed_most_urgent_first(client, parse_report):
    await parse_report()

    assert await list_values(client, "/findings", "title") == ["Exposed wiring", "Dripping faucet"]


async def test_findings_of_one_priority_keep_report_order(client, parse_report, ai_provider):
    ai_provider.drafts = [FAUCET_DRAFT.model_copy(update={"title": title}) for title in "CADB"]

    await parse_report()

    assert await list_values(client, "/findings", "title") == ["C", "A", "D", "B"]


async def test_report_without_findings_is_ready(parse_report, ai_provider):
    ai_provider.drafts = []

    report = await parse_report()

    assert (report["state"], report["findingCount"]) == ("ready", 0)


async def test_finding_with_invented_quote_is_not_stored(client, parse_report, ai_provider):
    invented_draft = WIRING_DRAFT.model_copy(update={"evidence_quote": "Termites ate the porch."})
    ai_provider.drafts = [FAUCET_DRAFT, invented_draft]

    await parse_report()

    assert await list_values(client, "/findings", "title") == ["Dripping faucet"]


async def test_evidence_page_comes_from_report_text(client, parse_report, ai_provider):
    ai_provider.drafts = [WIRING_DRAFT.model_copy(update={"evidence_page": 1})]

    await parse_report()

    assert await list_values(client, "/findings", "evidencePage") == [2]


async def test_evidence_image_is_jpeg(client, parse_report):
    await parse_report()
    finding_id, _ = await list_values(client, "/findings", "id")

    response = await client.get(f"/findings/{finding_id}/evidence-image")

    assert response.content.startswith(b"\xff\xd8\xff")


async def test_parse_makes_report_text_searchable(client, parse_report, ai_provider):
    ai_provider.drafts = []

    await parse_report()

    assert await list_values(client, "/search?query=hatch", "page") == [2]


async def test_date_corrected_before_parse_is_accepted_after_it(client, home, task_queue, context):
    report = await import_report(client, home)
    await task_queue.run_tasks(context)
    body = {"inspectionDate": "2019-05-01", "updatedAt": report["updatedAt"]}

    response = await client.patch(f"/reports/{report['id']}", json=body)

    assert response.json()["inspectionDate"] == "2019-05-01"


async def test_provider_failure_fails_report_with_message(failed_report):
    assert failed_report["state"] == "failed"
    assert failed_report["errorCode"] == "analysis_failed"
    assert failed_report["errorMessage"] == "Couldn't analyse this report, try again"


async def test_unexpected_error_fails_report(parse_report, ai_provider):
    ai_provider.error = ZeroDivisionError()

    report = await parse_report()

    assert (report["state"], report["errorCode"]) == ("failed", "internal_error")


async def test_retry_queues_failed_report_and_clears_error(client, failed_report):
    report = (await client.post(f"/reports/{failed_report['id']}/retry")).json()

    assert (report["state"], report["errorCode"], report["errorMessage"]) == ("queued", None, None)


async def test_retried_report_becomes_ready(client, failed_report, task_queue, context):
    await client.post(f"/reports/{failed_report['id']}/retry")
    await task_queue.run_tasks(context)

    assert await list_values(client, "/reports", "state") == ["ready"]


async def test_retry_of_ready_report_queues_nothing(client, report, task_queue):
    response = await client.post(f"/reports/{report.id}/retry")

    assert (response.json()["state"], task_queue.tasks) == ("ready", [])


async def test_same_file_gives_existing_report(client, home):
    first_report = await import_report(client, home)

    second_report = await import_report(client, home)

    assert second_report["id"] == first_report["id"]


async def test_same_file_leaves_one_document_and_one_stored_file(client, home, context):
    await import_report(client, home)
    await import_report(client, home)

    assert len(await get_json(client, "/documents")) == 1
    assert len(list_stored_keys(context)) == 1


async def test_same_file_attached_to_project_is_kept(client, home, project):
    await import_report(client, home)
    attachment = (await post_document(client, home, projectId=str(project.id))).json()

    await post_report(client, home, attachment["id"])

    assert len(await get_json(client, "/documents")) == 2


async def test_concurrent_imports_of_one_file_make_one_report(client, home):
    await asyncio.gather(*(import_report(client, home) for _ in range(4)))

    assert len(await get_json(client, "/reports")) == 1


async def test_same_file_retries_its_failed_report(client, home, failed_report):
    report = await import_report(client, home)

    assert (report["id"], report["state"]) == (failed_report["id"], "queued")


async def test_same_file_in_another_home_is_new_report(client, home, factory, user):
    await import_report(client, home)
    await import_report(client, await factory.create_home(user))

    assert len(await get_json(client, "/reports")) == 2


async def test_different_file_is_new_report(client, home):
    await import_report(client, home, build_pdf("First inspection"))
    await import_report(client, home, build_pdf("Second inspection"))

    assert len(await get_json(client, "/reports")) == 2


async def test_image_document_is_refused(client, home, factory):
    photo = await factory.create_document(home, mime_type="image/png", page_count=None)

    response = await post_report(client, home, photo.id)

    assert get_error(response) == (422, "file_not_pdf")


async def test_document_of_another_home_is_refused(client, home, factory, user):
    document = await factory.create_document(await factory.create_home(user))

    response = await post_report(client, home, document.id)

    assert get_error(response) == (422, "invalid_request")
