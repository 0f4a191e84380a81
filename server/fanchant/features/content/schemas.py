from datetime import datetime
from uuid import UUID

from fanchant.api.schemas import ApiOutput
from fanchant.models.content import MediaKind
from fanchant.models.sources import SourceType


class ContentItemOutput(ApiOutput):
    id: UUID
    url: str
    source_id: UUID | None
    source_name: str
    source_type: SourceType
    media_kind: MediaKind
    title: str
    summary: str
    thumb_url: str | None
    media_url: str | None
    embed_url: str | None
    artist_ids: list[str]
    hashtags: list[str]
    published_at: datetime
    like_count: int
    comment_count: int
    additional_source_count: int
    editor_note: str | None
    trend_score: float
    is_liked: bool
    is_saved: bool
