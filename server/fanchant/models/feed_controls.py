from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from fanchant.models.columns import STRING_ARRAY, require_one_target


class FeedPreference(SQLModel, table=True):
    """An account without a row has the defaults."""

    __tablename__ = "feed_preferences"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    official_only_artist_ids: list[str] = Field(default_factory=list, sa_type=STRING_ARRAY)
    groups_stories: bool = False


class Mute(SQLModel, table=True):
    __tablename__ = "mutes"
    __table_args__ = (
        require_one_target("source_id", "word_pattern"),
        UniqueConstraint("user_id", "source_id"),
        UniqueConstraint("user_id", "word_pattern"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    # The source's name or the word, as the fan sees it.
    label: str
    source_id: UUID | None = Field(default=None, foreign_key="sources.id", ondelete="CASCADE")
    word_pattern: str | None = None
    # Null until the fan removes the mute.
    expires_at: datetime | None = None
    created_at: datetime
