from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.models.feedback import Feedback


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(
        update(Feedback)
        .where(col(Feedback.user_id) == user_id)
        .values(user_id=None, reply_email=None)
    )
