"""Writes a source's entries as content items."""

from collections.abc import Sequence
from datetime import datetime
from typing import TypedDict
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import JSON, Text, bindparam, column, func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.content.service import (
    LINKED_COLUMNS,
    build_link_insert,
    rebuild_artist_links,
)
from fanchant.features.ingestion.labels import LabeledEntry
from fanchant.features.stories.grouping import group_into_stories
from fanchant.features.stories.membership import split_stories_by_artists
from fanchant.features.tagging.merging import merge_artist_ids, merge_hashtags
from fanchant.models.content import ContentArtistLink, ContentItem, MediaKind
from fanchant.models.sources import Source, SourceType
from fanchant.statements import is_in_parameter, run_statement


class ItemRow(TypedDict):
    id: UUID
    url: str
    canonical_url: str
    source_id: UUID
    source_name: str
    source_type: SourceType
    media_kind: MediaKind
    title: str
    summary: str
    thumb_url: str | None
    media_url: str | None
    embed_url: str | None
    artist_ids: list[str]
    hashtags: list[str]
    published_at: datetime
    source_engagement_count: int


KNOWN_ITEMS_STATEMENT = (
    select(ContentItem)
    .where(is_in_parameter(ContentItem.canonical_url, "urls"))
    .order_by(col(ContentItem.id))
    .with_for_update(key_share=True)
)

# One JSON parameter is far faster than one parameter per value.
ITEM_ROWS = (
    func.json_to_recordset(bindparam("rows_json", type_=Text).cast(JSON))
    .table_valued(
        *(column(name, getattr(ContentItem, name).type) for name in ItemRow.__annotations__)
    )
    .render_derived(with_types=True)
)
INSERTED_ITEMS = (
    insert(ContentItem)
    .from_select(ITEM_ROWS.c.keys(), ITEM_ROWS)
    # An editor may have added the same link since the look-up.
    .on_conflict_do_nothing(index_elements=["canonical_url"])
    .returning(*LINKED_COLUMNS)
    .cte()
)
INSERT_STATEMENT = build_link_insert(INSERTED_ITEMS).returning(col(ContentArtistLink.item_id))


def build_item_row(labeled_entry: LabeledEntry, source: Source) -> ItemRow:
    entry = labeled_entry.entry
    return {
        "id": uuid4(),
        "url": entry.url,
        "canonical_url": entry.canonical_url,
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


async def insert_items(
    session: AsyncSession, entries: Sequence[LabeledEntry], source: Source
) -> int:
    """Insert entries with their artist links and stories, and return how many were new."""
    if not entries:
        return 0
    rows_json = to_json([build_item_row(entry, source) for entry in entries]).decode()
    result = await run_statement(session, INSERT_STATEMENT, rows_json=rows_json)
    item_ids = set(result.scalars().all())
    await group_into_stories(session, item_ids)
    return len(item_ids)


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


async def update_known_items(
    session: AsyncSession, entries: Sequence[LabeledEntry], source: Source
) -> list[LabeledEntry]:
    """Apply the entries that have an item, and return the others."""
    entry_by_url = {labeled.entry.canonical_url: labeled for labeled in entries}
    retagged_item_ids = []
    for item in await session.exec(KNOWN_ITEMS_STATEMENT, params={"urls": list(entry_by_url)}):
        previous_artist_ids = item.artist_ids
        update_item(item, entry_by_url.pop(item.canonical_url), source)
        if item.artist_ids != previous_artist_ids:
            retagged_item_ids.append(item.id)
    if retagged_item_ids:
        await rebuild_artist_links(session, retagged_item_ids)
        await split_stories_by_artists(session, retagged_item_ids)
    return list(entry_by_url.values())
