"""Statements with the parameter viewer_id."""

from uuid import UUID

from sqlalchemy import BindParameter, ScalarSelect, bindparam, false, func
from sqlalchemy.orm import Mapped
from sqlmodel import col, select

from fanchant.access.blocks import has_blocked
from fanchant.access.follows import is_following
from fanchant.access.posts import is_post_visible
from fanchant.access.users import IS_USER_VISIBLE, UNPURGED_USER_IDS
from fanchant.database import select_columns
from fanchant.features.artist_follows.queries import FOLLOWED_ARTIST_IDS
from fanchant.models.posts import Post
from fanchant.models.relationships import Follow
from fanchant.models.users import User
from fanchant.statements import VIEWER_ID

USER_ID: BindParameter[UUID] = bindparam("user_id")

IS_FAN_LISTED = IS_USER_VISIBLE & ~has_blocked(VIEWER_ID, col(User.id))
IS_PROFILE_POST = (col(Post.author_id) == USER_ID) & is_post_visible(VIEWER_ID, USER_ID)

FAN_SUMMARY_COLUMNS = (
    User.id,
    User.handle,
    User.avatar_url,
    User.role,
    User.bio,
    false().label("deleted"),
    is_following(VIEWER_ID, col(User.id)).label("is_following"),
)


def select_follow_count(*, owner: Mapped[UUID], listed_fan: Mapped[UUID]) -> ScalarSelect[int]:
    """Count the follows whose owner column is user_id and whose listed_fan column is listed."""
    return (
        select(func.count())
        .where(
            owner == USER_ID,
            listed_fan.not_in(UNPURGED_USER_IDS),
            ~has_blocked(VIEWER_ID, listed_fan),
        )
        .correlate(None)
        .scalar_subquery()
    )


FOLLOWER_COUNT = select_follow_count(
    owner=col(Follow.followee_id), listed_fan=col(Follow.follower_id)
)
FOLLOWING_COUNT = select_follow_count(
    owner=col(Follow.follower_id), listed_fan=col(Follow.followee_id)
)
POST_COUNT = select(func.count()).select_from(Post).where(IS_PROFILE_POST).scalar_subquery()
LATEST_POST_IMAGE_URL = (
    select(Post.thumb_url)
    .where(IS_PROFILE_POST, col(Post.thumb_url).is_not(None))
    .order_by(col(Post.created_at).desc(), col(Post.id).desc())
    .limit(1)
    .scalar_subquery()
)

PROFILE_STATEMENT = select_columns(
    *FAN_SUMMARY_COLUMNS,
    LATEST_POST_IMAGE_URL.label("banner_url"),
    FOLLOWED_ARTIST_IDS,
    POST_COUNT.label("post_count"),
    FOLLOWER_COUNT.label("follower_count"),
    FOLLOWING_COUNT.label("following_count"),
    User.is_liked_grid_public,
    is_following(USER_ID, VIEWER_ID).label("follows_viewer"),
    has_blocked(VIEWER_ID, USER_ID).label("is_blocked"),
    User.created_at,
).where(col(User.id) == USER_ID, IS_USER_VISIBLE)
