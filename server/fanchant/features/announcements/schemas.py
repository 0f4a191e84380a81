from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiInput, ApiOutput, ArtistId, limit_text


class AnnouncementOutput(ApiOutput):
    id: UUID
    artist_id: str
    text: str
    pinned_until: datetime


class AnnouncementInput(ApiInput):
    artist_id: ArtistId
    text: Annotated[str, limit_text(LIMITS.note_length)]
    pinned_until: Annotated[
        AwareDatetime,
        Field(ge=datetime(2000, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC)),
        AfterValidator(lambda timestamp: timestamp.astimezone(UTC)),
    ]
