from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.errors import ForbiddenError, NotFoundError
from fanchant.features.comments.queries import build_target_reference
from fanchant.features.notifications.retraction import retract_comment_notifications
from fanchant.features.targets.counters import change_counter
from fanchant.features.targets.service import Target
from fanchant.models.comments import Comment, CommentStatus
from fanchant.statements import run_statement

HAS_COMMENT_ID = col(Comment.id) == bindparam("comment_id")
AUTHOR_ID_STATEMENT = select(Comment.author_id).where(HAS_COMMENT_ID)
ERASE_COMMENTS_STATEMENT = (
    update(Comment)
    .where(col(Comment.status) == CommentStatus.LIVE)
    .values(status=CommentStatus.REMOVED, text="")
    .returning(col(Comment.content_item_id), col(Comment.post_id))
)
ERASE_COMMENT_STATEMENT = ERASE_COMMENTS_STATEMENT.where(HAS_COMMENT_ID)


async def remove_comment(session: AsyncSession, comment_id: UUID) -> None:
    """Remove a comment for its author or an editor. A repeated call changes nothing."""
    erased_rows = await run_statement(session, ERASE_COMMENT_STATEMENT, comment_id=comment_id)
    if row := erased_rows.first():
        reference = build_target_reference(row)
        target = Target(reference.target_type, reference.target_id)
        await change_counter(session, target, "comment_count", -1)
        await retract_comment_notifications(session, comment_id)


async def delete_own_comment(session: AsyncSession, comment_id: UUID, *, user_id: UUID) -> None:
    author_id = (await run_statement(session, AUTHOR_ID_STATEMENT, comment_id=comment_id)).scalar()
    if author_id is None:
        raise NotFoundError(f"comment_id={comment_id} does not exist")
    if author_id != user_id:
        raise ForbiddenError(f"user_id={user_id} is not the author of comment_id={comment_id}")
    await remove_comment(session, comment_id)
