"""Pages of live posts, newest first.

For the posts of followed fans, a scan by date is slow when those fans post rarely, and reading each
fan's posts is slow when they are many. So a bounded scan comes first.
"""

from functools import cache
from typing import NamedTuple
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import ColumnElement, bindparam, func, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.follows import is_following
from fanchant.access.posts import is_post_visible
from fanchant.api.pagination import PAGE_SIZE, Page, SortOrder, fetch_page
from fanchant.database import ColumnSelect, select_columns
from fanchant.features.posts.queries import VISIBLE_POSTS
from fanchant.features.posts.schemas import PostListQuery, PostOutput
from fanchant.models.posts import Post, PostArtistLink
from fanchant.models.relationships import Follow
from fanchant.statements import VIEWER_ID
from fanchant.text.hashtags import normalize_hashtag

SCANNED_POST_COUNT = 1_000

NEWEST_POST_FIRST = SortOrder([col(Post.created_at), col(Post.id)], tuple[AwareDatetime, UUID])
NEWEST_LINK_FIRST = SortOrder(
    [col(PostArtistLink.created_at), col(PostArtistLink.post_id)], tuple[AwareDatetime, UUID]
)
POST_KEYS = select_columns(col(Post.id).label("post_id"), col(Post.created_at).label("posted_at"))

CONDITION_BY_FILTER_NAME = {
    "author_id": col(Post.author_id) == bindparam("author_id"),
    "hashtags": col(Post.hashtags).contains(bindparam("hashtags")),
    "artist_id": (col(PostArtistLink.artist_id) == bindparam("artist_id"))
    & (col(PostArtistLink.post_id) == Post.id),
}


class ListStatements(NamedTuple):
    all_authors: ColumnSelect
    followees_by_date: ColumnSelect
    followees_by_author: ColumnSelect


def is_in_scanned_posts(*, has_cursor: bool) -> ColumnElement[bool]:
    newest_posts = NEWEST_POST_FIRST.apply(POST_KEYS, has_cursor=has_cursor)
    scanned_posts = newest_posts.limit(SCANNED_POST_COUNT).subquery()
    return col(Post.created_at) >= select(func.min(scanned_posts.c.posted_at)).scalar_subquery()


def is_in_following_page(*conditions: ColumnElement[bool], has_cursor: bool) -> ColumnElement[bool]:
    """Read one page per followed fan, so that the cost is independent of other fans' posts."""
    followee_posts = POST_KEYS.where(
        col(Post.author_id) == Follow.followee_id, is_post_visible(VIEWER_ID), *conditions
    ).correlate(Follow)
    newest_posts = NEWEST_POST_FIRST.apply(followee_posts, has_cursor=has_cursor)
    candidates = newest_posts.limit(PAGE_SIZE + 1).lateral()
    return col(Post.id).in_(
        select(candidates.c.post_id)
        .join_from(Follow, candidates, true())
        .where(col(Follow.follower_id) == VIEWER_ID)
        .order_by(candidates.c.posted_at.desc(), candidates.c.post_id.desc())
        .limit(PAGE_SIZE + 1)
    )


@cache
def build_statements(*filter_names: str, has_cursor: bool) -> ListStatements:
    conditions = [CONDITION_BY_FILTER_NAME[name] for name in filter_names]
    matching_posts = VISIBLE_POSTS.where(*conditions)
    return ListStatements(
        all_authors=matching_posts,
        followees_by_date=matching_posts.where(
            is_following(VIEWER_ID, col(Post.author_id)), is_in_scanned_posts(has_cursor=has_cursor)
        ),
        followees_by_author=VISIBLE_POSTS.where(
            is_in_following_page(*conditions, has_cursor=has_cursor)
        ),
    )


async def list_posts(
    session: AsyncSession, query: PostListQuery, *, viewer_id: UUID
) -> Page[PostOutput]:
    filters = {
        "author_id": query.author_id,
        "hashtags": [normalize_hashtag(query.hashtag)] if query.hashtag else None,
        "artist_id": query.artist_id,
    }
    filter_names = [name for name, value in filters.items() if value]
    statements = build_statements(*filter_names, has_cursor=bool(query.cursor))

    async def fetch_posts(statement: ColumnSelect, order: SortOrder) -> Page[PostOutput]:
        return await fetch_page(
            session,
            statement,
            order=order,
            cursor=query.cursor,
            build_item=PostOutput.model_validate,
            params={**filters, "viewer_id": viewer_id},
        )

    if not query.following:
        order = NEWEST_LINK_FIRST if query.artist_id else NEWEST_POST_FIRST
        return await fetch_posts(statements.all_authors, order)
    page = await fetch_posts(statements.followees_by_date, NEWEST_POST_FIRST)
    if page.next_cursor:
        return page
    return await fetch_posts(statements.followees_by_author, NEWEST_POST_FIRST)
