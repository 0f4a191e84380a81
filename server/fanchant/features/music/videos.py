from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.music import IS_MUSIC_VIDEO_VISIBLE
from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.artists.service import IS_ARTIST_LISTED, require_artists
from fanchant.features.music.schemas import MusicVideoOutput
from fanchant.models.artists import Artist
from fanchant.models.music import MusicVideo

NEWEST_FIRST = SortOrder(
    [col(MusicVideo.published_at), col(MusicVideo.id)], tuple[AwareDatetime, UUID]
)
ARTIST_VIDEOS_STATEMENT = select_columns(
    *(getattr(MusicVideo, field_name) for field_name in MusicVideoOutput.model_fields)
).where(col(MusicVideo.artist_id) == bindparam("artist_id"), IS_MUSIC_VIDEO_VISIBLE)


async def list_music_videos(
    session: AsyncSession, artist_id: str, *, cursor: str | None
) -> Page[MusicVideoOutput]:
    await require_artists(session, [artist_id])
    return await fetch_page(
        session,
        ARTIST_VIDEOS_STATEMENT,
        order=NEWEST_FIRST,
        cursor=cursor,
        build_item=MusicVideoOutput.model_validate,
        params={"artist_id": artist_id},
    )


async def get_music_video(session: AsyncSession, video_id: UUID) -> MusicVideo:
    video = await session.scalar(
        select(MusicVideo)
        .join(Artist)
        .where(MusicVideo.id == video_id, IS_MUSIC_VIDEO_VISIBLE, IS_ARTIST_LISTED)
    )
    if video is None:
        raise NotFoundError(f"video_id={video_id} does not exist or is hidden")
    return video


async def delete_music_video(session: AsyncSession, video_id: UUID, *, now: datetime) -> MusicVideo:
    video = await get_music_video(session, video_id)
    video.deleted_at = now
    return video
