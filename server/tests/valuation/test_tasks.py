from lintel.ai.provider import AiProviderError
from lintel.core.clock import get_current_time
from lintel.valuation.tasks import add_monthly_estimates
from tests.valuation.requests import create_estimate, list_estimates


async def test_home_without_an_estimate_this_month_gets_one(client, context, home):
    await create_estimate(client, home, as_of="2025-05-01")

    await add_monthly_estimates(context)

    assert len(await list_estimates(client, home)) == 2


async def test_home_with_an_estimate_this_month_gets_no_other(client, context, home):
    month_start = get_current_time().date().replace(day=1)
    estimate = await create_estimate(client, home, as_of=month_start.isoformat())

    await add_monthly_estimates(context)

    assert await list_estimates(client, home) == [estimate]


async def test_failure_for_one_home_does_not_stop_the_rest(client, context, factory, user, home):
    home_without_date = await factory.create_home(user, purchase_price=100_000)
    context.ai_provider.error = AiProviderError("timeout")

    await add_monthly_estimates(context)

    assert len(await list_estimates(client, home)) == 0
    assert len(await list_estimates(client, home_without_date)) == 1
