"""The catch-up digest: each artist's top items since a given time."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.database import ColumnSelect, select_columns
from fanchant.features.content.queries import LATEST_TREND_SCORE, select_content_items
from fanchant.features.content.schemas import ContentItemOutput
from fanchant.features.feed.queries import FEED_ARTISTS, NOW, VIEWER_ID, FeedScope
from fanchant.features.feed.schemas import DigestSection
from fanchant.features.feed_controls.conditions import is_allowed_for_artist, is_unmuted
from fanchant.models.content import ContentArtistLink, ContentItem
from fanchant.models.sources import SourceType

ITEMS_PER_ARTIST = 3
# More than ITEMS_PER_ARTIST, because repeats of a story are dropped afterwards.
CANDIDATES_PER_ARTIST = 10
MAXIMUM_PERIOD = timedelta(days=7)


def select_digest_candidates() -> ColumnSelect:
    ranking = (
        (col(ContentItem.source_type) == SourceType.OFFICIAL).desc(),
        LATEST_TREND_SCORE.desc(),
        col(ContentItem.published_at).desc(),
    )
    new_items = (
        select_columns(
            ContentArtistLink.artist_id,
            ContentArtistLink.item_id,
            func.row_number().over(partition_by=FEED_ARTISTS.c.id, order_by=ranking).label("rank"),
            func.count().over(partition_by=FEED_ARTISTS.c.id).label("new_item_count"),
        )
        .join_from(
            FEED_ARTISTS, ContentArtistLink, FEED_ARTISTS.c.id == ContentArtistLink.artist_id
        )
        .join(ContentItem)
        .where(
            col(ContentArtistLink.published_at) > bindparam("since"),
            is_unmuted(VIEWER_ID, NOW),
            is_allowed_for_artist(VIEWER_ID, FEED_ARTISTS.c.id),
        )
        .subquery("new_items")
    )
    story_key = func.coalesce(ContentItem.story_id, ContentItem.id).label("story_key")
    return (
        select_content_items(
            VIEWER_ID, new_items.c.artist_id, new_items.c.new_item_count, story_key
        )
        .join_from(ContentItem, new_items, new_items.c.item_id == ContentItem.id)
        .where(new_items.c.rank <= CANDIDATES_PER_ARTIST)
        # Quiet artists come first, because the feed buries them.
        .order_by(new_items.c.new_item_count, new_items.c.artist_id, new_items.c.rank)
    )


DIGEST_STATEMENT = select_digest_candidates()


def build_sections(rows: Sequence[Any]) -> list[DigestSection]:
    sections: dict[str, DigestSection] = {}
    shown_story_keys: set[UUID] = set()
    for row in rows:
        if row.story_key in shown_story_keys:
            continue
        section = sections.setdefault(
            row.artist_id,
            DigestSection(artist_id=row.artist_id, new_item_count=row.new_item_count, items=[]),
        )
        if len(section.items) < ITEMS_PER_ARTIST:
            section.items.append(ContentItemOutput.model_validate(row))
            shown_story_keys.add(row.story_key)
    return list(sections.values())


async def get_digest_sections(
    session: AsyncSession, scope: FeedScope, *, since: datetime
) -> list[DigestSection]:
    bounded_since = min(max(since, scope["now"] - MAXIMUM_PERIOD), scope["now"])
    result = await session.exec(DIGEST_STATEMENT, params={**scope, "since": bounded_since})
    return build_sections(result.all())
