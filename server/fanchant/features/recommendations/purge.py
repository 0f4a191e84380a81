from uuid import UUID

from sqlmodel import delete
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.models.recommendations import Recommendation


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(delete(Recommendation).filter_by(sender_id=user_id))
    await session.exec(delete(Recommendation).filter_by(recipient_id=user_id))
