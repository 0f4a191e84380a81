from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import bindparam
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.announcements.schemas import AnnouncementInput, AnnouncementOutput
from fanchant.features.artists.service import IS_ARTIST_LISTED, require_artists
from fanchant.models.announcements import Announcement
from fanchant.models.artists import Artist
from fanchant.statements import NOW

NEWEST_FIRST = SortOrder(
    [col(Announcement.created_at), col(Announcement.id)], tuple[AwareDatetime, UUID]
)

ALL_ANNOUNCEMENTS = (
    select_columns(
        Announcement.id, Announcement.artist_id, Announcement.text, Announcement.pinned_until
    )
    .join(Artist)
    .where(IS_ARTIST_LISTED)
)
PINNED_ANNOUNCEMENTS = ALL_ANNOUNCEMENTS.where(col(Announcement.pinned_until) > NOW)
ARTIST_ANNOUNCEMENTS = PINNED_ANNOUNCEMENTS.where(col(Artist.id) == bindparam("artist_id"))


async def list_announcements(
    session: AsyncSession, *, cursor: str | None
) -> Page[AnnouncementOutput]:
    return await fetch_page(
        session,
        ALL_ANNOUNCEMENTS,
        order=NEWEST_FIRST,
        cursor=cursor,
        build_item=AnnouncementOutput.model_validate,
    )


async def list_pinned_announcements(
    session: AsyncSession, *, artist_id: str | None, cursor: str | None, now: datetime
) -> Page[AnnouncementOutput]:
    return await fetch_page(
        session,
        ARTIST_ANNOUNCEMENTS if artist_id else PINNED_ANNOUNCEMENTS,
        order=NEWEST_FIRST,
        cursor=cursor,
        build_item=AnnouncementOutput.model_validate,
        params={"now": now, "artist_id": artist_id},
    )


async def get_announcement(session: AsyncSession, announcement_id: UUID) -> Announcement:
    announcement = await session.get(Announcement, announcement_id)
    if announcement is None:
        raise NotFoundError(f"announcement_id={announcement_id} does not exist")
    return announcement


async def create_announcement(
    session: AsyncSession, fields: AnnouncementInput, *, now: datetime
) -> Announcement:
    await require_artists(session, [fields.artist_id])
    announcement = Announcement(**fields.model_dump(), created_at=now)
    session.add(announcement)
    return announcement


async def update_announcement(
    session: AsyncSession, announcement_id: UUID, fields: AnnouncementInput
) -> Announcement:
    await require_artists(session, [fields.artist_id])
    announcement = await get_announcement(session, announcement_id)
    return announcement.sqlmodel_update(fields.model_dump())


async def delete_announcement(session: AsyncSession, announcement_id: UUID) -> Announcement:
    announcement = await get_announcement(session, announcement_id)
    await session.delete(announcement)
    return announcement
