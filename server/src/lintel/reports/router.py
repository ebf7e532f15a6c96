from http import HTTPStatus

from fastapi import APIRouter, Depends

from lintel.auth.dependencies import CurrentUser
from lintel.auth.rate_limits import limit_ai_requests
from lintel.core.dependencies import AppContext, Session
from lintel.homes.dependencies import HomeIdFilter
from lintel.reports import restatements, service
from lintel.reports.dependencies import OwnedReport, ReportWrite
from lintel.reports.models import Report
from lintel.reports.schemas import ReportCreate, ReportRead, ReportUpdate, RestatedFindingRead

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("")
async def list_reports(
    user: CurrentUser, session: Session, home_id: HomeIdFilter
) -> list[ReportRead]:
    return await service.list_reports(session, user_id=user.id, home_id=home_id)


@router.post(
    "",
    response_model=ReportRead,
    status_code=HTTPStatus.CREATED,
    dependencies=[Depends(limit_ai_requests)],
)
async def create_report(write: ReportWrite, body: ReportCreate, context: AppContext) -> Report:
    return await service.create_report(write, body, context=context)


@router.get("/{report_id}", response_model=ReportRead)
async def get_report(report: OwnedReport) -> Report:
    return report


@router.patch("/{report_id}", response_model=ReportRead)
async def update_report(write: ReportWrite, report: OwnedReport, body: ReportUpdate) -> Report:
    service.update_report(write, report, body)
    return report


@router.delete("/{report_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_report(write: ReportWrite, report: OwnedReport) -> None:
    await service.delete_report(write, report)


@router.post(
    "/{report_id}/retry", response_model=ReportRead, dependencies=[Depends(limit_ai_requests)]
)
async def retry_report(write: ReportWrite, report: OwnedReport, context: AppContext) -> Report:
    service.retry_report(write, report, task_queue=context.task_queue)
    return report


@router.get("/{report_id}/restated-findings")
async def list_restated_findings(
    report: OwnedReport, session: Session
) -> list[RestatedFindingRead]:
    return await restatements.list_restated_findings(session, report)
