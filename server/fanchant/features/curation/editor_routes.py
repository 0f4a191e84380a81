from uuid import UUID

from fastapi import APIRouter

from fanchant.api.dependencies import ActiveViewer, AppRuntime, DatabaseSession, Now
from fanchant.api.pagination import Cursor, Page
from fanchant.features.audit.recorder import AuditRecorder
from fanchant.features.content.schemas import ContentItemOutput
from fanchant.features.content.service import get_content_item
from fanchant.features.curation import links, service
from fanchant.features.curation.schemas import (
    HiddenItemOutput,
    ItemArtistsInput,
    LinkInput,
    LinkPreviewOutput,
)
from fanchant.features.ingestion.schemas import WebUrl
from fanchant.models.content import ContentStatus

router = APIRouter(tags=["editor"])


@router.get("/link-preview")
async def preview_link(
    url: WebUrl, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> LinkPreviewOutput:
    """Suggest the fields of a link from its page."""
    return await links.preview_link(session, runtime.adapters.source_fetcher, url, now=now)


@router.post("/links", status_code=201)
async def create_link(
    body: LinkInput,
    session: DatabaseSession,
    viewer: ActiveViewer,
    record_audit: AuditRecorder,
    now: Now,
) -> ContentItemOutput:
    item_id = await links.create_link(session, body, editor_id=viewer.user_id, now=now)
    record_audit(item_id, body.title)
    return await get_content_item(session, item_id, viewer_id=viewer.user_id)


@router.get("/hidden-items")
async def list_hidden_items(
    session: DatabaseSession, cursor: Cursor | None = None
) -> Page[HiddenItemOutput]:
    return await service.list_hidden_items(session, cursor=cursor)


@router.post("/content/{id}/hide", status_code=204)
async def hide_content_item(
    id: UUID, session: DatabaseSession, record_audit: AuditRecorder
) -> None:
    item = await service.set_item_status(session, id, ContentStatus.HIDDEN)
    record_audit(id, item.title)


@router.post("/content/{id}/restore", status_code=204)
async def restore_content_item(
    id: UUID, session: DatabaseSession, record_audit: AuditRecorder
) -> None:
    item = await service.set_item_status(session, id, ContentStatus.LIVE)
    record_audit(id, item.title)


@router.put("/content/{id}/artists", status_code=204)
async def retag_content_item(
    id: UUID, body: ItemArtistsInput, session: DatabaseSession, record_audit: AuditRecorder
) -> None:
    item = await service.retag_item(session, id, body.artist_ids)
    record_audit(id, item.title)


@router.post("/content/{id}/split", status_code=204)
async def split_story(id: UUID, session: DatabaseSession, record_audit: AuditRecorder) -> None:
    """Take the item out of its story. The other items stay together."""
    item = await service.split_item_from_story(session, id)
    record_audit(id, item.title)
