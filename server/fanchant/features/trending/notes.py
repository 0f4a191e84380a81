"""The editors' commentary on content items."""

from uuid import UUID

from pydantic import AwareDatetime
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.features.content.queries import select_content_items
from fanchant.features.content.schemas import ContentItemOutput
from fanchant.features.content.service import get_content_item
from fanchant.models.content import ContentItem

NEWEST_FIRST = SortOrder(
    [col(ContentItem.published_at), col(ContentItem.id)], tuple[AwareDatetime, UUID]
)

NOTED_ITEMS_STATEMENT = select_content_items(None).where(col(ContentItem.editor_note).is_not(None))


async def list_noted_items(session: AsyncSession, *, cursor: str | None) -> Page[ContentItemOutput]:
    return await fetch_page(
        session,
        NOTED_ITEMS_STATEMENT,
        order=NEWEST_FIRST,
        cursor=cursor,
        build_item=ContentItemOutput.model_validate,
    )


async def set_editor_note(
    session: AsyncSession, item_id: UUID, note: str | None
) -> ContentItemOutput:
    await session.exec(
        update(ContentItem).where(col(ContentItem.id) == item_id).values(editor_note=note)
    )
    return await get_content_item(session, item_id, viewer_id=None)
