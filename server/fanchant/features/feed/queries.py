"""The feed's statements, built once because building one costs more than running it.

Each takes every artist's first page from an index, merges those pages, and only then joins the
content. The cost depends on the number of artists, not on the table size or the page number.
"""

from typing import Any

from sqlalchemy import (
    Integer,
    Select,
    Subquery,
    Uuid,
    any_,
    bindparam,
    func,
    literal_column,
    true,
    tuple_,
)
from sqlmodel import col, select

from fanchant.access.content import IS_CONTENT_ITEM_VISIBLE
from fanchant.api.pagination import PAGE_SIZE
from fanchant.database import ColumnSelect, select_columns
from fanchant.features.content.queries import LATEST_GENERATION, select_content_items
from fanchant.models.columns import STRING_ARRAY
from fanchant.models.content import ContentArtistLink, ContentItem
from fanchant.models.relationships import ArtistFollow
from fanchant.models.scores import ScoreSnapshot

# The extra row shows that another page exists. A literal lets PostgreSQL reuse the plan.
ROW_LIMIT = literal_column(str(PAGE_SIZE + 1), Integer())

VIEWER_ID = bindparam("viewer_id", type_=Uuid())
GENERATION = func.coalesce(bindparam("generation", type_=Integer()), LATEST_GENERATION)

FOLLOWED_ARTIST_IDS = (
    select(func.array_agg(ArtistFollow.artist_id))
    .where(col(ArtistFollow.user_id) == VIEWER_ID)
    .scalar_subquery()
)
FEED_ARTISTS = (
    func.unnest(func.coalesce(bindparam("artist_ids", type_=STRING_ARRAY), FOLLOWED_ARTIST_IDS))
    .table_valued("id")
    .render_derived("feed_artists")
)


def merge_artist_pages(artist_index: Select[Any, Any]) -> Subquery:
    """Merge the (sort key, item_id) rows that artist_index selects for each of FEED_ARTISTS."""
    sort_key, item_id = artist_index.selected_columns
    cursor_key = tuple_(
        bindparam("last_sort_key", type_=sort_key.type), bindparam("last_item_id", type_=Uuid())
    )
    artist_page = (
        artist_index.where(tuple_(sort_key, item_id) < cursor_key)
        .order_by(sort_key.desc(), item_id.desc())
        .limit(ROW_LIMIT)
        .lateral("artist_page")
    )
    return (
        select_columns(*artist_page.c)
        .join_from(FEED_ARTISTS, artist_page, true())
        .distinct()
        .order_by(*(column.desc() for column in artist_page.c))
        .limit(ROW_LIMIT)
        .subquery("page")
    )


def select_recent_items(*, filters_media_kind: bool) -> ColumnSelect:
    links = select(ContentArtistLink.published_at, ContentArtistLink.item_id).where(
        ContentArtistLink.artist_id == FEED_ARTISTS.c.id
    )
    if filters_media_kind:
        links = links.where(col(ContentArtistLink.media_kind) == bindparam("media_kind"))
    page = merge_artist_pages(links)
    return (
        select_content_items(VIEWER_ID)
        .join(page, page.c.item_id == ContentItem.id)
        .order_by(page.c.published_at.desc(), page.c.item_id.desc())
    )


def select_popular_items() -> ColumnSelect:
    # An editor may have hidden or retagged an item since the snapshot.
    snapshots = (
        select(ScoreSnapshot.trend_score, ScoreSnapshot.item_id)
        .join(ContentItem, col(ContentItem.id) == ScoreSnapshot.item_id)
        .where(
            ScoreSnapshot.generation == GENERATION,
            ScoreSnapshot.artist_id == FEED_ARTISTS.c.id,
            ScoreSnapshot.artist_id == any_(col(ContentItem.artist_ids)),
            IS_CONTENT_ITEM_VISIBLE,
        )
    )
    page = merge_artist_pages(snapshots)
    return (
        select_content_items(
            VIEWER_ID, GENERATION.label("generation"), trend_score=page.c.trend_score
        )
        .join(page, page.c.item_id == ContentItem.id)
        .order_by(page.c.trend_score.desc(), page.c.item_id.desc())
    )


ALL_ITEMS_STATEMENT = select_recent_items(filters_media_kind=False)
MEDIA_KIND_STATEMENT = select_recent_items(filters_media_kind=True)
POPULAR_STATEMENT = select_popular_items()
