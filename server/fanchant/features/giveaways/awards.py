"""Gives prizes to tickets in the drawn order. The caller holds the lock of the giveaway's row."""

from datetime import datetime, timedelta
from itertools import islice
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, bindparam, exists, func, or_
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.users import IS_USER_VISIBLE
from fanchant.features.giveaways.draw_format import rank_tickets
from fanchant.features.notifications.service import notify_giveaway_winners
from fanchant.models.giveaways import AwardStatus, Giveaway, GiveawayAward, GiveawayEntry
from fanchant.models.users import User, UserRole
from fanchant.statements import is_in_parameter, run_statement

CLAIM_PERIOD = timedelta(days=7)
WINNING_STATUSES = (AwardStatus.PENDING, AwardStatus.CLAIMED, AwardStatus.SENT)

IS_USER_ELIGIBLE = and_(
    IS_USER_VISIBLE, col(User.suspension_reason).is_(None), col(User.role) == UserRole.FAN
)
IS_ENTRY_OF_AWARD = and_(
    col(GiveawayEntry.giveaway_id) == GiveawayAward.giveaway_id,
    col(GiveawayEntry.ticket) == GiveawayAward.ticket,
)
IS_AWARD_UNSENT = col(GiveawayAward.status).in_([AwardStatus.PENDING, AwardStatus.CLAIMED])
IS_UNSENT_AWARD_OF_DELETED_USER = and_(
    IS_AWARD_UNSENT,
    ~exists().where(IS_ENTRY_OF_AWARD, col(User.id) == GiveawayEntry.user_id, IS_USER_VISIBLE),
)

IS_ENTRY_OF_GIVEAWAY = col(GiveawayEntry.giveaway_id) == bindparam("giveaway_id")
# One string is several times faster to fetch than thousands of rows.
TICKETS_STATEMENT = select(func.string_agg(GiveawayEntry.ticket, " ")).where(IS_ENTRY_OF_GIVEAWAY)
ELIGIBLE_ENTRIES_STATEMENT = (
    select(GiveawayEntry.ticket, User.id)
    .join(User)
    .where(
        IS_ENTRY_OF_GIVEAWAY,
        is_in_parameter(GiveawayEntry.ticket, "tickets"),
        IS_USER_ELIGIBLE,
    )
)
AWARD_COUNTS_STATEMENT = select(
    func.count(), func.count().filter(col(GiveawayAward.status).in_(WINNING_STATUSES))
).where(col(GiveawayAward.giveaway_id) == bindparam("giveaway_id"))


def is_claim_overdue(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    return and_(
        col(GiveawayAward.status) == AwardStatus.PENDING, col(GiveawayAward.claim_deadline) <= now
    )


def needs_successor(now: datetime) -> ColumnElement[bool]:
    return or_(is_claim_overdue(now), IS_UNSENT_AWARD_OF_DELETED_USER)


async def get_tickets(session: AsyncSession, giveaway_id: UUID) -> list[str]:
    result = await run_statement(session, TICKETS_STATEMENT, giveaway_id=giveaway_id)
    return sorted((result.scalar() or "").split())


async def award_tickets(
    session: AsyncSession, giveaway_id: UUID, ticket_by_rank: dict[int, str], now: datetime
) -> list[UUID]:
    """Store an award for each ticket, and return the ids of the accounts that won."""
    entries = await run_statement(
        session,
        ELIGIBLE_ENTRIES_STATEMENT,
        giveaway_id=giveaway_id,
        tickets=list(ticket_by_rank.values()),
    )
    winner_id_by_ticket = {entry.ticket: entry.id for entry in entries}
    for rank, ticket in ticket_by_rank.items():
        is_eligible = ticket in winner_id_by_ticket
        session.add(
            GiveawayAward(
                giveaway_id=giveaway_id,
                ticket=ticket,
                rank=rank,
                status=AwardStatus.PENDING if is_eligible else AwardStatus.EXCLUDED,
                claim_deadline=now + CLAIM_PERIOD if is_eligible else None,
            )
        )
    return list(winner_id_by_ticket.values())


async def award_remaining_prizes(session: AsyncSession, giveaway: Giveaway, now: datetime) -> None:
    """Continue down the drawn order until each prize has a winner or no ticket is left."""
    assert giveaway.seed is not None
    tickets = rank_tickets(await get_tickets(session, giveaway.id), giveaway.seed)
    counts = await run_statement(session, AWARD_COUNTS_STATEMENT, giveaway_id=giveaway.id)
    award_count, winner_count = counts.one()

    ranked_tickets = enumerate(tickets[award_count:], start=award_count + 1)
    while ticket_by_rank := dict(islice(ranked_tickets, giveaway.winner_count - winner_count)):
        user_ids = await award_tickets(session, giveaway.id, ticket_by_rank, now)
        await notify_giveaway_winners(session, giveaway_id=giveaway.id, user_ids=user_ids, now=now)
        winner_count += len(user_ids)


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
