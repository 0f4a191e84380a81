from datetime import datetime, timedelta

from fanchant.features.music.discography_import import import_next_discography
from fanchant.features.music.video_recognition import store_recognized_videos
from fanchant.jobs import PeriodicJob
from fanchant.runtime import Runtime


async def recognize_music_videos(runtime: Runtime, now: datetime) -> None:
    async with runtime.begin_transaction() as session:
        await store_recognized_videos(session, now=now)


PERIODIC_JOBS = [
    PeriodicJob(import_next_discography, timedelta(minutes=1)),
    PeriodicJob(recognize_music_videos, timedelta(minutes=5)),
]
