from datetime import timedelta

from fanchant.features.giveaways.draw_format import rank_tickets
from fanchant.models.giveaways import Giveaway
from tests.fixtures.application import NOW

GIVEAWAY_BODY = {
    "title": "Signed album",
    "prize": "One signed album",
    "endsAt": (NOW + timedelta(days=1)).isoformat(),
    "winnerCount": 1,
}
DELIVERY_DETAILS = {
    "recipientName": "Alex Sample",
    "address": "12 Example Street",
    "country": "Canada",
    "phoneNumber": "+1 555 0142",
}


async def create_draft(editor_client, **fields):
    response = await editor_client.post("/editor/giveaways", json=GIVEAWAY_BODY | fields)
    return response.raise_for_status().json()["id"]


async def create_open_giveaway(editor_client, **fields):
    giveaway_id = await create_draft(editor_client, **fields)
    (await editor_client.post(f"/editor/giveaways/{giveaway_id}/open")).raise_for_status()
    return giveaway_id


async def update_giveaway(editor_client, giveaway_id, **fields):
    return await editor_client.put(f"/editor/giveaways/{giveaway_id}", json=GIVEAWAY_BODY | fields)


async def get_giveaway(client, giveaway_id):
    return (await client.get(f"/giveaways/{giveaway_id}")).raise_for_status().json()


async def get_editor_giveaway(editor_client, giveaway_id):
    return (await editor_client.get(f"/editor/giveaways/{giveaway_id}")).raise_for_status().json()


async def enter_giveaway(client, giveaway_id):
    return await client.post(f"/giveaways/{giveaway_id}/entries")


async def draw_giveaway(editor_client, giveaway_id):
    return await editor_client.post(f"/editor/giveaways/{giveaway_id}/draw")


async def claim_prize(client, giveaway_id, **fields):
    return await client.put(f"/giveaways/{giveaway_id}/claim", json=DELIVERY_DETAILS | fields)


async def get_outcomes(client, giveaway_id):
    giveaway = await get_giveaway(client, giveaway_id)
    return [drawn["outcome"] for drawn in giveaway["drawnTickets"]]


async def predict_drawn_order(session, giveaway_id, tickets):
    return rank_tickets(tickets, (await session.get(Giveaway, giveaway_id)).seed)
