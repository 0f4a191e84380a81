from datetime import datetime, timedelta

from fanchant.features.search.hashtags import rebuild_hashtag_counts
from fanchant.jobs import PeriodicJob
from fanchant.runtime import Runtime


async def count_hashtags(runtime: Runtime, now: datetime) -> None:
    async with runtime.begin_transaction() as session:
        await rebuild_hashtag_counts(session, now=now)


PERIODIC_JOBS = [PeriodicJob(count_hashtags, timedelta(minutes=15))]
