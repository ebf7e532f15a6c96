import asyncio

import pytest

from lintel.ai.provider import AiProviderError
from lintel.ai.schemas import ChatMessage, IdeaReply
from lintel.ideas import messages
from tests.api_requests import get_error
from tests.fakes import DECK_REPLY

QUESTION = IdeaReply(reply="How big?", suggested_replies=["Small", "Large"])


async def list_messages(client, conversation_url):
    conversation = (await client.get(conversation_url)).json()
    return [(message["role"], message["text"]) for message in conversation["messages"]]


async def test_message_gets_the_reply(send_message, ai_provider):
    ai_provider.idea_reply = QUESTION

    response = await send_message("A deck")

    assert response.json() == {
        "reply": "How big?",
        "proposal": None,
        "suggestedReplies": ["Small", "Large"],
    }


async def test_message_and_reply_are_stored(client, conversation_url, send_message, ai_provider):
    ai_provider.idea_reply = QUESTION

    await send_message("A deck")

    assert await list_messages(client, conversation_url) == [
        ("user", "A deck"),
        ("assistant", "How big?"),
    ]


async def test_unsaved_conversation_is_listed_with_its_proposal(client, send_message):
    await send_message("A deck")

    [conversation] = (await client.get("/ideas")).json()

    assert (conversation["title"], conversation["proposal"]["costHigh"]) == ("Build a deck", 14_000)


async def test_new_question_clears_the_proposal(
    client, conversation_url, send_message, ai_provider
):
    await send_message("A deck")
    ai_provider.idea_reply = QUESTION

    await send_message("A shed instead")

    assert (await client.get(conversation_url)).json()["proposal"] is None


async def test_provider_receives_the_history_with_the_proposal(send_message, ai_provider):
    histories = []

    async def explore_idea(history):
        histories.append(history)
        return DECK_REPLY

    ai_provider.explore_idea = explore_idea
    await send_message("A deck")

    await send_message("Smaller")

    assert histories[-1] == [
        ChatMessage(role="user", text="A deck"),
        ChatMessage(role="assistant", text=DECK_REPLY.reply, proposal=DECK_REPLY.proposal),
        ChatMessage(role="user", text="Smaller"),
    ]


async def test_provider_failure_stores_nothing(client, conversation_url, send_message, ai_provider):
    ai_provider.error = AiProviderError("timeout")

    response = await send_message("A deck")

    assert get_error(response) == (502, "ai_unavailable")
    assert await list_messages(client, conversation_url) == []


async def test_failed_message_can_be_retried_with_its_key(send_message, ai_provider):
    ai_provider.error = AiProviderError("timeout")
    await send_message("A deck", idempotency_key="key")
    ai_provider.error = None

    response = await send_message("A deck", idempotency_key="key")

    assert response.json()["reply"] == "Here are two ways to build it."


async def test_repeated_key_gets_the_stored_reply(send_message, ai_provider):
    await send_message("A deck", idempotency_key="key")
    ai_provider.idea_reply = QUESTION

    response = await send_message("A deck", idempotency_key="key")

    assert response.json()["reply"] == "Here are two ways to build it."


@pytest.mark.parametrize(("second_key", "expected_statuses"), [("a", {200}), ("b", {200, 409})])
async def test_concurrent_messages_store_one_exchange(
    client, conversation_url, send_message, ai_provider, second_key, expected_statuses
):
    barrier = asyncio.Barrier(2)

    async def explore_idea(_):
        await barrier.wait()
        return QUESTION

    ai_provider.explore_idea = explore_idea

    responses = await asyncio.gather(send_message("Deck", "a"), send_message("Deck", second_key))

    assert {response.status_code for response in responses} == expected_statuses
    assert len(await list_messages(client, conversation_url)) == 2


async def test_no_connection_is_held_during_the_provider_call(context, send_message, ai_provider):
    connection_counts = []

    async def explore_idea(_):
        connection_counts.append(context.database.engine.pool.checkedout())
        return QUESTION

    ai_provider.explore_idea = explore_idea

    await send_message("A deck")

    assert connection_counts == [0]


@pytest.mark.parametrize("text", [" ", "a" * 2001, "a\x00"], ids=["blank", "too long", "NUL"])
async def test_invalid_text_is_refused(send_message, text):
    assert (await send_message(text)).status_code == 422


async def test_full_conversation_refuses_a_message(send_message, monkeypatch):
    monkeypatch.setattr(messages, "MAX_MESSAGE_COUNT", 2)
    await send_message("A deck")

    response = await send_message("Smaller")

    assert response.json()["code"] == "request_too_large"


async def test_deleted_conversation_is_not_listed(client, conversation_url):
    await client.delete(conversation_url)

    assert (await client.get("/ideas")).json() == []
