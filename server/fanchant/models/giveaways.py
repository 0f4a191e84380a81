from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from fanchant.models.columns import create_enum_type, require_non_negative


class GiveawayStatus(StrEnum):
    DRAFT = "draft"
    OPEN = "open"
    CLOSED = "closed"
    DRAWN = "drawn"


class AwardStatus(StrEnum):
    PENDING = "pending"
    CLAIMED = "claimed"
    SENT = "sent"
    # The winner did not claim before claim_deadline.
    EXPIRED = "expired"
    # The ticket's account is deleted or suspended.
    EXCLUDED = "excluded"


class Giveaway(SQLModel, table=True):
    __tablename__ = "giveaways"
    __table_args__ = (
        require_non_negative("entry_count"),
        CheckConstraint("winner_count > 0", name="positive_winner_count"),
        Index(None, "ends_at", "id"),
        Index(None, "status", "ends_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    title: str
    prize: str
    rules: str
    image_url: str | None = None
    artist_id: str | None = Field(default=None, foreign_key="artists.id")
    ends_at: datetime
    winner_count: int
    status: GiveawayStatus = Field(
        default=GiveawayStatus.DRAFT, sa_type=create_enum_type(GiveawayStatus)
    )
    entry_count: int = 0
    # Both are set at opening. The seed stays secret until the draw.
    seed: str | None = None
    seed_hash: str | None = None
    # Set at closing.
    ticket_list_hash: str | None = None
    drawn_at: datetime | None = None


class GiveawayEntry(SQLModel, table=True):
    __tablename__ = "giveaway_entries"
    __table_args__ = (UniqueConstraint("user_id", "giveaway_id"),)

    giveaway_id: UUID = Field(foreign_key="giveaways.id", ondelete="CASCADE", primary_key=True)
    ticket: str = Field(primary_key=True)
    # Null after the account's purge. The ticket stays, so that the draw can still be verified.
    user_id: UUID | None = Field(foreign_key="users.id")
    created_at: datetime


class GiveawayAward(SQLModel, table=True):
    """What happened to a ticket that the draw reached. Ranks run from 1 without gaps."""

    __tablename__ = "giveaway_awards"
    __table_args__ = (
        ForeignKeyConstraint(
            ["giveaway_id", "ticket"],
            ["giveaway_entries.giveaway_id", "giveaway_entries.ticket"],
            ondelete="CASCADE",
        ),
        UniqueConstraint("giveaway_id", "ticket"),
        UniqueConstraint("giveaway_id", "rank"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    giveaway_id: UUID
    ticket: str
    rank: int
    status: AwardStatus = Field(sa_type=create_enum_type(AwardStatus), index=True)
    claim_deadline: datetime | None = None
    # The fields of DeliveryDetailsInput, stored only while the status is claimed.
    delivery_details: dict[str, str] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
