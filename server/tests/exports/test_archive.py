import codecs
import csv
import io
from zipfile import ZipFile

import pytest

from lintel.ideas.models import IdeaConversation
from tests.api_requests import post_project


async def export_home(client, home):
    response = await client.get(f"/homes/{home.id}/export")
    return ZipFile(io.BytesIO(response.raise_for_status().content))


def read_column(archive, file_name, heading):
    text = archive.read(file_name).decode("utf-8-sig")
    return [row[heading] for row in csv.DictReader(io.StringIO(text))]


def list_document_paths(archive):
    return [path for path in archive.namelist() if path.startswith("documents/")]


async def test_empty_home_has_every_table(client, home):
    archive = await export_home(client, home)

    assert archive.namelist() == [
        "home.csv",
        "projects.csv",
        "expenses.csv",
        "findings.csv",
        "history.csv",
        "estimates.csv",
        "documents.csv",
    ]


async def test_download_is_named_after_the_home(client, factory, user):
    home = await factory.create_home(user, nickname='Café "A"\r\n/B')

    response = await client.get(f"/homes/{home.id}/export")

    disposition = response.headers["Content-Disposition"]
    assert disposition == "attachment; filename*=utf-8''Caf%C3%A9%20A%20B.zip"


async def test_content_length_is_that_of_the_stream(client, factory, home):
    await factory.create_document(home, name="Reçu")

    response = await client.get(f"/homes/{home.id}/export")

    assert int(response.headers["Content-Length"]) == len(response.content)


async def test_other_homes_are_left_out(client, factory, user, home):
    other_home = await factory.create_home(user)
    await factory.create_expense(await factory.create_project(other_home))
    await factory.create_document(other_home)

    archive = await export_home(client, home)

    assert read_column(archive, "expenses.csv", "Amount") == []
    assert list_document_paths(archive) == []


async def test_project_has_its_actual_spend(client, factory, home, project):
    await factory.create_expense(project, amount=1200)
    await factory.create_expense(project, amount=350)

    assert read_column(await export_home(client, home), "projects.csv", "Actual spend") == ["1550"]


async def test_expense_names_the_file_of_its_receipt(client, factory, home, project):
    receipt = await factory.create_document(home, type="receipt", name="Shingles")
    await factory.create_expense(project, document_id=receipt.id)

    archive = await export_home(client, home)

    assert read_column(archive, "expenses.csv", "Receipt") == ["documents/receipt/Shingles.pdf"]


async def test_dismissed_finding_is_marked(client, factory, home, report):
    await factory.create_finding(report, is_dismissed=True)

    assert read_column(await export_home(client, home), "findings.csv", "Dismissed") == ["Yes"]


async def test_history_times_are_in_a_format_that_excel_reads(client, home):
    await post_project(client, home, updatedAt="2026-03-01T09:30:00-06:00")

    archive = await export_home(client, home)

    assert read_column(archive, "history.csv", "Time (UTC)") == ["2026-03-01 15:30:00"]


async def test_estimate_has_its_basis(client, factory, user):
    home = await factory.create_home(user, purchase_price=400_000)
    await client.post(f"/homes/{home.id}/estimate", json={})

    archive = await export_home(client, home)

    assert read_column(archive, "estimates.csv", "Purchase price") == ["400000"]


async def test_csv_starts_with_a_byte_order_mark(client, home):
    assert (await export_home(client, home)).read("projects.csv").startswith(codecs.BOM_UTF8)


async def test_accents_quotes_commas_and_line_breaks_survive(client, factory, home):
    await factory.create_project(home, notes='Café, 36" door\nsecond line')

    archive = await export_home(client, home)

    assert read_column(archive, "projects.csv", "Notes") == ['Café, 36" door\nsecond line']


@pytest.mark.parametrize(
    ("title", "expected_cell"),
    [("=1+1", "'=1+1"), ("+A1", "'+A1"), ("-A1", "'-A1"), ("@SUM(A1)", "'@SUM(A1)")],
)
async def test_formula_stays_text(client, factory, home, title, expected_cell):
    await factory.create_project(home, title=title)

    assert read_column(await export_home(client, home), "projects.csv", "Title") == [expected_cell]


async def test_conversation_is_a_transcript(client, factory, home):
    message = {"role": "user", "text": "A small deck", "at": "2026-03-01T12:00:00Z"}
    await factory.insert_row(
        IdeaConversation(
            home_id=home.id, title="Deck", messages=[message], analysis_provider="rule_based"
        )
    )

    archive = await export_home(client, home)

    assert archive.read("ideas/Deck.txt") == b"You, March 1, 2026:\nA small deck\n"


async def test_document_keeps_its_bytes(client, factory, home):
    await factory.create_document(home, type="permit", name="Deck.pdf", content=b"permit bytes")

    assert (await export_home(client, home)).read("documents/permit/Deck.pdf") == b"permit bytes"


async def test_extension_follows_the_content(client, factory, home):
    await factory.create_document(home, name="Porch.jpg", mime_type="image/heic")

    assert list_document_paths(await export_home(client, home)) == ["documents/other/Porch.heic"]


async def test_names_that_differ_only_in_case_are_made_unique(client, factory, home):
    await factory.create_document(home, name="Quote")
    await factory.create_document(home, name="quote.PDF")

    paths = list_document_paths(await export_home(client, home))

    assert paths == ["documents/other/Quote.pdf", "documents/other/quote (2).pdf"]


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("../../notes", "notes.pdf"),
        ("C:\\Users\\notes", "C Users notes.pdf"),
        ("..", "Untitled.pdf"),
        ("CON", "CON_.pdf"),
    ],
)
async def test_document_name_cannot_leave_its_directory(client, factory, home, name, expected_name):
    await factory.create_document(home, name=name)

    paths = list_document_paths(await export_home(client, home))

    assert paths == [f"documents/other/{expected_name}"]


async def test_missing_file_does_not_block_the_others(client, factory, home, context):
    missing = await factory.create_document(home, name="Missing")
    await factory.create_document(home, name="Present")
    await context.storage.delete_files([missing.storage_key])

    assert list_document_paths(await export_home(client, home)) == ["documents/other/Present.pdf"]
