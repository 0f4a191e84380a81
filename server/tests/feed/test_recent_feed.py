from datetime import timedelta

import pytest

from fanchant.models.content import ContentStatus, MediaKind
from fanchant.models.likes import Like
from fanchant.models.relationships import ArtistFollow
from tests.factories import create_content_item, insert_row
from tests.feed.requests import get_feed_page, get_titles
from tests.fixtures.application import NOW


async def test_feed_has_only_items_of_the_requested_artists(guest_client, session):
    for artist_id in ["twice", "bts", "iu"]:
        await create_content_item(session, title=artist_id, artist_ids=[artist_id])

    page = await get_feed_page(guest_client, artists=["twice", "bts"])

    assert set(get_titles(page)) == {"twice", "bts"}


async def test_feed_defaults_to_the_followed_artists(fan_client, fan, session):
    for artist_id in ["twice", "bts"]:
        await create_content_item(session, title=artist_id, artist_ids=[artist_id])
    await insert_row(session, ArtistFollow(user_id=fan.id, artist_id="bts", created_at=NOW))

    response = await fan_client.get("/feed")

    assert get_titles(response.json()) == ["bts"]


async def test_feed_is_newest_first(guest_client, session):
    await create_content_item(session, title="older", published_at=NOW - timedelta(hours=1))
    await create_content_item(session, title="newer")

    assert get_titles(await get_feed_page(guest_client)) == ["newer", "older"]


async def test_item_of_two_requested_artists_appears_once(guest_client, session):
    await create_content_item(session, title="duet", artist_ids=["twice", "bts"])

    assert get_titles(await get_feed_page(guest_client, artists=["twice", "bts"])) == ["duet"]


async def test_kind_filters_by_media_kind(guest_client, session):
    await create_content_item(session, title="loop", media_kind=MediaKind.GIF)
    await create_content_item(session, title="story")

    assert get_titles(await get_feed_page(guest_client, kind="gif")) == ["loop"]


async def test_hidden_item_is_not_listed(guest_client, session):
    await create_content_item(session, status=ContentStatus.HIDDEN)

    assert get_titles(await get_feed_page(guest_client)) == []


async def test_is_liked_belongs_to_the_viewer(fan_client, other_fan_client, fan, session):
    item = await create_content_item(session)
    await insert_row(session, Like(user_id=fan.id, content_item_id=item.id, created_at=NOW))

    pages = [await get_feed_page(client) for client in (fan_client, other_fan_client)]

    assert [page["items"][0]["isLiked"] for page in pages] == [True, False]


async def test_item_arriving_between_pages_causes_no_repeat_or_gap(guest_client, session):
    expected_titles = [f"{index:02}" for index in range(25)]
    for title in expected_titles:
        await create_content_item(session, title=title)
    first_page = await get_feed_page(guest_client)
    await create_content_item(session, published_at=NOW + timedelta(minutes=1))

    second_page = await get_feed_page(guest_client, cursor=first_page["nextCursor"])

    assert sorted(get_titles(first_page) + get_titles(second_page)) == expected_titles


async def test_full_page_takes_one_query(fan_client, session, count_queries):
    for _ in range(21):
        await create_content_item(session)

    assert await count_queries(fan_client.get("/feed?artists=twice")) == 1


@pytest.mark.parametrize("url", ["/feed", "/feed?artists=twice", "/feed?kind=popular"])
async def test_revoked_session_returns_401(fan_client, session, url):
    await create_content_item(session)
    await fan_client.delete("/auth/session")

    response = await fan_client.get(url)

    assert response.status_code == 401
