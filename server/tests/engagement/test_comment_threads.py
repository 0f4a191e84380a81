from tests.engagement.requests import build_reference, create_comment, list_comments
from tests.factories import create_block, update_row
from tests.requests import list_items


async def test_guest_reads_comments_on_an_item(guest_client, fan_client, item):
    await create_comment(fan_client, item, "That bridge")

    [comment] = await list_comments(guest_client, item)

    assert (comment["author"]["handle"], comment["text"]) == ("fan", "That bridge")


async def test_guest_cannot_read_comments_on_a_post(guest_client, post):
    response = await guest_client.get("/comments", params=build_reference(post))

    assert response.status_code == 401


async def test_guest_cannot_read_replies_on_a_post(guest_client, fan_client, post):
    root = await create_comment(fan_client, post)

    assert (await guest_client.get(f"/comments/{root['id']}/replies")).status_code == 401


async def test_root_comments_are_newest_first(fan_client, clock, item):
    await create_comment(fan_client, item, "first")
    clock.advance(seconds=1)
    await create_comment(fan_client, item, "second")

    comments = await list_comments(fan_client, item)

    assert [comment["text"] for comment in comments] == ["second", "first"]


async def test_replies_are_oldest_first(fan_client, clock, item):
    root = await create_comment(fan_client, item)
    await create_comment(fan_client, item, "first", parentId=root["id"])
    clock.advance(seconds=1)
    await create_comment(fan_client, item, "second", parentId=root["id"])

    replies = await list_items(fan_client, f"/comments/{root['id']}/replies")

    assert [reply["text"] for reply in replies] == ["first", "second"]


async def test_new_comment_between_pages_repeats_and_skips_nothing(fan_client, clock, item):
    expected_ids = [(await create_comment(fan_client, item))["id"] for _ in range(25)]
    reference = build_reference(item)
    first_page = (await fan_client.get("/comments", params=reference)).json()
    clock.advance(seconds=1)
    await create_comment(fan_client, item)

    later_comments = await list_items(
        fan_client, "/comments", **reference, cursor=first_page["nextCursor"]
    )

    assert sorted(comment["id"] for comment in first_page["items"] + later_comments) == sorted(
        expected_ids
    )


async def test_removed_root_with_replies_is_a_placeholder(fan_client, other_fan_client, item):
    root = await create_comment(fan_client, item)
    await create_comment(other_fan_client, item, parentId=root["id"])
    await fan_client.delete(f"/comments/{root['id']}")

    [comment] = await list_comments(other_fan_client, item)

    assert (comment["status"], comment["author"], comment["text"]) == ("removed", None, "")


async def test_blocked_users_comments_are_hidden(
    session, fan, fan_client, other_fan, other_fan_client, item
):
    await create_comment(other_fan_client, item)
    await create_block(session, fan, other_fan)

    assert await list_comments(fan_client, item) == []


async def test_blocked_users_root_with_replies_is_a_placeholder(
    session, fan, fan_client, other_fan, other_fan_client, third_fan_client, item
):
    root = await create_comment(other_fan_client, item)
    await create_comment(third_fan_client, item, parentId=root["id"])
    await create_block(session, fan, other_fan)

    [comment] = await list_comments(fan_client, item)

    assert (comment["authorId"], comment["author"], comment["text"]) == (None, None, "")


async def test_reply_count_omits_blocked_users(
    session, fan, fan_client, other_fan, other_fan_client, item
):
    root = await create_comment(fan_client, item)
    await create_comment(fan_client, item, parentId=root["id"])
    await create_comment(other_fan_client, item, parentId=root["id"])
    await create_block(session, fan, other_fan)

    [comment] = await list_comments(fan_client, item)

    assert comment["replyCount"] == 1


async def test_deleted_accounts_comments_are_hidden_before_the_purge(
    session, guest_client, fan, fan_client, clock, item
):
    await create_comment(fan_client, item)
    await update_row(session, fan, deleted_at=clock.now)

    assert await list_comments(guest_client, item) == []


async def test_context_of_a_reply_has_its_root(fan_client, item):
    root = await create_comment(fan_client, item)
    reply = await create_comment(fan_client, item, parentId=root["id"])

    context = (await fan_client.get(f"/comments/{reply['id']}/context")).json()

    assert (context["comment"]["id"], context["root"]["id"]) == (reply["id"], root["id"])


async def test_comment_list_query_count_is_constant(fan_client, item, count_queries):
    reference = build_reference(item)
    await create_comment(fan_client, item)
    expected_count = await count_queries(fan_client.get("/comments", params=reference))
    for _ in range(19):
        await create_comment(fan_client, item)

    assert await count_queries(fan_client.get("/comments", params=reference)) == expected_count
