from uuid import UUID

from sqlalchemy import or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.content import IS_CONTENT_ITEM_VISIBLE
from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.stories.queries import StoryItem
from fanchant.features.stories.schemas import StoryCoverageOutput, StoryItemOutput
from fanchant.models.content import ContentItem
from fanchant.models.sources import SourceType


async def get_story_coverage(session: AsyncSession, item_id: UUID) -> StoryCoverageOutput:
    story_id = select(StoryItem.story_id).where(StoryItem.id == item_id).scalar_subquery()
    rows = await session.exec(
        select_columns(
            ContentItem.id,
            ContentItem.url,
            ContentItem.title,
            ContentItem.source_name,
            ContentItem.source_type,
            ContentItem.published_at,
        )
        .where(
            or_(col(ContentItem.id) == item_id, col(ContentItem.story_id) == story_id),
            IS_CONTENT_ITEM_VISIBLE,
        )
        .order_by(col(ContentItem.published_at), col(ContentItem.id))
    )
    items = [StoryItemOutput.model_validate(row) for row in rows]
    if all(item.id != item_id for item in items):
        raise NotFoundError(f"item_id={item_id} does not exist or is hidden")
    return StoryCoverageOutput(
        items=items,
        has_official_source=any(item.source_type is SourceType.OFFICIAL for item in items),
    )
