"""Parts fail in turn while 50 fans send 400 messages, 500 likes and 100 uploads."""

import asyncio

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
GROUP_COUNT = 10
POST_COUNT = 10
WRITE_COUNT = 1_000
TRAFFIC_TIMEOUT_SECONDS = 600


@pytest.fixture
def api_servers(start_api):
    return [start_api(), start_api()]


@pytest.fixture
async def worker(start_worker):
    worker = start_worker()
    # This logger reports that the worker is ready.
    await worker.wait_for_records(logger="celery.apps.worker")
    return worker


@pytest.fixture
async def posts(session, fan):
    return [await create_post(session, fan) for _ in range(POST_COUNT)]


@pytest.fixture
def acknowledged():
    return Writes()


@pytest.fixture
async def send_traffic(
    runtime, session, posts, api_servers, create_api_client, http_client, open_socket, acknowledged
):
    users = [await create_user(session) for _ in range(FAN_COUNT)]
    groups = [users[index::GROUP_COUNT] for index in range(GROUP_COUNT)]
    group_ids = [
        await chat.create_group_chat(runtime, admin, members) for admin, *members in groups
    ]
    fans = [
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

    async def send_traffic():
        async with asyncio.timeout(TRAFFIC_TIMEOUT_SECONDS), asyncio.TaskGroup() as task_group:
            for index, fan in enumerate(fans):
                group_id = group_ids[index % GROUP_COUNT]
                task_group.create_task(fan.send_writes(group_id, posts, seed=index))

    return send_traffic


@pytest.fixture
async def kill_worker_during_purge(runtime, worker, posts, other_fan, other_fan_client, queue_job):
    """Deletes an account that has liked every post, so that its purge changes their counts."""
    for post in posts:
        like = {"targetType": "post", "targetId": str(post.id)}
        (await other_fan_client.post("/likes", json=like)).raise_for_status()
    await other_fan_client.delete("/me")

    async def kill_worker_during_purge():
        async with runtime.begin_transaction() as lock_session:
            # The purge updates this row last, after it has corrected the counts.
            await lock_session.get(User, other_fan.id, with_for_update={"key_share": True})
            await queue_job(purge_deleted_accounts)
            await wait_for_blocked_query(lock_session)
            worker.kill()

    return kill_worker_during_purge


async def test_killing_each_part_in_turn_loses_and_duplicates_no_write(
    runtime,
    session,
    api_servers,
    worker,
    redis_server,
    http_client,
    queue_job,
    send_traffic,
    acknowledged,
    kill_worker_during_purge,
):
    async with asyncio.TaskGroup() as task_group:
        task_group.create_task(send_traffic())
        await wait_until(lambda: len(acknowledged) >= 100)
        await kill_worker_during_purge()
        await wait_until(lambda: len(acknowledged) >= 250)
        await terminate_connections(runtime, session)
        await wait_until(lambda: len(acknowledged) >= 400)
        api_servers[0].kill()
        await wait_until(lambda: len(acknowledged) >= 550)
        redis_server.kill()
        await wait_until(lambda: len(acknowledged) >= 750)
        redis_server.start()
        worker.start()
    await queue_job(purge_deleted_accounts)
    await worker.wait_for_records(event="job_finished")

    assert len(acknowledged) == WRITE_COUNT
    assert await read_stored_writes(session) == acknowledged.to_sorted()
    assert set(await session.exec(select(Post.like_count))) == {FAN_COUNT}
    assert {(await http_client.head(url)).status_code for url in acknowledged.media_urls} == {200}
