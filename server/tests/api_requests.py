"""Requests that many tests send. Keyword arguments are the body's fields, in camelCase."""

from operator import itemgetter

from tests.factories import REPORT_PDF


async def post_project(client, home, **fields):
    body = {"homeId": str(home.id), "title": "New roof"} | fields
    return await client.post("/projects", json=body)


async def post_expense(client, project, *, headers=None, **fields):
    body = {"projectId": str(project.id), "amount": 100, "date": "2026-03-01"} | fields
    return await client.post("/expenses", json=body, headers=headers)


async def post_document(client, home, *contents, file_name="upload.pdf", headers=None, **fields):
    return await client.post(
        "/documents",
        data={"homeId": str(home.id), "type": "other"} | fields,
        files=[("file", (file_name, content)) for content in contents or [REPORT_PDF]],
        headers=headers,
    )


async def post_report(client, home, document_id, *, headers=None, **fields):
    body = {"homeId": str(home.id), "documentId": str(document_id), "inspectionDate": "2026-06-01"}
    return await client.post("/reports", json=body | fields, headers=headers)


async def import_report(client, home, *contents):
    """Upload a report and return it as JSON, still queued."""
    document = await post_document(client, home, *contents, type="inspection")
    report = await post_report(client, home, document.raise_for_status().json()["id"])
    return report.raise_for_status().json()


async def get_json(client, path):
    return (await client.get(path)).raise_for_status().json()


async def list_values(client, path, field_name):
    return [row[field_name] for row in await get_json(client, path)]


async def list_history(client, *field_names):
    """Return the named fields of each event of the user's only project."""
    [project_id] = await list_values(client, "/projects", "id")
    events = await get_json(client, f"/projects/{project_id}/history")
    return [itemgetter(*field_names)(event) for event in events]


def get_error(response):
    return response.status_code, response.json()["code"]
