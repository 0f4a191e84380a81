from uuid import UUID

from fastapi import APIRouter

from fanchant.api.dependencies import DatabaseSession, Now
from fanchant.api.pagination import Cursor, Page
from fanchant.features.announcements import service
from fanchant.features.announcements.schemas import AnnouncementInput, AnnouncementOutput
from fanchant.features.audit.recorder import AuditRecorder

router = APIRouter(tags=["editor"])


@router.get("/announcements")
async def list_editor_announcements(
    session: DatabaseSession, cursor: Cursor | None = None
) -> Page[AnnouncementOutput]:
    return await service.list_announcements(session, cursor=cursor)


@router.get("/announcements/{id}")
async def get_editor_announcement(id: UUID, session: DatabaseSession) -> AnnouncementOutput:
    return AnnouncementOutput.model_validate(await service.get_announcement(session, id))


@router.post("/announcements", status_code=201)
async def create_announcement(
    body: AnnouncementInput, session: DatabaseSession, record_audit: AuditRecorder, now: Now
) -> AnnouncementOutput:
    announcement = await service.create_announcement(session, body, now=now)
    record_audit(announcement.id, announcement.text)
    return AnnouncementOutput.model_validate(announcement)


@router.put("/announcements/{id}")
async def update_announcement(
    id: UUID, body: AnnouncementInput, session: DatabaseSession, record_audit: AuditRecorder
) -> AnnouncementOutput:
    announcement = await service.update_announcement(session, id, body)
    record_audit(id, announcement.text)
    return AnnouncementOutput.model_validate(announcement)


@router.delete("/announcements/{id}", status_code=204)
async def delete_announcement(
    id: UUID, session: DatabaseSession, record_audit: AuditRecorder
) -> None:
    announcement = await service.delete_announcement(session, id)
    record_audit(id, announcement.text)
