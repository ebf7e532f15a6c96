import json

import pytest

from lintel.ai.provider import AiProviderError
from lintel.ai.schemas import ChatMessage
from tests.ai.chat_model.model_server import build_completion
from tests.fakes import DECK_REPLY

DECK_RESPONSE = build_completion(DECK_REPLY.model_dump(by_alias=True))
FIRST_MESSAGE = ChatMessage(role="user", text="A deck")


async def test_reply_and_proposal_are_returned(server, ai_provider):
    server.responses = [DECK_RESPONSE]

    assert await ai_provider.explore_idea([FIRST_MESSAGE]) == DECK_REPLY


async def test_proposal_with_one_approach_is_invalid(server, ai_provider):
    output = DECK_REPLY.model_dump(by_alias=True)
    output["proposal"]["approaches"].pop()
    server.responses = [build_completion(output)]

    with pytest.raises(AiProviderError, match="at least 2 items"):
        await ai_provider.explore_idea([FIRST_MESSAGE])


async def test_model_receives_its_earlier_proposal(server, ai_provider):
    server.responses = [DECK_RESPONSE]
    answer = ChatMessage(role="assistant", text="Two options:", proposal=DECK_REPLY.proposal)

    await ai_provider.explore_idea([FIRST_MESSAGE, answer, ChatMessage(role="user", text="Less")])

    earlier_output = json.loads(server.request_bodies[0]["messages"][2]["content"])
    assert earlier_output["proposal"]["costHigh"] == 14_000


async def test_long_history_keeps_its_first_and_latest_messages(server, ai_provider):
    server.responses = [DECK_RESPONSE]
    answer = ChatMessage(role="assistant", text="Noted.")
    messages = [FIRST_MESSAGE]
    for digit in "1234":
        messages += [answer, ChatMessage(role="user", text=digit * 2000)]

    await ai_provider.explore_idea(messages)

    sent_messages = server.request_bodies[0]["messages"]
    user_texts = [message["content"] for message in sent_messages if message["role"] == "user"]
    assert user_texts == ["A deck", "3" * 2000, "4" * 2000]
