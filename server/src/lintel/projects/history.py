"""A project's timeline. The app shows each `summary` as it is."""

from collections.abc import Collection, Sequence
from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lintel.core.events import Resource
from lintel.projects.models import HistoryEvent, HistoryEventKind, Project, ProjectStatus
from lintel.sync.write import Write

LABEL_BY_FIELD = {
    "title": "title",
    "category": "category",
    "priority": "priority",
    "est_low": "estimate",
    "est_high": "estimate",
    "notes": "notes",
    "completed_at": "completion date",
}


async def list_events(session: AsyncSession, project: Project) -> Sequence[HistoryEvent]:
    query = (
        select(HistoryEvent)
        .filter_by(project_id=project.id)
        .order_by(HistoryEvent.at.desc(), HistoryEvent.sequence_number.desc())
    )
    return (await session.scalars(query)).all()


def record_event(
    write: Write,
    project: Project,
    kind: HistoryEventKind,
    summary: str,
    *,
    at: datetime,
    from_status: ProjectStatus | None = None,
    to_status: ProjectStatus | None = None,
) -> None:
    write.session.add(
        HistoryEvent(
            project_id=project.id,
            kind=kind,
            summary=summary,
            # A device with a slow clock must not date an event before the project existed.
            at=max(at, project.created_at),
            from_status=from_status,
            to_status=to_status,
        )
    )
    write.publish(Resource.HISTORY)


def record_status_change(
    write: Write, project: Project, *, from_status: ProjectStatus, from_completed_at: date | None
) -> None:
    summary = f"Moved to {project.status.label}"
    if from_completed_at:
        summary += f" (was completed {_format_date(from_completed_at)})"
    record_event(
        write,
        project,
        HistoryEventKind.STATUS_CHANGED,
        summary,
        at=project.updated_at,
        from_status=from_status,
        to_status=project.status,
    )


def record_edit(write: Write, project: Project, *, field_names: Collection[str]) -> None:
    labels = dict.fromkeys(LABEL_BY_FIELD[name] for name in field_names)
    summary = f"Edited {', '.join(labels)}"
    record_event(write, project, HistoryEventKind.EDITED, summary, at=project.updated_at)


def _format_date(value: date) -> str:
    return f"{value:%b} {value.day}, {value.year}"
