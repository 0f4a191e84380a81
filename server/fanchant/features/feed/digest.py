"""The catch-up digest: each artist's top items since a given time."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.database import ColumnSelect, fetch_dicts, select_columns
from fanchant.features.content.queries import LATEST_TREND_SCORE, select_content_items
from fanchant.features.content.schemas import ContentItemOutput
from fanchant.features.feed.queries import FEED_ARTISTS, NOW, VIEWER_ID, FeedScope
from fanchant.features.feed.schemas import DigestSection
from fanchant.features.feed_controls.conditions import is_allowed_for_artist, is_unmuted
from fanchant.models.content import ContentArtistLink, ContentItem
from fanchant.models.sources import SourceType

ITEMS_PER_ARTIST = 3
# More than ITEMS_PER_ARTIST, because stories that an earlier artist shows are dropped afterwards.
CANDIDATES_PER_ARTIST = 10
MAXIMUM_PERIOD = timedelta(days=7)

STORY_KEY = func.coalesce(ContentItem.story_id, ContentItem.id)
RANKING = (
    (col(ContentItem.source_type) == SourceType.OFFICIAL).desc(),
    LATEST_TREND_SCORE.desc(),
    col(ContentItem.published_at).desc(),
)


def select_new_items() -> ColumnSelect:
    """Select each artist's items after the parameter since, ranked per artist and per story."""
    artist_id = FEED_ARTISTS.c.id
    rank_in_artist = func.row_number().over(partition_by=artist_id, order_by=RANKING)
    rank_in_story = func.row_number().over(partition_by=(artist_id, STORY_KEY), order_by=RANKING)
    return (
        select_columns(
            ContentArtistLink.artist_id,
            ContentArtistLink.item_id,
            rank_in_artist.label("rank_in_artist"),
            rank_in_story.label("rank_in_story"),
            func.count().over(partition_by=artist_id).label("new_item_count"),
        )
        .join_from(FEED_ARTISTS, ContentArtistLink, artist_id == ContentArtistLink.artist_id)
        .join(ContentItem)
        .where(
            col(ContentArtistLink.published_at) > bindparam("since"),
            is_unmuted(VIEWER_ID, NOW),
            is_allowed_for_artist(VIEWER_ID, artist_id),
        )
    )


def select_digest_candidates() -> ColumnSelect:
    items = select_new_items().subquery("new_items")
    rank = func.row_number().over(partition_by=items.c.artist_id, order_by=items.c.rank_in_artist)
    stories = (
        select_columns(*items.c, rank.label("rank"))
        .where(items.c.rank_in_story == 1)
        .subquery("stories")
    )
    return (
        select_content_items(
            VIEWER_ID, stories.c.artist_id, stories.c.new_item_count, STORY_KEY.label("story_key")
        )
        .join_from(ContentItem, stories, stories.c.item_id == ContentItem.id)
        .where(stories.c.rank <= CANDIDATES_PER_ARTIST)
        # Quiet artists come first, because the feed buries them.
        .order_by(stories.c.new_item_count, stories.c.artist_id, stories.c.rank)
    )


DIGEST_STATEMENT = select_digest_candidates()


def build_sections(rows: Sequence[dict[str, Any]]) -> list[DigestSection]:
    sections: dict[str, DigestSection] = {}
    shown_story_keys: set[UUID] = set()
    for row in rows:
        artist_id = row["artist_id"]
        if row["story_key"] in shown_story_keys:
            continue
        if artist_id not in sections:
            sections[artist_id] = DigestSection(
                artist_id=artist_id, new_item_count=row["new_item_count"], items=[]
            )
        section = sections[artist_id]
        if len(section.items) < ITEMS_PER_ARTIST:
            section.items.append(ContentItemOutput.model_validate(row))
            shown_story_keys.add(row["story_key"])
    return list(sections.values())


async def get_digest_sections(
    session: AsyncSession, scope: FeedScope, *, since: datetime
) -> list[DigestSection]:
    bounded_since = min(max(since, scope["now"] - MAXIMUM_PERIOD), scope["now"])
    rows = await fetch_dicts(session, DIGEST_STATEMENT, {**scope, "since": bounded_since})
    return build_sections(rows)
