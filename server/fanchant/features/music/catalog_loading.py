from collections.abc import Container
from datetime import UTC, datetime, time

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.adapters.music_catalog import build_cover_url
from fanchant.catalog.music import read_catalog_albums, read_catalog_music_videos
from fanchant.models.artists import Artist
from fanchant.models.music import Album, MusicVideo, Track

# The catalog has only dates. Noon in UTC falls on the same date in nearly every time zone.
PUBLICATION_TIME = time(12, tzinfo=UTC)
# The packaged albums are copies from the music catalog, so the first import refreshes them.
UNKNOWN_IMPORT_TIME = datetime.fromtimestamp(0, UTC)


async def load_catalog_albums(session: AsyncSession, artist_ids: Container[str]) -> None:
    albums = [album for album in read_catalog_albums() if album.artist_id in artist_ids]
    if not albums:
        return
    result = await session.exec(
        insert(Album)
        .on_conflict_do_nothing()
        .returning(col(Album.music_catalog_id), col(Album.id)),
        params=[
            album.model_dump(exclude={"tracks"})
            | {
                "cover_url": build_cover_url(album.music_catalog_id),
                "imported_at": UNKNOWN_IMPORT_TIME,
            }
            for album in albums
        ],
    )
    inserted_ids = {row.music_catalog_id: row.id for row in result}
    tracks = [
        {
            "album_id": inserted_ids[album.music_catalog_id],
            "position": position,
            "title": title,
            "duration_seconds": duration_seconds,
        }
        for album in albums
        if album.music_catalog_id in inserted_ids
        for position, (title, duration_seconds) in enumerate(album.tracks, start=1)
    ]
    if tracks:
        await session.exec(insert(Track), params=tracks)


async def load_catalog_music_videos(session: AsyncSession, artist_ids: Container[str]) -> None:
    videos = [
        {
            "artist_id": video.artist_id,
            "external_id": video.youtube_id,
            "title": video.title,
            "url": f"https://www.youtube.com/watch?v={video.youtube_id}",
            "thumb_url": f"https://i.ytimg.com/vi/{video.youtube_id}/hqdefault.jpg",
            "embed_url": f"https://www.youtube.com/embed/{video.youtube_id}?playsinline=1",
            "published_at": datetime.combine(video.published_on, PUBLICATION_TIME),
        }
        for video in read_catalog_music_videos()
        if video.artist_id in artist_ids
    ]
    if videos:
        await session.exec(insert(MusicVideo).on_conflict_do_nothing(), params=videos)


async def load_catalog_music(session: AsyncSession) -> None:
    """Insert the missing albums and videos. Edited and deleted rows stay as they are."""
    artist_ids = set(await session.exec(select(Artist.id)))
    await load_catalog_albums(session, artist_ids)
    await load_catalog_music_videos(session, artist_ids)
