from uuid import UUID

from sqlalchemy import case, select
from sqlalchemy.ext.asyncio import AsyncSession

from lintel.ai.schemas import Priority, Trade
from lintel.core.cost_range import validate_cost_range
from lintel.core.errors import ApiError, ErrorCode
from lintel.core.events import Resource
from lintel.core.lists import fetch_list
from lintel.core.ownership import select_owned
from lintel.documents.models import Document
from lintel.extraction.models import EvidenceRegion
from lintel.homes.links import get_link_target
from lintel.homes.models import Home
from lintel.projects.models import Project, ProjectStatus
from lintel.projects.schemas import ProjectCreate
from lintel.projects.service import create_project
from lintel.reports.findings.schemas import (
    FindingCreate,
    FindingProjectCreate,
    FindingRead,
    FindingUpdate,
)
from lintel.reports.models import Finding, Report
from lintel.sync.write import Write

PRIORITY_RANK = case(
    {priority: rank for rank, priority in enumerate(Priority)}, value=Finding.priority
)
# Fire, shock and gas hazards come before other safety findings, such as a trip hazard.
ACUTE_HAZARD_TRADES = (
    Trade.ELECTRICIAN,
    Trade.HVAC_TECHNICIAN,
    Trade.PLUMBER,
    Trade.CHIMNEY_SPECIALIST,
)
IS_ACUTE_HAZARD = (Finding.priority == Priority.SAFETY) & Finding.trade.in_(ACUTE_HAZARD_TRADES)
FINDING_ORDER = (
    PRIORITY_RANK,
    IS_ACUTE_HAZARD.desc(),
    Finding.position,
    Finding.created_at,
    Finding.id,
)


async def list_findings(
    session: AsyncSession,
    *,
    user_id: UUID,
    home_id: UUID | None,
    report_id: UUID | None,
    project_id: UUID | None,
) -> list[FindingRead]:
    query = select_owned(
        Finding, user_id, home_id=home_id, report_id=report_id, project_id=project_id
    )
    return await fetch_list(session, query.order_by(*FINDING_ORDER), FindingRead)


async def create_finding(write: Write, body: FindingCreate) -> Finding:
    await write.get_owned(Home, body.home_id)
    await get_link_target(write, Report, body.report_id, home_id=body.home_id)
    if existing_finding := await write.find_existing(Finding, body):
        return existing_finding
    validate_cost_range(body.cost_low, body.cost_high)
    finding = await write.insert_row(Finding, body)
    write.publish(Resource.FINDINGS, Resource.REPORTS)
    return finding


def update_finding(write: Write, finding: Finding, body: FindingUpdate) -> None:
    write.update_row(finding, body)
    validate_cost_range(finding.cost_low, finding.cost_high)
    write.publish(Resource.FINDINGS)


async def delete_finding(write: Write, finding: Finding) -> None:
    await write.session.delete(finding)
    write.publish(Resource.FINDINGS, Resource.REPORTS, Resource.PROJECTS)


async def add_to_ledger(write: Write, finding: Finding, body: FindingProjectCreate) -> Project:
    """Return the finding's project, creating it on the first call."""
    project = await create_project(
        write,
        ProjectCreate(
            id=finding.project_id or body.id or finding.id,
            updated_at=body.updated_at,
            home_id=finding.home_id,
            title=finding.title,
            status=ProjectStatus.PLANNED,
            priority=finding.priority,
            est_low=finding.cost_low,
            est_high=finding.cost_high,
        ),
        summary="Created from a finding",
    )
    if project.home_id != finding.home_id or project.finding_id not in (None, finding.id):
        raise ApiError(ErrorCode.INVALID_REQUEST, f"id={project.id} belongs to another project")
    finding.project_id = project.id
    await write.session.flush()
    await write.session.refresh(project, ["finding_id"])
    write.publish(Resource.FINDINGS, Resource.PROJECTS)
    return project


async def get_evidence_source(
    session: AsyncSession, finding: Finding
) -> tuple[str, EvidenceRegion]:
    """Return the storage key of the finding's report, and the region of it that is quoted."""
    result = await session.execute(
        select(Document.storage_key, Finding.evidence_region)
        .join_from(Finding, Report)
        .join(Document)
        .where(Finding.id == finding.id)
    )
    row = result.one_or_none()
    if row is None or row.evidence_region is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Finding with id={finding.id} has no evidence image")
    return row.storage_key, row.evidence_region
