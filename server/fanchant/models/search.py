from sqlalchemy import Column, Computed, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlmodel import Field, SQLModel

from fanchant.models.columns import STRING_ARRAY
from fanchant.models.content import ContentItem

# The words of content_items.title, without accents and punctuation, and with 'BTS가' split in two.
# It is not a field of ContentItem, because PostgreSQL maintains it and only search reads it.
TITLE_WORDS = Column(
    "title_words",
    TSVECTOR,
    Computed(
        "to_tsvector('simple', normalize(regexp_replace("
        r"regexp_replace(normalize(title, NFKD), '[\u0300-\u036f]', '', 'g'),"
        r" '[\W_]+|(?<=[A-Za-z0-9])(?=[\u1100-\u11ff])', ' ', 'g'), NFC))",
        persisted=True,
    ),
)
SQLModel.metadata.tables[ContentItem.__tablename__].append_column(TITLE_WORDS)
TITLE_WORDS_INDEX = Index(None, TITLE_WORDS, postgresql_using="gin")


class ArtistSearchKey(SQLModel, table=True):
    """One way to find an artist. The rows are derived from the artist and its members."""

    __tablename__ = "artist_search_keys"
    __table_args__ = (
        Index(None, "key", postgresql_ops={"key": "text_pattern_ops"}),
        Index(None, "typo_variants", postgresql_using="gin"),
    )

    artist_id: str = Field(foreign_key="artists.id", ondelete="CASCADE", primary_key=True)
    key: str = Field(primary_key=True)
    # Set when key comes from a member's name.
    member_name: str | None
    typo_variants: list[str] = Field(sa_type=STRING_ARRAY)


class HashtagCount(SQLModel, table=True):
    """A hashtag of recent items. The job count_hashtags rewrites the table."""

    __tablename__ = "hashtag_counts"
    __table_args__ = (Index(None, "hashtag", postgresql_ops={"hashtag": "text_pattern_ops"}),)

    hashtag: str = Field(primary_key=True)
    item_count: int = Field(index=True)
