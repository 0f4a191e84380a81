from fanchant.features.accounts.tasks import purge_deleted_accounts
from tests.fixtures.application import NOW
from tests.fixtures.clients import build_client
from tests.requests import list_items


async def request_session(guest_client, subject="new", **fields):
    return await guest_client.post("/auth/session", json={"idToken": f"dev:{subject}", **fields})


async def sign_in(app, subject="new"):
    """Return a client with a new session."""
    response = await request_session(build_client(app), subject)
    token = response.raise_for_status().json()["token"]
    return build_client(app, {"Authorization": f"Bearer {token}"})


async def delete_and_purge(client, runtime):
    (await client.delete("/me")).raise_for_status()
    await purge_deleted_accounts(runtime, NOW)


async def follow_user(client, user):
    return await client.post("/follows", json={"userId": str(user.id)})


async def block_user(client, user):
    return await client.post("/blocks", json={"userId": str(user.id)})


async def list_handles(client, path, **params):
    return [item["handle"] for item in await list_items(client, path, **params)]
