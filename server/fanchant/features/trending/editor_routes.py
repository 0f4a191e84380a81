from uuid import UUID

from fastapi import APIRouter

from fanchant.api.dependencies import DatabaseSession, Now
from fanchant.api.pagination import Cursor, Page
from fanchant.features.audit.recorder import AuditRecorder
from fanchant.features.content.schemas import ContentItemOutput
from fanchant.features.trending import notes, service
from fanchant.features.trending.schemas import TrendingNoteInput

router = APIRouter(tags=["editor"])


@router.get("/trending")
async def list_unfiltered_trending_items(
    session: DatabaseSession, now: Now
) -> Page[ContentItemOutput]:
    """Trending as a guest sees it, without the editor's own mutes."""
    return await service.list_trending_items(session, viewer_id=None, now=now)


@router.get("/trending-notes")
async def list_trending_notes(
    session: DatabaseSession, cursor: Cursor | None = None
) -> Page[ContentItemOutput]:
    return await notes.list_noted_items(session, cursor=cursor)


@router.put("/trending-notes/{id}")
async def save_trending_note(
    id: UUID, body: TrendingNoteInput, session: DatabaseSession, record_audit: AuditRecorder
) -> ContentItemOutput:
    item = await notes.set_editor_note(session, id, body.note)
    record_audit(id, item.title)
    return item


@router.delete("/trending-notes/{id}", status_code=204)
async def delete_trending_note(
    id: UUID, session: DatabaseSession, record_audit: AuditRecorder
) -> None:
    item = await notes.set_editor_note(session, id, None)
    record_audit(id, item.title)
