from uuid import UUID

from sqlmodel import col, delete, or_
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.models.relationships import Follow


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(
        delete(Follow).where(
            or_(col(Follow.follower_id) == user_id, col(Follow.followee_id) == user_id)
        )
    )
