from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fanchant.api.dependencies import ActiveViewer, DatabaseSession, Now, SignedInViewer
from fanchant.api.pagination import Cursor, Page
from fanchant.features.blocks import service
from fanchant.features.blocks.schemas import BlockUserInput
from fanchant.features.profiles.schemas import FanSummary

router = APIRouter(tags=["blocks"])


@router.get("/blocks")
async def list_blocked_users(
    session: DatabaseSession, viewer: SignedInViewer, cursor: Cursor | None = None
) -> Page[FanSummary]:
    return await service.list_blocked_users(session, viewer_id=viewer.user_id, cursor=cursor)


@router.post("/blocks", status_code=204)
async def block_user(
    body: BlockUserInput, session: DatabaseSession, viewer: ActiveViewer, now: Now
) -> None:
    await service.block_user(session, blocker_id=viewer.user_id, blocked_id=body.user_id, now=now)


@router.delete("/blocks", status_code=204)
async def unblock_user(
    user_id: Annotated[UUID, Query(alias="userId")], session: DatabaseSession, viewer: ActiveViewer
) -> None:
    await service.unblock_user(session, blocker_id=viewer.user_id, blocked_id=user_id)
