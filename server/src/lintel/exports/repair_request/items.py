"""One finding of a repair request: its title, facts, quote and evidence image."""

from pathlib import Path

import PIL.Image
from reportlab.platypus import Flowable, HRFlowable, Image, KeepTogether, Table

from lintel.exports.formatting import format_cost_range
from lintel.exports.repair_request import styles
from lintel.exports.repair_request.styles import create_paragraph, create_priority_label
from lintel.reports.models import Finding

MAX_IMAGE_HEIGHT = 230
# Prints the report's text a little smaller than it is in the report.
MAX_IMAGE_POINTS_PER_PIXEL = 0.32
FACT_WIDTHS = {
    "Priority": 64,
    "Trade": 134,
    "Location": 146,
    "Report page": 60,
    "Estimated cost": 100,
}


def create_item(
    number: int, finding: Finding, *, image_path: Path | None, include_cost: bool
) -> Flowable:
    flowables = [
        HRFlowable("100%", styles.RULE_WIDTH, color=styles.BORDER, spaceBefore=14, spaceAfter=9),
        create_paragraph(f"{number}. {finding.title}", styles.ITEM_TITLE),
        _create_fact_table(finding, include_cost=include_cost),
    ]
    if finding.evidence_quote:
        flowables.append(create_paragraph(f"“{finding.evidence_quote}”", styles.QUOTE))
    elif finding.explanation:
        flowables.append(create_paragraph(f"Owner's note: {finding.explanation}", styles.QUOTE))
    if image_path:
        flowables.append(_create_framed_image(image_path))
    return KeepTogether(flowables)


def _create_fact_table(finding: Finding, *, include_cost: bool) -> Table:
    facts = {
        "Priority": create_priority_label(finding.priority),
        "Trade": create_paragraph(finding.trade),
    }
    if finding.location:
        facts["Location"] = create_paragraph(finding.location)
    if finding.evidence_page:
        facts["Report page"] = create_paragraph(str(finding.evidence_page))
    if include_cost:
        cost_range = format_cost_range(finding.cost_low, finding.cost_high)
        facts["Estimated cost"] = create_paragraph(cost_range)
    return Table(
        [[[create_paragraph(label, styles.LABEL), value] for label, value in facts.items()]],
        colWidths=[FACT_WIDTHS[label] for label in facts],
        hAlign="LEFT",
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("TOPPADDING", (0, 0), (-1, -1), 0),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 0),
        ],
    )


def _create_framed_image(path: Path) -> Table:
    with PIL.Image.open(path) as source:
        pixel_width, pixel_height = source.size
    scale = min(
        MAX_IMAGE_POINTS_PER_PIXEL,
        styles.CONTENT_WIDTH / pixel_width,
        MAX_IMAGE_HEIGHT / pixel_height,
    )
    width, height = scale * pixel_width, scale * pixel_height
    return Table(
        [[Image(str(path), width, height)]],
        colWidths=width,
        rowHeights=height,
        hAlign="LEFT",
        style=[
            ("BOX", (0, 0), (0, 0), styles.RULE_WIDTH, styles.BORDER),
            ("ALIGN", (0, 0), (0, 0), "CENTER"),
            ("VALIGN", (0, 0), (0, 0), "MIDDLE"),
        ],
    )
