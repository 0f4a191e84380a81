"""Applies a changed catalog to stored items."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.database import ColumnSelect, select_columns
from fanchant.features.content.service import IS_IN_ITEM_IDS, rebuild_artist_links
from fanchant.features.tagging.retagger import Retagger, StoredItem, TagUpdate
from fanchant.models.artists import Artist
from fanchant.models.content import ContentItem
from fanchant.models.sources import Source
from fanchant.statements import fetch_dicts

RETAG_WINDOW = timedelta(days=30)

ITEMS_STATEMENT = (
    select_columns(
        ContentItem.id,
        ContentItem.title,
        ContentItem.summary,
        ContentItem.artist_ids,
        ContentItem.hashtags,
        ContentItem.has_editor_tags,
        col(Source.artist_id).label("fixed_artist_id"),
    )
    .outerjoin(Source, col(Source.id) == ContentItem.source_id)
    .where(IS_IN_ITEM_IDS)
)
LOCKED_ITEMS_STATEMENT = ITEMS_STATEMENT.order_by(col(ContentItem.id)).with_for_update(
    of=ContentItem, key_share=True
)


async def list_affected_item_ids(
    session: AsyncSession, retagger: Retagger, *, now: datetime
) -> Sequence[UUID]:
    """Return the items of RETAG_WINDOW, and an archived artist's items of any age."""
    condition = col(ContentItem.published_at) > now - RETAG_WINDOW
    if retagger.archived_ids:
        condition |= col(ContentItem.artist_ids).bool_op("&&")(list(retagger.archived_ids))
    return (await session.exec(select(ContentItem.id).where(condition))).all()


async def compute_updates(
    session: AsyncSession, statement: ColumnSelect, retagger: Retagger, item_ids: Sequence[UUID]
) -> dict[UUID, TagUpdate]:
    rows = await fetch_dicts(session, statement, item_ids=item_ids)
    updates = filter(None, (retagger.compute_update(StoredItem(**row)) for row in rows))
    return {tag_update.id: tag_update for tag_update in updates}


async def retag_items(session: AsyncSession, retagger: Retagger, item_ids: Sequence[UUID]) -> None:
    # Locking a row writes it, so a first pass without locks finds the few items that change.
    updates = await compute_updates(session, ITEMS_STATEMENT, retagger, item_ids)
    updates = await compute_updates(session, LOCKED_ITEMS_STATEMENT, retagger, list(updates))
    if updates:
        rows = [tag_update._asdict() for tag_update in updates.values()]
        await session.exec(update(ContentItem), params=rows)
        await rebuild_artist_links(session, updates)


async def clear_retag_request(session: AsyncSession, artist: Artist) -> None:
    """Keep the request when an editor has changed artist again since it was read."""
    await session.exec(
        update(Artist)
        .filter_by(id=artist.id, retag_request_count=artist.retag_request_count)
        .values(retag_request_count=0, removed_aliases=[])
    )
