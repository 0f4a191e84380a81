from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.models.reports import Report, ReportStatus


async def delete_decided_reports(session: AsyncSession, author_id: UUID) -> None:
    await session.exec(
        delete(Report).where(
            col(Report.target_author_id) == author_id, col(Report.status) != ReportStatus.OPEN
        )
    )


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    """Delete the reports that hold copies of the user's content.

    An open one stays until its decision, because the reported message outlives the account.
    The reports that the user filed stay: they hold none of the user's data.
    """
    await delete_decided_reports(session, user_id)
