"""Replays one home's history in date order, so that each estimate sees the ledger of its day."""

from collections.abc import Callable, Iterator, Mapping
from datetime import date, timedelta
from functools import partial

import httpx
from rapidfuzz import fuzz
from tenacity import retry, retry_if_not_result, stop_after_delay, wait_fixed

from dev.samples.paperwork import render_document, render_receipt_photo
from dev.samples.photos import render_picture
from dev.samples.report import render_report
from dev.samples.report_content import FINDINGS_BY_TITLE, REPORT
from dev.seed.household import Document, DocumentOwner, Expense, Home, Photo, Project
from lintel.core.clock import get_current_time

ESTIMATE_INTERVAL = timedelta(days=91)
PHOTO_WIDTH = 1200
IMPORT_TIMEOUT_SECONDS = 90

Event = tuple[date, Callable[[], object]]


class HomeSeeder:
    def __init__(self, client: httpx.Client, home: Home) -> None:
        self._client = client
        self._home = home

    def seed_home(self) -> None:
        home = self._home
        body = {"id": home.id, "purchaseDate": str(home.purchased_on), **home.body}
        self._client.post("/homes", json=body)
        if home.has_report:
            self._import_report()
        for _, send_event in sorted(self._list_events(), key=lambda event: event[0]):
            send_event()
        if home.idea_messages:
            self._save_idea()

    def _list_events(self) -> Iterator[Event]:
        yield from self._list_document_events(self._home, project_id=None)
        for project in self._home.projects:
            yield project.created_on, partial(self._create_project, project)
            yield from self._list_document_events(project, project_id=project.id)
            for expense in project.expenses:
                yield expense.paid_on, partial(self._add_expense, expense, project.id)
            for status, changed_on in project.status_dates.items():
                yield changed_on, partial(self._change_status, project.id, status, changed_on)
        as_of = get_current_time().date()
        while as_of > self._home.purchased_on + ESTIMATE_INTERVAL:
            yield as_of, partial(self._create_estimate, as_of)
            as_of -= ESTIMATE_INTERVAL

    def _list_document_events(
        self, owner: DocumentOwner, project_id: str | None
    ) -> Iterator[Event]:
        for photo in owner.photos:
            yield photo.added_on, partial(self._add_photo, photo, project_id)
        for document in owner.documents:
            yield document.added_on, partial(self._add_document, document, project_id)

    def _import_report(self) -> None:
        fields = {"type": "inspection", "name": REPORT.title}
        body = {
            "homeId": self._home.id,
            "documentId": self._upload_file(render_report(), fields, REPORT.inspection_date),
            "inspectionDate": str(REPORT.inspection_date),
        }
        self._wait_until_ready(self._client.post("/reports", json=body).json()["id"])

    @retry(
        retry=retry_if_not_result(bool),
        stop=stop_after_delay(IMPORT_TIMEOUT_SECONDS),
        wait=wait_fixed(0.1),
    )
    def _wait_until_ready(self, report_id: str) -> bool:
        state: str = self._client.get(f"/reports/{report_id}").json()["state"]
        if state == "failed":
            raise RuntimeError(f"Import of the sample report failed: report_id={report_id}")
        return state == "ready"

    def _create_project(self, project: Project) -> None:
        if project.finding_title:
            path = f"/findings/{self._find_finding_id(project.finding_title)}/project"
            self._send_edit("POST", path, {"id": project.id}, project.created_on)
        else:
            body = {"id": project.id, "homeId": self._home.id, **project.body}
            self._send_edit("POST", "/projects", body, project.created_on)

    def _find_finding_id(self, title: str) -> str:
        findings = self._client.get("/findings", params={"homeId": self._home.id}).json()
        # Compared by quote, because a chat model writes titles of its own.
        text = FINDINGS_BY_TITLE[title].text
        finding = max(findings, key=lambda item: fuzz.ratio(text, item["evidenceQuote"]))
        return str(finding["id"])

    def _change_status(self, project_id: str, status: str, changed_on: date) -> None:
        body = {"status": status, "completedAt": str(changed_on) if status == "complete" else None}
        self._send_edit("PATCH", f"/projects/{project_id}", body, changed_on)

    def _add_expense(self, expense: Expense, project_id: str) -> None:
        body = {
            "projectId": project_id,
            "amount": sum(expense.items.values()),
            "date": str(expense.paid_on),
            "vendor": expense.vendor,
            "description": ", ".join(expense.items).capitalize(),
            "documentId": self._add_receipt(expense, project_id) if expense.has_receipt else None,
        }
        self._send_edit("POST", "/expenses", body, expense.paid_on)

    def _add_receipt(self, expense: Expense, project_id: str) -> str:
        content = render_receipt_photo(
            vendor=expense.vendor, paid_on=expense.paid_on, items=expense.items
        )
        fields = {"type": "receipt", "name": f"{expense.vendor} receipt", "projectId": project_id}
        return self._upload_file(content, fields, expense.paid_on)

    def _add_photo(self, photo: Photo, project_id: str | None) -> None:
        fields = {"type": "photo", "name": photo.name, "projectId": project_id}
        self._upload_file(render_picture(photo.picture, width=PHOTO_WIDTH), fields, photo.added_on)

    def _add_document(self, document: Document, project_id: str | None) -> None:
        content = render_document(
            document_type=document.type,
            title=document.name,
            issuer=document.issuer,
            issued_on=document.added_on,
            details=document.details,
        )
        fields = {"type": document.type, "name": document.name, "projectId": project_id}
        self._upload_file(content, fields, document.added_on)

    def _create_estimate(self, as_of: date) -> None:
        self._client.post(f"/homes/{self._home.id}/estimate", json={"asOf": str(as_of)})

    def _save_idea(self) -> None:
        conversation = self._client.post("/ideas", json={"homeId": self._home.id}).json()
        path = f"/ideas/{conversation['id']}"
        for text in self._home.idea_messages:
            answer = self._client.post(f"{path}/messages", json={"text": text}).json()
        body = {"approachIndex": 0 if answer["proposal"] else None}
        self._client.post(f"{path}/project", json=body)

    def _upload_file(self, content: bytes, fields: Mapping[str, str | None], added_on: date) -> str:
        data = {"homeId": self._home.id, "updatedAt": format_timestamp(added_on)}
        data |= {name: value for name, value in fields.items() if value}
        return str(self._client.post("/documents", data=data, files={"file": content}).json()["id"])

    def _send_edit(
        self, method: str, path: str, body: Mapping[str, object], edited_on: date
    ) -> None:
        self._client.request(method, path, json={**body, "updatedAt": format_timestamp(edited_on)})


def format_timestamp(day: date) -> str:
    """Return an instant that falls on `day` in every US time zone."""
    return f"{day}T18:00:00Z"
