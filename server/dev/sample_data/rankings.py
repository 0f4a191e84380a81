from datetime import datetime

from fanchant.features.music.tasks import recognize_music_videos
from fanchant.features.rankings.tasks import rank_artists, rank_songs
from fanchant.runtime import Runtime


async def load_samples(runtime: Runtime, now: datetime) -> None:
    await recognize_music_videos(runtime, now)
    await rank_artists(runtime, now)
    await rank_songs(runtime, now)
