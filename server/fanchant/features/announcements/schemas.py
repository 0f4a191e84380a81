from datetime import datetime
from typing import Annotated
from uuid import UUID

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiInput, ApiOutput, ArtistId, limit_text
from fanchant.api.timestamps import BoundedTimestamp


class AnnouncementOutput(ApiOutput):
    id: UUID
    artist_id: str
    text: str
    pinned_until: datetime


class AnnouncementInput(ApiInput):
    artist_id: ArtistId
    text: Annotated[str, limit_text(LIMITS.note_length)]
    pinned_until: BoundedTimestamp
