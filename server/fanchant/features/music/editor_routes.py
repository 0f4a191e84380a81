from uuid import UUID

from fastapi import APIRouter

from fanchant.api.dependencies import ActiveViewer, DatabaseSession, Now
from fanchant.features.audit.recorder import AuditRecorder
from fanchant.features.music import album_editing, albums, videos
from fanchant.features.music.schemas import AlbumDetail, AlbumInput, CreateAlbumInput

router = APIRouter(tags=["editor"])


@router.post("/albums", status_code=201)
async def create_album(
    body: CreateAlbumInput,
    session: DatabaseSession,
    viewer: ActiveViewer,
    record_audit: AuditRecorder,
) -> AlbumDetail:
    album = await album_editing.create_album(session, body, editor_id=viewer.user_id)
    record_audit(album.id, album.title)
    return await albums.get_album_detail(session, album.id)


@router.put("/albums/{id}")
async def update_album(
    id: UUID,
    body: AlbumInput,
    session: DatabaseSession,
    viewer: ActiveViewer,
    record_audit: AuditRecorder,
) -> AlbumDetail:
    album = await album_editing.update_album(session, id, body, editor_id=viewer.user_id)
    record_audit(id, album.title)
    return await albums.get_album_detail(session, id)


@router.delete("/albums/{id}", status_code=204)
async def delete_album(
    id: UUID, session: DatabaseSession, record_audit: AuditRecorder, now: Now
) -> None:
    album = await album_editing.delete_album(session, id, now=now)
    record_audit(id, album.title)


@router.delete("/music-videos/{id}", status_code=204)
async def delete_music_video(
    id: UUID, session: DatabaseSession, record_audit: AuditRecorder, now: Now
) -> None:
    video = await videos.delete_music_video(session, id, now=now)
    record_audit(id, video.title)
