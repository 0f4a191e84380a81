"""Reads and writes which items form a story."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import any_, bindparam, func
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.content import IS_CONTENT_ITEM_VISIBLE
from fanchant.database import select_columns
from fanchant.features.content.service import IS_IN_ITEM_IDS
from fanchant.models.content import ContentItem
from fanchant.statements import run_statement


class StoryItemRow(NamedTuple):
    id: UUID
    story_id: UUID | None
    title: str
    source_name: str
    published_at: datetime
    artist_ids: list[str]


STORY_IDS = select(ContentItem.story_id).where(IS_IN_ITEM_IDS).correlate(None).scalar_subquery()
STORY_ITEMS_STATEMENT = select_columns(
    *(getattr(ContentItem, name) for name in StoryItemRow._fields)
).where(IS_IN_ITEM_IDS | (col(ContentItem.story_id) == any_(func.array(STORY_IDS))))

VISIBLE_ITEM_COUNT = (
    select(func.count())
    .where(IS_IN_ITEM_IDS, IS_CONTENT_ITEM_VISIBLE)
    .correlate(None)
    .scalar_subquery()
)
ASSIGNMENT_STATEMENT = (
    update(ContentItem)
    .where(IS_IN_ITEM_IDS)
    .values(
        story_id=bindparam("new_story_id"),
        additional_source_count=func.greatest(VISIBLE_ITEM_COUNT - 1, 0),
    )
)


async def list_stories(
    session: AsyncSession, item_ids: Collection[UUID]
) -> list[list[StoryItemRow]]:
    """Return the stories of item_ids, with hidden items. An ungrouped item is a list of one."""
    stories = defaultdict(list)
    for row in await run_statement(session, STORY_ITEMS_STATEMENT, item_ids=list(item_ids)):
        item = StoryItemRow(*row)
        stories[item.story_id or item.id].append(item)
    return list(stories.values())


async def save_story(session: AsyncSession, items: Sequence[StoryItemRow], story_id: UUID) -> None:
    """Make items the whole of one story, and update their counts. One item is no story."""
    await run_statement(
        session,
        ASSIGNMENT_STATEMENT,
        item_ids=[item.id for item in items],
        new_story_id=story_id if len(items) > 1 else None,
    )


async def recount_story(session: AsyncSession, item: ContentItem) -> None:
    """Call this after a change to item.status."""
    if item.story_id:
        [story] = await list_stories(session, [item.id])
        await save_story(session, story, item.story_id)


async def remove_from_story(session: AsyncSession, item: ContentItem) -> None:
    """Only new items are grouped, so item does not return to the story."""
    if item.story_id:
        [story] = await list_stories(session, [item.id])
        await save_story(session, [other for other in story if other.id != item.id], item.story_id)
        item.story_id = None
        item.additional_source_count = 0


async def split_stories_by_artists(session: AsyncSession, item_ids: Collection[UUID]) -> None:
    """Call this after a change to artist_ids, because the items of a story have equal artists."""
    for story in await list_stories(session, item_ids):
        items_by_artist_ids = defaultdict(list)
        for item in story:
            items_by_artist_ids[frozenset(item.artist_ids)].append(item)
        if len(items_by_artist_ids) > 1:
            for items in items_by_artist_ids.values():
                await save_story(session, items, uuid4())
