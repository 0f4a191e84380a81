from datetime import datetime

import structlog

from fanchant.features.ingestion.service import POLL_INTERVAL, ingest_sources
from fanchant.features.scores.tasks import snapshot_trend_scores
from fanchant.jobs import PeriodicJob
from fanchant.runtime import Runtime

logger = structlog.get_logger()


async def ingest_due_sources(runtime: Runtime, now: datetime) -> None:
    result = await ingest_sources(runtime.engine, runtime.adapters.source_fetcher, now=now)
    logger.info(
        "sources_ingested",
        source_count=result.source_count,
        new_item_count=result.new_item_count,
        failure_count=len(result.error_by_source_url),
    )
    # Popular and Trending show an item only once a snapshot contains it.
    if result.new_item_count:
        await runtime.adapters.job_queue.enqueue(snapshot_trend_scores.__name__)


PERIODIC_JOBS = [PeriodicJob(ingest_due_sources, POLL_INTERVAL)]
