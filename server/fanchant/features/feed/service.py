import math
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.viewer import get_viewer
from fanchant.api.pagination import CursorCodec, Page, build_page
from fanchant.features.content.schemas import ContentItemOutput
from fanchant.features.feed.errors import CursorExpiredError
from fanchant.features.feed.queries import (
    ALL_ITEMS_STATEMENTS,
    MEDIA_KIND_STATEMENTS,
    POPULAR_STATEMENTS,
    ROW_COUNT,
    FeedScope,
    FeedStatements,
)
from fanchant.models.content import MediaKind
from fanchant.models.scores import ScoreGeneration
from fanchant.statements import fetch_dicts

RECENT_CURSOR = CursorCodec(tuple[AwareDatetime, UUID])
POPULAR_CURSOR = CursorCodec(tuple[int, float, UUID])

# The first page starts above every row, so that all pages share one statement.
FIRST_RECENT_KEY = (datetime(9999, 1, 1, tzinfo=UTC), UUID(int=0))
FIRST_POPULAR_KEY = (None, math.inf, UUID(int=0))


async def fetch_rows(
    session: AsyncSession, statements: FeedStatements, scope: FeedScope, **page_params: object
) -> list[dict[str, Any]]:
    params = {**scope, **page_params}
    rows = await fetch_dicts(session, statements.bounded, **params)
    if len(rows) < ROW_COUNT:
        rows = await fetch_dicts(session, statements.exhaustive, **params)
    if scope["session_id"] and not any(row["has_viewer"] for row in rows):
        # Either the page is empty, or this raises UnauthenticatedError.
        await get_viewer(session, session_id=scope["session_id"], now=scope["now"])
    return rows


async def get_recent_page(
    session: AsyncSession, scope: FeedScope, *, media_kind: MediaKind | None, cursor: str | None
) -> Page[ContentItemOutput]:
    published_at, item_id = RECENT_CURSOR.decode(cursor) if cursor else FIRST_RECENT_KEY
    rows = await fetch_rows(
        session,
        MEDIA_KIND_STATEMENTS if media_kind else ALL_ITEMS_STATEMENTS,
        scope,
        media_kind=media_kind,
        last_sort_key=published_at,
        last_item_id=item_id,
    )
    return build_page(
        rows,
        build_item=ContentItemOutput.model_validate,
        build_cursor=lambda row: RECENT_CURSOR.encode((row["published_at"], row["id"])),
    )


async def get_popular_page(
    session: AsyncSession, scope: FeedScope, *, cursor: str | None
) -> Page[ContentItemOutput]:
    generation, score, item_id = POPULAR_CURSOR.decode(cursor) if cursor else FIRST_POPULAR_KEY
    rows = await fetch_rows(
        session,
        POPULAR_STATEMENTS,
        scope,
        generation=generation,
        last_sort_key=score,
        last_item_id=item_id,
    )
    if cursor and not rows and await session.get(ScoreGeneration, generation) is None:
        raise CursorExpiredError(f"generation={generation} is no longer stored")
    return build_page(
        rows,
        build_item=ContentItemOutput.model_validate,
        build_cursor=lambda row: POPULAR_CURSOR.encode(
            (row["generation"], row["trend_score"], row["id"])
        ),
    )
