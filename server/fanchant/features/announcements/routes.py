from typing import Annotated

from fastapi import APIRouter, Query

from fanchant.api.dependencies import DatabaseSession, Now
from fanchant.api.pagination import Cursor, Page
from fanchant.api.schemas import ArtistId
from fanchant.features.announcements import service
from fanchant.features.announcements.schemas import AnnouncementOutput

router = APIRouter(tags=["announcements"])


@router.get("/announcements")
async def list_pinned_announcements(
    session: DatabaseSession,
    now: Now,
    artist_id: Annotated[ArtistId | None, Query(alias="artistId")] = None,
    cursor: Cursor | None = None,
) -> Page[AnnouncementOutput]:
    return await service.list_pinned_announcements(
        session, artist_id=artist_id, cursor=cursor, now=now
    )
