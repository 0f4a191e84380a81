from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func
from sqlmodel import col, delete, insert
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.content import IS_CONTENT_ITEM_VISIBLE
from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.content.queries import select_content_items
from fanchant.features.content.schemas import ContentItemOutput
from fanchant.models.content import ContentArtistLink, ContentItem

ITEMS_STATEMENT = select_content_items(bindparam("viewer_id")).where(
    col(ContentItem.id) == any_(bindparam("item_ids", type_=ARRAY(Uuid)))
)


async def get_content_items(
    session: AsyncSession, item_ids: Collection[UUID], *, viewer_id: UUID | None
) -> dict[UUID, ContentItemOutput]:
    """Map each visible item of item_ids to its output."""
    params = {"viewer_id": viewer_id, "item_ids": list(item_ids)}
    rows = await session.exec(ITEMS_STATEMENT, params=params)
    return {item.id: item for item in map(ContentItemOutput.model_validate, rows)}


async def get_content_item(
    session: AsyncSession, item_id: UUID, *, viewer_id: UUID | None
) -> ContentItemOutput:
    items = await get_content_items(session, [item_id], viewer_id=viewer_id)
    if item_id not in items:
        raise NotFoundError(f"item_id={item_id} does not exist or is hidden")
    return items[item_id]


async def rebuild_artist_links(session: AsyncSession, item_ids: Collection[UUID]) -> None:
    """Update the feed's index after a change to artist_ids, media_kind, published_at or status."""
    await session.flush()
    await session.exec(
        delete(ContentArtistLink).where(col(ContentArtistLink.item_id).in_(item_ids))
    )
    links = select_columns(
        func.unnest(ContentItem.artist_ids),
        ContentItem.published_at,
        ContentItem.id,
        ContentItem.media_kind,
    ).where(col(ContentItem.id).in_(item_ids), IS_CONTENT_ITEM_VISIBLE)
    await session.exec(
        insert(ContentArtistLink).from_select(
            ["artist_id", "published_at", "item_id", "media_kind"], links.distinct()
        )
    )
