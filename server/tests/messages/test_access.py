import pytest

from tests.factories import create_block, create_post
from tests.messages import chat


@pytest.mark.parametrize("path", ["", "/messages", "/messages/{message_id}"])
async def test_non_member_cannot_read_a_conversation_or_its_image(
    session, runtime, dm_id, fan, third_fan_client, path
):
    image = await chat.create_image(session, fan)
    message = await chat.store_message(runtime, fan, dm_id, imageKey=image.key)

    url = f"/conversations/{dm_id}{path.format(message_id=message.id)}"

    assert (await third_fan_client.get(url)).status_code == 404


async def test_image_url_without_its_signature_is_refused(
    session, runtime, dm_id, fan, third_fan_client
):
    image = await chat.create_image(session, fan)
    message = await chat.store_message(runtime, fan, dm_id, imageKey=image.key)

    response = await third_fan_client.get(message.image.url.partition("?")[0])

    assert response.status_code == 403


@pytest.mark.parametrize(
    "event_name", ["conversation:join", "conversation:typing", "message:read", "message:send"]
)
async def test_event_of_a_non_member_is_refused(connect_socket, dm_id, third_fan, event_name):
    socket = await connect_socket(third_fan)

    ack = await socket.call(event_name, chat.build_send_payload(dm_id))

    assert ack["error"]["code"] == "not_found"


async def test_guest_cannot_join_a_dm(connect_socket, dm_id):
    ack = await chat.join_room(await connect_socket(), dm_id)

    assert ack["error"]["code"] == "not_found"


async def test_blocker_has_no_message_preview_or_unread_count(
    session, runtime, dm_id, fan, other_fan, other_fan_client
):
    await chat.store_message(runtime, fan, dm_id)
    await chat.store_message(runtime, fan, dm_id)

    await create_block(session, other_fan, fan)

    assert await chat.get_history(other_fan_client, dm_id) == []
    assert await chat.get_inbox(other_fan_client) == []
    assert (await chat.get_counts(other_fan_client))["unreadCount"] == 0


async def test_block_freezes_the_dm_for_both(session, connect_socket, dm_id, fan, other_fan):
    await create_block(session, other_fan, fan)

    acks = [await chat.send_message(await connect_socket(user), dm_id) for user in (fan, other_fan)]

    assert {ack["error"]["code"] for ack in acks} == {"conversation_frozen"}


async def test_group_preview_skips_a_blocked_sender(
    session, runtime, group_id, fan, other_fan, other_fan_client, third_fan
):
    await chat.store_message(runtime, fan, group_id, "Visible")
    await chat.store_message(runtime, third_fan, group_id, "Hidden")

    await create_block(session, other_fan, third_fan)

    [group] = await chat.get_inbox(other_fan_client)
    assert (group["lastMessage"]["text"], group["unreadCount"]) == ("Visible", 1)


@pytest.fixture(params=["group", "open chat"])
def shared_chat_id(request, group_id, open_chat_id):
    return group_id if request.param == "group" else open_chat_id


@pytest.fixture
async def blocker_socket(session, connect_socket, shared_chat_id, other_fan, third_fan):
    """The socket of other_fan, who has blocked third_fan."""
    await create_block(session, other_fan, third_fan)
    socket = await connect_socket(other_fan)
    await chat.join_room(socket, shared_chat_id)
    return socket


async def test_blocker_does_not_receive_the_blocked_sender(
    runtime, blocker_socket, shared_chat_id, fan, third_fan
):
    await chat.store_message(runtime, third_fan, shared_chat_id, "Hidden")
    await chat.store_message(runtime, fan, shared_chat_id, "Visible")

    assert chat.get_texts(await chat.wait_for_messages(blocker_socket)) == ["Visible"]


async def test_blocker_sees_no_quote_of_the_blocked_sender(
    runtime, blocker_socket, shared_chat_id, fan, other_fan_client, third_fan
):
    quoted = await chat.store_message(runtime, third_fan, shared_chat_id, "Hidden")

    await chat.store_message(runtime, fan, shared_chat_id, replyToMessageId=quoted.id)

    [delivered_reply] = await chat.wait_for_messages(blocker_socket)
    assert delivered_reply["replyTo"] is None
    assert await chat.get_history(other_fan_client, shared_chat_id) == [delivered_reply]


async def test_shared_post_is_hidden_only_from_the_blocker_of_its_author(
    session, runtime, connect_socket, group_id, fan, other_fan, third_fan
):
    target = {"targetType": "post", "targetId": (await create_post(session, third_fan)).id}
    await create_block(session, other_fan, third_fan)
    blocker_socket, author_socket = await connect_socket(other_fan), await connect_socket(third_fan)

    await chat.store_message(runtime, fan, group_id, sharedTarget=target)

    assert (await chat.wait_for_messages(blocker_socket))[0]["sharedTarget"] is None
    assert (await chat.wait_for_messages(author_socket))[0]["sharedTarget"] is not None
