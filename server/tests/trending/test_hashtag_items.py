import unicodedata
from datetime import timedelta

import pytest
from sqlmodel import update

from fanchant.features.scores.service import create_score_snapshot
from fanchant.models.content import ContentItem
from tests.factories import create_content_item
from tests.feed.requests import get_titles
from tests.fixtures.application import NOW


async def get_page(client, hashtag="comeback", **params):
    return (await client.get(f"/hashtags/{hashtag}/items", params=params)).json()


async def create_tagged_items(session, count, *, age_days=0):
    """Return the titles of count items, newest and therefore highest scored first."""
    titles = [f"{age_days} days {index} hours" for index in range(count)]
    for index, title in enumerate(titles):
        published_at = NOW - timedelta(days=age_days, hours=index)
        await create_content_item(
            session, title=title, hashtags=["comeback"], published_at=published_at
        )
    return titles


async def test_matching_items_rank_by_score(guest_client, session):
    await create_content_item(session, title="Low", hashtags=["comeback"], like_count=1)
    await create_content_item(session, title="High", hashtags=["comeback"], like_count=9)
    await create_content_item(session, title="Other", hashtags=["tour"], like_count=99)
    await create_score_snapshot(session, NOW)

    assert get_titles(await get_page(guest_client)) == ["High", "Low"]


@pytest.mark.parametrize("hashtag", ["BTS", "뷔", unicodedata.normalize("NFD", "뷔"), "ลิซ่า"])
async def test_hashtag_matches_in_any_case_and_form(guest_client, session, hashtag):
    await create_content_item(session, title="Tagged", hashtags=["bts", "뷔", "ลิซ่า"])

    assert get_titles(await get_page(guest_client, hashtag)) == ["Tagged"]


@pytest.mark.parametrize("scored_count", [0, 19, 20, 21])
async def test_unscored_items_follow_the_scored_ones(guest_client, session, scored_count):
    expected_titles = await create_tagged_items(session, scored_count)
    expected_titles += await create_tagged_items(session, 30 - scored_count, age_days=40)
    await create_score_snapshot(session, NOW)

    first_page = await get_page(guest_client)
    second_page = await get_page(guest_client, cursor=first_page["nextCursor"])

    assert get_titles(first_page) + get_titles(second_page) == expected_titles


async def test_recompute_between_pages_causes_no_repeat_or_gap(guest_client, session):
    expected_titles = await create_tagged_items(session, 25)
    await create_score_snapshot(session, NOW)
    first_page = await get_page(guest_client)
    last_item = update(ContentItem).filter_by(title=expected_titles[-1])
    await session.exec(last_item.values(like_count=9_000))
    await create_score_snapshot(session, NOW + timedelta(hours=1))

    second_page = await get_page(guest_client, cursor=first_page["nextCursor"])

    assert get_titles(first_page) + get_titles(second_page) == expected_titles


async def test_cursor_of_a_deleted_generation_is_expired(guest_client, session):
    await create_tagged_items(session, 21)
    await create_score_snapshot(session, NOW)
    cursor = (await get_page(guest_client))["nextCursor"]

    await create_score_snapshot(session, NOW + timedelta(days=1))

    assert (await get_page(guest_client, cursor=cursor))["code"] == "cursor_expired"
