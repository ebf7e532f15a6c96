"""One statement per kind of result.

Each selects the fields of `SearchResultRead`, and as `texts` the candidates for the snippet.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, or_, select
from sqlalchemy.dialects.postgresql import array

from lintel.documents.models import Document, DocumentPage
from lintel.expenses.models import Expense
from lintel.projects.models import Project
from lintel.reports.models import Finding

TsQuery = ColumnElement[Any]
MatchSelect = Select[*tuple[Any, ...]]


def select_projects(tsquery: TsQuery, user_id: UUID) -> MatchSelect:
    return (
        _select_matches(Project, tsquery)
        .add_columns(
            Project.home_id,
            Project.id.label("project_id"),
            Project.title,
            array([Project.notes, Project.category]).label("texts"),
        )
        .where(Project.is_owned_by(user_id))
    )


def select_expenses(tsquery: TsQuery, user_id: UUID) -> MatchSelect:
    return (
        _select_matches(Expense, tsquery)
        .add_columns(
            Project.home_id,
            Expense.project_id,
            func.coalesce(func.nullif(Expense.vendor, ""), Project.title).label("title"),
            array([Expense.description, Project.title]).label("texts"),
        )
        .join_from(Expense, Project)
        .where(Project.is_owned_by(user_id))
    )


def select_findings(tsquery: TsQuery, user_id: UUID) -> MatchSelect:
    return (
        _select_matches(Finding, tsquery)
        .add_columns(
            Finding.home_id,
            Finding.project_id,
            Finding.title,
            Finding.evidence_page.label("page"),
            array([Finding.evidence_quote, Finding.location, Finding.trade]).label("texts"),
        )
        .where(Finding.is_owned_by(user_id))
    )


def select_documents(tsquery: TsQuery, user_id: UUID) -> MatchSelect:
    """Select each document once, with its first matching page. A matching name ranks first."""
    first_matches = (
        select(DocumentPage.document_id, func.min(DocumentPage.number).label("number"))
        .join(Document)
        .where(Document.is_owned_by(user_id), _is_match(DocumentPage.search_vector, tsquery))
        .group_by(DocumentPage.document_id)
        .subquery()
    )
    page_text = select(DocumentPage.text).where(
        DocumentPage.document_id == Document.id, DocumentPage.number == first_matches.c.number
    )
    is_name_match = _is_match(Document.search_vector, tsquery)
    return (
        select(
            Document.id,
            Document.home_id,
            Document.project_id,
            Document.name.label("title"),
            first_matches.c.number.label("page"),
            array([page_text.scalar_subquery()]).label("texts"),
        )
        .outerjoin_from(Document, first_matches)
        .where(Document.is_owned_by(user_id))
        .where(or_(is_name_match, first_matches.c.number.is_not(None)))
        .order_by(is_name_match.desc(), Document.updated_at.desc(), Document.id)
    )


def _select_matches(model: type[Project | Expense | Finding], tsquery: TsQuery) -> MatchSelect:
    rank = func.ts_rank(model.search_vector, tsquery)
    return (
        select(model.id)
        .where(_is_match(model.search_vector, tsquery))
        .order_by(rank.desc(), model.updated_at.desc(), model.id)
    )


def _is_match(search_vector: SQLColumnExpression[str], tsquery: TsQuery) -> ColumnElement[bool]:
    return search_vector.bool_op("@@")(tsquery)
