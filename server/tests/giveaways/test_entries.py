import asyncio

from fanchant.models.giveaways import GiveawayEntry
from tests.factories import count_rows, create_user
from tests.giveaways.requests import (
    create_draft,
    create_open_giveaway,
    enter_giveaway,
    get_giveaway,
)
from tests.requests import list_items


async def test_entrant_sees_their_own_ticket(fan_client, giveaway_id):
    ticket = (await enter_giveaway(fan_client, giveaway_id)).json()["ownTicket"]

    [giveaway] = await list_items(fan_client, "/giveaways")

    assert ticket is not None
    assert giveaway["ownTicket"] == ticket


async def test_other_fan_does_not_see_the_ticket(fan_client, other_fan_client, giveaway_id):
    await enter_giveaway(fan_client, giveaway_id)

    assert (await get_giveaway(other_fan_client, giveaway_id))["ownTicket"] is None


async def test_second_entry_returns_409(fan_client, giveaway_id):
    await enter_giveaway(fan_client, giveaway_id)

    response = await enter_giveaway(fan_client, giveaway_id)

    assert (response.status_code, response.json()["code"]) == (409, "giveaway_already_entered")


async def test_concurrent_entries_of_one_fan_make_one_row(fan_client, giveaway_id, session):
    responses = await asyncio.gather(*(enter_giveaway(fan_client, giveaway_id) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9
    assert await count_rows(session, GiveawayEntry) == 1


async def test_concurrent_entries_of_many_fans_are_all_counted(create_client, giveaway_id, session):
    clients = [await create_client(await create_user(session)) for _ in range(10)]

    await asyncio.gather(*(enter_giveaway(client, giveaway_id) for client in clients))

    assert (await get_giveaway(clients[0], giveaway_id))["entryCount"] == 10


async def test_guest_cannot_enter(guest_client, giveaway_id):
    assert (await enter_giveaway(guest_client, giveaway_id)).status_code == 401


async def test_editor_cannot_enter(editor_client, giveaway_id):
    response = await enter_giveaway(editor_client, giveaway_id)

    assert response.json()["code"] == "giveaway_editor_entry"


async def test_entry_at_the_closing_time_is_refused(fan_client, giveaway_id, clock):
    clock.advance(days=1)

    assert (await enter_giveaway(fan_client, giveaway_id)).json()["code"] == "giveaway_closed"


async def test_draft_cannot_be_entered(fan_client, editor_client):
    draft_id = await create_draft(editor_client)

    assert (await enter_giveaway(fan_client, draft_id)).json()["code"] == "giveaway_closed"


async def test_status_is_closed_before_the_job_runs(guest_client, giveaway_id, clock):
    clock.advance(days=1)

    assert (await get_giveaway(guest_client, giveaway_id))["status"] == "closed"


async def test_query_count_is_independent_of_the_row_count(
    fan_client, editor_client, count_queries
):
    await create_open_giveaway(editor_client)
    expected_count = await count_queries(fan_client.get("/giveaways"))
    for _ in range(19):
        await create_open_giveaway(editor_client)

    assert await count_queries(fan_client.get("/giveaways")) == expected_count
