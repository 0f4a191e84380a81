"""The catch-up digest: each artist's top items since a given time."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, true
from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.viewer import SESSION_USER_ID, Viewer
from fanchant.database import ColumnSelect, select_columns
from fanchant.features.content.queries import LATEST_TREND_SCORE
from fanchant.features.content.service import get_content_items
from fanchant.features.feed.queries import FEED_ARTISTS, FeedScope
from fanchant.features.feed.schemas import DigestSection
from fanchant.features.feed_controls.conditions import is_allowed_for_artist, is_unmuted
from fanchant.models.content import ContentArtistLink, ContentItem
from fanchant.models.sources import SourceType
from fanchant.statements import NOW, fetch_dicts

ITEMS_PER_ARTIST = 3
# More than ITEMS_PER_ARTIST, because stories that an earlier artist shows are dropped afterwards.
CANDIDATES_PER_ARTIST = 10
MAXIMUM_PERIOD = timedelta(days=7)

Candidate = dict[str, Any]

STORY_KEY = func.coalesce(ContentItem.story_id, ContentItem.id)
RANKING = (
    (col(ContentItem.source_type) == SourceType.OFFICIAL).desc(),
    LATEST_TREND_SCORE.desc(),
    col(ContentItem.published_at).desc(),
)


def select_new_items() -> ColumnSelect:
    """Select and rank one artist's items after the parameter since."""
    return (
        select_columns(
            ContentItem.id,
            STORY_KEY.label("story_key"),
            func.row_number().over(order_by=RANKING).label("rank"),
            func.count().over().label("new_item_count"),
        )
        .join_from(ContentArtistLink, ContentItem)
        .where(
            ContentArtistLink.artist_id == FEED_ARTISTS.c.id,
            col(ContentArtistLink.published_at) > bindparam("since"),
            is_unmuted(SESSION_USER_ID, NOW),
            is_allowed_for_artist(SESSION_USER_ID, col(ContentArtistLink.artist_id)),
        )
        .correlate(FEED_ARTISTS)
    )


def select_digest_candidates() -> ColumnSelect:
    """Select the top item of each artist's top stories."""
    items = select_new_items().lateral("new_items")
    stories = (
        select_columns(*items.c)
        .ext(distinct_on(items.c.story_key))
        .order_by(items.c.story_key, items.c.rank)
        .lateral("stories")
    )
    top_stories = select_columns(*stories.c).order_by(stories.c.rank).limit(CANDIDATES_PER_ARTIST)
    candidates = top_stories.lateral("candidates")
    return (
        select_columns(FEED_ARTISTS.c.id.label("artist_id"), *candidates.c)
        .join_from(FEED_ARTISTS, candidates, true())
        # Artists with few items come first, because the feed rarely shows them.
        .order_by(candidates.c.new_item_count, FEED_ARTISTS.c.id, candidates.c.rank)
    )


CANDIDATES_STATEMENT = select_digest_candidates()


def choose_candidates(candidates: Sequence[Candidate]) -> dict[str, list[Candidate]]:
    """Map each artist to its first candidates whose story no earlier artist shows."""
    chosen_by_artist_id: dict[str, list[Candidate]] = defaultdict(list)
    shown_story_keys: set[UUID] = set()
    for candidate in candidates:
        if candidate["story_key"] in shown_story_keys:
            continue
        chosen = chosen_by_artist_id[candidate["artist_id"]]
        if len(chosen) < ITEMS_PER_ARTIST:
            chosen.append(candidate)
            shown_story_keys.add(candidate["story_key"])
    return chosen_by_artist_id


async def get_digest_sections(
    session: AsyncSession,
    viewer: Viewer | None,
    *,
    artist_ids: list[str] | None,
    since: datetime,
    now: datetime,
) -> list[DigestSection]:
    session_id, viewer_id = (viewer.session_id, viewer.user_id) if viewer else (None, None)
    scope = FeedScope(session_id=session_id, artist_ids=artist_ids, now=now)
    bounded_since = min(max(since, now - MAXIMUM_PERIOD), now)
    candidates = await fetch_dicts(session, CANDIDATES_STATEMENT, **scope, since=bounded_since)
    chosen_by_artist_id = choose_candidates(candidates)
    item_ids = [row["id"] for rows in chosen_by_artist_id.values() for row in rows]
    items = await get_content_items(session, item_ids, viewer_id=viewer_id)
    return [
        DigestSection(
            artist_id=artist_id,
            new_item_count=rows[0]["new_item_count"],
            # An editor can hide an item between the two statements.
            items=[items[row["id"]] for row in rows if row["id"] in items],
        )
        for artist_id, rows in chosen_by_artist_id.items()
    ]
