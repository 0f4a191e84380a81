import pytest

from fanchant.features.notifications.purge import purge_user_rows
from fanchant.features.notifications.tasks import delete_expired_notifications
from fanchant.models.notifications import Notification, NotificationAction
from fanchant.models.posts import PostStatus
from tests.engagement.requests import (
    create_comment,
    get_unread_count,
    list_notifications,
    send_like,
    send_unlike,
)
from tests.factories import count_rows, create_block, create_post, update_row


@pytest.fixture(autouse=True)
async def notification(fan_client, other_fan_client, post):
    """The unread notification of fan that other_fan liked post."""
    await send_like(other_fan_client, post)
    [notification] = await list_notifications(fan_client)
    return notification


async def test_mark_all_read_clears_the_unread_count(fan_client, other_fan_client, post):
    await create_comment(other_fan_client, post)

    await fan_client.post("/notifications/read")

    assert await get_unread_count(fan_client) == 0


async def test_marking_one_read_leaves_the_others(fan_client, other_fan_client, post, notification):
    await create_comment(other_fan_client, post)

    await fan_client.post(f"/notifications/{notification['id']}/read")

    assert await get_unread_count(fan_client) == 1


async def test_other_user_cannot_mark_it_read(fan_client, other_fan_client, notification):
    await other_fan_client.post(f"/notifications/{notification['id']}/read")

    assert await get_unread_count(fan_client) == 1


async def test_list_filters_by_type(fan_client, other_fan_client, post, notification):
    await create_comment(other_fan_client, post)

    assert await list_notifications(fan_client, type="like") == [notification]


async def test_block_hides_earlier_notifications(session, fan, fan_client, other_fan):
    await create_block(session, fan, other_fan)

    assert await list_notifications(fan_client) == []
    assert await get_unread_count(fan_client) == 0


async def test_other_actor_count_omits_deleted_accounts(
    session, fan_client, third_fan, third_fan_client, clock, post, notification
):
    await send_like(third_fan_client, post)
    await update_row(session, third_fan, deleted_at=clock.now)

    assert await list_notifications(fan_client) == [notification]


async def test_removed_target_hides_its_notifications(session, fan_client, post):
    await update_row(session, post, status=PostStatus.REMOVED)

    assert await list_notifications(fan_client) == []
    assert await get_unread_count(fan_client) == 0


async def test_list_query_count_is_constant(
    session, fan, fan_client, other_fan_client, count_queries
):
    expected_count = await count_queries(fan_client.get("/notifications"))
    for _ in range(19):
        await create_comment(other_fan_client, await create_post(session, fan))

    assert await count_queries(fan_client.get("/notifications")) == expected_count


async def test_new_actor_reaches_the_recipients_socket(connect_socket, fan, third_fan_client, post):
    socket = await connect_socket(fan)

    await send_like(third_fan_client, post)

    [payload] = await socket.wait_for_payloads("notification:new")
    assert (payload["type"], payload["otherActorCount"]) == ("like", 1)


async def test_retraction_reaches_the_recipients_socket(
    connect_socket, fan, other_fan_client, post
):
    socket = await connect_socket(fan)

    await send_unlike(other_fan_client, post)

    assert await socket.wait_for_payloads("notification:changed") == [{"userId": str(fan.id)}]


async def test_like_after_an_unlike_sends_no_second_alert(
    connect_socket, fan, other_fan_client, post
):
    socket = await connect_socket(fan)
    await send_unlike(other_fan_client, post)

    await send_like(other_fan_client, post)

    await socket.wait_for_payloads("notification:changed", count=2)
    assert socket.payloads_by_event["notification:new"] == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
async def test_notifications_are_kept_for_90_days(
    session, runtime, clock, age_days, expected_count
):
    clock.advance(days=age_days)

    await delete_expired_notifications(runtime, clock.now)

    assert await count_rows(session, Notification) == expected_count


async def test_purge_deletes_the_recipients_notifications(session, fan):
    await purge_user_rows(session, fan.id)

    assert await count_rows(session, Notification) == 0


async def test_purge_deletes_the_actors_actions(session, other_fan):
    await purge_user_rows(session, other_fan.id)

    assert await count_rows(session, NotificationAction) == 0
