from http import HTTPStatus

from fastapi import APIRouter

from lintel.auth.dependencies import CurrentUser
from lintel.core.dependencies import Session
from lintel.expenses import service
from lintel.expenses.dependencies import ExpenseWrite, OwnedExpense
from lintel.expenses.models import Expense
from lintel.expenses.schemas import ExpenseCreate, ExpenseRead, ExpenseUpdate
from lintel.homes.dependencies import HomeIdFilter
from lintel.projects.dependencies import ProjectIdFilter

router = APIRouter(prefix="/expenses", tags=["expenses"])


@router.get("")
async def list_expenses(
    user: CurrentUser, session: Session, home_id: HomeIdFilter, project_id: ProjectIdFilter
) -> list[ExpenseRead]:
    return await service.list_expenses(
        session, user_id=user.id, home_id=home_id, project_id=project_id
    )


@router.post("", response_model=ExpenseRead, status_code=HTTPStatus.CREATED)
async def create_expense(write: ExpenseWrite, body: ExpenseCreate) -> Expense:
    return await service.create_expense(write, body)


@router.get("/{expense_id}", response_model=ExpenseRead)
async def get_expense(expense: OwnedExpense) -> Expense:
    return expense


@router.patch("/{expense_id}", response_model=ExpenseRead)
async def update_expense(
    write: ExpenseWrite, expense: OwnedExpense, body: ExpenseUpdate
) -> Expense:
    await service.update_expense(write, expense, body)
    return expense


@router.delete("/{expense_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_expense(write: ExpenseWrite, expense: OwnedExpense) -> None:
    await service.delete_expense(write, expense)
