"""Polls sources. Each has its own transaction, so one failure never affects the others."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any

import structlog
from sqlalchemy import bindparam, func
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.adapters.source_fetcher import SourceDocument, SourceError, SourceFetcher
from fanchant.features.ingestion.labels import LabeledEntry, label_entries
from fanchant.features.ingestion.parsing import parse_feed
from fanchant.features.ingestion.storage import insert_items, update_known_items
from fanchant.features.tagging.service import load_artist_tagger
from fanchant.features.tagging.tagger import ArtistTagger
from fanchant.models.sources import Source
from fanchant.statements import run_statement

POLL_INTERVAL = timedelta(minutes=15)
MAXIMUM_RETRY_DELAY = timedelta(hours=6)
# A run that starts slightly early must not leave its sources for the next run.
SCHEDULE_TOLERANCE = timedelta(minutes=3)
CONCURRENT_FETCH_COUNT = 8

SETTING_NAMES = (
    "url",
    "name",
    "source_type",
    "artist_id",
    "time_zone",
    "drops_untagged_entries",
    "ignores_engagement",
)
POLLING_STATE_STATEMENT = update(Source).where(
    col(Source.id) == bindparam("source_id"),
    *(
        getattr(Source, name).is_not_distinct_from(bindparam(f"polled_{name}"))
        for name in SETTING_NAMES
    ),
)

logger = structlog.get_logger()


@dataclass
class IngestionResult:
    source_count: int = 0
    new_item_count: int = 0
    error_by_source_url: dict[str, str] = field(default_factory=dict)


def get_retry_delay(failure_count: int) -> timedelta:
    interval_count = min(1 << (failure_count - 1), MAXIMUM_RETRY_DELAY // POLL_INTERVAL)
    return POLL_INTERVAL * interval_count


async def update_polling_state(session: AsyncSession, source: Source, **values: Any) -> bool:
    """Store values and return True, unless an editor changed source during the fetch."""
    settings = {f"polled_{name}": getattr(source, name) for name in SETTING_NAMES}
    result = await run_statement(
        session, POLLING_STATE_STATEMENT, source_id=source.id, **settings, **values
    )
    return result.rowcount == 1


class IngestionRun:
    def __init__(
        self,
        connection: AsyncConnection,
        fetcher: SourceFetcher,
        tagger: ArtistTagger,
        now: datetime,
    ) -> None:
        self.connection = connection
        self.fetcher = fetcher
        self.tagger = tagger
        self.now = now
        self.result = IngestionResult()
        self.fetch_semaphore = asyncio.Semaphore(CONCURRENT_FETCH_COUNT)
        self.parsing_lock = asyncio.Lock()
        self.transaction_lock = asyncio.Lock()

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Transactions are serial, so de-duplication and story grouping see the earlier ones."""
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

    def read_entries(self, source: Source, document: SourceDocument) -> list[LabeledEntry]:
        if not document.is_modified:
            return []
        return label_entries(parse_feed(document, source, self.now).entries, source, self.tagger)

    async def store_document(self, source: Source, document: SourceDocument) -> int:
        """Return the number of new items."""
        async with AsyncExitStack() as stack:
            async with self.parsing_lock:
                entries = self.read_entries(source, document)
                session = await stack.enter_async_context(self.begin_transaction())
                is_current = await self.record_success(session, source, document)
                if not (is_current and entries):
                    return 0
                new_entries = await update_known_items(session, entries, source)
            # With parsing_lock released, the next document is parsed while PostgreSQL inserts.
            return await insert_items(session, new_entries, source)

    async def record_success(
        self, session: AsyncSession, source: Source, document: SourceDocument
    ) -> bool:
        validators = document if document.is_modified else source
        return await update_polling_state(
            session,
            source,
            etag=validators.etag,
            last_modified=validators.last_modified,
            next_fetch_at=self.now + POLL_INTERVAL,
            last_success_at=self.now,
            last_error=None,
            last_error_code=None,
            failure_count=0,
        )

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
            run = IngestionRun(connection, fetcher, await load_artist_tagger(session), now)
        await asyncio.gather(*map(run.ingest_source, sources))
    return run.result
