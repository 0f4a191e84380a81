from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field, SQLModel


class Follow(SQLModel, table=True):
    __tablename__ = "follows"
    __table_args__ = (
        CheckConstraint("follower_id <> followee_id", name="distinct_users"),
        Index(None, "follower_id", "created_at", "followee_id"),
        Index(None, "followee_id", "created_at", "follower_id"),
    )

    follower_id: UUID = Field(foreign_key="users.id", primary_key=True)
    followee_id: UUID = Field(foreign_key="users.id", primary_key=True)
    created_at: datetime


class Block(SQLModel, table=True):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: UUID = Field(foreign_key="users.id", primary_key=True)
    blocked_id: UUID = Field(foreign_key="users.id", primary_key=True, index=True)
    created_at: datetime


class ArtistFollow(SQLModel, table=True):
    __tablename__ = "artist_follows"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    artist_id: str = Field(foreign_key="artists.id", primary_key=True)
    created_at: datetime = Field(index=True)
