from typing import Literal
from uuid import UUID

from fastapi import APIRouter

from fanchant.api.dependencies import DatabaseSession, Now
from fanchant.api.pagination import Cursor, Page
from fanchant.features.audit.recorder import AuditRecorder
from fanchant.features.events import editing, service
from fanchant.features.events.schemas import EventInput, EventOutput

router = APIRouter(tags=["editor"])


@router.get("/events")
async def list_editor_events(
    session: DatabaseSession,
    now: Now,
    period: Literal["upcoming", "past"] = "upcoming",
    cursor: Cursor | None = None,
) -> Page[EventOutput]:
    return await editing.list_stored_events(
        session, is_past=period == "past", cursor=cursor, now=now
    )


@router.get("/events/{id}")
async def get_editor_event(id: UUID, session: DatabaseSession) -> EventOutput:
    return service.build_event_output(await editing.get_stored_event(session, id))


@router.post("/events", status_code=201)
async def create_event(
    body: EventInput, session: DatabaseSession, record_audit: AuditRecorder
) -> EventOutput:
    event = await editing.create_event(session, body)
    record_audit(event.id, event.title)
    return event


@router.put("/events/{id}")
async def update_event(
    id: UUID, body: EventInput, session: DatabaseSession, record_audit: AuditRecorder
) -> EventOutput:
    event = await editing.update_event(session, id, body)
    record_audit(id, event.title)
    return event


@router.delete("/events/{id}", status_code=204)
async def delete_event(id: UUID, session: DatabaseSession, record_audit: AuditRecorder) -> None:
    event = await editing.delete_event(session, id)
    record_audit(id, event.title)
