from uuid import UUID

from sqlalchemy import exists
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.comments.queries import Reply
from fanchant.features.comments.service import erase_comments
from fanchant.models.comments import Comment, CommentStatus


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    """Delete the user's comments. One with other fans' replies stays as an empty placeholder."""
    is_by_user = col(Comment.author_id) == user_id
    has_live_reply = exists().where(
        col(Reply.parent_id) == Comment.id, col(Reply.status) == CommentStatus.LIVE
    )
    await erase_comments(session, is_by_user)
    await session.exec(delete(Comment).where(is_by_user, ~has_live_reply))
    await session.exec(update(Comment).where(is_by_user).values(author_id=None))
