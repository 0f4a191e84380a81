from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.posts import is_post_detail_visible
from fanchant.errors import ForbiddenError, NotFoundError
from fanchant.features.posts.queries import VISIBLE_POSTS, select_post_columns
from fanchant.features.posts.schemas import PostOutput
from fanchant.models.posts import Post
from fanchant.statements import VIEWER_ID, is_in_parameter

POST_STATEMENT = select_post_columns(VIEWER_ID).where(
    col(Post.id) == bindparam("post_id"), is_post_detail_visible(VIEWER_ID)
)
POSTS_STATEMENT = VISIBLE_POSTS.where(is_in_parameter(Post.id, "post_ids"))


async def get_post(session: AsyncSession, post_id: UUID, *, viewer_id: UUID) -> PostOutput:
    result = await session.exec(POST_STATEMENT, params={"post_id": post_id, "viewer_id": viewer_id})
    row = result.first()
    if row is None:
        raise NotFoundError(f"post_id={post_id} is not visible to user_id={viewer_id}")
    return PostOutput.model_validate(row)


async def get_posts(
    session: AsyncSession, post_ids: Collection[UUID], *, viewer_id: UUID
) -> dict[UUID, PostOutput]:
    """Map each live, visible post of post_ids to its output."""
    params = {"viewer_id": viewer_id, "post_ids": list(post_ids)}
    rows = await session.exec(POSTS_STATEMENT, params=params)
    return {post.id: post for post in map(PostOutput.model_validate, rows)}


async def require_post_author(session: AsyncSession, post_id: UUID, *, user_id: UUID) -> None:
    post = await get_post(session, post_id, viewer_id=user_id)
    if post.author_id != user_id:
        raise ForbiddenError(f"user_id={user_id} is not the author of post_id={post_id}")
