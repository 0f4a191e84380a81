import pytest

from tests.factories import create_follow, create_user
from tests.messages import chat


@pytest.fixture
async def third_fan(session):
    return await create_user(session, handle="third_fan")


@pytest.fixture
async def third_fan_client(create_client, third_fan):
    return await create_client(third_fan)


@pytest.fixture
async def dm_id(runtime, fan, other_fan):
    return await chat.create_dm(runtime, fan, other_fan)


@pytest.fixture
async def request_id(session, runtime, fan, fan_client, other_fan):
    """A DM with one message from fan, whom other_fan does not follow."""
    await create_follow(session, fan, other_fan)
    conversation_id = (await chat.post_conversation(fan_client, "dm", [other_fan])).json()["id"]
    await chat.store_message(runtime, fan, conversation_id)
    return conversation_id


@pytest.fixture
async def group_id(runtime, fan, other_fan, third_fan):
    """A group whose admin is fan."""
    return await chat.create_group_chat(runtime, fan, [other_fan, third_fan])


@pytest.fixture
async def open_chat_id(session):
    return await chat.create_open_chat(session)
