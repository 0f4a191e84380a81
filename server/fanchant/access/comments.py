from sqlalchemy import ColumnElement, Uuid, and_, type_coerce
from sqlmodel import col

from fanchant.access.blocks import has_blocked
from fanchant.access.users import UNPURGED_USER_IDS
from fanchant.access.viewer import UserIdExpression
from fanchant.models.comments import Comment, CommentStatus


def is_comment_visible(
    viewer_id: UserIdExpression, comment: type[Comment] = Comment
) -> ColumnElement[bool]:
    """Match the comments that viewer_id may read, provided that their target is visible."""
    # Only a removed comment has no author.
    author_id = type_coerce(comment.author_id, Uuid())
    return and_(
        col(comment.status) == CommentStatus.LIVE,
        author_id.not_in(UNPURGED_USER_IDS),
        ~has_blocked(viewer_id, author_id),
    )
