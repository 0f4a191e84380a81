from uuid import UUID

from sqlmodel import delete
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.models.reports import Report


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    """Delete the reports that hold copies of the user's content.

    The reports that the user filed stay: they hold none of the user's data, and may be open.
    """
    await session.exec(delete(Report).filter_by(target_author_id=user_id))
