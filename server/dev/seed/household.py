"""The schema of the files in homes/. Each `body` is sent to the API as it is written."""

from datetime import date
from pathlib import Path
from typing import Annotated
from uuid import uuid4

from pydantic import BaseModel, Field

from lintel.ai.catalog.language import read_toml

GeneratedId = Annotated[str, Field(default_factory=lambda: str(uuid4()))]


class Expense(BaseModel):
    paid_on: date
    vendor: str
    items: dict[str, int]
    has_receipt: bool = False


class Photo(BaseModel):
    added_on: date
    name: str
    picture: str


class Document(BaseModel):
    added_on: date
    name: str
    type: str
    issuer: str
    details: dict[str, str]


class DocumentOwner(BaseModel):
    id: GeneratedId
    body: dict[str, str | int] = {}
    photos: list[Photo] = []
    documents: list[Document] = []


class Project(DocumentOwner):
    created_on: date
    finding_title: str | None = None
    """The title of the sample report's finding that this project tracks."""
    status_dates: dict[str, date] = {}
    expenses: list[Expense] = []


class Home(DocumentOwner):
    purchased_on: date
    has_report: bool = False
    idea_messages: list[str] = []
    """The owner's side of a conversation that is saved as a project."""
    projects: list[Project]


def load_homes() -> list[Home]:
    paths = sorted(Path(__file__).with_name("homes").glob("*.toml"))
    return [Home.model_validate(read_toml(path)) for path in paths]
