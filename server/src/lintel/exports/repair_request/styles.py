"""The repair request's page size, fonts, colors and paragraph styles. Sizes are in points."""

import re
import unicodedata
from pathlib import Path
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import LETTER
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

from lintel.ai.schemas import Priority

PAGE_WIDTH, PAGE_HEIGHT = LETTER
MARGIN = 54
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
RULE_WIDTH = 0.6
QUOTE_PADDING = 8

# PDF's built-in fonts have only Western European letters.
FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT = "Inter-Regular"
BOLD_FONT = "Inter-SemiBold"
for font_name in (REGULAR_FONT, BOLD_FONT):
    registerFont(TTFont(font_name, FONT_DIRECTORY / f"{font_name}.ttf"))

# Reports draw bullets and icons with private-use characters, which other fonts lack.
PRIVATE_USE_CHARACTER = re.compile("[\ue000-\uf8ff]")

FOREGROUND = HexColor("#0f172a")
MUTED_FOREGROUND = HexColor("#566579")
MUTED = HexColor("#f1f5f9")
BORDER = HexColor("#d5dde8")
PRIORITY_COLORS = {
    Priority.SAFETY: HexColor("#b91c1c"),
    Priority.MAJOR: HexColor("#c2410c"),
    Priority.MODERATE: HexColor("#a16207"),
    Priority.MINOR: HexColor("#2563eb"),
    Priority.MONITOR: MUTED_FOREGROUND,
}

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=9, leading=12.5, textColor=FOREGROUND)
BOLD = ParagraphStyle("bold", BODY, fontName=BOLD_FONT)
AMOUNT = ParagraphStyle("amount", BODY, alignment=TA_RIGHT)
TOTAL = ParagraphStyle("total", BOLD, alignment=TA_RIGHT)
LABEL = ParagraphStyle("label", BODY, fontSize=7.5, leading=10, textColor=MUTED_FOREGROUND)
AMOUNT_LABEL = ParagraphStyle("amount_label", LABEL, alignment=TA_RIGHT)
TITLE = ParagraphStyle("title", BOLD, fontSize=26, leading=34)
SUBTITLE = ParagraphStyle("subtitle", LABEL, fontSize=11, leading=15, spaceAfter=20)
NOTE = ParagraphStyle("note", LABEL, spaceBefore=6)
ITEM_TITLE = ParagraphStyle("item_title", BOLD, fontSize=13, leading=17, spaceAfter=5)
QUOTE = ParagraphStyle(
    "quote",
    BODY,
    fontSize=9.5,
    leading=14,
    backColor=MUTED,
    borderPadding=QUOTE_PADDING,
    leftIndent=QUOTE_PADDING,
    rightIndent=QUOTE_PADDING,
    spaceBefore=2 * QUOTE_PADDING,
    spaceAfter=2 * QUOTE_PADDING,
)


def create_paragraph(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """Return a paragraph that prints `text` literally. ReportLab would read it as markup."""
    # ReportLab does not position combining accents, so they are composed with their letters.
    composed_text = unicodedata.normalize("NFC", PRIVATE_USE_CHARACTER.sub("", text))
    return Paragraph(escape(composed_text, {"\n": "<br/>"}), style)


def create_priority_label(priority: Priority) -> Paragraph:
    style = ParagraphStyle("priority", BOLD, textColor=PRIORITY_COLORS[priority])
    return create_paragraph(priority.title(), style)
