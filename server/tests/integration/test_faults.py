"""One part fails while 50 fans send 400 messages, 500 likes and 100 uploads."""

import asyncio
from contextlib import asynccontextmanager

import pytest
from sqlmodel import select

from fanchant.features.accounts.tasks import purge_deleted_accounts
from fanchant.models.posts import Post
from fanchant.models.users import User
from tests.factories import create_post, create_user
from tests.integration.connections import terminate_connections, wait_for_blocked_query
from tests.integration.processes import wait_until
from tests.integration.traffic import RetryingFan, Writes, read_stored_writes
from tests.messages import chat

FAN_COUNT = 50
POST_COUNT = 10
WRITE_COUNT = 1_000
TRAFFIC_TIMEOUT_SECONDS = 300


@pytest.fixture
def api_servers(start_api):
    return [start_api(), start_api()]


@pytest.fixture
def acknowledged():
    return Writes()


@pytest.fixture
async def run_traffic(
    runtime, session, fan, api_servers, create_api_client, http_client, open_socket, acknowledged
):
    """Return a context whose body runs after a fifth of the writes, and that awaits the rest."""
    users = [await create_user(session) for _ in range(FAN_COUNT)]
    posts = [await create_post(session, fan) for _ in range(POST_COUNT)]
    group_id = await chat.create_group_chat(runtime, fan, users)
    retrying_fans = [
        RetryingFan(
            user,
            api_client=await create_api_client(api_servers[index % 2], user),
            storage_client=http_client,
            api_urls=[server.url for server in api_servers],
            open_socket=open_socket,
            acknowledged=acknowledged,
        )
        for index, user in enumerate(users)
    ]

    @asynccontextmanager
    async def run_traffic():
        # A test may terminate every connection to the database.
        await session.commit()
        await runtime.engine.dispose()
        async with asyncio.timeout(TRAFFIC_TIMEOUT_SECONDS), asyncio.TaskGroup() as task_group:
            for index, retrying_fan in enumerate(retrying_fans):
                task_group.create_task(retrying_fan.send_writes(group_id, posts, seed=index))
            await wait_until(lambda: len(acknowledged) >= WRITE_COUNT / 5)
            yield

    return run_traffic


@pytest.fixture
def assert_writes_stored_once(session, http_client, acknowledged):
    async def assert_writes_stored_once():
        assert len(acknowledged) == WRITE_COUNT
        assert await read_stored_writes(session) == acknowledged.to_sorted()
        assert set(await session.exec(select(Post.like_count))) == {FAN_COUNT}
        for url in acknowledged.media_urls:
            assert (await http_client.head(url)).status_code == 200

    return assert_writes_stored_once


async def test_killed_api_process_loses_no_write(
    run_traffic, api_servers, assert_writes_stored_once
):
    async with run_traffic():
        api_servers[0].kill()

    await assert_writes_stored_once()


async def test_killed_redis_loses_no_write(
    run_traffic, redis_server, acknowledged, assert_writes_stored_once
):
    async with run_traffic():
        redis_server.kill()
        await wait_until(lambda: len(acknowledged) >= WRITE_COUNT / 2)
        redis_server.start()

    await assert_writes_stored_once()


async def test_terminated_database_connections_lose_no_write(
    run_traffic, database_url, assert_writes_stored_once
):
    async with run_traffic():
        terminate_connections(database_url)

    await assert_writes_stored_once()


async def test_purge_of_a_killed_worker_is_completed_by_the_next(
    run_traffic,
    runtime,
    session,
    other_fan,
    other_fan_client,
    start_worker,
    queue_job,
    assert_writes_stored_once,
):
    for post_id in await session.exec(select(Post.id)):
        await other_fan_client.post("/likes", json={"targetType": "post", "targetId": str(post_id)})
    await other_fan_client.delete("/me")
    worker = start_worker()
    await worker.wait_for_records(logger="celery.apps.worker")

    async with run_traffic():
        async with runtime.begin_transaction() as lock_session:
            # The purge updates this row last, after it has corrected the like counts.
            await lock_session.get(User, other_fan.id, with_for_update={"key_share": True})
            await queue_job(purge_deleted_accounts)
            await wait_for_blocked_query(lock_session)
            worker.kill()
        worker.start()
        await queue_job(purge_deleted_accounts)
        await worker.wait_for_records(event="job_finished")

    await assert_writes_stored_once()
