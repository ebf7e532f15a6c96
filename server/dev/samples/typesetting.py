"""The text styles and flowables that the sample PDFs share."""

from collections.abc import Sequence
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import LETTER
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Paragraph, Table

PAGE_WIDTH, PAGE_HEIGHT = LETTER
# SimpleDocTemplate's default margin plus its frame's padding.
MARGIN = 78
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
LABEL_COLUMN_WIDTH = 130

ACCENT_COLOR = HexColor("#1f3a5f")
MUTED_COLOR = HexColor("#5b6572")
RULE_COLOR = HexColor("#d5dae1")

BODY = ParagraphStyle("body", fontName="Helvetica", fontSize=10, leading=14, spaceAfter=4)
LABEL = ParagraphStyle("label", BODY, fontName="Helvetica-Bold", fontSize=9)
ITEM_HEADING = ParagraphStyle("item_heading", LABEL, fontSize=11)
SUBHEADING = ParagraphStyle(
    "subheading", LABEL, fontSize=13, leading=17, spaceBefore=12, textColor=ACCENT_COLOR
)
HEADING = ParagraphStyle("heading", SUBHEADING, fontSize=19, leading=24, spaceAfter=8)
TITLE = ParagraphStyle("title", HEADING, fontSize=30, leading=36, spaceAfter=16)

Cell = Flowable | list[Flowable]


def create_paragraph(text: str, style: ParagraphStyle = BODY) -> Flowable:
    return Paragraph(escape(text), style)


def create_table(rows: Sequence[tuple[Cell, Cell]], *, first_column_width: float) -> Flowable:
    """Return a full-width table of two columns, with a rule under each row."""
    return Table(
        rows,
        colWidths=[first_column_width, CONTENT_WIDTH - first_column_width],
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (0, -1), 0),
            ("TOPPADDING", (0, 0), (-1, -1), 6),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 6),
            ("LINEBELOW", (0, 0), (-1, -1), 0.5, RULE_COLOR),
        ],
    )


def create_details_table(details: dict[str, str]) -> Flowable:
    rows = [
        (create_paragraph(name, LABEL), create_paragraph(text)) for name, text in details.items()
    ]
    return create_table(rows, first_column_width=LABEL_COLUMN_WIDTH)
