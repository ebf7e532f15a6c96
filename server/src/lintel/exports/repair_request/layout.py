"""Sets a repair request's summary and items on pages."""

import io
import threading
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory

from reportlab import rl_config
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate

from lintel.exports.formatting import DISCLAIMER
from lintel.exports.repair_request import styles
from lintel.exports.repair_request.items import create_item
from lintel.exports.repair_request.records import RepairRequest
from lintel.exports.repair_request.summary import create_summary
from lintel.extraction.evidence_image import render_evidence_image
from lintel.reports.models import Finding

FOOTER_BASELINE = 32

# ASCII85 encoding is slow, and makes each image a quarter larger.
rl_config.useA85 = 0
# ReportLab shares each font's parser between documents.
_BUILD_LOCK = threading.Lock()


def render_repair_request(request: RepairRequest) -> bytes:
    flowables = create_summary(request)
    # ReportLab embeds a JPEG file as it is, but decodes and retains one that is passed as bytes.
    with TemporaryDirectory() as image_directory:
        for number, finding in enumerate(request.findings, start=1):
            path = _write_evidence_image(finding, request.report_path, Path(image_directory))
            flowables.append(
                create_item(number, finding, image_path=path, include_cost=request.include_costs)
            )
        return _build_pdf(
            flowables, footer=DISCLAIMER if request.include_costs else "Repair request"
        )


def _write_evidence_image(finding: Finding, report_path: Path, directory: Path) -> Path | None:
    if finding.evidence_region is None:
        return None
    image_path = directory / f"{finding.id}.jpg"
    image_path.write_bytes(render_evidence_image(report_path, finding.evidence_region))
    return image_path


def _build_pdf(flowables: list[Flowable], *, footer: str) -> bytes:
    frame = Frame(
        0,
        0,
        styles.PAGE_WIDTH,
        styles.PAGE_HEIGHT,
        leftPadding=styles.MARGIN,
        bottomPadding=styles.MARGIN,
        rightPadding=styles.MARGIN,
        topPadding=styles.MARGIN,
    )
    buffer = io.BytesIO()
    document = BaseDocTemplate(
        buffer,
        pagesize=(styles.PAGE_WIDTH, styles.PAGE_HEIGHT),
        pageTemplates=[PageTemplate(frames=[frame], onPage=partial(_draw_footer, footer))],
        title="Repair request",
        author="",
        subject="",
        creator="Lintel",
        lang="en-US",
    )
    with _BUILD_LOCK:
        document.build(flowables)
    return buffer.getvalue()


def _draw_footer(text: str, canvas: Canvas, document: BaseDocTemplate) -> None:
    canvas.setFont(styles.LABEL.fontName, styles.LABEL.fontSize)
    canvas.setFillColor(styles.MUTED_FOREGROUND)
    canvas.drawString(styles.MARGIN, FOOTER_BASELINE, text)
    right = styles.PAGE_WIDTH - styles.MARGIN
    canvas.drawRightString(right, FOOTER_BASELINE, f"Page {document.page}")
