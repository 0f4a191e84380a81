from fanchant.features.moderation.purge import purge_user_rows
from tests.factories import create_content_item
from tests.moderation.requests import report_target
from tests.requests import list_items


async def get_audit_label(editor_client):
    [entry] = await list_items(editor_client, "/editor/audit-log")
    return entry["targetLabel"]


async def test_removal_names_the_author(editor_client, fan, reported_post):
    await editor_client.post(f"/editor/reports/{reported_post.id}/remove")

    assert await get_audit_label(editor_client) == f"Post by @{fan.handle}"


async def test_dismissal_names_the_content_item(editor_client, fan_client, session):
    item = await create_content_item(session, title="Tour dates", summary="Ten cities")
    await report_target(fan_client, "content", item.id)

    await editor_client.post(f"/editor/reports/{item.id}/dismiss")

    assert await get_audit_label(editor_client) == "Tour dates"


async def test_purge_erases_the_author_of_a_removal(editor_client, session, fan, reported_post):
    await editor_client.post(f"/editor/reports/{reported_post.id}/remove")

    await purge_user_rows(session, fan.id)

    assert await get_audit_label(editor_client) == ""
