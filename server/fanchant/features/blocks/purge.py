from uuid import UUID

from sqlmodel import col, delete, or_
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.models.relationships import Block


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(
        delete(Block).where(or_(col(Block.blocker_id) == user_id, col(Block.blocked_id) == user_id))
    )
