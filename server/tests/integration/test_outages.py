"""What keeps working while Redis, storage, mail or the music catalog is down."""

import pytest
from sqlmodel import select

from fanchant.features.feedback.routes import FEEDBACK_RATE_LIMIT
from fanchant.features.music.discography_import import import_next_discography
from fanchant.models.feedback import Feedback
from tests.factories import create_artist, create_content_item
from tests.integration.processes import HOST, wait_until
from tests.messages import chat


@pytest.fixture
def production_environment(production_environment, closed_port):
    return production_environment | {"MUSIC_CATALOG_URL": f"http://{HOST}:{closed_port}/ws/2"}


@pytest.fixture
def assert_core_features_work(session, api_server, api_client, open_socket, fan):
    async def assert_core_features_work():
        item = await create_content_item(session)
        like = {"targetType": "content", "targetId": str(item.id)}
        socket = await open_socket(api_server.url, fan)

        assert (await api_client.get("/feed", params={"artists": "twice"})).json()["items"]
        assert (await api_client.post("/likes", json=like)).json()["likeCount"] == 1
        assert "message" in await chat.send_message(socket, await chat.create_open_chat(session))

    return assert_core_features_work


async def test_core_features_work_while_storage_is_down(s3_server, assert_core_features_work):
    s3_server.kill()

    await assert_core_features_work()


async def test_core_features_work_while_redis_does_not_answer(
    redis_server, assert_core_features_work
):
    with redis_server.suspend():
        await assert_core_features_work()


async def test_rate_limit_holds_while_redis_is_down(api_client, redis_server):
    redis_server.kill()

    responses = [
        await api_client.post("/feedback", json={"text": "Add more artists"})
        for _ in range(FEEDBACK_RATE_LIMIT.amount + 1)
    ]

    assert [response.status_code for response in responses[-2:]] == [204, 429]


async def test_live_delivery_resumes_after_redis_restarts(
    session, api_server, redis_server, open_socket, fan
):
    open_chat_id = await chat.create_open_chat(session)
    socket = await open_socket(api_server.url, fan)
    await chat.join_room(socket, open_chat_id)

    redis_server.kill()
    redis_server.start()
    await wait_until(lambda: socket.payloads_by_event["stream:reset"])
    ack = await chat.send_message(socket, open_chat_id)

    assert await chat.wait_for_messages(socket) == [ack["message"]]


async def test_feedback_stays_pending_while_mail_is_down(session, api_client, start_worker):
    worker = start_worker()

    await api_client.post("/feedback", json={"text": "Add more artists"})
    await worker.wait_for_records(event="feedback_mail_failed")

    assert (await session.exec(select(Feedback))).one().mailed_at is None


async def test_only_albums_fail_while_the_music_catalog_is_down(
    session, api_client, start_worker, queue_job
):
    await create_artist(session, "twice", music_catalog_id="8da127cc-c432-418f-b356-ef36210d82ac")
    worker = start_worker()

    await queue_job(import_next_discography)
    await worker.wait_for_records(event="job_finished")

    assert (await api_client.get("/artists/twice/albums")).status_code == 503
    assert (await api_client.get("/artists/twice")).status_code == 200
