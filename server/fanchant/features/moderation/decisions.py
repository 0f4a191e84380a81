"""What an editor decides about a reported target."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.audit.recorder import AuditFunction
from fanchant.features.comments.removal import remove_comment
from fanchant.features.curation.service import set_item_status
from fanchant.features.media.service import release_image_url
from fanchant.features.messages.removal import remove_message
from fanchant.features.moderation.errors import ArticleRemovalError, ReportsResolvedError
from fanchant.features.posts.states import remove_post
from fanchant.models.articles import Article
from fanchant.models.content import ContentStatus
from fanchant.models.reports import Report, ReportStatus, ReportTargetType
from fanchant.models.users import User

CLOSE_REPORTS_STATEMENT = (
    update(Report)
    .filter_by(target_id=bindparam("decided_target_id"), status=ReportStatus.OPEN)
    .values(status=bindparam("new_status"))
    .returning(Report)
    .execution_options(synchronize_session=False)
)


async def close_reports(session: AsyncSession, target_id: UUID, status: ReportStatus) -> Report:
    """Give status to the target's open reports, and return one of them."""
    params = {"decided_target_id": target_id, "new_status": status}
    report = await session.scalar(CLOSE_REPORTS_STATEMENT, params)
    if report is None:
        raise ReportsResolvedError(f"target_id={target_id} has no open report")
    return report


async def record_decision(
    session: AsyncSession, record_audit: AuditFunction, report: Report
) -> None:
    """Log a fan's content under its author's id, so that the account's purge erases the handle.

    The target's reports are deleted when its author's account is, because the purge may have run.
    """
    if report.target_author_id is None:
        headline, _, _summary = report.snapshot_text.partition("\n")
        record_audit(report.target_id, headline)
        return
    author = await session.get_one(User, report.target_author_id)
    is_profile = report.target_type is ReportTargetType.USER
    prefix = "Profile of" if is_profile else f"{report.target_type.title()} by"
    author_name = "a deleted user" if author.deleted_at else f"@{author.handle}"
    record_audit(author.id, f"{prefix} {author_name}")
    if author.deleted_at:
        await session.exec(delete(Report).filter_by(target_id=report.target_id))


async def clear_profile(session: AsyncSession, user_id: UUID) -> None:
    user = await session.get_one(User, user_id, with_for_update=True)
    await release_image_url(session, user.avatar_url)
    user.avatar_url = None
    user.bio = ""


async def remove_target(session: AsyncSession, report: Report, *, now: datetime) -> None:
    match report.target_type:
        case ReportTargetType.POST:
            await remove_post(session, report.target_id)
        case ReportTargetType.COMMENT:
            await remove_comment(session, report.target_id)
        case ReportTargetType.MESSAGE:
            await remove_message(session, report.target_id, now=now)
        case ReportTargetType.USER:
            await clear_profile(session, report.target_id)
        case ReportTargetType.CONTENT:
            if await session.get(Article, report.target_id):
                raise ArticleRemovalError(f"target_id={report.target_id} is an article")
            await set_item_status(session, report.target_id, ContentStatus.HIDDEN)
