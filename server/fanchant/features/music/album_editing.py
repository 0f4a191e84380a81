from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.adapters.music_catalog import TrackListing
from fanchant.features.artists.service import require_artists
from fanchant.features.media.service import release_image_url, replace_image
from fanchant.features.music.albums import get_album
from fanchant.features.music.schemas import (
    AlbumInput,
    CreateAlbumInput,
    TrackInput,
)
from fanchant.models.media import MediaPurpose
from fanchant.models.music import Album, Track
from fanchant.statements import run_statement

DELETE_TRACKS_STATEMENT = delete(Track).where(col(Track.album_id) == bindparam("album_id"))


async def replace_tracks(
    session: AsyncSession, album_id: UUID, tracks: Sequence[TrackInput | TrackListing]
) -> None:
    await run_statement(session, DELETE_TRACKS_STATEMENT, album_id=album_id)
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
    album.imported_at = None
    if "cover_key" in fields.model_fields_set:
        await replace_cover(session, album, fields.cover_key, editor_id=editor_id)
    await replace_tracks(session, album.id, fields.tracks)
    return album


async def delete_album(session: AsyncSession, album_id: UUID, *, now: datetime) -> Album:
    album = await get_album(session, album_id)
    album.deleted_at = now
    await release_image_url(session, album.cover_url)
    return album
