"""A post's transitions: uploading ⇄ failed, either → live, any → removed.

A transaction that changes both a post and its media locks the post first.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, func, insert
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.media.service import release_matching_media
from fanchant.models.media import Media, MediaStatus
from fanchant.models.posts import UNPUBLISHED_STATUSES, Post, PostArtistLink, PostStatus
from fanchant.statements import NOW, run_statement

HAS_POST_ID = col(Post.id) == bindparam("target_id")
IS_POST_MEDIA = col(Media.post_id) == Post.id
FIRST_THUMB_URL = (
    select(Media.thumb_url).where(IS_POST_MEDIA).order_by(col(Media.position)).limit(1)
)
PUBLISHED_POST = (
    update(Post)
    .where(
        HAS_POST_ID,
        col(Post.status).in_(UNPUBLISHED_STATUSES),
        ~exists().where(IS_POST_MEDIA, col(Media.status) != MediaStatus.CONFIRMED),
    )
    .values(
        status=PostStatus.LIVE,
        thumb_url=FIRST_THUMB_URL.scalar_subquery(),
        created_at=NOW,
        upload_active_at=None,
    )
    .returning(col(Post.id), col(Post.artist_ids), col(Post.created_at))
    .cte("published_post")
)
PUBLISH_STATEMENT = insert(PostArtistLink).from_select(
    ["post_id", "artist_id", "created_at"],
    select(
        PUBLISHED_POST.c.id, func.unnest(PUBLISHED_POST.c.artist_ids), PUBLISHED_POST.c.created_at
    ),
)
ERASE_STATEMENT = (
    update(Post)
    .where(HAS_POST_ID)
    .values(
        status=PostStatus.REMOVED, caption="", hashtags=[], thumb_url=None, upload_active_at=None
    )
)
UNLINK_STATEMENT = delete(PostArtistLink).filter_by(post_id=bindparam("target_id"))


async def fail_post_upload(session: AsyncSession, post_id: UUID) -> None:
    await session.exec(
        update(Post)
        .where(col(Post.id) == post_id, col(Post.status) == PostStatus.UPLOADING)
        .values(status=PostStatus.FAILED)
    )


async def resume_post_upload(session: AsyncSession, post_id: UUID, *, now: datetime) -> None:
    await session.exec(
        update(Post)
        .where(col(Post.id) == post_id, col(Post.status).in_(UNPUBLISHED_STATUSES))
        .values(status=PostStatus.UPLOADING, upload_active_at=now)
    )


async def publish_post_if_complete(session: AsyncSession, post_id: UUID, *, now: datetime) -> None:
    """Make the post live, and link it to its artists, if all of its media is confirmed."""
    await run_statement(session, PUBLISH_STATEMENT, target_id=post_id, now=now)


async def remove_post(session: AsyncSession, post_id: UUID) -> None:
    """Erase what the post shows. Its row stays, so that links to it read "Post removed"."""
    await run_statement(session, ERASE_STATEMENT, target_id=post_id)
    await run_statement(session, UNLINK_STATEMENT, target_id=post_id)
    await release_matching_media(session, col(Media.post_id) == post_id)
