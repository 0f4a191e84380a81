import pytest

from fanchant.features.catalog.service import load_catalog
from tests.catalog.requests import add_artist
from tests.search.requests import request_search


@pytest.fixture
async def artists(editor_client):
    await add_artist(
        editor_client, name="Stray Kids", koreanName="스트레이 키즈", members=[{"name": "Felix"}]
    )
    await add_artist(editor_client, name="STAYC", fandomName="SWITH")


async def search_artist_names(client, query):
    return [artist["name"] for artist in (await request_search(client, query))["artists"]]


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
    [artist] = (await request_search(guest_client, "felix"))["artists"]

    assert (artist["id"], artist["memberName"]) == ("stray-kids", "Felix")


@pytest.mark.parametrize("query", ["%", "_", "\\"])
async def test_wildcard_matches_no_artist(artists, guest_client, query):
    assert await search_artist_names(guest_client, query) == []


async def test_archived_artist_is_not_found(artists, guest_client, editor_client):
    await editor_client.post("/editor/artists/stayc/archive")

    assert await search_artist_names(guest_client, "stayc") == []
