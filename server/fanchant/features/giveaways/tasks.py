from datetime import datetime, timedelta

from sqlmodel import select

from fanchant.features.giveaways import awards, lifecycle
from fanchant.jobs import PeriodicJob
from fanchant.models.giveaways import Giveaway, GiveawayAward, GiveawayStatus
from fanchant.runtime import Runtime


async def close_ended_giveaways(runtime: Runtime, now: datetime) -> None:
    async with runtime.open_read_session() as session:
        giveaway_ids = await session.exec(
            select(Giveaway.id).where(
                Giveaway.status == GiveawayStatus.OPEN, Giveaway.ends_at <= now
            )
        )
    for giveaway_id in giveaway_ids:
        async with runtime.begin_transaction() as session:
            giveaway = await lifecycle.lock_giveaway(session, giveaway_id)
            await lifecycle.close_giveaway_if_ended(session, giveaway, now)


async def appoint_giveaway_successors(runtime: Runtime, now: datetime) -> None:
    async with runtime.open_read_session() as session:
        giveaway_ids = await session.exec(
            select(GiveawayAward.giveaway_id).where(awards.needs_successor(now)).distinct()
        )
    for giveaway_id in giveaway_ids:
        async with runtime.begin_transaction() as session:
            giveaway = await lifecycle.lock_giveaway(session, giveaway_id)
            await awards.appoint_successors(session, giveaway, now)


PERIODIC_JOBS = [
    PeriodicJob(close_ended_giveaways, timedelta(seconds=30)),
    PeriodicJob(appoint_giveaway_successors, timedelta(minutes=1)),
]
