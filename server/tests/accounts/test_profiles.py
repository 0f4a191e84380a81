from datetime import timedelta

from fanchant.models.posts import PostStatus
from tests.factories import create_follow, create_post, create_user
from tests.fixtures.application import NOW
from tests.requests import get_json


async def test_profile_counts_followers_and_followees(fan_client, fan, other_fan, editor, session):
    await create_follow(session, fan, other_fan)
    await create_follow(session, editor, other_fan)
    await create_follow(session, other_fan, editor)

    profile = await get_json(fan_client, f"/users/{other_fan.id}")

    assert (profile["followerCount"], profile["followingCount"]) == (2, 1)


async def test_follower_count_omits_deleted_accounts(fan_client, fan, session):
    await create_follow(session, await create_user(session, deleted_at=NOW), fan)

    assert (await get_json(fan_client, f"/users/{fan.id}"))["followerCount"] == 0


async def test_post_count_covers_only_own_live_posts(fan_client, fan, other_fan, session):
    await create_post(session, other_fan)
    for status in PostStatus:
        await create_post(session, fan, status=status)

    assert (await get_json(fan_client, f"/users/{fan.id}"))["postCount"] == 1


async def test_banner_is_the_latest_post_image(fan_client, fan, session):
    await create_post(session, fan, thumb_url="https://media.example/new.jpg")
    await create_post(
        session, fan, thumb_url="https://media.example/old.jpg", created_at=NOW - timedelta(days=1)
    )

    profile = await get_json(fan_client, f"/users/{fan.id}")

    assert profile["bannerUrl"] == "https://media.example/new.jpg"


async def test_profile_states_each_direction_of_the_follow(fan_client, fan, other_fan, session):
    await create_follow(session, other_fan, fan)

    profile = await get_json(fan_client, f"/users/{other_fan.id}")

    assert (profile["followsViewer"], profile["isFollowing"]) == (True, False)


async def test_account_without_a_handle_has_no_profile(fan_client, session):
    new_account = await create_user(session, handle=None)

    assert (await fan_client.get(f"/users/{new_account.id}")).status_code == 404


async def test_guest_cannot_read_a_profile(guest_client, fan):
    assert (await guest_client.get(f"/users/{fan.id}")).status_code == 401
