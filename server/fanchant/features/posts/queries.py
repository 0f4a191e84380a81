"""The select behind every list of posts."""

from typing import Any

from sqlalchemy import SQLColumnExpression, func, literal_column
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Bundle
from sqlmodel import col, select

from fanchant.access.posts import is_post_visible
from fanchant.access.viewer import UserIdExpression
from fanchant.database import ColumnSelect, select_columns
from fanchant.features.user_summaries.queries import bundle_user_summary
from fanchant.models.bookmarks import Bookmark
from fanchant.models.likes import Like
from fanchant.models.media import Media, MediaStatus
from fanchant.models.posts import Post
from fanchant.models.relationships import Follow
from fanchant.models.users import User
from fanchant.statements import VIEWER_ID

# One column per field of MediaOutput.
CONFIRMED_MEDIA = (
    select_columns(
        Media.key,
        Media.kind,
        col(Media.file_url).label("url"),
        Media.thumb_url,
        Media.width,
        Media.height,
        col(Media.duration_seconds).label("duration_sec"),
        Media.is_animated,
        Media.position,
    )
    .where(col(Media.post_id) == Post.id, col(Media.status) == MediaStatus.CONFIRMED)
    .correlate(Post)
    .subquery("confirmed_media")
)
MEDIA_JSON = select(
    func.coalesce(
        func.json_agg(
            aggregate_order_by(CONFIRMED_MEDIA.table_valued(), CONFIRMED_MEDIA.c.position)
        ),
        literal_column("'[]'"),
    )
).scalar_subquery()


def has_viewer_row(
    user_id_column: Any, viewer_id: UserIdExpression, condition: Any
) -> SQLColumnExpression[bool]:
    # Unlike EXISTS, a scalar subquery is never planned as a hash of all the viewer's rows.
    row = select(user_id_column).where(user_id_column == viewer_id, condition).correlate(Post)
    return row.scalar_subquery().is_not(None)


def select_post_columns(viewer_id: UserIdExpression) -> ColumnSelect:
    """Select one column per field of PostOutput, whatever the post's visibility."""
    is_followed = has_viewer_row(
        Follow.follower_id, viewer_id, Follow.followee_id == Post.author_id
    )
    return select_columns(
        Post.id,
        Post.author_id,
        Bundle("author", *bundle_user_summary("author").c, is_followed.label("is_following")),
        Post.caption,
        MEDIA_JSON.label("media"),
        Post.thumb_url,
        Post.artist_ids,
        Post.hashtags,
        Post.status,
        Post.like_count,
        Post.comment_count,
        Post.created_at,
        has_viewer_row(Like.user_id, viewer_id, Like.post_id == Post.id).label("is_liked"),
        has_viewer_row(Bookmark.user_id, viewer_id, Bookmark.post_id == Post.id).label("is_saved"),
    ).join_from(Post, User, col(User.id) == Post.author_id)


# Takes the parameter viewer_id.
VISIBLE_POSTS = select_post_columns(VIEWER_ID).where(is_post_visible(VIEWER_ID))
