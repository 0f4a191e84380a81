from datetime import timedelta

import pytest

from fanchant.features.posts.tasks import expire_post_uploads
from fanchant.models.posts import Post, PostStatus
from tests.factories import create_post, read_column
from tests.integration.connections import wait_for_blocked_query


@pytest.fixture
def create_stalled_post(session, fan, clock):
    return lambda: create_post(
        session, fan, status=PostStatus.UPLOADING, upload_active_at=clock.now - timedelta(hours=1)
    )


async def test_worker_runs_a_queued_job(session, start_worker, queue_job, create_stalled_post):
    post = await create_stalled_post()
    worker = start_worker()

    await queue_job(expire_post_uploads)
    await worker.wait_for_records(event="job_finished")

    assert await read_column(session, post, "status") is PostStatus.FAILED


async def test_worker_runs_jobs_after_redis_restarts(
    session, start_worker, redis_server, queue_job, create_stalled_post
):
    worker = start_worker()
    await queue_job(expire_post_uploads)
    await worker.wait_for_records(event="job_finished")
    post = await create_stalled_post()

    redis_server.kill()
    redis_server.start()
    await queue_job(expire_post_uploads)
    await worker.wait_for_records(event="job_finished", count=2)

    assert await read_column(session, post, "status") is PostStatus.FAILED


async def test_job_queued_during_its_own_run_is_run_afterwards(
    runtime, session, start_worker, queue_job, create_stalled_post
):
    first_post = await create_stalled_post()
    worker = start_worker()

    async with runtime.begin_transaction() as lock_session:
        await lock_session.get(Post, first_post.id, with_for_update=True)
        await queue_job(expire_post_uploads)
        await wait_for_blocked_query(lock_session)
        second_post = await create_stalled_post()
        await queue_job(expire_post_uploads)
        await worker.wait_for_records(event="job_skipped")
    await worker.wait_for_records(event="job_finished", count=2)

    assert await read_column(session, second_post, "status") is PostStatus.FAILED
