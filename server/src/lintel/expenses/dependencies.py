from typing import Annotated
from uuid import UUID

from fastapi import Depends

from lintel.auth.dependencies import CurrentUser
from lintel.core.dependencies import Session
from lintel.core.ownership import get_owned
from lintel.expenses.models import Expense
from lintel.expenses.schemas import ExpenseRead
from lintel.sync.dependencies import IdempotentWrite
from lintel.sync.write import Write


async def get_owned_expense(expense_id: UUID, user: CurrentUser, session: Session) -> Expense:
    return await get_owned(session, Expense, expense_id, user_id=user.id)


OwnedExpense = Annotated[Expense, Depends(get_owned_expense)]
ExpenseWrite = Annotated[Write, Depends(IdempotentWrite(Expense, ExpenseRead), scope="function")]
