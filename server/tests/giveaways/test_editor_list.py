import pytest

from tests.giveaways.requests import claim_prize
from tests.requests import list_items


async def get_listed_giveaway(editor_client):
    [giveaway] = await list_items(editor_client, "/editor/giveaways")
    return giveaway


@pytest.mark.usefixtures("winner")
async def test_unclaimed_prize_is_not_ready_to_send(editor_client):
    assert not (await get_listed_giveaway(editor_client))["hasPrizeToSend"]


async def test_claimed_prize_is_ready_to_send(editor_client, giveaway_id, winner):
    await claim_prize(winner.client, giveaway_id)

    assert (await get_listed_giveaway(editor_client))["hasPrizeToSend"]
