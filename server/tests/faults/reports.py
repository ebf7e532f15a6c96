import io
from functools import cache

from pypdf import PdfWriter
from tenacity import retry, stop_after_delay, wait_fixed

from dev.samples.report import render_report
from tests.api_requests import get_json, import_report, list_values
from tests.factories import build_pdf

# Longer than the heartbeat timeout, beat's interval and one parse together.
RECOVERY_TIMEOUT_SECONDS = 180

retry_until_passing = retry(
    stop=stop_after_delay(RECOVERY_TIMEOUT_SECONDS), wait=wait_fixed(0.05), reraise=True
)


@cache
def build_long_report():
    """The sample report with an appendix, so that a fault can arrive during its parse."""
    appendix_pages = [
        "\n".join(f"Reading {page_index * line_index} was recorded." for line_index in range(30))
        for page_index in range(480)
    ]
    writer = PdfWriter(clone_from=io.BytesIO(render_report()))
    writer.append(io.BytesIO(build_pdf(*appendix_pages)))
    buffer = io.BytesIO()
    writer.write(buffer)
    return buffer.getvalue()


@retry_until_passing
async def wait_until_state(client, *states):
    [report] = await get_json(client, "/reports")
    assert report["state"] in states
    return report


async def start_parse(client, home):
    await import_report(client, home, build_long_report())
    return await wait_until_state(client, "parsing")


async def assert_report_becomes_ready_with_distinct_findings(client):
    await wait_until_state(client, "ready")
    quotes = await list_values(client, "/findings", "evidenceQuote")
    assert len(quotes) == len(set(quotes)) > 0
