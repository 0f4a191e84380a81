from typing import Annotated

from fastapi import APIRouter, Query

from fanchant.api.dependencies import ActiveViewer, DatabaseSession, Now, SignedInViewer
from fanchant.api.pagination import Cursor, Page
from fanchant.api.schemas import ArtistId
from fanchant.features.bookmarks import service
from fanchant.features.bookmarks.schemas import BookmarkOutput
from fanchant.features.targets.schemas import TargetInput

router = APIRouter(tags=["bookmarks"])


@router.get("/bookmarks")
async def list_bookmarks(
    session: DatabaseSession,
    viewer: SignedInViewer,
    artist_id: Annotated[ArtistId | None, Query(alias="artistId")] = None,
    cursor: Cursor | None = None,
) -> Page[BookmarkOutput]:
    return await service.list_bookmarks(session, viewer.user_id, artist_id=artist_id, cursor=cursor)


@router.post("/bookmarks", status_code=204)
async def create_bookmark(
    body: TargetInput, session: DatabaseSession, viewer: ActiveViewer, now: Now
) -> None:
    await service.create_bookmark(session, body, user_id=viewer.user_id, now=now)


@router.delete("/bookmarks", status_code=204)
async def delete_bookmark(
    target: Annotated[TargetInput, Query()], session: DatabaseSession, viewer: ActiveViewer
) -> None:
    await service.delete_bookmark(session, target, user_id=viewer.user_id)
