import pytest

from tests.factories import create_artist
from tests.music.factories import create_album, create_music_video
from tests.music.requests import ALBUM_FIELDS, list_albums

COVER_URL = "https://covers.example/front.jpg"


async def test_partial_dates_sort_among_full_dates(guest_client, session):
    for release_date in ["2020", "", "2021-06", "2020-10-26"]:
        await create_album(session, release_date=release_date)

    albums = await list_albums(guest_client)

    assert [album["releaseDate"] for album in albums] == ["2021-06", "2020-10-26", "2020", ""]


async def test_pages_hold_each_album_once(guest_client, session):
    expected_ids = [str((await create_album(session)).id) for _ in range(21)]

    first_page = (await guest_client.get("/artists/twice/albums")).json()
    params = {"cursor": first_page["nextCursor"]}
    second_page = (await guest_client.get("/artists/twice/albums", params=params)).json()

    albums = first_page["items"] + second_page["items"]
    assert sorted(album["id"] for album in albums) == sorted(expected_ids)


async def test_query_count_is_independent_of_the_album_count(guest_client, session, count_queries):
    await create_album(session)
    expected_count = await count_queries(guest_client.get("/artists/twice/albums"))
    for _ in range(19):
        await create_album(session)

    assert await count_queries(guest_client.get("/artists/twice/albums")) == expected_count


async def test_artist_without_albums_has_an_empty_list(guest_client, session):
    await create_artist(session)

    assert await list_albums(guest_client) == []


async def test_only_the_original_track_links_to_its_video(guest_client, session):
    album = await create_album(session, ["팬시 (FANCY)", "FANCY (Japanese ver.)", "HOT"])
    video = await create_music_video(session, title="Fancy")

    tracks = (await guest_client.get(f"/albums/{album.id}")).json()["tracks"]

    assert [track["musicVideoId"] for track in tracks] == [str(video.id), None, None]


async def test_created_album_is_listed_with_its_track_count(editor_client, guest_client, session):
    await create_artist(session)

    await editor_client.post("/editor/albums", json=ALBUM_FIELDS)

    [album] = await list_albums(guest_client)
    assert (album["title"], album["trackCount"]) == ("With YOU-th", 2)


async def test_update_replaces_the_tracks(editor_client, session):
    album = await create_album(session, ["FANCY", "HOT", "STRAWBERRY"])

    response = await editor_client.put(f"/editor/albums/{album.id}", json=ALBUM_FIELDS)

    assert [track["title"] for track in response.json()["tracks"]] == ["I GOT YOU", "ONE SPARK"]


@pytest.mark.parametrize(("changes", "expected_url"), [({}, COVER_URL), ({"coverKey": None}, None)])
async def test_cover_changes_only_when_its_key_is_sent(
    editor_client, session, changes, expected_url
):
    album = await create_album(session, cover_url=COVER_URL)

    response = await editor_client.put(f"/editor/albums/{album.id}", json=ALBUM_FIELDS | changes)

    assert response.json()["coverUrl"] == expected_url


async def test_deleted_album_returns_404(editor_client, guest_client, session):
    album = await create_album(session)

    await editor_client.delete(f"/editor/albums/{album.id}")

    assert (await guest_client.get(f"/albums/{album.id}")).status_code == 404


@pytest.mark.parametrize(
    "changes", [{"releaseDate": "2023-02-30"}, {"releaseDate": "2023-13"}, {"tracks": []}]
)
async def test_invalid_album_returns_422(editor_client, changes):
    response = await editor_client.post("/editor/albums", json=ALBUM_FIELDS | changes)

    assert response.status_code == 422
