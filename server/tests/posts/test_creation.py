import asyncio

import pytest

from fanchant.models.posts import Post
from tests.factories import count_rows
from tests.media.requests import create_upload, upload_media
from tests.posts.requests import publish_post, request_post, start_post


async def test_post_of_confirmed_media_is_live_at_once(fan_client):
    response = await request_post(fan_client, [await upload_media(fan_client)])

    assert response.json()["status"] == "live"


async def test_media_keeps_the_order_of_its_keys(fan_client):
    uploads = [await upload_media(fan_client) for _ in range(4)][::-1]

    response = await request_post(fan_client, uploads)

    assert response.json()["media"] == uploads


async def test_hashtags_of_the_caption_and_the_list_are_merged(fan_client):
    post, _ = await start_post(fan_client, caption="#뷔 #BTS!", hashtags=["#bts", "Encore"])

    assert post["hashtags"] == ["뷔", "bts", "encore"]


async def test_repeated_request_returns_the_same_post(fan_client):
    post, uploads = await start_post(fan_client, clientPostId="draft-1")

    response = await request_post(fan_client, uploads, clientPostId="draft-1")

    assert response.json()["id"] == post["id"]


async def test_concurrent_repeats_create_one_row(fan_client, session):
    uploads = [await create_upload(fan_client)]

    responses = await asyncio.gather(
        *(request_post(fan_client, uploads, clientPostId="draft-1") for _ in range(5))
    )

    assert {response.status_code for response in responses} == {201}
    assert await count_rows(session, Post) == 1


async def test_repeated_request_does_not_restore_a_deleted_post(fan_client):
    post = await publish_post(fan_client, clientPostId="draft-1")
    await fan_client.delete(f"/posts/{post['id']}")

    response = await request_post(fan_client, post["media"], clientPostId="draft-1")

    assert response.json()["status"] == "removed"


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"mediaKeys": []}, id="no media"),
        pytest.param({"artistIds": []}, id="no artist"),
        pytest.param({"artistIds": list("abcdef")}, id="six artists"),
        pytest.param({"artistIds": ["unknown"]}, id="unknown artist"),
        pytest.param({"caption": "a" * 2_001}, id="long caption"),
        pytest.param({"caption": "a\x00"}, id="U+0000"),
        pytest.param({"caption": " ".join(f"#a{index}" for index in range(31))}, id="31 hashtags"),
    ],
)
async def test_invalid_post_returns_422(fan_client, fields):
    response = await request_post(fan_client, [await create_upload(fan_client)], **fields)

    assert response.status_code == 422


async def test_eleven_images_are_refused(fan_client):
    uploads = [await create_upload(fan_client) for _ in range(11)]

    assert (await request_post(fan_client, uploads)).status_code == 422


async def test_video_with_an_image_is_refused(fan_client):
    video = await create_upload(fan_client, content_type="video/mp4")

    response = await request_post(fan_client, [await create_upload(fan_client), video])

    assert response.status_code == 422


async def test_upload_of_another_fan_is_refused(fan_client, other_fan_client):
    response = await request_post(fan_client, [await create_upload(other_fan_client)])

    assert response.json()["code"] == "media_unavailable"


async def test_upload_of_another_purpose_is_refused(fan_client):
    response = await request_post(fan_client, [await create_upload(fan_client, purpose="message")])

    assert response.json()["code"] == "media_unavailable"


async def test_upload_of_another_post_is_refused(fan_client):
    _, uploads = await start_post(fan_client)

    assert (await request_post(fan_client, uploads)).json()["code"] == "media_unavailable"


@pytest.mark.parametrize("fields", [{"caption": "a scam"}, {"hashtags": ["scam"]}])
async def test_blocked_term_is_refused(fan_client, editor_client, fields):
    await editor_client.post("/editor/blocked-terms", json={"term": "scam"})

    response = await request_post(fan_client, [await create_upload(fan_client)], **fields)

    assert response.json()["code"] == "blocked_term"
