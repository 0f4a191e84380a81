from sqlalchemy import ColumnElement, and_, exists
from sqlalchemy.orm import aliased
from sqlmodel import col

from fanchant.access.blocks import has_blocked
from fanchant.access.viewer import UserIdExpression
from fanchant.models.posts import Post, PostStatus
from fanchant.models.users import User

Author = aliased(User, name="author")


def is_post_visible(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """Match the posts that viewer_id may list, like, comment on, save and share."""
    return and_(
        col(Post.status) == PostStatus.LIVE,
        exists().where(col(Author.id) == Post.author_id, col(Author.deleted_at).is_(None)),
        ~has_blocked(viewer_id, col(Post.author_id)),
    )
