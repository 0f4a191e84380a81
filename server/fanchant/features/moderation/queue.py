"""Lists reports, grouped by target."""

from typing import Any
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import String, bindparam, cast, exists, func, true, tuple_
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.adapters.storage import MediaStorage
from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.features.media.evidence import build_evidence_output
from fanchant.features.media.schemas import MediaOutput
from fanchant.features.moderation.schemas import ReportGroup
from fanchant.features.user_summaries.queries import bundle_user_summary
from fanchant.models.media import Media, MediaStatus
from fanchant.models.reports import Report, ReportStatus
from fanchant.models.users import User

SORT_COLUMNS = (col(Report.created_at), col(Report.id))
OLDEST_FIRST = SortOrder(SORT_COLUMNS, tuple[AwareDatetime, UUID], is_ascending=True)
NEWEST_FIRST = SortOrder(SORT_COLUMNS, tuple[AwareDatetime, UUID])

GroupReport = aliased(Report, name="group_report")
IS_IN_GROUP = (col(GroupReport.target_id) == Report.target_id) & (
    col(GroupReport.status) == Report.status
)
IS_FIRST_OF_GROUP = ~exists().where(
    IS_IN_GROUP, tuple_(col(GroupReport.created_at), col(GroupReport.id)) < tuple_(*SORT_COLUMNS)
)
GROUP_TOTALS = (
    select_columns(
        func.count().label("report_count"),
        func.array_agg(cast(GroupReport.reason, String).distinct()).label("reasons"),
        func.array_agg(col(GroupReport.snapshot_text).distinct()).label("snapshot_texts"),
    )
    .where(IS_IN_GROUP)
    .lateral("totals")
)
GROUP_STATEMENT = (
    select_columns(
        Report.id,
        Report.target_type,
        Report.target_id,
        Report.status,
        Report.created_at,
        Report.snapshot_thumb_url,
        Report.snapshot_media_keys,
        bundle_user_summary("author"),
        col(User.suspension_reason).is_not(None).label("is_author_suspended"),
        *GROUP_TOTALS.c,
    )
    .join_from(Report, GROUP_TOTALS, true())
    .outerjoin(User, col(User.id) == Report.target_author_id)
    .where(col(Report.status) == bindparam("status"), IS_FIRST_OF_GROUP)
)


def build_group(row: Any, media_by_key: dict[str, MediaOutput]) -> ReportGroup:
    media = [media_by_key[key] for key in row.snapshot_media_keys if key in media_by_key]
    author = row.author if row.author.id else None
    return ReportGroup.model_validate(row._asdict() | {"author": author, "snapshot_media": media})


async def list_report_groups(
    session: AsyncSession, storage: MediaStorage, *, status: ReportStatus, cursor: str | None
) -> Page[ReportGroup]:
    """Open groups are oldest first and never ordered by count, because fandoms mass-report."""
    page: Page[Any] = await fetch_page(
        session,
        GROUP_STATEMENT,
        params={"status": status},
        order=OLDEST_FIRST if status is ReportStatus.OPEN else NEWEST_FIRST,
        cursor=cursor,
        build_item=lambda row: row,
    )
    keys = [key for row in page.items for key in row.snapshot_media_keys]
    media_statement = select(Media).where(col(Media.key).in_(keys))
    if status is not ReportStatus.OPEN:
        media_statement = media_statement.where(Media.status == MediaStatus.CONFIRMED)
    stored_media = await session.exec(media_statement)
    media_by_key = {media.key: build_evidence_output(storage, media) for media in stored_media}
    groups = [build_group(row, media_by_key) for row in page.items]
    return Page(items=groups, next_cursor=page.next_cursor)
