"""A post's transitions: uploading ⇄ failed, either → live, any → removed.

A transaction that changes both a post and its media locks the post first.
"""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.media.service import release_matching_media
from fanchant.models.media import Media, MediaStatus
from fanchant.models.posts import UNPUBLISHED_STATUSES, Post, PostArtistLink, PostStatus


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


def link_post_artists(session: AsyncSession, post: Post) -> None:
    session.add_all(
        PostArtistLink(artist_id=artist_id, created_at=post.created_at, post_id=post.id)
        for artist_id in post.artist_ids
    )


async def publish_post_if_complete(session: AsyncSession, post_id: UUID, *, now: datetime) -> None:
    """Make the post live if all of its media is confirmed."""
    post = await session.get(Post, post_id, with_for_update=True)
    if post is None or post.status not in UNPUBLISHED_STATUSES:
        return
    statement = select(Media).where(Media.post_id == post_id).order_by(col(Media.position))
    post_media = (await session.exec(statement)).all()
    if any(media.status is not MediaStatus.CONFIRMED for media in post_media):
        return
    post.status = PostStatus.LIVE
    post.thumb_url = post_media[0].thumb_url
    post.created_at = now
    post.upload_active_at = None
    link_post_artists(session, post)


async def remove_post(session: AsyncSession, post_id: UUID) -> None:
    """Erase what the post shows. Its row stays, so that links to it read "Post removed"."""
    await session.exec(
        update(Post)
        .where(col(Post.id) == post_id)
        .values(
            status=PostStatus.REMOVED,
            caption="",
            hashtags=[],
            thumb_url=None,
            upload_active_at=None,
        )
    )
    await session.exec(delete(PostArtistLink).where(col(PostArtistLink.post_id) == post_id))
    await release_matching_media(session, col(Media.post_id) == post_id)
