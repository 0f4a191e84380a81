from datetime import date, datetime, time, timedelta

from sqlalchemy import ColumnElement, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.editor_overview.schemas import EditorOverview
from fanchant.features.events.service import KST
from fanchant.models.giveaways import AwardStatus, Giveaway, GiveawayAward, GiveawayStatus
from fanchant.models.reports import Report, ReportStatus
from fanchant.models.sources import Source

WEEK = timedelta(weeks=1)


async def count_rows(session: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    return (await session.exec(select(func.count()).where(*conditions))).one()


async def find_week_without_giveaway(session: AsyncSession, now: datetime) -> date | None:
    today = now.astimezone(KST).date()
    this_monday = datetime.combine(today - timedelta(days=today.weekday()), time(), KST)
    for monday in (this_monday, this_monday + WEEK):
        giveaway_count = await count_rows(
            session,
            col(Giveaway.status) != GiveawayStatus.DRAFT,
            col(Giveaway.ends_at) >= monday,
            col(Giveaway.ends_at) < monday + WEEK,
        )
        if giveaway_count == 0:
            return monday.date()
    return None


async def get_overview(session: AsyncSession, *, now: datetime) -> EditorOverview:
    reported_targets = await session.exec(
        select(func.count(col(Report.target_id).distinct())).where(
            Report.status == ReportStatus.OPEN
        )
    )
    return EditorOverview(
        reported_target_count=reported_targets.one(),
        failing_source_count=await count_rows(
            session, col(Source.failure_count) > 0, ~col(Source.is_paused)
        ),
        giveaways_to_draw_count=await count_rows(
            session,
            col(Giveaway.status).in_([GiveawayStatus.OPEN, GiveawayStatus.CLOSED]),
            col(Giveaway.ends_at) <= now,
        ),
        prizes_to_send_count=await count_rows(
            session, col(GiveawayAward.status) == AwardStatus.CLAIMED
        ),
        week_without_giveaway=await find_week_without_giveaway(session, now),
    )
