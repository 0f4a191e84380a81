from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.music import IS_ALBUM_VISIBLE, IS_MUSIC_VIDEO_VISIBLE
from fanchant.adapters.music_catalog import TrackListing
from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.artists.service import IS_ARTIST_LISTED, require_artists
from fanchant.features.media.service import release_image_url, replace_image
from fanchant.features.music.errors import AlbumsUnavailableError
from fanchant.features.music.schemas import (
    AlbumDetail,
    AlbumInput,
    AlbumSummary,
    CreateAlbumInput,
    TrackInput,
    TrackOutput,
)
from fanchant.features.music.song_names import is_alternate_version, list_song_names
from fanchant.models.artists import Artist
from fanchant.models.media import MediaPurpose
from fanchant.models.music import Album, DiscographyImport, MusicVideo, Track

NEWEST_FIRST = SortOrder([col(Album.release_date), col(Album.id)], tuple[str, UUID])

VISIBLE_ALBUMS_STATEMENT = select_columns(
    Album.id,
    Album.artist_id,
    Album.title,
    Album.kind,
    Album.release_date,
    Album.cover_url,
    select(func.count()).where(Track.album_id == Album.id).label("track_count"),
).where(IS_ALBUM_VISIBLE)


async def list_albums(
    session: AsyncSession, artist_id: str, *, cursor: str | None
) -> Page[AlbumSummary]:
    await require_artists(session, [artist_id])
    page = await fetch_page(
        session,
        VISIBLE_ALBUMS_STATEMENT.where(Album.artist_id == artist_id),
        order=NEWEST_FIRST,
        cursor=cursor,
        build_item=AlbumSummary.model_validate,
    )
    if not page.items and not cursor:
        last_import = await session.get(DiscographyImport, artist_id)
        if last_import and last_import.last_error:
            raise AlbumsUnavailableError(f"the last import of artist_id={artist_id} failed")
    return page


async def get_album(session: AsyncSession, album_id: UUID) -> Album:
    album = await session.scalar(
        select(Album).join(Artist).where(Album.id == album_id, IS_ALBUM_VISIBLE, IS_ARTIST_LISTED)
    )
    if album is None:
        raise NotFoundError(f"album_id={album_id} does not exist")
    return album


async def map_song_names_to_videos(session: AsyncSession, artist_id: str) -> dict[str, UUID]:
    """Map each song name to the id of the song's first video."""
    videos = await session.exec(
        select(MusicVideo.id, MusicVideo.title)
        .where(MusicVideo.artist_id == artist_id, IS_MUSIC_VIDEO_VISIBLE)
        .order_by(col(MusicVideo.published_at).desc())
    )
    return {name: video_id for video_id, title in videos for name in list_song_names(title)}


def build_track_output(track: Track, video_ids: dict[str, UUID]) -> TrackOutput:
    names = [] if is_alternate_version(track.title) else list_song_names(track.title)
    video_id = next((video_ids[name] for name in names if name in video_ids), None)
    return TrackOutput(**track.model_dump(), music_video_id=video_id)


async def get_album_detail(session: AsyncSession, album_id: UUID) -> AlbumDetail:
    album = await get_album(session, album_id)
    video_ids = await map_song_names_to_videos(session, album.artist_id)
    rows = await session.exec(
        select(Track).where(Track.album_id == album_id).order_by(col(Track.position))
    )
    tracks = [build_track_output(track, video_ids) for track in rows]
    return AlbumDetail(**album.model_dump(), track_count=len(tracks), tracks=tracks)


async def replace_tracks(
    session: AsyncSession, album_id: UUID, tracks: Sequence[TrackInput | TrackListing]
) -> None:
    await session.flush()
    await session.exec(delete(Track).where(col(Track.album_id) == album_id))
    session.add_all(
        Track(
            album_id=album_id,
            position=position,
            title=track.title,
            duration_seconds=track.duration_seconds,
        )
        for position, track in enumerate(tracks, start=1)
    )


async def replace_cover(
    session: AsyncSession, album: Album, cover_key: str | None, *, editor_id: UUID
) -> None:
    album.cover_url = await replace_image(
        session,
        cover_key,
        current_url=album.cover_url,
        owner_id=editor_id,
        purpose=MediaPurpose.EDITORIAL,
    )


async def create_album(
    session: AsyncSession, fields: CreateAlbumInput, *, editor_id: UUID
) -> Album:
    await require_artists(session, [fields.artist_id])
    album = Album(**fields.model_dump(exclude={"cover_key", "tracks"}))
    session.add(album)
    await replace_cover(session, album, fields.cover_key, editor_id=editor_id)
    await replace_tracks(session, album.id, fields.tracks)
    return album


async def update_album(
    session: AsyncSession, album_id: UUID, fields: AlbumInput, *, editor_id: UUID
) -> Album:
    album = await get_album(session, album_id)
    # Two concurrent updates would otherwise insert the same track positions.
    await session.refresh(album, with_for_update=True)
    album.sqlmodel_update(fields.model_dump(exclude={"cover_key", "tracks"}))
    if "cover_key" in fields.model_fields_set:
        await replace_cover(session, album, fields.cover_key, editor_id=editor_id)
    await replace_tracks(session, album.id, fields.tracks)
    return album


async def delete_album(session: AsyncSession, album_id: UUID, *, now: datetime) -> Album:
    album = await get_album(session, album_id)
    album.deleted_at = now
    await release_image_url(session, album.cover_url)
    return album
