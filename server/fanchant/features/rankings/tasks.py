from datetime import datetime, timedelta

from fanchant.features.rankings.hot_scores import update_hot_scores
from fanchant.features.rankings.songs import update_song_chart
from fanchant.jobs import PeriodicJob
from fanchant.runtime import Runtime

# Shorter than the interval of the score snapshots, so that the rankings follow each one closely.
RANKING_INTERVAL = timedelta(minutes=5)


async def rank_artists(runtime: Runtime, now: datetime) -> None:
    async with runtime.begin_transaction() as session:
        await update_hot_scores(session, now=now)


async def rank_songs(runtime: Runtime, now: datetime) -> None:
    async with runtime.begin_transaction() as session:
        await update_song_chart(session, now=now)


PERIODIC_JOBS = [
    PeriodicJob(rank_artists, RANKING_INTERVAL),
    PeriodicJob(rank_songs, RANKING_INTERVAL),
]
