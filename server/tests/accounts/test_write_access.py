"""Walks the OpenAPI file, so that a new write route is covered without a new test."""

import re
from uuid import uuid4

import pytest

from tests.factories import create_user

# These decide by themselves what an account that is not active may do.
RESTRICTED_ACCOUNT_WRITES = {
    ("patch", "/me"),
    ("delete", "/me"),
    # For the avatar.
    ("post", "/media/uploads"),
    ("post", "/media/{key}/confirm"),
    ("post", "/media/{key}/upload-url"),
    # Leaving and unsending only remove the account's own rows.
    ("delete", "/conversations/{id}"),
    ("delete", "/conversations/{id}/messages/{messageId}"),
}


@pytest.fixture
def writes(api):
    return {
        (method, path)
        for path, operations in api.openapi()["paths"].items()
        for method in operations
        if method != "get" and not path.startswith("/auth/")
    }


async def get_error_codes(client, writes):
    assert writes
    code_by_write = {}
    for method, path in writes:
        response = await client.request(method, re.sub(r"\{\w+\}", uuid4().hex, path), json={})
        code_by_write[method, path] = None if response.is_success else response.json()["code"]
    return code_by_write


async def test_every_write_rejects_guests(guest_client, writes):
    code_by_write = await get_error_codes(guest_client, writes)

    assert code_by_write == dict.fromkeys(writes, "unauthenticated")


@pytest.mark.parametrize(
    ("account_fields", "expected_code"),
    [({"handle": None}, "handle_required"), ({"suspension_reason": "Spam"}, "account_suspended")],
)
async def test_other_writes_need_an_active_account(
    create_client, session, writes, account_fields, expected_code
):
    client = await create_client(await create_user(session, **account_fields))
    other_writes = writes - RESTRICTED_ACCOUNT_WRITES

    code_by_write = await get_error_codes(client, other_writes)

    assert code_by_write == dict.fromkeys(other_writes, expected_code)
