import asyncio
from uuid import uuid4

import pytest

from tests.api_requests import get_error, get_json, list_history, list_values


@pytest.fixture
async def finding(factory, report):
    return await factory.create_finding(
        report, title="Loose railing", priority="safety", cost_low=200, cost_high=600
    )


async def post_finding(client, report, **fields):
    body = {
        "homeId": str(report.home_id),
        "reportId": str(report.id),
        "title": "Cracked step",
        "priority": "moderate",
        "trade": "Mason",
        "costLow": 300,
        "costHigh": 900,
    }
    return await client.post("/findings", json=body | fields)


async def add_to_ledger(client, finding, **fields):
    return await client.post(f"/findings/{finding.id}/project", json=fields)


async def test_findings_are_listed_in_priority_order(client, factory, report):
    for priority in ("minor", "safety", "monitor", "major", "moderate"):
        await factory.create_finding(report, priority=priority)

    priorities = await list_values(client, "/findings", "priority")

    assert priorities == ["safety", "major", "moderate", "minor", "monitor"]


async def test_shock_hazard_is_listed_before_trip_hazard(client, factory, report):
    await factory.create_finding(report, priority="safety", trade="Mason", position=0)
    await factory.create_finding(report, priority="safety", trade="Electrician", position=1)

    assert await list_values(client, "/findings", "trade") == ["Electrician", "Mason"]


async def test_list_filters_by_report(client, factory, home, finding):
    await factory.create_finding(await factory.create_report(home))

    titles = await list_values(client, f"/findings?reportId={finding.report_id}", "title")

    assert titles == ["Loose railing"]


async def test_added_finding_has_no_evidence(client, report):
    finding = (await post_finding(client, report)).json()

    assert (finding["evidenceQuote"], finding["evidencePage"]) == ("", None)
    assert finding["hasEvidenceImage"] is False


async def test_evidence_image_of_added_finding_is_not_found(client, report):
    finding = (await post_finding(client, report)).json()

    response = await client.get(f"/findings/{finding['id']}/evidence-image")

    assert get_error(response) == (404, "not_found")


async def test_added_finding_is_counted_by_its_report(client, report, finding):
    await post_finding(client, report)

    assert await list_values(client, "/reports", "findingCount") == [2]


async def test_added_finding_with_low_above_high_is_refused(client, report):
    response = await post_finding(client, report, costLow=900, costHigh=300)

    assert get_error(response) == (422, "invalid_range")


async def test_patched_high_is_checked_against_stored_low(client, finding):
    response = await client.patch(f"/findings/{finding.id}", json={"costHigh": 199})

    assert get_error(response) == (422, "invalid_range")


async def test_finding_can_be_edited(client, finding):
    body = {"title": "Deck railing", "priority": "minor", "trade": "Carpenter", "location": None}

    response = await client.patch(f"/findings/{finding.id}", json=body)

    assert response.json().items() >= body.items()


async def test_evidence_cannot_be_edited(client, finding):
    response = await client.patch(f"/findings/{finding.id}", json={"evidenceQuote": "Invented"})

    assert response.json()["evidenceQuote"] == "The kitchen faucet drips at the spout."


@pytest.mark.parametrize("is_dismissed", [True, False])
async def test_finding_can_be_dismissed_and_restored(client, factory, report, is_dismissed):
    finding = await factory.create_finding(report, is_dismissed=not is_dismissed)

    await client.patch(f"/findings/{finding.id}", json={"isDismissed": is_dismissed})

    assert await list_values(client, "/findings", "isDismissed") == [is_dismissed]


async def test_add_to_ledger_copies_finding_to_planned_project(client, finding):
    project = (await add_to_ledger(client, finding)).json()

    assert (project["title"], project["status"]) == ("Loose railing", "planned")
    assert (project["priority"], project["estLow"], project["estHigh"]) == ("safety", 200, 600)


async def test_add_to_ledger_links_both_sides(client, finding):
    project = (await add_to_ledger(client, finding, id=str(uuid4()))).json()

    assert project["findingId"] == str(finding.id)
    assert await list_values(client, "/findings", "projectId") == [project["id"]]


async def test_project_id_defaults_to_finding_id(client, finding):
    response = await add_to_ledger(client, finding)

    assert response.json()["id"] == str(finding.id)


async def test_concurrent_add_to_ledger_makes_one_project(client, finding):
    responses = await asyncio.gather(
        *(add_to_ledger(client, finding, id=str(uuid4())) for _ in range(5))
    )

    assert len({response.json()["id"] for response in responses}) == 1
    assert await list_history(client, "summary") == ["Created from a finding"]


async def test_project_of_another_finding_is_refused(client, factory, report, project, finding):
    await factory.create_finding(report, project_id=project.id)

    response = await add_to_ledger(client, finding, id=str(project.id))

    assert get_error(response) == (422, "invalid_request")


async def test_deleting_project_clears_link(client, finding):
    project = (await add_to_ledger(client, finding)).json()

    await client.delete(f"/projects/{project['id']}")

    assert await list_values(client, "/findings", "projectId") == [None]


async def test_finding_can_be_tracked_again_after_its_project_is_deleted(client, finding):
    project = (await add_to_ledger(client, finding)).json()
    await client.delete(f"/projects/{project['id']}")

    await add_to_ledger(client, finding)

    assert await list_values(client, "/projects", "title") == ["Loose railing"]


async def test_deleting_finding_keeps_its_project(client, finding):
    await add_to_ledger(client, finding)

    await client.delete(f"/findings/{finding.id}")

    assert await list_values(client, "/projects", "findingId") == [None]


async def test_deleting_report_deletes_findings_and_keeps_their_projects(client, finding):
    await add_to_ledger(client, finding)

    await client.delete(f"/reports/{finding.report_id}")

    assert await get_json(client, "/findings") == []
    assert await list_values(client, "/projects", "title") == ["Loose railing"]
