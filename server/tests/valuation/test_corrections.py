from lintel.ai.provider import AiProviderError
from tests.valuation.requests import create_estimate, list_estimates, update_home


async def list_mids(client, home):
    return [estimate["mid"] for estimate in await list_estimates(client, home)]


async def test_new_price_corrects_each_estimate_from_its_basis(client, factory, home, ai_provider):
    ai_provider.market_factor = 1.1
    await create_estimate(client, home, as_of="2024-05-01")
    ai_provider.market_factor = 1.5
    await factory.create_expense(await factory.create_project(home, status="complete"), amount=1000)
    await create_estimate(client, home, as_of="2026-05-01")

    await update_home(client, home, {"purchasePrice": 200_000})

    assert await list_mids(client, home) == [220_000, 300_600]


async def test_new_date_corrects_the_factor_without_the_provider(client, home, ai_provider):
    await create_estimate(client, home, as_of="2026-05-01")
    ai_provider.error = AiProviderError("timeout")

    await update_home(client, home, {"purchaseDate": "2025-05-01"})

    assert await list_mids(client, home) == [412_000]


async def test_removed_date_corrects_the_factor_to_one(client, home):
    await create_estimate(client, home)

    await update_home(client, home, {"purchaseDate": None})

    assert await list_mids(client, home) == [400_000]


async def test_new_state_corrects_the_basis(client, home):
    await create_estimate(client, home)

    await update_home(client, home, {"addressText": "Dayton, Ohio"})

    [estimate] = await list_estimates(client, home)
    assert estimate["basis"]["marketState"] == "Ohio"


async def test_unrelated_edit_changes_no_estimate(client, home):
    estimate = await create_estimate(client, home)

    await update_home(client, home, {"nickname": "Cabin", "addressText": "9 Elm St, Waco, TX"})

    assert await list_estimates(client, home) == [estimate]


async def test_history_is_hidden_without_a_price(client, home):
    await create_estimate(client, home)

    await update_home(client, home, {"purchasePrice": None})

    assert await list_estimates(client, home) == []


async def test_history_returns_with_the_price(client, home, ai_provider):
    ai_provider.market_factor = 1.2
    await create_estimate(client, home)
    await update_home(client, home, {"purchasePrice": None})

    await update_home(client, home, {"purchasePrice": 500_000})

    assert await list_mids(client, home) == [600_000]
