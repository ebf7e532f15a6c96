from dev.samples.report import render_report
from dev.samples.report_content import FINDINGS_BY_TITLE
from lintel.ai.rule_based.analysis.pipeline import extract_findings
from lintel.extraction.pages import extract_text_layer
from tests.ai.rule_based.analysis.layout import build_line, build_page, build_pages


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


def build_table_page(*rows):
    return build_page(
        build_line(cell, top=150 + 20 * row_index, left=50 + 150 * column_index)
        for row_index, row in enumerate(rows)
        for column_index, cell in enumerate(row)
    )


def test_table_row_has_its_own_rating_and_price():
    page = build_table_page(
        ["Bath", "Toilet loose at floor", "Low", "$150"],
        ["Panel", "Double-tapped breaker", "Safety", "$200"],
    )

    findings = extract_findings([page])

    assert [(item.priority, item.cost_high) for item in findings] == [
        ("minor", 150),
        ("safety", 200),
    ]


def test_one_word_condition_takes_component_of_its_row():
    page = build_table_page(["Water heater", "Leaking"], ["Siding", "Satisfactory"])

    assert [finding.title for finding in extract_findings([page])] == ["Water heater: leaking"]


def test_notes_without_capitals_or_periods_give_a_finding_per_line():
    pages = build_pages("gutters clogged\ngas smell near furnace\nwindows ok")

    titles = [finding.title for finding in extract_findings(pages)]

    assert titles == ["Gutters clogged", "Gas smell near furnace"]


def test_document_about_another_subject_has_no_findings():
    pages = build_pages("Two directors were missing from the meeting.")

    assert extract_findings(pages) == []


def test_hazard_is_kept_in_a_document_that_names_no_part_of_a_home():
    [finding] = extract_findings(build_pages("There is a strong smell of gas."))

    assert finding.priority == "safety"
