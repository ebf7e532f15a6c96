import asyncio

import pytest

from lintel.ai.schemas import IdeaReply


@pytest.fixture
def save_idea(client, conversation_url):
    async def save_idea(approach_index):
        body = {"approachIndex": approach_index}
        return (await client.post(f"{conversation_url}/project", json=body)).json()

    return save_idea


async def test_project_is_an_idea_with_the_chosen_range(send_message, save_idea):
    await send_message("A deck")

    project = await save_idea(approach_index=1)

    assert (project["status"], project["estLow"], project["estHigh"]) == ("ideas", 9000, 14_000)


@pytest.mark.parametrize("body", [None, {}, {"approachIndex": None}])
async def test_project_without_a_chosen_approach_has_the_whole_range(
    client, conversation_url, send_message, body
):
    await send_message("A deck")

    project = (await client.post(f"{conversation_url}/project", json=body)).json()

    assert (project["estLow"], project["estHigh"]) == (5000, 14_000)


async def test_notes_hold_the_scope_and_the_chosen_approach(send_message, save_idea):
    await send_message("A deck")

    project = await save_idea(approach_index=0)

    assert project["notes"] == "A 12 by 16 ft deck.\n\nApproach: Wood\nPro: Cheaper\nCon: Upkeep"


async def test_project_leads_to_the_stored_conversation(client, send_message, save_idea):
    await send_message("A deck")

    project = await save_idea(approach_index=0)

    conversation = (await client.get(f"/ideas/{project['conversationId']}")).json()
    assert conversation["messages"][0]["text"] == "A deck"


async def test_unpriced_idea_is_saved_without_a_range(send_message, save_idea, ai_provider):
    ai_provider.idea_reply = IdeaReply(reply="I have no prices for that.")
    await send_message("A koi pond")

    project = await save_idea(approach_index=None)

    assert (project["title"], project["estLow"], project["estHigh"]) == ("A koi pond", None, None)


async def test_saving_twice_makes_one_project(client, send_message, save_idea):
    await send_message("A deck")

    await asyncio.gather(save_idea(approach_index=0), save_idea(approach_index=0))

    assert len((await client.get("/projects")).json()) == 1


async def test_index_beyond_the_approaches_is_refused(send_message, save_idea):
    await send_message("A deck")

    assert (await save_idea(approach_index=2))["code"] == "invalid_request"


async def test_empty_conversation_is_refused(save_idea):
    assert (await save_idea(approach_index=None))["code"] == "invalid_request"


async def test_deleting_the_project_deletes_its_conversation(client, send_message, save_idea):
    await send_message("A deck")
    project = await save_idea(approach_index=0)

    await client.delete(f"/projects/{project['id']}")

    assert (await client.get("/ideas")).json() == []
