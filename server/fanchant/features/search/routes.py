from typing import Annotated

from fastapi import APIRouter
from pydantic import StringConstraints

from fanchant.api.dependencies import DatabaseSession, OptionalViewerId
from fanchant.api.input_limits import LIMITS
from fanchant.api.pagination import Cursor, Page
from fanchant.api.schemas import limit_text
from fanchant.features.content.schemas import ContentItemOutput
from fanchant.features.search import hashtags, headlines, service
from fanchant.features.search.schemas import HashtagMatch, SearchResults

router = APIRouter(tags=["search"])

SearchQuery = Annotated[
    str, StringConstraints(strip_whitespace=True), limit_text(LIMITS.search_query_length)
]


@router.get("/search")
async def search_all(
    query: SearchQuery, session: DatabaseSession, viewer_id: OptionalViewerId
) -> SearchResults:
    return await service.search_all(session, query, viewer_id=viewer_id)


@router.get("/search/headlines")
async def search_headlines(
    query: SearchQuery,
    session: DatabaseSession,
    viewer_id: OptionalViewerId,
    cursor: Cursor | None = None,
) -> Page[ContentItemOutput]:
    """The items whose title has every word of query, newest first."""
    return await headlines.search_headlines(session, query, viewer_id=viewer_id, cursor=cursor)


@router.get("/search/popular-hashtags")
async def list_popular_hashtags(session: DatabaseSession) -> Page[HashtagMatch]:
    """The most used hashtags of the last 30 days, on one page."""
    return Page(items=await hashtags.list_popular_hashtags(session), next_cursor=None)
