from fastapi import APIRouter

from fanchant.api.dependencies import DatabaseSession, Now, OptionalViewerId
from fanchant.api.pagination import Cursor, Page
from fanchant.features.content.schemas import ContentItemOutput
from fanchant.features.trending import hashtags, service

router = APIRouter(tags=["trending"])


@router.get("/trending")
async def list_trending_items(
    session: DatabaseSession, viewer_id: OptionalViewerId, now: Now
) -> Page[ContentItemOutput]:
    """The top 50 items of the last 72 hours by trendScore, on one page."""
    return await service.list_trending_items(session, viewer_id=viewer_id, now=now)


@router.get("/hashtags/{hashtag}/items")
async def list_hashtag_items(
    hashtag: str,
    session: DatabaseSession,
    viewer_id: OptionalViewerId,
    cursor: Cursor | None = None,
) -> Page[ContentItemOutput]:
    return await hashtags.list_hashtag_items(session, hashtag, viewer_id=viewer_id, cursor=cursor)
