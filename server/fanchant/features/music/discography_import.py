"""Imports discographies in short runs, so that paced requests never hold a worker for long."""

from dataclasses import asdict
from datetime import datetime, timedelta

import structlog
from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.adapters.music_catalog import (
    AlbumListing,
    MusicCatalog,
    MusicCatalogError,
    TrackListing,
)
from fanchant.database import select_columns
from fanchant.features.artists.service import IS_ARTIST_LISTED
from fanchant.features.music.album_editing import replace_tracks
from fanchant.models.artists import Artist
from fanchant.models.music import Album, DiscographyImport
from fanchant.runtime import Runtime

ALBUMS_PER_RUN = 20
REFRESH_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(minutes=30)
# The catalog corrects an album mostly in this period after its release.
NEW_ALBUM_PERIOD = timedelta(days=30)
OLD_ALBUM_REFRESH_INTERVAL = timedelta(days=30)

logger = structlog.get_logger()


def is_refresh_due(album: Album, now: datetime) -> bool:
    if album.imported_at is None or album.deleted_at:
        return False
    is_new = album.release_date >= (now - NEW_ALBUM_PERIOD).date().isoformat()
    return now - album.imported_at >= (REFRESH_INTERVAL if is_new else OLD_ALBUM_REFRESH_INTERVAL)


async def filter_due_listings(
    session: AsyncSession, artist_id: str, listings: list[AlbumListing], now: datetime
) -> list[AlbumListing]:
    """Drop the albums that are stored and not due, or that an editor has already entered."""
    albums = (await session.exec(select(Album).where(Album.artist_id == artist_id))).all()
    skipped_ids = {album.music_catalog_id for album in albums if not is_refresh_due(album, now)}
    entered_titles = {
        (album.title.casefold(), album.kind) for album in albums if album.music_catalog_id is None
    }
    return [
        listing
        # Offset paging repeats a listing when the catalog changes between two pages.
        for listing in dict.fromkeys(listings)
        if listing.music_catalog_id not in skipped_ids
        and (listing.title.casefold(), listing.kind) not in entered_titles
    ]


async def save_imported_album(
    session: AsyncSession,
    listing: AlbumListing,
    tracks: list[TrackListing],
    *,
    artist_id: str,
    now: datetime,
) -> None:
    fields = asdict(listing) | {"imported_at": now}
    album_id = await session.scalar(
        insert(Album)
        .values(artist_id=artist_id, **fields)
        .on_conflict_do_update(
            index_elements=["artist_id", "music_catalog_id"],
            set_=fields,
            # An editor may have edited the album during the requests for its tracks.
            where=col(Album.imported_at).is_not(None),
        )
        .returning(col(Album.id))
    )
    if album_id:
        await replace_tracks(session, album_id, tracks)


async def import_due_albums(
    runtime: Runtime,
    music_catalog: MusicCatalog,
    *,
    artist_id: str,
    artist_catalog_id: str,
    now: datetime,
) -> int:
    """Store up to ALBUMS_PER_RUN albums, newest first, and return their number."""
    listings = await music_catalog.list_albums(artist_catalog_id)
    async with runtime.open_read_session() as session:
        listings = await filter_due_listings(session, artist_id, listings, now)

    album_count = 0
    for listing in sorted(listings, key=lambda listing: listing.release_date, reverse=True):
        tracks = await music_catalog.list_tracks(listing.music_catalog_id)
        if not tracks:
            continue
        async with runtime.begin_transaction() as session:
            await save_imported_album(session, listing, tracks, artist_id=artist_id, now=now)
        album_count += 1
        if album_count == ALBUMS_PER_RUN:
            break
    return album_count


async def import_next_discography(runtime: Runtime, now: datetime) -> None:
    """Import the artist who has waited longest."""
    music_catalog = runtime.adapters.music_catalog
    if music_catalog is None:
        return
    next_import_at = col(DiscographyImport.next_import_at)
    async with runtime.open_read_session() as session:
        result = await session.exec(
            select_columns(Artist.id, Artist.music_catalog_id)
            .outerjoin(DiscographyImport)
            .where(
                IS_ARTIST_LISTED,
                col(Artist.music_catalog_id).is_not(None),
                func.coalesce(next_import_at, now) <= now,
            )
            .order_by(next_import_at.asc().nulls_first(), col(Artist.catalog_index))
            .limit(1)
        )
        artist = result.first()
    if artist is None:
        return

    artist_id, artist_catalog_id = artist
    state = DiscographyImport(artist_id=artist_id, next_import_at=now, last_error=None)
    try:
        album_count = await import_due_albums(
            runtime,
            music_catalog,
            artist_id=artist_id,
            artist_catalog_id=artist_catalog_id,
            now=now,
        )
        if album_count < ALBUMS_PER_RUN:
            state.next_import_at = now + REFRESH_INTERVAL
    except MusicCatalogError as error:
        logger.warning("discography_import_failed", artist_id=artist_id, error=str(error))
        state.next_import_at = now + RETRY_INTERVAL
        state.last_error = str(error)
    async with runtime.begin_transaction() as session:
        await session.merge(state)
