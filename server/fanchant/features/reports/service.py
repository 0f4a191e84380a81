from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.reports.errors import SelfReportError
from fanchant.features.reports.schemas import CreateReportInput
from fanchant.features.reports.snapshots import capture_snapshot
from fanchant.models.reports import Report, ReportStatus


async def create_report(
    session: AsyncSession, body: CreateReportInput, *, reporter_id: UUID, now: datetime
) -> Report:
    """Create a report, or return the reporter's open report of the same target."""
    snapshot = await capture_snapshot(
        session, body.target_type, body.target_id, viewer_id=reporter_id
    )
    if snapshot.author_id == reporter_id:
        raise SelfReportError(f"target_id={body.target_id} belongs to reporter_id={reporter_id}")
    key = {"target_id": body.target_id, "reporter_id": reporter_id, "status": ReportStatus.OPEN}
    await session.exec(
        insert(Report)
        .values(
            **key,
            target_type=body.target_type,
            target_author_id=snapshot.author_id,
            reason=body.reason,
            snapshot_text=snapshot.text.strip(),
            snapshot_thumb_url=snapshot.thumb_url,
            snapshot_media_keys=snapshot.media_keys,
            created_at=now,
        )
        .on_conflict_do_nothing()
    )
    return (await session.exec(select(Report).filter_by(**key))).one()
