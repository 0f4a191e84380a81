from datetime import timedelta

from sqlalchemy import event

from fanchant.features.blocked_terms.service import create_blocked_term
from fanchant.features.open_chats.tasks import OPEN_CHAT_RETENTION, purge_open_chat_history
from fanchant.models.messages import Message
from tests.factories import count_rows
from tests.fixtures.application import NOW
from tests.messages import chat

AFTER_RETENTION = NOW + OPEN_CHAT_RETENTION + timedelta(seconds=1)


async def test_guest_finds_the_open_chat_of_an_artist(open_chat_id, guest_client):
    response = await guest_client.get("/artists/twice/open-chat")

    assert response.json()["id"] == open_chat_id


async def test_guest_receives_a_message(connect_socket, open_chat_id, fan):
    guest_socket = await connect_socket()
    await chat.join_room(guest_socket, open_chat_id)

    ack = await chat.send_message(await connect_socket(fan), open_chat_id)

    assert await guest_socket.wait_for_payloads("message:new") == [ack["message"]]


async def test_guest_cannot_send(connect_socket, open_chat_id):
    ack = await chat.send_message(await connect_socket(), open_chat_id)

    assert ack["error"]["code"] == "unauthenticated"


async def test_leaving_the_room_stops_delivery(
    runtime, connect_socket, open_chat_id, dm_id, fan, other_fan
):
    socket = await connect_socket(other_fan)
    await chat.join_room(socket, open_chat_id)

    await socket.call("conversation:leave", {"conversationId": open_chat_id})
    await chat.store_message(runtime, fan, open_chat_id, "In the open chat")
    await chat.store_message(runtime, fan, dm_id, "In the DM")

    assert chat.get_texts(await chat.wait_for_messages(socket)) == ["In the DM"]


async def test_open_chat_is_text_only(session, connect_socket, open_chat_id, fan):
    image = await chat.create_image(session, fan)

    ack = await chat.send_message(await connect_socket(fan), open_chat_id, imageKey=image.key)

    assert ack["error"]["code"] == "conversation_text_only"


async def test_blocked_term_is_refused(session, connect_socket, open_chat_id, fan):
    await create_blocked_term(session, "spoiler", now=NOW)

    ack = await chat.send_message(await connect_socket(fan), open_chat_id, "A SPOILER")

    assert ack["error"]["code"] == "blocked_term"


async def test_history_is_the_last_500_messages(session, open_chat_id, fan, guest_client):
    await chat.insert_history(session, fan, open_chat_id, 510)

    history = await chat.get_history(guest_client, open_chat_id)

    assert [message["sequenceNumber"] for message in history] == list(range(510, 10, -1))


async def test_text_message_takes_four_statements(runtime, connect_socket, open_chat_id, fan):
    socket = await connect_socket(fan)
    calls = []
    event.listen(
        runtime.engine.sync_engine, "after_cursor_execute", lambda *call: calls.append(call)
    )

    await chat.send_message(socket, open_chat_id)

    assert len(calls) == 4


async def test_retention_keeps_the_shown_history(session, runtime, open_chat_id, fan):
    await chat.insert_history(session, fan, open_chat_id, 510)

    await purge_open_chat_history(runtime, AFTER_RETENTION)

    assert await count_rows(session, Message) == 500


async def test_retention_keeps_recent_messages(session, runtime, open_chat_id, fan):
    await chat.insert_history(session, fan, open_chat_id, 510)

    await purge_open_chat_history(runtime, NOW + OPEN_CHAT_RETENTION)

    assert await count_rows(session, Message) == 510


async def test_retention_ignores_private_conversations(session, runtime, dm_id, fan):
    await chat.insert_history(session, fan, dm_id, 510)

    await purge_open_chat_history(runtime, AFTER_RETENTION)

    assert await count_rows(session, Message) == 510
