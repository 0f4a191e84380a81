from tests.factories import create_block
from tests.messages import chat


async def mark_read(socket, conversation_id, sequence_number):
    payload = {"conversationId": conversation_id, "sequenceNumber": sequence_number}
    await socket.call("message:read", payload)


async def test_reading_lowers_the_unread_count(
    runtime, connect_socket, dm_id, fan, other_fan, other_fan_client
):
    for _ in range(3):
        await chat.store_message(runtime, fan, dm_id)

    await mark_read(await connect_socket(other_fan), dm_id, 2)

    assert (await chat.get_counts(other_fan_client))["unreadCount"] == 1


async def test_read_state_does_not_move_backward(
    runtime, connect_socket, dm_id, fan, other_fan, other_fan_client
):
    await chat.store_message(runtime, fan, dm_id)
    socket = await connect_socket(other_fan)
    await mark_read(socket, dm_id, 1)

    await mark_read(socket, dm_id, 0)

    assert (await chat.get_counts(other_fan_client))["unreadCount"] == 0


async def test_future_messages_cannot_be_marked_read(
    runtime, connect_socket, dm_id, fan, other_fan, other_fan_client
):
    await mark_read(await connect_socket(other_fan), dm_id, 50)

    await chat.store_message(runtime, fan, dm_id)

    assert (await chat.get_counts(other_fan_client))["unreadCount"] == 1


async def test_sender_in_the_room_receives_the_read_state(
    runtime, connect_socket, dm_id, fan, other_fan
):
    await chat.store_message(runtime, fan, dm_id)
    sender_socket = await connect_socket(fan)
    await chat.join_room(sender_socket, dm_id)

    await mark_read(await connect_socket(other_fan), dm_id, 1)

    assert await sender_socket.wait_for_payloads("message:read") == [
        {"conversationId": dm_id, "userId": str(other_fan.id), "lastReadSequenceNumber": 1}
    ]


async def test_reading_a_request_is_not_revealed(connect_socket, request_id, fan_client, other_fan):
    await mark_read(await connect_socket(other_fan), request_id, 1)

    members = (await chat.get_detail(fan_client, request_id))["members"]

    assert [member["lastReadSequenceNumber"] for member in members] == [0, 0]


async def test_typing_reaches_members_who_have_not_blocked_the_typist(
    session, connect_socket, group_id, fan, other_fan, third_fan
):
    await create_block(session, fan, third_fan)
    socket = await connect_socket(fan)
    await chat.join_room(socket, group_id)

    for typist in (third_fan, other_fan):
        typist_socket = await connect_socket(typist)
        await typist_socket.call("conversation:typing", {"conversationId": group_id})

    [event] = await socket.wait_for_payloads("conversation:typing")
    assert event["userId"] == str(other_fan.id)
