from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, column
from sqlmodel import Field, SQLModel


class Feedback(SQLModel, table=True):
    __tablename__ = "feedback"
    __table_args__ = (
        Index(None, "created_at", postgresql_where=column("mailed_at").is_(None)),
        Index(None, "created_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Null after the account is purged.
    user_id: UUID | None = Field(foreign_key="users.id", index=True)
    text: str
    reply_email: str | None = None
    created_at: datetime
    mailed_at: datetime | None = None
