import asyncio

from fanchant.models.relationships import Follow
from tests.accounts.requests import block_user, follow_user, list_handles
from tests.factories import count_rows, create_block, create_follow
from tests.requests import get_error, get_json


async def test_blocked_account_is_listed_once(fan_client, other_fan):
    await block_user(fan_client, other_fan)
    await block_user(fan_client, other_fan)

    assert await list_handles(fan_client, "/blocks") == ["other_fan"]


async def test_block_removes_follows_in_both_directions(fan_client, fan, other_fan, session):
    await create_follow(session, fan, other_fan)
    await create_follow(session, other_fan, fan)

    await block_user(fan_client, other_fan)

    assert await count_rows(session, Follow) == 0


async def test_block_prevents_follows_in_both_directions(
    fan_client, other_fan_client, fan, other_fan
):
    await block_user(fan_client, other_fan)

    assert get_error(await follow_user(fan_client, other_fan)) == (403, "user_blocked")
    assert get_error(await follow_user(other_fan_client, fan)) == (403, "user_blocked")


async def test_concurrent_follow_does_not_outlive_a_block(
    fan_client, other_fan_client, fan, other_fan, session
):
    await asyncio.gather(follow_user(other_fan_client, fan), block_user(fan_client, other_fan))

    assert await count_rows(session, Follow) == 0


async def test_unblock_allows_following_again(fan_client, fan, other_fan, session):
    await create_block(session, fan, other_fan)

    await fan_client.delete("/blocks", params={"userId": str(other_fan.id)})

    assert (await follow_user(fan_client, other_fan)).status_code == 204


async def test_blocked_account_cannot_lift_the_block(fan_client, other_fan_client, fan, other_fan):
    await block_user(fan_client, other_fan)

    await other_fan_client.delete("/blocks", params={"userId": str(fan.id)})

    assert await list_handles(fan_client, "/blocks") == ["other_fan"]


async def test_blocking_oneself_returns_422(fan_client, fan):
    assert (await block_user(fan_client, fan)).status_code == 422


async def test_profile_shows_the_block_to_the_blocker(fan_client, other_fan):
    await block_user(fan_client, other_fan)

    assert (await get_json(fan_client, f"/users/{other_fan.id}"))["isBlocked"] is True


async def test_profile_is_unchanged_for_the_blocked_account(
    fan_client, other_fan_client, fan, other_fan
):
    expected_profile = await get_json(other_fan_client, f"/users/{fan.id}")

    await block_user(fan_client, other_fan)

    assert await get_json(other_fan_client, f"/users/{fan.id}") == expected_profile


async def test_follower_lists_omit_blocked_accounts(fan_client, other_fan, editor, session):
    await create_follow(session, other_fan, editor)

    await block_user(fan_client, other_fan)

    assert await list_handles(fan_client, f"/users/{editor.id}/followers") == []
