from collections import Counter

from sqlalchemy import event

from benchmarks.accounts import insert_home
from benchmarks.route_requests import get_route_name, request_each_route
from tests.factories import REPORT_PDF


async def test_statement_count_of_each_route_is_independent_of_account_size(
    context, factory, create_client
):
    statements = []
    event.listen(
        context.database.engine.sync_engine,
        "before_cursor_execute",
        lambda statement, **_: statements.append(statement),
        named=True,
    )

    async def count_statements_by_route(unit_count):
        user = await factory.create_user()
        home_id = await insert_home(context.database, user_id=user.id, unit_count=unit_count)
        client = await create_client(user)
        counts = Counter()

        async def record_count(response):
            counts[get_route_name(response.request)] += len(statements)
            statements.clear()

        client.event_hooks["response"].append(record_count)
        statements.clear()
        await request_each_route(client, home_id=str(home_id), pdf=REPORT_PDF)
        return counts

    assert await count_statements_by_route(3) == await count_statements_by_route(1)
