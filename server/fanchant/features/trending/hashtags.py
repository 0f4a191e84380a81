import math
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import PAGE_SIZE, CursorCodec, Page, build_page
from fanchant.features.content.queries import LATEST_GENERATION
from fanchant.features.content.schemas import ContentItemOutput
from fanchant.features.feed.errors import CursorExpiredError
from fanchant.features.trending.queries import (
    SCORED_HASHTAG_STATEMENT,
    UNSCORED_HASHTAG_STATEMENT,
)
from fanchant.models.scores import ScoreGeneration
from fanchant.text.hashtags import normalize_hashtag

MAXIMUM_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)

# The generation, then the trend_score, published_at and id of a page's last item.
HASHTAG_CURSOR = CursorCodec(tuple[int | None, float, AwareDatetime, UUID])


async def get_start_key(
    session: AsyncSession, cursor: str | None
) -> tuple[int | None, float, datetime, UUID]:
    """Decode cursor, or return a key above every item of the latest generation."""
    if not cursor:
        latest_generation = await session.scalar(select(LATEST_GENERATION))
        return latest_generation, math.inf, MAXIMUM_TIMESTAMP, UUID(int=0)
    key = HASHTAG_CURSOR.decode(cursor)
    generation = key[0]
    if generation is not None and await session.get(ScoreGeneration, generation) is None:
        raise CursorExpiredError(f"generation={generation} is no longer stored")
    return key


async def list_hashtag_items(
    session: AsyncSession, hashtag: str, *, viewer_id: UUID | None, cursor: str | None
) -> Page[ContentItemOutput]:
    """List the scored items by trend_score, then the unscored ones, newest first."""
    generation, trend_score, published_at, item_id = await get_start_key(session, cursor)
    params = {
        "viewer_id": viewer_id,
        "hashtags": [normalize_hashtag(hashtag)],
        "generation": generation,
        "last_trend_score": trend_score,
        # Every stored score is positive, so only 0 means that the unscored items have begun.
        "last_published_at": published_at if trend_score == 0 else MAXIMUM_TIMESTAMP,
        "last_item_id": item_id,
    }
    rows: list[Any] = list(await session.exec(SCORED_HASHTAG_STATEMENT, params=params))
    rows += await session.exec(
        UNSCORED_HASHTAG_STATEMENT,
        params={**params, "unscored_row_count": PAGE_SIZE + 1 - len(rows)},
    )
    return build_page(
        rows,
        build_item=ContentItemOutput.model_validate,
        build_cursor=lambda row: HASHTAG_CURSOR.encode(
            (generation, row.trend_score, row.published_at, row.id)
        ),
    )
