import asyncio

import pytest

from tests.accounts.requests import sign_in
from tests.requests import get_error, get_json


async def get_handle_status(client, handle):
    return (await get_json(client, "/handle-availability", handle=handle))["status"]


async def test_new_account_chooses_a_handle(app):
    client = await sign_in(app)

    response = await client.patch("/me", json={"handle": "once_2015"})

    assert response.json()["handle"] == "once_2015"


@pytest.mark.parametrize(
    "handle", ["", "ab", "a" * 21, "Once", "on ce", "on\nce", "원스원스", "a-b"]
)
async def test_malformed_handle_returns_422(fan_client, handle):
    response = await fan_client.patch("/me", json={"handle": handle})

    assert get_error(response) == (422, "invalid_input")


async def test_taken_handle_returns_409(fan_client, other_fan):
    response = await fan_client.patch("/me", json={"handle": other_fan.handle})

    assert get_error(response) == (409, "handle_taken")


async def test_one_of_two_concurrent_claims_succeeds(fan_client, other_fan_client):
    responses = await asyncio.gather(
        fan_client.patch("/me", json={"handle": "once"}),
        other_fan_client.patch("/me", json={"handle": "once"}),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("handle", ["admin", "_support_1", "fan_chant_team", "deleted_user"])
async def test_staff_like_handle_is_reserved(fan_client, handle):
    response = await fan_client.patch("/me", json={"handle": handle})

    assert get_error(response) == (409, "handle_reserved")


async def test_editor_may_take_a_reserved_handle(editor_client):
    response = await editor_client.patch("/me", json={"handle": "fanchant_news"})

    assert response.status_code == 200


async def test_handle_with_a_blocked_term_returns_422(fan_client, editor_client):
    await editor_client.post("/editor/blocked-terms", json={"term": "scalper"})

    response = await fan_client.patch("/me", json={"handle": "top_scalper"})

    assert get_error(response) == (422, "blocked_term")


@pytest.mark.usefixtures("other_fan")
@pytest.mark.parametrize(
    ("handle", "expected_status"),
    [
        ("badminton", "available"),
        ("fan", "available"),
        ("other_fan", "taken"),
        ("moderator", "reserved"),
    ],
)
async def test_availability_reports_the_status(fan_client, handle, expected_status):
    assert await get_handle_status(fan_client, handle) == expected_status


async def test_availability_reports_a_blocked_term(fan_client, editor_client):
    await editor_client.post("/editor/blocked-terms", json={"term": "scalper"})

    assert await get_handle_status(fan_client, "top_scalper") == "blocked_term"
