import pytest
from sqlmodel import select

from fanchant.catalog.music import read_catalog_albums, read_catalog_music_videos
from fanchant.features.catalog.service import load_catalog
from fanchant.features.music.catalog_loading import load_catalog_music
from fanchant.features.music.discography_import import is_refresh_due
from fanchant.models.artists import Artist
from fanchant.models.music import Album
from tests.factories import create_artist
from tests.fixtures.application import NOW
from tests.music.requests import ALBUM_FIELDS, list_albums, list_music_videos


@pytest.fixture
async def loaded_music(session):
    await create_artist(session)
    await load_catalog_music(session)


async def test_every_entry_belongs_to_a_catalog_artist(session):
    await load_catalog(session)

    entries = read_catalog_albums() + read_catalog_music_videos()

    assert {entry.artist_id for entry in entries} <= set(await session.exec(select(Artist.id)))


def test_album_catalog_ids_are_unique():
    albums = read_catalog_albums()

    assert len({album.music_catalog_id for album in albums}) == len(albums)


async def test_loaded_albums_are_due_for_a_refresh(session, loaded_music):
    albums = await session.exec(select(Album))

    assert {is_refresh_due(album, NOW) for album in albums} == {True}


async def test_reload_keeps_an_edited_album(editor_client, session, loaded_music):
    [album, *_] = await list_albums(editor_client)
    response = await editor_client.put(f"/editor/albums/{album['id']}", json=ALBUM_FIELDS)

    await load_catalog_music(session)

    assert (await editor_client.get(f"/albums/{album['id']}")).json() == response.json()


async def test_reload_does_not_restore_a_deleted_album(editor_client, session, loaded_music):
    [album, *other_albums] = await list_albums(editor_client)
    await editor_client.delete(f"/editor/albums/{album['id']}")

    await load_catalog_music(session)

    assert await list_albums(editor_client) == other_albums


async def test_reload_does_not_restore_a_deleted_video(editor_client, session, loaded_music):
    [video, *other_videos] = await list_music_videos(editor_client)
    await editor_client.delete(f"/editor/music-videos/{video['id']}")

    await load_catalog_music(session)

    assert await list_music_videos(editor_client) == other_videos
