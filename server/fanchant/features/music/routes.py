from uuid import UUID

from fastapi import APIRouter

from fanchant.api.dependencies import DatabaseSession
from fanchant.api.pagination import Cursor, Page
from fanchant.api.schemas import ArtistId
from fanchant.features.music import albums, videos
from fanchant.features.music.schemas import AlbumDetail, AlbumSummary, MusicVideoOutput

router = APIRouter(tags=["music"])


@router.get("/artists/{id}/albums")
async def list_albums(
    id: ArtistId, session: DatabaseSession, cursor: Cursor | None = None
) -> Page[AlbumSummary]:
    """Newest first. Answers 503 when nothing is stored and the last import failed."""
    return await albums.list_albums(session, id, cursor=cursor)


@router.get("/albums/{id}")
async def get_album(id: UUID, session: DatabaseSession) -> AlbumDetail:
    return await albums.get_album_detail(session, id)


@router.get("/artists/{id}/music-videos")
async def list_music_videos(
    id: ArtistId, session: DatabaseSession, cursor: Cursor | None = None
) -> Page[MusicVideoOutput]:
    return await videos.list_music_videos(session, id, cursor=cursor)


@router.get("/music-videos/{id}")
async def get_music_video(id: UUID, session: DatabaseSession) -> MusicVideoOutput:
    return MusicVideoOutput.model_validate(await videos.get_music_video(session, id))
