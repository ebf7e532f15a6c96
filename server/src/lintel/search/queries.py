"""One statement per kind of result.

Each selects the fields of `SearchResultRead`, and as `texts` the candidates for the snippet.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, true, union_all
from sqlalchemy.dialects.postgresql import array

from lintel.documents.models import Document, DocumentPage
from lintel.expenses.models import Expense
from lintel.homes.models import Home
from lintel.projects.models import Project
from lintel.reports.models import Finding

MAX_RESULTS_PER_KIND = 25

TsQuery = ColumnElement[Any]
MatchSelect = Select[*tuple[Any, ...]]


def select_projects(tsquery: TsQuery, user_id: UUID) -> MatchSelect:
    return _select_ranked_ids(Project, tsquery, user_id).add_columns(
        Project.home_id,
        Project.id.label("project_id"),
        Project.title,
        array([Project.notes, Project.category]).label("texts"),
    )


def select_expenses(tsquery: TsQuery, user_id: UUID) -> MatchSelect:
    return (
        select(
            Expense.id,
            Project.home_id,
            Expense.project_id,
            func.coalesce(func.nullif(Expense.vendor, ""), Project.title).label("title"),
            array([Expense.description, Project.title]).label("texts"),
        )
        .join_from(Expense, Project)
        .where(Project.is_owned_by(user_id), _is_match(Expense, tsquery))
        .order_by(Expense.date.desc(), Expense.id)
        .limit(MAX_RESULTS_PER_KIND)
    )


def select_findings(tsquery: TsQuery, user_id: UUID) -> MatchSelect:
    return _select_ranked_ids(Finding, tsquery, user_id).add_columns(
        Finding.home_id,
        Finding.project_id,
        Finding.title,
        Finding.evidence_page.label("page"),
        array([Finding.evidence_quote, Finding.location, Finding.trade]).label("texts"),
    )


def select_documents(tsquery: TsQuery, user_id: UUID) -> MatchSelect:
    """Select each document once, with its first matching page. A matching name ranks first."""
    candidate_ids = union_all(
        _select_ranked_ids(Document, tsquery, user_id), _select_ids_by_page_text(tsquery, user_id)
    )
    page = _select_matching_pages(tsquery).order_by(DocumentPage.number).limit(1).lateral()
    return (
        select(
            Document.id,
            Document.home_id,
            Document.project_id,
            Document.name.label("title"),
            page.c.number.label("page"),
            array([page.c.text]).label("texts"),
        )
        .outerjoin_from(Document, page, true())
        .where(Document.id.in_(candidate_ids))
        .order_by(_is_match(Document, tsquery).desc(), Document.uploaded_at.desc(), Document.id)
        .limit(MAX_RESULTS_PER_KIND)
    )


def _select_ranked_ids(
    model: type[Project | Finding | Document], tsquery: TsQuery, user_id: UUID
) -> Select[UUID]:
    rank = func.ts_rank(model.search_vector, tsquery)
    return (
        select(model.id)
        .where(model.is_owned_by(user_id), _is_match(model, tsquery))
        .order_by(rank.desc(), model.updated_at.desc(), model.id)
        .limit(MAX_RESULTS_PER_KIND)
    )


def _select_ids_by_page_text(tsquery: TsQuery, user_id: UUID) -> Select[UUID]:
    """Select the newest matches of each home, so that a common word ends the index scan early."""
    newest_matches = (
        select(Document.id)
        .where(Document.home_id == Home.id, _select_matching_pages(tsquery).exists())
        .order_by(Document.uploaded_at.desc())
        .limit(MAX_RESULTS_PER_KIND)
        .correlate(Home)
        .lateral()
    )
    return (
        select(newest_matches.c.id)
        .join_from(Home, newest_matches, true())
        .where(Home.is_owned_by(user_id))
    )


def _select_matching_pages(tsquery: TsQuery) -> Select[int, str]:
    return (
        select(DocumentPage.number, DocumentPage.text)
        .where(DocumentPage.document_id == Document.id, _is_match(DocumentPage, tsquery))
        .correlate(Document)
    )


def _is_match(
    model: type[Project | Expense | Finding | Document | DocumentPage], tsquery: TsQuery
) -> ColumnElement[bool]:
    return model.search_vector.bool_op("@@")(tsquery)
