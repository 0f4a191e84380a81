import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiInput, ApiOutput, ArtistId, limit_text
from fanchant.api.timestamps import BoundedDate
from fanchant.models.events import EventKind

# A UUID for an editor's event, and "<recurrence key>.<year>" for a recurring one.
EventId = Annotated[str, StringConstraints(max_length=200)]


def reject_time_zone(time: datetime.time) -> datetime.time:
    if time.tzinfo is not None:
        raise ValueError(f"time={time} has an offset, but is always read as KST")
    return time


class EventOutput(ApiOutput):
    id: str
    artist_id: str
    kind: EventKind
    title: str
    date: datetime.date = Field(description="The day in Korea.")
    starts_at: datetime.datetime | None = Field(description="Null for an all-day event.")


class EventInput(ApiInput):
    artist_id: ArtistId
    kind: EventKind
    title: Annotated[str, limit_text(LIMITS.title_length)]
    date: BoundedDate
    time: Annotated[datetime.time, AfterValidator(reject_time_zone)] | None = Field(
        default=None, description="In KST."
    )
