from uuid import UUID

from sqlalchemy import bindparam, case, func
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.artists.service import require_artists
from fanchant.features.ingestion.tasks import ingest_due_sources
from fanchant.features.ingestion.video_sites import forbids_derived_scores
from fanchant.features.sources.errors import SourceExistsError
from fanchant.features.sources.schemas import (
    SourceInput,
    SourceOutput,
    SourceStatus,
)
from fanchant.features.sources.tasks import get_item_values, update_source_items
from fanchant.jobs import queue_job
from fanchant.models.sources import Source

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
).where(~col(Source.is_deleted))

HAS_SOURCE_ID = col(Source.id) == bindparam("source_id")
SOURCE_BY_ID_STATEMENT = SOURCE_STATEMENT.where(HAS_SOURCE_ID)
LOCK_STATEMENT = select(Source).where(HAS_SOURCE_ID, ~col(Source.is_deleted)).with_for_update()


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
    row = (await session.exec(SOURCE_BY_ID_STATEMENT, params={"source_id": source_id})).first()
    if row is None:
        raise NotFoundError(f"source_id={source_id} does not exist")
    return SourceOutput.model_validate(row)


async def lock_source(session: AsyncSession, source_id: UUID) -> Source:
    source = await session.scalar(LOCK_STATEMENT, {"source_id": source_id})
    if source is None:
        raise NotFoundError(f"source_id={source_id} does not exist")
    return source


async def apply_fields(session: AsyncSession, source: Source, fields: SourceInput) -> None:
    if fields.artist_id and fields.artist_id != source.artist_id:
        await require_artists(session, [fields.artist_id])
    source.sqlmodel_update(fields.model_dump())
    if fields.ignores_engagement is None:
        source.ignores_engagement = forbids_derived_scores(fields.url)


async def save_source(session: AsyncSession, source: Source) -> SourceOutput:
    """Store source, and have its whole feed fetched again under the new settings."""
    source.etag = source.last_modified = source.next_fetch_at = None
    # A failed flush expires the attributes of source.
    url = source.url
    session.add(source)
    try:
        await session.flush()
    except IntegrityError as error:
        raise SourceExistsError(f"another source has url={url}") from error
    queue_job(session, ingest_due_sources)
    return await get_source(session, source.id)


def request_item_update(session: AsyncSession, source: Source) -> None:
    source.item_update_request_count += 1
    queue_job(session, update_source_items)


async def create_source(session: AsyncSession, fields: SourceInput) -> SourceOutput:
    source = Source(url=fields.url, name=fields.name, source_type=fields.source_type)
    await apply_fields(session, source, fields)
    return await save_source(session, source)


async def update_source(
    session: AsyncSession, source_id: UUID, fields: SourceInput
) -> SourceOutput:
    source = await lock_source(session, source_id)
    previous_item_values = get_item_values(source)
    await apply_fields(session, source, fields)
    if get_item_values(source) != previous_item_values:
        request_item_update(session, source)
    return await save_source(session, source)


async def delete_source(session: AsyncSession, source_id: UUID) -> Source:
    """Its items stay, with their likes and comments."""
    source = await lock_source(session, source_id)
    source.is_deleted = source.is_paused = True
    # Another source may take the address before update_source_items removes the row.
    source.url = f"deleted:{source_id}"
    request_item_update(session, source)
    return source
