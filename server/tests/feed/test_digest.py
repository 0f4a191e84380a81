from datetime import timedelta
from uuid import uuid4

from fanchant.features.feed.digest import CANDIDATES_PER_ARTIST
from fanchant.models.sources import SourceType
from tests.factories import create_content_item
from tests.feed.requests import get_titles, mute_target
from tests.fixtures.application import NOW

SINCE = NOW - timedelta(hours=8)


async def get_titles_by_artist(client):
    parameters = {"artists": ["twice", "iu"], "since": SINCE.isoformat()}
    digest = (await client.get("/digest", params=parameters)).raise_for_status().json()
    return {section["artistId"]: get_titles(section) for section in digest["sections"]}


async def test_busy_artist_does_not_displace_a_quiet_one(guest_client, session):
    for artist_id, item_count in [("twice", 300), ("iu", 2)]:
        for _ in range(item_count):
            await create_content_item(session, title=artist_id, artist_ids=[artist_id])

    assert await get_titles_by_artist(guest_client) == {"twice": ["twice"] * 3, "iu": ["iu"] * 2}


async def test_official_item_comes_first(guest_client, session):
    await create_content_item(session, title="news")
    await create_content_item(
        session,
        title="official",
        source_type=SourceType.OFFICIAL,
        published_at=NOW - timedelta(hours=7),
    )

    assert await get_titles_by_artist(guest_client) == {"twice": ["official", "news"]}


async def test_item_from_before_since_is_not_listed(guest_client, session):
    await create_content_item(session, published_at=SINCE)

    assert await get_titles_by_artist(guest_client) == {}


async def test_story_is_listed_once(guest_client, session):
    story_id = uuid4()
    await create_content_item(session, title="tour", id=story_id, story_id=story_id)
    await create_content_item(session, title="tour", story_id=story_id)

    assert await get_titles_by_artist(guest_client) == {"twice": ["tour"]}


async def test_widely_covered_story_does_not_displace_other_items(guest_client, session):
    story_id = uuid4()
    for _ in range(CANDIDATES_PER_ARTIST):
        await create_content_item(session, title="tour", story_id=story_id)
    await create_content_item(session, title="interview", published_at=NOW - timedelta(hours=7))

    assert await get_titles_by_artist(guest_client) == {"twice": ["tour", "interview"]}


async def test_item_of_two_artists_is_listed_under_the_quieter_one(guest_client, session):
    await create_content_item(session, title="duet", artist_ids=["twice", "iu"])
    await create_content_item(session, title="tour")

    assert await get_titles_by_artist(guest_client) == {"iu": ["duet"], "twice": ["tour"]}


async def test_official_only_applies(fan_client, session):
    await create_content_item(session, title="rumour")
    await create_content_item(session, title="notice", source_type=SourceType.OFFICIAL)

    await fan_client.patch("/feed-controls", json={"officialOnlyArtistIds": ["twice"]})

    assert await get_titles_by_artist(fan_client) == {"twice": ["notice"]}


async def test_mutes_apply(fan_client, session):
    await create_content_item(session, title="spoiler")
    await create_content_item(session, title="news")

    await mute_target(fan_client, word="spoiler")

    assert await get_titles_by_artist(fan_client) == {"twice": ["news"]}
