"""Loads the packaged catalog. Once a row is loaded, it belongs to the editors."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.catalog.artists import CatalogArtist, read_catalog_artists
from fanchant.catalog.sources import read_catalog_sources
from fanchant.features.music.catalog_loading import load_catalog_music
from fanchant.features.open_chats.service import create_missing_open_chats
from fanchant.features.search.artist_index import build_key_rows, insert_search_keys
from fanchant.models.artists import Artist, ArtistMember
from fanchant.models.catalog import LoadedCatalogSource
from fanchant.models.sources import Source


async def insert_missing_artists(session: AsyncSession) -> list[CatalogArtist]:
    """Return the artists that were inserted."""
    artists = read_catalog_artists()
    statement = insert(Artist).on_conflict_do_nothing().returning(col(Artist.id))
    rows = [
        artist.model_dump(exclude={"members", "video_channel_id"}) | {"retag_request_count": 1}
        for artist in artists
    ]
    # Without render_nulls, rows are split into one statement per combination of null columns.
    result = await session.exec(statement.execution_options(render_nulls=True), params=rows)
    inserted_ids = set(result.scalars())
    return [artist for artist in artists if artist.id in inserted_ids]


async def insert_members(session: AsyncSession, artists: list[CatalogArtist]) -> None:
    session.add_all(
        ArtistMember(artist_id=artist.id, position=position, **member.model_dump())
        for artist in artists
        for position, member in enumerate(artist.members)
    )
    await session.flush()


async def insert_new_sources(session: AsyncSession) -> None:
    sources = read_catalog_sources()
    statement = (
        insert(LoadedCatalogSource).on_conflict_do_nothing().returning(col(LoadedCatalogSource.url))
    )
    result = await session.exec(statement, params=[{"url": source.url} for source in sources])
    new_urls = set(result.scalars())
    rows = [
        Source(**source.model_dump()).model_dump() for source in sources if source.url in new_urls
    ]
    if rows:
        await session.exec(insert(Source).on_conflict_do_nothing(), params=rows)


async def load_catalog(session: AsyncSession) -> None:
    """Insert what was never loaded. Editors' changes and removals are kept."""
    new_artists = await insert_missing_artists(session)
    await insert_members(session, new_artists)
    key_rows = [row for artist in new_artists for row in build_key_rows(artist, artist.members)]
    await insert_search_keys(session, key_rows)
    await insert_new_sources(session)
    await load_catalog_music(session)
    await create_missing_open_chats(session)
