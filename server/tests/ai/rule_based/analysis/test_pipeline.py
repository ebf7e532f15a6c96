from dev.samples.report import render_report
from dev.samples.report_content import FINDINGS_BY_TITLE
from lintel.ai.rule_based.analysis.pipeline import extract_findings
from lintel.extraction.pages import extract_text_layer
from tests.ai.rule_based.analysis.layout import build_pages


def test_sample_report_gives_each_finding_once(tmp_path):
    path = tmp_path / "report.pdf"
    path.write_bytes(render_report())

    findings = extract_findings(extract_text_layer(path))

    assert [(finding.title, finding.location) for finding in findings] == [
        (title, finding.location) for title, finding in FINDINGS_BY_TITLE.items()
    ]


def test_quote_starts_at_statement():
    pages = build_pages("", "## Leaking faucet\nLocation: Kitchen\n\nThe spout drips.")

    [finding] = extract_findings(pages)

    assert (finding.evidence_page, finding.evidence_quote) == (2, "The spout drips.")


def test_title_tells_equal_quotes_apart():
    pages = build_pages("## Cracked wall\nIt is damaged.\n## Cracked floor\nIt is damaged.")

    quotes = [finding.evidence_quote for finding in extract_findings(pages)]

    assert quotes == ["Cracked wall It is damaged.", "Cracked floor It is damaged."]


def test_inspector_price_overrides_catalog():
    [finding] = extract_findings(build_pages("The kitchen faucet drips.\nCost: $90 - $110"))

    assert (finding.cost_low, finding.cost_high) == (90, 110)


def test_blank_report_has_no_findings():
    assert extract_findings(build_pages("", "")) == []
