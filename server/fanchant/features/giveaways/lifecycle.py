"""The transitions draft → open → closed → drawn, and the succession of winners.

Every change to a giveaway, its entries or its awards holds the lock of the giveaway's row.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.users import IS_USER_VISIBLE
from fanchant.errors import NotFoundError
from fanchant.features.giveaways import draw_format
from fanchant.features.giveaways.errors import GiveawayEndPassedError, GiveawayStatusError
from fanchant.features.notifications.service import notify_giveaway_winners
from fanchant.models.giveaways import (
    AwardStatus,
    Giveaway,
    GiveawayAward,
    GiveawayEntry,
    GiveawayStatus,
)
from fanchant.models.users import User, UserRole

CLAIM_PERIOD = timedelta(days=7)

WINNING_STATUSES = (AwardStatus.PENDING, AwardStatus.CLAIMED, AwardStatus.SENT)

IS_USER_ELIGIBLE = and_(
    IS_USER_VISIBLE, col(User.suspension_reason).is_(None), col(User.role) == UserRole.FAN
)
IS_ENTRY_OF_AWARD = and_(
    col(GiveawayEntry.giveaway_id) == GiveawayAward.giveaway_id,
    col(GiveawayEntry.ticket) == GiveawayAward.ticket,
)
IS_UNSENT_AWARD_OF_DELETED_USER = and_(
    col(GiveawayAward.status).in_([AwardStatus.PENDING, AwardStatus.CLAIMED]),
    ~exists().where(IS_ENTRY_OF_AWARD, col(User.id) == GiveawayEntry.user_id, IS_USER_VISIBLE),
)


def is_claim_overdue(now: datetime) -> ColumnElement[bool]:
    return and_(
        col(GiveawayAward.status) == AwardStatus.PENDING, col(GiveawayAward.claim_deadline) <= now
    )


def needs_successor(now: datetime) -> ColumnElement[bool]:
    return or_(is_claim_overdue(now), IS_UNSENT_AWARD_OF_DELETED_USER)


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


async def get_tickets(session: AsyncSession, giveaway_id: UUID) -> list[str]:
    tickets = await session.exec(
        select(GiveawayEntry.ticket).where(GiveawayEntry.giveaway_id == giveaway_id)
    )
    return sorted(tickets)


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


async def appoint_successors(session: AsyncSession, giveaway: Giveaway, now: datetime) -> None:
    """Pass the prizes of overdue and deleted winners to the next tickets."""
    awards = update(GiveawayAward).where(col(GiveawayAward.giveaway_id) == giveaway.id)
    await session.exec(awards.where(is_claim_overdue(now)).values(status=AwardStatus.EXPIRED))
    await session.exec(
        awards.where(IS_UNSENT_AWARD_OF_DELETED_USER).values(
            status=AwardStatus.EXCLUDED, delivery_details=None
        )
    )
    await award_remaining_prizes(session, giveaway, now)


async def get_eligible_user_ids(session: AsyncSession, giveaway_id: UUID) -> dict[str, UUID]:
    """Map each ticket that may win to its account."""
    result = await session.exec(
        select(GiveawayEntry.ticket, User.id)
        .join(User)
        .where(GiveawayEntry.giveaway_id == giveaway_id, IS_USER_ELIGIBLE)
    )
    return dict(result.all())


async def award_remaining_prizes(session: AsyncSession, giveaway: Giveaway, now: datetime) -> None:
    """Continue down the drawn order until each prize has a winner or no ticket is left."""
    assert giveaway.seed is not None
    tickets = draw_format.rank_tickets(await get_tickets(session, giveaway.id), giveaway.seed)
    eligible_user_ids = await get_eligible_user_ids(session, giveaway.id)
    result = await session.exec(
        select(GiveawayAward.status).where(GiveawayAward.giveaway_id == giveaway.id)
    )
    statuses = result.all()
    prize_count = giveaway.winner_count - sum(status in WINNING_STATUSES for status in statuses)

    winner_ids: list[UUID] = []
    for rank, ticket in enumerate(tickets[len(statuses) :], start=len(statuses) + 1):
        if len(winner_ids) == prize_count:
            break
        is_eligible = ticket in eligible_user_ids
        session.add(
            GiveawayAward(
                giveaway_id=giveaway.id,
                ticket=ticket,
                rank=rank,
                status=AwardStatus.PENDING if is_eligible else AwardStatus.EXCLUDED,
                claim_deadline=now + CLAIM_PERIOD if is_eligible else None,
            )
        )
        if is_eligible:
            winner_ids.append(eligible_user_ids[ticket])
    await notify_giveaway_winners(session, giveaway_id=giveaway.id, user_ids=winner_ids, now=now)
