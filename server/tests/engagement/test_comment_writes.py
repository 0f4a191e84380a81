import asyncio

import pytest

from fanchant.features.blocked_terms.service import create_blocked_term
from fanchant.features.comments.purge import purge_user_rows
from fanchant.models.comments import Comment
from tests.engagement.requests import create_comment, list_comments, send_comment
from tests.factories import count_rows, create_block, read_column


async def test_comment_increments_comment_count(session, fan_client, target):
    await create_comment(fan_client, target)

    assert await read_column(session, target, "comment_count") == 1


async def test_repeated_comment_returns_the_stored_one(session, fan_client, item):
    first = await create_comment(fan_client, item, clientCommentId="retry")

    second = await create_comment(fan_client, item, clientCommentId="retry")

    assert second == first
    assert await count_rows(session, Comment) == 1


async def test_concurrent_repeats_of_a_comment_count_once(session, fan_client, item):
    await asyncio.gather(
        *(create_comment(fan_client, item, clientCommentId="retry") for _ in range(5))
    )

    assert await read_column(session, item, "comment_count") == 1


@pytest.mark.parametrize(
    ("text", "status_code"),
    [("❤️‍🔥" * 1_000, 201), ("❤️‍🔥" * 1_001, 422), ("  ", 422), ("a\x00b", 422)],
    ids=["at_limit", "over_limit", "blank", "null_character"],
)
async def test_comment_text_is_validated(fan_client, item, text, status_code):
    assert (await send_comment(fan_client, item, text)).status_code == status_code


async def test_comment_with_blocked_term_is_rejected(session, fan_client, clock, item):
    await create_blocked_term(session, "flop", now=clock.now)

    response = await send_comment(fan_client, item, "What a flop")

    assert response.json()["code"] == "blocked_term"


async def test_rejected_comment_is_not_stored(session, fan_client, clock, item):
    await create_blocked_term(session, "flop", now=clock.now)

    await send_comment(fan_client, item, "What a flop")

    assert await count_rows(session, Comment) == 0


async def test_repeated_reply_is_returned_after_its_parent_is_deleted(fan_client, item):
    root = await create_comment(fan_client, item)
    parent = await create_comment(fan_client, item, parentId=root["id"])
    fields = {"parentId": parent["id"], "clientCommentId": "draft-1"}
    reply = await create_comment(fan_client, item, **fields)
    await fan_client.delete(f"/comments/{parent['id']}")

    response = await send_comment(fan_client, item, **fields)

    assert response.json() == reply


async def test_reply_to_a_reply_attaches_to_the_root(fan_client, item):
    root = await create_comment(fan_client, item)
    reply = await create_comment(fan_client, item, parentId=root["id"])

    nested_reply = await create_comment(fan_client, item, parentId=reply["id"])

    assert nested_reply["parentId"] == root["id"]


async def test_reply_to_a_comment_on_another_target_returns_422(fan_client, item, post):
    root = await create_comment(fan_client, item)

    assert (await send_comment(fan_client, post, parentId=root["id"])).status_code == 422


async def test_reply_to_a_removed_comment_returns_404(fan_client, item):
    root = await create_comment(fan_client, item)
    await fan_client.delete(f"/comments/{root['id']}")

    assert (await send_comment(fan_client, item, parentId=root["id"])).status_code == 404


async def test_blocked_user_cannot_comment_on_the_blockers_post(
    session, fan, other_fan, other_fan_client, post
):
    await create_block(session, fan, other_fan)

    response = await send_comment(other_fan_client, post)

    assert response.json()["code"] == "user_blocked"


async def test_blocked_user_cannot_reply_to_the_blocker(
    session, fan, fan_client, other_fan, other_fan_client, item
):
    root = await create_comment(fan_client, item)
    await create_block(session, fan, other_fan)

    response = await send_comment(other_fan_client, item, parentId=root["id"])

    assert response.json()["code"] == "user_blocked"


async def test_deleted_comment_is_not_listed(fan_client, target):
    comment = await create_comment(fan_client, target)

    await fan_client.delete(f"/comments/{comment['id']}")

    assert await list_comments(fan_client, target) == []


async def test_deletion_decrements_comment_count(session, fan_client, target):
    comment = await create_comment(fan_client, target)

    await fan_client.delete(f"/comments/{comment['id']}")

    assert await read_column(session, target, "comment_count") == 0


async def test_deleting_another_users_comment_returns_403(fan_client, other_fan_client, item):
    comment = await create_comment(fan_client, item)

    assert (await other_fan_client.delete(f"/comments/{comment['id']}")).status_code == 403


async def test_purge_deletes_the_users_comments(session, other_fan, other_fan_client, target):
    root = await create_comment(other_fan_client, target)
    await create_comment(other_fan_client, target, parentId=root["id"])

    await purge_user_rows(session, other_fan.id)

    assert await count_rows(session, Comment) == 0
    assert await read_column(session, target, "comment_count") == 0


async def test_purge_keeps_other_users_replies(
    session, fan_client, other_fan, other_fan_client, item
):
    root = await create_comment(other_fan_client, item)
    await create_comment(fan_client, item, parentId=root["id"])

    await purge_user_rows(session, other_fan.id)

    [placeholder] = await list_comments(fan_client, item)
    assert (placeholder["author"], placeholder["replyCount"]) == (None, 1)
