"""Loads all of a home's rows, so that streaming needs no database connection."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, TypeVar

from sqlalchemy import Select, SQLColumnExpression, select
from sqlalchemy.ext.asyncio import AsyncSession

from lintel.core.models import Entity
from lintel.documents.models import Document
from lintel.expenses.models import Expense
from lintel.homes.models import Home
from lintel.ideas.models import IdeaConversation
from lintel.projects.models import HistoryEvent, Project
from lintel.reports.findings.service import FINDING_ORDER
from lintel.reports.models import Finding, Report
from lintel.valuation.models import ValueEstimate

EntityT = TypeVar("EntityT", bound=Entity)


@dataclass(frozen=True)
class HomeRecords:
    home: Home
    projects: Sequence[Project]
    expenses: Sequence[Expense]
    history_events: Sequence[HistoryEvent]
    documents: Sequence[Document]
    reports: Sequence[Report]
    findings: Sequence[Finding]
    estimates: Sequence[ValueEstimate]
    conversations: Sequence[IdeaConversation]


async def load_home_records(session: AsyncSession, *, home: Home) -> HomeRecords:
    async def load_rows(
        query: Select[EntityT], *order: SQLColumnExpression[Any]
    ) -> Sequence[EntityT]:
        # After a join, `filter_by` applies to the joined table.
        return (await session.scalars(query.filter_by(home_id=home.id).order_by(*order))).all()

    return HomeRecords(
        home=home,
        projects=await load_rows(select(Project), Project.created_at),
        expenses=await load_rows(select(Expense).join(Project), Expense.date, Expense.created_at),
        history_events=await load_rows(
            select(HistoryEvent).join(Project), HistoryEvent.at, HistoryEvent.sequence_number
        ),
        documents=await load_rows(select(Document), Document.uploaded_at),
        reports=await load_rows(select(Report)),
        findings=await load_rows(select(Finding), *FINDING_ORDER),
        estimates=await load_rows(select(ValueEstimate), ValueEstimate.as_of),
        conversations=await load_rows(select(IdeaConversation), IdeaConversation.created_at),
    )
