import dataclasses
from unittest.mock import create_autospec

import pytest

from fanchant.adapters.music_catalog import (
    AlbumListing,
    MusicCatalog,
    MusicCatalogError,
    TrackListing,
)
from fanchant.features.music.discography_import import (
    ALBUMS_PER_RUN,
    OLD_ALBUM_REFRESH_INTERVAL,
    REFRESH_INTERVAL,
    RETRY_INTERVAL,
    import_next_discography,
)
from fanchant.models.music import Album, AlbumKind
from tests.factories import count_rows, create_artist
from tests.fixtures.application import NOW
from tests.music.factories import create_album
from tests.music.requests import ALBUM_FIELDS, list_albums

TRACKS = [TrackListing("FANCY", 213)]


def build_listings(album_count):
    return [
        AlbumListing(f"id-{index}", f"Album {index}", AlbumKind.EP, "2019", None)
        for index in range(album_count)
    ]


@pytest.fixture
def music_catalog():
    music_catalog = create_autospec(MusicCatalog, instance=True)
    music_catalog.list_albums.return_value = build_listings(1)
    music_catalog.list_tracks.return_value = TRACKS
    return music_catalog


@pytest.fixture
def adapters(adapters, music_catalog):
    return dataclasses.replace(adapters, music_catalog=music_catalog)


@pytest.fixture(autouse=True)
async def artist(session):
    await create_artist(session, music_catalog_id="twice-id")


async def test_import_stores_albums_with_their_tracks(guest_client, runtime):
    await import_next_discography(runtime, NOW)

    [album] = await list_albums(guest_client)
    assert (album["title"], album["trackCount"]) == ("Album 0", 1)


@pytest.mark.parametrize(
    ("run_count", "expected_count"), [(1, ALBUMS_PER_RUN), (2, ALBUMS_PER_RUN + 1)]
)
async def test_long_discography_takes_several_runs(
    session, runtime, music_catalog, run_count, expected_count
):
    music_catalog.list_albums.return_value = build_listings(ALBUMS_PER_RUN + 1)

    for _ in range(run_count):
        await import_next_discography(runtime, NOW)

    assert await count_rows(session, Album) == expected_count


async def test_complete_discography_is_not_requested_before_its_refresh(runtime, music_catalog):
    await import_next_discography(runtime, NOW)

    await import_next_discography(runtime, NOW + REFRESH_INTERVAL / 2)

    assert music_catalog.list_albums.await_count == 1


async def test_refresh_replaces_the_title_and_the_tracks(guest_client, session, runtime):
    imported_at = NOW - OLD_ALBUM_REFRESH_INTERVAL
    await create_album(session, ["TBA", "TBA"], music_catalog_id="id-0", imported_at=imported_at)

    await import_next_discography(runtime, NOW)

    [album] = await list_albums(guest_client)
    assert (album["title"], album["trackCount"]) == ("Album 0", 1)


@pytest.mark.parametrize(("release_date", "is_refreshed"), [("2027-01-01", True), ("2019", False)])
async def test_only_a_new_album_is_refreshed_daily(
    session, runtime, music_catalog, release_date, is_refreshed
):
    imported_at = NOW - REFRESH_INTERVAL
    await create_album(
        session, music_catalog_id="id-0", release_date=release_date, imported_at=imported_at
    )

    await import_next_discography(runtime, NOW)

    assert music_catalog.list_tracks.called is is_refreshed


async def test_refresh_keeps_an_edited_album(editor_client, runtime):
    await import_next_discography(runtime, NOW)
    [album] = await list_albums(editor_client)
    await editor_client.put(f"/editor/albums/{album['id']}", json=ALBUM_FIELDS)

    await import_next_discography(runtime, NOW + OLD_ALBUM_REFRESH_INTERVAL)

    [album] = await list_albums(editor_client)
    assert album["title"] == ALBUM_FIELDS["title"]


async def test_refresh_without_tracks_keeps_the_stored_ones(guest_client, runtime, music_catalog):
    await import_next_discography(runtime, NOW)
    music_catalog.list_tracks.return_value = []

    await import_next_discography(runtime, NOW + OLD_ALBUM_REFRESH_INTERVAL)

    [album] = await list_albums(guest_client)
    assert album["trackCount"] == 1


async def test_deleted_album_is_not_imported_again(guest_client, session, runtime):
    await create_album(session, music_catalog_id="id-0", deleted_at=NOW)

    await import_next_discography(runtime, NOW)

    assert await list_albums(guest_client) == []


async def test_album_that_an_editor_entered_is_not_duplicated(session, runtime):
    await create_album(session, title="ALBUM 0")

    await import_next_discography(runtime, NOW)

    assert await count_rows(session, Album) == 1


async def test_failed_import_without_stored_albums_returns_503(
    guest_client, runtime, music_catalog
):
    music_catalog.list_albums.side_effect = MusicCatalogError("status_code=503")
    await import_next_discography(runtime, NOW)

    response = await guest_client.get("/artists/twice/albums")

    assert (response.status_code, response.json()["code"]) == (503, "albums_unavailable")


async def test_failure_keeps_the_albums_imported_before_it(guest_client, runtime, music_catalog):
    music_catalog.list_albums.return_value = build_listings(2)
    music_catalog.list_tracks.side_effect = [TRACKS, MusicCatalogError("status_code=503")]

    await import_next_discography(runtime, NOW)

    assert len(await list_albums(guest_client)) == 1


async def test_failed_import_is_retried(guest_client, runtime, music_catalog):
    music_catalog.list_albums.side_effect = [
        MusicCatalogError("status_code=503"),
        build_listings(1),
    ]
    await import_next_discography(runtime, NOW)

    await import_next_discography(runtime, NOW + RETRY_INTERVAL)

    assert len(await list_albums(guest_client)) == 1
