import asyncio

from sqlmodel import select

from fanchant.features.likes.purge import purge_user_rows
from fanchant.models.content import ContentStatus
from fanchant.models.likes import Like
from fanchant.models.notifications import NotificationAction
from fanchant.models.posts import PostStatus
from tests.engagement.requests import send_like, send_unlike
from tests.factories import (
    count_rows,
    create_block,
    create_post,
    create_user,
    read_column,
    update_row,
)
from tests.requests import list_items


async def test_like_increments_like_count(other_fan_client, target):
    response = await send_like(other_fan_client, target)

    assert response.json() == {"isLiked": True, "likeCount": 1}


async def test_repeated_like_counts_once(other_fan_client, target):
    await send_like(other_fan_client, target)

    response = await send_like(other_fan_client, target)

    assert response.json()["likeCount"] == 1


async def test_unlike_decrements_like_count(other_fan_client, target):
    await send_like(other_fan_client, target)

    response = await send_unlike(other_fan_client, target)

    assert response.json() == {"isLiked": False, "likeCount": 0}


async def test_unlike_deletes_the_row(session, other_fan_client, target):
    await send_like(other_fan_client, target)

    await send_unlike(other_fan_client, target)

    assert await count_rows(session, Like) == 0


async def test_unlike_without_a_like_keeps_like_count(fan_client, other_fan_client, target):
    await send_like(fan_client, target)

    response = await send_unlike(other_fan_client, target)

    assert response.json()["likeCount"] == 1


async def test_guest_like_creates_no_row(session, guest_client, item):
    response = await send_like(guest_client, item)

    assert response.status_code == 401
    assert await count_rows(session, Like) == 0


async def test_like_of_hidden_item_returns_404(session, fan_client, item):
    await update_row(session, item, status=ContentStatus.HIDDEN)

    assert (await send_like(fan_client, item)).status_code == 404


async def test_like_of_removed_post_returns_404(session, fan_client, post):
    await update_row(session, post, status=PostStatus.REMOVED)

    assert (await send_like(fan_client, post)).status_code == 404


async def test_counts_equal_rows_after_50_concurrent_likes_and_unlikes(
    session, create_client, post
):
    clients = [await create_client(await create_user(session)) for _ in range(10)]
    senders = [send_like, send_unlike, send_like, send_unlike, send_like]

    responses = await asyncio.gather(
        *(send(client, post) for client in clients for send in senders)
    )

    assert {response.status_code for response in responses} == {200}
    like_count = await read_column(session, post, "like_count")
    assert like_count == await count_rows(session, Like)
    actions = await session.exec(select(NotificationAction).filter_by(is_retracted=False))
    assert like_count == len(actions.all())


async def test_liked_list_mixes_items_and_posts_latest_first(fan, fan_client, clock, item, post):
    await send_like(fan_client, item)
    clock.advance(minutes=1)
    await send_like(fan_client, post)

    targets = await list_items(fan_client, f"/users/{fan.id}/likes")

    assert [(target["targetType"], target["byline"]) for target in targets] == [
        ("post", "@fan"),
        ("content", "Sample Wire"),
    ]


async def test_private_liked_list_is_hidden_from_others(session, fan, other_fan_client):
    await update_row(session, fan, is_liked_grid_public=False)

    response = await other_fan_client.get(f"/users/{fan.id}/likes")

    assert response.json()["code"] == "liked_grid_private"


async def test_private_liked_list_is_visible_to_its_owner(session, fan, fan_client, item):
    await update_row(session, fan, is_liked_grid_public=False)
    await send_like(fan_client, item)

    assert len(await list_items(fan_client, f"/users/{fan.id}/likes")) == 1


async def test_liked_list_omits_posts_of_blocked_authors(
    session, fan, other_fan, other_fan_client, third_fan, third_fan_client, post
):
    await send_like(other_fan_client, post)
    await create_block(session, third_fan, fan)

    assert await list_items(third_fan_client, f"/users/{other_fan.id}/likes") == []


async def test_liked_list_query_count_is_constant(session, fan, fan_client, item, count_queries):
    await send_like(fan_client, item)
    expected_count = await count_queries(fan_client.get(f"/users/{fan.id}/likes"))
    for _ in range(19):
        await send_like(fan_client, await create_post(session, fan))

    assert await count_queries(fan_client.get(f"/users/{fan.id}/likes")) == expected_count


async def test_purge_subtracts_the_users_likes_once(
    session, fan_client, other_fan, other_fan_client, target
):
    await send_like(fan_client, target)
    await send_like(other_fan_client, target)

    await purge_user_rows(session, other_fan.id)
    await purge_user_rows(session, other_fan.id)

    assert await read_column(session, target, "like_count") == await count_rows(session, Like) == 1
