from sqlalchemy import func, select

from lintel.auth.models import OpenIdIdentity
from lintel.auth.password_reset import create_reset_code
from lintel.core.models import Base
from tests.account.populate import populate_account
from tests.auth.requests import sign_up


async def count_rows_by_table(context):
    async with context.database.begin() as session:
        return {
            name: await session.scalar(select(func.count()).select_from(table))
            for name, table in Base.metadata.tables.items()
        }


async def test_deletion_removes_exactly_the_rows_of_user(
    client, user, create_client, factory, context
):
    await populate_account(client, factory, user)
    expected_counts = await count_rows_by_table(context)
    deleted_user = await factory.create_user()
    deleting_client = await create_client(deleted_user)
    await populate_account(deleting_client, factory, deleted_user)
    await factory.insert_row(OpenIdIdentity(issuer="issuer", subject="1", user_id=deleted_user.id))
    async with context.database.begin() as session:
        await create_reset_code(session, email=deleted_user.email, settings=context.settings)

    await deleting_client.delete("/account")

    assert await count_rows_by_table(context) == expected_counts


async def test_deletion_removes_exactly_the_files_of_user(client, home, factory, context):
    await factory.create_document(home)
    other_home = await factory.create_home(await factory.create_user())
    other_document = await factory.create_document(other_home)

    await client.delete("/account")

    file_names = [path.name for path in context.storage.directory.iterdir()]
    assert file_names == [other_document.storage_key]


async def test_deletion_revokes_access_token(client):
    await client.delete("/account")

    assert (await client.get("/homes")).status_code == 401


async def test_email_can_sign_up_again_after_deletion(client, user):
    await client.delete("/account")

    assert (await sign_up(client, user.email)).status_code == 201
