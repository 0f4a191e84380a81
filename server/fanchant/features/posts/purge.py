from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.media.service import release_matching_media
from fanchant.models.media import Media
from fanchant.models.posts import Post


async def purge_posts(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the matching rows and their media. Likes, comments and links cascade."""
    post_ids = select(Post.id).where(condition).with_for_update()
    await release_matching_media(session, col(Media.post_id).in_(post_ids))
    await session.exec(delete(Post).where(condition))


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    await purge_posts(session, col(Post.author_id) == user_id)
