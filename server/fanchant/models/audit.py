from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field, SQLModel


class AuditEntry(SQLModel, table=True):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    editor_id: UUID = Field(foreign_key="users.id")
    # The name of the route, such as "create_article".
    action: str
    # Not a foreign key: an entry outlives its target.
    target_id: str
    target_label: str
    created_at: datetime
