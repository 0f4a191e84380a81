from datetime import datetime, timedelta

from sqlmodel import col, update

from fanchant.features.posts.purge import purge_posts
from fanchant.jobs import PeriodicJob
from fanchant.models.posts import Post, PostStatus
from fanchant.runtime import Runtime

UPLOAD_TIMEOUT = timedelta(minutes=30)
FAILED_POST_RETENTION = timedelta(days=7)


async def expire_post_uploads(runtime: Runtime, now: datetime) -> None:
    """Fail the uploads that stalled, and delete the failed posts that were never retried."""
    async with runtime.begin_transaction() as session:
        await session.exec(
            update(Post)
            .where(
                col(Post.upload_active_at) < now - UPLOAD_TIMEOUT,
                col(Post.status) == PostStatus.UPLOADING,
            )
            .values(status=PostStatus.FAILED)
        )
        await purge_posts(session, col(Post.upload_active_at) < now - FAILED_POST_RETENTION)


PERIODIC_JOBS = [PeriodicJob(expire_post_uploads, timedelta(minutes=5))]
