"""ChatModelProvider behind the real parse task."""

import pytest

from tests.ai.chat_model.reports import build_findings_completion, change_draft
from tests.api_requests import get_json, import_report
from tests.fakes import FAUCET_DRAFT, WIRING_DRAFT


@pytest.fixture
def parse_report(client, context, home, task_queue):
    async def parse_report():
        report = await import_report(client, home)
        await task_queue.run_tasks(context)
        return await get_json(client, f"/reports/{report['id']}")

    return parse_report


async def list_evidence(client):
    findings = (await client.get("/findings")).json()
    return [(finding["evidenceQuote"], finding["evidencePage"]) for finding in findings]


async def test_finding_with_an_invented_quote_is_not_stored(client, server, parse_report):
    invented_draft = change_draft(WIRING_DRAFT, evidence_quote="The roof is about to collapse.")
    server.responses = [build_findings_completion(FAUCET_DRAFT, invented_draft)]

    await parse_report()

    assert await list_evidence(client) == [("The kitchen faucet drips at the spout.", 1)]


async def test_inexact_quote_is_aligned_to_the_report(client, server, parse_report):
    quote = "an open splice hangs besides the attic hatch."
    draft = change_draft(WIRING_DRAFT, evidence_quote=quote, evidence_page=1)
    server.responses = [build_findings_completion(draft)]

    await parse_report()

    assert await list_evidence(client) == [("An open splice hangs beside the attic hatch.", 2)]


async def test_low_above_high_twice_fails_the_report(server, parse_report):
    draft = change_draft(FAUCET_DRAFT, cost_low=500, cost_high=100)
    server.responses = [build_findings_completion(draft)]

    report = await parse_report()

    assert (report["state"], report["errorCode"]) == ("failed", "analysis_failed")
