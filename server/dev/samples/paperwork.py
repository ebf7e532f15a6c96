"""Renders household paperwork: one-page PDF documents and photographed receipts."""

from collections.abc import Mapping
from datetime import date
from io import BytesIO

from PIL import Image, ImageDraw, ImageOps
from reportlab.lib.colors import HexColor, white
from reportlab.lib.pagesizes import LETTER
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import SimpleDocTemplate

from dev.samples.typesetting import (
    HEADING,
    TITLE,
    create_details_table,
    create_paragraph,
)
from lintel.extraction.images import encode_jpeg

BANNER_COLORS = {
    "quote": "#1d4ed8",
    "warranty": "#047857",
    "permit": "#b45309",
    "manual": "#6d28d9",
}

RECEIPT_SIZE = (620, 840)
RECEIPT_MARGIN = 44
RECEIPT_LINE_HEIGHT = 56
TABLETOP_COLOR = "#a9825a"
INK_COLOR = "#26282b"


def render_document(
    *, document_type: str, title: str, issuer: str, issued_on: date, details: Mapping[str, str]
) -> bytes:
    banner_style = ParagraphStyle(
        "banner",
        TITLE,
        textColor=white,
        backColor=HexColor(BANNER_COLORS[document_type]),
        borderPadding=32,
        spaceAfter=60,
    )
    flowables = [
        create_paragraph(title, banner_style),
        create_paragraph(issuer, HEADING),
        create_details_table({"Date": f"{issued_on:%B %d, %Y}", **details}),
    ]
    output = BytesIO()
    SimpleDocTemplate(output, pagesize=LETTER, title=title).build(flowables)
    return output.getvalue()


def render_receipt_photo(*, vendor: str, paid_on: date, items: Mapping[str, int]) -> bytes:
    paper = Image.new("RGB", RECEIPT_SIZE, "#fbfaf6")
    draw = ImageDraw.Draw(paper)
    center, right = paper.width / 2, paper.width - RECEIPT_MARGIN
    draw.text((center, 100), vendor.upper(), INK_COLOR, anchor="ms", font_size=38)
    draw.text((center, 160), f"{paid_on:%m/%d/%Y}", INK_COLOR, anchor="ms", font_size=28)
    draw.line([(RECEIPT_MARGIN, 200), (right, 200)], INK_COLOR, width=2)
    for index, (name, amount) in enumerate([*items.items(), ("TOTAL", sum(items.values()))]):
        baseline = 280 + index * RECEIPT_LINE_HEIGHT
        draw.text((RECEIPT_MARGIN, baseline), name, INK_COLOR, anchor="ls", font_size=30)
        draw.text((right, baseline), f"${amount:,.2f}", INK_COLOR, anchor="rs", font_size=30)
    draw.text((center, 760), "Paid by card. Thank you!", INK_COLOR, anchor="ms", font_size=28)
    photo = ImageOps.expand(paper, border=90, fill=TABLETOP_COLOR)
    return encode_jpeg(photo.rotate(2, Image.Resampling.BICUBIC, fillcolor=TABLETOP_COLOR))
