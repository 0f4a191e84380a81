import pytest

from fanchant.models.messages import Message
from fanchant.models.reports import Report
from tests.accounts.requests import delete_and_purge
from tests.factories import count_rows
from tests.messages import chat
from tests.moderation.requests import get_groups, report_target


async def test_open_report_outlives_the_purge(editor_client, fan_client, runtime, reported_post):
    await delete_and_purge(fan_client, runtime)

    [group] = await get_groups(editor_client)
    assert (group["snapshotTexts"], group["author"]["deleted"]) == (["Buy followers"], True)


async def test_purge_deletes_a_decided_report(
    editor_client, fan_client, runtime, session, reported_post
):
    await editor_client.post(f"/editor/reports/{reported_post.id}/dismiss")

    await delete_and_purge(fan_client, runtime)

    assert await count_rows(session, Report) == 0


@pytest.mark.parametrize("decision", ["dismiss", "remove"])
async def test_decision_after_the_purge_deletes_the_report(
    editor_client, fan_client, runtime, session, reported_post, decision
):
    await delete_and_purge(fan_client, runtime)

    await editor_client.post(f"/editor/reports/{reported_post.id}/{decision}")

    assert await count_rows(session, Report) == 0


async def test_editor_removes_the_reported_message_of_a_purged_account(
    editor_client, fan, fan_client, other_fan_client, runtime, session
):
    message = await chat.store_message(runtime, fan, await chat.create_open_chat(session))
    await report_target(other_fan_client, "message", message.id)
    await delete_and_purge(fan_client, runtime)

    await editor_client.post(f"/editor/reports/{message.id}/remove")

    assert (await session.get(Message, message.id)).text is None
