from datetime import timedelta

import pytest

from fanchant.features.tagging.tasks import retag_content
from fanchant.models.artists import Artist, ArtistType
from fanchant.models.content import ContentItem
from tests.catalog.requests import add_artist, edit_artist
from tests.factories import create_artist, create_content_item
from tests.fixtures.application import NOW


@pytest.fixture(autouse=True)
async def entertainment(session):
    await create_artist(session, "entertainment", type=ArtistType.ENTERTAINMENT)


async def create_item(session, **fields):
    defaults = {"title": "Loossemble visit Macau", "artist_ids": ["entertainment"]}
    return await create_content_item(session, **defaults | fields)


async def get_artist_ids(session, item):
    return (await session.get(ContentItem, item.id)).artist_ids


async def test_adding_an_artist_queues_the_job(editor_client, adapters):
    await add_artist(editor_client)

    assert adapters.job_queue.job_names == ["retag_content"]


async def test_added_artist_gets_recent_items_in_its_feed(session, runtime, editor_client):
    item = await create_item(session)
    await add_artist(editor_client)

    await retag_content(runtime, NOW)

    [feed_item] = (await editor_client.get("/feed?artists=loossemble")).json()["items"]
    assert (feed_item["id"], feed_item["artistIds"]) == (str(item.id), ["loossemble"])


async def test_item_older_than_30_days_is_not_retagged(session, runtime, editor_client):
    item = await create_item(session, published_at=NOW - timedelta(days=31))
    await add_artist(editor_client)

    await retag_content(runtime, NOW)

    assert await get_artist_ids(session, item) == ["entertainment"]


async def test_editors_tags_are_kept(session, runtime, editor_client):
    item = await create_item(session, has_editor_tags=True)
    await add_artist(editor_client)

    await retag_content(runtime, NOW)

    assert await get_artist_ids(session, item) == ["entertainment"]


async def test_other_artists_are_kept(session, runtime, editor_client):
    item = await create_item(session, artist_ids=["twice"])
    await add_artist(editor_client)

    await retag_content(runtime, NOW)

    assert await get_artist_ids(session, item) == ["twice", "loossemble"]


async def test_renamed_artist_gets_items_with_the_new_name(session, runtime, editor_client):
    await create_artist(session, "loossemble")
    item = await create_item(session, title="Lunaria visit Macau")
    await edit_artist(editor_client, name="Lunaria")

    await retag_content(runtime, NOW)

    assert await get_artist_ids(session, item) == ["loossemble"]


async def test_archiving_moves_items_of_any_age_to_entertainment(session, runtime, editor_client):
    item = await create_item(
        session, artist_ids=["loossemble"], published_at=NOW - timedelta(days=400)
    )
    await editor_client.post("/editor/artists/loossemble/archive")

    await retag_content(runtime, NOW)

    [feed_item] = (await editor_client.get("/feed?artists=entertainment")).json()["items"]
    assert feed_item["id"] == str(item.id)


async def test_archiving_leaves_a_shared_item_to_its_other_artist(session, runtime, editor_client):
    item = await create_item(session, artist_ids=["loossemble", "twice"])
    await editor_client.post("/editor/artists/loossemble/archive")

    await retag_content(runtime, NOW)

    assert await get_artist_ids(session, item) == ["twice"]


async def test_restored_artist_gets_recent_items_back(session, runtime, editor_client):
    await create_artist(session, "loossemble", archived_at=NOW)
    item = await create_item(session)
    await editor_client.post("/editor/artists/loossemble/restore")

    await retag_content(runtime, NOW)

    assert await get_artist_ids(session, item) == ["loossemble"]


async def test_job_clears_the_request(session, runtime, editor_client):
    await add_artist(editor_client)

    await retag_content(runtime, NOW)

    assert (await session.get(Artist, "loossemble")).retag_request_count == 0
