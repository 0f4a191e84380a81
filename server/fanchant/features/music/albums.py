from uuid import UUID

from sqlalchemy import bindparam, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.music import IS_ALBUM_VISIBLE, IS_MUSIC_VIDEO_VISIBLE
from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.artists.service import IS_ARTIST_LISTED, require_artists
from fanchant.features.music.errors import AlbumsUnavailableError
from fanchant.features.music.schemas import (
    AlbumDetail,
    AlbumSummary,
    TrackOutput,
)
from fanchant.features.music.song_names import is_alternate_version, list_song_names
from fanchant.models.artists import Artist
from fanchant.models.music import Album, DiscographyImport, MusicVideo, Track
from fanchant.statements import run_statement

NEWEST_FIRST = SortOrder([col(Album.release_date), col(Album.id)], tuple[str, UUID])

ARTIST_ALBUMS_STATEMENT = select_columns(
    Album.id,
    Album.artist_id,
    Album.title,
    Album.kind,
    Album.release_date,
    Album.cover_url,
    select(func.count()).where(Track.album_id == Album.id).label("track_count"),
).where(col(Album.artist_id) == bindparam("artist_id"), IS_ALBUM_VISIBLE)
ALBUM_STATEMENT = (
    select(Album)
    .join(Artist)
    .where(col(Album.id) == bindparam("album_id"), IS_ALBUM_VISIBLE, IS_ARTIST_LISTED)
)
TRACKS_STATEMENT = (
    select(Track).where(col(Track.album_id) == bindparam("album_id")).order_by(col(Track.position))
)
VIDEO_TITLES_STATEMENT = (
    select(MusicVideo.id, MusicVideo.title)
    .where(col(MusicVideo.artist_id) == bindparam("artist_id"), IS_MUSIC_VIDEO_VISIBLE)
    .order_by(col(MusicVideo.published_at).desc())
)


async def list_albums(
    session: AsyncSession, artist_id: str, *, cursor: str | None
) -> Page[AlbumSummary]:
    await require_artists(session, [artist_id])
    page = await fetch_page(
        session,
        ARTIST_ALBUMS_STATEMENT,
        order=NEWEST_FIRST,
        cursor=cursor,
        build_item=AlbumSummary.model_validate,
        params={"artist_id": artist_id},
    )
    if not page.items and not cursor:
        last_import = await session.get(DiscographyImport, artist_id)
        if last_import and last_import.last_error:
            raise AlbumsUnavailableError(f"the last import of artist_id={artist_id} failed")
    return page


async def get_album(session: AsyncSession, album_id: UUID) -> Album:
    album = await session.scalar(ALBUM_STATEMENT, {"album_id": album_id})
    if album is None:
        raise NotFoundError(f"album_id={album_id} does not exist")
    return album


async def map_song_names_to_videos(session: AsyncSession, artist_id: str) -> dict[str, UUID]:
    """Map each song name to the id of the song's first video."""
    videos = await run_statement(session, VIDEO_TITLES_STATEMENT, artist_id=artist_id)
    return {name: video_id for video_id, title in videos for name in list_song_names(title)}


def build_track_output(track: Track, video_ids: dict[str, UUID]) -> TrackOutput:
    names = [] if is_alternate_version(track.title) else list_song_names(track.title)
    video_id = next((video_ids[name] for name in names if name in video_ids), None)
    return TrackOutput(**track.model_dump(), music_video_id=video_id)


async def get_album_detail(session: AsyncSession, album_id: UUID) -> AlbumDetail:
    album = await get_album(session, album_id)
    video_ids = await map_song_names_to_videos(session, album.artist_id)
    rows = await session.exec(TRACKS_STATEMENT, params={"album_id": album_id})
    tracks = [build_track_output(track, video_ids) for track in rows]
    return AlbumDetail(**album.model_dump(), track_count=len(tracks), tracks=tracks)
