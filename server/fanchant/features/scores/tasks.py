from datetime import datetime, timedelta

from fanchant.features.scores.service import create_score_snapshot
from fanchant.jobs import PeriodicJob
from fanchant.runtime import Runtime


async def snapshot_trend_scores(runtime: Runtime, now: datetime) -> None:
    async with runtime.begin_transaction() as session:
        await create_score_snapshot(session, now)


PERIODIC_JOBS = [PeriodicJob(snapshot_trend_scores, timedelta(minutes=15))]
