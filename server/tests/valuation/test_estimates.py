import asyncio

import pytest

from lintel.ai.provider import AiProviderError
from lintel.ai.schemas import AnalysisProvider, MarketContext
from tests.api_requests import get_error
from tests.valuation.requests import create_estimate, list_estimates, post_estimate, update_home


async def test_estimate_applies_the_formula_to_the_ledger(
    client, factory, home, report, ai_provider
):
    ai_provider.market_factor = 1.25
    project = await factory.create_project(home, status="complete")
    await factory.create_expense(project, amount=30_000)
    await factory.create_finding(report, priority="major", cost_low=6000, cost_high=10_000)

    estimate = await create_estimate(client, home)

    assert (estimate["low"], estimate["mid"], estimate["high"]) == (469_200, 510_000, 550_800)


async def test_estimate_needs_a_purchase_price(client, factory, user):
    home = await factory.create_home(user)

    response = await post_estimate(client, home)

    assert get_error(response) == (422, "purchase_price_required")


async def test_only_completed_projects_of_the_home_count(client, factory, user, home):
    other_home = await factory.create_home(user)
    await factory.create_expense(await factory.create_project(home, status="complete"), amount=1)
    await factory.create_expense(await factory.create_project(home, status="planned"), amount=20)
    await factory.create_expense(await factory.create_project(other_home, status="complete"))

    estimate = await create_estimate(client, home)

    assert estimate["basis"]["investedComplete"] == 1


async def test_only_open_high_priority_findings_count(client, factory, home, report):
    completed_project = await factory.create_project(home, status="complete")
    await factory.create_finding(report, priority="safety", cost_low=100, cost_high=201)
    await factory.create_finding(report, priority="moderate")
    await factory.create_finding(report, priority="major", is_dismissed=True)
    await factory.create_finding(report, priority="major", project_id=completed_project.id)

    estimate = await create_estimate(client, home)

    assert estimate["basis"]["openHighPriorityCostMid"] == 151


@pytest.mark.parametrize(
    ("market_factor", "expected"), [(2.4, (1.8, True)), (1.8, (1.8, False)), (0.5, (0.7, False))]
)
async def test_basis_records_clamping(client, home, ai_provider, market_factor, expected):
    ai_provider.market_factor = market_factor

    basis = (await create_estimate(client, home))["basis"]

    assert (basis["marketFactor"], basis["isMarketFactorCapped"]) == expected


async def test_market_factor_is_one_without_a_purchase_date(client, factory, user):
    home = await factory.create_home(user, purchase_price=400_000)

    basis = (await create_estimate(client, home))["basis"]

    assert (basis["marketFactor"], basis["marketSource"]) == (1, "none")


async def test_provider_receives_no_street_address(client, home, ai_provider):
    contexts = []

    async def get_market_factor(context):
        contexts.append(context)
        return 1

    ai_provider.get_market_factor = get_market_factor

    await create_estimate(client, home)

    assert contexts == [
        MarketContext(state="TX", zip_code="78701", years_since_purchase=7, index_ratio=1.657)
    ]


async def test_estimate_names_the_chat_model_as_its_source(client, home, ai_provider):
    ai_provider.name = AnalysisProvider.CHAT_MODEL

    estimate = await create_estimate(client, home)

    assert estimate["analysisProvider"] == estimate["basis"]["marketSource"] == "chat_model"


async def test_second_estimate_of_a_day_replaces_the_first(client, home, ai_provider):
    await create_estimate(client, home)
    ai_provider.market_factor = 1.5

    await create_estimate(client, home)

    assert [estimate["mid"] for estimate in await list_estimates(client, home)] == [600_000]


async def test_concurrent_requests_store_one_estimate(client, home):
    await asyncio.gather(*(create_estimate(client, home) for _ in range(8)))

    assert len(await list_estimates(client, home)) == 1


async def test_history_is_oldest_first(client, home):
    await create_estimate(client, home, as_of="2026-05-02")
    await create_estimate(client, home, as_of="2026-05-01")

    estimates = await list_estimates(client, home)

    assert [estimate["asOf"] for estimate in estimates] == ["2026-05-01", "2026-05-02"]


async def test_request_needs_no_body(client, home):
    response = await client.post(f"/homes/{home.id}/estimate")

    assert response.status_code == 200


async def test_future_date_is_refused(client, home):
    response = await post_estimate(client, home, as_of="2099-01-01")

    assert get_error(response) == (422, "invalid_request")


async def test_provider_failure_stores_nothing(client, home, ai_provider):
    ai_provider.error = AiProviderError("timeout")

    response = await post_estimate(client, home)

    assert response.json()["code"] == "ai_unavailable"
    assert await list_estimates(client, home) == []


async def test_no_connection_is_held_during_the_provider_call(client, context, home, ai_provider):
    connection_counts = []

    async def get_market_factor(_):
        connection_counts.append(context.database.engine.pool.checkedout())
        return 1

    ai_provider.get_market_factor = get_market_factor

    await create_estimate(client, home)

    assert connection_counts == [0]


async def test_home_edit_during_the_provider_call_is_applied(client, home, ai_provider):
    async def get_market_factor(_):
        await update_home(client, home, {"purchasePrice": 300_000, "purchaseDate": None})
        return 1.5

    ai_provider.get_market_factor = get_market_factor

    estimate = await create_estimate(client, home)

    assert estimate["mid"] == 300_000
