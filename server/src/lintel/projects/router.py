from collections.abc import Sequence
from http import HTTPStatus

from fastapi import APIRouter

from lintel.auth.dependencies import CurrentUser
from lintel.core.dependencies import Session
from lintel.homes.dependencies import HomeIdFilter
from lintel.projects import history, service
from lintel.projects.dependencies import OwnedProject, ProjectWrite
from lintel.projects.models import HistoryEvent, Project
from lintel.projects.schemas import HistoryEventRead, ProjectCreate, ProjectRead, ProjectUpdate

router = APIRouter(prefix="/projects", tags=["projects"])


@router.get("")
async def list_projects(
    user: CurrentUser, session: Session, home_id: HomeIdFilter
) -> list[ProjectRead]:
    return await service.list_projects(session, user_id=user.id, home_id=home_id)


@router.post("", response_model=ProjectRead, status_code=HTTPStatus.CREATED)
async def create_project(write: ProjectWrite, body: ProjectCreate) -> Project:
    return await service.create_project(write, body)


@router.get("/{project_id}", response_model=ProjectRead)
async def get_project(project: OwnedProject) -> Project:
    return project


@router.patch("/{project_id}", response_model=ProjectRead)
async def update_project(
    write: ProjectWrite, project: OwnedProject, body: ProjectUpdate
) -> Project:
    service.update_project(write, project, body)
    return project


@router.delete("/{project_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_project(write: ProjectWrite, project: OwnedProject) -> None:
    await service.delete_project(write, project)


@router.get("/{project_id}/history", response_model=list[HistoryEventRead])
async def list_project_history(project: OwnedProject, session: Session) -> Sequence[HistoryEvent]:
    """List the project's events, newest first."""
    return await history.list_events(session, project)
