"""Reads comments."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.errors import NotFoundError
from fanchant.features.comments.queries import (
    COMMENTS_STATEMENT,
    REPLIES_STATEMENT,
    ROOT_COMMENTS_STATEMENT,
    build_comment,
)
from fanchant.features.comments.schemas import CommentContext, CommentOutput
from fanchant.features.targets.schemas import TargetInput, TargetPageInput
from fanchant.features.targets.service import get_visible_target
from fanchant.models.comments import Comment

SORT_COLUMNS = (col(Comment.created_at), col(Comment.id))
NEWEST_FIRST = SortOrder(SORT_COLUMNS, tuple[datetime, UUID])
OLDEST_FIRST = SortOrder(SORT_COLUMNS, tuple[datetime, UUID], is_ascending=True)


async def get_comment(
    session: AsyncSession, comment_id: UUID, *, viewer_id: UUID | None
) -> CommentOutput:
    """Return a comment on a visible target, or its placeholder."""
    result = await session.exec(
        COMMENTS_STATEMENT.where(Comment.id == comment_id), params={"viewer_id": viewer_id}
    )
    row = result.first()
    if row is None:
        raise NotFoundError(f"comment_id={comment_id} does not exist")
    comment = build_comment(row)
    reference = TargetInput(target_type=comment.target_type, target_id=comment.target_id)
    await get_visible_target(session, reference, viewer_id=viewer_id)
    return comment


async def get_visible_comment(
    session: AsyncSession, comment_id: UUID, *, viewer_id: UUID | None
) -> CommentOutput:
    comment = await get_comment(session, comment_id, viewer_id=viewer_id)
    if comment.author is None:
        raise NotFoundError(f"comment_id={comment_id} is not visible to viewer_id={viewer_id}")
    return comment


async def get_comment_context(
    session: AsyncSession, comment_id: UUID, *, viewer_id: UUID | None
) -> CommentContext:
    comment = await get_visible_comment(session, comment_id, viewer_id=viewer_id)
    if comment.parent_id is None:
        return CommentContext(comment=comment, root=comment)
    root = await get_comment(session, comment.parent_id, viewer_id=viewer_id)
    return CommentContext(comment=comment, root=root)


async def list_root_comments(
    session: AsyncSession, query: TargetPageInput, *, viewer_id: UUID | None
) -> Page[CommentOutput]:
    target = await get_visible_target(session, query, viewer_id=viewer_id)
    return await fetch_page(
        session,
        ROOT_COMMENTS_STATEMENT.where(target.match_rows(Comment)),
        order=NEWEST_FIRST,
        cursor=query.cursor,
        build_item=build_comment,
        params={"viewer_id": viewer_id},
    )


async def list_replies(
    session: AsyncSession, root_id: UUID, *, viewer_id: UUID | None, cursor: str | None
) -> Page[CommentOutput]:
    root = await get_comment(session, root_id, viewer_id=viewer_id)
    return await fetch_page(
        session,
        REPLIES_STATEMENT,
        order=OLDEST_FIRST,
        cursor=cursor,
        build_item=build_comment,
        params={"viewer_id": viewer_id, "root_id": root.id},
    )
