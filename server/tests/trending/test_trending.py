from datetime import timedelta

import pytest
from sqlmodel import update

from fanchant.features.scores.service import create_score_snapshot
from fanchant.models.content import ContentItem, ContentStatus
from tests.factories import create_content_item
from tests.feed.requests import get_titles
from tests.fixtures.application import NOW


async def get_trending(client):
    return (await client.get("/trending")).raise_for_status().json()


async def test_items_rank_by_the_formula(guest_client, session):
    await create_content_item(session, like_count=51, published_at=NOW - timedelta(hours=7))
    await create_content_item(
        session, like_count=11, comment_count=5, published_at=NOW - timedelta(hours=2)
    )
    await create_score_snapshot(session, NOW)

    page = await get_trending(guest_client)

    # (11 + 2 * 5 + 3) / 4 ** 1.5 and (51 + 3) / 9 ** 1.5
    assert [item["trendScore"] for item in page["items"]] == pytest.approx([3, 2])


async def test_list_is_the_top_50(guest_client, session):
    for like_count in range(51):
        await create_content_item(session, like_count=like_count, artist_ids=["twice", "bts"])
    await create_score_snapshot(session, NOW)

    page = await get_trending(guest_client)

    assert [item["likeCount"] for item in page["items"]] == list(range(50, 0, -1))


async def test_item_older_than_72_hours_is_omitted(guest_client, session):
    await create_content_item(session, title="Inside", published_at=NOW - timedelta(hours=72))
    await create_content_item(session, title="Outside", published_at=NOW - timedelta(hours=73))
    await create_score_snapshot(session, NOW)

    assert get_titles(await get_trending(guest_client)) == ["Inside"]


async def test_item_hidden_after_the_snapshot_is_omitted(guest_client, session):
    await create_content_item(session)
    await create_score_snapshot(session, NOW)

    await session.exec(update(ContentItem).values(status=ContentStatus.HIDDEN))

    assert get_titles(await get_trending(guest_client)) == []


async def test_muted_word_is_omitted(fan_client, session):
    await create_content_item(session, title="Tour dates")
    await create_content_item(session, title="Setlist spoiler")
    await create_score_snapshot(session, NOW)

    await fan_client.post("/mutes", json={"word": "spoiler", "duration": "day"})

    assert get_titles(await get_trending(fan_client)) == ["Tour dates"]


async def test_saved_note_appears_on_trending(guest_client, editor_client, session):
    item = await create_content_item(session)
    await create_score_snapshot(session, NOW)

    await editor_client.put(f"/editor/trending-notes/{item.id}", json={"note": "Stay for the end"})

    assert (await get_trending(guest_client))["items"][0]["editorNote"] == "Stay for the end"


async def test_deleted_note_leaves_the_list_of_notes(editor_client, session):
    await create_content_item(session, title="Kept", editor_note="First")
    item = await create_content_item(session, title="Cleared", editor_note="Second")

    await editor_client.delete(f"/editor/trending-notes/{item.id}")

    assert get_titles((await editor_client.get("/editor/trending-notes")).json()) == ["Kept"]


async def test_hidden_item_takes_no_note(editor_client, session):
    item = await create_content_item(session, status=ContentStatus.HIDDEN)

    response = await editor_client.put(f"/editor/trending-notes/{item.id}", json={"note": "Hello"})

    assert response.status_code == 404
