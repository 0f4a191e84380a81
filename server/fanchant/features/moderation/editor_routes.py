from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from fanchant.api.dependencies import AppRuntime, DatabaseSession, Now
from fanchant.api.pagination import Cursor, Page
from fanchant.features.audit.recorder import AuditRecorder
from fanchant.features.moderation import decisions, queue, suspensions
from fanchant.features.moderation.schemas import ReportGroup, SuspendAuthorInput, SuspensionOutput
from fanchant.models.reports import ReportStatus

router = APIRouter(tags=["editor"])

TargetId = Annotated[UUID, Path(alias="targetId")]


@router.get("/reports")
async def list_report_groups(
    session: DatabaseSession,
    runtime: AppRuntime,
    status: ReportStatus = ReportStatus.OPEN,
    cursor: Cursor | None = None,
) -> Page[ReportGroup]:
    storage = runtime.adapters.storage
    return await queue.list_report_groups(session, storage, status=status, cursor=cursor)


@router.post("/reports/{targetId}/dismiss", status_code=204)
async def dismiss_reports(
    target_id: TargetId, session: DatabaseSession, record_audit: AuditRecorder
) -> None:
    report = await decisions.close_reports(session, target_id, ReportStatus.DISMISSED)
    await decisions.record_decision(session, record_audit, report)


@router.post("/reports/{targetId}/remove", status_code=204)
async def remove_reported_target(
    target_id: TargetId, session: DatabaseSession, record_audit: AuditRecorder, now: Now
) -> None:
    """Removes a post, comment or message, hides an item, or clears a user's bio and avatar."""
    report = await decisions.close_reports(session, target_id, ReportStatus.ACTIONED)
    await decisions.remove_target(session, report, now=now)
    await decisions.record_decision(session, record_audit, report)


@router.post("/reports/{targetId}/suspend", status_code=204)
async def suspend_author(
    target_id: TargetId,
    body: SuspendAuthorInput,
    session: DatabaseSession,
    record_audit: AuditRecorder,
    now: Now,
) -> None:
    report = await decisions.close_reports(session, target_id, ReportStatus.ACTIONED)
    if body.removes_target:
        await decisions.remove_target(session, report, now=now)
    author = await suspensions.suspend_author(session, report, body.reason)
    record_audit(author.id, f"@{author.handle}: {body.reason}")


@router.get("/suspensions")
async def list_suspensions(
    session: DatabaseSession, cursor: Cursor | None = None
) -> Page[SuspensionOutput]:
    return await suspensions.list_suspensions(session, cursor=cursor)


@router.delete("/suspensions/{id}", status_code=204)
async def lift_suspension(id: UUID, session: DatabaseSession, record_audit: AuditRecorder) -> None:
    user = await suspensions.lift_suspension(session, id)
    record_audit(id, f"@{user.handle}")
