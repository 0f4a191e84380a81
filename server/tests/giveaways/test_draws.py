import asyncio

import pytest
from sqlmodel import select, update

from fanchant.features.giveaways import draw_format
from fanchant.features.giveaways.tasks import close_ended_giveaways
from fanchant.models.giveaways import Giveaway, GiveawayAward
from fanchant.models.notifications import Notification
from fanchant.models.users import UserRole
from tests.factories import count_rows, update_row
from tests.fixtures.application import NOW
from tests.giveaways.requests import (
    create_open_giveaway,
    draw_giveaway,
    enter_giveaway,
    get_editor_giveaway,
    get_giveaway,
    get_outcomes,
)
from tests.requests import list_items


async def test_ticket_list_is_secret_while_open(guest_client, giveaway_id, runtime, clock):
    await close_ended_giveaways(runtime, clock.now)

    assert (await guest_client.get(f"/giveaways/{giveaway_id}/tickets")).status_code == 404


async def test_closing_publishes_the_tickets_and_their_hash(
    guest_client, giveaway_id, entrants, runtime, clock
):
    tickets = sorted(entrant.ticket for entrant in entrants)

    await close_ended_giveaways(runtime, clock.now)

    response = await guest_client.get(f"/giveaways/{giveaway_id}/tickets")
    giveaway = await get_giveaway(guest_client, giveaway_id)
    assert response.json() == {"tickets": tickets}
    assert giveaway["ticketListHash"] == draw_format.hash_ticket_list(tickets)


@pytest.mark.usefixtures("entrants")
@pytest.mark.parametrize("read_giveaway", [get_giveaway, get_editor_giveaway])
async def test_seed_is_secret_before_the_draw(editor_client, giveaway_id, read_giveaway):
    assert (await read_giveaway(editor_client, giveaway_id))["seed"] is None


async def test_revealed_seed_matches_the_hash_from_opening(editor_client, giveaway_id, clock):
    seed_hash = (await get_giveaway(editor_client, giveaway_id))["seedHash"]
    clock.advance(days=1)

    await draw_giveaway(editor_client, giveaway_id)

    seed = (await get_giveaway(editor_client, giveaway_id))["seed"]
    assert draw_format.hash_seed(seed) == seed_hash


async def test_first_ticket_of_the_drawn_order_wins(guest_client, giveaway_id, winner):
    giveaway = await get_giveaway(guest_client, giveaway_id)

    assert (giveaway["status"], giveaway["winnerIds"]) == ("drawn", [str(winner.user.id)])


async def test_only_the_winner_is_notified(session, winner):
    assert (await session.exec(select(Notification.user_id))).all() == [winner.user.id]


async def test_notification_targets_the_giveaway(giveaway_id, winner):
    [notification] = await list_items(winner.client, "/notifications")

    assert (notification["targetType"], notification["targetId"]) == ("giveaway", giveaway_id)


async def test_open_giveaway_cannot_be_drawn(editor_client, giveaway_id):
    response = await draw_giveaway(editor_client, giveaway_id)

    assert response.json()["code"] == "giveaway_wrong_status"


@pytest.mark.usefixtures("entrants")
async def test_concurrent_draws_give_one_result(editor_client, giveaway_id, session):
    responses = await asyncio.gather(*(draw_giveaway(editor_client, giveaway_id) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [204] + [409] * 4
    assert await count_rows(session, GiveawayAward) == 1


async def test_all_win_when_there_are_too_few_entrants(editor_client, fan_client, fan, clock):
    giveaway_id = await create_open_giveaway(editor_client, winnerCount=3)
    await enter_giveaway(fan_client, giveaway_id)
    clock.advance(days=1)

    await draw_giveaway(editor_client, giveaway_id)

    assert (await get_giveaway(fan_client, giveaway_id))["winnerIds"] == [str(fan.id)]


@pytest.mark.parametrize(
    "fields", [{"deleted_at": NOW}, {"suspension_reason": "Spam"}, {"role": UserRole.EDITOR}]
)
async def test_ineligible_account_is_listed_as_excluded(
    editor_client, giveaway_id, entrants, session, fields
):
    await update_row(session, entrants[0].user, **fields)

    await draw_giveaway(editor_client, giveaway_id)

    assert await get_outcomes(editor_client, giveaway_id) == ["excluded", "won"]


async def test_exclusion_leaves_no_prize_without_a_winner(
    editor_client, giveaway_id, entrants, session
):
    await session.exec(update(Giveaway).values(winner_count=2))
    await update_row(session, entrants[1].user, suspension_reason="Spam")

    await draw_giveaway(editor_client, giveaway_id)

    assert await get_outcomes(editor_client, giveaway_id) == ["won", "excluded", "won"]


async def test_excluded_ticket_names_no_account(editor_client, giveaway_id, entrants, session):
    await update_row(session, entrants[0].user, suspension_reason="Spam")

    await draw_giveaway(editor_client, giveaway_id)

    assert (await get_giveaway(editor_client, giveaway_id))["drawnTickets"][0]["user"] is None


@pytest.mark.usefixtures("winner")
async def test_drawn_filter_omits_open_giveaways(guest_client, editor_client, giveaway_id):
    await create_open_giveaway(editor_client, endsAt="2027-02-01T00:00:00Z")

    response = await guest_client.get("/giveaways", params={"status": "drawn"})

    assert [item["id"] for item in response.json()["items"]] == [giveaway_id]
