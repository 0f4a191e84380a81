from typing import Annotated

from fastapi import APIRouter

from fanchant.api.dependencies import ActiveViewer, DatabaseSession, Now
from fanchant.api.input_limits import LIMITS
from fanchant.api.pagination import Cursor, Page
from fanchant.api.schemas import ArtistId, limit_text
from fanchant.features.audit.recorder import AuditRecorder
from fanchant.features.catalog import editing
from fanchant.features.catalog.schemas import ArtistInput, EditorArtistOutput, EditorArtistSummary

router = APIRouter(tags=["editor"])


@router.get("/artists")
async def list_editor_artists(
    session: DatabaseSession,
    query: Annotated[str, limit_text(LIMITS.search_query_length, allow_empty=True)] = "",
    archived: bool = False,
    cursor: Cursor | None = None,
) -> Page[EditorArtistSummary]:
    return await editing.list_editor_artists(
        session, query=query, is_archived=archived, cursor=cursor
    )


@router.get("/artists/{id}")
async def get_editor_artist(id: ArtistId, session: DatabaseSession) -> EditorArtistOutput:
    return await editing.get_editor_artist(session, id)


@router.post("/artists", status_code=201)
async def create_artist(
    body: ArtistInput, session: DatabaseSession, viewer: ActiveViewer, record_audit: AuditRecorder
) -> EditorArtistOutput:
    artist = await editing.create_artist(session, body, editor_id=viewer.user_id)
    record_audit(artist.id, artist.name)
    return artist


@router.put("/artists/{id}")
async def update_artist(
    id: ArtistId,
    body: ArtistInput,
    session: DatabaseSession,
    viewer: ActiveViewer,
    record_audit: AuditRecorder,
) -> EditorArtistOutput:
    artist = await editing.update_artist(session, id, body, editor_id=viewer.user_id)
    record_audit(id, artist.name)
    return artist


@router.post("/artists/{id}/archive", status_code=204)
async def archive_artist(
    id: ArtistId, session: DatabaseSession, record_audit: AuditRecorder, now: Now
) -> None:
    """Hide the artist from fans. A job then moves its items to Entertainment."""
    artist = await editing.set_archived_at(session, id, now)
    record_audit(id, artist.name)


@router.post("/artists/{id}/restore", status_code=204)
async def restore_artist(
    id: ArtistId, session: DatabaseSession, record_audit: AuditRecorder
) -> None:
    artist = await editing.set_archived_at(session, id, None)
    record_audit(id, artist.name)
