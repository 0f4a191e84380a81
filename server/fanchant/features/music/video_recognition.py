from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from urllib.parse import urlsplit

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.content import IS_CONTENT_ITEM_VISIBLE
from fanchant.features.music.video_titles import find_song_title, select_credited_artists
from fanchant.models.artists import Artist
from fanchant.models.content import ContentItem, MediaKind
from fanchant.models.music import MusicVideo
from fanchant.models.sources import SourceType

RECOGNITION_WINDOW = timedelta(days=30)


def get_external_id(item: ContentItem) -> str:
    if item.embed_url is None:
        return item.canonical_url
    return urlsplit(item.embed_url).path.rpartition("/")[2]


def build_video_rows(item: ContentItem, artists: Sequence[Artist]) -> list[dict[str, Any]]:
    """Return one music_videos row per credited artist, or none when item is another video."""
    song_title = find_song_title(item.title)
    if song_title is None:
        return []
    credited_artists = select_credited_artists(
        [artist for artist in artists if artist.id in item.artist_ids],
        video_title=item.title,
        song_title=song_title,
    )
    fields = {
        "external_id": get_external_id(item),
        "content_item_id": item.id,
        "title": song_title,
        **item.model_dump(include={"url", "thumb_url", "media_url", "embed_url", "published_at"}),
    }
    return [{**fields, "artist_id": artist.id} for artist in credited_artists]


async def store_recognized_videos(session: AsyncSession, *, now: datetime) -> None:
    """Add the music videos among recent official uploads. A catalog video gains its item."""
    uploads = await session.exec(
        select(ContentItem).where(
            ContentItem.source_type == SourceType.OFFICIAL,
            ContentItem.media_kind == MediaKind.VIDEO,
            ContentItem.published_at >= now - RECOGNITION_WINDOW,
            IS_CONTENT_ITEM_VISIBLE,
        )
    )
    artists = (await session.exec(select(Artist))).all()
    videos = [video for item in uploads for video in build_video_rows(item, artists)]
    if not videos:
        return
    statement = insert(MusicVideo)
    await session.exec(
        statement.on_conflict_do_update(
            index_elements=["artist_id", "external_id"],
            set_={"content_item_id": statement.excluded.content_item_id},
            where=col(MusicVideo.content_item_id).is_(None),
        ),
        params=videos,
    )
