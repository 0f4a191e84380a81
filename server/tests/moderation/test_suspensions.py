import pytest

from fanchant.features.moderation.purge import purge_user_rows
from tests.factories import create_post, update_row
from tests.fixtures.application import NOW
from tests.fixtures.sockets import wait_until
from tests.moderation.requests import report_target
from tests.requests import list_items


async def suspend_author(editor_client, post):
    return await editor_client.post(f"/editor/reports/{post.id}/suspend", json={"reason": "Spam"})


@pytest.fixture
async def suspended_client(editor_client, fan_client, reported_post):
    (await suspend_author(editor_client, reported_post)).raise_for_status()
    return fan_client


async def test_suspended_fan_sees_the_reason(suspended_client):
    assert (await suspended_client.get("/me")).json()["suspensionReason"] == "Spam"


async def test_suspension_ends_open_sockets(editor_client, connect_socket, fan, reported_post):
    socket = await connect_socket(fan)

    await suspend_author(editor_client, reported_post)

    await wait_until(lambda: not socket.client.connected)
    assert not socket.client.connected


@pytest.mark.usefixtures("suspended_client")
async def test_suspended_fan_is_listed(editor_client, fan):
    page = (await editor_client.get("/editor/suspensions")).json()

    assert [user["handle"] for user in page["items"]] == [fan.handle]


async def test_lifting_a_suspension_clears_the_reason(editor_client, suspended_client, fan):
    await editor_client.delete(f"/editor/suspensions/{fan.id}")

    assert (await suspended_client.get("/me")).json()["suspensionReason"] is None


async def test_deleted_account_cannot_be_suspended(editor_client, session, fan, reported_post):
    await update_row(session, fan, deleted_at=NOW)

    response = await suspend_author(editor_client, reported_post)

    assert response.json()["code"] == "author_not_suspendable"


async def test_editor_cannot_be_suspended(editor_client, editor, fan_client, session):
    post = await create_post(session, editor)
    await report_target(fan_client, "post", post.id)

    response = await suspend_author(editor_client, post)

    assert response.json()["code"] == "author_not_suspendable"


@pytest.mark.usefixtures("suspended_client")
async def test_purge_erases_the_handle_from_the_audit_log(editor_client, session, fan):
    await purge_user_rows(session, fan.id)

    [entry] = await list_items(editor_client, "/editor/audit-log")
    assert entry["targetLabel"] == ""
