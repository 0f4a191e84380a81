"""Reads comments."""

from typing import Any
from uuid import UUID

from pydantic import AwareDatetime
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import ColumnSelect
from fanchant.errors import NotFoundError
from fanchant.features.comments.queries import (
    COMMENT_STATEMENT,
    REPLIES_STATEMENT,
    ROOT_COMMENTS_BY_TARGET_TYPE,
    TARGET_STATEMENT,
    build_comment,
    build_target_reference,
)
from fanchant.features.comments.schemas import CommentContext, CommentOutput
from fanchant.features.targets.schemas import TargetPageInput
from fanchant.features.targets.service import get_visible_target
from fanchant.models.comments import Comment

SORT_COLUMNS = (col(Comment.created_at), col(Comment.id))
NEWEST_FIRST = SortOrder(SORT_COLUMNS, tuple[AwareDatetime, UUID])
OLDEST_FIRST = SortOrder(SORT_COLUMNS, tuple[AwareDatetime, UUID], is_ascending=True)


async def get_comment_row(
    session: AsyncSession, statement: ColumnSelect, comment_id: UUID, *, viewer_id: UUID | None
) -> Any:
    """Return the row that statement selects for a comment on a visible target."""
    params = {"comment_id": comment_id, "viewer_id": viewer_id}
    row = (await session.exec(statement, params=params)).first()
    if row is None:
        raise NotFoundError(f"comment_id={comment_id} does not exist")
    await get_visible_target(session, build_target_reference(row), viewer_id=viewer_id)
    return row


async def get_comment(
    session: AsyncSession, comment_id: UUID, *, viewer_id: UUID | None
) -> CommentOutput:
    """Return a comment on a visible target, or its placeholder."""
    row = await get_comment_row(session, COMMENT_STATEMENT, comment_id, viewer_id=viewer_id)
    return build_comment(row)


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
        ROOT_COMMENTS_BY_TARGET_TYPE[target.type],
        order=NEWEST_FIRST,
        cursor=query.cursor,
        build_item=build_comment,
        params={"viewer_id": viewer_id, "target_id": target.id},
    )


async def list_replies(
    session: AsyncSession, root_id: UUID, *, viewer_id: UUID | None, cursor: str | None
) -> Page[CommentOutput]:
    await get_comment_row(session, TARGET_STATEMENT, root_id, viewer_id=viewer_id)
    return await fetch_page(
        session,
        REPLIES_STATEMENT,
        order=OLDEST_FIRST,
        cursor=cursor,
        build_item=build_comment,
        params={"viewer_id": viewer_id, "root_id": root_id},
    )
