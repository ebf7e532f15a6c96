from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from lintel.core.clock import get_current_time
from lintel.core.events import Resource
from lintel.core.lists import fetch_list
from lintel.core.ownership import select_owned
from lintel.documents.models import Document
from lintel.expenses.models import Expense
from lintel.expenses.schemas import ExpenseCreate, ExpenseRead, ExpenseUpdate
from lintel.homes.links import get_optional_link_target
from lintel.projects.history import record_event
from lintel.projects.models import HistoryEventKind, Project
from lintel.sync.write import Write


async def list_expenses(
    session: AsyncSession, *, user_id: UUID, home_id: UUID | None, project_id: UUID | None
) -> list[ExpenseRead]:
    query = select_owned(Expense, user_id, project_id=project_id)
    if home_id:
        query = query.join(Project).where(Project.home_id == home_id)
    query = query.order_by(Expense.date.desc(), Expense.created_at.desc(), Expense.id)
    return await fetch_list(session, query, ExpenseRead)


async def create_expense(write: Write, body: ExpenseCreate) -> Expense:
    project = await write.get_owned(Project, body.project_id)
    if existing_expense := await write.find_existing(Expense, body):
        return existing_expense
    await get_optional_link_target(write, Document, body.document_id, home_id=project.home_id)
    expense = await write.insert_row(Expense, body)
    summary = f"Added {_describe_expense(expense)}"
    record_event(write, project, HistoryEventKind.EXPENSE_ADDED, summary, at=expense.created_at)
    write.publish(Resource.EXPENSES, Resource.PROJECTS)
    return expense


async def update_expense(write: Write, expense: Expense, body: ExpenseUpdate) -> None:
    project = await write.get_owned(Project, expense.project_id)
    await get_optional_link_target(write, Document, body.document_id, home_id=project.home_id)
    previous_values = write.update_row(expense, body)
    # The app links a receipt in a request of its own, which the user does not see as an edit.
    if previous_values.keys() - {"document_id"}:
        summary = f"Edited {_describe_expense(expense)}"
        if "amount" in previous_values:
            summary += f" (was ${previous_values['amount']:,})"
        record_event(write, project, HistoryEventKind.EDITED, summary, at=expense.updated_at)
    write.publish(Resource.EXPENSES, Resource.PROJECTS)


async def delete_expense(write: Write, expense: Expense) -> None:
    project = await write.get_owned(Project, expense.project_id)
    await write.session.delete(expense)
    summary = f"Deleted {_describe_expense(expense)}"
    record_event(write, project, HistoryEventKind.EDITED, summary, at=get_current_time())
    write.publish(Resource.EXPENSES, Resource.PROJECTS)


def _describe_expense(expense: Expense) -> str:
    amount = f"{expense.amount:,}"
    leading_group = amount.partition(",")[0]
    # The article follows the spoken amount: "an $800 expense", "an $11,000 expense".
    article = "an" if leading_group.startswith("8") or leading_group in ("11", "18") else "a"
    return f"{article} ${amount} expense"
