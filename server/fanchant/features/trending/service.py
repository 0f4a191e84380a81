from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import Page
from fanchant.features.content.schemas import ContentItemOutput
from fanchant.features.trending.queries import TRENDING_STATEMENT

TRENDING_WINDOW = timedelta(hours=72)


async def list_trending_items(
    session: AsyncSession, *, viewer_id: UUID | None, now: datetime
) -> Page[ContentItemOutput]:
    rows = await session.exec(
        TRENDING_STATEMENT,
        params={"viewer_id": viewer_id, "now": now, "window_start": now - TRENDING_WINDOW},
    )
    return Page(items=[ContentItemOutput.model_validate(row) for row in rows], next_cursor=None)
