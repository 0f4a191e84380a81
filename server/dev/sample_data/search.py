from datetime import datetime

from fanchant.features.search.tasks import count_hashtags
from fanchant.runtime import Runtime


async def load_samples(runtime: Runtime, now: datetime) -> None:
    await count_hashtags(runtime, now)
