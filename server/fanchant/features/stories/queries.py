from sqlalchemy import ColumnElement, or_
from sqlalchemy.orm import aliased
from sqlmodel import col, select

from fanchant.models.content import ContentItem, ContentStatus

StoryItem = aliased(ContentItem, name="story_item")


def is_first_item_of_story(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    """Match a ContentItem that has no story, or is its story's earliest visible item.

    conditions, written on StoryItem, narrow what counts as visible, as a viewer's mutes do.
    """
    first_item_id = (
        select(StoryItem.id)
        .where(
            StoryItem.story_id == ContentItem.story_id,
            StoryItem.status == ContentStatus.LIVE,
            *conditions,
        )
        .order_by(col(StoryItem.published_at), col(StoryItem.id))
        .limit(1)
        .correlate_except(StoryItem)
        .scalar_subquery()
    )
    return or_(col(ContentItem.story_id).is_(None), col(ContentItem.id) == first_item_id)


IS_FIRST_ITEM_OF_STORY = is_first_item_of_story()
