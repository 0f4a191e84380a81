from uuid import UUID

from sqlmodel import delete
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.models.push import MutedPushType


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    """Delete the user's settings. Push tokens are deleted with the user's sessions."""
    await session.exec(delete(MutedPushType).filter_by(user_id=user_id))
