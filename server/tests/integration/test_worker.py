import asyncio
from datetime import timedelta

import pytest
from sqlmodel import select

from fanchant.adapters.job_queue import CeleryJobQueue
from fanchant.features.posts.tasks import expire_post_uploads
from fanchant.models.posts import Post, PostStatus
from tests.factories import create_post
from tests.integration.processes import START_TIMEOUT_SECONDS


@pytest.fixture
def run_job_on_stalled_post(session, fan, clock, redis_server):
    """Return a function that queues a job through Redis, and returns the status that it sets."""

    async def run_job_on_stalled_post():
        post = await create_post(
            session,
            fan,
            status=PostStatus.UPLOADING,
            upload_active_at=clock.now - timedelta(hours=1),
        )
        await CeleryJobQueue(redis_server.url).enqueue(expire_post_uploads.__name__)
        async with asyncio.timeout(START_TIMEOUT_SECONDS):
            while True:
                status = await session.scalar(select(Post.status).where(Post.id == post.id))
                if status is not PostStatus.UPLOADING:
                    return status
                await asyncio.sleep(0.1)

    return run_job_on_stalled_post


async def test_worker_runs_a_queued_job(start_worker, run_job_on_stalled_post):
    start_worker()

    assert await run_job_on_stalled_post() is PostStatus.FAILED


async def test_worker_runs_jobs_after_redis_restarts(
    start_worker, redis_server, run_job_on_stalled_post
):
    start_worker()
    await run_job_on_stalled_post()

    redis_server.stop()
    redis_server.start()

    assert await run_job_on_stalled_post() is PostStatus.FAILED
