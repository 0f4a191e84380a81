from datetime import timedelta

import pytest

from fanchant.features.rankings.tasks import rank_artists
from fanchant.models.content import ContentStatus
from fanchant.models.relationships import ArtistFollow
from tests.factories import create_artist, create_missing_artists, create_user, insert_row
from tests.fixtures.application import NOW
from tests.rankings.factories import create_scored_item
from tests.requests import list_items


@pytest.fixture
def compute_hot_scores(guest_client, runtime):
    async def compute_hot_scores():
        await rank_artists(runtime, NOW)
        artists = await list_items(guest_client, "/artists")
        return {artist["id"]: artist["hotScore"] for artist in artists}

    return compute_hot_scores


async def create_artist_follow(session, age):
    await create_missing_artists(session, ["twice"])
    user = await create_user(session)
    await insert_row(
        session, ArtistFollow(user_id=user.id, artist_id="twice", created_at=NOW - age)
    )


async def test_hot_score_adds_new_follows_and_trend_scores(session, compute_hot_scores):
    await create_artist_follow(session, timedelta(hours=1))
    await create_artist_follow(session, timedelta(days=7))
    await create_scored_item(session, 2.5)
    await create_scored_item(session, 0.25, published_at=NOW - timedelta(hours=72))

    assert await compute_hot_scores() == {"twice": 2 + 2.5 + 0.25}


async def test_follow_older_than_7_days_does_not_count(session, compute_hot_scores):
    await create_artist_follow(session, timedelta(days=7, seconds=1))

    assert await compute_hot_scores() == {"twice": 0}


async def test_item_older_than_72_hours_does_not_count(session, compute_hot_scores):
    await create_scored_item(session, 9, published_at=NOW - timedelta(hours=72, seconds=1))

    assert await compute_hot_scores() == {"twice": 0}


async def test_hidden_item_does_not_count(session, compute_hot_scores):
    await create_scored_item(session, 9, status=ContentStatus.HIDDEN)

    assert await compute_hot_scores() == {"twice": 0}


async def test_only_the_latest_snapshot_counts(session, compute_hot_scores):
    await create_scored_item(session, 9, generation=1)
    await create_scored_item(session, 4, generation=2)

    assert await compute_hot_scores() == {"twice": 4}


async def test_item_counts_for_each_artist_except_entertainment(session, compute_hot_scores):
    await create_scored_item(session, 3, artist_ids=["twice", "bts", "entertainment"])

    assert await compute_hot_scores() == {"twice": 3, "bts": 3, "entertainment": 0}


async def test_score_of_an_inactive_artist_is_reset(session, compute_hot_scores):
    await create_artist(session, hot_score=12)

    assert await compute_hot_scores() == {"twice": 0}
