from datetime import datetime, timedelta

from sqlmodel import delete

from dev.sample_feeds.outlets import OUTLETS
from fanchant.features.ingestion.service import ingest_sources
from fanchant.features.scores.tasks import snapshot_trend_scores
from fanchant.models.sources import Source, SourceType
from fanchant.runtime import Runtime


def build_sources(now: datetime) -> list[Source]:
    # This address serves a page instead of a feed, so the source fails.
    failing_source = Source(
        url="https://hongdae-notebook.example/rss",
        name="Hongdae Notebook",
        source_type=SourceType.FAN,
        last_success_at=now - timedelta(days=2),
        failure_count=10,
    )
    paused_source = Source(
        url="https://photocard-digest.example/feed.xml",
        name="Photocard Digest",
        source_type=SourceType.IMAGE,
        last_success_at=now - timedelta(days=5),
        is_paused=True,
    )
    outlet_sources = [
        Source(url=outlet.feed_url, name=outlet.name, source_type=outlet.source_type)
        for outlet in OUTLETS
    ]
    return [*outlet_sources, failing_source, paused_source]


async def load_samples(runtime: Runtime, now: datetime) -> None:
    async with runtime.begin_transaction() as session:
        # The catalog's sources are real outlets, which the dev server does not fetch.
        await session.exec(delete(Source))
        session.add_all(build_sources(now))
    await ingest_sources(runtime.engine, runtime.adapters.source_fetcher, now=now)
    # Later modules attach notes and likes to the items that rank highest.
    await snapshot_trend_scores(runtime, now)
