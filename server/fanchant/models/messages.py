from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, column
from sqlmodel import Field, SQLModel

from fanchant.models.columns import create_enum_type


class ConversationKind(StrEnum):
    DM = "dm"
    GROUP = "group"
    ARTIST_OPEN = "artistOpen"


def index_non_null_values(column_name: str) -> Index:
    return Index(None, column_name, postgresql_where=column(column_name).is_not(None))


class Conversation(SQLModel, table=True):
    """A DM, group or open chat. Its row lock serializes sends and membership changes."""

    __tablename__ = "conversations"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: ConversationKind = Field(sa_type=create_enum_type(ConversationKind))
    # DMs only: both user ids in ascending order, so that a pair has one DM.
    pair_key: str | None = Field(default=None, unique=True)
    # Groups only.
    name: str | None = None
    admin_id: UUID | None = Field(default=None, foreign_key="users.id")
    # Open chats only.
    artist_id: str | None = Field(
        default=None, foreign_key="artists.id", ondelete="CASCADE", unique=True
    )
    last_sequence_number: int = 0


class ConversationMember(SQLModel, table=True):
    """One user's view of a DM or group. Open chats have no members."""

    __tablename__ = "conversation_members"
    __table_args__ = (
        Index(
            "ix_conversation_members_inbox",
            "user_id",
            "is_request",
            "last_message_at",
            "conversation_id",
        ),
        Index(
            "ix_conversation_members_unread",
            "user_id",
            postgresql_where=column("last_received_sequence_number")
            > column("last_read_sequence_number"),
        ),
    )

    conversation_id: UUID = Field(
        foreign_key="conversations.id", ondelete="CASCADE", primary_key=True
    )
    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    # The other user of a DM.
    peer_id: UUID | None = Field(default=None, foreign_key="users.id")
    # True while the conversation is under the member's Requests.
    is_request: bool = False
    # The member sees only the messages with a greater sequence_number.
    history_start: int = 0
    last_read_sequence_number: int = 0
    last_received_sequence_number: int = 0
    # Orders the inbox. Null keeps a DM out of it: before its first message, and after Delete.
    last_message_at: datetime | None = None
    joined_at: datetime


class Message(SQLModel, table=True):
    """A removed message keeps its row without content, so a repeated send cannot restore it."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence_number"),
        UniqueConstraint("sender_id", "client_message_id"),
        CheckConstraint("num_nonnulls(content_item_id, post_id) <= 1", name="one_shared_target"),
        index_non_null_values("reply_to_message_id"),
        index_non_null_values("content_item_id"),
        index_non_null_values("post_id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    conversation_id: UUID = Field(foreign_key="conversations.id", ondelete="CASCADE")
    sequence_number: int
    sender_id: UUID = Field(foreign_key="users.id")
    client_message_id: str
    text: str | None = None
    image_key: str | None = None
    reply_to_message_id: UUID | None = Field(
        default=None, foreign_key="messages.id", ondelete="SET NULL"
    )
    # The shared target, if any.
    content_item_id: UUID | None = Field(
        default=None, foreign_key="content_items.id", ondelete="SET NULL"
    )
    post_id: UUID | None = Field(default=None, foreign_key="posts.id", ondelete="SET NULL")
    sent_at: datetime
    removed_at: datetime | None = None
