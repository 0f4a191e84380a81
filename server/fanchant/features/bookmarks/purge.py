from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.models.bookmarks import Bookmark


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(delete(Bookmark).where(col(Bookmark.user_id) == user_id))
