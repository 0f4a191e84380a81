import pytest

from fanchant.features.catalog.service import load_catalog
from fanchant.features.search.artists import rebuild_artist_search_keys
from fanchant.models.artists import ArtistMember
from tests.factories import create_artist, insert_row
from tests.search.requests import search


@pytest.fixture
async def artists(session):
    await create_artist(session, "stray-kids", name="Stray Kids", korean_name="스트레이 키즈")
    await create_artist(session, "stayc", name="STAYC", fandom_name="SWITH")
    await insert_row(session, ArtistMember(artist_id="stray-kids", position=0, name="Felix"))
    await rebuild_artist_search_keys(session, ["stray-kids", "stayc"])


async def search_artist_names(client, query):
    return [artist["name"] for artist in (await search(client, query))["artists"]]


@pytest.mark.parametrize(
    ("query", "expected"), [("skz", "Stray Kids"), ("rose", "Rosé"), ("스트레이키즈", "Stray Kids")]
)
async def test_best_match_in_the_catalog_comes_first(session, guest_client, query, expected):
    await load_catalog(session)

    assert (await search_artist_names(guest_client, query))[0] == expected


@pytest.mark.parametrize("query", ["str", "KIDS", "straykids", "스트ㄹ"])
async def test_start_of_any_word_matches(artists, guest_client, query):
    assert await search_artist_names(guest_client, query) == ["Stray Kids"]


@pytest.mark.parametrize(
    "query", ["stray kds", "stray kidds", "strey kids", "stary kids", "스트래이키즈"]
)
async def test_one_typo_matches(artists, guest_client, query):
    assert await search_artist_names(guest_client, query) == ["Stray Kids"]


@pytest.mark.parametrize("query", ["stray kids comeback", "Felix stray kids"])
async def test_name_followed_by_other_words_matches(artists, guest_client, query):
    assert await search_artist_names(guest_client, query) == ["Stray Kids"]


async def test_part_of_a_name_followed_by_other_words_does_not_match(artists, guest_client):
    assert await search_artist_names(guest_client, "stray cats") == []


async def test_fandom_name_matches(artists, guest_client):
    assert await search_artist_names(guest_client, "swith") == ["STAYC"]


async def test_member_match_names_the_member(artists, guest_client):
    [artist] = (await search(guest_client, "felix"))["artists"]

    assert (artist["id"], artist["memberName"]) == ("stray-kids", "Felix")


@pytest.mark.parametrize("query", ["%", "_", "\\"])
async def test_wildcard_matches_no_artist(artists, guest_client, query):
    assert await search_artist_names(guest_client, query) == []


async def test_archived_artist_is_not_found(artists, guest_client, editor_client):
    await editor_client.post("/editor/artists/stayc/archive")

    assert await search_artist_names(guest_client, "stayc") == []
