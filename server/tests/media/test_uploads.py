import asyncio
import threading

import pytest

from fanchant.api.input_limits import LIMITS
from fanchant.features.uploads.confirmation import CONVERTERS
from fanchant.features.uploads.videos import convert_video
from fanchant.models.media import MediaFileKind
from tests.factories import create_user
from tests.fixtures.sockets import TIMEOUT_SECONDS, wait_until
from tests.media.files import encode_video
from tests.media.requests import (
    JPEG_BYTES,
    confirm_upload,
    create_upload,
    put_file,
    request_upload,
    submit_file,
    upload_media,
)


@pytest.fixture
async def sent_upload(fan_client):
    upload = await create_upload(fan_client)
    await put_file(fan_client, upload)
    return upload


async def test_guest_cannot_upload(guest_client):
    assert (await request_upload(guest_client)).status_code == 401


@pytest.mark.parametrize(("purpose", "expected_status"), [("avatar", 201), ("post", 403)])
async def test_account_without_a_handle_uploads_only_an_avatar(
    session, create_client, purpose, expected_status
):
    client = await create_client(await create_user(session, handle=None))

    assert (await request_upload(client, purpose=purpose)).status_code == expected_status


async def test_suspended_account_cannot_upload(session, create_client):
    client = await create_client(await create_user(session, suspension_reason="Spam"))

    assert (await request_upload(client, purpose="avatar")).json()["code"] == "account_suspended"


async def test_fan_cannot_upload_an_editorial_image(fan_client):
    assert (await request_upload(fan_client, purpose="editorial")).status_code == 403


@pytest.mark.parametrize(
    ("purpose", "content_type", "byte_count", "expected_code"),
    [
        ("post", "image/svg+xml", 100, "unsupported_media"),
        ("avatar", "video/mp4", 100, "unsupported_media"),
        ("post", "image/jpeg", LIMITS.image_bytes + 1, "image_too_large"),
        ("post", "video/mp4", LIMITS.video_bytes + 1, "video_too_large"),
        ("post", "image/jpeg", 0, "invalid_input"),
    ],
)
async def test_refused_declaration_names_the_cause(
    fan_client, purpose, content_type, byte_count, expected_code
):
    body = {"purpose": purpose, "contentType": content_type, "byteCount": byte_count}

    response = await fan_client.post("/media/uploads", json=body)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


@pytest.mark.parametrize("action", ["confirm", "upload-url"])
async def test_upload_of_another_fan_is_not_found(other_fan_client, sent_upload, action):
    response = await other_fan_client.post(f"/media/{sent_upload['key']}/{action}")

    assert response.status_code == 404


async def test_confirm_before_the_put_returns_409(fan_client):
    response = await confirm_upload(fan_client, await create_upload(fan_client))

    assert (response.status_code, response.json()["code"]) == (409, "upload_missing")


async def test_renewed_url_accepts_the_file(fan_client):
    upload = await create_upload(fan_client)
    renewed_upload = (await fan_client.post(f"/media/{upload['key']}/upload-url")).json()

    await put_file(fan_client, renewed_upload)

    assert (await confirm_upload(fan_client, upload)).status_code == 200


async def test_concurrent_confirmations_return_the_same_media(fan_client, sent_upload):
    responses = await asyncio.gather(*(confirm_upload(fan_client, sent_upload) for _ in range(5)))

    assert {(response.status_code, response.text) for response in responses} == {
        (200, responses[0].text)
    }


async def test_confirm_deletes_the_original(fan_client, sent_upload, tmp_path):
    await confirm_upload(fan_client, sent_upload)

    assert not (tmp_path / "uploads" / sent_upload["key"]).exists()


async def test_second_put_leaves_the_published_media_unchanged(fan_client, sent_upload):
    url = (await confirm_upload(fan_client, sent_upload)).json()["url"]
    published_content = (await fan_client.get(url)).content

    await put_file(fan_client, sent_upload, bytes(len(JPEG_BYTES)))
    (await confirm_upload(fan_client, sent_upload)).raise_for_status()

    assert (await fan_client.get(url)).content == published_content


async def test_message_image_needs_its_signature(fan_client):
    url = (await upload_media(fan_client, purpose="message"))["url"]

    assert (await fan_client.get(url)).status_code == 200
    assert (await fan_client.get(url.partition("?")[0])).status_code == 403


async def test_queued_video_conversions_block_no_other_request(fan_client, settings, monkeypatch):
    has_started, may_finish = threading.Event(), threading.Event()

    def convert_slowly(*paths):
        has_started.set()
        may_finish.wait()
        return convert_video(*paths)

    monkeypatch.setitem(CONVERTERS, MediaFileKind.VIDEO, convert_slowly)
    video = encode_video()
    upload = await create_upload(fan_client, video, content_type="video/mp4")
    await put_file(fan_client, upload, video, content_type="video/mp4")
    confirmations = asyncio.gather(
        *(confirm_upload(fan_client, upload) for _ in range(settings.database_pool_size + 1))
    )

    try:
        await wait_until(has_started.is_set)
        response = await asyncio.wait_for(submit_file(fan_client), TIMEOUT_SECONDS)
    finally:
        may_finish.set()
        await confirmations

    assert response.status_code == 200
