from datetime import datetime

from fanchant.features.scores.tasks import snapshot_trend_scores
from fanchant.runtime import Runtime


async def load_samples(runtime: Runtime, now: datetime) -> None:
    """Score the items again, now that they have likes and comments."""
    await snapshot_trend_scores(runtime, now)
