"""Immutable trendScore snapshots, so that paging by score is stable across recomputes."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel


class ScoreGeneration(SQLModel, table=True):
    __tablename__ = "score_generations"

    generation: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    computed_at: datetime


class ScoreSnapshot(SQLModel, table=True):
    """One row per artist of each scored item.

    It has no foreign keys, whose per-row checks would dominate the bulk insert. Readers join
    content_items, which drops the rows of deleted and hidden items.
    """

    __tablename__ = "score_snapshots"
    __table_args__ = (
        Index(None, "generation", "item_id", postgresql_include=["trend_score"]),
        Index(None, "generation", "trend_score", "item_id"),
    )

    generation: int = Field(primary_key=True)
    artist_id: str = Field(primary_key=True)
    trend_score: float = Field(primary_key=True)
    item_id: UUID = Field(primary_key=True)
