from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiInput, ApiOutput, ArtistId, limit_text
from fanchant.features.media.schemas import MediaKey
from fanchant.models.music import AlbumKind

MAXIMUM_TRACK_SECONDS = 60_000


def require_existing_date(partial_date: str) -> str:
    if partial_date:
        date.fromisoformat(f"{partial_date}-01-01"[:10])
    return partial_date


PartialDate = Annotated[
    str,
    StringConstraints(pattern=r"^([0-9]{4}(-[0-9]{2}){0,2})?$"),
    AfterValidator(require_existing_date),
]


class AlbumSummary(ApiOutput):
    id: UUID
    artist_id: str
    title: str
    kind: AlbumKind
    release_date: str = Field(description="YYYY-MM-DD, YYYY-MM, YYYY, or empty when unknown.")
    cover_url: str | None
    track_count: int


class TrackOutput(ApiOutput):
    position: int
    title: str
    duration_seconds: int | None
    music_video_id: UUID | None


class AlbumDetail(AlbumSummary):
    tracks: list[TrackOutput]


class TrackInput(ApiInput):
    title: Annotated[str, limit_text(LIMITS.title_length)]
    duration_seconds: int | None = Field(default=None, ge=0, le=MAXIMUM_TRACK_SECONDS)


class AlbumInput(ApiInput):
    title: Annotated[str, limit_text(LIMITS.title_length)]
    kind: AlbumKind
    release_date: PartialDate
    cover_key: MediaKey | None = Field(
        default=None, description="Omit it to keep the cover; null removes the cover."
    )
    tracks: list[TrackInput] = Field(min_length=1, max_length=LIMITS.album_track_count)


class CreateAlbumInput(AlbumInput):
    artist_id: ArtistId


class MusicVideoOutput(ApiOutput):
    id: UUID
    artist_id: str
    content_item_id: UUID | None
    title: str
    url: str
    thumb_url: str | None
    media_url: str | None
    embed_url: str | None
    published_at: datetime
