"""Statements that rank items of all artists by one generation of the score snapshots."""

from sqlalchemy import (
    ColumnElement,
    Float,
    Integer,
    Uuid,
    bindparam,
    exists,
    literal_column,
    tuple_,
)
from sqlmodel import col, select

from fanchant.access.content import IS_CONTENT_ITEM_VISIBLE
from fanchant.api.pagination import PAGE_SIZE
from fanchant.database import ColumnSelect
from fanchant.features.content.queries import LATEST_GENERATION, select_content_items
from fanchant.features.feed_controls.conditions import is_story_repeat, is_unmuted
from fanchant.models.columns import STRING_ARRAY
from fanchant.models.content import ContentItem
from fanchant.models.scores import ScoreSnapshot
from fanchant.statements import NOW, VIEWER_ID

TRENDING_ITEM_COUNT = 50

LAST_ITEM_ID = bindparam("last_item_id", type_=Uuid())
# The subquery hides the value from the planner, which takes a generation that is newer than its
# statistics for empty, and then scans all of it for a rare hashtag.
CURSOR_GENERATION = select(bindparam("generation", type_=Integer())).scalar_subquery()
IS_CURSOR_GENERATION = col(ScoreSnapshot.generation) == CURSOR_GENERATION
HAS_HASHTAGS = col(ContentItem.hashtags).contains(bindparam("hashtags", type_=STRING_ARRAY))


def select_top_scored_items(*conditions: ColumnElement[bool], row_count: int) -> ColumnSelect:
    # DISTINCT merges the snapshot rows of an item that has several artists.
    top_scores = (
        select(ScoreSnapshot.trend_score, ScoreSnapshot.item_id)
        .join(ContentItem, col(ContentItem.id) == ScoreSnapshot.item_id)
        .where(IS_CONTENT_ITEM_VISIBLE, *conditions)
        .distinct()
        .order_by(col(ScoreSnapshot.trend_score).desc(), col(ScoreSnapshot.item_id).desc())
        .limit(literal_column(str(row_count), Integer()))
        .subquery("top_scores")
    )
    return (
        select_content_items(VIEWER_ID, trend_score=top_scores.c.trend_score)
        .join(top_scores, top_scores.c.item_id == ContentItem.id)
        .order_by(top_scores.c.trend_score.desc(), top_scores.c.item_id.desc())
    )


TRENDING_STATEMENT = select_top_scored_items(
    col(ScoreSnapshot.generation) == LATEST_GENERATION,
    col(ContentItem.published_at) >= bindparam("window_start"),
    is_unmuted(VIEWER_ID, NOW),
    ~is_story_repeat(VIEWER_ID, NOW),
    row_count=TRENDING_ITEM_COUNT,
)

SCORED_HASHTAG_STATEMENT = select_top_scored_items(
    IS_CURSOR_GENERATION,
    HAS_HASHTAGS,
    tuple_(col(ScoreSnapshot.trend_score), col(ScoreSnapshot.item_id))
    < tuple_(bindparam("last_trend_score", type_=Float()), LAST_ITEM_ID),
    row_count=PAGE_SIZE + 1,
)

# Items that are older than the generation's window, or that arrived after it was computed.
UNSCORED_HASHTAG_STATEMENT = (
    select_content_items(VIEWER_ID, trend_score=literal_column("0", Float()))
    .where(
        HAS_HASHTAGS,
        ~exists().where(IS_CURSOR_GENERATION, col(ScoreSnapshot.item_id) == ContentItem.id),
        tuple_(col(ContentItem.published_at), col(ContentItem.id))
        < tuple_(bindparam("last_published_at"), LAST_ITEM_ID),
    )
    .order_by(col(ContentItem.published_at).desc(), col(ContentItem.id).desc())
    .limit(bindparam("unscored_row_count"))
)
