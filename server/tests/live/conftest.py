import pytest
from tenacity import retry, stop_after_delay, wait_fixed


@pytest.fixture
def assert_unsubscribed(context):
    @retry(stop=stop_after_delay(5), wait=wait_fixed(0.01), reraise=True)
    async def assert_unsubscribed(channel):
        assert await context.redis.pubsub_numsub(channel) == [(channel, 0)]

    return assert_unsubscribed
