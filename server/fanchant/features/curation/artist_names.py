from collections.abc import Sequence

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.artists.service import IS_IN_ARTIST_IDS
from fanchant.models.artists import ENTERTAINMENT_ARTIST_ID, Artist

NAMES_STATEMENT = select(Artist.id, Artist.name).where(
    IS_IN_ARTIST_IDS, Artist.id != ENTERTAINMENT_ARTIST_ID
)


async def list_artist_names(session: AsyncSession, artist_ids: Sequence[str]) -> list[str]:
    """Return the names that become an item's hashtags, in the order of artist_ids."""
    rows = await session.exec(NAMES_STATEMENT, params={"artist_ids": artist_ids})
    name_by_id = dict(rows.all())
    return [name_by_id[artist_id] for artist_id in artist_ids if artist_id in name_by_id]
