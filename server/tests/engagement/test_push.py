import pytest
from sqlmodel import select

from fanchant.features.push.purge import purge_user_rows
from fanchant.models.push import MutedPushType, PushToken
from fanchant.models.users import UserSession
from tests.factories import count_rows


async def register_token(client, token="device-token"):
    (await client.put("/me/push-token", json={"token": token})).raise_for_status()


async def list_token_owners(session):
    rows = await session.exec(select(PushToken.token, UserSession.user_id).join(UserSession))
    return rows.all()


async def test_token_moves_to_the_next_account_on_the_device(
    session, fan_client, other_fan, other_fan_client
):
    await register_token(fan_client)

    await register_token(other_fan_client)

    assert await list_token_owners(session) == [("device-token", other_fan.id)]


async def test_new_token_replaces_the_sessions_earlier_one(session, fan, fan_client):
    await register_token(fan_client, "old-token")

    await register_token(fan_client, "new-token")

    assert await list_token_owners(session) == [("new-token", fan.id)]


@pytest.mark.parametrize("path", ["/auth/session", "/me"], ids=["sign-out", "account deletion"])
async def test_token_is_deleted_with_its_session(session, fan_client, path):
    await register_token(fan_client)

    await fan_client.delete(path)

    assert await list_token_owners(session) == []


async def test_disabled_type_is_muted(fan_client):
    await fan_client.put("/me/push-settings/like", json={"isEnabled": False})

    assert (await fan_client.get("/me/push-settings")).json() == {"mutedTypes": ["like"]}


async def test_enabled_type_is_no_longer_muted(fan_client):
    await fan_client.put("/me/push-settings/like", json={"isEnabled": False})

    await fan_client.put("/me/push-settings/like", json={"isEnabled": True})

    assert (await fan_client.get("/me/push-settings")).json() == {"mutedTypes": []}


async def test_purge_deletes_the_settings(session, fan, fan_client):
    await fan_client.put("/me/push-settings/like", json={"isEnabled": False})

    await purge_user_rows(session, fan.id)

    assert await count_rows(session, MutedPushType) == 0
