from contextlib import suppress

from fastapi import APIRouter, Depends, WebSocket, WebSocketDisconnect
from sse_starlette import EventSourceResponse

from lintel.auth.dependencies import TokenClaims
from lintel.auth.rate_limits import limit_live_connections
from lintel.core.dependencies import AppContext
from lintel.live.changes import serve_changes
from lintel.live.report_progress import stream_report_progress
from lintel.reports.dependencies import OwnedReport

router = APIRouter(tags=["live"])


@router.get(
    "/reports/{report_id}/events",
    response_class=EventSourceResponse,
    dependencies=[Depends(limit_live_connections)],
)
async def get_report_events(
    report: OwnedReport, claims: TokenClaims, context: AppContext
) -> EventSourceResponse:
    """Stream a ReportRead now and after each change, until the report is ready or failed."""
    return EventSourceResponse(stream_report_progress(report.id, claims=claims, context=context))


@router.websocket("/events")
async def open_change_events(websocket: WebSocket, context: AppContext) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        await serve_changes(websocket, context=context)
