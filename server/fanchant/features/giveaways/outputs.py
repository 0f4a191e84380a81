"""Reads giveaways as a viewer sees them."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import ColumnSelect, select_columns
from fanchant.errors import NotFoundError
from fanchant.features.giveaways.schemas import (
    DrawnTicketOutput,
    DrawOutcome,
    GiveawayAwardOutput,
    GiveawayOutput,
    OwnAwardOutput,
)
from fanchant.features.user_summaries.queries import bundle_user_summary
from fanchant.models.giveaways import (
    AwardStatus,
    Giveaway,
    GiveawayAward,
    GiveawayEntry,
    GiveawayStatus,
)
from fanchant.models.users import User
from fanchant.statements import VIEWER_ID, is_in_parameter

LATEST_END_FIRST = SortOrder([col(Giveaway.ends_at), col(Giveaway.id)], tuple[AwareDatetime, UUID])

OWN_TICKET = select(GiveawayEntry.ticket).where(
    GiveawayEntry.giveaway_id == Giveaway.id,
    col(GiveawayEntry.user_id) == VIEWER_ID,
)
ALL_GIVEAWAYS = select_columns(Giveaway, OWN_TICKET.label("own_ticket"))
HAS_GIVEAWAY_ID = col(Giveaway.id) == bindparam("giveaway_id")

AWARD_STATEMENT = (
    select_columns(GiveawayAward, bundle_user_summary("user"))
    .join_from(GiveawayAward, GiveawayEntry)
    .outerjoin(User)
    .where(is_in_parameter(GiveawayAward.giveaway_id, "giveaway_ids"))
    .order_by(col(GiveawayAward.rank))
)

OUTCOME_BY_STATUS = {
    AwardStatus.PENDING: DrawOutcome.WON,
    AwardStatus.CLAIMED: DrawOutcome.WON,
    AwardStatus.SENT: DrawOutcome.WON,
    AwardStatus.EXPIRED: DrawOutcome.EXPIRED,
    AwardStatus.EXCLUDED: DrawOutcome.EXCLUDED,
}


def get_current_status(giveaway: Giveaway, now: datetime) -> GiveawayStatus:
    """Return the status at now. The stored one lags ends_at until close_ended_giveaways runs."""
    if giveaway.status is GiveawayStatus.OPEN and giveaway.ends_at <= now:
        return GiveawayStatus.CLOSED
    return giveaway.status


async def get_awards(
    session: AsyncSession, giveaways: Sequence[Giveaway | GiveawayOutput]
) -> dict[UUID, list[GiveawayAwardOutput]]:
    """Map the id of each giveaway to its awards by rank, including their delivery details."""
    giveaway_ids = [
        giveaway.id for giveaway in giveaways if giveaway.status is GiveawayStatus.DRAWN
    ]
    if not giveaway_ids:
        return defaultdict(list)
    result = await session.exec(AWARD_STATEMENT, params={"giveaway_ids": giveaway_ids})
    rows: Sequence[Any] = result.all()
    awards = defaultdict(list)
    for award, user in rows:
        output = GiveawayAwardOutput(**award.model_dump(), user=user if user.id else None)
        awards[award.giveaway_id].append(output)
    return awards


def build_drawn_ticket(award: GiveawayAwardOutput) -> DrawnTicketOutput:
    outcome = OUTCOME_BY_STATUS[award.status]
    user = award.user if outcome is DrawOutcome.WON else None
    return DrawnTicketOutput(ticket=award.ticket, outcome=outcome, user=user)


def build_giveaway_output(
    giveaway: Giveaway, awards: list[GiveawayAwardOutput], *, own_ticket: str | None, now: datetime
) -> GiveawayOutput:
    drawn_tickets = [build_drawn_ticket(award) for award in awards]
    own_award = next((award for award in awards if award.ticket == own_ticket), None)
    return GiveawayOutput(
        **giveaway.model_dump(exclude={"status", "seed"}),
        status=get_current_status(giveaway, now),
        seed=giveaway.seed if giveaway.status is GiveawayStatus.DRAWN else None,
        drawn_tickets=drawn_tickets,
        winner_ids=[drawn.user.id for drawn in drawn_tickets if drawn.user],
        own_ticket=own_ticket,
        own_award=OwnAwardOutput.model_validate(own_award) if own_award else None,
    )


async def get_giveaway_page(
    session: AsyncSession,
    statement: ColumnSelect,
    *,
    viewer_id: UUID | None,
    cursor: str | None,
    now: datetime,
) -> Page[GiveawayOutput]:
    page = await fetch_page(
        session,
        statement,
        order=LATEST_END_FIRST,
        cursor=cursor,
        build_item=lambda row: (row.Giveaway, row.own_ticket),
        params={"viewer_id": viewer_id},
    )
    awards = await get_awards(session, [giveaway for giveaway, _ in page.items])
    items = [
        build_giveaway_output(giveaway, awards[giveaway.id], own_ticket=own_ticket, now=now)
        for giveaway, own_ticket in page.items
    ]
    return Page(items=items, next_cursor=page.next_cursor)


async def get_giveaway_output(
    session: AsyncSession,
    statement: ColumnSelect,
    giveaway_id: UUID,
    *,
    viewer_id: UUID | None,
    now: datetime,
) -> GiveawayOutput:
    params = {"giveaway_id": giveaway_id, "viewer_id": viewer_id}
    row: Any = (await session.exec(statement, params=params)).first()
    if row is None:
        raise NotFoundError(f"giveaway_id={giveaway_id} does not exist")
    giveaway, own_ticket = row
    awards = await get_awards(session, [giveaway])
    return build_giveaway_output(giveaway, awards[giveaway_id], own_ticket=own_ticket, now=now)
