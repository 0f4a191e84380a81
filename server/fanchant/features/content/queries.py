"""The select behind every list of content items."""

from typing import Any

from sqlalchemy import SQLColumnExpression, func
from sqlalchemy.orm import aliased
from sqlmodel import col, select

from fanchant.access.content import IS_CONTENT_ITEM_VISIBLE
from fanchant.access.viewer import UserIdExpression
from fanchant.database import ColumnSelect, select_columns
from fanchant.models.bookmarks import Bookmark
from fanchant.models.content import ContentItem
from fanchant.models.likes import Like
from fanchant.models.scores import ScoreGeneration, ScoreSnapshot

LATEST_GENERATION = select(func.max(ScoreGeneration.generation)).scalar_subquery()

LatestSnapshot = aliased(ScoreSnapshot, name="latest_snapshot")
# 0 for an item that is newer than the latest snapshot or older than its window.
LATEST_TREND_SCORE = func.coalesce(
    select(func.max(LatestSnapshot.trend_score))
    .where(LatestSnapshot.generation == LATEST_GENERATION, LatestSnapshot.item_id == ContentItem.id)
    .scalar_subquery(),
    0.0,
)


def has_viewer_row(
    table: type[Like | Bookmark], viewer_id: UserIdExpression
) -> SQLColumnExpression[bool]:
    # Unlike EXISTS, a scalar subquery is never planned as a hash of all the viewer's rows.
    return (
        select(table.user_id)
        .where(table.content_item_id == ContentItem.id, col(table.user_id) == viewer_id)
        .correlate(ContentItem)
        .scalar_subquery()
        .is_not(None)
    )


def select_content_items(
    viewer_id: UserIdExpression,
    *extra_columns: Any,
    trend_score: SQLColumnExpression[float] = LATEST_TREND_SCORE,
) -> ColumnSelect:
    """Select the visible items, with one column per field of ContentItemOutput."""
    return select_columns(
        ContentItem.id,
        ContentItem.url,
        ContentItem.source_id,
        ContentItem.source_name,
        ContentItem.source_type,
        ContentItem.media_kind,
        ContentItem.title,
        ContentItem.summary,
        ContentItem.thumb_url,
        ContentItem.media_url,
        ContentItem.embed_url,
        ContentItem.artist_ids,
        ContentItem.hashtags,
        ContentItem.published_at,
        ContentItem.like_count,
        ContentItem.comment_count,
        ContentItem.additional_source_count,
        ContentItem.editor_note,
        trend_score.label("trend_score"),
        has_viewer_row(Like, viewer_id).label("is_liked"),
        has_viewer_row(Bookmark, viewer_id).label("is_saved"),
        *extra_columns,
    ).where(IS_CONTENT_ITEM_VISIBLE)
