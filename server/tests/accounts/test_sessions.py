import asyncio

from fanchant.features.auth.tasks import delete_expired_sessions
from fanchant.models.users import User, UserSession
from tests.accounts.requests import request_session, sign_in
from tests.factories import count_rows, create_missing_artists
from tests.fixtures.clients import build_client
from tests.fixtures.sockets import wait_until


async def test_first_sign_in_creates_an_account_without_a_handle(guest_client):
    response = await request_session(guest_client)

    assert response.json()["user"]["handle"] is None


async def test_later_sign_in_returns_the_same_account(guest_client, fan):
    response = await request_session(guest_client, fan.subject)

    assert response.json()["user"]["id"] == str(fan.id)


async def test_concurrent_first_sign_ins_create_one_account(app, session):
    await asyncio.gather(*(sign_in(app) for _ in range(5)))

    assert await count_rows(session, User) == 1


async def test_guest_picks_are_added_to_the_followed_artists(
    guest_client, fan_client, fan, session
):
    await create_missing_artists(session, ["bts", "twice"])
    await fan_client.post("/artist-follows", json={"artistId": "bts"})

    response = await request_session(guest_client, fan.subject, guestArtistIds=["twice"])

    assert response.json()["user"]["followedArtistIds"] == ["bts", "twice"]


async def test_unknown_guest_pick_is_skipped(guest_client, session):
    await create_missing_artists(session, ["twice"])

    response = await request_session(guest_client, guestArtistIds=["twice", "unknown"])

    assert response.json()["user"]["followedArtistIds"] == ["twice"]


async def test_new_account_takes_the_guest_feed_filter(guest_client):
    response = await request_session(guest_client, guestFeedFilter="gif")

    assert response.json()["user"]["feedFilter"] == "gif"


async def test_existing_account_keeps_its_feed_filter(guest_client, fan):
    response = await request_session(guest_client, fan.subject, guestFeedFilter="gif")

    assert response.json()["user"]["feedFilter"] == "all"


async def test_session_is_valid_on_its_last_day(app, clock):
    client = await sign_in(app)

    clock.advance(days=29, hours=23)

    assert (await client.get("/me")).status_code == 200


async def test_session_expires_after_30_days(app, clock):
    client = await sign_in(app)

    clock.advance(days=30)

    assert (await client.get("/me")).status_code == 401


async def test_sign_out_revokes_the_token(fan_client):
    await fan_client.delete("/auth/session")

    assert (await fan_client.get("/me")).status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(fan_client, create_client, fan):
    other_device_client = await create_client(fan)

    await fan_client.delete("/auth/session")

    assert (await other_device_client.get("/me")).status_code == 200


async def test_sign_out_ends_the_socket(app, connect_socket, create_token, fan):
    token = await create_token(fan)
    socket = await connect_socket(token=token)

    await build_client(app, {"Authorization": f"Bearer {token}"}).delete("/auth/session")

    await wait_until(lambda: not socket.client.connected)
    assert not socket.client.connected


async def test_expiry_scan_deletes_only_expired_sessions(app, runtime, session, clock):
    await sign_in(app)
    clock.advance(days=30)
    current_client = await sign_in(app)

    await delete_expired_sessions(runtime, clock.now)

    assert await count_rows(session, UserSession) == 1
    assert (await current_client.get("/me")).status_code == 200
