import asyncio

import pytest
from sqlmodel import update

from fanchant.features.conversations.purge import purge_user_rows
from fanchant.models.users import User
from tests.factories import create_block, create_follow, create_user
from tests.messages import chat


async def add_member(client, group_id, user):
    body = {"memberIds": [str(user.id)]}
    return await client.post(f"/conversations/{group_id}/members", json=body)


async def delete_account(runtime, user):
    async with runtime.begin_transaction() as session:
        now = runtime.adapters.get_now()
        await session.exec(update(User).where(User.id == user.id).values(deleted_at=now))
        await purge_user_rows(session, user.id)


async def test_creator_is_the_admin(session, fan, fan_client, other_fan):
    await create_follow(session, fan, other_fan)

    response = await chat.post_conversation(fan_client, "group", [other_fan], name="Crew")

    assert response.json()["adminId"] == str(fan.id)


async def test_admin_renames_the_group(group_id, fan_client, other_fan_client):
    await fan_client.patch(f"/conversations/{group_id}", json={"name": "Encore"})

    assert (await chat.get_detail(other_fan_client, group_id))["name"] == "Encore"


async def test_members_are_told_of_a_rename(connect_socket, group_id, fan_client, other_fan):
    socket = await connect_socket(other_fan)

    await fan_client.patch(f"/conversations/{group_id}", json={"name": "Encore"})

    assert await socket.wait_for_payloads("conversation:updated") == [{"conversationId": group_id}]


@pytest.mark.parametrize(
    ("method", "path"), [("PATCH", ""), ("POST", "/members"), ("DELETE", "/members/{user_id}")]
)
async def test_member_cannot_manage_the_group(group_id, other_fan_client, third_fan, method, path):
    url = f"/conversations/{group_id}{path.format(user_id=third_fan.id)}"
    body = {"name": "Mine", "memberIds": [str(third_fan.id)]}

    response = await other_fan_client.request(method, url, json=body)

    assert response.json()["code"] == "group_admin_required"


async def test_added_member_sees_history_from_joining(
    session, runtime, create_client, group_id, fan, fan_client
):
    new_member = await chat.create_mutual(session, fan)
    await chat.store_message(runtime, fan, group_id, "Before")
    await add_member(fan_client, group_id, new_member)
    await chat.store_message(runtime, fan, group_id, "After")

    history = await chat.get_history(await create_client(new_member), group_id)

    assert chat.get_texts(history) == ["After"]


async def test_added_member_receives_no_quote_from_before_joining(
    session, runtime, connect_socket, group_id, fan, fan_client
):
    new_member = await chat.create_mutual(session, fan)
    quoted = await chat.store_message(runtime, fan, group_id, "Before")
    await add_member(fan_client, group_id, new_member)
    socket = await connect_socket(new_member)

    await chat.store_message(runtime, fan, group_id, replyToMessageId=quoted.id)

    [message] = await chat.wait_for_messages(socket)
    assert message["replyTo"] is None


async def test_invitation_needs_a_follow(session, group_id, fan_client):
    response = await add_member(fan_client, group_id, await create_user(session))

    assert response.json()["code"] == "follow_required"


async def test_block_stops_an_invitation(session, group_id, fan, fan_client):
    blocker = await create_user(session)
    await create_block(session, blocker, fan)

    response = await add_member(fan_client, group_id, blocker)

    assert response.json()["code"] == "user_blocked"


async def test_group_request_shows_no_image(
    session, runtime, create_client, group_id, fan, fan_client
):
    invitee = await create_user(session)
    await create_follow(session, fan, invitee)
    await add_member(fan_client, group_id, invitee)
    image = await chat.create_image(session, fan)

    await chat.store_message(runtime, fan, group_id, imageKey=image.key)

    [message] = await chat.get_history(await create_client(invitee), group_id)
    assert message["image"] is None


async def test_concurrent_adds_stop_at_100_members(session, runtime, fan, fan_client):
    members = [await create_user(session) for _ in range(97)]
    group_id = await chat.create_group_chat(runtime, fan, members)
    candidates = [await chat.create_mutual(session, fan) for _ in range(5)]

    await asyncio.gather(*(add_member(fan_client, group_id, user) for user in candidates))

    assert len((await chat.get_detail(fan_client, group_id))["memberIds"]) == 100


async def test_longest_standing_member_succeeds_the_admin(
    session, runtime, clock, fan, fan_client, other_fan, other_fan_client
):
    group_id = await chat.create_group_chat(runtime, fan, [other_fan])
    clock.advance(hours=1)
    await add_member(fan_client, group_id, await chat.create_mutual(session, fan))

    await fan_client.delete(f"/conversations/{group_id}")

    assert (await chat.get_detail(other_fan_client, group_id))["adminId"] == str(other_fan.id)


async def test_deleted_admin_is_succeeded(runtime, fan, other_fan, other_fan_client):
    group_id = await chat.create_group_chat(runtime, fan, [other_fan])

    await delete_account(runtime, fan)

    assert (await chat.get_detail(other_fan_client, group_id))["adminId"] == str(other_fan.id)


async def test_message_of_a_deleted_account_has_an_anonymous_sender(
    runtime, group_id, fan, other_fan_client
):
    await chat.store_message(runtime, fan, group_id)

    await delete_account(runtime, fan)

    [message] = await chat.get_history(other_fan_client, group_id)
    assert (message["sender"]["deleted"], message["sender"]["handle"]) == (True, None)


async def test_removed_member_receives_nothing_more(
    runtime, connect_socket, group_id, dm_id, fan, fan_client, other_fan
):
    socket = await connect_socket(other_fan)
    await chat.join_room(socket, group_id)

    await fan_client.delete(f"/conversations/{group_id}/members/{other_fan.id}")
    await chat.store_message(runtime, fan, group_id, "In the group")
    await chat.store_message(runtime, fan, dm_id, "In the DM")

    assert chat.get_texts(await chat.wait_for_messages(socket)) == ["In the DM"]


async def test_removed_member_cannot_send(connect_socket, group_id, fan_client, other_fan):
    socket = await connect_socket(other_fan)
    await chat.join_room(socket, group_id)

    await fan_client.delete(f"/conversations/{group_id}/members/{other_fan.id}")

    assert (await chat.send_message(socket, group_id))["error"]["code"] == "not_found"
