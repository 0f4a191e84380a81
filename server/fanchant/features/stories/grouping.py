"""A story is news about the same artists, within 48 hours, with near-identical headlines.

It has at most one item per source, because an outlet's similar headlines are a series.
"""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, any_, bindparam, case, func, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased
from sqlalchemy.types import Uuid
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.stories.headlines import have_conflicting_details
from fanchant.models.artists import ENTERTAINMENT_ARTIST_ID, ArtistMember
from fanchant.models.content import ContentArtistLink, ContentItem, ContentStatus, MediaKind
from fanchant.models.sources import SourceType

STORY_WINDOW = timedelta(hours=48)
MINIMUM_SIMILARITY = 0.6
# Entertainment is many people, so the tag says nothing and the headlines must agree more.
MINIMUM_ENTERTAINMENT_SIMILARITY = 0.75
CANDIDATE_COUNT = 5

NewItem = aliased(ContentItem, name="new_item")
SIMILARITY = func.similarity(ContentItem.title, NewItem.title)
REQUIRED_SIMILARITY = case(
    (col(NewItem.artist_ids) == [ENTERTAINMENT_ARTIST_ID], MINIMUM_ENTERTAINMENT_SIMILARITY),
    else_=MINIMUM_SIMILARITY,
)


def is_report(item: type[ContentItem]) -> ColumnElement[bool]:
    """Match outside news, and official items of any kind: a notice is often a picture."""
    return (col(item.source_type) == SourceType.OFFICIAL) | (
        (col(item.media_kind) == MediaKind.NEWS) & (col(item.source_type) != SourceType.EDITORIAL)
    )


# The feed's index narrows the comparison to one artist's items, whatever the table's size.
CANDIDATES = (
    select(ContentItem.id, SIMILARITY.label("similarity"))
    .join(ContentArtistLink)
    .where(
        ContentArtistLink.artist_id == col(NewItem.artist_ids)[1],
        col(ContentArtistLink.published_at).between(
            NewItem.published_at - STORY_WINDOW, NewItem.published_at + STORY_WINDOW
        ),
        ContentItem.source_name != NewItem.source_name,
        is_report(ContentItem),
        col(ContentItem.artist_ids).contains(NewItem.artist_ids),
        col(NewItem.artist_ids).contains(ContentItem.artist_ids),
        SIMILARITY >= REQUIRED_SIMILARITY,
    )
    .order_by(SIMILARITY.desc())
    .limit(CANDIDATE_COUNT)
    .lateral("candidate")
)
SIMILAR_PAIRS_STATEMENT = (
    select(NewItem.id, CANDIDATES.c.id)
    .join(CANDIDATES, true())
    .where(
        NewItem.id == any_(bindparam("item_ids", type_=ARRAY(Uuid()))),
        is_report(NewItem),
    )
    .order_by(CANDIDATES.c.similarity.desc())
)


async def list_story_items(session: AsyncSession, item: ContentItem) -> Sequence[ContentItem]:
    """Return the items of item's story, hidden ones included, or item alone."""
    if item.story_id is None:
        return [item]
    statement = select(ContentItem).where(ContentItem.story_id == item.story_id)
    return (await session.exec(statement)).all()


async def list_member_names(session: AsyncSession, artist_ids: list[str]) -> set[str]:
    members = await session.exec(
        select(ArtistMember.name, ArtistMember.korean_name).where(
            col(ArtistMember.artist_id).in_(artist_ids)
        )
    )
    return {name for names in members for name in names if name}


def can_share_story(first: ContentItem, second: ContentItem, member_names: set[str]) -> bool:
    return (
        first.source_name != second.source_name
        and abs(first.published_at - second.published_at) <= STORY_WINDOW
        and not have_conflicting_details(first.title, second.title, member_names)
    )


def assign_story(items: Sequence[ContentItem], story_id: UUID | None) -> None:
    """Make items the whole of one story, and update their counts. One item is no story."""
    visible_count = sum(item.status is ContentStatus.LIVE for item in items)
    for item in items:
        item.story_id = story_id if len(items) > 1 else None
        item.additional_source_count = max(visible_count - 1, 0)


async def group_into_stories(session: AsyncSession, new_item_ids: Collection[UUID]) -> None:
    """Add each new item to the story of its most similar item, if it fits the whole story."""
    pairs = await session.exec(SIMILAR_PAIRS_STATEMENT, params={"item_ids": list(new_item_ids)})
    for item_id, candidate_id in pairs.all():
        item = await session.get_one(ContentItem, item_id)
        if item.story_id:
            continue
        candidate = await session.get_one(ContentItem, candidate_id)
        story_items = await list_story_items(session, candidate)
        member_names = await list_member_names(session, item.artist_ids)
        if all(can_share_story(item, story_item, member_names) for story_item in story_items):
            assign_story([*story_items, item], candidate.story_id or uuid4())
    await session.flush()


async def recount_story(session: AsyncSession, item: ContentItem) -> None:
    """Call this after a change to item.status."""
    assign_story(await list_story_items(session, item), item.story_id)


async def remove_from_story(session: AsyncSession, item: ContentItem) -> None:
    """Only new items are grouped, so item does not return to the story."""
    story_items = await list_story_items(session, item)
    assign_story([other for other in story_items if other.id != item.id], item.story_id)
    assign_story([item], None)
