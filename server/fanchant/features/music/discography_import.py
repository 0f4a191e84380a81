"""Imports discographies in short runs, so that paced requests never hold a worker for long."""

from datetime import datetime, timedelta

import structlog
from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.adapters.music_catalog import AlbumListing, MusicCatalog, MusicCatalogError
from fanchant.database import select_columns
from fanchant.features.artists.service import IS_ARTIST_LISTED
from fanchant.features.music.albums import replace_tracks
from fanchant.models.artists import Artist
from fanchant.models.music import Album, DiscographyImport
from fanchant.runtime import Runtime

ALBUMS_PER_RUN = 20
REFRESH_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(minutes=30)

logger = structlog.get_logger()


async def filter_new_albums(
    session: AsyncSession, artist_id: str, listings: list[AlbumListing]
) -> list[AlbumListing]:
    """Drop the albums that are stored, deleted, or already entered by an editor."""
    albums = (await session.exec(select(Album).where(Album.artist_id == artist_id))).all()
    stored_ids = {album.music_catalog_id for album in albums}
    entered_titles = {
        (album.title.casefold(), album.kind) for album in albums if album.music_catalog_id is None
    }
    return [
        listing
        # Offset paging repeats a listing when the catalog changes between two pages.
        for listing in dict.fromkeys(listings)
        if listing.music_catalog_id not in stored_ids
        and (listing.title.casefold(), listing.kind) not in entered_titles
    ]


async def import_new_albums(
    runtime: Runtime, music_catalog: MusicCatalog, *, artist_id: str, artist_catalog_id: str
) -> int:
    """Store up to ALBUMS_PER_RUN albums, newest first, and return their number."""
    listings = await music_catalog.list_albums(artist_catalog_id)
    async with runtime.open_read_session() as session:
        listings = await filter_new_albums(session, artist_id, listings)

    album_count = 0
    for listing in sorted(listings, key=lambda listing: listing.release_date, reverse=True):
        tracks = await music_catalog.list_tracks(listing.music_catalog_id)
        if not tracks:
            continue
        async with runtime.begin_transaction() as session:
            album = Album(artist_id=artist_id, **vars(listing))
            session.add(album)
            await replace_tracks(session, album.id, tracks)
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
        album_count = await import_new_albums(
            runtime, music_catalog, artist_id=artist_id, artist_catalog_id=artist_catalog_id
        )
        if album_count < ALBUMS_PER_RUN:
            state.next_import_at = now + REFRESH_INTERVAL
    except MusicCatalogError as error:
        logger.warning("discography_import_failed", artist_id=artist_id, error=str(error))
        state.next_import_at = now + RETRY_INTERVAL
        state.last_error = str(error)
    async with runtime.begin_transaction() as session:
        await session.merge(state)
