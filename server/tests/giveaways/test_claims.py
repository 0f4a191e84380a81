import pytest
from sqlmodel import select

from fanchant.features.giveaways.tasks import appoint_giveaway_successors
from fanchant.models.giveaways import GiveawayAward
from fanchant.models.notifications import Notification
from tests.giveaways.requests import (
    DELIVERY_DETAILS,
    claim_prize,
    get_editor_giveaway,
    get_giveaway,
    get_outcomes,
)


async def mark_prize_sent(editor_client, giveaway_id):
    [award] = (await get_editor_giveaway(editor_client, giveaway_id))["awards"]
    return await editor_client.post(f"/editor/giveaway-awards/{award['id']}/sent")


async def test_editor_sees_the_delivery_details(editor_client, giveaway_id, winner):
    await claim_prize(winner.client, giveaway_id)

    [award] = (await get_editor_giveaway(editor_client, giveaway_id))["awards"]

    assert (award["status"], award["deliveryDetails"]) == ("claimed", DELIVERY_DETAILS)


async def test_public_giveaway_has_no_delivery_details(guest_client, giveaway_id, winner):
    await claim_prize(winner.client, giveaway_id)

    response = await guest_client.get(f"/giveaways/{giveaway_id}")

    assert DELIVERY_DETAILS["address"] not in response.text


async def test_winner_corrects_the_details(editor_client, giveaway_id, winner):
    await claim_prize(winner.client, giveaway_id)

    await claim_prize(winner.client, giveaway_id, country="Korea")

    [award] = (await get_editor_giveaway(editor_client, giveaway_id))["awards"]
    assert award["deliveryDetails"]["country"] == "Korea"


@pytest.mark.parametrize("phone_number", ["(503) 555-0142", "(+82) 10 1234 5678", "010.1234.5678"])
async def test_common_phone_number_formats_are_accepted(giveaway_id, winner, phone_number):
    response = await claim_prize(winner.client, giveaway_id, phoneNumber=phone_number)

    assert response.status_code == 200


@pytest.mark.usefixtures("winner")
async def test_other_entrant_cannot_claim(giveaway_id, entrants):
    response = await claim_prize(entrants[1].client, giveaway_id)

    assert response.json()["code"] == "giveaway_claim_closed"


async def test_claim_after_seven_days_is_refused(giveaway_id, winner, clock):
    clock.advance(days=7)

    assert (await claim_prize(winner.client, giveaway_id)).json()["code"] == "giveaway_claim_closed"


async def test_sending_erases_the_details(editor_client, giveaway_id, winner, session):
    await claim_prize(winner.client, giveaway_id)

    await mark_prize_sent(editor_client, giveaway_id)

    award = await session.scalar(select(GiveawayAward))
    assert (award.status, award.delivery_details) == ("sent", None)


@pytest.mark.usefixtures("winner")
async def test_unclaimed_prize_cannot_be_sent(editor_client, giveaway_id):
    assert (await mark_prize_sent(editor_client, giveaway_id)).status_code == 409


@pytest.mark.usefixtures("winner")
async def test_next_ticket_succeeds_after_seven_days(giveaway_id, entrants, runtime, clock):
    clock.advance(days=7)

    await appoint_giveaway_successors(runtime, clock.now)

    giveaway = await get_giveaway(entrants[1].client, giveaway_id)
    assert giveaway["winnerIds"] == [str(entrants[1].user.id)]


@pytest.mark.usefixtures("winner")
async def test_successor_gets_seven_days_to_claim(giveaway_id, entrants, runtime, clock):
    clock.advance(days=7)

    await appoint_giveaway_successors(runtime, clock.now)

    giveaway = await get_giveaway(entrants[1].client, giveaway_id)
    assert giveaway["ownAward"] == {"status": "pending", "claimDeadline": "2027-01-23T12:00:00Z"}


@pytest.mark.usefixtures("winner")
async def test_successor_is_notified(entrants, session, runtime, clock):
    clock.advance(days=7)

    await appoint_giveaway_successors(runtime, clock.now)

    assert entrants[1].user.id in (await session.exec(select(Notification.user_id))).all()


async def test_claimed_prize_has_no_successor(giveaway_id, winner, runtime, clock):
    await claim_prize(winner.client, giveaway_id)
    clock.advance(days=8)

    await appoint_giveaway_successors(runtime, clock.now)

    assert await get_outcomes(winner.client, giveaway_id) == ["won"]


async def test_succession_ends_with_the_last_ticket(giveaway_id, winner, runtime, clock):
    for _ in range(4):
        clock.advance(days=7)
        await appoint_giveaway_successors(runtime, clock.now)

    assert await get_outcomes(winner.client, giveaway_id) == ["expired"] * 3
