"""Typesets the 12-page sample inspection report: `python -m dev.samples.report OUTPUT_PATH`."""

from io import BytesIO
from pathlib import Path

import typer
from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import LETTER
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Image, PageBreak, SimpleDocTemplate

from dev.samples.photos import render_picture
from dev.samples.report_content import REPORT, Finding, Section
from dev.samples.typesetting import (
    CONTENT_WIDTH,
    HEADING,
    ITEM_HEADING,
    LABEL,
    LABEL_COLUMN_WIDTH,
    MARGIN,
    MUTED_COLOR,
    PAGE_HEIGHT,
    PAGE_WIDTH,
    SUBHEADING,
    TITLE,
    Cell,
    create_details_table,
    create_paragraph,
    create_table,
)

PICTURE_WIDTH = 150
PIXELS_PER_POINT = 3


def render_report() -> bytes:
    pages = [
        create_cover(),
        create_introduction(),
        create_summary(),
        *(create_section(number, section) for number, section in enumerate(REPORT.sections, 1)),
        create_scope(),
    ]
    output = BytesIO()
    # `invariant` omits timestamps, so that each run gives the same bytes.
    document = SimpleDocTemplate(output, pagesize=LETTER, title=REPORT.title, invariant=True)
    flowables = [flowable for page in pages for flowable in [*page, PageBreak()]]
    document.build(flowables, onLaterPages=draw_header_and_footer)
    return output.getvalue()


def create_cover() -> list[Flowable]:
    return [
        create_paragraph(REPORT.company, SUBHEADING),
        create_paragraph(REPORT.title, TITLE),
        create_picture("house", width=CONTENT_WIDTH),
        create_paragraph(REPORT.address, HEADING),
        create_paragraph(f"Inspected on {REPORT.inspection_date:%B %d, %Y}"),
    ]


def create_introduction() -> list[Flowable]:
    rating_rows = [
        (create_rating_label(name), create_paragraph(rating.meaning))
        for name, rating in REPORT.ratings.items()
    ]
    return [
        create_paragraph("About This Report", HEADING),
        *map(create_paragraph, REPORT.introduction),
        create_paragraph("Property", SUBHEADING),
        create_details_table(REPORT.property),
        create_paragraph("Rating Definitions", SUBHEADING),
        create_table(rating_rows, first_column_width=LABEL_COLUMN_WIDTH),
    ]


def create_summary() -> list[Flowable]:
    rows = [
        create_summary_row(f"{section_number}.{finding_number}", finding)
        for section_number, section in enumerate(REPORT.sections, 1)
        for finding_number, finding in enumerate(section.findings, 1)
        if REPORT.ratings[finding.rating].is_summarized
    ]
    return [
        create_paragraph("Summary", HEADING),
        create_table(rows, first_column_width=CONTENT_WIDTH - 80),
    ]


def create_summary_row(number: str, finding: Finding) -> tuple[Cell, Cell]:
    first_sentence = finding.text.partition(". ")[0]
    description = [
        create_paragraph(f"{number} {finding.title}", ITEM_HEADING),
        create_paragraph(f"{first_sentence}."),
    ]
    return description, create_rating_label(finding.rating)


def create_section(section_number: int, section: Section) -> list[Flowable]:
    rows = [
        create_finding_row(f"{section_number}.{finding_number}", finding)
        for finding_number, finding in enumerate(section.findings, 1)
    ]
    return [
        create_paragraph(f"{section_number}. {section.name}", HEADING),
        create_details_table(section.details),
        create_paragraph("Observations", SUBHEADING),
        create_table(rows, first_column_width=CONTENT_WIDTH - PICTURE_WIDTH - 6),
        create_paragraph("Limitations", SUBHEADING),
        create_paragraph(section.limitation),
    ]


def create_finding_row(number: str, finding: Finding) -> tuple[Cell, Cell]:
    description = [
        create_paragraph(f"{number} {finding.title}", ITEM_HEADING),
        create_rating_label(finding.rating),
        create_paragraph(f"Location: {finding.location}"),
        create_paragraph(finding.text),
    ]
    pictures = [create_picture(finding.picture, width=PICTURE_WIDTH)] if finding.picture else []
    return description, pictures


def create_scope() -> list[Flowable]:
    flowables = [create_paragraph("Scope and Limitations", HEADING)]
    for heading, text in REPORT.scope.items():
        flowables += [create_paragraph(heading, SUBHEADING), create_paragraph(text)]
    return flowables


def create_rating_label(name: str) -> Flowable:
    color = HexColor(REPORT.ratings[name].color)
    return create_paragraph(name, ParagraphStyle(name, LABEL, textColor=color))


def create_picture(name: str, *, width: float) -> Flowable:
    jpeg_bytes = render_picture(name, width=round(width * PIXELS_PER_POINT))
    return Image(BytesIO(jpeg_bytes), width=width, height=width, kind="proportional")


def draw_header_and_footer(canvas: Canvas, _document: BaseDocTemplate) -> None:
    header_y, footer_y = PAGE_HEIGHT - 44, 38
    canvas.setFont("Helvetica", 8)
    canvas.setFillColor(MUTED_COLOR)
    canvas.drawString(MARGIN, header_y, REPORT.title)
    canvas.drawRightString(PAGE_WIDTH - MARGIN, header_y, REPORT.address)
    canvas.drawString(MARGIN, footer_y, REPORT.company)
    canvas.drawRightString(PAGE_WIDTH - MARGIN, footer_y, f"Page {canvas.getPageNumber()}")


def write_report(output_path: Path) -> None:
    output_path.parent.mkdir(parents=True, exist_ok=True)
    output_path.write_bytes(render_report())


if __name__ == "__main__":
    typer.run(write_report)
