"""A story is news about the same artists, within 48 hours, with near-identical headlines.

It has at most one item per source, because an outlet's similar headlines are a series.
"""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import any_, bindparam, case, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.database import ColumnSelect, select_columns
from fanchant.features.stories.headlines import have_conflicting_details
from fanchant.models.artists import ENTERTAINMENT_ARTIST_ID, ArtistMember
from fanchant.models.content import ContentArtistLink, ContentItem, ContentStatus, MediaKind
from fanchant.models.sources import SourceType

STORY_WINDOW = timedelta(hours=48)
MINIMUM_SIMILARITY = 0.6
# Entertainment is many people, so the tag says nothing and the headlines must agree more.
MINIMUM_ENTERTAINMENT_SIMILARITY = 0.75

# Outside news, and official items of any kind, because a notice is often a picture.
IS_REPORT = (col(ContentItem.source_type) == SourceType.OFFICIAL) | (
    (col(ContentItem.media_kind) == MediaKind.NEWS)
    & (col(ContentItem.source_type) != SourceType.EDITORIAL)
)


def select_similar_pairs() -> ColumnSelect:
    """Select (new item id, stored item id), most similar first, for the parameter item_ids."""
    reports = select_columns(
        ContentItem.id,
        ContentItem.title,
        ContentItem.source_name,
        ContentItem.published_at,
        ContentItem.artist_ids,
        col(ContentItem.artist_ids)[1].label("first_artist_id"),
    ).where(IS_REPORT)
    new = reports.where(col(ContentItem.id) == any_(bindparam("item_ids"))).cte("new_reports")
    periods = (
        select_columns(
            new.c.first_artist_id,
            (func.min(new.c.published_at) - STORY_WINDOW).label("start_time"),
            (func.max(new.c.published_at) + STORY_WINDOW).label("end_time"),
        )
        .group_by(new.c.first_artist_id)
        .subquery("periods")
    )
    # The feed's index yields each artist's candidates once, whatever the table's size.
    candidate_ids = select(ContentArtistLink.item_id).where(
        ContentArtistLink.artist_id == periods.c.first_artist_id,
        col(ContentArtistLink.published_at).between(periods.c.start_time, periods.c.end_time),
        col(ContentArtistLink.item_id).not_in(select(new.c.id)),
    )
    stored = (
        reports.where(col(ContentItem.id).in_(candidate_ids))
        .cte("stored_reports")
        .prefix_with("MATERIALIZED")
    )
    similarity = func.similarity(new.c.title, stored.c.title)
    minimum_similarity = case(
        (new.c.first_artist_id == ENTERTAINMENT_ARTIST_ID, MINIMUM_ENTERTAINMENT_SIMILARITY),
        else_=MINIMUM_SIMILARITY,
    )
    return (
        select_columns(new.c.id, stored.c.id)
        .where(
            new.c.source_name != stored.c.source_name,
            new.c.artist_ids.contains(stored.c.artist_ids),
            stored.c.artist_ids.contains(new.c.artist_ids),
            (new.c.published_at - stored.c.published_at).between(-STORY_WINDOW, STORY_WINDOW),
            similarity >= minimum_similarity,
        )
        .order_by(similarity.desc())
    )


SIMILAR_PAIRS_STATEMENT = select_similar_pairs()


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
