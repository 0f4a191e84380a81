import asyncio
from uuid import uuid4

from sqlmodel import update

from fanchant.models.notifications import Notification, NotificationAction
from tests.engagement.requests import (
    create_comment,
    get_unread_count,
    list_notifications,
    send_like,
    send_unlike,
)
from tests.factories import count_rows, create_block, create_post, create_user


async def test_like_notifies_the_posts_author(fan_client, other_fan_client, post):
    await send_like(other_fan_client, post)

    [notification] = await list_notifications(fan_client)

    assert notification["type"] == "like"
    assert notification["actor"]["handle"] == "other_fan"
    assert (notification["targetType"], notification["targetId"]) == ("post", str(post.id))


async def test_own_actions_notify_nobody(session, fan_client, post):
    await send_like(fan_client, post)
    await create_comment(fan_client, post)

    assert await count_rows(session, Notification) == 0


async def test_blocked_users_like_notifies_nobody(session, fan, other_fan, other_fan_client, post):
    await create_block(session, fan, other_fan)

    await send_like(other_fan_client, post)

    assert await count_rows(session, Notification) == 0


async def test_likes_within_an_hour_merge(
    fan_client, other_fan_client, third_fan_client, clock, post
):
    await send_like(other_fan_client, post)
    clock.advance(minutes=59)
    await send_like(third_fan_client, post)

    [notification] = await list_notifications(fan_client)

    assert (notification["actor"]["handle"], notification["otherActorCount"]) == ("third_fan", 1)


async def test_grouping_window_starts_at_the_first_action(
    fan_client, other_fan_client, third_fan_client, editor_client, clock, post
):
    for client in (other_fan_client, third_fan_client, editor_client):
        await send_like(client, post)
        clock.advance(minutes=30)

    notifications = await list_notifications(fan_client)

    assert [notification["otherActorCount"] for notification in notifications] == [0, 1]


async def test_different_targets_do_not_merge(session, fan, fan_client, other_fan_client, post):
    await send_like(other_fan_client, post)
    await send_like(other_fan_client, await create_post(session, fan))

    assert len(await list_notifications(fan_client)) == 2


async def test_different_types_do_not_merge(fan_client, other_fan_client, post):
    await send_like(other_fan_client, post)
    await create_comment(other_fan_client, post)

    assert len(await list_notifications(fan_client)) == 2


async def test_repeated_actor_counts_once(fan_client, other_fan_client, post):
    await create_comment(other_fan_client, post)
    await create_comment(other_fan_client, post)

    [notification] = await list_notifications(fan_client)

    assert notification["otherActorCount"] == 0


async def test_new_actor_makes_a_notification_unread(
    fan_client, other_fan_client, third_fan_client, post
):
    await send_like(other_fan_client, post)
    await fan_client.post("/notifications/read")

    await send_like(third_fan_client, post)

    assert await get_unread_count(fan_client) == 1


async def test_unlike_removes_the_actor(fan_client, other_fan_client, third_fan_client, post):
    await send_like(other_fan_client, post)
    await send_like(third_fan_client, post)

    await send_unlike(third_fan_client, post)

    [notification] = await list_notifications(fan_client)
    assert (notification["actor"]["handle"], notification["otherActorCount"]) == ("other_fan", 0)


async def test_last_unlike_hides_the_notification(fan_client, other_fan_client, post):
    await send_like(other_fan_client, post)

    await send_unlike(other_fan_client, post)

    assert await list_notifications(fan_client) == []
    assert await get_unread_count(fan_client) == 0


async def test_like_after_an_unlike_leaves_the_notification_read(
    fan_client, other_fan_client, post
):
    await send_like(other_fan_client, post)
    await fan_client.post("/notifications/read")
    await send_unlike(other_fan_client, post)

    await send_like(other_fan_client, post)

    [notification] = await list_notifications(fan_client)
    assert notification["read"]


async def test_like_after_an_unlike_adds_no_action(session, other_fan_client, post):
    await send_like(other_fan_client, post)
    await send_unlike(other_fan_client, post)

    await send_like(other_fan_client, post)

    assert await count_rows(session, NotificationAction) == 1


async def test_like_after_an_unlike_counts_once_when_the_action_has_a_random_id(
    session, fan_client, other_fan_client, post
):
    await send_like(other_fan_client, post)
    # Actions that were stored at revision 0002 have random ids.
    await session.exec(update(NotificationAction).values(id=uuid4()))
    await send_unlike(other_fan_client, post)

    await send_like(other_fan_client, post)

    [notification] = await list_notifications(fan_client)
    assert notification["otherActorCount"] == 0


async def test_root_comment_notifies_the_posts_author(fan_client, other_fan_client, post):
    await create_comment(other_fan_client, post, "Great seat")

    [notification] = await list_notifications(fan_client)

    assert (notification["type"], notification["comment"]["text"]) == ("reply", "Great seat")


async def test_reply_to_a_reply_notifies_its_author(
    fan_client, other_fan_client, third_fan_client, item
):
    root = await create_comment(fan_client, item)
    reply = await create_comment(other_fan_client, item, parentId=root["id"])

    await create_comment(third_fan_client, item, parentId=reply["id"])

    [notification] = await list_notifications(other_fan_client)
    assert notification["actor"]["handle"] == "third_fan"


async def test_deleted_comment_leaves_the_actors_earlier_one(
    fan_client, other_fan_client, clock, post
):
    await create_comment(other_fan_client, post, "earlier")
    clock.advance(minutes=1)
    later_comment = await create_comment(other_fan_client, post, "later")

    await other_fan_client.delete(f"/comments/{later_comment['id']}")

    [notification] = await list_notifications(fan_client)
    assert notification["comment"]["text"] == "earlier"


async def test_concurrent_follows_merge(session, create_client, fan, fan_client):
    clients = [await create_client(await create_user(session)) for _ in range(8)]

    await asyncio.gather(
        *(client.post("/follows", json={"userId": str(fan.id)}) for client in clients)
    )

    [notification] = await list_notifications(fan_client)
    assert (notification["type"], notification["otherActorCount"]) == ("follow", 7)


async def test_follow_after_an_unfollow_leaves_the_notification_read(
    fan, fan_client, other_fan_client
):
    followee = {"userId": str(fan.id)}
    await other_fan_client.post("/follows", json=followee)
    await fan_client.post("/notifications/read")
    await other_fan_client.delete("/follows", params=followee)

    await other_fan_client.post("/follows", json=followee)

    [notification] = await list_notifications(fan_client)
    assert notification["read"]
