import asyncio

import pytest
from sqlmodel import update

from fanchant.models.media import Media, MediaPurpose, MediaStatus
from fanchant.models.messages import Message
from fanchant.models.users import User
from tests.factories import count_rows, create_content_item
from tests.messages import chat


async def test_recipient_receives_the_acknowledged_message(connect_socket, dm_id, fan, other_fan):
    recipient_socket = await connect_socket(other_fan)

    ack = await chat.send_message(await connect_socket(fan), dm_id)

    assert await recipient_socket.wait_for_payloads("message:new") == [ack["message"]]


async def test_history_holds_the_acknowledged_message(connect_socket, dm_id, fan, fan_client):
    ack = await chat.send_message(await connect_socket(fan), dm_id)

    assert await chat.get_history(fan_client, dm_id) == [ack["message"]]


async def test_second_message_within_a_second_gets_an_ack_error(connect_socket, dm_id, fan):
    sockets = [await connect_socket(fan), await connect_socket(fan)]

    acks = await asyncio.gather(*(chat.send_message(socket, dm_id) for socket in sockets))

    [error] = [ack["error"] for ack in acks if "error" in ack]
    assert error["code"] == "rate_limited"
    assert 0 < error["retryAfterMs"] <= 1000


async def test_repeated_send_is_recognized_before_the_limit(connect_socket, dm_id, fan):
    socket = await connect_socket(fan)
    first_ack = await chat.send_message(socket, dm_id, clientMessageId="repeated")

    second_ack = await chat.send_message(socket, dm_id, clientMessageId="repeated")

    assert second_ack == first_ack


async def test_concurrent_repetitions_store_one_row(session, runtime, dm_id, fan):
    await asyncio.gather(
        *(chat.store_message(runtime, fan, dm_id, clientMessageId="repeated") for _ in range(5))
    )

    assert await count_rows(session, Message) == 1


async def test_concurrent_messages_get_consecutive_numbers(runtime, group_id, fan):
    sends = (chat.store_message(runtime, fan, group_id) for _ in range(8))

    messages = await asyncio.gather(*sends)

    assert sorted(message.sequence_number for message in messages) == list(range(1, 9))


@pytest.mark.parametrize(
    "fields",
    [
        {"text": None},
        {"text": "  "},
        {"text": "a" * 2001},
        {"text": "a\x00"},
        {"text": 7},
        {"clientMessageId": ""},
        {"conversationId": "1"},
    ],
)
async def test_invalid_field_gets_an_ack_error(connect_socket, dm_id, fan, fields):
    ack = await chat.send_message(await connect_socket(fan), dm_id, **fields)

    assert ack["error"]["code"] == "invalid_input"


@pytest.mark.parametrize("payload", [None, "text", [1]])
async def test_payload_that_is_no_object_gets_an_ack_error(connect_socket, fan, payload):
    ack = await (await connect_socket(fan)).call("message:send", payload)

    assert ack["error"]["code"] == "invalid_input"


async def test_suspended_user_cannot_send(session, connect_socket, dm_id, fan):
    socket = await connect_socket(fan)
    await session.exec(update(User).where(User.id == fan.id).values(suspension_reason="Spam"))

    ack = await chat.send_message(socket, dm_id)

    assert ack["error"]["code"] == "account_suspended"


async def test_reply_quotes_its_message(runtime, dm_id, fan, fan_client, other_fan):
    quoted = await chat.store_message(runtime, other_fan, dm_id, "Question")

    await chat.store_message(runtime, fan, dm_id, replyToMessageId=quoted.id)

    reply, _ = await chat.get_history(fan_client, dm_id)
    assert reply["replyTo"]["text"] == "Question"


async def test_reply_cannot_quote_another_conversation(runtime, dm_id, group_id, fan):
    quoted = await chat.store_message(runtime, fan, dm_id, "Private")

    reply = await chat.store_message(runtime, fan, group_id, replyToMessageId=quoted.id)

    assert reply.reply_to is None


async def test_shared_item_has_a_preview(session, runtime, dm_id, fan, other_fan_client):
    item = await create_content_item(session)
    target = {"targetType": "content", "targetId": item.id}

    await chat.store_message(runtime, fan, dm_id, None, sharedTarget=target)

    [message] = await chat.get_history(other_fan_client, dm_id)
    assert message["sharedTarget"]["title"] == item.title


async def test_member_gets_a_private_image_url(session, runtime, dm_id, fan, other_fan_client):
    image = await chat.create_image(session, fan)

    await chat.store_message(runtime, fan, dm_id, None, imageKey=image.key)

    [message] = await chat.get_history(other_fan_client, dm_id)
    assert f"/private/{image.key}?" in message["image"]["url"]


async def test_image_of_another_user_is_rejected(session, connect_socket, dm_id, fan, other_fan):
    image = await chat.create_image(session, other_fan)

    ack = await chat.send_message(await connect_socket(fan), dm_id, imageKey=image.key)

    assert ack["error"]["code"] == "media_unavailable"


async def test_image_with_another_purpose_is_rejected(session, connect_socket, dm_id, fan):
    image = await chat.create_image(session, fan, MediaPurpose.POST)

    ack = await chat.send_message(await connect_socket(fan), dm_id, imageKey=image.key)

    assert ack["error"]["code"] == "media_unavailable"


async def unsend_message(client, message):
    return await client.delete(f"/conversations/{message.conversation_id}/messages/{message.id}")


async def test_unsent_message_leaves_history_and_quotes(runtime, dm_id, fan, fan_client, other_fan):
    message = await chat.store_message(runtime, fan, dm_id)
    await chat.store_message(runtime, other_fan, dm_id, replyToMessageId=message.id)

    await unsend_message(fan_client, message)

    [reply] = await chat.get_history(fan_client, dm_id)
    assert reply["replyTo"] is None


async def test_recipient_is_told_of_an_unsend(
    runtime, connect_socket, dm_id, fan, fan_client, other_fan
):
    message = await chat.store_message(runtime, fan, dm_id)
    socket = await connect_socket(other_fan)

    await unsend_message(fan_client, message)

    [event] = await socket.wait_for_payloads("message:removed")
    assert event["messageId"] == str(message.id)


async def test_unsend_releases_the_image(session, runtime, dm_id, fan, fan_client):
    image = await chat.create_image(session, fan)
    message = await chat.store_message(runtime, fan, dm_id, imageKey=image.key)

    await unsend_message(fan_client, message)

    assert (await session.get(Media, image.key)).status is MediaStatus.RELEASED


async def test_only_the_sender_can_unsend(runtime, dm_id, fan, other_fan_client):
    message = await chat.store_message(runtime, fan, dm_id)

    assert (await unsend_message(other_fan_client, message)).status_code == 404


async def test_repeated_send_does_not_restore_an_unsent_message(
    runtime, connect_socket, dm_id, fan, fan_client
):
    message = await chat.store_message(runtime, fan, dm_id, clientMessageId="repeated")
    await unsend_message(fan_client, message)

    ack = await chat.send_message(await connect_socket(fan), dm_id, clientMessageId="repeated")

    assert ack["error"]["code"] == "message_already_sent"
