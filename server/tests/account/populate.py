from uuid import uuid4


async def populate_account(client, factory, user):
    """Give `user` a row of each resource, and return their ids by resource name."""
    context = factory.context
    home = await factory.create_home(user, purchase_price=300_000)
    project = await factory.create_project(home)
    report = await factory.create_report(home, state="queued")
    await context.task_queue.enqueue("parse_report", report_id=report.id)
    await context.task_queue.run_tasks(context)

    async def post_json(path, **body):
        response = await client.post(path, json=body, headers={"Idempotency-Key": str(uuid4())})
        return response.raise_for_status().json()

    expense = await post_json("/expenses", projectId=str(project.id), amount=1, date="2026-03-01")
    conversation = await post_json("/ideas", homeId=str(home.id))
    await post_json(f"/ideas/{conversation['id']}/messages", text="Build a deck")
    estimate = await post_json(f"/homes/{home.id}/estimate")
    findings = (await client.get("/findings")).json()
    return {
        "home": str(home.id),
        "project": str(project.id),
        "document": str(report.document_id),
        "report": str(report.id),
        "finding": findings[0]["id"],
        "expense": expense["id"],
        "conversation": conversation["id"],
        "estimate": estimate["id"],
    }
