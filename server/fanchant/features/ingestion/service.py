"""Polls sources. Each has its own transaction, so one failure never affects the others."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any

import structlog
from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.adapters.source_fetcher import SourceDocument, SourceError, SourceFetcher
from fanchant.features.ingestion.labels import EntryLabeler, load_entry_labeler
from fanchant.features.ingestion.parsing import parse_feed
from fanchant.features.ingestion.storage import store_entries
from fanchant.models.sources import Source

POLL_INTERVAL = timedelta(minutes=15)
MAXIMUM_RETRY_DELAY = timedelta(hours=6)
# A run that starts slightly early must not leave its sources for the next run.
SCHEDULE_TOLERANCE = timedelta(minutes=3)
CONCURRENT_FETCH_COUNT = 8

logger = structlog.get_logger()


@dataclass
class IngestionResult:
    source_count: int = 0
    new_item_count: int = 0
    error_by_source_url: dict[str, str] = field(default_factory=dict)


def get_retry_delay(failure_count: int) -> timedelta:
    interval_count = min(1 << (failure_count - 1), MAXIMUM_RETRY_DELAY // POLL_INTERVAL)
    return POLL_INTERVAL * interval_count


async def update_polling_state(session: AsyncSession, source: Source, **values: Any) -> None:
    # The state is obsolete if an editor has changed the address during the fetch.
    await session.exec(
        update(Source)
        .where(col(Source.id) == source.id, col(Source.url) == source.url)
        .values(values)
    )


class IngestionRun:
    def __init__(
        self,
        connection: AsyncConnection,
        fetcher: SourceFetcher,
        labeler: EntryLabeler,
        now: datetime,
    ) -> None:
        self.connection = connection
        self.fetcher = fetcher
        self.labeler = labeler
        self.now = now
        self.result = IngestionResult()
        self.fetch_semaphore = asyncio.Semaphore(CONCURRENT_FETCH_COUNT)
        self.transaction_lock = asyncio.Lock()

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Transactions run in turn, so de-duplication and story grouping see the earlier ones."""
        async with self.transaction_lock, AsyncSession(self.connection) as session, session.begin():
            yield session

    async def ingest_source(self, source: Source) -> None:
        self.result.source_count += 1
        async with self.fetch_semaphore:
            try:
                document = await self.fetcher.fetch_document(
                    source.url, etag=source.etag, last_modified=source.last_modified
                )
                new_item_count = await self.store_document(source, document)
                self.result.new_item_count += new_item_count
            except SourceError as error:
                await self.record_failure(source, error.code, str(error))
            except Exception as error:
                logger.exception("source_ingestion_failed", source_id=str(source.id))
                await self.record_failure(source, "source_internal_error", type(error).__name__)

    async def store_document(self, source: Source, document: SourceDocument) -> int:
        entries = []
        etag, last_modified = source.etag, source.last_modified
        if document.is_modified:
            feed = parse_feed(document, source, self.now)
            entries = self.labeler.label_entries(feed.entries, source)
            etag, last_modified = document.etag, document.last_modified
        async with self.begin_transaction() as session:
            await update_polling_state(
                session,
                source,
                etag=etag,
                last_modified=last_modified,
                next_fetch_at=self.now + POLL_INTERVAL,
                last_success_at=self.now,
                last_error=None,
                last_error_code=None,
                failure_count=0,
            )
            return await store_entries(session, entries, source) if entries else 0

    async def record_failure(self, source: Source, code: str, message: str) -> None:
        self.result.error_by_source_url[source.url] = message
        failure_count = source.failure_count + 1
        async with self.begin_transaction() as session:
            await update_polling_state(
                session,
                source,
                next_fetch_at=self.now + get_retry_delay(failure_count),
                last_error=message,
                last_error_code=code,
                failure_count=failure_count,
            )


async def ingest_sources(
    engine: AsyncEngine, fetcher: SourceFetcher, *, now: datetime, only_due: bool = True
) -> IngestionResult:
    """Poll the sources that are not paused; with only_due=False, also those in backoff."""
    statement = select(Source).where(~col(Source.is_paused))
    if only_due:
        due_at = func.coalesce(Source.next_fetch_at, now)
        statement = statement.where(due_at <= now + SCHEDULE_TOLERANCE)
    async with engine.connect() as connection:
        async with AsyncSession(connection) as session:
            sources = (await session.exec(statement)).all()
            run = IngestionRun(connection, fetcher, await load_entry_labeler(session), now)
        await asyncio.gather(*map(run.ingest_source, sources))
    return run.result
