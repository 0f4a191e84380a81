from datetime import date, datetime, time, timedelta

from sqlalchemy import ColumnElement, ScalarSelect, bindparam, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.database import select_columns
from fanchant.features.editor_overview.schemas import EditorOverview
from fanchant.features.events.service import KST
from fanchant.models.giveaways import AwardStatus, Giveaway, GiveawayAward, GiveawayStatus
from fanchant.models.reports import Report, ReportStatus
from fanchant.models.sources import Source
from fanchant.statements import NOW, run_statement

WEEK = timedelta(weeks=1)


def select_row_count(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(*conditions).scalar_subquery()


REPORTED_TARGET_COUNT = select(func.count(col(Report.target_id).distinct())).where(
    Report.status == ReportStatus.OPEN
)
FAILING_SOURCE_COUNT = select_row_count(col(Source.failure_count) > 0, ~col(Source.is_paused))
GIVEAWAYS_TO_DRAW_COUNT = select_row_count(
    col(Giveaway.status).in_([GiveawayStatus.OPEN, GiveawayStatus.CLOSED]),
    col(Giveaway.ends_at) <= NOW,
)
PRIZES_TO_SEND_COUNT = select_row_count(col(GiveawayAward.status) == AwardStatus.CLAIMED)
COUNTS_STATEMENT = select_columns(
    REPORTED_TARGET_COUNT.label("reported_target_count"),
    FAILING_SOURCE_COUNT.label("failing_source_count"),
    GIVEAWAYS_TO_DRAW_COUNT.label("giveaways_to_draw_count"),
    PRIZES_TO_SEND_COUNT.label("prizes_to_send_count"),
)
GIVEAWAY_ENDS_STATEMENT = select(Giveaway.ends_at).where(
    col(Giveaway.status) != GiveawayStatus.DRAFT, col(Giveaway.ends_at) >= bindparam("start_time")
)


async def find_week_without_giveaway(session: AsyncSession, now: datetime) -> date | None:
    today = now.astimezone(KST).date()
    this_monday = datetime.combine(today - timedelta(days=today.weekday()), time(), KST)
    result = await run_statement(session, GIVEAWAY_ENDS_STATEMENT, start_time=this_monday)
    end_times = result.scalars().all()
    for monday in (this_monday, this_monday + WEEK):
        if not any(monday <= end_time < monday + WEEK for end_time in end_times):
            return monday.date()
    return None


async def get_overview(session: AsyncSession, *, now: datetime) -> EditorOverview:
    counts = (await run_statement(session, COUNTS_STATEMENT, now=now)).mappings().one()
    return EditorOverview(
        **counts, week_without_giveaway=await find_week_without_giveaway(session, now)
    )
