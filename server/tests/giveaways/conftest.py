from dataclasses import dataclass

import httpx
import pytest

from fanchant.models.users import User
from tests.factories import create_user
from tests.giveaways.requests import (
    create_open_giveaway,
    draw_giveaway,
    enter_giveaway,
    predict_drawn_order,
)


@dataclass
class Entrant:
    user: User
    client: httpx.AsyncClient
    ticket: str


@pytest.fixture
async def giveaway_id(editor_client):
    """An open giveaway with one prize, which ends in a day."""
    return await create_open_giveaway(editor_client)


@pytest.fixture
async def entrants(giveaway_id, session, create_client, clock):
    """Enter three fans and pass the closing time. They are in the order that the draw will give."""
    entrant_by_ticket = {}
    for _ in range(3):
        user = await create_user(session)
        client = await create_client(user)
        ticket = (await enter_giveaway(client, giveaway_id)).json()["ownTicket"]
        entrant_by_ticket[ticket] = Entrant(user, client, ticket)
    clock.advance(days=1)
    drawn_order = await predict_drawn_order(session, giveaway_id, entrant_by_ticket)
    return [entrant_by_ticket[ticket] for ticket in drawn_order]


@pytest.fixture
async def winner(giveaway_id, entrants, editor_client):
    (await draw_giveaway(editor_client, giveaway_id)).raise_for_status()
    return entrants[0]
