from sqlmodel import delete

from fanchant.models.content import ContentStatus
from fanchant.models.scores import ScoreGeneration, ScoreSnapshot
from tests.factories import create_content_item, insert_row
from tests.feed.requests import get_feed_page, get_titles
from tests.fixtures.application import NOW


async def create_items(session, count):
    return [await create_content_item(session, title=f"{index:02}") for index in range(count)]


async def create_snapshot(session, generation, ranked_items):
    await insert_row(session, ScoreGeneration(generation=generation, computed_at=NOW))
    for rank, item in enumerate(ranked_items, start=1):
        snapshot = ScoreSnapshot(
            generation=generation, artist_id="twice", trend_score=1 / rank, item_id=item.id
        )
        await insert_row(session, snapshot)


async def test_popular_is_ordered_by_the_latest_scores(guest_client, session):
    items = await create_items(session, 3)
    await create_snapshot(session, 1, items)
    await create_snapshot(session, 2, reversed(items))

    assert get_titles(await get_feed_page(guest_client, kind="popular")) == ["02", "01", "00"]


async def test_recompute_between_pages_causes_no_repeat_or_gap(guest_client, session):
    items = await create_items(session, 25)
    await create_snapshot(session, 1, items)
    first_page = await get_feed_page(guest_client, kind="popular")
    await create_snapshot(session, 2, reversed(items))

    second_page = await get_feed_page(guest_client, kind="popular", cursor=first_page["nextCursor"])

    assert get_titles(first_page) + get_titles(second_page) == [item.title for item in items]


async def test_item_hidden_after_the_snapshot_is_not_listed(guest_client, session):
    item = await create_content_item(session, status=ContentStatus.HIDDEN)
    await create_snapshot(session, 1, [item])

    assert get_titles(await get_feed_page(guest_client, kind="popular")) == []


async def test_cursor_of_a_deleted_generation_is_reported(guest_client, session):
    await create_snapshot(session, 1, await create_items(session, 21))
    cursor = (await get_feed_page(guest_client, kind="popular"))["nextCursor"]
    await session.exec(delete(ScoreSnapshot))
    await session.exec(delete(ScoreGeneration))

    response = await guest_client.get("/feed", params={"kind": "popular", "cursor": cursor})

    assert response.json()["code"] == "cursor_expired"
