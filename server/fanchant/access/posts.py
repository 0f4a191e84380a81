from sqlalchemy import ColumnElement, and_, exists, or_
from sqlalchemy.orm import aliased
from sqlmodel import col

from fanchant.access.blocks import has_blocked
from fanchant.access.viewer import UserIdExpression
from fanchant.models.posts import UNPUBLISHED_STATUSES, Post, PostStatus
from fanchant.models.users import User

Author = aliased(User, name="author")
AUTHOR_ID = col(Post.author_id)


def is_author_visible(
    viewer_id: UserIdExpression, author_id: UserIdExpression = AUTHOR_ID
) -> ColumnElement[bool]:
    return and_(
        exists().where(col(Author.id) == author_id, col(Author.deleted_at).is_(None)),
        ~has_blocked(viewer_id, author_id),
    )


def is_post_visible(
    viewer_id: UserIdExpression, author_id: UserIdExpression = AUTHOR_ID
) -> ColumnElement[bool]:
    """Match the posts that viewer_id may list, like, comment on, save and share.

    A statement about one author passes author_id, so that the author is checked once.
    """
    return and_(col(Post.status) == PostStatus.LIVE, is_author_visible(viewer_id, author_id))


def is_post_detail_visible(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """Also match removed posts, which are empty, and the viewer's own unpublished posts."""
    return and_(
        or_(col(Post.status).not_in(UNPUBLISHED_STATUSES), col(Post.author_id) == viewer_id),
        is_author_visible(viewer_id),
    )
