"""The transitions draft → open → closed → drawn.

Every change to a giveaway, its entries or its awards holds the lock of the giveaway's row.
"""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.errors import NotFoundError
from fanchant.features.giveaways import draw_format
from fanchant.features.giveaways.awards import award_remaining_prizes, get_tickets
from fanchant.features.giveaways.errors import GiveawayEndPassedError, GiveawayStatusError
from fanchant.models.giveaways import Giveaway, GiveawayStatus


async def lock_giveaway(session: AsyncSession, giveaway_id: UUID) -> Giveaway:
    giveaway = await session.get(Giveaway, giveaway_id, with_for_update=True)
    if giveaway is None:
        raise NotFoundError(f"giveaway_id={giveaway_id} does not exist")
    return giveaway


def require_status(giveaway: Giveaway, expected_status: GiveawayStatus) -> None:
    if giveaway.status is not expected_status:
        raise GiveawayStatusError(
            f"giveaway_id={giveaway.id} has status={giveaway.status}, not {expected_status}"
        )


def open_giveaway(giveaway: Giveaway, now: datetime) -> None:
    require_status(giveaway, GiveawayStatus.DRAFT)
    if giveaway.ends_at <= now:
        raise GiveawayEndPassedError(f"ends_at={giveaway.ends_at} is not after now={now}")
    giveaway.status = GiveawayStatus.OPEN
    giveaway.seed = draw_format.create_seed()
    giveaway.seed_hash = draw_format.hash_seed(giveaway.seed)


async def close_giveaway_if_ended(session: AsyncSession, giveaway: Giveaway, now: datetime) -> None:
    if giveaway.status is GiveawayStatus.OPEN and giveaway.ends_at <= now:
        tickets = await get_tickets(session, giveaway.id)
        giveaway.status = GiveawayStatus.CLOSED
        giveaway.ticket_list_hash = draw_format.hash_ticket_list(tickets)


async def draw_giveaway(session: AsyncSession, giveaway: Giveaway, now: datetime) -> None:
    await close_giveaway_if_ended(session, giveaway, now)
    require_status(giveaway, GiveawayStatus.CLOSED)
    giveaway.status = GiveawayStatus.DRAWN
    giveaway.drawn_at = now
    await award_remaining_prizes(session, giveaway, now)
