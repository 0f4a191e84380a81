from uuid import UUID

from fastapi import APIRouter

from fanchant.api.dependencies import ActiveViewer, DatabaseSession, Now
from fanchant.api.pagination import Cursor, Page
from fanchant.features.audit.recorder import AuditRecorder
from fanchant.features.giveaways import editing, lifecycle
from fanchant.features.giveaways.schemas import (
    EditorGiveawayOutput,
    EditorGiveawaySummary,
    GiveawayInput,
)

router = APIRouter(tags=["editor"])


@router.get("/giveaways")
async def list_editor_giveaways(
    session: DatabaseSession, now: Now, cursor: Cursor | None = None
) -> Page[EditorGiveawaySummary]:
    return await editing.list_editor_giveaways(session, cursor=cursor, now=now)


@router.get("/giveaways/{id}")
async def get_editor_giveaway(id: UUID, session: DatabaseSession, now: Now) -> EditorGiveawayOutput:
    return await editing.get_editor_giveaway(session, id, now=now)


@router.post("/giveaways", status_code=201)
async def create_giveaway(
    body: GiveawayInput,
    session: DatabaseSession,
    viewer: ActiveViewer,
    record_audit: AuditRecorder,
    now: Now,
) -> EditorGiveawayOutput:
    giveaway = await editing.create_giveaway(session, body, editor_id=viewer.user_id)
    record_audit(giveaway.id, giveaway.title)
    return await editing.get_editor_giveaway(session, giveaway.id, now=now)


@router.put("/giveaways/{id}", status_code=204)
async def update_giveaway(
    id: UUID,
    body: GiveawayInput,
    session: DatabaseSession,
    viewer: ActiveViewer,
    record_audit: AuditRecorder,
) -> None:
    await editing.update_giveaway(session, id, body, editor_id=viewer.user_id)
    record_audit(id, body.title)


@router.delete("/giveaways/{id}", status_code=204)
async def delete_giveaway(id: UUID, session: DatabaseSession, record_audit: AuditRecorder) -> None:
    giveaway = await editing.delete_giveaway(session, id)
    record_audit(id, giveaway.title)


@router.post("/giveaways/{id}/open", status_code=204)
async def open_giveaway(
    id: UUID, session: DatabaseSession, record_audit: AuditRecorder, now: Now
) -> None:
    giveaway = await lifecycle.lock_giveaway(session, id)
    lifecycle.open_giveaway(giveaway, now)
    record_audit(id, giveaway.title)


@router.post("/giveaways/{id}/draw", status_code=204)
async def draw_giveaway(
    id: UUID, session: DatabaseSession, record_audit: AuditRecorder, now: Now
) -> None:
    giveaway = await lifecycle.lock_giveaway(session, id)
    await lifecycle.draw_giveaway(session, giveaway, now)
    record_audit(id, giveaway.title)


@router.post("/giveaways/{id}/repeat", status_code=201)
async def repeat_giveaway(
    id: UUID, session: DatabaseSession, record_audit: AuditRecorder, now: Now
) -> EditorGiveawayOutput:
    repeat = await editing.repeat_giveaway(session, id, now=now)
    record_audit(repeat.id, repeat.title)
    return await editing.get_editor_giveaway(session, repeat.id, now=now)


@router.post("/giveaway-awards/{id}/sent", status_code=204)
async def mark_prize_sent(id: UUID, session: DatabaseSession, record_audit: AuditRecorder) -> None:
    giveaway = await editing.mark_prize_sent(session, id)
    record_audit(id, giveaway.title)
