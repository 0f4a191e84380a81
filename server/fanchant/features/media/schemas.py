from typing import Annotated

from pydantic import StringConstraints

from fanchant.api.schemas import ApiOutput
from fanchant.models.media import MediaFileKind

MediaKey = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{32}$")]


class MediaOutput(ApiOutput):
    """A confirmed upload. thumbUrl is a list-size still image, or a video's poster."""

    key: str
    kind: MediaFileKind
    url: str
    thumb_url: str
    width: int
    height: int
    duration_sec: float | None
    is_animated: bool
