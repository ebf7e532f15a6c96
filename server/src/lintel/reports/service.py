from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lintel.core.context import Context
from lintel.core.errors import ApiError, ErrorCode
from lintel.core.events import Resource
from lintel.core.lists import fetch_list
from lintel.core.ownership import select_owned
from lintel.core.task_queue import TaskQueue
from lintel.documents.models import Document
from lintel.documents.service import delete_document
from lintel.extraction.files import PDF_MIME_TYPE
from lintel.homes.links import get_link_target
from lintel.homes.models import Home
from lintel.reports.models import Report, ReportState
from lintel.reports.schemas import ReportCreate, ReportRead, ReportUpdate
from lintel.reports.states import publish_progress, queue_report
from lintel.sync.write import Write


async def list_reports(
    session: AsyncSession, *, user_id: UUID, home_id: UUID | None
) -> list[ReportRead]:
    query = select_owned(Report, user_id, home_id=home_id).order_by(
        Report.inspection_date.desc(), Report.created_at.desc()
    )
    return await fetch_list(session, query, ReportRead)


async def create_report(write: Write, body: ReportCreate, *, context: Context) -> Report:
    """Queue a report for parsing, or return the home's existing report of the same file."""
    await write.get_owned(Home, body.home_id)
    if existing_report := await write.find_existing(Report, body):
        return existing_report
    document = await get_link_target(write, Document, body.document_id, home_id=body.home_id)
    if document.mime_type != PDF_MIME_TYPE:
        raise ApiError(ErrorCode.FILE_NOT_PDF, f"Document has mimeType={document.mime_type}")

    if report := await _find_report_of_same_file(write.session, document):
        # The upload was a duplicate, unless the owner has attached it to a project.
        if document.id != report.document_id and document.project_id is None:
            await delete_document(write, document, storage=context.storage)
        retry_report(write, report, task_queue=context.task_queue)
        return report

    report = await write.insert_row(
        Report, body, page_count=document.page_count, analysis_provider=context.ai_provider.name
    )
    queue_report(write, report, context.task_queue)
    return report


def update_report(write: Write, report: Report, body: ReportUpdate) -> None:
    write.update_row(report, body)
    write.publish(Resource.REPORTS)


def retry_report(write: Write, report: Report, *, task_queue: TaskQueue) -> None:
    """Queue a failed report again. Any other state is kept, so a second tap is harmless."""
    write.result_id = report.id
    if report.state is ReportState.FAILED:
        report.lost_attempt_count = 0
        queue_report(write, report, task_queue)


async def delete_report(write: Write, report: Report) -> None:
    """Delete `report` with its findings. Its document and their projects stay."""
    await write.session.delete(report)
    write.publish(Resource.REPORTS, Resource.FINDINGS, Resource.PROJECTS)
    publish_progress(write, report)


async def _find_report_of_same_file(session: AsyncSession, document: Document) -> Report | None:
    return await session.scalar(
        select(Report)
        .join(Document)
        .where(Report.home_id == document.home_id, Document.content_hash == document.content_hash)
    )
