from sqlmodel import select

from fanchant.features.giveaways.purge import purge_user_rows
from fanchant.features.giveaways.tasks import appoint_giveaway_successors
from fanchant.models.giveaways import GiveawayAward, GiveawayEntry
from tests.factories import count_rows
from tests.giveaways.requests import claim_prize, enter_giveaway, get_giveaway, get_outcomes


async def test_repeated_purge_removes_an_open_entry_once(fan, fan_client, giveaway_id, session):
    await enter_giveaway(fan_client, giveaway_id)

    await purge_user_rows(session, fan.id)
    await purge_user_rows(session, fan.id)

    assert await count_rows(session, GiveawayEntry) == 0
    assert (await get_giveaway(fan_client, giveaway_id))["entryCount"] == 0


async def test_published_ticket_outlives_its_account(guest_client, giveaway_id, winner, session):
    await purge_user_rows(session, winner.user.id)

    response = await guest_client.get(f"/giveaways/{giveaway_id}/tickets")
    assert winner.ticket in response.json()["tickets"]


async def test_purged_winner_is_anonymous(guest_client, giveaway_id, winner, session):
    await purge_user_rows(session, winner.user.id)

    giveaway = await get_giveaway(guest_client, giveaway_id)
    assert giveaway["drawnTickets"] == [{"ticket": winner.ticket, "outcome": "won", "user": None}]


async def test_guest_does_not_own_an_anonymous_ticket(guest_client, giveaway_id, winner, session):
    await purge_user_rows(session, winner.user.id)

    assert (await get_giveaway(guest_client, giveaway_id))["ownTicket"] is None


async def test_purge_erases_delivery_details(giveaway_id, winner, session):
    await claim_prize(winner.client, giveaway_id)

    await purge_user_rows(session, winner.user.id)

    assert (await session.exec(select(GiveawayAward.delivery_details))).all() == [None]


async def test_unsent_prize_of_a_purged_winner_gets_a_successor(
    giveaway_id, winner, session, runtime, clock
):
    await claim_prize(winner.client, giveaway_id)
    await purge_user_rows(session, winner.user.id)

    await appoint_giveaway_successors(runtime, clock.now)

    assert await get_outcomes(winner.client, giveaway_id) == ["excluded", "won"]
