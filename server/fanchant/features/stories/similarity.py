"""Finds the stored items that may report the same story as a new item."""

from datetime import timedelta

from sqlalchemy import case, func
from sqlmodel import col, select

from fanchant.database import ColumnSelect, select_columns
from fanchant.features.content.service import IS_IN_ITEM_IDS
from fanchant.models.artists import ENTERTAINMENT_ARTIST_ID
from fanchant.models.content import ContentArtistLink, ContentItem, MediaKind
from fanchant.models.sources import SourceType

STORY_WINDOW = timedelta(hours=48)
MINIMUM_SIMILARITY = 0.6
# Entertainment covers many people, so only the headlines show that the subject is the same.
MINIMUM_ENTERTAINMENT_SIMILARITY = 0.75

# External news, and official items of any kind, because a notice is often a picture.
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
    new = reports.where(IS_IN_ITEM_IDS).cte("new_reports")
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
