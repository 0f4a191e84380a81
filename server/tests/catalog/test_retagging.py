from datetime import timedelta
from uuid import uuid4

import pytest

from fanchant.features.tagging.tasks import retag_content
from fanchant.models.artists import Artist, ArtistType
from fanchant.models.content import ContentItem
from tests.catalog.requests import add_artist, edit_artist
from tests.factories import create_artist, create_content_item
from tests.fixtures.application import NOW

ALIAS_FIELDS = {"aliases": ["Macau"]}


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


async def test_new_alias_of_a_soloist_tags_the_group_too(session, runtime, editor_client):
    await add_artist(editor_client, name="Hyeju", type="solo")
    await add_artist(editor_client, members=[{"name": "Hyeju", "soloArtistId": "hyeju"}])
    await retag_content(runtime, NOW)
    item = await create_item(session, title="Olivia Hye visits Macau")
    await edit_artist(editor_client, "hyeju", name="Hyeju", type="solo", aliases=["Olivia Hye"])

    await retag_content(runtime, NOW)

    assert await get_artist_ids(session, item) == ["hyeju", "loossemble"]


@pytest.fixture
def add_and_remove_alias(runtime, editor_client):
    async def add_and_remove_alias(fields=ALIAS_FIELDS):
        await add_artist(editor_client, **fields)
        await retag_content(runtime, NOW)
        await edit_artist(editor_client)

    return add_and_remove_alias


@pytest.mark.parametrize("fields", [ALIAS_FIELDS, {"members": [{"name": "Vivi"} | ALIAS_FIELDS]}])
async def test_removing_an_alias_removes_the_tags_that_it_added(
    session, runtime, add_and_remove_alias, fields
):
    item = await create_item(session, title="A drama films in Macau", hashtags=["drama"])
    await add_and_remove_alias(fields)

    await retag_content(runtime, NOW)

    item = await session.get(ContentItem, item.id)
    assert (item.artist_ids, item.hashtags) == (["entertainment"], ["drama"])


async def test_removing_an_alias_keeps_an_item_that_has_another_name(
    session, runtime, add_and_remove_alias
):
    item = await create_item(session, title="Loossemble visit Macau")
    await add_and_remove_alias()

    await retag_content(runtime, NOW)

    assert await get_artist_ids(session, item) == ["loossemble"]


async def test_removing_an_alias_keeps_a_tag_that_it_did_not_add(
    session, runtime, add_and_remove_alias
):
    await add_and_remove_alias()
    item = await create_item(session, title="Encore night", artist_ids=["loossemble"])

    await retag_content(runtime, NOW)

    assert await get_artist_ids(session, item) == ["loossemble"]


async def test_renamed_artist_keeps_items_with_the_previous_name(session, runtime, editor_client):
    item = await create_item(session, artist_ids=["loossemble"])
    await edit_artist(editor_client, name="Lunaria")

    await retag_content(runtime, NOW)

    assert await get_artist_ids(session, item) == ["loossemble"]


async def test_story_is_split_when_only_some_of_its_items_gain_the_artist(
    session, runtime, editor_client
):
    story_fields = {"story_id": uuid4(), "additional_source_count": 2}
    titles = ["Loossemble visit Macau", "Loossemble in Macau", "Idols visit Macau"]
    items = [await create_item(session, title=title, **story_fields) for title in titles]
    await add_artist(editor_client)

    await retag_content(runtime, NOW)

    items = [await session.get(ContentItem, item.id) for item in items]
    assert [item.additional_source_count for item in items] == [1, 1, 0]


async def test_story_that_an_interrupted_run_retagged_is_split(session, runtime, editor_client):
    await add_artist(editor_client)
    story_id = uuid4()
    await create_item(session, artist_ids=["loossemble"], story_id=story_id)
    item = await create_item(session, title="Idols visit Macau", story_id=story_id)

    await retag_content(runtime, NOW)

    assert (await session.get(ContentItem, item.id)).story_id is None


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
