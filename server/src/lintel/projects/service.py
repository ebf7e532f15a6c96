from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from lintel.core.clock import get_current_time
from lintel.core.cost_range import validate_cost_range
from lintel.core.events import Resource
from lintel.core.lists import fetch_list
from lintel.core.ownership import select_owned
from lintel.homes.models import Home
from lintel.projects import history
from lintel.projects.models import HistoryEventKind, Project, ProjectStatus
from lintel.projects.schemas import ProjectCreate, ProjectRead, ProjectUpdate
from lintel.sync.write import Write


async def list_projects(
    session: AsyncSession, *, user_id: UUID, home_id: UUID | None
) -> list[ProjectRead]:
    query = select_owned(Project, user_id, home_id=home_id)
    return await fetch_list(
        session, query.order_by(Project.updated_at.desc(), Project.id), ProjectRead
    )


async def create_project(write: Write, body: ProjectCreate, *, summary: str = "Created") -> Project:
    await write.get_owned(Home, body.home_id)
    if existing_project := await write.find_existing(Project, body):
        return existing_project
    validate_cost_range(body.est_low, body.est_high)
    completed_at = _resolve_completion_date(body.status, body.completed_at)
    project = await write.insert_row(Project, body, completed_at=completed_at)
    history.record_event(
        write,
        project,
        HistoryEventKind.CREATED,
        summary,
        at=project.created_at,
        to_status=project.status,
    )
    write.publish(Resource.PROJECTS)
    return project


def update_project(write: Write, project: Project, body: ProjectUpdate) -> None:
    values = body.get_values()
    completed_at = _resolve_completion_date(
        values.get("status", project.status), values.get("completed_at") or project.completed_at
    )
    previous_values = write.update_row(project, body, completed_at=completed_at)
    validate_cost_range(project.est_low, project.est_high)
    if "status" in previous_values:
        history.record_status_change(
            write,
            project,
            from_status=previous_values.pop("status"),
            from_completed_at=previous_values.pop("completed_at", None),
        )
    if previous_values:
        history.record_edit(write, project, field_names=previous_values)
    write.publish(Resource.PROJECTS)


async def delete_project(write: Write, project: Project) -> None:
    """Delete `project` with its expenses, history and conversation. Its documents stay."""
    await write.session.delete(project)
    write.publish(Resource.PROJECTS, Resource.EXPENSES, Resource.HISTORY)
    write.publish(Resource.DOCUMENTS, Resource.FINDINGS, Resource.IDEAS)


def _resolve_completion_date(status: ProjectStatus, known_date: date | None) -> date | None:
    if status is not ProjectStatus.COMPLETE:
        return None
    return known_date or get_current_time().date()
