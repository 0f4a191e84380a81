"""Pages of live posts, newest first."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.posts import is_post_visible
from fanchant.api.pagination import PAGE_SIZE, Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.features.posts.queries import VISIBLE_POSTS
from fanchant.features.posts.schemas import PostListQuery, PostOutput
from fanchant.models.posts import Post, PostArtistLink
from fanchant.models.relationships import Follow
from fanchant.text.hashtags import normalize_hashtag

NEWEST_POST_FIRST = SortOrder([col(Post.created_at), col(Post.id)], tuple[datetime, UUID])
NEWEST_LINK_FIRST = SortOrder(
    [col(PostArtistLink.created_at), col(PostArtistLink.post_id)], tuple[datetime, UUID]
)


async def list_matching_posts(
    session: AsyncSession,
    *conditions: ColumnElement[bool],
    viewer_id: UUID,
    cursor: str | None,
    order: SortOrder = NEWEST_POST_FIRST,
) -> Page[PostOutput]:
    return await fetch_page(
        session,
        VISIBLE_POSTS.where(*conditions),
        order=order,
        cursor=cursor,
        build_item=PostOutput.model_validate,
        params={"viewer_id": viewer_id},
    )


def is_in_following_page(
    *conditions: ColumnElement[bool], viewer_id: UUID, cursor: str | None
) -> ColumnElement[bool]:
    """Read one page per followed fan, so that the cost is independent of other fans' posts."""
    followee_posts = (
        select_columns(col(Post.id).label("post_id"), col(Post.created_at).label("posted_at"))
        .where(col(Post.author_id) == Follow.followee_id, is_post_visible(viewer_id), *conditions)
        .correlate(Follow)
    )
    candidates = NEWEST_POST_FIRST.apply(followee_posts, cursor).limit(PAGE_SIZE + 1).lateral()
    return col(Post.id).in_(
        select(candidates.c.post_id)
        .join_from(Follow, candidates, true())
        .where(Follow.follower_id == viewer_id)
        .order_by(candidates.c.posted_at.desc(), candidates.c.post_id.desc())
        .limit(PAGE_SIZE + 1)
    )


async def list_posts(
    session: AsyncSession, query: PostListQuery, *, viewer_id: UUID
) -> Page[PostOutput]:
    conditions: list[ColumnElement[bool]] = []
    order = NEWEST_POST_FIRST
    if query.author_id:
        conditions.append(col(Post.author_id) == query.author_id)
    if query.hashtag:
        conditions.append(col(Post.hashtags).contains([normalize_hashtag(query.hashtag)]))
    if query.artist_id:
        conditions.append(col(PostArtistLink.artist_id) == query.artist_id)
        conditions.append(col(PostArtistLink.post_id) == Post.id)
        order = NEWEST_LINK_FIRST
    if query.following:
        conditions = [is_in_following_page(*conditions, viewer_id=viewer_id, cursor=query.cursor)]
        order = NEWEST_POST_FIRST
    return await list_matching_posts(
        session, *conditions, viewer_id=viewer_id, cursor=query.cursor, order=order
    )
