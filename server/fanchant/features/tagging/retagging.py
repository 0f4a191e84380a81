"""Brings stored items in line with a changed catalog."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.content.service import rebuild_artist_links
from fanchant.features.tagging.tagger import ArtistTagger
from fanchant.models.artists import ENTERTAINMENT_ARTIST_ID, Artist
from fanchant.models.content import ContentItem
from fanchant.models.sources import Source
from fanchant.text.hashtags import normalize_hashtags

RETAG_WINDOW = timedelta(days=30)


async def list_affected_item_ids(
    session: AsyncSession, changed_artists: Sequence[Artist], *, now: datetime
) -> Sequence[UUID]:
    """Return the items of RETAG_WINDOW, and an archived artist's items of any age."""
    condition = col(ContentItem.published_at) > now - RETAG_WINDOW
    if archived_ids := [artist.id for artist in changed_artists if artist.archived_at]:
        condition |= col(ContentItem.artist_ids).bool_op("&&")(archived_ids)
    return (await session.exec(select(ContentItem.id).where(condition))).all()


async def retag_items(
    session: AsyncSession,
    item_ids: Collection[UUID],
    *,
    changed_artists: Sequence[Artist],
    tagger: ArtistTagger,
) -> None:
    """Add changed_artists to the items that name them, and remove the archived ones.

    Other tags stay: they may come from categories or from a second source, which are not stored.
    """
    changed_names = {artist.id: artist.name for artist in changed_artists}
    archived_ids = {artist.id for artist in changed_artists if artist.archived_at}
    rows = await session.exec(
        select(ContentItem, Source.artist_id)
        .outerjoin(Source, col(Source.id) == ContentItem.source_id)
        .where(col(ContentItem.id).in_(item_ids))
        .order_by(col(ContentItem.id))
        .with_for_update(of=ContentItem, key_share=True)
    )
    retagged_ids = []
    for item, fixed_artist_id in rows:
        artist_ids = [artist_id for artist_id in item.artist_ids if artist_id not in archived_ids]
        if not item.has_editor_tags:
            detected_ids = tagger.detect_artist_ids(
                item.title, item.summary, item.hashtags, fixed_artist_id
            )
            if added_ids := sorted(changed_names.keys() & set(detected_ids) - set(artist_ids)):
                artist_ids = [
                    artist_id
                    for artist_id in artist_ids + added_ids
                    if artist_id != ENTERTAINMENT_ARTIST_ID
                ]
                added_names = [changed_names[artist_id] for artist_id in added_ids]
                item.hashtags = normalize_hashtags(item.hashtags + added_names)
        if artist_ids != item.artist_ids:
            item.artist_ids = artist_ids or [ENTERTAINMENT_ARTIST_ID]
            retagged_ids.append(item.id)
    await rebuild_artist_links(session, retagged_ids)
