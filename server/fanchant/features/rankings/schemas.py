from uuid import UUID

from fanchant.api.schemas import ApiOutput


class SongOutput(ApiOutput):
    """A song has an album, a music video, or both."""

    id: UUID
    rank: int
    artist_id: str
    title: str
    album_id: UUID | None
    album_name: str | None
    music_video_id: UUID | None
    cover_url: str | None
