from http import HTTPStatus

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from lintel.auth.dependencies import CurrentUser
from lintel.core.dependencies import AppContext, Session
from lintel.core.responses import JpegResponse
from lintel.extraction.evidence_image import render_evidence_image
from lintel.homes.dependencies import HomeIdFilter
from lintel.projects.dependencies import ProjectIdFilter, ProjectWrite
from lintel.projects.models import Project
from lintel.projects.schemas import ProjectRead
from lintel.reports.dependencies import ReportIdFilter
from lintel.reports.findings import service
from lintel.reports.findings.dependencies import FindingWrite, OwnedFinding
from lintel.reports.findings.schemas import (
    FindingCreate,
    FindingProjectCreate,
    FindingRead,
    FindingUpdate,
)
from lintel.reports.models import Finding

router = APIRouter(prefix="/findings", tags=["findings"])


@router.get("")
async def list_findings(
    user: CurrentUser,
    session: Session,
    home_id: HomeIdFilter,
    report_id: ReportIdFilter,
    project_id: ProjectIdFilter,
) -> list[FindingRead]:
    """List findings in priority order."""
    return await service.list_findings(
        session, user_id=user.id, home_id=home_id, report_id=report_id, project_id=project_id
    )


@router.post("", response_model=FindingRead, status_code=HTTPStatus.CREATED)
async def create_finding(write: FindingWrite, body: FindingCreate) -> Finding:
    return await service.create_finding(write, body)


@router.get("/{finding_id}", response_model=FindingRead)
async def get_finding(finding: OwnedFinding) -> Finding:
    return finding


@router.patch("/{finding_id}", response_model=FindingRead)
async def update_finding(
    write: FindingWrite, finding: OwnedFinding, body: FindingUpdate
) -> Finding:
    service.update_finding(write, finding, body)
    return finding


@router.delete("/{finding_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_finding(write: FindingWrite, finding: OwnedFinding) -> None:
    await service.delete_finding(write, finding)


@router.post("/{finding_id}/project", response_model=ProjectRead, status_code=HTTPStatus.CREATED)
async def add_finding_to_ledger(
    write: ProjectWrite, finding: OwnedFinding, body: FindingProjectCreate | None = None
) -> Project:
    return await service.add_to_ledger(write, finding, body or FindingProjectCreate())


@router.get("/{finding_id}/evidence-image", response_class=JpegResponse)
async def get_evidence_image(
    finding: OwnedFinding, session: Session, context: AppContext
) -> JpegResponse:
    storage_key, region = await service.get_evidence_source(session, finding)
    await session.close()  # Rendering needs no database connection.
    path = context.storage.get_path(storage_key)
    return JpegResponse(await run_in_threadpool(render_evidence_image, path, region))
