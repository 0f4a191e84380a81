from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from pydantic_core import to_jsonable_python
from sqlalchemy import JSON, any_, column, func, literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.content.service import rebuild_artist_links
from fanchant.features.ingestion.labels import LabeledEntry, merge_artist_ids, merge_hashtags
from fanchant.features.stories.grouping import group_into_stories
from fanchant.models.columns import STRING_ARRAY
from fanchant.models.content import ContentItem
from fanchant.models.sources import Source


def build_item_values(labeled_entry: LabeledEntry, source: Source) -> dict[str, Any]:
    entry = labeled_entry.entry
    return {
        "id": uuid4(),
        "url": entry.url,
        "canonical_url": labeled_entry.canonical_url,
        "source_id": source.id,
        "source_name": source.name,
        "source_type": source.source_type,
        "media_kind": entry.media_kind,
        "title": entry.title,
        "summary": entry.summary,
        "thumb_url": entry.thumb_url,
        "media_url": entry.media_url,
        "embed_url": entry.embed_url,
        "artist_ids": labeled_entry.artist_ids,
        "hashtags": labeled_entry.hashtags,
        "published_at": entry.published_at,
        "source_engagement_count": entry.engagement_count,
    }


async def insert_items(session: AsyncSession, rows: list[dict[str, Any]]) -> Sequence[UUID]:
    """Insert rows through one JSON parameter, which is far faster than one parameter per value."""
    if not rows:
        return []
    columns = [column(name, getattr(ContentItem, name).type) for name in rows[0]]
    records = (
        func.json_to_recordset(literal(to_jsonable_python(rows), JSON))
        .table_valued(*columns)
        .render_derived(with_types=True)
    )
    # An editor may have added the same link since the look-up.
    statement = insert(ContentItem).from_select(list(rows[0]), records).on_conflict_do_nothing()
    return (await session.exec(statement.returning(col(ContentItem.id)))).scalars().all()


def update_item(item: ContentItem, labeled_entry: LabeledEntry, source: Source) -> None:
    """Apply an entry that was seen before. published_at and editors' changes are kept."""
    entry = labeled_entry.entry
    if item.source_id == source.id:
        item.title = entry.title
        item.summary = entry.summary
        item.thumb_url = entry.thumb_url or item.thumb_url
        item.source_engagement_count = entry.engagement_count
    if not item.has_editor_tags:
        item.artist_ids = merge_artist_ids(item.artist_ids, labeled_entry.artist_ids)
        item.hashtags = merge_hashtags(item.hashtags, labeled_entry.hashtags)


async def store_entries(
    session: AsyncSession, entries: Sequence[LabeledEntry], source: Source
) -> int:
    """Insert the new entries, update the known ones, and return the number of new items."""
    entry_by_url = {entry.canonical_url: entry for entry in entries}
    known_items = await session.exec(
        select(ContentItem)
        .where(col(ContentItem.canonical_url) == any_(literal(list(entry_by_url), STRING_ARRAY)))
        .with_for_update(key_share=True)
    )
    retagged_item_ids = []
    for item in known_items:
        previous_artist_ids = item.artist_ids
        update_item(item, entry_by_url.pop(item.canonical_url), source)
        if item.artist_ids != previous_artist_ids:
            retagged_item_ids.append(item.id)

    rows = [build_item_values(entry, source) for entry in entry_by_url.values()]
    new_item_ids = await insert_items(session, rows)
    if new_item_ids or retagged_item_ids:
        await rebuild_artist_links(session, [*new_item_ids, *retagged_item_ids])
        await group_into_stories(session, new_item_ids)
    return len(new_item_ids)
