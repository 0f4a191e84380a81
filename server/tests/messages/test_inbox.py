from tests.messages import chat


async def create_dms(session, runtime, fan, conversation_count):
    conversation_ids = []
    for _ in range(conversation_count):
        peer = await chat.create_mutual(session, fan)
        conversation_ids.append(await chat.create_dm(runtime, fan, peer))
        await chat.store_message(runtime, peer, conversation_ids[-1])
    return conversation_ids


async def test_inbox_previews_the_last_message(runtime, dm_id, fan, other_fan_client):
    await chat.store_message(runtime, fan, dm_id, "First")
    await chat.store_message(runtime, fan, dm_id, "Second")

    [conversation] = await chat.get_inbox(other_fan_client)

    assert conversation["lastMessage"]["text"] == "Second"
    assert conversation["lastMessage"]["sender"]["handle"] == "fan"


async def test_unread_count_excludes_own_messages(runtime, dm_id, fan, fan_client, other_fan):
    await chat.store_message(runtime, other_fan, dm_id)
    await chat.store_message(runtime, fan, dm_id)

    [conversation] = await chat.get_inbox(fan_client)

    assert conversation["unreadCount"] == 1


async def test_unread_count_stops_at_100(session, dm_id, fan_client, other_fan):
    await chat.insert_history(session, other_fan, dm_id, 120)

    [conversation] = await chat.get_inbox(fan_client)

    assert conversation["unreadCount"] == 100


async def test_badge_sums_the_conversations(session, runtime, fan, fan_client):
    await create_dms(session, runtime, fan, 3)

    assert (await chat.get_counts(fan_client))["unreadCount"] == 3


async def test_new_message_moves_its_conversation_to_the_top(
    runtime, clock, dm_id, group_id, fan, fan_client
):
    await chat.store_message(runtime, fan, group_id)
    clock.advance(seconds=1)

    await chat.store_message(runtime, fan, dm_id)

    assert [entry["id"] for entry in await chat.get_inbox(fan_client)] == [dm_id, group_id]


async def test_inbox_pages_without_repeats_or_omissions(session, runtime, fan, fan_client):
    expected_ids = await create_dms(session, runtime, fan, 22)

    first = (await fan_client.get("/conversations")).json()
    second = (await fan_client.get("/conversations", params={"cursor": first["nextCursor"]})).json()

    assert sorted(entry["id"] for entry in first["items"] + second["items"]) == sorted(expected_ids)


async def test_inbox_query_count_is_constant(session, runtime, count_queries, fan, fan_client):
    await create_dms(session, runtime, fan, 1)
    expected_count = await count_queries(fan_client.get("/conversations"))

    await create_dms(session, runtime, fan, 19)

    assert await count_queries(fan_client.get("/conversations")) == expected_count


async def test_guest_has_no_inbox(guest_client):
    assert (await guest_client.get("/conversations")).status_code == 401
