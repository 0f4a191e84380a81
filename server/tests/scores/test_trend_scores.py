from datetime import timedelta
from uuid import uuid4

import pytest
from sqlmodel import select

from fanchant.features.scores.service import create_score_snapshot
from fanchant.models.content import ContentStatus
from fanchant.models.scores import ScoreSnapshot
from tests.factories import count_rows, create_content_item
from tests.fixtures.application import NOW

# (2 + 2) ^ 1.5 = 8 and (7 + 2) ^ 1.5 = 27
TWO_HOURS_AGO = NOW - timedelta(hours=2)
SEVEN_HOURS_AGO = NOW - timedelta(hours=7)


async def compute_score(session, item):
    await create_score_snapshot(session, NOW)
    return await session.scalar(
        select(ScoreSnapshot.trend_score).where(ScoreSnapshot.item_id == item.id)
    )


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, 3 / 8),
        ({"like_count": 10, "comment_count": 4}, (10 + 2 * 4 + 3) / 8),
        ({"source_engagement_count": 999}, 3 * (1 + 3) / 8),
        ({"like_count": 24, "published_at": SEVEN_HOURS_AGO}, (24 + 3) / 27),
        ({"published_at": NOW - timedelta(minutes=15)}, 3 / 1.5**3),
    ],
)
async def test_score_follows_the_formula(session, fields, expected):
    item = await create_content_item(session, **{"published_at": TWO_HOURS_AGO} | fields)

    assert await compute_score(session, item) == pytest.approx(expected)


@pytest.mark.parametrize("hours_ahead", [2, 9])
async def test_future_item_scores_as_just_published(session, hours_ahead):
    item = await create_content_item(session, published_at=NOW + timedelta(hours=hours_ahead))

    assert await compute_score(session, item) == pytest.approx(3 / 2**1.5)


async def test_only_the_first_item_of_a_story_is_credited_with_its_sources(session):
    story = {"story_id": uuid4(), "additional_source_count": 1}
    first_item = await create_content_item(session, published_at=SEVEN_HOURS_AGO, **story)
    second_item = await create_content_item(session, published_at=TWO_HOURS_AGO, **story)

    scores = [await compute_score(session, item) for item in (first_item, second_item)]

    assert scores == pytest.approx([3 * (1 + 2 * 1) / 27, 3 / 8])


@pytest.mark.parametrize(
    "fields", [{"status": ContentStatus.HIDDEN}, {"published_at": NOW - timedelta(days=31)}]
)
async def test_hidden_or_old_item_is_not_scored(session, fields):
    item = await create_content_item(session, **fields)

    assert await compute_score(session, item) is None


async def test_item_has_one_row_per_artist(session):
    await create_content_item(session, artist_ids=["twice", "bts", "twice"])

    await create_score_snapshot(session, NOW)

    assert await count_rows(session, ScoreSnapshot) == 2


async def test_generations_are_kept_for_two_hours(session):
    await create_content_item(session)

    for minutes in (0, 15, 135):
        await create_score_snapshot(session, NOW + timedelta(minutes=minutes))

    assert set(await session.exec(select(ScoreSnapshot.generation))) == {2, 3}
