from datetime import timedelta

import pytest

from fanchant.features.rankings.song_mentions import find_candidate_names
from fanchant.features.rankings.songs import CHART_SIZE
from fanchant.features.rankings.tasks import rank_songs
from tests.fixtures.application import NOW
from tests.music.factories import create_album, create_music_video
from tests.rankings.factories import create_scored_item
from tests.requests import list_items


@pytest.fixture
def compute_chart(guest_client, runtime):
    async def compute_chart():
        await rank_songs(runtime, NOW)
        return await list_items(guest_client, "/songs")

    return compute_chart


def get_titles(songs):
    return [song["title"] for song in songs]


@pytest.mark.parametrize(
    ("headline", "name"),
    [
        ("aespa’s “Drama” Hits 300 Million Views", "drama"),
        ("에스파, '자각몽'으로 1위", "자각몽"),
        ("Supernova stays at the top for another week", "supernova"),
        ("Watch aespa Perform Black Mamba In Tokyo", "black mamba"),
    ],
)
def test_headline_names_a_song(headline, name):
    assert name in find_candidate_names(headline, artist_name="aespa")


@pytest.mark.parametrize(
    ("headline", "name"),
    [
        ("Karina Confirmed For New Drama", "drama"),
        ("Karina joins the cast of a weekend drama", "drama"),
        ("Dramatic finale closes the tour", "drama"),
        ("MONSTA X announce their next tour", "x"),
    ],
)
def test_common_word_does_not_name_a_song(headline, name):
    assert name not in find_candidate_names(headline, artist_name="MONSTA X")


async def test_songs_rank_by_the_sum_of_their_items(session, compute_chart):
    await create_album(session, ["STRAWBERRY", "HOT", "FANCY"])
    await create_scored_item(session, 3, title="‘HOT’ climbs the chart")
    await create_scored_item(session, 2, title="‘Fancy’ turns seven")
    await create_scored_item(session, 2, title="‘FANCY’ closes the show")

    assert get_titles(await compute_chart()) == ["FANCY", "HOT", "STRAWBERRY"]


async def test_equal_scores_rank_by_release_date(session, compute_chart):
    await create_album(session, ["TT"], release_date="2016-10-24")
    await create_album(session, ["FANCY"], release_date="2019")

    assert get_titles(await compute_chart()) == ["FANCY", "TT"]


async def test_item_counts_only_for_its_own_artist(session, compute_chart):
    await create_album(session, ["HOT"], artist_id="seventeen", release_date="2022")
    await create_album(session, ["HOT"], artist_id="twice", release_date="2019")
    await create_scored_item(session, 3, title="‘HOT’ climbs the chart", artist_ids=["twice"])

    assert [song["artistId"] for song in await compute_chart()] == ["twice", "seventeen"]


async def test_song_has_its_first_album_and_first_video(session, compute_chart):
    await create_album(session, ["FANCY", "Fancy -Japanese ver.-"], release_date="2020")
    album = await create_album(session, ["FANCY"], release_date="2019")
    await create_music_video(session, title="Fancy")
    video = await create_music_video(session, title="Fancy", published_at=NOW - timedelta(days=1))

    [song] = await compute_chart()

    assert (song["albumId"], song["musicVideoId"]) == (str(album.id), str(video.id))


async def test_unreleased_album_is_not_ranked(session, compute_chart):
    await create_album(session, release_date="2027-02-01")

    assert await compute_chart() == []


async def test_chart_has_a_fixed_size(session, compute_chart):
    await create_album(session, [f"Track {index}" for index in range(CHART_SIZE + 1)])

    assert [song["rank"] for song in await compute_chart()] == list(range(1, CHART_SIZE + 1))


async def test_second_ranking_gives_the_same_chart(session, compute_chart):
    await create_album(session, ["FANCY", "HOT"])

    assert await compute_chart() == await compute_chart()


async def test_deleted_album_leaves_the_chart_at_once(editor_client, session, compute_chart):
    album = await create_album(session)
    await compute_chart()

    await editor_client.delete(f"/editor/albums/{album.id}")

    assert await list_items(editor_client, "/songs") == []
