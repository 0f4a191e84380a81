from fanchant.models.content import ContentStatus
from fanchant.models.sources import SourceType
from tests.factories import create_artist, create_content_item


async def list_item_ids(client, path):
    return [item["id"] for item in (await client.get(path)).json()["items"]]


def retag_item(editor_client, item, artist_ids):
    return editor_client.put(f"/editor/content/{item.id}/artists", json={"artistIds": artist_ids})


async def test_hidden_item_leaves_the_feed(editor_client, session):
    item = await create_content_item(session)

    await editor_client.post(f"/editor/content/{item.id}/hide")

    assert await list_item_ids(editor_client, "/feed?artists=twice") == []


async def test_restored_item_returns_to_the_feed(editor_client, session):
    item = await create_content_item(session, status=ContentStatus.HIDDEN)

    await editor_client.post(f"/editor/content/{item.id}/restore")

    assert await list_item_ids(editor_client, "/feed?artists=twice") == [str(item.id)]


async def test_hidden_list_omits_live_items_and_withdrawn_articles(editor_client, session):
    item = await create_content_item(session, status=ContentStatus.HIDDEN)
    await create_content_item(session)
    await create_content_item(
        session, status=ContentStatus.HIDDEN, source_type=SourceType.EDITORIAL
    )

    assert await list_item_ids(editor_client, "/editor/hidden-items") == [str(item.id)]


async def test_withdrawn_article_cannot_be_restored_as_an_item(editor_client, session):
    item = await create_content_item(
        session, status=ContentStatus.HIDDEN, source_type=SourceType.EDITORIAL
    )

    response = await editor_client.post(f"/editor/content/{item.id}/restore")

    assert response.status_code == 404


async def test_retagged_item_moves_between_feeds(editor_client, session):
    await create_artist(session, "bts")
    item = await create_content_item(session)

    await retag_item(editor_client, item, ["bts"])

    assert await list_item_ids(editor_client, "/feed?artists=twice") == []
    assert await list_item_ids(editor_client, "/feed?artists=bts") == [str(item.id)]


async def test_retagging_replaces_only_the_artists_hashtags(editor_client, session):
    await create_artist(session, "bts")
    item = await create_content_item(session, hashtags=["twice", "tour"])

    await retag_item(editor_client, item, ["bts"])

    assert (await editor_client.get(f"/content/{item.id}")).json()["hashtags"] == ["bts", "tour"]


async def test_item_without_artists_is_tagged_entertainment(editor_client, session):
    await create_artist(session, "entertainment")
    item = await create_content_item(session)

    await retag_item(editor_client, item, [])

    assert await list_item_ids(editor_client, "/feed?artists=entertainment") == [str(item.id)]


async def test_retagging_with_an_unknown_artist_returns_404(editor_client, session):
    item = await create_content_item(session)

    response = await retag_item(editor_client, item, ["nobody"])

    assert response.status_code == 404
