import asyncio

from fanchant.models.messages import Conversation
from tests.factories import count_rows, create_block, create_follow
from tests.messages import chat


async def test_pair_has_one_dm_under_concurrent_creation(
    session, fan, fan_client, other_fan, other_fan_client
):
    await chat.create_mutual_follows(session, fan, other_fan)

    first, second = await asyncio.gather(
        chat.post_conversation(fan_client, "dm", [other_fan]),
        chat.post_conversation(other_fan_client, "dm", [fan]),
    )

    assert first.json()["id"] == second.json()["id"]


async def test_dm_needs_a_follow(session, fan_client, other_fan):
    response = await chat.post_conversation(fan_client, "dm", [other_fan])

    assert response.json()["code"] == "follow_required"
    assert await count_rows(session, Conversation) == 0


async def test_dm_with_oneself_is_rejected(fan, fan_client):
    response = await chat.post_conversation(fan_client, "dm", [fan])

    assert response.status_code == 422


async def test_blocked_user_cannot_start_a_dm(session, fan, fan_client, other_fan):
    await create_block(session, other_fan, fan)

    response = await chat.post_conversation(fan_client, "dm", [other_fan])

    assert response.json()["code"] == "user_blocked"


async def test_blocker_cannot_start_a_dm(session, fan, fan_client, other_fan):
    await create_block(session, fan, other_fan)

    response = await chat.post_conversation(fan_client, "dm", [other_fan])

    assert response.json()["code"] == "user_blocked"


async def test_dm_without_messages_is_not_in_the_inbox_of_the_peer(dm_id, other_fan_client):
    assert await chat.get_inbox(other_fan_client) == []


async def test_message_from_a_fan_who_is_not_followed_is_a_request(request_id, other_fan_client):
    requests = await chat.get_inbox(other_fan_client, "requests")

    assert [request["id"] for request in requests] == [request_id]
    assert await chat.get_inbox(other_fan_client) == []


async def test_request_adds_nothing_to_the_unread_badge(request_id, other_fan_client):
    assert await chat.get_counts(other_fan_client) == {"unreadCount": 0, "requestCount": 1}


async def test_accepting_moves_a_request_to_the_inbox(request_id, other_fan_client):
    await other_fan_client.post(f"/conversations/{request_id}/accept")

    assert await chat.get_counts(other_fan_client) == {"unreadCount": 1, "requestCount": 0}


async def test_replying_accepts_a_request(runtime, request_id, other_fan, other_fan_client):
    await chat.store_message(runtime, other_fan, request_id)

    assert await chat.get_inbox(other_fan_client, "requests") == []


async def test_message_after_a_follow_back_is_not_a_request(
    session, runtime, request_id, fan, other_fan, other_fan_client
):
    await create_follow(session, other_fan, fan)

    await chat.store_message(runtime, fan, request_id)

    assert await chat.get_inbox(other_fan_client, "requests") == []


async def test_request_is_text_only(session, connect_socket, request_id, fan):
    image = await chat.create_image(session, fan)

    ack = await chat.send_message(await connect_socket(fan), request_id, imageKey=image.key)

    assert ack["error"]["code"] == "conversation_text_only"


async def test_deleted_request_leaves_the_list(request_id, other_fan_client):
    await other_fan_client.delete(f"/conversations/{request_id}")

    assert await chat.get_inbox(other_fan_client, "requests") == []


async def test_deleted_dm_returns_without_its_old_messages(runtime, dm_id, fan, other_fan_client):
    await chat.store_message(runtime, fan, dm_id, "Old")
    await other_fan_client.delete(f"/conversations/{dm_id}")

    await chat.store_message(runtime, fan, dm_id, "New")

    assert chat.get_texts(await chat.get_history(other_fan_client, dm_id)) == ["New"]


async def test_deleting_a_dm_keeps_the_history_of_the_peer(
    runtime, dm_id, fan, fan_client, other_fan_client
):
    await chat.store_message(runtime, fan, dm_id, "Kept")

    await other_fan_client.delete(f"/conversations/{dm_id}")

    assert chat.get_texts(await chat.get_history(fan_client, dm_id)) == ["Kept"]
