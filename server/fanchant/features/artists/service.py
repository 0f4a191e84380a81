from collections.abc import Collection

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.artists.schemas import ArtistSummary
from fanchant.models.artists import Artist

IS_ARTIST_LISTED = col(Artist.archived_at).is_(None)

ARTIST_LIST_STATEMENT = (
    select_columns(*(getattr(Artist, field_name) for field_name in ArtistSummary.model_fields))
    .where(IS_ARTIST_LISTED)
    .order_by(col(Artist.follower_count).desc(), col(Artist.catalog_index), col(Artist.id))
)


async def list_artists(session: AsyncSession) -> list[ArtistSummary]:
    return [ArtistSummary.model_validate(row) for row in await session.exec(ARTIST_LIST_STATEMENT)]


async def require_artists(session: AsyncSession, artist_ids: Collection[str]) -> None:
    statement = select(Artist.id).where(col(Artist.id).in_(artist_ids), IS_ARTIST_LISTED)
    if unknown_ids := set(artist_ids) - set(await session.exec(statement)):
        raise NotFoundError(f"artist_ids={sorted(unknown_ids)} are not in the catalog")
