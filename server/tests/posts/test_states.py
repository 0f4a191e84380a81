import asyncio
from datetime import datetime

from fanchant.features.posts.purge import purge_user_rows
from fanchant.features.posts.tasks import expire_post_uploads
from fanchant.models.posts import Post
from tests.factories import count_rows
from tests.media.requests import JPEG_BYTES, confirm_upload, put_file
from tests.posts.requests import (
    fetch_post,
    list_captions,
    publish_post,
    request_post,
    send_files,
    start_post,
)


async def get_status(client, post):
    return (await fetch_post(client, post))["status"]


async def report_failure(client, post):
    return await client.post(f"/posts/{post['id']}/upload-failure")


async def test_post_is_uploading_while_a_file_is_unconfirmed(fan_client):
    post, uploads = await start_post(fan_client, 3)

    await send_files(fan_client, uploads[:2])

    assert await get_status(fan_client, post) == "uploading"


async def test_concurrent_confirmations_make_the_post_live(fan_client):
    post, uploads = await start_post(fan_client, 3)
    for upload in uploads:
        await put_file(fan_client, upload)

    await asyncio.gather(*(confirm_upload(fan_client, upload) for upload in uploads))

    assert await get_status(fan_client, post) == "live"


async def test_rejected_file_fails_the_post(fan_client):
    post, [upload] = await start_post(fan_client)
    await put_file(fan_client, upload, bytes(len(JPEG_BYTES)))

    await confirm_upload(fan_client, upload)

    assert await get_status(fan_client, post) == "failed"


async def test_reported_failure_fails_the_post(fan_client):
    post, _ = await start_post(fan_client)

    await report_failure(fan_client, post)

    assert await get_status(fan_client, post) == "failed"


async def test_late_failure_report_leaves_a_live_post(fan_client):
    post = await publish_post(fan_client)

    await report_failure(fan_client, post)

    assert await get_status(fan_client, post) == "live"


async def test_renewing_a_url_resumes_a_failed_post(fan_client):
    post, [upload] = await start_post(fan_client)
    await report_failure(fan_client, post)

    await fan_client.post(f"/media/{upload['key']}/upload-url")

    assert await get_status(fan_client, post) == "uploading"


async def test_repeated_request_resumes_a_failed_post(fan_client):
    post, uploads = await start_post(fan_client, clientPostId="draft-1")
    await report_failure(fan_client, post)

    response = await request_post(fan_client, uploads, clientPostId="draft-1")

    assert response.json()["status"] == "uploading"


async def test_live_post_has_the_thumb_of_its_first_file(fan_client):
    post = await publish_post(fan_client, 3)

    assert post["thumbUrl"] == post["media"][0]["thumbUrl"]


async def test_post_is_dated_when_it_turns_live(fan_client, clock):
    post, uploads = await start_post(fan_client)
    clock.advance(hours=5)

    await send_files(fan_client, uploads)

    assert datetime.fromisoformat((await fetch_post(fan_client, post))["createdAt"]) == clock.now


async def test_stalled_upload_fails(fan_client, runtime, clock):
    post, _ = await start_post(fan_client)
    clock.advance(minutes=31)

    await expire_post_uploads(runtime, clock.now)

    assert await get_status(fan_client, post) == "failed"


async def test_only_unpublished_posts_are_purged_after_seven_days(
    fan_client, runtime, clock, session
):
    await start_post(fan_client)
    live_post = await publish_post(fan_client)
    clock.advance(days=8)

    await expire_post_uploads(runtime, clock.now)

    assert await count_rows(session, Post) == 1
    assert await fetch_post(fan_client, live_post) == live_post


async def test_unpublished_post_is_hidden_from_other_fans(fan_client, other_fan_client):
    post, _ = await start_post(fan_client)

    assert (await other_fan_client.get(f"/posts/{post['id']}")).status_code == 404


async def test_deleted_post_reads_as_removed_and_empty(fan_client, other_fan_client):
    post = await publish_post(fan_client)

    await fan_client.delete(f"/posts/{post['id']}")

    removed = await fetch_post(other_fan_client, post)
    assert (removed["status"], removed["caption"], removed["media"]) == ("removed", "", [])


async def test_deleted_post_leaves_its_artist_tab(fan_client):
    post = await publish_post(fan_client)

    await fan_client.delete(f"/posts/{post['id']}")

    assert await list_captions(fan_client, artistId="twice") == []


async def test_media_of_a_deleted_post_is_not_served(fan_client):
    post = await publish_post(fan_client)

    await fan_client.delete(f"/posts/{post['id']}")

    assert (await fan_client.get(post["media"][0]["url"])).status_code == 404


async def test_only_the_author_deletes_a_post(fan_client, other_fan_client):
    post = await publish_post(fan_client)

    assert (await other_fan_client.delete(f"/posts/{post['id']}")).status_code == 403


async def test_purge_deletes_a_liked_post_and_its_media(
    fan, fan_client, other_fan_client, runtime, session
):
    post = await publish_post(fan_client)
    await other_fan_client.post("/likes", json={"targetType": "post", "targetId": post["id"]})

    async with runtime.begin_transaction() as transaction:
        await purge_user_rows(transaction, fan.id)

    assert await count_rows(session, Post) == 0
    assert (await fan_client.get(post["thumbUrl"])).status_code == 404
