from datetime import timedelta
from uuid import uuid4

import pytest

from fanchant.features.feed_controls.purge import purge_user_rows
from fanchant.models.content import MediaKind
from fanchant.models.feed_controls import Mute
from fanchant.models.sources import Source, SourceType
from tests.factories import count_rows, create_content_item, insert_row
from tests.feed.requests import get_feed_page, get_titles, mute_target
from tests.fixtures.application import NOW


@pytest.fixture
async def source(session):
    source = Source(url="https://wire.example/rss", name="Wire", source_type=SourceType.NEWS)
    return await insert_row(session, source)


@pytest.fixture
async def story(session, source):
    story_id = uuid4()
    earlier = NOW - timedelta(hours=1)
    await create_content_item(
        session,
        id=story_id,
        title="first",
        story_id=story_id,
        source_id=source.id,
        published_at=earlier,
    )
    await create_content_item(session, title="second", story_id=story_id)


@pytest.fixture
async def story_with_official_photo(session):
    story_id = uuid4()
    earlier = NOW - timedelta(hours=1)
    await create_content_item(session, title="report", story_id=story_id, published_at=earlier)
    await create_content_item(
        session,
        title="poster",
        story_id=story_id,
        source_type=SourceType.OFFICIAL,
        media_kind=MediaKind.PHOTO,
    )


@pytest.mark.parametrize(
    ("word", "title"),
    [
        ("Spoiler", "A SPOILER: the finale"),
        ("열애", "열애설을 부인했다"),
        ("f(x)", "f(x) reunite"),
        ("girls' day", "Girls’ Day return"),
        ("world  tour", "The world tour"),
        ("#spoilers", "Setlist spoilers ahead"),
    ],
)
async def test_muted_word_hides_the_item(fan_client, session, word, title):
    await create_content_item(session, title=title)

    await mute_target(fan_client, word=word)

    assert get_titles(await get_feed_page(fan_client)) == []


@pytest.mark.parametrize("word", ["ive", ".*", "%", "\\"])
async def test_muted_word_is_a_whole_literal_word(fan_client, session, word):
    await create_content_item(session, title="Live tonight")

    await mute_target(fan_client, word=word)

    assert get_titles(await get_feed_page(fan_client)) == ["Live tonight"]


async def test_muted_source_hides_only_its_items(fan_client, session, source):
    await create_content_item(session, title="muted", source_id=source.id)
    await create_content_item(session, title="other")

    await mute_target(fan_client, sourceId=str(source.id))

    assert get_titles(await get_feed_page(fan_client)) == ["other"]


async def test_mute_does_not_apply_to_other_fans(fan_client, other_fan_client, session):
    await create_content_item(session, title="spoiler")

    await mute_target(fan_client, word="spoiler")

    assert get_titles(await get_feed_page(other_fan_client)) == ["spoiler"]


@pytest.mark.parametrize(
    ("duration", "elapsed_days", "expected_titles"),
    [("day", 1, ["spoiler"]), ("week", 6, []), ("week", 7, ["spoiler"]), ("unlimited", 29, [])],
)
async def test_mute_lasts_for_its_duration(
    fan_client, session, clock, duration, elapsed_days, expected_titles
):
    await create_content_item(session, title="spoiler")
    await mute_target(fan_client, word="spoiler", duration=duration)

    clock.advance(days=elapsed_days)

    assert get_titles(await get_feed_page(fan_client)) == expected_titles


async def test_muting_a_word_again_renews_one_mute(fan_client):
    await mute_target(fan_client, word="spoiler")

    controls = await mute_target(fan_client, word="Spoiler", duration="unlimited")

    assert [mute["expiresAt"] for mute in controls["mutes"]] == [None]


async def test_another_fan_cannot_delete_a_mute(fan_client, other_fan_client, session):
    [mute] = (await mute_target(fan_client, word="spoiler"))["mutes"]

    await other_fan_client.delete(f"/mutes/{mute['id']}")

    assert await count_rows(session, Mute) == 1


async def test_page_stays_full_below_many_muted_items(fan_client, session):
    for _ in range(40):
        await create_content_item(session, title="spoiler")
        await create_content_item(session, title="news", published_at=NOW - timedelta(hours=1))

    await mute_target(fan_client, word="spoiler")

    assert get_titles(await get_feed_page(fan_client)) == ["news"] * 20


async def test_official_only_hides_the_other_items_of_that_artist(fan_client, session):
    await create_content_item(session, title="official", source_type=SourceType.OFFICIAL)
    await create_content_item(session, title="rumour")
    await create_content_item(session, title="duet", artist_ids=["twice", "bts"])

    await fan_client.patch("/feed-controls", json={"officialOnlyArtistIds": ["twice"]})

    page = await get_feed_page(fan_client, artists=["twice", "bts"])
    assert set(get_titles(page)) == {"official", "duet"}


@pytest.mark.usefixtures("story")
async def test_every_item_of_a_story_is_listed_by_default(fan_client):
    assert get_titles(await get_feed_page(fan_client)) == ["second", "first"]


@pytest.mark.usefixtures("story")
async def test_grouped_story_is_listed_once(fan_client):
    await fan_client.patch("/feed-controls", json={"groupsStories": True})

    assert get_titles(await get_feed_page(fan_client)) == ["first"]


@pytest.mark.usefixtures("story")
async def test_grouped_story_survives_muting_its_first_source(fan_client, source):
    await fan_client.patch("/feed-controls", json={"groupsStories": True})

    await mute_target(fan_client, sourceId=str(source.id))

    assert get_titles(await get_feed_page(fan_client)) == ["second"]


@pytest.mark.usefixtures("story_with_official_photo")
async def test_grouped_story_shows_its_official_item_under_official_only(fan_client):
    preference = {"groupsStories": True, "officialOnlyArtistIds": ["twice"]}

    await fan_client.patch("/feed-controls", json=preference)

    assert get_titles(await get_feed_page(fan_client)) == ["poster"]


@pytest.mark.usefixtures("story_with_official_photo")
async def test_grouped_story_shows_its_first_item_of_the_filtered_kind(fan_client):
    await fan_client.patch("/feed-controls", json={"groupsStories": True})

    assert get_titles(await get_feed_page(fan_client, kind="photo")) == ["poster"]


async def test_purge_deletes_the_mutes(fan_client, fan, session):
    await mute_target(fan_client, word="spoiler")

    await purge_user_rows(session, fan.id)

    assert await count_rows(session, Mute) == 0


async def test_deleted_source_cannot_be_muted(editor_client, source):
    await editor_client.delete(f"/editor/sources/{source.id}")

    response = await editor_client.post(
        "/mutes", json={"sourceId": str(source.id), "duration": "day"}
    )

    assert response.status_code == 404
