import asyncio

from fanchant.adapters.source_fetcher import SourceDocument, SourceFetcher, SourceTimeoutError

# The app abandons a request after 10 seconds, and would not show the cause.
PREVIEW_TIMEOUT_SECONDS = 8


async def fetch_for_preview(fetcher: SourceFetcher, url: str) -> SourceDocument:
    try:
        async with asyncio.timeout(PREVIEW_TIMEOUT_SECONDS):
            return await fetcher.fetch_document(url)
    except TimeoutError as error:
        raise SourceTimeoutError(f"no response in {PREVIEW_TIMEOUT_SECONDS} seconds") from error
