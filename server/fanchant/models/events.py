import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from fanchant.models.columns import create_enum_type


class EventKind(StrEnum):
    BIRTHDAY = "birthday"
    COMEBACK = "comeback"
    OTHER = "other"


class Event(SQLModel, table=True):
    """An event that an editor entered. Recurring events are computed from the catalog."""

    __tablename__ = "events"
    __table_args__ = (Index(None, "date", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    artist_id: str = Field(foreign_key="artists.id")
    kind: EventKind = Field(sa_type=create_enum_type(EventKind))
    title: str
    # date and time are in KST. time is null for an all-day event.
    date: datetime.date
    time: datetime.time | None = None
