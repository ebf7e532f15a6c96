import io

import pytest
from pypdf import PdfReader

from lintel.extraction.models import Box, EvidenceRegion, PageCrop
from tests.api_requests import get_error

REGION = EvidenceRegion((PageCrop(1, Box(60, 320, 500, 360)),))


async def post_repair_request(client, report, *findings, **fields):
    body = {"findingIds": [str(finding.id) for finding in findings]} | fields
    return await client.post(f"/reports/{report.id}/repair-request", json=body)


def read_pages(response):
    return PdfReader(io.BytesIO(response.raise_for_status().content)).pages


def read_text(response):
    return " ".join(word for page in read_pages(response) for word in page.extract_text().split())


async def test_item_has_title_location_page_and_quote(client, factory, report):
    finding = await factory.create_finding(
        report, title="Loose rail", location="Porch", evidence_page=2, evidence_quote="It moves."
    )

    text = read_text(await post_repair_request(client, report, finding, includeCosts=False))

    assert "1. Loose rail" in text
    assert "Location Porch Report page 2 “It moves.”" in text


async def test_item_has_its_evidence_image(client, factory, report):
    finding = await factory.create_finding(report, evidence_region=REGION)

    [page] = read_pages(await post_repair_request(client, report, finding))

    assert len(page.images) == 1


async def test_items_are_in_priority_order(client, factory, report):
    minor = await factory.create_finding(report, title="Worn paint", priority="minor")
    safety = await factory.create_finding(report, title="Bare wire", priority="safety")

    text = read_text(await post_repair_request(client, report, minor, safety))

    assert "1. Bare wire" in text
    assert "2. Worn paint" in text


async def test_unchosen_finding_is_left_out(client, factory, report):
    chosen = await factory.create_finding(report)
    await factory.create_finding(report, title="Worn paint")

    assert "Worn paint" not in read_text(await post_repair_request(client, report, chosen))


async def test_costs_come_with_their_total_and_the_disclaimer(client, factory, report):
    first = await factory.create_finding(report, cost_low=100, cost_high=300)
    second = await factory.create_finding(report, cost_low=1000, cost_high=2500)

    text = read_text(await post_repair_request(client, report, first, second))

    assert "Estimated total $1,100 \N{EN DASH} $2,800" in text
    assert "not appraisals, inspections, quotes or professional advice" in text


async def test_costs_can_be_left_out(client, factory, report):
    finding = await factory.create_finding(report)

    text = read_text(await post_repair_request(client, report, finding, includeCosts=False))

    assert "$" not in text
    assert "informational" not in text


@pytest.mark.parametrize("title", ["Façade, Łódź, Nguyễn, Şile", "<b>Leak</b> & <img src='x'/>"])
async def test_title_prints_as_typed(client, factory, report, title):
    finding = await factory.create_finding(report, title=title)

    assert f"1. {title}" in read_text(await post_repair_request(client, report, finding))


async def test_address_is_not_printed(client, factory, user):
    home = await factory.create_home(user, nickname="Elm Street", address_text="12 Elm Street")
    document = await factory.create_document(home, name="12 Elm Street.pdf")
    report = await factory.create_report(home, document=document)
    finding = await factory.create_finding(report)

    assert "Elm" not in read_text(await post_repair_request(client, report, finding))


async def test_finding_that_the_owner_added_prints_their_note(client, factory, report):
    finding = await factory.create_finding(
        report, evidence_quote="", evidence_page=None, explanation="The gate sticks."
    )

    text = read_text(await post_repair_request(client, report, finding))

    assert "Owner's note: The gate sticks." in text


async def test_quote_longer_than_a_page_is_printed_whole(client, factory, report):
    finding = await factory.create_finding(report, evidence_quote="rust " * 2000)

    assert read_text(await post_repair_request(client, report, finding)).count("rust") == 2000


async def test_finding_of_another_report_is_not_found(client, factory, home, report):
    finding = await factory.create_finding(await factory.create_report(home))

    assert get_error(await post_repair_request(client, report, finding)) == (404, "not_found")


async def test_request_needs_a_finding(client, report):
    assert get_error(await post_repair_request(client, report)) == (422, "invalid_request")
