import pytest

from fanchant.models.messages import Message
from fanchant.models.reports import Report
from tests.accounts.requests import delete_and_purge
from tests.factories import count_rows
from tests.messages import chat
from tests.moderation.requests import get_groups, report_target


@pytest.fixture
async def reported_message(session, runtime, fan, other_fan_client):
    message = await chat.store_message(runtime, fan, await chat.create_open_chat(session))
    await report_target(other_fan_client, "message", message.id)
    return message


async def test_purge_deletes_the_open_report_of_a_post(fan_client, runtime, session, reported_post):
    await delete_and_purge(fan_client, runtime)

    assert await count_rows(session, Report) == 0


async def test_purge_keeps_the_open_report_of_a_message(
    editor_client, fan_client, runtime, reported_message
):
    await delete_and_purge(fan_client, runtime)

    [group] = await get_groups(editor_client)
    assert group["snapshotTexts"] == [reported_message.text]


async def test_purge_deletes_the_decided_report_of_a_message(
    editor_client, fan_client, runtime, session, reported_message
):
    await editor_client.post(f"/editor/reports/{reported_message.id}/dismiss")

    await delete_and_purge(fan_client, runtime)

    assert await count_rows(session, Report) == 0


@pytest.mark.parametrize("decision", ["dismiss", "remove"])
async def test_decision_after_the_purge_deletes_the_report(
    editor_client, fan_client, runtime, session, reported_message, decision
):
    await delete_and_purge(fan_client, runtime)

    await editor_client.post(f"/editor/reports/{reported_message.id}/{decision}")

    assert await count_rows(session, Report) == 0


async def test_editor_removes_the_reported_message_of_a_purged_account(
    editor_client, fan_client, runtime, session, reported_message
):
    await delete_and_purge(fan_client, runtime)

    await editor_client.post(f"/editor/reports/{reported_message.id}/remove")

    assert (await session.get(Message, reported_message.id)).text is None
