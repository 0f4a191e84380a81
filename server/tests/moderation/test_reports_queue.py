from tests.factories import create_content_item, create_user
from tests.moderation.requests import get_groups, report_target


async def test_reports_of_one_target_form_one_group(editor_client, reported_post):
    await report_target(editor_client, "post", reported_post.id, "abuse")

    [group] = await get_groups(editor_client)

    assert (group["reportCount"], group["reasons"]) == (2, ["abuse", "spam"])


async def test_snapshot_outlives_the_deleted_target(editor_client, fan_client, reported_post):
    await fan_client.delete(f"/posts/{reported_post.id}")

    [group] = await get_groups(editor_client)

    assert group["snapshotTexts"] == ["Buy followers"]


async def test_many_reports_do_not_hide_a_post(fan_client, create_client, session, reported_post):
    for _ in range(10):
        await report_target(
            await create_client(await create_user(session)), "post", reported_post.id
        )

    assert (await fan_client.get(f"/posts/{reported_post.id}")).json()["status"] == "live"


async def test_removal_marks_the_post_as_removed(editor_client, fan_client, reported_post):
    await editor_client.post(f"/editor/reports/{reported_post.id}/remove")

    assert (await fan_client.get(f"/posts/{reported_post.id}")).json()["status"] == "removed"


async def test_dismissal_moves_the_group_out_of_the_open_queue(editor_client, reported_post):
    await editor_client.post(f"/editor/reports/{reported_post.id}/dismiss")

    assert await get_groups(editor_client) == []
    assert len(await get_groups(editor_client, "dismissed")) == 1


async def test_second_decision_is_refused(editor_client, reported_post):
    await editor_client.post(f"/editor/reports/{reported_post.id}/dismiss")

    response = await editor_client.post(f"/editor/reports/{reported_post.id}/remove")

    assert response.json()["code"] == "reports_already_resolved"


async def test_reported_item_has_no_author(editor_client, fan_client, session):
    await report_target(fan_client, "content", (await create_content_item(session)).id)

    [group] = await get_groups(editor_client)

    assert group["author"] is None


async def test_removal_hides_a_content_item(editor_client, fan_client, session):
    item = await create_content_item(session)
    await report_target(fan_client, "content", item.id)

    await editor_client.post(f"/editor/reports/{item.id}/remove")

    assert (await fan_client.get(f"/content/{item.id}")).status_code == 404


async def test_removal_clears_a_reported_bio(editor_client, fan_client, session):
    user = await create_user(session, bio="Buy followers")
    await report_target(fan_client, "user", user.id)

    await editor_client.post(f"/editor/reports/{user.id}/remove")

    assert (await fan_client.get(f"/users/{user.id}")).json()["bio"] == ""


async def test_comment_removed_and_then_deleted_is_counted_once(editor_client, fan_client, session):
    item = await create_content_item(session, comment_count=5)
    body = {"clientCommentId": "1", "targetType": "content", "targetId": str(item.id), "text": "Hi"}
    comment_id = (await fan_client.post("/comments", json=body)).json()["id"]
    await report_target(editor_client, "comment", comment_id)

    (await editor_client.post(f"/editor/reports/{comment_id}/remove")).raise_for_status()
    await fan_client.delete(f"/comments/{comment_id}")

    assert (await fan_client.get(f"/content/{item.id}")).json()["commentCount"] == 5
