"""Creates and removes comments."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.blocks import require_no_block
from fanchant.errors import ForbiddenError, InvalidInputError, NotFoundError
from fanchant.features.blocked_terms.service import reject_blocked_terms
from fanchant.features.comments.schemas import CommentContext, CommentOutput, CreateCommentInput
from fanchant.features.comments.threads import get_comment, get_comment_context
from fanchant.features.notifications.service import notify_comment, retract_comment_notifications
from fanchant.features.targets.service import (
    Target,
    change_counter,
    decrement_counters,
    get_visible_target,
)
from fanchant.models.comments import Comment, CommentStatus


async def get_parent(
    session: AsyncSession, body: CreateCommentInput, *, author_id: UUID
) -> CommentContext | None:
    if body.parent_id is None:
        return None
    parent = await get_comment_context(session, body.parent_id, viewer_id=author_id)
    if parent.comment.target_id != body.target_id:
        raise InvalidInputError(f"parent_id={body.parent_id} is not on target_id={body.target_id}")
    return parent


def get_addressee_ids(target: Target, parent: CommentContext | None) -> set[UUID]:
    """A root comment addresses the post's author; a reply, its parent's and its root's."""
    user_ids = [parent.comment.author_id, parent.root.author_id] if parent else [target.author_id]
    return {user_id for user_id in user_ids if user_id}


async def insert_comment(
    session: AsyncSession, body: CreateCommentInput, *, author_id: UUID, now: datetime
) -> None:
    target = await get_visible_target(session, body, viewer_id=author_id)
    parent = await get_parent(session, body, author_id=author_id)
    addressee_ids = get_addressee_ids(target, parent)
    for user_id in filter(None, {target.author_id, *addressee_ids}):
        await require_no_block(session, author_id, user_id)
    await reject_blocked_terms(session, body.text)

    comment_id = await session.scalar(
        insert(Comment)
        .values(
            author_id=author_id,
            client_comment_id=body.client_comment_id,
            content_item_id=target.content_item_id,
            post_id=target.post_id,
            parent_id=parent.root.id if parent else None,
            text=body.text,
            created_at=now,
        )
        # A concurrent request may have the same client_comment_id.
        .on_conflict_do_nothing()
        .returning(col(Comment.id))
    )
    if comment_id:
        await change_counter(session, target, "comment_count", 1)
        await notify_comment(
            session, target, addressee_ids, actor_id=author_id, comment_id=comment_id, now=now
        )


async def create_comment(
    session: AsyncSession, body: CreateCommentInput, *, author_id: UUID, now: datetime
) -> CommentOutput:
    """Create a comment, or return the one that already has body.client_comment_id."""
    stored_id = select(Comment.id).where(
        Comment.author_id == author_id, Comment.client_comment_id == body.client_comment_id
    )
    if await session.scalar(stored_id) is None:
        await insert_comment(session, body, author_id=author_id, now=now)
    return await get_comment(session, (await session.exec(stored_id)).one(), viewer_id=author_id)


async def erase_comments(session: AsyncSession, condition: ColumnElement[bool]) -> list[UUID]:
    """Erase the live comments that match condition, and return the target id of each."""
    erased_comments = await session.exec(
        update(Comment)
        .where(condition, col(Comment.status) == CommentStatus.LIVE)
        .values(status=CommentStatus.REMOVED, text="")
        .returning(col(Comment.content_item_id), col(Comment.post_id))
    )
    target_ids = [item_id or post_id for item_id, post_id in erased_comments]
    await decrement_counters(session, "comment_count", target_ids)
    return target_ids


async def remove_comment(session: AsyncSession, comment_id: UUID) -> None:
    """Remove a comment for its author or an editor. A repeated call changes nothing."""
    for target_id in await erase_comments(session, col(Comment.id) == comment_id):
        await retract_comment_notifications(session, target_id=target_id, comment_id=comment_id)


async def delete_own_comment(session: AsyncSession, comment_id: UUID, *, user_id: UUID) -> None:
    author_id = await session.scalar(select(Comment.author_id).where(Comment.id == comment_id))
    if author_id is None:
        raise NotFoundError(f"comment_id={comment_id} does not exist")
    if author_id != user_id:
        raise ForbiddenError(f"user_id={user_id} is not the author of comment_id={comment_id}")
    await remove_comment(session, comment_id)
