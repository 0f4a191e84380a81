"""Creates comments."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.blocks import require_no_block
from fanchant.errors import InvalidInputError, NotFoundError
from fanchant.features.blocked_terms.service import reject_blocked_terms
from fanchant.features.comments.queries import COMMENTS_STATEMENT, build_comment
from fanchant.features.comments.schemas import CommentContext, CommentOutput, CreateCommentInput
from fanchant.features.comments.threads import get_comment_context
from fanchant.features.notifications.service import notify_comment
from fanchant.features.targets.counters import change_counter
from fanchant.features.targets.service import Target, get_visible_target
from fanchant.models.comments import Comment
from fanchant.statements import VIEWER_ID, run_statement

STORED_COMMENT_STATEMENT = COMMENTS_STATEMENT.where(
    col(Comment.author_id) == VIEWER_ID,
    col(Comment.client_comment_id) == bindparam("client_comment_id"),
)
INSERT_STATEMENT = insert(Comment).on_conflict_do_nothing().returning(col(Comment.id))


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


async def insert_missing_comment(
    session: AsyncSession, body: CreateCommentInput, *, author_id: UUID, now: datetime
) -> None:
    target = await get_visible_target(session, body, viewer_id=author_id)
    parent = await get_parent(session, body, author_id=author_id)
    result = await run_statement(
        session,
        INSERT_STATEMENT,
        author_id=author_id,
        client_comment_id=body.client_comment_id,
        parent_id=parent.root.id if parent else None,
        text=body.text,
        created_at=now,
        **target.foreign_keys,
    )
    if comment_id := result.scalar():
        addressee_ids = get_addressee_ids(target, parent)
        # Only a new comment is checked. An error rolls its row back.
        for user_id in filter(None, {target.author_id, *addressee_ids}):
            await require_no_block(session, author_id, user_id)
        await reject_blocked_terms(session, body.text)
        await change_counter(session, target, "comment_count", 1)
        await notify_comment(
            session, target, addressee_ids, actor_id=author_id, comment_id=comment_id, now=now
        )


async def create_comment(
    session: AsyncSession, body: CreateCommentInput, *, author_id: UUID, now: datetime
) -> CommentOutput:
    """Create a comment, or return the one that already has body.client_comment_id."""
    params = {"viewer_id": author_id, "client_comment_id": body.client_comment_id}
    try:
        await insert_missing_comment(session, body, author_id=author_id, now=now)
    except NotFoundError:
        # The target or the parent may have been removed since the first request.
        if (await session.exec(STORED_COMMENT_STATEMENT, params=params)).first() is None:
            raise
    return build_comment((await session.exec(STORED_COMMENT_STATEMENT, params=params)).one())
