import json

import httpx
import pytest

from lintel.ai.chat_model.client import get_retry_delay
from lintel.ai.provider import AiProviderError
from lintel.ai.schemas import MarketContext
from tests.ai.chat_model.model_server import NO_RESPONSE, Response, build_completion

CONTEXT = MarketContext(state="TX", zip_code="78701", years_since_purchase=7, index_ratio=1.569)
VALID_RESPONSE = build_completion({"marketFactor": 1.5})
FAILURES = [
    (Response(status=429, headers={"Retry-After": "0"}), "status=429"),
    (Response(status=503, headers={"Retry-After": "0"}), "status=503"),
    (Response(status=401), "status=401"),
    (Response("<html>Sign in</html>"), "Invalid Completion"),
    (Response('{"choices": []}'), "Invalid Completion"),
    (build_completion(None, refusal="I can't help with that."), "refused"),
    (build_completion("I can't help with that."), "Invalid JSON"),
    (build_completion(None, finish_reason="content_filter"), "Invalid JSON"),
    (build_completion('{"marketFactor": 1.', finish_reason="length"), "truncated"),
    (build_completion("{marketFactor: 1.5}"), "Invalid JSON"),
    (build_completion({"marketFactor": -1}), "greater than 0"),
    (build_completion('{"marketFactor": NaN}'), "finite number"),
]


async def test_request_asks_for_strict_json_output(server, ai_provider):
    server.responses = [VALID_RESPONSE]

    await ai_provider.get_market_factor(CONTEXT)

    [body] = server.request_bodies
    assert (body["model"], body["max_tokens"]) == ("test-model", 1500)
    assert body["response_format"] == {
        "type": "json_schema",
        "json_schema": {
            "name": "output",
            "strict": True,
            "schema": {
                "type": "object",
                "properties": {"marketFactor": {"type": "number"}},
                "required": ["marketFactor"],
                "additionalProperties": False,
            },
        },
    }


async def test_system_prompt_repeats_the_schema(server, ai_provider):
    server.responses = [VALID_RESPONSE]

    await ai_provider.get_market_factor(CONTEXT)

    assert (
        '"marketFactor": {"type": "number"}' in server.request_bodies[0]["messages"][0]["content"]
    )


async def test_model_receives_the_index_ratio(server, ai_provider):
    server.responses = [VALID_RESPONSE]

    await ai_provider.get_market_factor(CONTEXT)

    assert json.loads(server.request_bodies[0]["messages"][1]["content"]) == {
        "state": "TX",
        "zipCode": "78701",
        "yearsSincePurchase": 7,
        "indexRatio": 1.569,
    }


@pytest.mark.parametrize(("api_key", "expected_header"), [("key", "Bearer key"), (None, None)])
async def test_api_key_is_a_bearer_token(server, create_provider, api_key, expected_header):
    server.responses = [VALID_RESPONSE]

    await create_provider(api_key=api_key).get_market_factor(CONTEXT)

    assert server.request_headers[0]["Authorization"] == expected_header


@pytest.mark.parametrize("failure", [failure for failure, _ in FAILURES])
async def test_first_failure_is_retried(server, ai_provider, failure):
    server.responses = [failure, VALID_RESPONSE]

    assert await ai_provider.get_market_factor(CONTEXT) == 1.5


@pytest.mark.parametrize(("failure", "expected_message"), FAILURES)
async def test_second_failure_raises_its_cause(server, ai_provider, failure, expected_message):
    server.responses = [failure, failure, VALID_RESPONSE]

    with pytest.raises(AiProviderError, match=expected_message):
        await ai_provider.get_market_factor(CONTEXT)


async def test_first_timeout_is_retried(server, create_provider):
    server.responses = [NO_RESPONSE, VALID_RESPONSE]

    assert await create_provider(timeout_seconds=1).get_market_factor(CONTEXT) == 1.5


async def test_second_timeout_raises(server, create_provider):
    server.responses = [NO_RESPONSE]

    with pytest.raises(AiProviderError, match="did not answer within"):
        await create_provider(timeout_seconds=0.05).get_market_factor(CONTEXT)


async def test_stopped_server_raises(server, ai_provider):
    server.shutdown()
    server.server_close()

    with pytest.raises(AiProviderError, match="ConnectError"):
        await ai_provider.get_market_factor(CONTEXT)


@pytest.mark.parametrize(
    ("status", "headers", "expected_seconds"),
    [
        (429, {"Retry-After": "7"}, 7),
        (429, {"Retry-After": "3600"}, 30),
        (429, {"Retry-After": "Wed, 21 Oct 2026 07:28:00 GMT"}, 1),
        (503, {}, 1),
        (500, {}, 0),
    ],
)
def test_busy_server_delays_the_retry(status, headers, expected_seconds):
    assert get_retry_delay(httpx.Response(status, headers=headers)) == expected_seconds
