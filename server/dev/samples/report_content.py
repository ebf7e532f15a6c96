"""The schema of report.toml."""

from datetime import date
from pathlib import Path

from pydantic import BaseModel

from lintel.ai.catalog.language import read_toml


class Rating(BaseModel):
    color: str
    meaning: str
    is_summarized: bool = False


class Finding(BaseModel):
    title: str
    rating: str
    location: str
    text: str
    picture: str | None = None


class Section(BaseModel):
    name: str
    details: dict[str, str]
    limitation: str
    findings: list[Finding]


class ReportContent(BaseModel):
    title: str
    company: str
    address: str
    inspection_date: date
    introduction: list[str]
    property: dict[str, str]
    ratings: dict[str, Rating]
    sections: list[Section]
    scope: dict[str, str]


REPORT = ReportContent.model_validate(read_toml(Path(__file__).with_name("report.toml")))
FINDINGS_BY_TITLE = {
    finding.title: finding for section in REPORT.sections for finding in section.findings
}
