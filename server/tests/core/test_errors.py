import pytest

from tests.api_requests import get_error

JSON_HEADERS = {"Content-Type": "application/json"}
BODY_LIMIT_ERROR = {
    "code": "request_too_large",
    "detail": "Request body is over the limit of 1048576 bytes",
}


async def test_unknown_route_is_not_found(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


async def test_validation_error_names_its_field(client):
    response = await client.post("/homes", json={})

    assert response.json() == {"code": "invalid_request", "detail": "body.nickname: Field required"}


@pytest.mark.parametrize("content", [b'{"nickname": ', b'{"nickname": "\\ud800"}', b"[]"])
async def test_malformed_body_is_invalid_request(client, content):
    response = await client.post("/homes", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


async def test_json_body_over_one_megabyte_names_limit(client):
    response = await client.post("/homes", json={"nickname": "x" * 1024 * 1024})

    assert (response.status_code, response.json()) == (413, BODY_LIMIT_ERROR)


async def test_endless_chunked_body_stops_at_limit(client):
    async def stream_body():
        while True:
            yield b" " * 65536

    response = await client.post("/homes", content=stream_body(), headers=JSON_HEADERS)

    assert (response.status_code, response.json()) == (413, BODY_LIMIT_ERROR)
