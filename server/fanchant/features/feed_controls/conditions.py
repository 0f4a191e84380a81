"""A viewer's feed controls as SQL conditions. Their subqueries run once per statement."""

from datetime import datetime
from typing import TypeAlias

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, func, or_
from sqlmodel import col, select

from fanchant.access.viewer import UserIdExpression
from fanchant.features.stories.queries import StoryItem, is_first_item_of_story
from fanchant.models.content import ContentItem
from fanchant.models.feed_controls import FeedPreference, Mute
from fanchant.models.sources import SourceType

TimeExpression: TypeAlias = datetime | SQLColumnExpression[datetime]


def is_active_mute(viewer_id: UserIdExpression, now: TimeExpression) -> ColumnElement[bool]:
    return and_(
        col(Mute.user_id) == viewer_id,
        or_(col(Mute.expires_at).is_(None), col(Mute.expires_at) > now),
    )


def is_unmuted(
    viewer_id: UserIdExpression, now: TimeExpression, item: type[ContentItem] = ContentItem
) -> ColumnElement[bool]:
    source_ids = select(Mute.source_id).where(is_active_mute(viewer_id, now))
    pattern = select(func.string_agg(Mute.word_pattern, "|")).where(is_active_mute(viewer_id, now))
    text = func.lower(func.concat_ws(" ", item.title, item.summary))
    # Either comparison can be null, which also means unmuted.
    return or_(
        col(item.source_id).in_(source_ids), text.regexp_match(pattern.scalar_subquery())
    ).is_not(True)


def is_allowed_for_artist(
    viewer_id: UserIdExpression,
    artist_id: SQLColumnExpression[str],
    item: type[ContentItem] = ContentItem,
) -> ColumnElement[bool]:
    official_only_ids = select(func.unnest(FeedPreference.official_only_artist_ids)).where(
        col(FeedPreference.user_id) == viewer_id
    )
    return or_(col(item.source_type) == SourceType.OFFICIAL, artist_id.not_in(official_only_ids))


def is_story_repeat(
    viewer_id: UserIdExpression, now: TimeExpression, *conditions: ColumnElement[bool]
) -> ColumnElement[bool]:
    """Match a story's later items, for a viewer who groups stories and sees an earlier one.

    conditions are the list's own filters, written on StoryItem.
    """
    groups_stories = exists().where(
        col(FeedPreference.user_id) == viewer_id, col(FeedPreference.groups_stories)
    )
    is_first = is_first_item_of_story(is_unmuted(viewer_id, now, StoryItem), *conditions)
    return and_(groups_stories, ~is_first)
