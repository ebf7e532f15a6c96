from typing import Annotated
from uuid import UUID

from fastapi import Depends

from lintel.auth.dependencies import CurrentUser
from lintel.core.dependencies import Session
from lintel.core.ownership import get_owned
from lintel.reports.findings.schemas import FindingRead
from lintel.reports.models import Finding
from lintel.sync.dependencies import IdempotentWrite
from lintel.sync.write import Write


async def get_owned_finding(finding_id: UUID, user: CurrentUser, session: Session) -> Finding:
    return await get_owned(session, Finding, finding_id, user_id=user.id)


OwnedFinding = Annotated[Finding, Depends(get_owned_finding)]
FindingWrite = Annotated[Write, Depends(IdempotentWrite(Finding, FindingRead), scope="function")]
