from uuid import uuid4

from fanchant.models.music import Album, AlbumKind, MusicVideo, Track
from tests.factories import create_missing_artists, insert_row
from tests.fixtures.application import NOW


async def create_album(session, track_titles=("FANCY",), **fields):
    defaults = {
        "artist_id": "twice",
        "title": "FANCY YOU",
        "kind": AlbumKind.EP,
        "release_date": "2019-04-22",
    }
    album = Album(**defaults | fields)
    await create_missing_artists(session, [album.artist_id])
    await insert_row(session, album)
    for position, title in enumerate(track_titles, start=1):
        await insert_row(session, Track(album_id=album.id, position=position, title=title))
    return album


async def create_music_video(session, **fields):
    defaults = {
        "artist_id": "twice",
        "external_id": uuid4().hex,
        "title": "Fancy",
        "url": "https://video.example/watch",
        "published_at": NOW,
    }
    video = MusicVideo(**defaults | fields)
    await create_missing_artists(session, [video.artist_id])
    return await insert_row(session, video)
