from urllib.parse import quote

from fastapi import APIRouter, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import StreamingResponse

from lintel.core.dependencies import AppContext, Session
from lintel.exports.archive.file_names import sanitize_stem
from lintel.exports.archive.records import load_home_records
from lintel.exports.archive.stream import create_archive_stream
from lintel.exports.repair_request.layout import render_repair_request
from lintel.exports.repair_request.records import load_repair_request
from lintel.exports.schemas import RepairRequestCreate
from lintel.homes.dependencies import OwnedHome
from lintel.reports.dependencies import OwnedReport

router = APIRouter(tags=["exports"])


class PdfResponse(Response):
    media_type = "application/pdf"


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


@router.post("/reports/{report_id}/repair-request", response_class=PdfResponse)
async def create_repair_request(
    report: OwnedReport, body: RepairRequestCreate, session: Session, context: AppContext
) -> PdfResponse:
    """Return a PDF of the chosen findings, in priority order, for a contractor or seller."""
    request = await load_repair_request(session, report=report, body=body, storage=context.storage)
    await session.close()  # Rendering needs no database connection.
    content = await run_in_threadpool(render_repair_request, request)
    return PdfResponse(content, headers=_build_attachment_header("Repair request.pdf"))


@router.get("/homes/{home_id}/export", response_class=ZipResponse)
async def export_home(home: OwnedHome, session: Session, context: AppContext) -> ZipResponse:
    """Stream a ZIP of the home's records as CSV files, its idea conversations and its documents."""
    records = await load_home_records(session, home=home)
    archive = await run_in_threadpool(create_archive_stream, records, context.storage)
    headers = _build_attachment_header(f"{sanitize_stem(home.nickname)}.zip")
    return ZipResponse(archive, headers={**headers, "Content-Length": str(len(archive))})


def _build_attachment_header(file_name: str) -> dict[str, str]:
    return {"Content-Disposition": f"attachment; filename*=utf-8''{quote(file_name)}"}
