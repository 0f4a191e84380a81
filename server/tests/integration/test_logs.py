from fanchant.features.accounts.tasks import purge_deleted_accounts
from fanchant.features.feedback.tasks import mail_pending_feedback
from fanchant.models.feedback import Feedback
from fanchant.models.messages import Message
from tests.factories import create_user, insert_row
from tests.media.requests import confirm_upload, create_upload, put_file
from tests.messages import chat

SECRET = "see-you-at-gate-7"


async def test_request_logs_one_record_with_its_id(api_server, api_client):
    response = await api_client.get("/me")

    request_id = response.headers["X-Request-ID"]
    [record] = await api_server.wait_for_records(request_id=request_id)
    assert (record["method"], record["path"], record["status_code"]) == ("GET", "/me", 200)


async def test_credentials_are_not_logged(api_server, api_client, http_client, open_socket):
    token = api_client.headers["Authorization"].removeprefix("Bearer ")

    await open_socket(api_server.url, token=token)
    upload = await create_upload(api_client, purpose="message")
    await put_file(http_client, upload)
    await confirm_upload(api_client, upload)
    await api_client.get("/auth/callback", params={"code": SECRET})

    await api_server.wait_for_records(path="/auth/callback")
    log = api_server.read_log()
    assert [secret for secret in (token, "X-Amz-Signature", SECRET) if secret in log] == []


async def test_failed_request_logs_the_sqlstate_without_the_row(
    api_server, api_client, fail_writes
):
    await fail_writes(Feedback, "check_violation")

    response = await api_client.post("/feedback", json={"text": SECRET})

    [record] = await api_server.wait_for_records(level="error")
    assert record["request_id"] in response.json()["message"]
    assert "sqlstate=23514" in record["exception"]
    assert SECRET not in api_server.read_log()


async def test_failed_send_logs_the_sqlstate_without_the_text(
    api_server, session, open_socket, fan, fail_writes
):
    payload = chat.build_send_payload(await chat.create_open_chat(session), SECRET)
    socket = await open_socket(api_server.url, fan)
    await fail_writes(Message, "check_violation")

    await socket.client.emit("message:send", payload)

    [record] = await api_server.wait_for_records(level="error")
    assert "sqlstate=23514" in record["exception"]
    assert SECRET not in api_server.read_log()


async def test_failed_job_logs_the_sqlstate_without_the_row(
    start_worker, queue_job, session, clock, fail_writes
):
    user = await create_user(session, deleted_at=clock.now)
    await insert_row(session, Feedback(user_id=user.id, text=SECRET, created_at=clock.now))
    await fail_writes(Feedback, "check_violation")
    worker = start_worker()

    await queue_job(purge_deleted_accounts)

    [record] = await worker.wait_for_records(level="error")
    assert "sqlstate=23514" in record["exception"]
    assert SECRET not in worker.read_log()


async def test_queued_job_logs_the_id_of_its_request(start_worker, api_client):
    worker = start_worker()

    response = await api_client.post("/feedback", json={"text": "Add more artists"})

    [record] = await worker.wait_for_records(job_name=mail_pending_feedback.__name__)
    assert record["request_id"] == response.headers["X-Request-ID"]
