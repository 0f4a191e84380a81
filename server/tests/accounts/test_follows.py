import pytest

from fanchant.api.pagination import PAGE_SIZE
from fanchant.models.relationships import Follow
from tests.accounts.requests import follow_user, list_handles
from tests.factories import count_rows, create_block, create_follow, create_post, create_user
from tests.fixtures.application import NOW
from tests.requests import get_json


async def create_followers(session, followee, count):
    for _ in range(count):
        await create_follow(session, await create_user(session), followee)


async def test_follow_appears_in_both_lists(fan_client, fan, other_fan):
    await follow_user(fan_client, other_fan)

    assert await list_handles(fan_client, f"/users/{fan.id}/following") == ["other_fan"]
    assert await list_handles(fan_client, f"/users/{other_fan.id}/followers") == ["fan"]


async def test_repeated_follow_creates_one_row(fan_client, other_fan, session):
    await follow_user(fan_client, other_fan)

    response = await follow_user(fan_client, other_fan)

    assert response.status_code == 204
    assert await count_rows(session, Follow) == 1


async def test_unfollow_deletes_the_row(fan_client, fan, other_fan, session):
    await create_follow(session, fan, other_fan)

    await fan_client.delete("/follows", params={"userId": str(other_fan.id)})

    assert await count_rows(session, Follow) == 0


async def test_following_oneself_returns_422(fan_client, fan):
    assert (await follow_user(fan_client, fan)).status_code == 422


async def test_following_a_deleted_account_returns_404(fan_client, session):
    deleted_fan = await create_user(session, deleted_at=NOW)

    assert (await follow_user(fan_client, deleted_fan)).status_code == 404


async def test_follow_notifies_the_followee(fan_client, other_fan_client, other_fan):
    await follow_user(fan_client, other_fan)

    notifications = (await get_json(other_fan_client, "/notifications"))["items"]
    assert [notification["type"] for notification in notifications] == ["follow"]


async def test_unfollow_retracts_the_notification(fan_client, other_fan_client, other_fan):
    await follow_user(fan_client, other_fan)

    await fan_client.delete("/follows", params={"userId": str(other_fan.id)})

    assert (await get_json(other_fan_client, "/notifications"))["items"] == []


async def test_list_marks_the_fans_whom_the_viewer_follows(fan_client, fan, other_fan, session):
    await create_follow(session, other_fan, fan)
    await create_follow(session, await create_user(session, handle="stranger"), fan)
    await create_follow(session, fan, other_fan)

    followers = (await get_json(fan_client, f"/users/{fan.id}/followers"))["items"]

    state_by_handle = {follower["handle"]: follower["isFollowing"] for follower in followers}
    assert state_by_handle == {"other_fan": True, "stranger": False}


async def test_mutuals_omit_one_way_follows(fan_client, fan, other_fan, session):
    await create_follow(session, fan, other_fan)
    await create_follow(session, other_fan, fan)
    await create_follow(session, fan, await create_user(session))
    await create_follow(session, await create_user(session), fan)

    assert await list_handles(fan_client, "/me/mutuals") == ["other_fan"]


@pytest.mark.parametrize(
    ("query", "expected_handles"), [("@NOVA", ["nova"]), ("_", ["other_fan"]), ("%", [])]
)
async def test_query_matches_a_literal_part_of_the_handle(
    fan_client, fan, other_fan, session, query, expected_handles
):
    await create_follow(session, fan, other_fan)
    await create_follow(session, fan, await create_user(session, handle="nova"))

    handles = await list_handles(fan_client, f"/users/{fan.id}/following", query=query)

    assert handles == expected_handles


async def test_pages_hold_every_follower_once(fan_client, fan, session):
    await create_followers(session, fan, PAGE_SIZE + 3)
    path = f"/users/{fan.id}/followers"

    first_page = await get_json(fan_client, path)
    second_page = await get_json(fan_client, path, cursor=first_page["nextCursor"])

    follower_ids = [follower["id"] for follower in first_page["items"] + second_page["items"]]
    assert len(follower_ids) == len(set(follower_ids)) == PAGE_SIZE + 3


async def test_query_count_is_independent_of_the_row_count(fan_client, fan, session, count_queries):
    path = f"/users/{fan.id}/followers"
    await create_followers(session, fan, 1)
    expected_count = await count_queries(fan_client.get(path))

    await create_followers(session, fan, PAGE_SIZE)

    assert await count_queries(fan_client.get(path)) == expected_count


async def test_suggestions_rank_by_artists_in_common(
    fan_client, other_fan_client, other_fan, session
):
    await create_post(session, await create_user(session, handle="another_fandom"))
    await create_post(session, other_fan)
    await fan_client.post("/artist-follows", json={"artistId": "twice"})
    await other_fan_client.post("/artist-follows", json={"artistId": "twice"})

    assert await list_handles(fan_client, "/me/suggested-fans") == ["other_fan", "another_fandom"]


async def test_suggestions_include_followers(fan_client, fan, other_fan, session):
    await create_follow(session, other_fan, fan)

    assert await list_handles(fan_client, "/me/suggested-fans") == ["other_fan"]


async def test_suggestions_omit_ineligible_accounts(fan_client, fan, other_fan, session):
    blocker = await create_user(session)
    suspended_fan = await create_user(session, suspension_reason="Spam")
    await create_block(session, blocker, fan)
    await create_follow(session, fan, other_fan)
    for author in (fan, other_fan, blocker, suspended_fan):
        await create_post(session, author)

    assert await list_handles(fan_client, "/me/suggested-fans") == []
