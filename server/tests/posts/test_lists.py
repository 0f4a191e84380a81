import unicodedata
from datetime import timedelta

import pytest

from fanchant.features.posts.lists import SCANNED_POST_COUNT
from fanchant.models.posts import Post, PostArtistLink, PostStatus
from tests.factories import create_block, create_follow, create_post, create_user, insert_row
from tests.fixtures.application import NOW
from tests.posts.requests import fetch_post, list_captions, publish_post

parametrize_filters = pytest.mark.parametrize(
    "params",
    [
        {},
        {"following": True},
        {"artistId": "twice"},
        {"hashtag": "encore"},
        {"following": True, "artistId": "twice", "hashtag": "encore"},
    ],
    ids=str,
)


async def create_linked_post(session, author, **fields):
    post = await create_post(session, author, hashtags=["encore"], **fields)
    link = PostArtistLink(artist_id="twice", created_at=post.created_at, post_id=post.id)
    await insert_row(session, link)


@pytest.fixture
async def followed_fan(session, fan, other_fan):
    await create_follow(session, fan, other_fan)
    return other_fan


async def test_guest_cannot_list_posts(guest_client):
    assert (await guest_client.get("/posts")).status_code == 401


async def test_following_finds_a_post_beyond_the_scan(session, fan, fan_client, followed_fan):
    await create_post(session, followed_fan, caption="old", created_at=NOW - timedelta(days=1))
    fields = {"caption": "new", "artist_ids": [], "status": PostStatus.LIVE, "created_at": NOW}
    session.add_all(
        Post(author_id=fan.id, client_post_id=str(index), **fields)
        for index in range(SCANNED_POST_COUNT)
    )
    await session.flush()

    assert await list_captions(fan_client, following=True) == ["old"]


async def test_following_lists_only_followed_fans(session, fan, fan_client, followed_fan):
    await create_post(session, followed_fan, caption="followed")
    await create_post(session, await create_user(session), caption="not followed")
    await create_post(session, fan, caption="own")

    assert await list_captions(fan_client, following=True) == ["followed"]


async def test_artist_tab_lists_posts_with_that_tag(fan_client):
    await publish_post(fan_client, caption="both", artistIds=["twice", "bts"])
    await publish_post(fan_client, caption="other", artistIds=["twice"])

    assert await list_captions(fan_client, artistId="bts") == ["both"]


async def test_author_filter_lists_that_fans_posts(session, fan, other_fan, fan_client):
    await create_post(session, fan, caption="own")
    await create_post(session, other_fan, caption="other")

    assert await list_captions(fan_client, authorId=str(other_fan.id)) == ["other"]


async def test_hashtag_matches_in_any_case_and_normalization_form(fan_client):
    await publish_post(fan_client, caption="#BTS뷔")
    await publish_post(fan_client, caption="#BTS")

    captions = await list_captions(fan_client, hashtag=unicodedata.normalize("NFD", "#Bts뷔"))

    assert captions == ["#BTS뷔"]


@parametrize_filters
async def test_pages_hold_every_post_once_newest_first(session, fan_client, followed_fan, params):
    for index in range(45):
        created_at = NOW - timedelta(minutes=index)
        await create_linked_post(session, followed_fan, caption=str(index), created_at=created_at)

    assert await list_captions(fan_client, **params) == [str(index) for index in range(45)]


@parametrize_filters
async def test_blocked_author_is_hidden(session, fan, fan_client, followed_fan, params):
    await create_linked_post(session, followed_fan)
    await create_block(session, fan, followed_fan)

    assert await list_captions(fan_client, **params) == []


@parametrize_filters
async def test_query_count_is_independent_of_the_row_count(
    session, fan_client, followed_fan, count_queries, params
):
    await create_linked_post(session, followed_fan)
    single_row_count = await count_queries(fan_client.get("/posts", params=params))
    for _ in range(19):
        await create_linked_post(session, followed_fan)

    assert await count_queries(fan_client.get("/posts", params=params)) == single_row_count


@pytest.mark.parametrize("status", [PostStatus.UPLOADING, PostStatus.FAILED, PostStatus.REMOVED])
async def test_only_live_posts_are_listed(session, fan, fan_client, status):
    await create_post(session, fan, status=status)

    assert await list_captions(fan_client) == []


async def test_deleted_author_is_hidden(session, fan_client):
    await create_post(session, await create_user(session, deleted_at=NOW))

    assert await list_captions(fan_client) == []


async def test_author_is_marked_as_followed(fan_client, other_fan_client, followed_fan):
    post = await publish_post(other_fan_client)

    assert (await fetch_post(fan_client, post))["author"]["isFollowing"]


async def test_post_is_marked_as_liked_only_for_the_fan_who_liked_it(fan_client, other_fan_client):
    post = await publish_post(other_fan_client)

    await fan_client.post("/likes", json={"targetType": "post", "targetId": post["id"]})

    assert (await fetch_post(fan_client, post))["isLiked"]
    assert not (await fetch_post(other_fan_client, post))["isLiked"]
