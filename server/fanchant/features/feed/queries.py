"""The feed's statements, built once because building one costs more than running it.

Each takes every artist's first rows from an index, merges them, and only then joins the content.
The cost depends on the number of artists, not on the table size or the page number.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Any, TypedDict
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Subquery,
    any_,
    bindparam,
    func,
    literal_column,
    true,
    tuple_,
)
from sqlalchemy.orm import Mapped
from sqlmodel import col, select

from fanchant.access.content import IS_CONTENT_ITEM_VISIBLE
from fanchant.access.viewer import SESSION_USER_ID
from fanchant.api.pagination import PAGE_SIZE
from fanchant.database import ColumnSelect, select_columns
from fanchant.features.content.queries import LATEST_GENERATION, select_content_items
from fanchant.features.feed_controls.conditions import (
    is_allowed_for_artist,
    is_story_repeat,
    is_unmuted,
)
from fanchant.features.stories.queries import StoryItem
from fanchant.models.columns import STRING_ARRAY
from fanchant.models.content import ContentArtistLink, ContentItem
from fanchant.models.relationships import ArtistFollow
from fanchant.models.scores import ScoreSnapshot
from fanchant.statements import NOW

# The extra row shows that another page exists.
ROW_COUNT = PAGE_SIZE + 1
CANDIDATE_COUNT = 48

GENERATION = func.coalesce(bindparam("generation", type_=Integer()), LATEST_GENERATION)
HAS_VIEWER = SESSION_USER_ID.is_not(None).label("has_viewer")

FOLLOWED_ARTIST_IDS = (
    select(func.array_agg(ArtistFollow.artist_id))
    .where(col(ArtistFollow.user_id) == SESSION_USER_ID)
    .scalar_subquery()
)
FEED_ARTISTS = (
    func.unnest(func.coalesce(bindparam("artist_ids", type_=STRING_ARRAY), FOLLOWED_ARTIST_IDS))
    .table_valued("id")
    .render_derived("feed_artists")
)


class FeedScope(TypedDict):
    """The bind parameters that the feed and the digest share."""

    session_id: UUID | None
    # None stands for the artists that the viewer follows.
    artist_ids: list[str] | None
    now: datetime


@dataclass(frozen=True)
class FeedStatements:
    """Two statements for the same page."""

    # Filters only the first CANDIDATE_COUNT index rows, so it can return too few.
    bounded: ColumnSelect
    # Filters each artist's rows until they fill a page, which reads many more items.
    exhaustive: ColumnSelect


def take_first_rows(rows: ColumnSelect, row_count: int) -> ColumnSelect:
    columns = rows.selected_columns
    # A literal limit lets PostgreSQL reuse the plan.
    limit = literal_column(str(row_count), Integer())
    return rows.order_by(columns.sort_key.desc(), columns.item_id.desc()).limit(limit)


def merge_artists(artist_rows: ColumnSelect, row_count: int) -> ColumnSelect:
    first_rows = take_first_rows(artist_rows, row_count).lateral()
    return select_columns(*first_rows.c).join_from(FEED_ARTISTS, first_rows, true())


def filter_rows(index_rows: ColumnSelect, *story_conditions: ColumnElement[bool]) -> ColumnSelect:
    rows = index_rows.subquery()
    is_story_item_allowed = is_allowed_for_artist(SESSION_USER_ID, rows.c.artist_id, StoryItem)
    return (
        select_columns(rows.c.sort_key, rows.c.item_id)
        .join(ContentItem, col(ContentItem.id) == rows.c.item_id)
        .where(
            # An editor may have hidden or retagged an item since a score snapshot.
            IS_CONTENT_ITEM_VISIBLE,
            rows.c.artist_id == any_(col(ContentItem.artist_ids)),
            is_allowed_for_artist(SESSION_USER_ID, rows.c.artist_id),
            is_unmuted(SESSION_USER_ID, NOW),
            ~is_story_repeat(SESSION_USER_ID, NOW, is_story_item_allowed, *story_conditions),
        )
    )


def select_index_rows(
    index: type[ContentArtistLink | ScoreSnapshot], sort_key: Mapped[Any]
) -> ColumnSelect:
    """Select one artist's rows below the cursor."""
    cursor_key = tuple_(bindparam("last_sort_key"), bindparam("last_item_id"))
    return (
        select_columns(sort_key.label("sort_key"), index.item_id, index.artist_id)
        .where(
            index.artist_id == FEED_ARTISTS.c.id, tuple_(sort_key, col(index.item_id)) < cursor_key
        )
        .correlate(FEED_ARTISTS)
    )


def build_statements(
    index_rows: ColumnSelect,
    select_items: Callable[[Subquery], ColumnSelect],
    *story_conditions: ColumnElement[bool],
) -> FeedStatements:
    """story_conditions repeat the filters of index_rows on StoryItem."""

    def select_page(filtered_rows: ColumnSelect) -> ColumnSelect:
        page = take_first_rows(filtered_rows.distinct(), ROW_COUNT).subquery("page")
        return (
            select_items(page)
            .join_from(ContentItem, page, page.c.item_id == ContentItem.id)
            .order_by(page.c.sort_key.desc(), page.c.item_id.desc())
        )

    candidates = take_first_rows(merge_artists(index_rows, CANDIDATE_COUNT), CANDIDATE_COUNT)
    return FeedStatements(
        bounded=select_page(filter_rows(candidates, *story_conditions)),
        exhaustive=select_page(
            merge_artists(filter_rows(index_rows, *story_conditions), ROW_COUNT)
        ),
    )


def select_recent_items(_page: Subquery) -> ColumnSelect:
    return select_content_items(SESSION_USER_ID, HAS_VIEWER)


def select_popular_items(page: Subquery) -> ColumnSelect:
    return select_content_items(
        SESSION_USER_ID, HAS_VIEWER, GENERATION.label("generation"), trend_score=page.c.sort_key
    )


LINK_ROWS = select_index_rows(ContentArtistLink, col(ContentArtistLink.published_at))
SNAPSHOT_ROWS = select_index_rows(ScoreSnapshot, col(ScoreSnapshot.trend_score))

ALL_ITEMS_STATEMENTS = build_statements(LINK_ROWS, select_recent_items)
MEDIA_KIND_STATEMENTS = build_statements(
    LINK_ROWS.where(col(ContentArtistLink.media_kind) == bindparam("media_kind")),
    select_recent_items,
    col(StoryItem.media_kind) == bindparam("media_kind"),
)
POPULAR_STATEMENTS = build_statements(
    SNAPSHOT_ROWS.where(ScoreSnapshot.generation == GENERATION), select_popular_items
)
