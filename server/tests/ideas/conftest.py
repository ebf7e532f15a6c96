import pytest


@pytest.fixture
async def conversation_url(client, home):
    response = await client.post("/ideas", json={"homeId": str(home.id)})
    return f"/ideas/{response.json()['id']}"


@pytest.fixture
def send_message(client, conversation_url):
    async def send_message(text, idempotency_key=None):
        headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
        return await client.post(
            f"{conversation_url}/messages", json={"text": text}, headers=headers
        )

    return send_message
