from fanchant.features.accounts.tasks import purge_account
from fanchant.features.follows import purge as follows_purge
from fanchant.models.artists import Artist
from fanchant.models.users import User
from tests.accounts.requests import delete_and_purge, request_session
from tests.factories import create_artist
from tests.fixtures.application import NOW
from tests.fixtures.sockets import wait_until


async def test_deletion_revokes_every_session(fan_client, create_client, fan):
    other_device_client = await create_client(fan)

    await fan_client.delete("/me")

    assert (await other_device_client.get("/me")).status_code == 401


async def test_deletion_ends_the_sockets(fan_client, connect_socket, fan):
    socket = await connect_socket(fan)

    await fan_client.delete("/me")

    await wait_until(lambda: not socket.client.connected)
    assert not socket.client.connected


async def test_deletion_hides_the_profile_before_the_purge(fan_client, other_fan_client, fan):
    await fan_client.delete("/me")

    assert (await other_fan_client.get(f"/users/{fan.id}")).status_code == 404


async def test_deletion_queues_the_purge(fan_client, adapters):
    await fan_client.delete("/me")

    assert adapters.job_queue.job_names == ["purge_deleted_accounts"]


async def test_sign_in_after_deletion_creates_a_new_account(fan_client, guest_client, fan):
    await fan_client.delete("/me")

    response = await request_session(guest_client, fan.subject)

    assert response.json()["user"]["id"] != str(fan.id)


async def test_purge_erases_the_identity_and_the_profile(fan_client, fan, runtime, session):
    await fan_client.patch("/me", json={"bio": "ONCE since 2015"})

    await delete_and_purge(fan_client, runtime)

    user = await session.get(User, fan.id)
    assert (user.issuer, user.subject, user.handle, user.bio) == (None, None, None, "")


async def test_repeated_purge_lowers_the_follower_count_once(
    fan_client, other_fan_client, fan, runtime, session
):
    await create_artist(session, "twice")
    await fan_client.post("/artist-follows", json={"artistId": "twice"})
    await other_fan_client.post("/artist-follows", json={"artistId": "twice"})
    await delete_and_purge(fan_client, runtime)

    async with runtime.begin_transaction() as transaction:
        await purge_account(transaction, fan.id, now=NOW)

    assert (await session.get(Artist, "twice")).follower_count == 1


async def test_purge_leaves_other_accounts(fan_client, other_fan, runtime, session):
    await delete_and_purge(fan_client, runtime)

    assert (await session.get(User, other_fan.id)).handle == "other_fan"


async def test_failed_purge_does_not_stop_the_next_account(
    fan_client, other_fan_client, fan, other_fan, runtime, session, clock, monkeypatch
):
    async def fail_for_fan(_session, user_id):
        if user_id == fan.id:
            raise RuntimeError

    monkeypatch.setattr(follows_purge, "purge_user_rows", fail_for_fan)
    await fan_client.delete("/me")
    clock.advance(minutes=1)

    await delete_and_purge(other_fan_client, runtime)

    assert (await session.get(User, fan.id)).purged_at is None
    assert (await session.get(User, other_fan.id)).purged_at == NOW
