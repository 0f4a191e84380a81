import asyncio
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.adapters.source_fetcher import SourceFetcher
from fanchant.api.input_limits import LIMITS
from fanchant.features.ingestion.labels import label_entries
from fanchant.features.ingestion.parsing import parse_feed
from fanchant.features.ingestion.previews import fetch_for_preview
from fanchant.features.ingestion.schemas import EntryPreviewOutput
from fanchant.features.ingestion.video_sites import forbids_derived_scores
from fanchant.features.sources.schemas import SourcePreviewInput, SourcePreviewOutput
from fanchant.features.tagging.service import load_artist_tagger
from fanchant.models.sources import Source
from fanchant.text.graphemes import truncate_graphemes

PREVIEW_ENTRY_COUNT = 5


async def preview_source(
    session: AsyncSession, fetcher: SourceFetcher, fields: SourcePreviewInput, *, now: datetime
) -> SourcePreviewOutput:
    source = Source(name="", **fields.model_dump())
    document = await fetch_for_preview(fetcher, source.url)
    feed = await asyncio.to_thread(parse_feed, document, source, now)
    tagger = await load_artist_tagger(session)
    entries = await asyncio.to_thread(label_entries, feed.entries, source, tagger)
    return SourcePreviewOutput(
        suggested_name=truncate_graphemes(feed.title, LIMITS.name_length),
        should_ignore_engagement=forbids_derived_scores(source.url),
        entry_count=len(entries),
        entries=[
            EntryPreviewOutput(**labeled.entry._asdict(), artist_ids=labeled.artist_ids)
            for labeled in entries[:PREVIEW_ENTRY_COUNT]
        ],
    )
