from enum import StrEnum, auto
from uuid import UUID

from lintel.core.schemas import Schema


class SearchResultKind(StrEnum):
    PROJECT = auto()
    EXPENSE = auto()
    FINDING = auto()
    DOCUMENT = auto()


class SnippetSegment(Schema):
    text: str
    is_match: bool


class SearchResultRead(Schema):
    kind: SearchResultKind
    id: UUID
    home_id: UUID
    project_id: UUID | None
    title: str
    snippet: list[SnippetSegment]
    page: int | None = None
