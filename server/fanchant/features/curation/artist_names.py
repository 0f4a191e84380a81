from collections.abc import Sequence

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.artists.service import IS_IN_ARTIST_IDS
from fanchant.models.artists import ENTERTAINMENT_ARTIST_ID, Artist
from fanchant.statements import run_statement

NAMES_STATEMENT = select(Artist.id, Artist.name).where(
    IS_IN_ARTIST_IDS, Artist.id != ENTERTAINMENT_ARTIST_ID
)


async def list_artist_names(session: AsyncSession, artist_ids: Sequence[str]) -> list[str]:
    """Return the names that become an item's hashtags, in the order of artist_ids."""
    rows = await run_statement(session, NAMES_STATEMENT, artist_ids=list(artist_ids))
    name_by_id = {row.id: row.name for row in rows}
    return [name_by_id[artist_id] for artist_id in artist_ids if artist_id in name_by_id]
