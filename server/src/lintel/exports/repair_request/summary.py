"""The top of a repair request: its title and a table of all its items."""

from collections.abc import Sequence

from reportlab.platypus import Flowable, Paragraph, Table

from lintel.exports.formatting import format_cost_range, format_date
from lintel.exports.repair_request import styles
from lintel.exports.repair_request.records import RepairRequest
from lintel.exports.repair_request.styles import create_paragraph, create_priority_label
from lintel.reports.models import Finding

HEADINGS = ("No.", "Item", "Priority", "Trade")
NUMBER_WIDTH = 32
PRIORITY_WIDTH = 60
TRADE_WIDTH = 134
COST_WIDTH = 104
COST_NOTE = "Ranges are rough estimates from US averages. Local prices vary."


def create_summary(request: RepairRequest) -> list[Flowable]:
    item_count = len(request.findings)
    subtitle = (
        f"{item_count} {'item' if item_count == 1 else 'items'} from the home inspection "
        f"of {format_date(request.inspection_date)}"
    )
    flowables = [
        create_paragraph("Repair request", styles.TITLE),
        create_paragraph(subtitle, styles.SUBTITLE),
        _create_item_table(request),
    ]
    if request.include_costs:
        flowables += [_create_total(request.findings), create_paragraph(COST_NOTE, styles.NOTE)]
    return flowables


def _create_item_table(request: RepairRequest) -> Table:
    headings = [create_paragraph(heading, styles.LABEL) for heading in HEADINGS]
    trailing_widths = [PRIORITY_WIDTH, TRADE_WIDTH]
    if request.include_costs:
        headings.append(create_paragraph("Estimated cost", styles.AMOUNT_LABEL))
        trailing_widths.append(COST_WIDTH)
    rows = [
        _create_row(number, finding, include_cost=request.include_costs)
        for number, finding in enumerate(request.findings, start=1)
    ]
    title_width = styles.CONTENT_WIDTH - NUMBER_WIDTH - sum(trailing_widths)
    return Table(
        [headings, *rows],
        colWidths=[NUMBER_WIDTH, title_width, *trailing_widths],
        repeatRows=1,
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("TOPPADDING", (0, 0), (-1, -1), 5),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 4),
            ("LINEBELOW", (0, 0), (-1, 0), styles.RULE_WIDTH, styles.FOREGROUND),
            ("LINEBELOW", (0, 1), (-1, -1), styles.RULE_WIDTH, styles.BORDER),
        ],
    )


def _create_row(number: int, finding: Finding, *, include_cost: bool) -> list[Paragraph]:
    cells = [
        create_paragraph(str(number)),
        create_paragraph(finding.title),
        create_priority_label(finding.priority),
        create_paragraph(finding.trade),
    ]
    if include_cost:
        cost_range = format_cost_range(finding.cost_low, finding.cost_high)
        cells.append(create_paragraph(cost_range, styles.AMOUNT))
    return cells


def _create_total(findings: Sequence[Finding]) -> Table:
    total = format_cost_range(
        sum(finding.cost_low for finding in findings),
        sum(finding.cost_high for finding in findings),
    )
    return Table(
        [[create_paragraph("Estimated total", styles.BOLD), create_paragraph(total, styles.TOTAL)]],
        colWidths=styles.CONTENT_WIDTH / 2,
        style=[
            ("BACKGROUND", (0, 0), (-1, -1), styles.MUTED),
            ("TOPPADDING", (0, 0), (-1, -1), 8),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 7),
        ],
    )
