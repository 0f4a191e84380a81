import asyncio
from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import case, func
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.adapters.source_fetcher import SourceFetcher
from fanchant.api.input_limits import LIMITS
from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.artists.service import require_artists
from fanchant.features.ingestion.labels import load_entry_labeler
from fanchant.features.ingestion.parsing import parse_feed
from fanchant.features.ingestion.previews import fetch_for_preview
from fanchant.features.ingestion.schemas import EntryPreviewOutput
from fanchant.features.ingestion.tasks import ingest_due_sources
from fanchant.features.ingestion.video_sites import forbids_derived_scores
from fanchant.features.sources.errors import SourceExistsError
from fanchant.features.sources.schemas import (
    SourceInput,
    SourceOutput,
    SourcePreviewInput,
    SourcePreviewOutput,
    SourceStatus,
)
from fanchant.jobs import queue_job
from fanchant.models.content import ContentItem
from fanchant.models.sources import Source
from fanchant.text.graphemes import truncate_graphemes

PREVIEW_ENTRY_COUNT = 5

ALPHABETICAL = SortOrder(
    [func.lower(Source.name), col(Source.id)], tuple[str, UUID], is_ascending=True
)

SOURCE_STATUS = case(
    (col(Source.is_paused), SourceStatus.PAUSED.value),
    (col(Source.failure_count) > 0, SourceStatus.FAILING.value),
    (col(Source.last_success_at).is_(None), SourceStatus.PENDING.value),
    else_=SourceStatus.ACTIVE.value,
)
SOURCE_STATEMENT = select_columns(
    Source.id,
    Source.url,
    Source.name,
    Source.source_type,
    Source.artist_id,
    Source.time_zone,
    Source.drops_untagged_entries,
    Source.ignores_engagement,
    SOURCE_STATUS.label("status"),
    Source.next_fetch_at,
    Source.last_success_at,
    Source.last_error,
    Source.last_error_code,
    Source.failure_count,
)


async def list_sources(
    session: AsyncSession, *, status: SourceStatus | None, query: str, cursor: str | None
) -> Page[SourceOutput]:
    statement = SOURCE_STATEMENT.where(
        col(Source.name).icontains(query, autoescape=True)
        | col(Source.url).icontains(query, autoescape=True)
    )
    if status:
        statement = statement.where(status.value == SOURCE_STATUS)
    return await fetch_page(
        session,
        statement,
        order=ALPHABETICAL,
        cursor=cursor,
        build_item=SourceOutput.model_validate,
    )


async def get_source(session: AsyncSession, source_id: UUID) -> SourceOutput:
    row = (await session.exec(SOURCE_STATEMENT.where(col(Source.id) == source_id))).first()
    if row is None:
        raise NotFoundError(f"source_id={source_id} does not exist")
    return SourceOutput.model_validate(row)


async def lock_source(session: AsyncSession, source_id: UUID) -> Source:
    source = await session.get(Source, source_id, with_for_update=True)
    if source is None:
        raise NotFoundError(f"source_id={source_id} does not exist")
    return source


async def save_source(session: AsyncSession, source: Source, fields: SourceInput) -> None:
    """Apply fields, and have the whole feed fetched again under them."""
    if fields.artist_id and fields.artist_id != source.artist_id:
        await require_artists(session, [fields.artist_id])
    source.sqlmodel_update(fields.model_dump())
    if fields.ignores_engagement is None:
        source.ignores_engagement = forbids_derived_scores(fields.url)
    source.etag = source.last_modified = source.next_fetch_at = None
    session.add(source)
    try:
        await session.flush()
    except IntegrityError as error:
        raise SourceExistsError(f"another source has url={fields.url}") from error
    queue_job(session, ingest_due_sources)


async def create_source(session: AsyncSession, fields: SourceInput) -> SourceOutput:
    source = Source(url=fields.url, name=fields.name, source_type=fields.source_type)
    await save_source(session, source, fields)
    return await get_source(session, source.id)


async def update_source(
    session: AsyncSession, source_id: UUID, fields: SourceInput
) -> SourceOutput:
    source = await lock_source(session, source_id)
    previous_item_values = get_item_values(source)
    await save_source(session, source, fields)
    if (item_values := get_item_values(source)) != previous_item_values:
        await session.exec(
            update(ContentItem).where(col(ContentItem.source_id) == source_id).values(item_values)
        )
    return await get_source(session, source_id)


def get_item_values(source: Source) -> dict[str, object]:
    """Return the columns that are equal on all the items of source."""
    values: dict[str, object] = {"source_name": source.name, "source_type": source.source_type}
    if source.ignores_engagement:
        values["source_engagement_count"] = 0
    return values


async def delete_source(session: AsyncSession, source_id: UUID) -> Source:
    """Its items stay, with their likes and comments."""
    source = await lock_source(session, source_id)
    await session.delete(source)
    return source


async def preview_source(
    session: AsyncSession, fetcher: SourceFetcher, fields: SourcePreviewInput, *, now: datetime
) -> SourcePreviewOutput:
    source = Source(name="", **fields.model_dump())
    document = await fetch_for_preview(fetcher, source.url)
    feed = await asyncio.to_thread(parse_feed, document, source, now)
    labeler = await load_entry_labeler(session)
    entries = await asyncio.to_thread(labeler.label_entries, feed.entries, source)
    return SourcePreviewOutput(
        suggested_name=truncate_graphemes(feed.title, LIMITS.name_length),
        should_ignore_engagement=forbids_derived_scores(source.url),
        entry_count=len(entries),
        entries=[
            EntryPreviewOutput(**asdict(labeled.entry), artist_ids=labeled.artist_ids)
            for labeled in entries[:PREVIEW_ENTRY_COUNT]
        ],
    )
