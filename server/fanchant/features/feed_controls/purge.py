from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.models.feed_controls import FeedPreference, Mute


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(delete(Mute).where(col(Mute.user_id) == user_id))
    await session.exec(delete(FeedPreference).where(col(FeedPreference.user_id) == user_id))
