from uuid import UUID

from sqlalchemy import exists
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.comments.queries import Reply
from fanchant.features.comments.removal import ERASE_COMMENTS_STATEMENT
from fanchant.features.targets.counters import decrement_counters
from fanchant.models.comments import Comment, CommentStatus


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    """Delete the user's comments. One with other fans' replies stays as an empty placeholder."""
    is_by_user = col(Comment.author_id) == user_id
    has_live_reply = exists().where(
        col(Reply.parent_id) == Comment.id, col(Reply.status) == CommentStatus.LIVE
    )
    erased_comments = await session.exec(ERASE_COMMENTS_STATEMENT.where(is_by_user))
    target_ids = [item_id or post_id for item_id, post_id in erased_comments]
    await decrement_counters(session, "comment_count", target_ids)
    await session.exec(delete(Comment).where(is_by_user, ~has_live_reply))
    await session.exec(update(Comment).where(is_by_user).values(author_id=None))
