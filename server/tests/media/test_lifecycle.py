import pytest

from fanchant.features.media.errors import MediaUnavailableError
from fanchant.features.media.purge import purge_user_rows
from fanchant.features.media.service import release_media, replace_image
from fanchant.features.media.tasks import purge_media
from fanchant.models.media import Media, MediaPurpose
from tests.factories import count_rows
from tests.media.requests import confirm_upload, create_upload, put_file, upload_media


@pytest.fixture
def replace_avatar(runtime, fan):
    async def replace_avatar(key, current_url=None):
        async with runtime.begin_transaction() as session:
            return await replace_image(
                session, key, current_url=current_url, owner_id=fan.id, purpose=MediaPurpose.AVATAR
            )

    return replace_avatar


@pytest.fixture
async def avatar(fan_client, replace_avatar):
    media = await upload_media(fan_client, purpose="avatar")
    await replace_avatar(media["key"])
    return media


@pytest.fixture
def is_served(guest_client):
    async def is_served(media):
        return (await guest_client.get(media["url"])).is_success

    return is_served


@pytest.fixture
def list_objects(tmp_path):
    return lambda prefix="*": list(tmp_path.glob(f"{prefix}/*"))


async def test_unconfirmed_upload_cannot_be_attached(fan_client, replace_avatar):
    upload = await create_upload(fan_client, purpose="avatar")

    with pytest.raises(MediaUnavailableError):
        await replace_avatar(upload["key"])


async def test_replaced_image_is_not_served(fan_client, avatar, replace_avatar, is_served):
    new_avatar = await upload_media(fan_client, purpose="avatar")

    await replace_avatar(new_avatar["key"], avatar["url"])

    assert not await is_served(avatar)


async def test_replacing_an_image_with_itself_keeps_it(avatar, replace_avatar, is_served):
    await replace_avatar(avatar["key"], avatar["url"])

    assert await is_served(avatar)


async def test_unattached_uploads_are_purged_after_a_day(
    fan_client, runtime, clock, session, list_objects
):
    await upload_media(fan_client)
    await put_file(fan_client, await create_upload(fan_client))
    clock.advance(hours=25)

    await purge_media(runtime, clock.now)

    assert (list_objects(), await count_rows(session, Media)) == ([], 0)


async def test_recent_unattached_upload_is_kept(fan_client, runtime, clock, is_served):
    media = await upload_media(fan_client)
    clock.advance(hours=23)

    await purge_media(runtime, clock.now)

    assert await is_served(media)


async def test_attached_media_is_kept(avatar, runtime, clock, is_served):
    clock.advance(days=20)

    await purge_media(runtime, clock.now)

    assert await is_served(avatar)


async def test_original_of_a_put_after_confirm_is_purged(fan_client, runtime, clock, list_objects):
    upload = await create_upload(fan_client)
    await put_file(fan_client, upload)
    await confirm_upload(fan_client, upload)
    await put_file(fan_client, upload)
    clock.advance(hours=2)

    await purge_media(runtime, clock.now)

    assert list_objects("uploads") == []


async def test_job_repeats_a_lost_deletion(avatar, session, runtime, clock, is_served):
    # The session fixture never runs its commit callbacks.
    await release_media(session, avatar["key"])

    await purge_media(runtime, clock.now)

    assert not await is_served(avatar)


@pytest.mark.parametrize(("purpose", "is_kept"), [("avatar", False), ("editorial", True)])
async def test_account_purge_keeps_only_editorial_images(
    editor, editor_client, runtime, is_served, purpose, is_kept
):
    media = await upload_media(editor_client, purpose=purpose)

    async with runtime.begin_transaction() as session:
        await purge_user_rows(session, editor.id)

    assert await is_served(media) is is_kept
