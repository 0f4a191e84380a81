"""Editors' corrections to content items. Re-ingestion keeps them."""

from uuid import UUID

from pydantic import AwareDatetime
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.artists.service import require_artists
from fanchant.features.content.service import rebuild_artist_links
from fanchant.features.curation.artist_names import list_artist_names
from fanchant.features.curation.schemas import HiddenItemOutput
from fanchant.features.stories.membership import (
    recount_story,
    remove_from_story,
    split_stories_by_artists,
)
from fanchant.features.tagging.merging import merge_artist_ids, merge_hashtags, remove_hashtags
from fanchant.models.content import ContentItem, ContentStatus
from fanchant.models.sources import SourceType

NEWEST_FIRST = SortOrder(
    [col(ContentItem.published_at), col(ContentItem.id)], tuple[AwareDatetime, UUID]
)

HIDDEN_ITEM_STATEMENT = select_columns(
    ContentItem.id,
    ContentItem.url,
    ContentItem.title,
    ContentItem.source_name,
    ContentItem.thumb_url,
    ContentItem.published_at,
).where(
    col(ContentItem.status) == ContentStatus.HIDDEN,
    col(ContentItem.source_type) != SourceType.EDITORIAL,
)


async def list_hidden_items(session: AsyncSession, *, cursor: str | None) -> Page[HiddenItemOutput]:
    return await fetch_page(
        session,
        HIDDEN_ITEM_STATEMENT,
        order=NEWEST_FIRST,
        cursor=cursor,
        build_item=HiddenItemOutput.model_validate,
    )


async def lock_external_item(session: AsyncSession, item_id: UUID) -> ContentItem:
    """An editorial item mirrors its article, and changes only through the article."""
    item = await session.get(ContentItem, item_id, with_for_update={"key_share": True})
    if item is None or item.source_type is SourceType.EDITORIAL:
        raise NotFoundError(f"item_id={item_id} does not exist or is an article")
    return item


async def set_item_status(
    session: AsyncSession, item_id: UUID, status: ContentStatus
) -> ContentItem:
    item = await lock_external_item(session, item_id)
    item.status = status
    await recount_story(session, item)
    await rebuild_artist_links(session, [item_id])
    return item


async def retag_item(session: AsyncSession, item_id: UUID, artist_ids: list[str]) -> ContentItem:
    item = await lock_external_item(session, item_id)
    await require_artists(session, artist_ids)
    previous_names = await list_artist_names(session, item.artist_ids)
    item.hashtags = merge_hashtags(
        await list_artist_names(session, artist_ids), remove_hashtags(item.hashtags, previous_names)
    )
    item.artist_ids = merge_artist_ids(artist_ids)
    item.has_editor_tags = True
    await rebuild_artist_links(session, [item_id])
    await split_stories_by_artists(session, [item_id])
    return item


async def split_item_from_story(session: AsyncSession, item_id: UUID) -> ContentItem:
    item = await lock_external_item(session, item_id)
    await remove_from_story(session, item)
    return item
