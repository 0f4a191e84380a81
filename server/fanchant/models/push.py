from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from fanchant.models.columns import create_enum_type


class PushType(StrEnum):
    """The notification types, and chat messages."""

    LIKE = "like"
    REPLY = "reply"
    RECOMMEND = "recommend"
    FOLLOW = "follow"
    GIVEAWAY = "giveaway"
    MESSAGE = "message"


class PushToken(SQLModel, table=True):
    """A device's token. It belongs to one session, and is deleted with it."""

    __tablename__ = "push_tokens"

    token: str = Field(primary_key=True)
    session_id: UUID = Field(foreign_key="user_sessions.id", ondelete="CASCADE", index=True)


class MutedPushType(SQLModel, table=True):
    __tablename__ = "muted_push_types"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    push_type: PushType = Field(sa_type=create_enum_type(PushType), primary_key=True)
