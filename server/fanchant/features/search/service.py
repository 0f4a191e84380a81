from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.search.artists import search_artists
from fanchant.features.search.fans import search_fans
from fanchant.features.search.hashtags import search_hashtags
from fanchant.features.search.headlines import search_headlines
from fanchant.features.search.schemas import SearchResults

MAXIMUM_HEADLINE_COUNT = 5


async def search_all(session: AsyncSession, query: str, *, viewer_id: UUID | None) -> SearchResults:
    headlines = await search_headlines(
        session, query, viewer_id=viewer_id, page_size=MAXIMUM_HEADLINE_COUNT
    )
    return SearchResults(
        artists=await search_artists(session, query),
        hashtags=await search_hashtags(session, query),
        fans=await search_fans(session, query, viewer_id=viewer_id) if viewer_id else [],
        items=headlines.items,
        has_more_items=headlines.next_cursor is not None,
    )
