from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.artist_follows.service import remove_artist_follows
from fanchant.models.relationships import ArtistFollow


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    await remove_artist_follows(session, col(ArtistFollow.user_id) == user_id)
