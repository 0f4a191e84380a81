from typing import Literal
from uuid import UUID

from fastapi import APIRouter

from fanchant.api.dependencies import ActiveViewer, DatabaseSession, Now, OptionalViewerId
from fanchant.api.pagination import Cursor, Page
from fanchant.features.giveaways import service
from fanchant.features.giveaways.schemas import (
    DeliveryDetailsInput,
    GiveawayOutput,
    TicketListOutput,
)

router = APIRouter(tags=["giveaways"])


@router.get("/giveaways")
async def list_giveaways(
    session: DatabaseSession,
    viewer_id: OptionalViewerId,
    now: Now,
    status: Literal["drawn"] | None = None,
    cursor: Cursor | None = None,
) -> Page[GiveawayOutput]:
    return await service.list_giveaways(
        session, is_drawn_only=status == "drawn", viewer_id=viewer_id, cursor=cursor, now=now
    )


@router.get("/giveaways/{id}")
async def get_giveaway(
    id: UUID, session: DatabaseSession, viewer_id: OptionalViewerId, now: Now
) -> GiveawayOutput:
    return await service.get_giveaway(session, id, viewer_id=viewer_id, now=now)


@router.get("/giveaways/{id}/tickets")
async def get_giveaway_tickets(id: UUID, session: DatabaseSession) -> TicketListOutput:
    """The whole anonymous ticket list, whose hash is ticketListHash. Published at closing."""
    return TicketListOutput(tickets=await service.get_published_tickets(session, id))


@router.post("/giveaways/{id}/entries", status_code=201)
async def enter_giveaway(
    id: UUID, session: DatabaseSession, viewer: ActiveViewer, now: Now
) -> GiveawayOutput:
    await service.create_entry(session, id, viewer=viewer, now=now)
    return await service.get_giveaway(session, id, viewer_id=viewer.user_id, now=now)


@router.put("/giveaways/{id}/claim")
async def claim_giveaway_prize(
    id: UUID, body: DeliveryDetailsInput, session: DatabaseSession, viewer: ActiveViewer, now: Now
) -> GiveawayOutput:
    await service.claim_prize(session, id, body, user_id=viewer.user_id, now=now)
    return await service.get_giveaway(session, id, viewer_id=viewer.user_id, now=now)
