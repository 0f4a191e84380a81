from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import FromClause, Insert, func
from sqlmodel import col, delete, insert
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.content import IS_CONTENT_ITEM_VISIBLE
from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.content.queries import select_content_items
from fanchant.features.content.schemas import ContentItemOutput
from fanchant.models.content import ContentArtistLink, ContentItem
from fanchant.statements import VIEWER_ID, fetch_dicts, is_in_parameter, run_statement

BATCH_SIZE = 500

IS_IN_ITEM_IDS = is_in_parameter(ContentItem.id, "item_ids")

ITEMS_STATEMENT = select_content_items(VIEWER_ID).where(IS_IN_ITEM_IDS)

LINK_DELETE_STATEMENT = delete(ContentArtistLink).where(
    is_in_parameter(ContentArtistLink.item_id, "item_ids")
)
LINKED_COLUMNS = (
    col(ContentItem.artist_ids),
    col(ContentItem.published_at),
    col(ContentItem.id),
    col(ContentItem.media_kind),
)


def build_link_insert(items: FromClause) -> Insert:
    """Link each row of items, which has LINKED_COLUMNS, to its artists."""
    links = select_columns(
        func.unnest(items.c.artist_ids), items.c.published_at, items.c.id, items.c.media_kind
    )
    return insert(ContentArtistLink).from_select(
        ["artist_id", "published_at", "item_id", "media_kind"], links.distinct()
    )


LINK_INSERT_STATEMENT = build_link_insert(
    select_columns(*LINKED_COLUMNS).where(IS_IN_ITEM_IDS, IS_CONTENT_ITEM_VISIBLE).subquery()
)


async def get_content_items(
    session: AsyncSession, item_ids: Collection[UUID], *, viewer_id: UUID | None
) -> dict[UUID, ContentItemOutput]:
    """Map each visible item of item_ids to its output."""
    rows = await fetch_dicts(session, ITEMS_STATEMENT, viewer_id=viewer_id, item_ids=list(item_ids))
    return {item.id: item for item in map(ContentItemOutput.model_validate, rows)}


async def get_content_item(
    session: AsyncSession, item_id: UUID, *, viewer_id: UUID | None
) -> ContentItemOutput:
    items = await get_content_items(session, [item_id], viewer_id=viewer_id)
    if item_id not in items:
        raise NotFoundError(f"item_id={item_id} does not exist or is hidden")
    return items[item_id]


async def insert_artist_links(session: AsyncSession, item_ids: Collection[UUID]) -> None:
    """Add items that have no links yet to the feed's index."""
    await run_statement(session, LINK_INSERT_STATEMENT, item_ids=list(item_ids))


async def rebuild_artist_links(session: AsyncSession, item_ids: Collection[UUID]) -> None:
    """Update the feed's index after a change to artist_ids, media_kind, published_at or status."""
    await run_statement(session, LINK_DELETE_STATEMENT, item_ids=list(item_ids))
    await insert_artist_links(session, item_ids)


def split_into_batches(item_ids: Sequence[UUID]) -> list[Sequence[UUID]]:
    """A job updates one batch per transaction, so that a like never waits long for a lock."""
    return [item_ids[start : start + BATCH_SIZE] for start in range(0, len(item_ids), BATCH_SIZE)]
