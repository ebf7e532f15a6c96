from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from lintel.auth.dependencies import CurrentUser
from lintel.core.dependencies import Session
from lintel.core.ownership import get_owned
from lintel.reports.models import Report
from lintel.reports.schemas import ReportRead
from lintel.sync.dependencies import IdempotentWrite
from lintel.sync.write import Write


async def get_owned_report(report_id: UUID, user: CurrentUser, session: Session) -> Report:
    return await get_owned(session, Report, report_id, user_id=user.id)


async def check_report_filter(
    user: CurrentUser,
    session: Session,
    report_id: Annotated[UUID | None, Query(alias="reportId")] = None,
) -> UUID | None:
    if report_id:
        await get_owned_report(report_id, user, session)
    return report_id


ReportIdFilter = Annotated[UUID | None, Depends(check_report_filter)]
OwnedReport = Annotated[Report, Depends(get_owned_report)]
ReportWrite = Annotated[Write, Depends(IdempotentWrite(Report, ReportRead), scope="function")]
