"""Fans to follow: recent authors and the viewer's recent followers, by artists in common."""

from uuid import UUID

from sqlalchemy import any_, func, union
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.blocks import has_block_between
from fanchant.access.follows import is_following
from fanchant.access.users import IS_USER_VISIBLE
from fanchant.database import select_columns
from fanchant.features.profiles.queries import FAN_SUMMARY_COLUMNS
from fanchant.features.profiles.schemas import FanSummary
from fanchant.models.posts import Post, PostStatus
from fanchant.models.relationships import ArtistFollow, Follow
from fanchant.models.users import User
from fanchant.statements import VIEWER_ID

# Bounds the work of one request, whatever the number of accounts.
CANDIDATE_ROW_COUNT = 200
SUGGESTION_COUNT = 10

ViewerArtistFollow = aliased(ArtistFollow, name="viewer_artist_follow")

CANDIDATE_IDS = union(
    select(Post.author_id)
    .where(Post.status == PostStatus.LIVE)
    .order_by(col(Post.created_at).desc())
    .limit(CANDIDATE_ROW_COUNT),
    select(Follow.follower_id)
    .where(col(Follow.followee_id) == VIEWER_ID)
    .order_by(col(Follow.created_at).desc())
    .limit(CANDIDATE_ROW_COUNT),
)

VIEWER_ARTIST_IDS = func.array(
    select(ViewerArtistFollow.artist_id)
    .where(col(ViewerArtistFollow.user_id) == VIEWER_ID)
    .scalar_subquery()
)
SHARED_ARTIST_COUNT = (
    select(func.count())
    .where(
        col(ArtistFollow.user_id) == User.id, col(ArtistFollow.artist_id) == any_(VIEWER_ARTIST_IDS)
    )
    .scalar_subquery()
)
SUGGESTIONS_STATEMENT = (
    select_columns(*FAN_SUMMARY_COLUMNS)
    .where(
        col(User.id).in_(CANDIDATE_IDS),
        col(User.id) != VIEWER_ID,
        IS_USER_VISIBLE,
        col(User.suspension_reason).is_(None),
        ~is_following(VIEWER_ID, col(User.id)),
        ~has_block_between(VIEWER_ID, col(User.id)),
    )
    .order_by(SHARED_ARTIST_COUNT.desc(), col(User.handle))
    .limit(SUGGESTION_COUNT)
)


async def suggest_fans(session: AsyncSession, viewer_id: UUID) -> list[FanSummary]:
    rows = await session.exec(SUGGESTIONS_STATEMENT, params={"viewer_id": viewer_id})
    return [FanSummary.model_validate(row) for row in rows]
