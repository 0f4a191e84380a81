"""Items that editors add from sites without a feed."""

import asyncio
from datetime import datetime
from urllib.parse import urlsplit
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.adapters.source_fetcher import SourceFetcher
from fanchant.api.input_limits import LIMITS
from fanchant.features.artists.service import require_artists
from fanchant.features.content.service import insert_artist_links
from fanchant.features.curation.artist_names import list_artist_names
from fanchant.features.curation.errors import LinkExistsError
from fanchant.features.curation.page_metadata import PageMetadata, parse_page_metadata
from fanchant.features.curation.schemas import LinkInput, LinkPreviewOutput
from fanchant.features.ingestion.classification import classify_entry
from fanchant.features.ingestion.media import EntryMedia, find_link_media
from fanchant.features.ingestion.parsing import SUMMARY_LENGTH
from fanchant.features.ingestion.previews import fetch_for_preview
from fanchant.features.ingestion.urls import canonicalize_url, resolve_media_url
from fanchant.features.media.service import attach_media
from fanchant.features.stories.grouping import group_into_stories
from fanchant.features.tagging.merging import merge_artist_ids, merge_hashtags
from fanchant.features.tagging.service import load_artist_tagger
from fanchant.models.content import ContentItem
from fanchant.models.media import MediaPurpose
from fanchant.models.sources import SourceType
from fanchant.statements import run_statement
from fanchant.text.graphemes import truncate_graphemes
from fanchant.text.hashtags import extract_hashtags

INSERT_STATEMENT = insert(ContentItem).on_conflict_do_nothing().returning(col(ContentItem.id))


def suggest_source_type(media: EntryMedia) -> SourceType:
    if media.embed_url or media.video_url or media.audio_url:
        return SourceType.VIDEO
    return SourceType.IMAGE if media.thumb_url else SourceType.NEWS


async def preview_link(
    session: AsyncSession, fetcher: SourceFetcher, url: str, *, now: datetime
) -> LinkPreviewOutput:
    canonical_url = canonicalize_url(url)
    if await session.scalar(
        select(ContentItem.id).where(ContentItem.canonical_url == canonical_url)
    ):
        raise LinkExistsError(f"an item has canonical_url={canonical_url}")
    media = find_link_media(url)
    is_file = media.thumb_url or media.video_url or media.audio_url
    if is_file:
        page = PageMetadata(image_url=media.thumb_url)
    else:
        page = await asyncio.to_thread(parse_page_metadata, await fetch_for_preview(fetcher, url))
    title = truncate_graphemes(page.title, LIMITS.title_length)
    summary = truncate_graphemes(page.description, SUMMARY_LENGTH)
    source_type = suggest_source_type(media)
    tagger = await load_artist_tagger(session)
    return LinkPreviewOutput(
        url=url,
        title=title,
        summary=summary,
        thumb_url=page.image_url,
        media_kind=classify_entry(
            url=url, title=title, text=summary, media=media, source_type=source_type
        ),
        artist_ids=tagger.detect_artist_ids(title, summary=summary)[: LIMITS.item_artist_count],
        published_at=now,
        source_name=truncate_graphemes(
            page.site_name or urlsplit(canonical_url).netloc, LIMITS.name_length
        ),
        source_type=source_type,
    )


async def create_link(
    session: AsyncSession, fields: LinkInput, *, editor_id: UUID, now: datetime
) -> UUID:
    """Return the id of the new item."""
    await require_artists(session, fields.artist_ids)
    media = find_link_media(fields.url)
    thumb_url = resolve_media_url(fields.thumb_url) or media.thumb_url
    if fields.image_key:
        upload = await attach_media(
            session, fields.image_key, owner_id=editor_id, purpose=MediaPurpose.EDITORIAL
        )
        thumb_url = upload.file_url
    result = await run_statement(
        session,
        INSERT_STATEMENT,
        url=fields.url,
        canonical_url=canonicalize_url(fields.url),
        source_name=fields.source_name,
        source_type=fields.source_type,
        media_kind=fields.media_kind,
        title=fields.title,
        summary=fields.summary,
        thumb_url=thumb_url,
        media_url=media.video_url or media.audio_url,
        embed_url=media.embed_url,
        artist_ids=merge_artist_ids(fields.artist_ids),
        hashtags=merge_hashtags(
            await list_artist_names(session, fields.artist_ids),
            extract_hashtags(f"{fields.title} {fields.summary}"),
        ),
        published_at=now,
        has_editor_tags=True,
    )
    item_id: UUID | None = result.scalar()
    if item_id is None:
        raise LinkExistsError(f"an item has the canonical form of url={fields.url}")
    await insert_artist_links(session, [item_id])
    await group_into_stories(session, [item_id])
    return item_id
