import asyncio

import pytest
from sqlmodel import update

from fanchant.api.input_limits import LIMITS
from fanchant.models.artists import Artist
from tests.factories import create_artist
from tests.fixtures.application import NOW
from tests.requests import get_error, get_json


@pytest.fixture(autouse=True)
async def artist(session):
    return await create_artist(session, "twice")


async def follow_artist(client, artist_id="twice"):
    return await client.post("/artist-follows", json={"artistId": artist_id})


async def unfollow_artist(client):
    return await client.delete("/artist-follows", params={"artistId": "twice"})


async def get_follower_count(client):
    return (await get_json(client, "/artists"))["items"][0]["followerCount"]


async def test_followed_artist_is_stored_on_the_account(fan_client):
    await follow_artist(fan_client)

    assert (await get_json(fan_client, "/me"))["followedArtistIds"] == ["twice"]


async def test_concurrent_follows_of_one_account_count_once(fan_client):
    await asyncio.gather(*(follow_artist(fan_client) for _ in range(5)))

    assert await get_follower_count(fan_client) == 1


async def test_repeated_unfollow_lowers_the_count_once(fan_client, other_fan_client):
    await follow_artist(fan_client)
    await follow_artist(other_fan_client)

    await unfollow_artist(fan_client)
    await unfollow_artist(fan_client)

    assert await get_follower_count(fan_client) == 1


async def test_unknown_artist_returns_404(fan_client):
    assert (await follow_artist(fan_client, "unknown")).status_code == 404


async def test_archived_artist_leaves_the_followed_artists(fan_client, session):
    await follow_artist(fan_client)

    await session.exec(update(Artist).values(archived_at=NOW))

    assert (await get_json(fan_client, "/me"))["followedArtistIds"] == []


async def test_follow_over_the_limit_returns_409(fan_client, session, monkeypatch):
    monkeypatch.setattr(LIMITS, "followed_artist_count", 1)
    await create_artist(session, "bts")
    await follow_artist(fan_client)

    response = await follow_artist(fan_client, "bts")

    assert get_error(response) == (409, "artist_follow_limit")
