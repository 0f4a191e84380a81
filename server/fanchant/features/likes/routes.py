from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fanchant.api.dependencies import ActiveViewer, DatabaseSession, Now, SignedInViewer
from fanchant.api.pagination import Cursor, Page
from fanchant.features.likes import service
from fanchant.features.likes.schemas import LikeState
from fanchant.features.targets.schemas import TargetInput, TargetPreview

router = APIRouter(tags=["likes"])


@router.post("/likes")
async def create_like(
    body: TargetInput, session: DatabaseSession, viewer: ActiveViewer, now: Now
) -> LikeState:
    return await service.create_like(session, body, user_id=viewer.user_id, now=now)


@router.delete("/likes")
async def delete_like(
    query: Annotated[TargetInput, Query()], session: DatabaseSession, viewer: ActiveViewer
) -> LikeState:
    return await service.delete_like(session, query, user_id=viewer.user_id)


@router.get("/users/{id}/likes")
async def list_user_likes(
    id: UUID, session: DatabaseSession, viewer: SignedInViewer, cursor: Cursor | None = None
) -> Page[TargetPreview]:
    return await service.list_user_likes(session, id, viewer_id=viewer.user_id, cursor=cursor)
