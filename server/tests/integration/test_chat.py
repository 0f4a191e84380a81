"""Chat across two API processes that share Redis."""

import asyncio

import pytest

from tests.messages import chat


@pytest.fixture
def first_api(start_api):
    return start_api()


@pytest.fixture
def second_api(start_api):
    return start_api()


async def test_dm_reaches_the_other_process(
    runtime, first_api, second_api, open_socket, fan, other_fan
):
    dm_id = await chat.create_dm(runtime, fan, other_fan)
    recipient_socket = await open_socket(second_api.url, other_fan)

    ack = await chat.send_message(await open_socket(first_api.url, fan), dm_id)

    assert await chat.wait_for_messages(recipient_socket) == [ack["message"]]


async def test_open_chat_reaches_a_guest_on_the_other_process(
    session, first_api, second_api, open_socket, fan
):
    open_chat_id = await chat.create_open_chat(session)
    guest_socket = await open_socket(second_api.url)
    await chat.join_room(guest_socket, open_chat_id)

    ack = await chat.send_message(await open_socket(first_api.url, fan), open_chat_id)

    assert await chat.wait_for_messages(guest_socket) == [ack["message"]]


async def test_removal_from_a_group_holds_on_the_other_process(
    runtime, first_api, second_api, open_socket, create_api_client, fan, other_fan, editor
):
    group_id = await chat.create_group_chat(runtime, fan, [other_fan])
    dm_id = await chat.create_dm(runtime, editor, other_fan)
    removed_socket = await open_socket(second_api.url, other_fan)
    await chat.join_room(removed_socket, group_id)
    admin_client = await create_api_client(first_api, fan)

    await admin_client.delete(f"/conversations/{group_id}/members/{other_fan.id}")
    await chat.send_message(await open_socket(first_api.url, fan), group_id, "In the group")
    await chat.send_message(await open_socket(first_api.url, editor), dm_id, "In the DM")

    assert chat.get_texts(await chat.wait_for_messages(removed_socket)) == ["In the DM"]
    assert (await chat.send_message(removed_socket, group_id))["error"]["code"] == "not_found"


async def test_rate_limit_is_shared_by_the_processes(
    session, first_api, second_api, open_socket, fan
):
    open_chat_id = await chat.create_open_chat(session)
    sockets = [await open_socket(api.url, fan) for api in (first_api, second_api)]

    acks = await asyncio.gather(*(chat.send_message(socket, open_chat_id) for socket in sockets))

    assert [ack["error"]["code"] for ack in acks if "error" in ack] == ["rate_limited"]
