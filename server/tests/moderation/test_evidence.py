import pytest

from fanchant.features.media.tasks import purge_media
from fanchant.features.posts.states import remove_post
from tests.accounts.requests import delete_and_purge
from tests.factories import create_missing_artists
from tests.media.requests import upload_media
from tests.messages import chat
from tests.moderation.requests import get_groups, report_target
from tests.posts.requests import publish_post


@pytest.fixture
async def photo_post(session, fan_client, other_fan_client):
    """A reported post with one stored image."""
    await create_missing_artists(session, ["twice"])
    post = await publish_post(fan_client)
    await report_target(other_fan_client, "post", post["id"])
    return post


@pytest.fixture
async def deleted_post(fan_client, photo_post):
    (await fan_client.delete(f"/posts/{photo_post['id']}")).raise_for_status()
    return photo_post


@pytest.fixture
async def unsent_message(runtime, fan, fan_client, other_fan, other_fan_client):
    dm_id = await chat.create_dm(runtime, fan, other_fan)
    image = await upload_media(fan_client, purpose="message")
    message = await chat.store_message(runtime, fan, dm_id, imageKey=image["key"])
    await report_target(other_fan_client, "message", message.id)
    (await fan_client.delete(f"/conversations/{dm_id}/messages/{message.id}")).raise_for_status()
    return message


@pytest.fixture
def fetch_status_codes(guest_client):
    async def fetch_status_codes(media):
        return [(await guest_client.get(media[field])).status_code for field in ("url", "thumbUrl")]

    return fetch_status_codes


async def get_evidence(editor_client):
    [group] = await get_groups(editor_client)
    [media] = group["snapshotMedia"]
    return media


async def test_editor_sees_the_image_of_a_deleted_post(
    editor_client, deleted_post, fetch_status_codes
):
    assert await fetch_status_codes(await get_evidence(editor_client)) == [200, 200]


async def test_public_urls_of_a_deleted_post_stop_working(deleted_post, fetch_status_codes):
    assert await fetch_status_codes(deleted_post["media"][0]) == [404, 404]


async def test_editor_sees_an_unsent_image(editor_client, unsent_message, fetch_status_codes):
    assert await fetch_status_codes(await get_evidence(editor_client)) == [200, 200]


async def test_signed_url_of_an_unsent_image_stops_working(guest_client, unsent_message):
    assert (await guest_client.get(unsent_message.image.url)).status_code == 404


async def test_editor_sees_a_removed_avatar(editor_client, fan, fan_client, fetch_status_codes):
    avatar = await upload_media(fan_client, purpose="avatar")
    (await fan_client.patch("/me", json={"avatarKey": avatar["key"]})).raise_for_status()
    await report_target(editor_client, "user", fan.id)

    (await fan_client.patch("/me", json={"avatarKey": None})).raise_for_status()

    assert await fetch_status_codes(await get_evidence(editor_client)) == [200, 200]


async def test_purge_deletes_the_evidence_of_a_deleted_account(
    editor_client, fan_client, unsent_message, runtime, clock, fetch_status_codes
):
    evidence = await get_evidence(editor_client)
    await delete_and_purge(fan_client, runtime)

    await purge_media(runtime, clock.now)

    assert await fetch_status_codes(evidence) == [404, 404]


async def test_purge_keeps_the_evidence_of_an_open_report(
    editor_client, deleted_post, runtime, clock, fetch_status_codes
):
    clock.advance(days=2)

    await purge_media(runtime, clock.now)

    assert await fetch_status_codes(await get_evidence(editor_client)) == [200, 200]


async def test_purge_deletes_the_evidence_of_a_decided_report(
    editor_client, deleted_post, runtime, clock, fetch_status_codes
):
    evidence = await get_evidence(editor_client)
    await editor_client.post(f"/editor/reports/{deleted_post['id']}/dismiss")

    await purge_media(runtime, clock.now)

    assert await fetch_status_codes(evidence) == [404, 404]


async def test_purge_repeats_a_lost_move(photo_post, session, runtime, clock, fetch_status_codes):
    # The session fixture never runs its commit callbacks.
    await remove_post(session, photo_post["id"])

    await purge_media(runtime, clock.now)

    assert await fetch_status_codes(photo_post["media"][0]) == [404, 404]


async def test_unreported_post_of_a_reported_author_leaves_no_files(
    fan_client, photo_post, tmp_path
):
    post = await publish_post(fan_client)

    await fan_client.delete(f"/posts/{post['id']}")

    assert list(tmp_path.glob(f"*/{post['media'][0]['key']}*")) == []
