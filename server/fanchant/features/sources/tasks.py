from datetime import datetime, timedelta

from sqlmodel import col, delete, select, update

from fanchant.features.content.service import split_into_batches
from fanchant.jobs import PeriodicJob
from fanchant.models.content import ContentItem
from fanchant.models.sources import Source
from fanchant.runtime import Runtime


def get_item_values(source: Source) -> dict[str, object]:
    """Return the columns that are equal on all the items of source."""
    values: dict[str, object] = {"source_name": source.name, "source_type": source.source_type}
    if source.ignores_engagement:
        values["source_engagement_count"] = 0
    if source.is_deleted:
        values["source_id"] = None
    return values


async def update_items(runtime: Runtime, source: Source) -> None:
    async with runtime.open_read_session() as session:
        item_ids = (await session.exec(select(ContentItem.id).filter_by(source_id=source.id))).all()
    statement = update(ContentItem).values(get_item_values(source))
    for batch in split_into_batches(item_ids):
        async with runtime.begin_transaction() as session:
            # Polling also locks the source before its items, so the two cannot deadlock.
            await session.get(Source, source.id, with_for_update={"key_share": True})
            await session.exec(statement.where(col(ContentItem.id).in_(batch)))


async def complete_request(runtime: Runtime, source: Source) -> None:
    async with runtime.begin_transaction() as session:
        if source.is_deleted:
            await session.exec(delete(Source).filter_by(id=source.id))
            return
        # Subtracting keeps a request that an editor made during this run.
        request_count = Source.item_update_request_count - source.item_update_request_count
        await session.exec(
            update(Source).filter_by(id=source.id).values(item_update_request_count=request_count)
        )


async def update_source_items(runtime: Runtime, _now: datetime) -> None:
    """Apply editors' changes of sources to the stored items, which are too many for a request."""
    statement = select(Source).where(Source.item_update_request_count > 0)
    async with runtime.open_read_session() as session:
        sources = (await session.exec(statement)).all()
    for source in sources:
        await update_items(runtime, source)
        await complete_request(runtime, source)


PERIODIC_JOBS = [PeriodicJob(update_source_items, timedelta(minutes=5))]
