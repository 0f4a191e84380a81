from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class BlockedTerm(SQLModel, table=True):
    __tablename__ = "blocked_terms"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # In the form that normalize_term returns.
    term: str = Field(unique=True)
    created_at: datetime
