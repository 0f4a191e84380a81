"""Walks the OpenAPI file, so that a new write route is covered without a new test."""

import re
from uuid import uuid4

from tests.factories import create_user

OWN_ACCOUNT_WRITES = {"PATCH /me", "DELETE /me"}
AVATAR_WRITES = {"POST /media/uploads", "POST /media/{key}/confirm", "POST /media/{key}/upload-url"}


async def find_unrejected_writes(api, client, *, expected_code, skipped_writes=()):
    """Return the writes outside /auth that do not fail with expected_code."""
    writes = [
        (method.upper(), path)
        for path, operations in api.openapi()["paths"].items()
        for method in operations
        if method != "get"
        and not path.startswith("/auth/")
        and f"{method.upper()} {path}" not in skipped_writes
    ]
    assert writes
    unrejected_writes = set()
    for method, path in writes:
        response = await client.request(method, re.sub(r"\{\w+\}", uuid4().hex, path), json={})
        if response.is_success or response.json()["code"] != expected_code:
            unrejected_writes.add(f"{method} {path}")
    return unrejected_writes


async def test_every_write_rejects_guests(api, guest_client):
    unrejected_writes = await find_unrejected_writes(
        api, guest_client, expected_code="unauthenticated"
    )

    assert unrejected_writes == set()


async def test_account_without_a_handle_writes_only_its_profile(api, create_client, session):
    client = await create_client(await create_user(session, handle=None))

    unrejected_writes = await find_unrejected_writes(
        api, client, expected_code="handle_required", skipped_writes=OWN_ACCOUNT_WRITES
    )

    assert unrejected_writes <= AVATAR_WRITES


async def test_suspended_account_writes_only_its_own_account(api, create_client, session):
    client = await create_client(await create_user(session, suspension_reason="Spam"))

    unrejected_writes = await find_unrejected_writes(
        api, client, expected_code="account_suspended", skipped_writes=OWN_ACCOUNT_WRITES
    )

    assert unrejected_writes == set()
