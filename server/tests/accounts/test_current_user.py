import pytest

from tests.accounts.requests import sign_in
from tests.factories import create_user
from tests.media.requests import upload_media
from tests.requests import get_error, get_json

HEART_ON_FIRE = "❤️‍🔥"


@pytest.fixture
async def suspended_client(create_client, session):
    return await create_client(await create_user(session, suspension_reason="Spam"))


async def set_avatar(client):
    media = await upload_media(client, purpose="avatar")
    (await client.patch("/me", json={"avatarKey": media["key"]})).raise_for_status()
    return media


async def test_bio_of_160_emoji_is_saved(fan_client):
    await fan_client.patch("/me", json={"bio": HEART_ON_FIRE * 160})

    assert (await get_json(fan_client, "/me"))["bio"] == HEART_ON_FIRE * 160


@pytest.mark.parametrize("bio", [HEART_ON_FIRE * 161, "a\x00b"], ids=["161 emoji", "U+0000"])
async def test_invalid_bio_returns_422(fan_client, bio):
    response = await fan_client.patch("/me", json={"bio": bio})

    assert get_error(response) == (422, "invalid_input")


async def test_bio_with_a_blocked_term_returns_422(fan_client, editor_client):
    await editor_client.post("/editor/blocked-terms", json={"term": "scalper"})

    response = await fan_client.patch("/me", json={"bio": "Your local scalper"})

    assert get_error(response) == (422, "blocked_term")


async def test_absent_fields_keep_their_values(fan_client):
    await set_avatar(fan_client)
    user = (await fan_client.patch("/me", json={"bio": "ONCE since 2015"})).json()

    response = await fan_client.patch("/me", json={"feedFilter": "gif"})

    assert response.json() == user | {"feedFilter": "gif"}


async def test_account_without_a_handle_sets_an_avatar(app):
    client = await sign_in(app)

    media = await set_avatar(client)

    assert (await get_json(client, "/me"))["avatarUrl"] == media["url"]


async def test_null_avatar_key_removes_the_avatar(fan_client):
    await set_avatar(fan_client)

    response = await fan_client.patch("/me", json={"avatarKey": None})

    assert response.json()["avatarUrl"] is None


async def test_replaced_avatar_stops_being_served(fan_client):
    first_media = await set_avatar(fan_client)

    await set_avatar(fan_client)

    assert (await fan_client.get(first_media["url"])).status_code == 404


async def test_upload_of_another_account_cannot_be_the_avatar(fan_client, other_fan_client):
    media = await upload_media(other_fan_client, purpose="avatar")

    response = await fan_client.patch("/me", json={"avatarKey": media["key"]})

    assert get_error(response) == (422, "media_unavailable")


async def test_suspended_account_reads_the_reason(suspended_client):
    assert (await get_json(suspended_client, "/me"))["suspensionReason"] == "Spam"


async def test_suspended_account_cannot_change_its_public_profile(suspended_client):
    response = await suspended_client.patch("/me", json={"bio": "Still here"})

    assert get_error(response) == (403, "account_suspended")


async def test_suspended_account_can_hide_its_likes(suspended_client):
    response = await suspended_client.patch("/me", json={"isLikedGridPublic": False})

    assert response.json()["isLikedGridPublic"] is False


async def test_suspended_account_can_be_deleted(suspended_client):
    assert (await suspended_client.delete("/me")).status_code == 204
