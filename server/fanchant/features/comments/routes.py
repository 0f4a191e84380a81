from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from limits import RateLimitItemPerMinute

from fanchant.api.dependencies import (
    ActiveViewer,
    DatabaseSession,
    Now,
    OptionalViewerId,
    limit_rate,
)
from fanchant.api.pagination import Cursor, Page
from fanchant.features.comments import removal, service, threads
from fanchant.features.comments.schemas import CommentContext, CommentOutput, CreateCommentInput
from fanchant.features.targets.schemas import TargetPageInput

COMMENT_RATE_LIMIT = RateLimitItemPerMinute(60)

router = APIRouter(tags=["comments"])


@router.get("/comments")
async def list_comments(
    query: Annotated[TargetPageInput, Query()],
    session: DatabaseSession,
    viewer_id: OptionalViewerId,
) -> Page[CommentOutput]:
    return await threads.list_root_comments(session, query, viewer_id=viewer_id)


@router.get("/comments/{id}/replies")
async def list_comment_replies(
    id: UUID, session: DatabaseSession, viewer_id: OptionalViewerId, cursor: Cursor | None = None
) -> Page[CommentOutput]:
    return await threads.list_replies(session, id, viewer_id=viewer_id, cursor=cursor)


@router.get("/comments/{id}/context")
async def get_comment_context(
    id: UUID, session: DatabaseSession, viewer_id: OptionalViewerId
) -> CommentContext:
    return await threads.get_comment_context(session, id, viewer_id=viewer_id)


@router.post("/comments", status_code=201, dependencies=[limit_rate("comment", COMMENT_RATE_LIMIT)])
async def create_comment(
    body: CreateCommentInput, session: DatabaseSession, viewer: ActiveViewer, now: Now
) -> CommentOutput:
    return await service.create_comment(session, body, author_id=viewer.user_id, now=now)


@router.delete("/comments/{id}", status_code=204)
async def delete_comment(id: UUID, session: DatabaseSession, viewer: ActiveViewer) -> None:
    await removal.delete_own_comment(session, id, user_id=viewer.user_id)
