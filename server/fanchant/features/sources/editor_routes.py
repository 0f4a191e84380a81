from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fanchant.api.dependencies import AppRuntime, DatabaseSession, Now
from fanchant.api.input_limits import LIMITS
from fanchant.api.pagination import Cursor, Page
from fanchant.api.schemas import limit_text
from fanchant.features.audit.recorder import AuditRecorder
from fanchant.features.sources import previews, service
from fanchant.features.sources.schemas import (
    SourceInput,
    SourceOutput,
    SourcePreviewInput,
    SourcePreviewOutput,
    SourceStatus,
)

router = APIRouter(tags=["editor"])


@router.get("/sources")
async def list_sources(
    session: DatabaseSession,
    status: SourceStatus | None = None,
    query: Annotated[str, limit_text(LIMITS.search_query_length, allow_empty=True)] = "",
    cursor: Cursor | None = None,
) -> Page[SourceOutput]:
    return await service.list_sources(session, status=status, query=query, cursor=cursor)


@router.get("/source-preview")
async def preview_source(
    fields: Annotated[SourcePreviewInput, Query()],
    session: DatabaseSession,
    runtime: AppRuntime,
    now: Now,
) -> SourcePreviewOutput:
    """Fetch, parse and tag a feed without storing it."""
    return await previews.preview_source(session, runtime.adapters.source_fetcher, fields, now=now)


@router.post("/sources", status_code=201)
async def create_source(
    body: SourceInput, session: DatabaseSession, record_audit: AuditRecorder
) -> SourceOutput:
    source = await service.create_source(session, body)
    record_audit(source.id, source.name)
    return source


@router.get("/sources/{id}")
async def get_source(id: UUID, session: DatabaseSession) -> SourceOutput:
    return await service.get_source(session, id)


@router.put("/sources/{id}")
async def update_source(
    id: UUID, body: SourceInput, session: DatabaseSession, record_audit: AuditRecorder
) -> SourceOutput:
    source = await service.update_source(session, id, body)
    record_audit(id, source.name)
    return source


@router.delete("/sources/{id}", status_code=204)
async def delete_source(id: UUID, session: DatabaseSession, record_audit: AuditRecorder) -> None:
    source = await service.delete_source(session, id)
    record_audit(id, source.name)
