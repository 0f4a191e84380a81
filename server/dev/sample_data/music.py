"""Imports invented albums for the artists that have no real ones in the catalog."""

from datetime import datetime, timedelta

from sqlmodel import select

from dev.stand_ins.music_catalog import SampleMusicCatalog
from fanchant.features.music.discography_import import import_due_albums
from fanchant.models.artists import ENTERTAINMENT_ARTIST_ID, Artist
from fanchant.models.music import Album, DiscographyImport
from fanchant.runtime import Runtime


async def load_samples(runtime: Runtime, now: datetime) -> None:
    async with runtime.begin_transaction() as session:
        artist_ids = set(await session.exec(select(Artist.id))) - {ENTERTAINMENT_ARTIST_ID}
        artist_ids_with_albums = set(await session.exec(select(Album.artist_id)))
        # Keeps the periodic import from adding invented albums to real ones.
        session.add_all(
            DiscographyImport(artist_id=artist_id, next_import_at=now + timedelta(days=3650))
            for artist_id in artist_ids
        )
    music_catalog = SampleMusicCatalog(runtime.settings.public_url)
    for artist_id in artist_ids - artist_ids_with_albums:
        await import_due_albums(
            runtime, music_catalog, artist_id=artist_id, artist_catalog_id=artist_id, now=now
        )
