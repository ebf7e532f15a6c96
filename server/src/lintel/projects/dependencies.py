from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from lintel.auth.dependencies import CurrentUser
from lintel.core.dependencies import Session
from lintel.core.ownership import get_owned
from lintel.projects.models import Project
from lintel.projects.schemas import ProjectRead
from lintel.sync.dependencies import IdempotentWrite
from lintel.sync.write import Write


async def get_owned_project(project_id: UUID, user: CurrentUser, session: Session) -> Project:
    return await get_owned(session, Project, project_id, user_id=user.id)


async def check_project_filter(
    user: CurrentUser,
    session: Session,
    project_id: Annotated[UUID | None, Query(alias="projectId")] = None,
) -> UUID | None:
    if project_id:
        await get_owned_project(project_id, user, session)
    return project_id


ProjectIdFilter = Annotated[UUID | None, Depends(check_project_filter)]
OwnedProject = Annotated[Project, Depends(get_owned_project)]
ProjectWrite = Annotated[Write, Depends(IdempotentWrite(Project, ProjectRead), scope="function")]
