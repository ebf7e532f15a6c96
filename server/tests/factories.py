"""Inserts rows directly, for the state that a test starts from."""

import hashlib
import io
from datetime import date
from uuid import uuid4

from PIL import Image
from reportlab.pdfgen.canvas import Canvas

from lintel.auth.models import User
from lintel.auth.sessions import start_session
from lintel.documents.models import Document
from lintel.expenses.models import Expense
from lintel.homes.models import Home
from lintel.projects.models import Project
from lintel.reports.models import Finding, Report
from tests.fakes import FAUCET_DRAFT, WIRING_DRAFT


def build_pdf(*page_texts):
    buffer = io.BytesIO()
    canvas = Canvas(buffer, invariant=True)
    for text in page_texts:
        text_object = canvas.beginText(72, 500)
        text_object.textLines(text)
        canvas.drawText(text_object)
        canvas.showPage()
    canvas.save()
    return buffer.getvalue()


# Contains the quotes of the findings that FakeAiProvider returns.
REPORT_PDF = build_pdf(FAUCET_DRAFT.evidence_quote, WIRING_DRAFT.evidence_quote)


def build_image(image_format="PNG", size=(40, 20), **save_options):
    buffer = io.BytesIO()
    Image.new("RGB", size, "white").save(buffer, image_format, **save_options)
    return buffer.getvalue()


def list_stored_keys(context):
    return [path.name for path in context.storage.directory.iterdir()]


class Factory:
    """Each method commits one row. Keyword arguments override its column values."""

    def __init__(self, context):
        self.context = context

    async def insert_row(self, row):
        async with self.context.database.begin() as session:
            session.add(row)
            await session.flush()
            await session.refresh(row)
        return row

    async def create_user(self, **values):
        return await self.insert_row(User(**{"email": f"{uuid4().hex}@example.com"} | values))

    async def create_access_token(self, user):
        async with self.context.database.begin() as session:
            tokens = await start_session(session, user=user, settings=self.context.settings)
        return tokens.access_token

    async def create_home(self, user, **values):
        return await self.insert_row(Home(user_id=user.id, **{"nickname": "Main house"} | values))

    async def create_project(self, home, **values):
        defaults = {"title": "New roof", "status": "planned", "priority": "moderate", "notes": ""}
        return await self.insert_row(Project(home_id=home.id, **defaults | values))

    async def create_expense(self, project, **values):
        defaults = {"amount": 100, "date": date(2026, 3, 1)}
        return await self.insert_row(Expense(project_id=project.id, **defaults | values))

    async def create_document(self, home, *, content=REPORT_PDF, **values):
        storage_key = self.context.storage.create_key()
        self.context.storage.get_path(storage_key).write_bytes(content)
        defaults = {
            "type": "other",
            "name": "document.pdf",
            "mime_type": "application/pdf",
            "size_bytes": len(content),
            "page_count": 2,
            "storage_key": storage_key,
            "content_hash": hashlib.sha256(content).hexdigest(),
        }
        return await self.insert_row(Document(home_id=home.id, **defaults | values))

    async def create_report(self, home, *, document=None, **values):
        document = document or await self.create_document(home, type="inspection")
        defaults = {
            "document_id": document.id,
            "inspection_date": date(2026, 6, 1),
            "state": "ready",
            "analysis_provider": "rule_based",
            "page_count": document.page_count,
        }
        return await self.insert_row(Report(home_id=home.id, **defaults | values))

    async def create_finding(self, report, **values):
        defaults = {"home_id": report.home_id, **FAUCET_DRAFT.model_dump()}
        return await self.insert_row(Finding(report_id=report.id, **defaults | values))
