import pytest

from tests.factories import create_block, create_user
from tests.fixtures.application import NOW
from tests.search.requests import request_search


async def search_handles(client, query):
    return [fan["handle"] for fan in (await request_search(client, query))["fans"]]


@pytest.mark.parametrize("query", ["pu", "@Purple", "hour", "purple hour"])
async def test_part_of_a_handle_matches(session, fan_client, query):
    await create_user(session, handle="purple_hour")
    await create_user(session, handle="quiet_stan")

    assert await search_handles(fan_client, query) == ["purple_hour"]


async def test_exact_handle_comes_first(session, fan_client):
    for handle in ("a_nova", "nova_jay", "nova"):
        await create_user(session, handle=handle)

    assert await search_handles(fan_client, "nova") == ["nova", "nova_jay", "a_nova"]


@pytest.mark.parametrize("query", ["%", "_", "f_n", "fan.*"])
async def test_wildcard_matches_no_handle(fan_client, query):
    assert await search_handles(fan_client, query) == []


async def test_guest_finds_no_fans(fan, guest_client):
    assert await search_handles(guest_client, fan.handle) == []


async def test_blocked_fan_is_not_found(session, fan, other_fan, fan_client):
    await create_block(session, fan, other_fan)

    assert await search_handles(fan_client, other_fan.handle) == []


async def test_deleted_fan_is_not_found(session, fan_client):
    await create_user(session, handle="purple_hour", deleted_at=NOW)

    assert await search_handles(fan_client, "purple") == []
