from sqlalchemy import ColumnElement, and_
from sqlalchemy.orm import aliased
from sqlmodel import col, select

from fanchant.access.blocks import has_blocked
from fanchant.access.viewer import UserIdExpression
from fanchant.models.comments import Comment, CommentStatus
from fanchant.models.users import User

Commenter = aliased(User, name="commenter")


def is_comment_visible(
    viewer_id: UserIdExpression, comment: type[Comment] = Comment
) -> ColumnElement[bool]:
    """Match the comments that viewer_id may read, provided that their target is visible."""
    # Unlike EXISTS, a scalar subquery is never planned as a hash of all users.
    visible_author_id = (
        select(Commenter.id)
        .where(
            col(Commenter.id) == comment.author_id,
            col(Commenter.deleted_at).is_(None),
            ~has_blocked(viewer_id, col(Commenter.id)),
        )
        .correlate(comment)
        .scalar_subquery()
    )
    return and_(col(comment.status) == CommentStatus.LIVE, visible_author_id.is_not(None))
