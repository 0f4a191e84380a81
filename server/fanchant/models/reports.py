from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from fanchant.models.columns import STRING_ARRAY, create_enum_type


class ReportTargetType(StrEnum):
    POST = "post"
    COMMENT = "comment"
    MESSAGE = "message"
    USER = "user"
    CONTENT = "content"


class ReportReason(StrEnum):
    SPAM = "spam"
    ABUSE = "abuse"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class Report(SQLModel, table=True):
    __tablename__ = "reports"
    __table_args__ = (
        Index(
            None, "target_id", "reporter_id", unique=True, postgresql_where=text("status = 'open'")
        ),
        Index(None, "status", "created_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    reporter_id: UUID = Field(foreign_key="users.id", index=True)
    target_type: ReportTargetType = Field(sa_type=create_enum_type(ReportTargetType))
    # Not a foreign key: a report outlives its target.
    target_id: UUID = Field(index=True)
    # The author, sender or reported user; null for a content item.
    target_author_id: UUID | None = Field(default=None, foreign_key="users.id", index=True)
    reason: ReportReason = Field(sa_type=create_enum_type(ReportReason))
    status: ReportStatus = Field(default=ReportStatus.OPEN, sa_type=create_enum_type(ReportStatus))
    # The target as the reporter saw it.
    snapshot_text: str
    snapshot_thumb_url: str | None = None
    snapshot_media_keys: list[str] = Field(default_factory=list, sa_type=STRING_ARRAY)
    created_at: datetime
