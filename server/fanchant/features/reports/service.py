from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.reports.errors import SelfReportError
from fanchant.features.reports.schemas import CreateReportInput
from fanchant.features.reports.snapshots import capture_snapshot
from fanchant.models.reports import Report, ReportStatus
from fanchant.statements import run_statement

INSERT_STATEMENT = insert(Report).on_conflict_do_nothing()
OPEN_REPORT_STATEMENT = select(Report).filter_by(
    target_id=bindparam("target_id"), reporter_id=bindparam("reporter_id"), status=ReportStatus.OPEN
)


async def create_report(
    session: AsyncSession, body: CreateReportInput, *, reporter_id: UUID, now: datetime
) -> Report:
    """Create a report, or return the reporter's open report of the same target."""
    snapshot = await capture_snapshot(
        session, body.target_type, body.target_id, viewer_id=reporter_id
    )
    if snapshot.author_id == reporter_id:
        raise SelfReportError(f"target_id={body.target_id} belongs to reporter_id={reporter_id}")
    key = {"target_id": body.target_id, "reporter_id": reporter_id}
    await run_statement(
        session,
        INSERT_STATEMENT,
        **key,
        target_type=body.target_type,
        target_author_id=snapshot.author_id,
        reason=body.reason,
        snapshot_text=snapshot.text.strip(),
        snapshot_thumb_url=snapshot.thumb_url,
        snapshot_media_keys=snapshot.media_keys,
        created_at=now,
    )
    return (await session.exec(OPEN_REPORT_STATEMENT, params=key)).one()
