from datetime import date

import pytest

from tests.api_requests import get_json


@pytest.fixture
async def older_report(factory, home):
    return await factory.create_report(home, inspection_date=date(2019, 5, 1))


async def list_restated(client, report):
    return await get_json(client, f"/reports/{report.id}/restated-findings")


async def test_same_finding_is_paired_with_older_one(client, factory, report, older_report):
    older_finding = await factory.create_finding(older_report)
    finding = await factory.create_finding(report)

    assert await list_restated(client, report) == [
        {"findingId": str(finding.id), "olderFindingId": str(older_finding.id)}
    ]


async def test_same_defect_in_other_words_is_paired(client, factory, report, older_report):
    await factory.create_finding(
        older_report,
        title="Double-tapped breaker",
        trade="Electrician",
        evidence_quote="Two conductors share one breaker terminal in the panel.",
    )
    await factory.create_finding(
        report,
        title="Double tap in service panel",
        trade="Electrician",
        evidence_quote="A breaker is double tapped. Have an electrician separate the circuits.",
    )

    assert len(await list_restated(client, report)) == 1


async def test_other_defect_of_same_trade_is_not_paired(client, factory, report, older_report):
    await factory.create_finding(older_report)
    await factory.create_finding(
        report, title="Slow drain", evidence_quote="The kitchen sink drains slowly."
    )

    assert await list_restated(client, report) == []


async def test_same_defect_in_another_room_is_not_paired(client, factory, report, older_report):
    await factory.create_finding(older_report, location="Hall bathroom")
    await factory.create_finding(report, location="Primary bathroom")

    assert await list_restated(client, report) == []


async def test_one_finding_restates_one_older_finding(client, factory, report, older_report):
    await factory.create_finding(older_report)
    await factory.create_finding(older_report)
    await factory.create_finding(report)

    assert len(await list_restated(client, report)) == 1


async def test_dismissed_finding_is_not_offered(client, factory, report, older_report):
    await factory.create_finding(older_report, is_dismissed=True)
    await factory.create_finding(report)

    assert await list_restated(client, report) == []


async def test_repaired_finding_is_not_offered(client, factory, home, report, older_report):
    project = await factory.create_project(home, status="complete")
    await factory.create_finding(older_report, project_id=project.id)
    await factory.create_finding(report)

    assert await list_restated(client, report) == []


async def test_older_report_restates_nothing(client, factory, report, older_report):
    await factory.create_finding(older_report)
    await factory.create_finding(report)

    assert await list_restated(client, older_report) == []


async def test_report_of_another_home_is_ignored(client, factory, user, older_report):
    report = await factory.create_report(await factory.create_home(user))
    await factory.create_finding(older_report)
    await factory.create_finding(report)

    assert await list_restated(client, report) == []
