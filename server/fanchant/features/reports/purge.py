from uuid import UUID

from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.models.reports import Report, ReportStatus, ReportTargetType

# A message's text outlives its sender's account, so an editor must still be able to remove it.
IS_OPEN_MESSAGE_REPORT = (col(Report.status) == ReportStatus.OPEN) & (
    col(Report.target_type) == ReportTargetType.MESSAGE
)


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    """Delete the copies that reports hold of the user's content.

    The reports that the user filed stay: they hold none of the user's data, and may be open.
    """
    is_about_user = col(Report.target_author_id) == user_id
    await session.exec(delete(Report).where(is_about_user, ~IS_OPEN_MESSAGE_REPORT))
    await session.exec(update(Report).where(is_about_user).values(snapshot_media_keys=[]))
